import type { Stint } from '@paband/core/attendance/stints';
import { firstAfter } from '@paband/core/attendance/suggestion';
import { canPin, shiftClaiming } from '@paband/core/attendance/work-day';
import { shiftOn } from '@paband/core/schedules/shifts';
import { MINUTE, toIso, type Instant, type LocalTime } from '@paband/core/time/dates';
import type { OwnRecord } from './own-record';
import type { CorrectionRequest } from './submit-correction';

function lastPunchAt({ inAt, breaks }: Stint): Instant {
  const lastBreak = breaks.at(-1);
  return lastBreak?.endAt ?? lastBreak?.startAt ?? inAt;
}

/** The first time that the clock read `time` after the stint's last punch. */
export function instantAfter(stint: Stint, time: LocalTime): Instant {
  return firstAfter(lastPunchAt(stint), time);
}

/** The requests that end a lapsed stint at `at`. None when it cannot have ended then. */
export function closingRequests(
  { calendar, sequence }: OwnRecord,
  stint: Stint,
  { at, now, reason }: { at: Instant; now: Instant; reason: string },
): CorrectionRequest[] {
  const date = stint.workDay;
  const overrun = sequence.some(
    next => next.type === 'in' && next.at >= stint.lapsesAt && next.at < at,
  );
  if (at <= lastPunchAt(stint) || at > now || overrun || !canPin(calendar, date, at)) return [];

  const out = { date, reason, requestedType: 'out', requestedAt: toIso(at) } as const;
  const openBreak = stint.breaks.find(({ endAt }) => endAt === null);
  if (!openBreak) return [out];
  const breakEnd = openBreak.startAt + shiftOn(calendar, date).hours.breakMin * MINUTE;
  return [{ ...out, requestedType: 'break_end', requestedAt: toIso(Math.min(breakEnd, at)) }, out];
}

/** An early arrival that the shift before claimed moves to this one. Any other stint ends now. */
export function stillOnDutyRequests(
  record: OwnRecord,
  stint: Stint,
  now: Instant,
  reason: string,
): CorrectionRequest[] {
  const { calendar, punches } = record;
  const closing = closingRequests(record, stint, { at: now, now, reason });
  const { startsAt, endsAt } = shiftOn(calendar, stint.workDay);
  const { date } = shiftClaiming(calendar, now);
  const cameForThisShift =
    stint.inAt > (startsAt + endsAt) / 2 &&
    date > stint.workDay &&
    canPin(calendar, date, stint.inAt);
  const movable =
    closing.length > 0 && cameForThisShift && punches.some(({ id }) => id === stint.inId);
  if (!movable) return closing;
  return [
    {
      date,
      reason,
      requestedType: 'in',
      requestedAt: toIso(stint.inAt),
      replacesPunchId: stint.inId,
    },
  ];
}
