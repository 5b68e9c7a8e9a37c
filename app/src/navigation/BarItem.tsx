import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { Icon } from '../components/icons/Icon';
import { Text } from '../components/texts/Text';
import { RADIUS } from '../themes/theme';
import { MenuLink } from './MenuLink';
import type { MenuScreen } from './model';

const ITEM: ViewStyle = {
  alignItems: 'center',
  borderRadius: RADIUS.card,
  flex: 1,
  gap: 2,
  justifyContent: 'center',
};

export function BarItem({
  screen,
  current,
}: {
  screen: MenuScreen;
  current: boolean;
}): ReactElement {
  const color = current ? 'success' : 'muted';
  return (
    <MenuLink to={screen.name} current={current} style={ITEM}>
      <Icon icon={screen.menu.icon} size={22} color={color} />
      <Text
        variant="caption"
        weight={current ? 'bold' : 'regular'}
        color={color}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={{ letterSpacing: -0.3 }}
      >
        {screen.title()}
      </Text>
    </MenuLink>
  );
}
