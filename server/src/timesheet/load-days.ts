import { setImmediate as nextTurn } from 'node:timers/promises';
import { summarizeDays, type DaySummary } from '@paband/core/attendance/days';
import type { WorkCalendar } from '@paband/core/schedules/model';
import { dayNumber, type DateRange, type Instant } from '@paband/core/time/dates';
import { chunk, clamp } from 'es-toolkit';
import type { CompanyFacts } from '../company/facts';
import type { CompanyDb } from '../database/company-db';
import { loadCalendars, type CalendarOwner } from '../schedules/calendars';
import { loadConfirmations } from './confirmations';
import { loadCountedPunches } from './counted-punches';

// A page is a few milliseconds' work, which is as long as a clock-in should wait behind it.
const DAYS_PER_PAGE = 1500;
const MOST_EMPLOYEES_PER_PAGE = 500;

export interface EmployeeDays<E> {
  employee: E;
  calendar: WorkCalendar;
  /** One for each date of the range. */
  days: DaySummary[];
  /** The days to check that no manager has confirmed as they now stand. */
  unconfirmed: DaySummary[];
}

interface Reading {
  db: CompanyDb;
  facts: CompanyFacts;
  now: Instant;
}

type Summarizer = <E extends CalendarOwner>(employees: E[]) => Promise<EmployeeDays<E>[]>;

async function summarizerFor(
  { db, facts, now }: Reading,
  range: DateRange,
  onlyId?: string,
): Promise<Summarizer> {
  const calendarOf = await loadCalendars(db, facts, range, onlyId);
  const isConfirmed = await loadConfirmations(db, range, onlyId);
  return async employees => {
    const ids = employees.map(({ id }) => id);
    const punchesOf = await loadCountedPunches(db, ids, range);
    return employees.map(employee => {
      const calendar = calendarOf(employee);
      const days = summarizeDays(calendar, punchesOf(employee.id), range, now);
      const unconfirmed = days.filter(
        day => day.checks.length > 0 && !isConfirmed(employee.id, day),
      );
      return { employee, calendar, days, unconfirmed };
    });
  };
}

/** These employees' days in the order given, a page at a time. Other requests run between pages. */
export async function* loadDays<E extends CalendarOwner>(
  reading: Reading,
  employees: E[],
  range: DateRange,
): AsyncGenerator<EmployeeDays<E>[]> {
  const summarize = await summarizerFor(reading, range);
  const dates = dayNumber(range.to) - dayNumber(range.from) + 1;
  const pageSize = clamp(Math.floor(DAYS_PER_PAGE / dates), 1, MOST_EMPLOYEES_PER_PAGE);
  for (const page of chunk(employees, pageSize)) {
    yield await summarize(page);
    await nextTurn();
  }
}

export async function loadDaysOf<E extends CalendarOwner>(
  reading: Reading,
  employee: E,
  range: DateRange,
): Promise<EmployeeDays<E>> {
  const summarize = await summarizerFor(reading, range, employee.id);
  return (await summarize([employee]))[0]!;
}
