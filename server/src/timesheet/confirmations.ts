import type { DaySummary } from '@paband/core/attendance/days';
import type { DateRange } from '@paband/core/time/dates';
import type { CompanyDb } from '../database/company-db';

function figuresOf({ status, workedMin, lateMin, otMin, checks }: DaySummary): string {
  return [status, workedMin, lateMin, otMin, ...checks].join(' ');
}

/** Reads a range's confirmations once, for one employee or for all. */
export async function loadConfirmations(
  db: CompanyDb,
  { from, to }: DateRange,
  onlyId?: string,
): Promise<(employeeId: string, day: DaySummary) => boolean> {
  const inRange = db
    .selectFrom('dayConfirmations')
    .select(['employeeId', 'date', 'figures'])
    .where(eb => eb.between('date', from, to));
  const rows = await (onlyId ? inRange.where('employeeId', '=', onlyId) : inRange).execute();
  const confirmed = new Map(rows.map(row => [row.date + row.employeeId, row.figures]));
  return (employeeId, day) => confirmed.get(day.date + employeeId) === figuresOf(day);
}

export async function saveConfirmation(
  tx: CompanyDb,
  employeeId: string,
  day: DaySummary,
): Promise<void> {
  const figures = figuresOf(day);
  await tx
    .insert('dayConfirmations', { date: day.date, employeeId, figures })
    .onConflict(conflict =>
      conflict.columns(['companyId', 'date', 'employeeId']).doUpdateSet({ figures }),
    )
    .execute();
}
