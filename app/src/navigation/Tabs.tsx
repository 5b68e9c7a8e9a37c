import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useWide } from '../hooks/useWide';
import { SiteMapContext } from './contexts';
import { CurvedTabs } from './CurvedTabs';
import { PlainBar } from './PlainBar';
import { ScreenFrame } from './ScreenFrame';
import { TAB_OPTIONS, tabsOf } from './tab-options';

const Tab = createBottomTabNavigator();

// The curved bar grows with the screen, so anything larger than a phone gets a straight one.
const WIDEST_PHONE = 480;

export function Tabs(): ReactElement {
  const siteMap = use(SiteMapContext);
  const { width } = useWindowDimensions();
  const wide = useWide();
  if (siteMap.punchDisc && width <= WIDEST_PHONE) return <CurvedTabs disc={siteMap.punchDisc} />;
  return (
    <Tab.Navigator
      {...TAB_OPTIONS}
      tabBar={({ state }) => !wide && <PlainBar current={state.routeNames[state.index]} />}
    >
      {tabsOf(siteMap).map(({ name, title }) => (
        <Tab.Screen key={name} name={name} component={ScreenFrame} options={{ title: title() }} />
      ))}
    </Tab.Navigator>
  );
}
