import {
  CommonActions,
  createNavigationContainerRef,
  type ParamListBase,
  StackActions,
} from '@react-navigation/native';
import type { ScreenName, ScreenParams } from './model';

export const TABS_ROUTE = 'Tabs';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

type Destination = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

function isStacked(name: string): boolean {
  return navigationRef.getRootState()?.routeNames.includes(name) ?? false;
}

export function openScreen(name: string, params?: object): void {
  // Navigating to the current route would re-render every navigator and change nothing.
  const currentRoute = navigationRef.getCurrentRoute();
  if (currentRoute?.name === name && !currentRoute.params && !params) return;
  navigationRef.dispatch(
    isStacked(name)
      ? CommonActions.navigate(name, params)
      : CommonActions.navigate(TABS_ROUTE, { screen: name, params }, { pop: true }),
  );
}

export const go = {
  to(...[name, params]: Destination): void {
    openScreen(name, params);
  },

  /** Leaves the current screen out of the way back. */
  replace(...[name, params]: Destination): void {
    const aboveTabs = navigationRef.getRootState()?.routes.at(-1)?.name !== TABS_ROUTE;
    if (aboveTabs && isStacked(name)) navigationRef.dispatch(StackActions.replace(name, params));
    else openScreen(name, params);
  },

  /** Goes home when there is no way back, as after a reload. */
  back(): void {
    const home = navigationRef.getRootState()?.routes[0]?.state?.routeNames?.[0];
    if (navigationRef.canGoBack()) navigationRef.goBack();
    else if (home) openScreen(home);
  },

  /** Keeps the current screen's filters in its address. */
  setParams(params: Record<string, string | undefined>): void {
    navigationRef.dispatch(CommonActions.setParams(params));
  },
};
