import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { RADIUS, SPACE } from '../../themes/theme';
import type { Action } from '../buttons/Button';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { Text } from '../texts/Text';

const TILE: ViewStyle = {
  alignItems: 'center',
  borderRadius: RADIUS.tile,
  borderWidth: 1,
  flexGrow: 1,
  gap: SPACE.sm,
  paddingHorizontal: SPACE.xs,
  paddingVertical: SPACE.lg,
};

export function ShortcutTile({ icon, label, onPress }: Required<Action>): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      style={[TILE, { backgroundColor: colors.tile, borderColor: colors.cardBorder }]}
    >
      <Icon icon={icon} size={26} color="success" />
      <Text weight="medium" align="center">
        {label}
      </Text>
    </Touchable>
  );
}
