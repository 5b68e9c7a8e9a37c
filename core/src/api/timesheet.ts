import { object, type InferType, type StringSchema } from 'yup';
import type { DaySummary } from '../attendance/days';
import { date, uuid } from '../input/fields';
import { isDateLocked } from '../payroll/periods';
import type { DateRange } from '../time/dates';
import { correctionShape, type Correction } from './corrections';
import { dayFigures, dayFiguresShape } from './day-figures';
import { endpoint, PEOPLE } from './endpoint';
import { punchShape, type Punch } from './punches';
import { bool, listOf, pageOf, paging, rangeEnd, rangeShape, str } from './shapes';

const timesheetDayShape = dayFiguresShape.shape({
  punches: listOf(punchShape),
  corrections: listOf(correctionShape),
  locked: bool,
  /** Given only for a day that has `checks`. */
  confirmed: bool.optional(),
});
export type TimesheetDay = InferType<typeof timesheetDayShape>;

const timesheetShape = pageOf(timesheetDayShape).shape({ employeeName: str, range: rangeShape });
export type Timesheet = InferType<typeof timesheetShape>;

interface Records {
  punches: Punch[];
  corrections: Correction[];
  lockedRanges: DateRange[];
}

/** Written once, so that a phone without signal shows what the server would. */
export function timesheetDay(day: DaySummary, records: Records): TimesheetDay {
  return {
    ...dayFigures(day),
    punches: records.punches.filter(punch => punch.workDay === day.date),
    corrections: records.corrections.filter(correction => correction.date === day.date),
    locked: isDateLocked(day.date, records.lockedRanges),
  };
}

const unlessPeriod = { is: undefined, then: (end: StringSchema) => end.required() };

export const getTimesheet = endpoint({
  method: 'GET',
  path: '/timesheet',
  summary:
    "An employee's days (the caller's by default), from `from` to `to` or for the pay period that holds `periodOf`",
  allow: PEOPLE,
  query: object({
    ...paging,
    employeeId: uuid,
    from: date.when('periodOf', unlessPeriod),
    to: rangeEnd.when('periodOf', unlessPeriod),
    periodOf: date,
  }),
  response: timesheetShape,
});
