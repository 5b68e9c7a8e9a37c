import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { i18n } from '../i18n/i18n';
import { type Audience, isFor } from './audience';
import type { SiteMap } from './contexts';
import type { Area, MenuScreen, ScreenDefinition } from './model';

const MORE: ScreenDefinition = {
  name: 'More',
  path: 'more',
  audience: ['manager', 'admin'],
  title: () => i18n.t('menu.more'),
  menu: { icon: Ellipsis },
  load: async () => (await import('./MoreScreen')).MoreScreen,
};

function barNames(viewer: readonly Audience[]): string[] {
  if (viewer.includes('employee')) return ['Clock', 'Timesheet'];
  if (viewer.includes('staff')) return ['Clock', 'Timesheet', 'Board', 'More'];
  return ['Board', 'Employees', 'Payroll', 'More'];
}

export function siteMapFor(viewer: readonly Audience[], areas: readonly Area[]): SiteMap {
  const screens = [...areas.flatMap(area => area.screens), MORE].filter(screen =>
    isFor(viewer, screen),
  );
  const isPerson = !isFor(viewer, { audience: ['signedOut', 'kiosk'] });
  const inMenu = (screen: ScreenDefinition): screen is MenuScreen => isPerson && !!screen.menu;
  const menu = screens.filter(inMenu);
  return {
    bar: barNames(viewer).flatMap(name => menu.filter(screen => screen.name === name)),
    menu,
    stacked: screens.filter(screen => !inMenu(screen)),
    punchDisc: viewer.includes('staff') ? areas.find(area => area.punchDisc)?.punchDisc : undefined,
  };
}
