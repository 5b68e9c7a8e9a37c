import {
  IMPORT_COLUMNS,
  REQUIRED_COLUMNS,
  type ImportColumn,
} from '@paband/core/api/employee-import';
import { matchKey } from '@paband/core/input/match-key';
import type { TableRow } from '../../spreadsheets/read';
import type { Fault } from './fault';

const OTHER_TITLES: Record<ImportColumn, string[]> = {
  code: [
    'employee code',
    'emp code',
    'staff code',
    'employee id',
    'emp id',
    'staff id',
    'employee no',
    'employee number',
    'emp no',
    'کوڈ',
    'ملازم کا کوڈ',
  ],
  name: ['employee name', 'emp name', 'staff name', 'full name', 'نام'],
  cnic: ['cnic no', 'cnic number', 'nic', 'شناختی کارڈ', 'شناختی کارڈ نمبر'],
  phone: [
    'phone no',
    'phone number',
    'mobile',
    'mobile no',
    'mobile number',
    'cell',
    'cell no',
    'contact no',
    'فون',
    'موبائل',
    'موبائل نمبر',
  ],
  location: ['location name', 'work location', 'branch', 'مقام'],
  schedule: ['schedule name', 'shift', 'شیڈول', 'شفٹ'],
  salary: ['monthly salary', 'تنخواہ', 'ماہانہ تنخواہ'],
  email: ['email address', 'ای میل'],
  role: ['کردار'],
  'field worker': ['فیلڈ ورکر'],
  verify: ['verification', 'تصدیق'],
  'joined on': ['joined', 'joining date', 'join date', 'date of joining', 'doj', 'شمولیت کی تاریخ'],
};

// A title above the list may hold a word or two that also name columns.
const TITLES_IN_A_HEADER = 3;

function titleKey(title: string): string {
  return matchKey(title).replace(/\b(in )?(rs|pkr|rupees)\b|\boptional\b|[^\p{L}\d]/gu, '');
}

const COLUMN_BY_TITLE = new Map(
  IMPORT_COLUMNS.flatMap(column =>
    [column, ...OTHER_TITLES[column]].map(title => [titleKey(title), column] as const),
  ),
);

export function columnTitled(title: string): ImportColumn | undefined {
  return COLUMN_BY_TITLE.get(titleKey(title));
}

export function isHeader(cells: string[]): boolean {
  return cells.filter(cell => cell && columnTitled(cell)).length >= TITLES_IN_A_HEADER;
}

export interface Layout {
  positions: Map<ImportColumn, number>;
  width: number;
  ignored: string[];
  faults: Fault[];
}

export function layoutOf({ number: row, cells }: TableRow): Layout {
  const layout: Layout = { positions: new Map(), width: cells.length, ignored: [], faults: [] };
  const { positions, ignored, faults } = layout;
  for (const [position, value] of cells.entries()) {
    const column = columnTitled(value);
    if (column && positions.has(column))
      faults.push({ row, column, value, code: 'column_repeated' });
    else if (column) positions.set(column, position);
    else if (value) ignored.push(value);
  }
  for (const column of REQUIRED_COLUMNS) {
    if (!positions.has(column)) faults.push({ row, column, value: '', code: 'column_missing' });
  }
  return layout;
}
