import { SECOND, type Instant, type LocalDate } from '../time/dates';
import type { ClockState, PunchType } from './vocabulary';

export const DUPLICATE_WINDOW = 60 * SECOND;

/** What the rules need to know of a punch. */
export interface TimedPunch {
  id: string;
  type: PunchType;
  at: Instant;
  /**
   * The work day that a correction gave it. An `in` belongs to that day. Any other punch may carry
   * on that day's stint after its lapse.
   */
  pinnedDay?: LocalDate | null;
}

const ALLOWED: Record<ClockState, readonly [PunchType, ...PunchType[]]> = {
  out: ['in'],
  in: ['out', 'break_start'],
  on_break: ['break_end'],
};

const STATE_AFTER: Record<PunchType, ClockState> = {
  in: 'in',
  out: 'out',
  break_start: 'on_break',
  break_end: 'in',
};

const OPPOSITE: Record<PunchType, PunchType> = {
  in: 'out',
  out: 'in',
  break_start: 'break_end',
  break_end: 'break_start',
};

/** The usual next punch comes first. */
export function typesAllowed(state: ClockState): readonly [PunchType, ...PunchType[]] {
  return ALLOWED[state];
}

export function stateAfter(type: PunchType): ClockState {
  return STATE_AFTER[type];
}

/** The punch that brings back the state which this one ended. */
export function oppositeOf(type: PunchType): PunchType {
  return OPPOSITE[type];
}
