import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../../themes/colors';
import { RADIUS, SPACE, type Space } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';

interface Props extends PropsWithChildren {
  quiet?: boolean;
  /** A band of colour down the leading edge. */
  stripe?: Tone;
  padding?: Space;
  gap?: Space;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  quiet,
  stripe,
  padding = 'lg',
  gap = 'md',
  onPress,
  style,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const look = [
    {
      backgroundColor: quiet ? colors.quietCard : colors.card,
      borderColor: quiet ? colors.quietCard : colors.cardBorder,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      gap: SPACE[gap],
      padding: SPACE[padding],
    },
    !quiet && { boxShadow: `0 1px 3px ${colors.shadow}` },
    stripe && { borderStartColor: colors[stripe], borderStartWidth: 5 },
    style,
  ];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={look}>
      {children}
    </Touchable>
  );
}
