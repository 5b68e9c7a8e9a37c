import { type ReactElement, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from 'styled-components/native';
import { SIZE } from '../../themes/theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

interface KeyEvent {
  key: string;
  preventDefault: () => void;
}

const TARGET = { minHeight: SIZE.touch, minWidth: SIZE.touch };

/** Whatever can be tapped: big enough for a thumb, and it shows hover and press. */
export function Touchable({
  role = 'button',
  disabled,
  onPress,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  const [hovered, setHovered] = useState(false);
  const hover = StyleSheet.flatten(style)?.backgroundColor
    ? { boxShadow: `inset 0 0 0 999px ${colors.hover}` }
    : { backgroundColor: colors.hover };

  // react-native-web answers Space only on buttons, and leaves Enter on links to the browser.
  const keys = role !== 'button' && {
    onKeyDown(event: KeyEvent) {
      if (event.key !== (role === 'link' ? 'Enter' : ' ') || disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };

  return (
    <Pressable
      {...rest}
      {...keys}
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={({ pressed }) => [
        TARGET,
        style,
        hovered && !disabled && hover,
        pressed && { opacity: 0.7 },
        disabled && { opacity: 0.5 },
      ]}
    />
  );
}
