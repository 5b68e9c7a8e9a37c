import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, use } from 'react';
import { useWide } from '../hooks/useWide';
import { BottomBar } from './BottomBar';
import { SiteMapContext } from './contexts';
import { ScreenFrame } from './ScreenFrame';

const Tab = createBottomTabNavigator();

/** Every menu screen is a tab, whether or not the bar shows it. The first is home. */
export function Tabs(): ReactElement {
  const { bar, menu } = use(SiteMapContext);
  const wide = useWide();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !wide && <BottomBar current={state.routeNames[state.index]} />}
    >
      {[...new Set([...bar, ...menu])].map(({ name, title }) => (
        <Tab.Screen key={name} name={name} component={ScreenFrame} options={{ title: title() }} />
      ))}
    </Tab.Navigator>
  );
}
