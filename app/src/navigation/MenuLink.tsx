import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Touchable } from '../components/buttons/Touchable';
import { openScreen } from './go';
import type { ScreenName } from './model';

interface Props extends PropsWithChildren {
  to: ScreenName;
  current: boolean;
  style: StyleProp<ViewStyle>;
}

export function MenuLink({ to, current, ...rest }: Props): ReactElement {
  return (
    <Touchable
      role="link"
      aria-current={current ? 'page' : undefined}
      accessibilityState={{ selected: current }}
      onPress={() => openScreen(to)}
      {...rest}
    />
  );
}
