import type { SpreadsheetFormat } from '@paband/core/api/spreadsheets';
import type { Cell } from 'write-excel-file/node';

export type Kind = 'text' | 'cnic' | 'mobile' | 'date' | 'number' | 'money';
export type Value = string | number | null;

/** A sheet as plain data, which can be sent to a worker. */
export interface Table {
  format: SpreadsheetFormat;
  name: string;
  columns: { title: string; kind: Kind; width?: number }[];
  rows: Value[][];
}

export type Encoder = (table: Table) => Promise<Uint8Array>;

const USUAL_WIDTH = 16;

function xlsxCell(kind: Kind, value: Value): Cell {
  if (value === null) return null;
  if (typeof value === 'number') {
    const rupees = Number.isInteger(value) ? '#,##0' : '#,##0.00';
    return { type: Number, value, format: kind === 'money' ? rupees : undefined };
  }
  if (kind === 'date') return { type: Date, value: new Date(value), format: 'yyyy-mm-dd' };
  return { type: String, value, format: '@' };
}

async function toXlsx({ name, columns, rows }: Table): Promise<Buffer> {
  const { default: writeXlsx } = await import('write-excel-file/node');
  const header = columns.map(({ title }): Cell => ({ value: title, fontWeight: 'bold' }));
  const body = rows.map(row => columns.map(({ kind }, i) => xlsxCell(kind, row[i] ?? null)));
  const widths = columns.map(({ title, width }) => ({
    width: width ?? Math.max(USUAL_WIDTH, title.length + 2),
  }));
  return writeXlsx([header, ...body], {
    sheet: name,
    columns: widths,
    stickyRowsCount: 1,
  }).toBuffer();
}

async function toCsv({ columns, rows }: Table): Promise<Buffer> {
  const { stringify } = await import('csv-stringify/sync');
  const text = stringify([columns.map(column => column.title), ...rows], {
    // Without the mark, Excel reads the file in a Western code page and garbles Urdu.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Where Excel splits at one of these, the rest of a name would start a cell of its own.
    quoted_match: /[;\t\r\n]/,
  });
  return Buffer.from(text);
}

export const encodeTable: Encoder = table =>
  table.format === 'csv' ? toCsv(table) : toXlsx(table);
