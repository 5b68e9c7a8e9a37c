export const UNKNOWN_TYPE = 'application/octet-stream';

export const SPREADSHEET_TYPES = [
  'text/csv',
  // Android's own name for CSV.
  'text/comma-separated-values',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];
