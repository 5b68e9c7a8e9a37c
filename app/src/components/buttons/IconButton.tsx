import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../themes/colors';
import { RADIUS } from '../../themes/theme';
import { type Glyph, Icon } from '../icons/Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: Glyph;
  label: string;
  onPress: () => void;
  color?: ColorName;
  fill?: ColorName;
  directional?: boolean;
  disabled?: boolean;
}

const ROUND: ViewStyle = {
  alignItems: 'center',
  borderRadius: RADIUS.pill,
  justifyContent: 'center',
};

export function IconButton({ label, onPress, fill, disabled, ...icon }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[ROUND, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon size={22} {...icon} />
    </Touchable>
  );
}
