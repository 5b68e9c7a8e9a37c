import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { Row } from '../components/layout/Row';
import { Stack } from '../components/layout/Stack';
import { useWide } from '../hooks/useWide';
import { type SiteMap, SiteMapContext } from './contexts';
import { navigationRef, TABS_ROUTE } from './go';
import { linkingFor } from './linking';
import { ScreenFrame } from './ScreenFrame';
import { SideMenu } from './SideMenu';
import { Tabs } from './Tabs';

const Root = createNativeStackNavigator();

/** The entry whose address the current screen's lies under, or else the tab it was opened from. */
function currentEntry({ menu, stacked }: SiteMap): string | undefined {
  const name = navigationRef.getCurrentRoute()?.name;
  const path = stacked.find(screen => screen.name === name)?.path;
  if (!path) return name;
  const tabs = navigationRef.getRootState()?.routes[0]?.state;
  return (
    menu.find(entry => path.startsWith(`${entry.path}/`))?.name ??
    tabs?.routes[tabs.index ?? 0]?.name
  );
}

export function Shell({ onReady }: { onReady: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const wide = useWide();
  const siteMap = use(SiteMapContext);
  const [entry, setEntry] = useState<string>();
  const hasTabs = siteMap.menu.length > 0;
  if (!hasTabs && siteMap.stacked.length === 0) return null;

  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const followRoute = (): void => setEntry(currentEntry(siteMap));
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linkingFor(siteMap)}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      documentTitle={{
        formatter: options => [options?.title, t('name')].filter(Boolean).join(' · '),
      }}
      onStateChange={followRoute}
      onReady={() => {
        followRoute();
        onReady();
      }}
    >
      <Row grow gap="none" align="stretch">
        {wide && hasTabs && <SideMenu current={entry} />}
        <Stack grow gap="none">
          <Root.Navigator screenOptions={{ headerShown: false }}>
            {hasTabs && <Root.Screen name={TABS_ROUTE} component={Tabs} />}
            {siteMap.stacked.map(({ name, title }) => (
              <Root.Screen
                key={name}
                name={name}
                component={ScreenFrame}
                options={{ title: title() }}
              />
            ))}
          </Root.Navigator>
        </Stack>
      </Row>
    </NavigationContainer>
  );
}
