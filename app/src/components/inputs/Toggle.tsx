import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { RADIUS, SPACE } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';
import { type Glyph, Icon } from '../icons/Icon';
import { Stack } from '../layout/Stack';
import { Text } from '../texts/Text';
import { FieldError } from './FieldError';
import type { InputProps } from './model';

const Mark = styled.View<{ $on: boolean }>`
  background-color: ${({ theme, $on }) => ($on ? theme.colors.accent : theme.colors.field)};
  border-color: ${({ theme, $on }) => ($on ? theme.colors.accent : theme.colors.outline)};
  border-width: 2px;
  justify-content: center;
`;

const TickBox = styled(Mark)`
  align-items: center;
  border-radius: 6px;
  height: 24px;
  width: 24px;
`;

const Track = styled(Mark)`
  align-items: ${({ $on }) => ($on ? 'flex-end' : 'flex-start')};
  border-radius: ${RADIUS.pill}px;
  padding: 3px;
  width: 50px;
`;

const Thumb = styled.View<{ $on: boolean }>`
  background-color: ${({ theme, $on }) => ($on ? theme.colors.onAccent : theme.colors.outline)};
  border-radius: ${RADIUS.pill}px;
  height: 20px;
  width: 20px;
`;

const ROW: ViewStyle = {
  alignItems: 'center',
  borderRadius: RADIUS.card,
  flexDirection: 'row',
  gap: SPACE.md,
};
const IN_LIST: ViewStyle = { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md };
const ALONE: ViewStyle = {
  marginHorizontal: -SPACE.sm,
  paddingHorizontal: SPACE.sm,
  paddingVertical: SPACE.xs,
};

export interface ToggleProps extends InputProps<boolean> {
  kind?: 'switch' | 'checkbox';
  icon?: Glyph;
  /** Pads it like the other rows of a list card. */
  inList?: boolean;
  disabled?: boolean;
}

/** A switch or a checkbox whose whole row is the target. */
export function Toggle({
  kind = 'switch',
  label,
  hint,
  error,
  icon,
  inList,
  disabled,
  value,
  onChange,
}: ToggleProps): ReactElement {
  return (
    <Stack gap="xs">
      <Touchable
        role={kind}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[ROW, inList ? IN_LIST : ALONE]}
      >
        {kind === 'checkbox' && (
          <TickBox $on={value}>{value && <Icon icon={Check} size={18} color="onAccent" />}</TickBox>
        )}
        {icon && <Icon icon={icon} color="muted" />}
        <Stack grow gap="none">
          <Text variant="label">{label}</Text>
          {!!hint && <Text color="muted">{hint}</Text>}
        </Stack>
        {kind === 'switch' && (
          <Track $on={value}>
            <Thumb $on={value} />
          </Track>
        )}
      </Touchable>
      <FieldError error={error} />
    </Stack>
  );
}
