import { type ComponentType, createContext } from 'react';
import type { MenuScreen, ScreenDefinition } from './model';

/** What one viewer can reach, and from where. */
export interface SiteMap {
  /** The screens of the phone's bar, home first. */
  bar: MenuScreen[];
  /** Every screen with a menu entry, those of the bar included. */
  menu: MenuScreen[];
  stacked: ScreenDefinition[];
  punchDisc?: ComponentType;
}

export const SiteMapContext = createContext<SiteMap>({ bar: [], menu: [], stacked: [] });

/** What a page needs to know about the shell around it. */
export const PlacementContext = createContext({
  title: '',
  hasBack: false,
  aboveBar: false,
  aboveDisc: false,
});
