import { isDateLocked } from '@paband/core/payroll/periods';
import { isEmployedOn } from '@paband/core/schedules/roster';
import { addDays, localDate, type LocalDate } from '@paband/core/time/dates';
import { pick } from 'es-toolkit';
import { recordAudit } from '../audit/record';
import { invalidField } from '../http/problem';
import type { Visit } from '../http/route';
import { whileEditing, type Editing } from './edit-employee';
import { assertNotLastAdmin } from './employee-checks';
import type { EmployeeRecord } from './employee-records';
import {
  assertDatesMovable,
  checkDateOrder,
  DATE_FIELDS,
  lockedAt,
  type EmploymentDates,
} from './employment-dates';
import { startTrackingIfAble } from './tracking';

async function setStanding(
  visit: Visit,
  { tx, employee }: Editing,
  action: 'employee_deactivated' | 'employee_reactivated',
  dates: EmploymentDates,
): Promise<void> {
  const deactivatedAt = action === 'employee_deactivated' ? visit.now : null;
  const after = pick(dates, DATE_FIELDS);
  await tx
    .update('employees')
    .set({ ...after, deactivatedAt })
    .where('id', '=', employee.id)
    .execute();
  await tx
    .update('users')
    .set({ disabledAt: deactivatedAt })
    .where('id', '=', employee.userId)
    .execute();
  await recordAudit(tx, visit, {
    action,
    subject: employee,
    before: pick(employee, DATE_FIELDS),
    after,
  });
}

export function deactivate(
  visit: Visit,
  id: string,
  leftOn?: LocalDate | null,
): Promise<EmployeeRecord> {
  return whileEditing(visit, id, async editing => {
    const { tx, employee, facts } = editing;
    if (employee.deactivatedAt !== null) return;
    const today = localDate(visit.now);
    const usualLastDay = employee.leftOn && employee.leftOn < today ? employee.leftOn : today;
    const dates = { ...employee, leftOn: leftOn ?? usualLastDay };
    // Someone who has not started yet can still be let go today.
    if (dates.leftOn !== today) checkDateOrder(dates);
    assertDatesMovable(employee, dates, facts.finalized);
    await assertNotLastAdmin(tx, employee);
    await setStanding(visit, editing, 'employee_deactivated', dates);
    await tx.deleteFrom('codes').where('userId', '=', employee.userId).execute();
  });
}

/** An open period between finalized ones. Those before the first may have been paid elsewhere. */
function hasSkippedPay({ employee, facts: { finalized } }: Editing): boolean {
  return finalized
    .map(({ from }) => addDays(from, -1))
    .filter(eve => !isDateLocked(eve, finalized) && finalized.some(({ to }) => to < eve))
    .some(eve => isEmployedOn(employee, eve));
}

/** A record holds one spell of employment, so a new spell can start only once the last is paid. */
function datesOnReturn(
  editing: Editing,
  today: LocalDate,
  rejoinedOn?: LocalDate | null,
): EmploymentDates {
  const { employee } = editing;
  const { finalized } = editing.facts;
  const { leftOn } = employee;
  if (!leftOn || !isDateLocked(leftOn, finalized)) {
    if (rejoinedOn) throw invalidField('rejoinedOn', 'last_pay_not_finalized');
    const unbroken = { ...employee, leftOn: null };
    assertDatesMovable(employee, unbroken, finalized);
    return unbroken;
  }
  if (hasSkippedPay(editing)) throw invalidField('rejoinedOn', 'earlier_pay_not_finalized');
  const joinedOn = rejoinedOn ?? today;
  if (joinedOn <= leftOn) throw invalidField('rejoinedOn', 'rejoined_before_left');
  if (isDateLocked(joinedOn, finalized)) throw lockedAt('rejoinedOn');
  // They may have to enroll again, and those days are not absences.
  return { joinedOn, leftOn: null, trackedFrom: null };
}

export function reactivate(
  visit: Visit,
  id: string,
  rejoinedOn?: LocalDate | null,
): Promise<EmployeeRecord> {
  return whileEditing(visit, id, async editing => {
    if (editing.employee.deactivatedAt === null) return;
    const dates = datesOnReturn(editing, localDate(visit.now), rejoinedOn);
    await setStanding(visit, editing, 'employee_reactivated', dates);
    await startTrackingIfAble(editing.tx, id, visit.now);
  });
}
