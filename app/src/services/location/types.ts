import type { Fence, Point } from '@paband/core/attendance/geofence';
import type { ReactElement } from 'react';

import type { PermissionState } from '../permissions/types';

export interface Fix extends Point {
  /** Whole metres. */
  accuracyM: number;
  /** Absent where the platform does not say. */
  mocked?: boolean;
}

export type LocationProblem = Exclude<PermissionState, 'granted'> | 'switched_off' | 'timed_out';

export type FixOutcome =
  { fix: Fix; problem?: undefined } | { fix?: undefined; problem: LocationProblem };

export interface PositionWatch {
  /** Coaxes another fix out of a watch that has gone quiet, indoors or standing still. */
  nudge(): void;
  stop(): void;
}

export interface Positioning {
  isSwitchedOn(): Promise<boolean>;
  /** Reports only positions measured just now, never remembered ones. One watch at a time. */
  watch(report: (outcome: FixOutcome) => void): PositionWatch;
  /** Opens the place where location is switched on. Absent in a browser. */
  openSwitch?: () => Promise<void>;
}

export interface FencePictureProps {
  fence: Fence;
  point?: Point & { accuracyM?: number | null };
  height: number;
  /** How much of the top a floating header covers. */
  insetTop?: number;
  /** Makes a tap move the pin. */
  onMovePin?: (to: Point) => void;
}

export interface StreetMapProps extends FencePictureProps {
  /** Shown wherever Google's map cannot be. */
  fallback: ReactElement;
}
