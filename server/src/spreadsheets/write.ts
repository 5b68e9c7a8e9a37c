import { setImmediate as nextTurn } from 'node:timers/promises';
import { SPREADSHEET_TYPES, type SpreadsheetFormat } from '@paband/core/api/spreadsheets';
import { spacedCnic, spacedMobile } from '@paband/core/input/spacing';
import { PAISA_PER_RUPEE } from '@paband/core/payroll/money';
import { chunk } from 'es-toolkit';
import type { Download } from '../http/route';
import { encodeTable, type Encoder, type Kind, type Value } from './encode';

export type SheetColumn<Row> = {
  title: string;
  /** In characters. */
  width?: number;
} & (
  | { kind: 'text' | 'cnic' | 'mobile' | 'date'; value: (row: Row) => string | null }
  /** `money` is given in paisa and written in rupees. */
  | { kind: 'number' | 'money'; value: (row: Row) => number | null }
);

export interface Sheet<Row> {
  /** Names the file and its tab: ours, never a user's text, and 31 characters at most. */
  name: string;
  columns: SheetColumn<Row>[];
  rows: Row[];
}

const ROWS_PER_TURN = 250;

// With their dashes, Excel takes neither a CNIC nor a mobile number for a number.
function shown(kind: Kind, value: Value): Value {
  if (typeof value === 'number') return kind === 'money' ? value / PAISA_PER_RUPEE : value;
  if (kind === 'cnic') return value && spacedCnic(value);
  if (kind === 'mobile') return value && spacedMobile(value);
  return value;
}

export async function spreadsheetDownload<Row>(
  format: SpreadsheetFormat,
  { name, columns, rows }: Sheet<Row>,
  encode: Encoder = encodeTable,
): Promise<Download> {
  const values: Value[][] = [];
  for (const some of chunk(rows, ROWS_PER_TURN)) {
    values.push(...some.map(row => columns.map(({ kind, value }) => shown(kind, value(row)))));
    await nextTurn();
  }
  const headings = columns.map(({ title, kind, width }) => ({ title, kind, width }));
  return {
    content: await encode({ format, name, columns: headings, rows: values }),
    mediaType: SPREADSHEET_TYPES[format],
    fileName: `${name}.${format}`,
  };
}
