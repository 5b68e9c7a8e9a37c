import { LOOK_BACK, scheduleChangeInstant } from '@paband/core/attendance/rejudge';
import { replay } from '@paband/core/attendance/replay';
import type { TimedPunch } from '@paband/core/attendance/sequence';
import type { Stint } from '@paband/core/attendance/stints';
import { isDateLocked, type Period } from '@paband/core/payroll/periods';
import type { ShiftSources } from '@paband/core/schedules/model';
import { shiftOn } from '@paband/core/schedules/shifts';
import { addDays, datesIn, instantAt, type LocalDate } from '@paband/core/time/dates';
import { chunk, groupBy, isEqual, omit, xorWith } from 'es-toolkit';
import type { CompanyFacts } from '../company/facts';
import type { CompanyDb } from '../database/company-db';
import { Problem } from '../http/problem';
import { rejudgeEmployees } from '../punches/ledger';
import { selectSequence } from '../punches/sequence-rows';
import { shiftSourcesOf } from './calendars';
import type { Holder } from './holders';

const EMPLOYEES_PER_QUERY = 100;
/** How far from its own date a shift can claim an `in`, or cut a stint short. */
const REACH_DAYS = 2;

export interface ShiftChange {
  /** As they stand after the change. */
  employee: Holder;
  before: ShiftSources;
}

function assertShiftsKept(facts: CompanyFacts, changes: ShiftChange[], from: LocalDate): void {
  const locked = facts.finalized.filter(period => period.to >= from).flatMap(datesIn);
  if (locked.length === 0) return;
  for (const { employee, before } of changes) {
    const after = shiftSourcesOf(facts, employee);
    if (locked.some(date => !isEqual(shiftOn(before, date), shiftOn(after, date)))) {
      throw new Problem(409, 'period_locked');
    }
  }
}

/** The finalized dates that border on open ones. */
function edgesOf(finalized: Period[]): LocalDate[] {
  return finalized
    .flatMap(({ from, to }) => [from, to])
    .filter(date => [-1, 1].some(step => !isDateLocked(addDays(date, step), finalized)));
}

function lockedStints(
  { finalized }: CompanyFacts,
  sources: ShiftSources,
  punches: TimedPunch[],
): Omit<Stint, 'lapsesAt'>[] {
  return replay(sources, punches)
    .stints.filter(stint => isDateLocked(stint.workDay, finalized))
    .map(stint => omit(stint, ['lapsesAt']));
}

// A night that ends one period runs into the next, where a new shift could claim or shorten it.
async function assertStintsKept(
  tx: CompanyDb,
  facts: CompanyFacts,
  changes: ShiftChange[],
  edge: LocalDate,
): Promise<void> {
  const ids = changes.map(({ employee }) => employee.id);
  const rows = await selectSequence(tx)
    .select('employeeId')
    .where('employeeId', 'in', ids)
    .where(eb => eb.between('at', instantAt(edge) - LOOK_BACK, instantAt(edge) + LOOK_BACK))
    .execute();
  const punchesOf = groupBy(rows, row => row.employeeId);
  for (const { employee, before } of changes) {
    const punches = punchesOf[employee.id] ?? [];
    const [altered] = xorWith(
      lockedStints(facts, before, punches),
      lockedStints(facts, shiftSourcesOf(facts, employee), punches),
      isEqual,
    );
    if (altered) {
      const values = { name: employee.name, date: altered.workDay };
      throw new Problem(409, 'alters_finalized_day', { values });
    }
  }
}

/**
 * The last step of a transaction that changed shifts from a date on. It refuses the change if a
 * finalized day would differ, and otherwise judges the stored punches again.
 */
export async function settleShifts(
  tx: CompanyDb,
  facts: CompanyFacts,
  changes: ShiftChange[],
  from: LocalDate,
): Promise<void> {
  assertShiftsKept(facts, changes, from);
  const edges = edgesOf(facts.finalized).filter(edge => addDays(edge, REACH_DAYS) >= from);
  for (const some of chunk(changes, EMPLOYEES_PER_QUERY)) {
    for (const edge of edges) await assertStintsKept(tx, facts, some, edge);
  }
  const employees = changes.map(({ employee }) => employee);
  await rejudgeEmployees(tx, facts, employees, scheduleChangeInstant(from));
}
