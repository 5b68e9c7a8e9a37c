import type { Shift } from '../schedules/shifts';
import { HOUR, MINUTE, type Instant } from '../time/dates';
import { DUPLICATE_WINDOW, typesAllowed } from './sequence';
import type { ClockState, PunchType } from './vocabulary';

const REVERSAL_WINDOW = 10 * MINUTE;
const NEAR_BEFORE_END = 2 * HOUR;
const NEAR_AFTER_END = 4 * HOUR;

type ShiftTimes = Pick<Shift, 'startsAt' | 'endsAt'>;

/** What a kiosk knows of the person whose badge it has read. */
export interface KioskKnowledge {
  state: ClockState;
  lastPunch: { type: PunchType; at: Instant } | null;
  /** Their rostered shifts of yesterday and today. */
  shifts: readonly ShiftTimes[];
}

export type KioskSuggestion =
  /** The badge is still in view: show the punch just made, and save nothing. */
  | { kind: 'repeat'; type: PunchType }
  | { kind: 'punch'; type: PunchType }
  | { kind: 'ask'; why: 'recent_punch' | 'near_shift_end'; choices: readonly PunchType[] };

export function suggestKioskPunch(
  { state, lastPunch, shifts }: KioskKnowledge,
  now: Instant,
): KioskSuggestion {
  const allowed = typesAllowed(state);
  // A tablet whose clock was reset must not take every scan for a repeat.
  const sinceLast = lastPunch ? Math.abs(now - lastPunch.at) : Infinity;
  if (lastPunch && sinceLast <= DUPLICATE_WINDOW) return { kind: 'repeat', type: lastPunch.type };
  if (sinceLast <= REVERSAL_WINDOW) return { kind: 'ask', why: 'recent_punch', choices: allowed };
  if (state === 'out' && shifts.some(shift => isNearEnd(shift, now))) {
    return { kind: 'ask', why: 'near_shift_end', choices: ['out', 'in'] };
  }
  return { kind: 'punch', type: allowed[0] };
}

function isNearEnd({ startsAt, endsAt }: ShiftTimes, now: Instant): boolean {
  const from = Math.max(endsAt - NEAR_BEFORE_END, (startsAt + endsAt) / 2);
  return from <= now && now <= endsAt + NEAR_AFTER_END;
}
