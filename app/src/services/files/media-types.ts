import { SPREADSHEET_TYPES } from '@paband/core/api/spreadsheets';

export const UNKNOWN_TYPE = 'application/octet-stream';

/** The last is Android's own name for CSV. */
export const IMPORTABLE_TYPES = [
  ...Object.values(SPREADSHEET_TYPES),
  'text/comma-separated-values',
];
