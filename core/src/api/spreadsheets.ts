import { oneOf } from '../input/fields';

const SPREADSHEET_FORMATS = ['xlsx', 'csv'] as const;
export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];

export const SPREADSHEET_TYPES: Record<SpreadsheetFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

export const SPREADSHEET_DOWNLOAD = Object.values(SPREADSHEET_TYPES);

export const spreadsheetFormat = oneOf(SPREADSHEET_FORMATS).default('xlsx');
