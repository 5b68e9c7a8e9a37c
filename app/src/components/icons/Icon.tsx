import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../themes/colors';
import { SIZE } from '../../themes/theme';

export type Glyph = LucideIcon;

interface Props {
  icon: Glyph;
  size?: number;
  color?: ColorName;
  /** For arrows, which point the other way in Urdu. */
  directional?: boolean;
}

const MIRRORED = { transform: [{ scaleX: -1 }] };

export function Icon({
  icon: Shape,
  size = SIZE.icon,
  color = 'text',
  directional,
}: Props): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden style={directional && theme.rtl && MIRRORED}>
      <Shape size={size} color={theme.colors[color]} />
    </View>
  );
}
