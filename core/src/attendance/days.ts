import type { WorkCalendar } from '../schedules/model';
import { rosterEntry, type RosterEntry } from '../schedules/roster';
import type { Shift } from '../schedules/shifts';
import {
  dateOfDayNumber,
  dayNumber,
  MINUTE,
  minuteNumber,
  type DateRange,
  type Instant,
  type LocalDate,
} from '../time/dates';
import { replay } from './replay';
import type { TimedPunch } from './sequence';
import { hasLapsed, isOpen, totalStints, workedMinutes, type Stint } from './stints';
import type { DayCheck, DayStatus } from './vocabulary';

const SHORT_DAY_SHARE = 0.75;
const LONG_OVERTIME_MIN = 120;

export interface DaySummary {
  date: LocalDate;
  status: DayStatus;
  shift: Shift;
  /** Minutes beyond these are overtime. 0 on a day off or a holiday. */
  dueMin: number;
  /** A stint counts once it has its `out`. */
  workedMin: number;
  lateMin: number;
  otMin: number;
  /** Null when no break was punched. */
  punchedBreakMin: number | null;
  firstIn: Instant | null;
  /** Null while the day's last stint has no `out`. */
  lastOut: Instant | null;
  /** The person is still clocked in on this day. */
  open: boolean;
  checks: DayCheck[];
  /** Null when no leave covers the date. */
  leavePaid: boolean | null;
}

/** One summary for each date. `punches` should reach one work day past each end of the range. */
export function summarizeDays(
  calendar: WorkCalendar,
  punches: readonly TimedPunch[],
  range: DateRange,
  now: Instant,
): DaySummary[] {
  const { stints } = replay(calendar, punches);
  const stintsByDay = groupByWorkDay(stints);
  const days: DaySummary[] = [];
  for (let day = dayNumber(range.from), last = dayNumber(range.to); day <= last; day++) {
    const entry = rosterEntry(calendar, dateOfDayNumber(day));
    const own = stintsByDay.get(entry.date) ?? [];
    const summary = summarize(entry, own, statusOf(calendar, entry, own, now), now);
    summary.checks = checksOf(summary, stints, now);
    days.push(summary);
  }
  return days;
}

export function summarizeDay(
  calendar: WorkCalendar,
  punches: readonly TimedPunch[],
  date: LocalDate,
  now: Instant,
): DaySummary {
  const [day] = summarizeDays(calendar, punches, { from: date, to: date }, now);
  if (!day) throw new RangeError(`Not a date: ${date}`);
  return day;
}

function groupByWorkDay(stints: Stint[]): Map<LocalDate, Stint[]> {
  const groups = new Map<LocalDate, Stint[]>();
  for (const stint of stints) {
    const group = groups.get(stint.workDay);
    if (group) group.push(stint);
    else groups.set(stint.workDay, [stint]);
  }
  return groups;
}

function statusOf(
  { trackedFrom }: WorkCalendar,
  entry: RosterEntry,
  stints: Stint[],
  now: Instant,
): DayStatus {
  if (stints.some(stint => hasLapsed(stint, now))) return 'incomplete';
  if (stints.length > 0) return 'present';
  if (entry.kind !== 'shift') return entry.kind;
  if (trackedFrom === null || entry.date < trackedFrom) return 'untracked';
  return now < entry.shift.endsAt ? 'upcoming' : 'absent';
}

function summarize(
  entry: RosterEntry,
  stints: Stint[],
  status: DayStatus,
  now: Instant,
): DaySummary {
  const { date, shift, holiday, leavePaid } = entry;
  const totals = totalStints(stints, null);
  const dueMin = holiday ? 0 : shift.scheduledMin;
  const workedMin = status === 'present' ? workedMinutes(totals, shift.hours) : 0;
  const firstIn = stints[0]?.inAt ?? null;
  return {
    date,
    status,
    shift,
    dueMin,
    workedMin,
    lateMin: firstIn === null ? 0 : lateMinutes(entry, firstIn),
    otMin: Math.max(0, workedMin - dueMin),
    punchedBreakMin: totals.punchedBreakMin,
    firstIn,
    lastOut: stints.at(-1)?.outAt ?? null,
    open: stints.some(stint => isOpen(stint, now)),
    checks: [],
    leavePaid,
  };
}

function lateMinutes({ shift, holiday, leavePaid }: RosterEntry, firstIn: Instant): number {
  const expected = shift.rostered && !holiday && leavePaid === null;
  return expected ? minutesPastGrace(shift, firstIn) : 0;
}

export function minutesPastGrace(shift: Shift, at: Instant): number {
  return Math.max(0, minuteNumber(at) - minuteNumber(shift.startsAt) - shift.graceMin);
}

function checksOf(day: DaySummary, allStints: Stint[], now: Instant): DayCheck[] {
  const { status, shift, punchedBreakMin } = day;
  const checks: DayCheck[] = [];
  // Until the shift ends, someone who is out may yet come back.
  const over = status === 'present' && !day.open && now >= shift.endsAt;
  const shortBreak = punchedBreakMin !== null && punchedBreakMin < shift.hours.breakMin / 2;
  if (status === 'incomplete') checks.push('incomplete');
  if (over && day.workedMin < day.dueMin * SHORT_DAY_SHARE) checks.push('short_day');
  if (day.otMin > LONG_OVERTIME_MIN) checks.push('long_overtime');
  if (over && shortBreak) checks.push('short_break');
  if (day.lateMin * MINUTE > (shift.endsAt - shift.startsAt) / 2) checks.push('very_late');
  if (status === 'absent' && allStints.some(stint => overlaps(stint, shift))) {
    checks.push('overlapping_stint');
  }
  return checks;
}

function overlaps(stint: Stint, shift: Shift): boolean {
  return stint.inAt < shift.endsAt && (stint.outAt ?? stint.lapsesAt) > shift.startsAt;
}
