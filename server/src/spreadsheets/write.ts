import { SPREADSHEET_TYPES, type SpreadsheetFormat } from '@paband/core/api/spreadsheets';
import { spacedCnic, spacedMobile } from '@paband/core/input/spacing';
import { PAISA_PER_RUPEE } from '@paband/core/payroll/money';
import type { Cell } from 'write-excel-file/node';
import type { Download } from '../http/route';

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

type Kind = SheetColumn<never>['kind'];
type Value = string | number | null;

const USUAL_WIDTH = 16;

// With their dashes, Excel takes neither a CNIC nor a mobile number for a number.
function shown(kind: Kind, value: Value): Value {
  if (typeof value === 'number') return kind === 'money' ? value / PAISA_PER_RUPEE : value;
  if (kind === 'cnic') return value && spacedCnic(value);
  if (kind === 'mobile') return value && spacedMobile(value);
  return value;
}

function xlsxCell(kind: Kind, value: Value): Cell {
  if (value === null) return null;
  if (typeof value === 'number') {
    const rupees = Number.isInteger(value) ? '#,##0' : '#,##0.00';
    return { type: Number, value, format: kind === 'money' ? rupees : undefined };
  }
  if (kind === 'date') return { type: Date, value: new Date(value), format: 'yyyy-mm-dd' };
  return { type: String, value, format: '@' };
}

async function toXlsx<Row>({ name, columns, rows }: Sheet<Row>): Promise<Buffer> {
  const { default: writeXlsx } = await import('write-excel-file/node');
  const header = columns.map(({ title }): Cell => ({ value: title, fontWeight: 'bold' }));
  const body = rows.map(row =>
    columns.map(({ kind, value }) => xlsxCell(kind, shown(kind, value(row)))),
  );
  const widths = columns.map(({ title, width }) => ({
    width: width ?? Math.max(USUAL_WIDTH, title.length + 2),
  }));
  return writeXlsx([header, ...body], {
    sheet: name,
    columns: widths,
    stickyRowsCount: 1,
  }).toBuffer();
}

async function toCsv<Row>({ columns, rows }: Sheet<Row>): Promise<Buffer> {
  const { stringify } = await import('csv-stringify/sync');
  const body = rows.map(row => columns.map(({ kind, value }) => shown(kind, value(row))));
  const text = stringify([columns.map(column => column.title), ...body], {
    // Without the mark, Excel reads the file in a Western code page and garbles Urdu.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Where Excel splits at one of these, the rest of a name would start a cell of its own.
    quoted_match: /[;\t\r\n]/,
  });
  return Buffer.from(text);
}

export async function spreadsheetDownload<Row>(
  format: SpreadsheetFormat,
  sheet: Sheet<Row>,
): Promise<Download> {
  return {
    content: await (format === 'csv' ? toCsv(sheet) : toXlsx(sheet)),
    mediaType: SPREADSHEET_TYPES[format],
    fileName: `${sheet.name}.${format}`,
  };
}
