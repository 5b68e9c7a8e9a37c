import type { ImportReport } from '@paband/core/api/employee-import';
import { matchKey } from '@paband/core/input/match-key';
import type { MessageCode } from '@paband/core/messages/catalog';
import type { UserRow } from '../../auth/tables';
import type { CompanyDb } from '../../database/company-db';
import type { EmployeeRow } from '../tables';
import type { Fault } from './fault';
import type { Candidate } from './rows';

type Known = Pick<EmployeeRow, 'id' | 'code' | 'codeKey' | 'name' | 'nameKey' | 'cnic'>;
type Account = Pick<UserRow, 'id' | 'name' | 'email' | 'employeeId'>;

type UniqueColumn = 'code' | 'cnic' | 'email';

interface Staff {
  byCode: Map<string, Known>;
  byCnicAndName: Map<string, Known>;
  byEmail: Map<string | null | undefined, Account>;
}

export interface Newcomer extends Candidate {
  /** Set where the row is the owner's own. */
  ownerId?: string;
}

export interface ImportPlan {
  newcomers: Newcomer[];
  skipped: ImportReport['skipped'];
  faults: Fault[];
}

async function readStaff(db: CompanyDb): Promise<Staff> {
  const employees = await db
    .selectFrom('employees')
    .select(['id', 'code', 'codeKey', 'name', 'nameKey', 'cnic'])
    .execute();
  const accounts = await db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'employeeId'])
    .where('email', 'is not', null)
    .execute();
  return {
    byCode: new Map(employees.map(known => [known.codeKey, known])),
    byCnicAndName: new Map(employees.map(known => [known.cnic + known.nameKey, known])),
    byEmail: new Map(accounts.map(account => [account.email, account])),
  };
}

/** Any two of code, CNIC and name will do: one may have been corrected, or 007 have become 7. */
function samePerson(staff: Staff, { input }: Candidate): Known | undefined {
  const nameKey = matchKey(input.name);
  const holder = staff.byCode.get(matchKey(input.code));
  if (holder?.cnic === input.cnic || holder?.nameKey === nameKey) return holder;
  return staff.byCnicAndName.get(input.cnic + nameKey);
}

/** Sorts the rows into new people, people who are already employees, and clashes. */
export async function planImport(db: CompanyDb, candidates: Candidate[]): Promise<ImportPlan> {
  const staff = await readStaff(db);
  const plan: ImportPlan = { newcomers: [], skipped: [], faults: [] };
  const firstRows = new Map<string, number>();

  /** False, with a fault, if an earlier row has the same `key`. */
  function isFirst({ row, input }: Candidate, column: UniqueColumn, key: string): boolean {
    const earlier = firstRows.get(`${column} ${key}`);
    const value = input[column] ?? '';
    if (earlier)
      plan.faults.push({ row, column, value, code: 'cell_repeated', values: { row: earlier } });
    else firstRows.set(`${column} ${key}`, row);
    return !earlier;
  }

  function claim(
    candidate: Candidate,
    column: 'code' | 'email',
    holder?: { name: string },
  ): boolean {
    const value = candidate.input[column];
    if (!value) return true;
    if (!holder) return isFirst(candidate, column, matchKey(value));
    const code: MessageCode = `employee_${column}_taken`;
    plan.faults.push({ row: candidate.row, column, value, code, values: { name: holder.name } });
    return false;
  }

  for (const candidate of candidates) {
    const known = samePerson(staff, candidate);
    if (known) {
      plan.skipped.push({ row: candidate.row, id: known.id, code: known.code, name: known.name });
      continue;
    }
    const account = staff.byEmail.get(candidate.input.email);
    const isOwner = account?.employeeId === null;
    const { code, cnic, name } = candidate.input;
    // One person listed under two codes would be paid twice.
    if (claim(candidate, 'code', staff.byCode.get(matchKey(code)))) {
      isFirst(candidate, 'cnic', cnic + matchKey(name));
    }
    claim(candidate, 'email', isOwner ? undefined : account);
    plan.newcomers.push(
      isOwner
        ? { ...candidate, input: { ...candidate.input, role: 'admin' }, ownerId: account.id }
        : candidate,
    );
  }
  return plan;
}
