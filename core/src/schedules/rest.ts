import { datesIn, addDays, HOUR, MINUTE, type DateRange, type LocalDate } from '../time/dates';
import type { WorkCalendar } from './model';
import { rosterEntry } from './roster';

const LEAST_REST = 8 * HOUR;

export interface ShortRest {
  /** The date of the second of the two shifts. */
  date: LocalDate;
  /** Negative when the shifts overlap. */
  restMin: number;
}

/** The first shift in the range that starts under 8 hours after the one before it ends. */
export function firstShortRest(calendar: WorkCalendar, range: DateRange): ShortRest | null {
  for (const date of datesIn(range)) {
    const eve = rosterEntry(calendar, addDays(date, -1));
    const day = rosterEntry(calendar, date);
    const rest = day.shift.startsAt - eve.shift.endsAt;
    if (eve.kind === 'shift' && day.kind === 'shift' && rest < LEAST_REST) {
      return { date, restMin: rest / MINUTE };
    }
  }
  return null;
}
