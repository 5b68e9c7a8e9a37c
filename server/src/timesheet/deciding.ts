import { assertReach } from '../access/reach';
import type { Visit } from '../http/route';
import { openLedger, type Decision, type Ledger } from '../punches/ledger';

/** Runs a manager's decision in one transaction, under the lock of an employee in their reach. */
export function decideOn<T>(
  { db, caller }: Visit,
  employeeId: string,
  decide: (ledger: Ledger) => Promise<T>,
): Promise<T> {
  return db.transaction(async tx => {
    const ledger = await openLedger(tx, employeeId);
    assertReach(caller, ledger.employee, 'decide');
    return decide(ledger);
  });
}

export function decisionBy({ caller, now }: Visit, reviewNote: string | null): Decision {
  return { reviewerId: caller.userId, reviewedAt: now, reviewNote };
}
