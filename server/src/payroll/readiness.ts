import { hash } from 'node:crypto';
import { WARNING_CODES, type PayrollWarning } from '@paband/core/api/payroll';
import { FINALIZE_OBSTACLES, type FinalizeObstacle } from '@paband/core/payroll/model';
import { localDate, type Instant } from '@paband/core/time/dates';
import { groupBy } from 'es-toolkit';
import type { Calculated, Calculation } from './calculate';
import { silentKiosks } from './warnings';

/** What one payslip has to say about finalizing. */
export interface Finding {
  employeeId: string;
  warnings: PayrollWarning[];
  obstacle: FinalizeObstacle | null;
  lastShiftEndsAt: Instant;
  staysToTheEnd: boolean;
  digest: string;
}

export interface Readiness {
  warnings: PayrollWarning[];
  obstacle: FinalizeObstacle | null;
  digest: string;
}

/** The same for the same parts in any order. */
function digestOf(parts: string[]): string {
  return hash('sha256', parts.toSorted().join(), 'base64url');
}

const asText = (record: object): string => JSON.stringify(record);

export function findingOf({ payslip, days, warnings, obstacle }: Calculated): Finding {
  const lastDay = days.at(-1)!;
  return {
    employeeId: payslip.employeeId,
    warnings,
    obstacle,
    lastShiftEndsAt: lastDay.shift.endsAt,
    staysToTheEnd: lastDay.status !== 'not_employed',
    digest: digestOf([payslip, ...warnings].map(asText)),
  };
}

export async function assessReadiness(
  { db, now, period }: Calculation,
  findings: Finding[],
): Promise<Readiness> {
  const lastShiftEndsAt = findings.reduce((last, each) => Math.max(last, each.lastShiftEndsAt), 0);
  const kiosks = await silentKiosks(db, lastShiftEndsAt, now);
  const byCode = groupBy(
    kiosks.concat(findings.flatMap(each => each.warnings)),
    ({ code }) => code,
  );
  // With nobody left on it no shift is to come, yet someone may still be hired into it.
  const awaitsPeople = !findings.some(each => each.staysToTheEnd) && localDate(now) <= period.to;
  const obstacle = FINALIZE_OBSTACLES.find(kind => findings.some(each => each.obstacle === kind));
  return {
    warnings: WARNING_CODES.flatMap(code => byCode[code] ?? []),
    obstacle: awaitsPeople ? 'shift_not_ended' : (obstacle ?? null),
    digest: digestOf([period, ...kiosks].map(asText).concat(findings.map(each => each.digest))),
  };
}
