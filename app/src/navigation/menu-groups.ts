import { MENU_GROUPS, type MenuGroup, type MenuScreen } from './model';

export function groupMenu(
  menu: readonly MenuScreen[],
): { group: MenuGroup; screens: MenuScreen[] }[] {
  return MENU_GROUPS.map(group => ({
    group,
    screens: menu.filter(screen => screen.menu.group === group),
  })).filter(({ screens }) => screens.length > 0);
}
