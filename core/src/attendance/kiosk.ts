import type { ShiftSources } from '../schedules/model';
import { shiftOnDayNumber, type Shift } from '../schedules/shifts';
import { DAY, dayNumberAt, HOUR, MINUTE, type Instant } from '../time/dates';
import { clockStatus } from './clock';
import { DUPLICATE_WINDOW, stateAfter, typesAllowed, type TimedPunch } from './sequence';
import { PUNCH_TYPES, type ClockState, type PunchType } from './vocabulary';
import { lapseInstant, shiftClaiming } from './work-day';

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
  | {
      kind: 'ask';
      why: 'recent_punch' | 'near_shift_end';
      choices: readonly [PunchType, ...PunchType[]];
    };

/** `punches` include those that broke the sequence, whose `in` may wait on another device. */
export function kioskKnowledge(
  sources: ShiftSources,
  punches: readonly TimedPunch[],
  now: Instant,
): KioskKnowledge {
  // On a tablet whose clock was reset, the true record lies in the future.
  const made = punches.filter(({ at }) => at < now + DAY);
  const [nearest = null] = [...made].sort((a, b) => Math.abs(now - a.at) - Math.abs(now - b.at));
  const { state, lastPunch: lastAccepted } = clockStatus(sources, made, now);
  const isClaim = state === 'out' && nearest && nearest.at > (lastAccepted?.at ?? 0);
  const today = dayNumberAt(now);
  return {
    state: isClaim ? stateClaimedBy(sources, nearest, now) : state,
    lastPunch: nearest,
    shifts: [today - 1, today]
      .map(day => shiftOnDayNumber(sources, day))
      .filter(({ rostered }) => rostered),
  };
}

/** A break without an `in` stands for as long as that unseen `in` could. */
function stateClaimedBy(sources: ShiftSources, { type, at }: TimedPunch, now: Instant): ClockState {
  const lapsed = now >= lapseInstant(sources, shiftClaiming(sources, at), at);
  return lapsed ? 'out' : stateAfter(type);
}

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

/** Another device may hold this person's `in`, and an offline kiosk may have missed anything. */
export function kioskChoices(state: ClockState, online: boolean): readonly PunchType[] {
  if (!online) return PUNCH_TYPES;
  return state === 'out' ? ['in', 'out'] : typesAllowed(state);
}

/** What a scan that made no punch was most likely meant as. Null when another stands for it. */
export function typeOfMissedScan(
  sources: ShiftSources,
  punches: readonly TimedPunch[],
  scannedAt: Instant,
): PunchType | null {
  if (punches.some(({ at }) => Math.abs(at - scannedAt) <= REVERSAL_WINDOW)) return null;
  const earlier = punches.filter(({ at }) => at < scannedAt);
  const suggestion = suggestKioskPunch(kioskKnowledge(sources, earlier, scannedAt), scannedAt);
  return suggestion.kind === 'ask' ? suggestion.choices[0] : suggestion.type;
}
