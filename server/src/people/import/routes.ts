import {
  getImportTemplate,
  IMPORT_COLUMNS,
  importEmployees,
  type ImportColumn,
} from '@paband/core/api/employee-import';
import type { SpreadsheetFormat } from '@paband/core/api/spreadsheets';
import { memoize } from 'es-toolkit';
import PQueue from 'p-queue';
import { invalidField, Problem } from '../../http/problem';
import { route, type Route } from '../../http/route';
import { MEGABYTE, readUpload } from '../../http/uploads';
import { spreadsheetDownload } from '../../spreadsheets/write';
import { importFile } from './import-employees';

const MAX_WAITING = 8;

// The template formats these as text, or Excel would show 007 as 7 and a CNIC as 3.52021E+12.
const KEPT_AS_TYPED: ImportColumn[] = ['code', 'cnic', 'phone'];
const TEMPLATE_ROWS = 1000;

// A full file takes many times its size in memory, so each server works on one at a time.
const imports = new PQueue({ concurrency: 1 });

const templateIn = memoize((format: SpreadsheetFormat) =>
  spreadsheetDownload(format, {
    name: 'employees',
    columns: IMPORT_COLUMNS.map(title => ({
      title,
      kind: 'text',
      value: () => (KEPT_AS_TYPED.includes(title) ? '' : null),
    })),
    rows: format === 'xlsx' ? Array.from({ length: TEMPLATE_ROWS }) : [],
  }),
);

export const importRoutes: Route[] = [
  route(importEmployees, async call => {
    const { files } = await readUpload(call.request, { files: 1, totalBytes: 10 * MEGABYTE });
    const file = files.find(({ field }) => field === 'file');
    if (!file) throw invalidField('file', 'required');
    if (imports.size >= MAX_WAITING)
      throw new Problem(503, 'overloaded', { retryAfterSeconds: 10 });
    return imports.add(() => importFile(call, file.bytes, call.query.dryRun));
  }),

  route(getImportTemplate, ({ query }) => templateIn(query.format)),
];
