import { object, type InferType } from 'yup';
import { flag } from '../input/fields';
import { employeeShape } from './employees';
import { ADMINS, endpoint } from './endpoint';
import { choice, int, listOf, str } from './shapes';
import { SPREADSHEET_DOWNLOAD, spreadsheetFormat } from './spreadsheets';

export const REQUIRED_COLUMNS = [
  'code',
  'name',
  'cnic',
  'phone',
  'location',
  'schedule',
  'salary',
] as const;
export const OPTIONAL_COLUMNS = ['email', 'role', 'field worker', 'verify', 'joined on'] as const;
export const IMPORT_COLUMNS = [...REQUIRED_COLUMNS, ...OPTIONAL_COLUMNS];
export type ImportColumn = (typeof IMPORT_COLUMNS)[number];

const importedShape = employeeShape
  .pick([
    'code',
    'name',
    'phone',
    'email',
    'role',
    'locationId',
    'scheduleId',
    'fieldWorker',
    'verify',
    'joinedOn',
  ])
  .shape({
    row: int,
    cnic: str,
    monthlySalaryPaisa: int,
    // Both are null in a dry run.
    id: str.nullable(),
    inviteCode: str.nullable(),
  });
export type ImportedEmployee = InferType<typeof importedShape>;

const importErrorShape = object({
  /** As Excel numbers it. */
  row: int,
  column: choice(IMPORT_COLUMNS).nullable(),
  value: str,
  code: str,
  message: str,
});
export type ImportError = InferType<typeof importErrorShape>;

const importReportShape = object({
  /** Who was added, or in a dry run would be. */
  items: listOf(importedShape),
  /** The first 1,000 of `errorCount`. With any at all, nobody is added. */
  errors: listOf(importErrorShape),
  errorCount: int,
  /** Rows of people who are already employees. They are left unchanged. */
  skipped: listOf(object({ row: int, id: str, code: str, name: str })),
  ignoredColumns: listOf(str),
});
export type ImportReport = InferType<typeof importReportShape>;

export const importEmployees = endpoint({
  method: 'POST',
  path: '/employees/import',
  summary: 'Add all the new employees in a spreadsheet, or none if any row has an error',
  allow: ADMINS,
  // A bare `?dryRun` asks for a dry run too.
  query: object({ dryRun: flag.transform((value: unknown) => value === '' || value) }),
  upload: { file: 'CSV or xlsx, up to 10 MB and 20,000 rows' },
  response: importReportShape,
});

export const getImportTemplate = endpoint({
  method: 'GET',
  path: '/employees/import/template',
  summary: 'An empty spreadsheet with the columns of the import',
  allow: ADMINS,
  query: object({ format: spreadsheetFormat }),
  download: SPREADSHEET_DOWNLOAD,
});
