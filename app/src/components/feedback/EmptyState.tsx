import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { tint, type Tone } from '../../themes/colors';
import { RADIUS, SPACE } from '../../themes/theme';
import { type Action, Button } from '../buttons/Button';
import { type Glyph, Icon } from '../icons/Icon';
import { Stack } from '../layout/Stack';
import { Text } from '../texts/Text';

const Centre = styled.View`
  align-items: center;
  flex-grow: 1;
  gap: ${SPACE.xl}px;
  justify-content: center;
  padding: ${SPACE.xxl}px ${SPACE.lg}px;
`;

const Halo = styled.View<{ $tone: Tone }>`
  background-color: ${({ theme, $tone }) => tint(theme.colors[$tone])};
  border-radius: ${RADIUS.pill}px;
  padding: ${SPACE.lg}px;
`;

interface Props {
  icon: Glyph;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'success',
  action,
}: Props): ReactElement {
  return (
    <Centre>
      <Halo $tone={tone}>
        <Halo $tone={tone}>
          <Icon icon={icon} size={32} color={tone} />
        </Halo>
      </Halo>
      <Stack gap="xs" style={{ maxWidth: 360 }}>
        <Text variant="button" weight="bold" align="center" heading={2}>
          {title}
        </Text>
        {!!message && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button compact {...action} />}
    </Centre>
  );
}
