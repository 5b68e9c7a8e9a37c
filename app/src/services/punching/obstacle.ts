import type { ClockFacts } from '@paband/core/api/clock';
import { judgePhonePlace, type PlaceFault } from '@paband/core/attendance/geofence';
import { kindsNeeded } from '@paband/core/attendance/verification';
import type { DevicePlatform } from '@paband/core/attendance/vocabulary';
import type { FixOutcome, LocationProblem } from '../location/types';

export type AccountFault = 'not_enrolled' | 'browser_not_allowed';

/** Why a tap did not become a punch. */
export interface Obstacle {
  reason: AccountFault | PlaceFault;
  /** Why there was no location. */
  problem?: LocationProblem;
  outsideByM?: number;
  accuracyM?: number;
  /** A field worker may go on, and the punch is flagged. */
  passable?: boolean;
}

export function accountFault(
  { employee, browserPunches }: ClockFacts,
  platform: DevicePlatform,
): AccountFault | null {
  if (platform === 'web' && !browserPunches) return 'browser_not_allowed';
  const enrolled = kindsNeeded(employee.verify).every(kind => employee.enrolled.includes(kind));
  return enrolled ? null : 'not_enrolled';
}

export function placeObstacle(
  { employee, location }: ClockFacts,
  { fix, problem }: FixOutcome,
  retried: boolean,
): Obstacle | null {
  const { blocked, flags, outsideByM } = judgePhonePlace(
    fix ?? null,
    location,
    employee.fieldWorker,
  );
  const details = { problem, outsideByM, accuracyM: fix?.accuracyM };
  if (blocked) return { reason: blocked, ...details };
  if (flags.includes('low_accuracy'))
    return { reason: 'low_accuracy', ...details, passable: retried };
  // They may never have been asked.
  return problem === 'denied' ? { reason: 'no_location', ...details, passable: true } : null;
}
