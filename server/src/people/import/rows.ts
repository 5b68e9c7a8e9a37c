import { setImmediate as nextTurn } from 'node:timers/promises';
import { IMPORT_COLUMNS, type ImportColumn } from '@paband/core/api/employee-import';
import { employeeInput, type EmployeeInput } from '@paband/core/api/employees';
import { provenDateOrder } from '@paband/core/input/typed-dates';
import { chunk } from 'es-toolkit';
import { Problem } from '../../http/problem';
import { validated } from '../../http/validate';
import type { TableRow } from '../../spreadsheets/read';
import type { Workplace } from '../workplace';
import {
  damageTo,
  dateReader,
  nameReader,
  readCode,
  readLongNumber,
  readRole,
  readRupees,
  readVerify,
  readYesOrNo,
  type CellReader,
} from './cells';
import { columnTitled, type Layout } from './columns';
import { Unreadable, type Fault } from './fault';

export interface Candidate {
  row: number;
  input: EmployeeInput;
}

type Readers = Record<ImportColumn, [field: keyof EmployeeInput, read?: CellReader]>;

const ROWS_PER_TURN = 100;
const MEANS_EMPTY = /^([-–—]+|n\/a|na|nil|null)$/i;
const TOTAL = /^((grand |sub ?)?totals?|کل|میزان|ٹوٹل):?$/i;

function typedIn({ positions }: Layout, { cells }: TableRow, column: ImportColumn): string {
  return cells[positions.get(column) ?? -1] ?? '';
}

function cellOf(layout: Layout, row: TableRow, column: ImportColumn): string {
  const cell = typedIn(layout, row, column);
  return MEANS_EMPTY.test(cell) ? '' : cell;
}

function readersFor({ locations, schedules }: Workplace, joiningDates: string[]): Readers {
  return {
    code: ['code', readCode],
    name: ['name'],
    cnic: ['cnic', readLongNumber],
    phone: ['phone', readLongNumber],
    location: ['locationId', nameReader(locations)],
    schedule: ['scheduleId', nameReader(schedules)],
    salary: ['monthlySalaryPaisa', readRupees],
    email: ['email'],
    role: ['role', readRole],
    'field worker': ['fieldWorker', readYesOrNo],
    verify: ['verify', readVerify],
    'joined on': ['joinedOn', dateReader(provenDateOrder(joiningDates))],
  };
}

/** Printed lists repeat their header on each page, and end in a total. */
function isPerson(layout: Layout, row: TableRow): boolean {
  if (columnTitled(cellOf(layout, row, 'cnic')) === 'cnic') return false;
  return cellOf(layout, row, 'schedule') !== '' || !row.cells.some(cell => TOTAL.test(cell));
}

// An unquoted 60,000 becomes a salary of 60, and pushes the rest of the row along.
function hasSpilled({ width, positions }: Layout, { cells }: TableRow): boolean {
  const afterSalary = cells[(positions.get('salary') ?? width) + 1] ?? '';
  return (
    cells.length > width && (cells.slice(width).some(Boolean) || /^\d{2,3}\b/.test(afterSalary))
  );
}

function readRow(layout: Layout, readers: Readers, row: TableRow): Candidate | Fault[] {
  if (hasSpilled(layout, row))
    return [{ row: row.number, column: null, value: '', code: 'row_too_wide' }];

  const fields: Record<string, unknown> = {};
  const unreadable: Record<string, Unreadable> = {};
  for (const column of IMPORT_COLUMNS) {
    const [field, read = String] = readers[column];
    const cell = cellOf(layout, row, column);
    const value = cell ? (damageTo(cell) ?? read(cell)) : undefined;
    if (value instanceof Unreadable) unreadable[field] = value;
    else fields[field] = value;
  }

  try {
    const input = validated(employeeInput, fields);
    if (Object.keys(unreadable).length === 0) return { row: row.number, input };
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    for (const [field, code] of Object.entries(error.details.errors ?? {})) {
      unreadable[field] ??= new Unreadable(code);
    }
  }
  return IMPORT_COLUMNS.flatMap(column => {
    const cause = unreadable[readers[column][0]];
    const value = typedIn(layout, row, column);
    return cause ? { row: row.number, column, value, code: cause.code, values: cause.values } : [];
  });
}

export async function readRows(
  layout: Layout,
  rows: TableRow[],
  workplace: Workplace,
): Promise<{ candidates: Candidate[]; faults: Fault[] }> {
  const readers = readersFor(
    workplace,
    rows.map(row => cellOf(layout, row, 'joined on')),
  );
  const candidates: Candidate[] = [];
  const faults: Fault[] = [];
  for (const some of chunk(rows, ROWS_PER_TURN)) {
    for (const row of some.filter(each => isPerson(layout, each))) {
      const outcome = readRow(layout, readers, row);
      if (Array.isArray(outcome)) faults.push(...outcome);
      else candidates.push(outcome);
    }
    await nextTurn();
  }
  return { candidates, faults };
}
