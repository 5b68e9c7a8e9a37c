import type { PayrollWarning } from '@paband/core/api/payroll';
import type { Payslip } from '@paband/core/api/payslips';
import type { DaySummary } from '@paband/core/attendance/days';
import type { FinalizeObstacle } from '@paband/core/payroll/model';
import { computePayslip } from '@paband/core/payroll/payslip';
import { finalizeObstacle, paidPeriod, type Period } from '@paband/core/payroll/periods';
import { salaryFor } from '@paband/core/payroll/salary';
import type { Instant } from '@paband/core/time/dates';
import type { Month } from '@paband/core/time/months';
import { groupBy } from 'es-toolkit';
import type { SelectQueryBuilder } from 'kysely';
import { companyFacts, type CompanyFacts } from '../company/facts';
import { fromJson } from '../database/columns';
import type { CompanyDb } from '../database/company-db';
import type { Tables } from '../database/tables';
import type { Visit } from '../http/route';
import type { EmployeeRow } from '../people/tables';
import { CALENDAR_COLUMNS } from '../schedules/calendars';
import { loadDays, type EmployeeDays } from '../timesheet/load-days';
import { idForMonth } from './periods';
import type { PaidDay } from './tables';
import { concernsAbout, loadUndecided } from './warnings';

const PAYEE_COLUMNS = [
  ...CALENDAR_COLUMNS,
  'code',
  'name',
  'nameKey',
  'salaries',
  'lastHeardAt',
  'version',
] as const;
type Payee = Pick<EmployeeRow, (typeof PAYEE_COLUMNS)[number]>;

/** Whose pay is worked out, for which dates, and by which rules. */
export interface Calculation {
  db: CompanyDb;
  now: Instant;
  facts: CompanyFacts;
  period: Period;
  payees: Payee[];
}

export interface Calculated {
  payee: Payee;
  payslip: Payslip;
  days: DaySummary[];
  warnings: PayrollWarning[];
  obstacle: FinalizeObstacle | null;
}

/** By name, leavers included. */
export function selectPayees(db: CompanyDb): SelectQueryBuilder<Tables, 'employees', Payee> {
  return db.selectFrom('employees').select(PAYEE_COLUMNS).orderBy('nameKey').orderBy('id');
}

/** The payees are read first, so their versions give away any change to what is read after them. */
export async function planCalculation({ db, now }: Visit, month: Month): Promise<Calculation> {
  const payees = await selectPayees(db).execute();
  const facts = await companyFacts(db);
  const period = paidPeriod(month, facts.rule.cutoffDay, facts.finalized);
  return { db, now, facts, period, payees };
}

/**
 * A payslip for everyone who was employed in the period, worked in it or has a one-off line in it.
 * They come a page at a time, and other requests run between pages.
 */
export async function* calculatePayslips(calculation: Calculation): AsyncGenerator<Calculated[]> {
  const { db, now, facts, period, payees } = calculation;
  const { month } = period;
  const periodId = idForMonth(db.companyId, month);
  const undecidedOf = await loadUndecided(db, period);
  const lines = await db
    .selectFrom('payLines')
    .select(['employeeId', 'label', 'amountPaisa'])
    .where('month', '=', month)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const linesOf = groupBy(lines, line => line.employeeId);

  function isOwed({ employee, days }: EmployeeDays<Payee>): boolean {
    return employee.id in linesOf || days.some(day => day.status !== 'not_employed');
  }

  function calculate(record: EmployeeDays<Payee>): Calculated {
    const { employee: payee, calendar, days } = record;
    const { id: employeeId, name } = payee;
    const salaryPaisa = salaryFor(fromJson(payee.salaries), month);
    const oneOffs = linesOf[employeeId] ?? [];
    const payslip = {
      id: idForMonth(employeeId, month),
      periodId,
      month,
      start: period.from,
      end: period.to,
      employeeId,
      employeeCode: payee.code,
      employeeName: name,
      monthlySalaryPaisa: salaryPaisa,
      ...computePayslip({ month, rule: facts.rule, salaryPaisa, calendar, days, oneOffs }),
    };
    const obstacle = finalizeObstacle(days, now);
    const concerns = [...(undecidedOf[employeeId] ?? []), ...concernsAbout(record, obstacle)];
    const warnings = concerns.map(concern => ({ ...concern, employeeId, name }));
    return { payee, payslip, days, warnings, obstacle };
  }

  for await (const page of loadDays(calculation, payees, period)) {
    yield page.filter(isOwed).map(calculate);
  }
}

export function paidDay({
  status,
  leavePaid,
  workedMin,
  lateMin,
  otMin,
  shift,
}: DaySummary): PaidDay {
  const unpaid = status === 'leave' && !leavePaid;
  return [unpaid ? 'unpaid_leave' : status, workedMin, lateMin, otMin, shift.usualMin];
}
