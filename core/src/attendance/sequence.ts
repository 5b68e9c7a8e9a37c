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

/** The usual next punch comes first. */
export function typesAllowed(state: ClockState): readonly [PunchType, ...PunchType[]] {
  return ALLOWED[state];
}

export function stateAfter(type: PunchType): ClockState {
  return STATE_AFTER[type];
}
