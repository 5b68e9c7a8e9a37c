import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  REQUIRED_COLUMNS,
  type ImportedEmployee,
  type ImportError,
  type ImportReport,
} from '@paband/core/api/employee-import';
import { messageText } from '@paband/core/messages/catalog';
import type { Language } from '@paband/core/messages/translation';
import { chunk } from 'es-toolkit';
import type { Visit } from '../../http/route';
import { badFile } from '../../spreadsheets/limits';
import { readTable } from '../../spreadsheets/read';
import { hireAll, hireOwner, whileHiring, type Hire, type Hiring } from '../add-employees';
import { checkPlacement } from '../employee-checks';
import { readWorkplace } from '../workplace';
import { isHeader, layoutOf } from './columns';
import type { Fault } from './fault';
import { planImport, type Newcomer } from './plan';
import { readRows, type Candidate } from './rows';

const MAX_ROWS = 20_000;
const ERRORS_LISTED = 1000;
const QUOTED_LENGTH = 80;
const HIRES_PER_TURN = 250;

interface Outcome extends Pick<ImportReport, 'items' | 'skipped'> {
  faults: Fault[];
}

function presentItem({ row, input }: Candidate, hire?: Hire): ImportedEmployee {
  return {
    row,
    code: input.code,
    name: input.name,
    cnic: input.cnic,
    phone: input.phone,
    email: input.email ?? null,
    role: input.role,
    locationId: input.locationId,
    scheduleId: input.scheduleId,
    monthlySalaryPaisa: input.monthlySalaryPaisa,
    fieldWorker: input.fieldWorker,
    verify: input.verify,
    joinedOn: input.joinedOn ?? null,
    id: hire?.record.id ?? null,
    inviteCode: hire?.inviteCode ?? null,
  };
}

function presentFault(
  { row, column, code, values, value: cell }: Fault,
  language: Language,
): ImportError {
  const value = cell.slice(0, QUOTED_LENGTH);
  const message = messageText(code, language, { column: column ?? '', value, ...values });
  return { row, column, value, code, message };
}

async function hireNewcomers(hiring: Hiring, newcomers: Newcomer[]): Promise<ImportedEmployee[]> {
  const items: ImportedEmployee[] = [];
  for (const newcomer of newcomers) {
    const { input, ownerId } = newcomer;
    // The names were looked up before the company was held.
    checkPlacement(hiring.workplace, input);
    if (ownerId) items.push(presentItem(newcomer, await hireOwner(hiring, input, ownerId)));
  }
  const invited = newcomers.filter(newcomer => !newcomer.ownerId);
  for (const some of chunk(invited, HIRES_PER_TURN)) {
    const hires = await hireAll(
      hiring,
      some.map(newcomer => newcomer.input),
    );
    items.push(...some.map((newcomer, i) => presentItem(newcomer, hires[i])));
    await nextTurn();
  }
  return items.sort((a, b) => a.row - b.row);
}

async function preview({ db }: Visit, candidates: Candidate[]): Promise<Outcome> {
  const { newcomers, ...plan } = await planImport(db, candidates);
  return { ...plan, items: newcomers.map(newcomer => presentItem(newcomer)) };
}

function store(visit: Visit, candidates: Candidate[]): Promise<Outcome> {
  return whileHiring(visit, async hiring => {
    const { newcomers, ...plan } = await planImport(hiring.tx, candidates);
    return { ...plan, items: plan.faults.length > 0 ? [] : await hireNewcomers(hiring, newcomers) };
  });
}

export async function importFile(
  visit: Visit,
  file: Buffer,
  dryRun = false,
): Promise<ImportReport> {
  const table = await readTable(file, { isHeader, maxRows: MAX_ROWS });
  if (!table) throw badFile('sheet_no_header', { columns: REQUIRED_COLUMNS.join(', ') });
  if (table.rows.length === 0) throw badFile('sheet_no_rows');

  const layout = layoutOf(table.header);
  const readable = layout.faults.length > 0 ? [] : table.rows;
  const read = await readRows(layout, readable, await readWorkplace(visit.db));
  const unread = [...layout.faults, ...read.faults];
  const outcome = await (dryRun || unread.length > 0 ? preview : store)(visit, read.candidates);

  const faults = [...unread, ...outcome.faults].sort((a, b) => a.row - b.row);
  return {
    items: dryRun || faults.length === 0 ? outcome.items : [],
    errors: faults.slice(0, ERRORS_LISTED).map(fault => presentFault(fault, visit.language)),
    errorCount: faults.length,
    skipped: outcome.skipped,
    ignoredColumns: layout.ignored,
  };
}
