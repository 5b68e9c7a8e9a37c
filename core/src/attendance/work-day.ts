import type { ShiftSources } from '../schedules/model';
import { shiftOn, shiftOnDayNumber, type Shift } from '../schedules/shifts';
import {
  dayNumber,
  dayNumberAt,
  HOUR,
  instantAt,
  type Instant,
  type LocalDate,
} from '../time/dates';

const CLAIM_BEFORE_START = 3 * HOUR;
const LAPSE_AFTER_IN = 20 * HOUR;
const LAPSE_AFTER_END = 2 * HOUR;
const PIN_BEFORE_START = 12 * HOUR;
const PIN_AFTER_END = 24 * HOUR;

/** Both ends are included. */
export interface InstantRange {
  from: Instant;
  to: Instant;
}

/** The shift to which an `in` at this instant belongs. Its date is the work day. */
export function shiftClaiming(sources: ShiftSources, at: Instant): Shift {
  const today = dayNumberAt(at);
  let nearest = shiftOnDayNumber(sources, today + 1);
  if (claims(nearest, at)) return nearest;
  // Latest first, since the later shift wins both a double claim and a tie.
  for (let day = today; day >= today - 2; day--) {
    const shift = shiftOnDayNumber(sources, day);
    if (claims(shift, at)) return shift;
    if (distance(shift, at) < distance(nearest, at)) nearest = shift;
  }
  return nearest;
}

function claims(shift: Shift, at: Instant): boolean {
  return shift.rostered && shift.startsAt - CLAIM_BEFORE_START <= at && at <= shift.endsAt;
}

function distance(shift: Shift, at: Instant): number {
  return Math.max(0, shift.startsAt - at, at - shift.endsAt);
}

/** From this instant an `in` on `shift` that has no `out` has lapsed. */
export function lapseInstant(sources: ShiftSources, shift: Shift, inAt: Instant): Instant {
  const latest = inAt + LAPSE_AFTER_IN;
  const lapse = Math.max(shift.endsAt + LAPSE_AFTER_END, nextClaimBy(sources, shift, latest));
  // A correction can move an `in` to a day whose limit had already passed.
  return lapse > inAt ? lapse : latest;
}

/** When the next rostered shift starts to claim punches, or `latest` if that is sooner. */
function nextClaimBy(sources: ShiftSources, shift: Shift, latest: Instant): Instant {
  const lastDay = dayNumberAt(latest + CLAIM_BEFORE_START);
  for (let day = dayNumber(shift.date) + 1; day <= lastDay; day++) {
    const next = shiftOnDayNumber(sources, day);
    if (next.rostered) return Math.min(latest, next.startsAt - CLAIM_BEFORE_START);
  }
  return latest;
}

/** The instants that a correction may give to a work day. */
export function pinWindow(sources: ShiftSources, date: LocalDate): InstantRange {
  const { startsAt, endsAt } = shiftOn(sources, date);
  return {
    from: Math.min(instantAt(date), startsAt - PIN_BEFORE_START),
    to: endsAt + PIN_AFTER_END,
  };
}

export function canPin(sources: ShiftSources, date: LocalDate, at: Instant): boolean {
  const { from, to } = pinWindow(sources, date);
  return from <= at && at <= to;
}
