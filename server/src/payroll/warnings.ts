import type { PayrollWarning } from '@paband/core/api/payroll';
import type { DaySummary } from '@paband/core/attendance/days';
import type { FinalizeObstacle } from '@paband/core/payroll/model';
import type { Period } from '@paband/core/payroll/periods';
import { isEmployedOn } from '@paband/core/schedules/roster';
import { HOUR, localDate, type Instant } from '@paband/core/time/dates';
import { addMonths, type Month } from '@paband/core/time/months';
import { groupBy } from 'es-toolkit';
import type { NotNull } from 'kysely';
import type { CompanyDb } from '../database/company-db';
import type { EmployeeRow } from '../people/tables';
import type { EmployeeDays } from '../timesheet/load-days';
import { findFinalized } from './periods';

type Concern = Omit<PayrollWarning, 'employeeId' | 'name'>;
type Cause = Pick<Concern, 'recordId' | 'date'> & { employeeId: string };

/** Who joined in the period before, was added after it was finalized, and has no arrears yet. */
async function unpaidJoiners(db: CompanyDb, month: Month): Promise<Cause[]> {
  const before = await findFinalized(db, addMonths(month, -1));
  if (!before) return [];
  const paid = db
    .selectFrom('payslips')
    .select('employeeId')
    .where('month', '=', before.month)
    .where('runId', '=', before.runId);
  const madeGood = db
    .selectFrom('payLines')
    .select('employeeId')
    .where('month', '=', month)
    .where('amountPaisa', '>', 0);
  return db
    .selectFrom('employees')
    .select(['id as employeeId', 'joinedOn as date'])
    .where(eb => eb.between('joinedOn', before.from, before.to))
    .where('id', 'not in', paid)
    .where('id', 'not in', madeGood)
    .$narrowType<{ date: NotNull }>()
    .execute();
}

/** The punches, requests and arrears of a period that nobody has decided on, by employee. */
export async function loadUndecided(
  db: CompanyDb,
  { month, from, to }: Period,
): Promise<Record<string, Concern[]>> {
  const punches = db
    .selectFrom('punches')
    .select(['id as recordId', 'employeeId', 'workDay as date']);
  const inReview = await punches
    .where('review', '=', 'needed')
    .where(eb => eb.between('workDay', from, to))
    .execute();
  // They are few, and a bound on the day would have the database walk the whole month.
  const unverified = await punches
    .where('id', 'in', db.selectFrom('pendingPunches').select('id'))
    .where('syncState', '=', 'pending')
    .execute();
  const corrections = await db
    .selectFrom('corrections')
    .select(['id as recordId', 'employeeId', 'date'])
    .where('status', '=', 'pending')
    .where(eb => eb.between('date', from, to))
    .execute();
  const leaves = await db
    .selectFrom('leaves')
    .select(['id as recordId', 'employeeId', 'from as date'])
    .where('status', '=', 'pending')
    .where('to', '>=', from)
    .where('from', '<=', to)
    .execute();

  const coded = (code: Concern['code'], rows: Cause[]): (Concern & Cause)[] =>
    rows.map(row => ({ code, ...row }));
  const undecided = [
    ...coded('punch_in_review', inReview),
    ...coded('punch_pending', unverified).filter(({ date }) => from <= date && date <= to),
    ...coded('correction_pending', corrections),
    ...coded('leave_pending', leaves).map(leave =>
      leave.date < from ? { ...leave, date: from } : leave,
    ),
    ...coded('joined_unpaid', await unpaidJoiners(db, month)),
  ];
  return groupBy(undecided, concern => concern.employeeId);
}

/** What one employee's days give reason to look at. */
export function concernsAbout(
  { employee, calendar, days, unconfirmed }: EmployeeDays<Pick<EmployeeRow, 'lastHeardAt'>>,
  obstacle: FinalizeObstacle | null,
): Concern[] {
  function whereAny(code: Concern['code'], applies: (day: DaySummary) => boolean): Concern[] {
    const matching = days.filter(applies);
    return matching[0] ? [{ code, date: matching[0].date, days: matching.length }] : [];
  }
  // A phone that never reached the server never got what it needs to punch.
  const heardAt = employee.lastHeardAt ?? Infinity;
  return [
    ...unconfirmed.map(({ date, checks }): Concern => ({ code: 'day_to_check', date, checks })),
    ...whereAny('stint_open', day => day.open && obstacle === 'stint_open'),
    ...whereAny(
      'worked_unemployed',
      day => day.firstIn !== null && !isEmployedOn(calendar, day.date),
    ),
    ...whereAny('phone_silent', day => day.status === 'absent' && heardAt < day.shift.endsAt),
    ...whereAny('untracked_days', day => day.status === 'untracked'),
  ];
}

/** Kiosks not heard from since the period's last shift, or while it still runs, for an hour. */
export async function silentKiosks(
  db: CompanyDb,
  lastShiftEndsAt: Instant,
  now: Instant,
): Promise<PayrollWarning[]> {
  const kiosks = await db
    .selectFrom('devices')
    .select(['id', 'name', 'lastSeenAt'])
    .where('unpairedAt', 'is', null)
    .where('lastSeenAt', '<', lastShiftEndsAt <= now ? lastShiftEndsAt : now - HOUR)
    .orderBy('id')
    .execute();
  return kiosks.map(({ id, name, lastSeenAt }) => ({
    code: 'kiosk_silent',
    employeeId: null,
    name,
    date: localDate(lastSeenAt),
    recordId: id,
  }));
}
