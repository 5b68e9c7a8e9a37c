import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import type { SiteMap } from './contexts';
import { TABS_ROUTE } from './go';
import type { ScreenDefinition } from './model';

type RootParams = Record<string, NavigatorScreenParams<ParamListBase>>;

function pathsOf(screens: readonly ScreenDefinition[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

export function linkingFor({ menu, stacked }: SiteMap): LinkingOptions<RootParams> {
  const hasTabs = menu.length > 0;
  return {
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: {
      path: 'app',
      initialRouteName: hasTabs ? TABS_ROUTE : stacked[0]?.name,
      screens: {
        ...(hasTabs && { [TABS_ROUTE]: { screens: pathsOf(menu) } }),
        ...pathsOf(stacked),
      },
    },
  };
}
