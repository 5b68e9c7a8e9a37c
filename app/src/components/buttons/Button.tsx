import type { ReactElement } from 'react';
import { ActivityIndicator, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../themes/colors';
import { RADIUS, SIZE, SPACE } from '../../themes/theme';
import { type Glyph, Icon } from '../icons/Icon';
import { Text } from '../texts/Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'link';

/** A button that another component draws for its caller. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: Glyph;
}

interface Props extends Action {
  variant?: Variant;
  /** Smaller, for use in rows, cards and headers. */
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** For a label that is ambiguous when heard alone, such as one "Approve" of many. */
  spokenLabel?: string;
}

const LOOKS: Record<Variant, { ink: ColorName; fill?: ColorName; edge?: ColorName }> = {
  primary: { ink: 'onAccent', fill: 'accent' },
  secondary: { ink: 'text', edge: 'outline' },
  danger: { ink: 'danger', edge: 'danger' },
  link: { ink: 'success' },
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  compact = variant === 'link',
  loading,
  disabled,
  spokenLabel,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { ink, fill, edge } = LOOKS[variant];
  const shape: ViewStyle = {
    alignItems: 'center',
    backgroundColor: fill && colors[fill],
    borderColor: edge && colors[edge],
    borderRadius: RADIUS.pill,
    borderWidth: edge ? 1 : 0,
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: compact ? SIZE.touch : SIZE.control,
    paddingHorizontal: variant === 'link' ? SPACE.md : SPACE.xl,
    paddingVertical: SPACE.xs,
  };
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={loading}
      disabled={disabled}
      onPress={loading ? undefined : onPress}
      style={shape}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'button'} color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}
