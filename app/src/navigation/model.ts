import type { ComponentType } from 'react';
import type { Glyph } from '../components/icons/Icon';
import type { Audience } from './audience';

/** Each screen's parameters. They live in the address, so they are strings. Areas add their own. */
export interface ScreenParams {
  More: undefined;
}

export type ScreenName = keyof ScreenParams;

export const MENU_GROUPS = [
  'me',
  'attendance',
  'people',
  'schedules',
  'payroll',
  'settings',
] as const;
export type MenuGroup = (typeof MENU_GROUPS)[number];

interface MenuEntry {
  icon: Glyph;
  /** Without a group the screen is offered only by the phone's bar. */
  group?: MenuGroup;
  /** Drawn beside the entry, such as a count of what waits there. */
  badge?: ComponentType;
}

type PropsOf<Params> = [Params] extends [undefined] ? object : NonNullable<Params>;

interface Definition<Name extends ScreenName> {
  name: Name;
  path: string;
  audience: readonly Audience[];
  title: () => string;
  /** A screen with a menu entry keeps the bar in view; any other is stacked above it. */
  menu?: MenuEntry;
  /** The component, which is given the parameters as props. */
  load: () => Promise<ComponentType<PropsOf<ScreenParams[Name]>>>;
}

export type ScreenDefinition = { [Name in ScreenName]: Definition<Name> }[ScreenName];
export type MenuScreen = ScreenDefinition & { menu: MenuEntry };

export interface Area {
  screens: readonly ScreenDefinition[];
  /** Stays mounted for as long as someone of its audience is signed in. */
  companion?: { audience: readonly Audience[]; component: ComponentType };
  /** The disc in the middle of the bar. */
  punchDisc?: ComponentType;
  /** A screen to open in place of home, when the address names none. */
  landing?: { audience: readonly Audience[]; choose: () => Promise<ScreenName | undefined> };
}
