import type { PropsWithChildren, ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { RADIUS, SIZE } from '../../themes/theme';

interface Props extends PropsWithChildren {
  focused?: boolean;
  invalid: boolean;
}

export function FieldBox({ focused, invalid, children }: Props): ReactElement {
  const { colors } = useTheme();
  const validEdge = focused ? colors.success : colors.outline;
  const edge = invalid ? colors.danger : validEdge;
  const box: ViewStyle = {
    alignItems: 'center',
    backgroundColor: colors.field,
    borderColor: edge,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: focused ? `0 0 0 1px ${edge}` : undefined,
    flexDirection: 'row',
    minHeight: SIZE.control,
  };
  return <View style={box}>{children}</View>;
}
