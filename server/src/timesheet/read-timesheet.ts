import { timesheetDay, type getTimesheet, type Timesheet } from '@paband/core/api/timesheet';
import { periodHolding } from '@paband/core/payroll/periods';
import { employeeInReach, ownEmployeeId } from '../access/reach';
import { companyFacts } from '../company/facts';
import { mapPage, slicePage } from '../database/paging';
import type { Call } from '../http/route';
import { presentPunch } from '../punches/present-punch';
import { onWorkDays } from './counted-punches';
import { loadDaysOf } from './load-days';
import { presentCorrection } from './present-correction';

export async function readTimesheet(call: Call<typeof getTimesheet>): Promise<Timesheet> {
  const { db, caller, query, now } = call;
  const employee = await employeeInReach(
    call,
    query.employeeId ?? ownEmployeeId(caller),
    'attendance',
  );
  const facts = await companyFacts(db, employee.companyRevision);
  const { from, to } = query.periodOf
    ? periodHolding(query.periodOf, facts.rule.cutoffDay, facts.finalized)
    : { from: query.from!, to: query.to! };
  const range = { from, to };

  const { days, unconfirmed } = await loadDaysOf({ db, facts, now }, employee, range);
  const punches = await db
    .selectFrom('punches')
    .selectAll()
    .where('employeeId', '=', employee.id)
    .where(onWorkDays(range))
    .orderBy('at')
    .execute();
  const corrections = await db
    .selectFrom('corrections')
    .selectAll()
    .where('employeeId', '=', employee.id)
    .where(eb => eb.between('date', from, to))
    .orderBy('requestedAt')
    .execute();
  const records = {
    punches: punches.map(row => presentPunch(row, employee.name)),
    corrections: corrections.map(row => presentCorrection(row, employee.name)),
    lockedRanges: facts.finalized,
  };

  const page = mapPage(slicePage(days, query), day => ({
    ...timesheetDay(day, records),
    ...(day.checks.length > 0 && { confirmed: !unconfirmed.includes(day) }),
  }));
  return { ...page, employeeName: employee.name, range };
}
