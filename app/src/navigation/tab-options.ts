import type { SiteMap } from './contexts';
import type { MenuScreen } from './model';

export const TAB_OPTIONS = {
  backBehavior: 'fullHistory',
  screenOptions: { headerShown: false },
} as const;

/** Every menu screen is a tab, whether or not the bar shows it. The first is home. */
export function tabsOf({ bar, menu }: SiteMap): MenuScreen[] {
  return [...new Set([...bar, ...menu])];
}
