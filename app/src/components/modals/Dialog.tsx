import type { ReactElement } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { RADIUS } from '../../themes/theme';
import { Stack } from '../layout/Stack';
import { Text } from '../texts/Text';
import type { OverlayProps } from './overlay';
import { Scrim } from './Scrim';

const CENTRED: ViewStyle = { alignItems: 'center', justifyContent: 'center' };

const Panel = styled.View`
  background-color: ${({ theme }) => theme.colors.overlay};
  border-color: ${({ theme }) => theme.colors.divider};
  border-radius: ${RADIUS.dialog}px;
  border-width: 1px;
  max-height: 86%;
  max-width: 420px;
  width: 90%;
`;

export function Dialog({
  open,
  title,
  message,
  onClose,
  children,
}: OverlayProps & { message?: string }): ReactElement | null {
  if (!open) return null;
  return (
    <Scrim label={title} onClose={onClose} placement={CENTRED}>
      <Panel>
        <ScrollView keyboardShouldPersistTaps="handled">
          <Stack padding="xl" gap="xl">
            <Stack gap="sm">
              <Text variant="title" heading={2}>
                {title}
              </Text>
              {!!message && (
                <Text variant="label" weight="regular" color="muted">
                  {message}
                </Text>
              )}
            </Stack>
            <Stack gap="md">{children}</Stack>
          </Stack>
        </ScrollView>
      </Panel>
    </Scrim>
  );
}
