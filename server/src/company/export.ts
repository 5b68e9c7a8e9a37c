import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { toIso } from '@paband/core/time/dates';
import { mapValues, omitBy } from 'es-toolkit';
import type { CompanyDb, CompanyTable } from '../database/company-db';
import type { Services } from '../services';
import type { SampleRow } from '../verification/tables';
import { companyTables, readInBatches, type AnyRow, type TableLayout } from './table-layouts';

const SECRET_TABLES: CompanyTable[] = ['sessions', 'codes', 'outbox'];
const SECRET_COLUMN = /hash|sealed|token|secret/i;
const INSTANT_COLUMN = /^(at|until)$|At$/;

const README = `This is one company's data from Paband.

records/   One JSON file for each kind of record. Money is in paisa, 1 means yes and 0 no,
           instants are in UTC, and dates and times of day are Pakistan's. A field that
           holds a list, such as an employee's salaries, is JSON text itself.
media/     Photos and recordings, if they were asked for, each named for the id of its punch or
           enrollment.

Passwords, sign-ins, codes, PINs, badge tokens, and face and voice templates are left out.
Nothing here is encrypted, so keep it as safe as you would the salary register.
`;

interface Entry {
  path: string;
  chunks: Iterable<string | Uint8Array> | AsyncIterable<string>;
}

function published(row: AnyRow): object {
  const open = omitBy(row, (_value, column) => SECRET_COLUMN.test(column));
  return mapValues(open, (value, column) =>
    typeof value === 'number' && INSTANT_COLUMN.test(column) ? toIso(value) : value,
  );
}

async function* jsonOf(db: CompanyDb, table: TableLayout): AsyncGenerator<string> {
  let count = 0;
  yield '[';
  for await (const rows of readInBatches(db, table)) {
    yield rows.map(row => `${count++ ? ',' : ''}\n${JSON.stringify(published(row))}`).join('');
  }
  yield '\n]\n';
}

async function* mediaOf(
  { media }: Services,
  db: CompanyDb,
  samples: TableLayout,
): AsyncGenerator<Entry> {
  for await (const rows of readInBatches(db, samples)) {
    for (const {
      ref,
      purpose,
      ownerId,
      kind,
      position,
      mediaType,
    } of rows as unknown as SampleRow[]) {
      const bytes = (purpose === 'punch' || purpose === 'enrollment') && (await media.get(ref));
      const name = `${ownerId}-${kind}-${position + 1}.${mediaType.split('/')[1]}`;
      if (bytes) yield { path: `media/${purpose}/${name}`, chunks: [bytes] };
    }
  }
}

async function* entriesOf(
  services: Services,
  db: CompanyDb,
  withMedia: boolean,
): AsyncGenerator<Entry> {
  yield { path: 'README.txt', chunks: [README] };
  for (const table of await companyTables(services.database)) {
    if (SECRET_TABLES.includes(table.name)) continue;
    yield { path: `records/${table.name}.json`, chunks: jsonOf(db, table) };
    if (table.name === 'samples' && withMedia) yield* mediaOf(services, db, table);
  }
}

/** A zip file that is made only as fast as it is read. A failure cuts it off. */
export async function zipCompany(
  services: Services,
  db: CompanyDb,
  withMedia: boolean,
): Promise<Readable> {
  const { default: yazl } = await import('yazl');
  const zip = new yazl.ZipFile();
  const output = zip.outputStream as Readable;
  const closed = new AbortController();
  output.on('close', () => closed.abort());
  zip.on('error', (error: Error) => output.destroy(error));

  async function fill(): Promise<void> {
    for await (const { path, chunks } of entriesOf(services, db, withMedia)) {
      const content = Readable.from(chunks, { objectMode: false });
      // The zip keeps each callback to the end, so the callback must let go of the photo.
      const handover = [content];
      const options = { compress: !path.startsWith('media/') };
      zip.addReadStreamLazy(path, options, give => give(null, handover.pop()!));
      await finished(content, { signal: closed.signal, cleanup: true });
    }
    zip.end();
  }
  fill().catch((error: Error) => output.destroy(error));
  return output;
}
