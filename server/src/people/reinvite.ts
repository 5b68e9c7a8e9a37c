import type { SpreadsheetFormat } from '@paband/core/api/spreadsheets';
import { spacedCode } from '@paband/core/input/spacing';
import { recordAudit } from '../audit/record';
import { issueInvites } from '../auth/invites';
import { found, Problem } from '../http/problem';
import type { Download, Visit } from '../http/route';
import { spreadsheetDownload } from '../spreadsheets/write';
import { whileHiring, type Hiring } from './add-employees';
import { readEmployee, selectEmployees, type EmployeeRecord } from './employee-records';

/** New codes by user id. */
async function invite(
  { tx, visit }: Hiring,
  employees: EmployeeRecord[],
): Promise<Map<string, string>> {
  await recordAudit(
    tx,
    visit,
    employees.map(subject => ({ action: 'invite_issued', subject })),
  );
  return issueInvites(
    tx,
    visit,
    employees.map(employee => employee.userId),
  );
}

export function reinvite(visit: Visit, id: string): Promise<string> {
  return whileHiring(visit, async hiring => {
    const employee = await readEmployee(hiring.tx, id);
    if (employee.deactivatedAt !== null) throw new Problem(409, 'reactivate_to_invite');
    return found((await invite(hiring, [employee])).get(employee.userId));
  });
}

/** Only hashes of codes are stored, so a list to hand out has to be of new ones. */
export async function reinviteWaiting(visit: Visit, format: SpreadsheetFormat): Promise<Download> {
  const { rows, codes, locations } = await whileHiring(visit, async hiring => {
    const waiting = await selectEmployees(hiring.tx)
      .where('passwordHash', 'is', null)
      .where('deactivatedAt', 'is', null)
      .orderBy('nameKey')
      .execute();
    return { rows: waiting, codes: await invite(hiring, waiting), ...hiring.workplace };
  });
  return spreadsheetDownload(format, {
    name: 'invite-codes',
    rows,
    columns: [
      { title: 'Code', kind: 'text', value: row => row.code },
      { title: 'Name', kind: 'text', width: 30, value: row => row.name },
      { title: 'Mobile', kind: 'mobile', value: row => row.phone },
      {
        title: 'Location',
        kind: 'text',
        value: row => locations.get(row.locationId)?.name ?? null,
      },
      {
        title: 'Invite code',
        kind: 'text',
        value: row => spacedCode(found(codes.get(row.userId))),
      },
    ],
  });
}
