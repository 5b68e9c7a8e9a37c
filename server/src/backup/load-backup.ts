import type { Kysely, SelectQueryBuilder } from 'kysely';
import { tablesParentsFirst } from '../database/catalog';
import type { Tables } from '../database/tables';
import { forEachFile } from '../media/for-each-file';
import type { MediaStore } from '../media/media-store';
import { readArchive } from './archive';
import { recordsOf, refOf, type Manifest, type Row } from './format';
import type { Task } from './task';

const FILES_AT_ONCE = 16;

export interface Loading {
  task: Task;
  file: string;
  manifest: Manifest;
  tx: Kysely<Tables>;
  /** Without it, photos and recordings are passed over. */
  putFile?: MediaStore['put'];
}

function keptSamples(tx: Kysely<Tables>): SelectQueryBuilder<Tables, 'samples', object> {
  return tx.selectFrom('samples').where('purpose', 'in', ['punch', 'enrollment']);
}

async function warnOfMissingFiles({ task, tx }: Loading, loaded: number): Promise<void> {
  const { listed } = await keptSamples(tx)
    .select(eb => eb.fn.countAll<number>().as('listed'))
    .executeTakeFirstOrThrow();
  if (listed > loaded)
    task.warn(`Photos or recordings that this backup lacks: ${listed - loaded}.`);
}

async function isListed(tx: Kysely<Tables>, ref: string): Promise<boolean> {
  const key = { companyId: ref.slice(0, ref.indexOf('/')), ref };
  const sample = keptSamples(tx)
    .select('ref')
    .where(eb => eb.and(key));
  return (await sample.executeTakeFirst()) !== undefined;
}

function runAll(writes: (() => Promise<void>)[]): Promise<void> {
  return forEachFile(writes, FILES_AT_ONCE, write => write());
}

/** Puts a backup's records into empty tables, and the files that they name into the store. */
export async function loadBackup(loading: Loading): Promise<void> {
  const { task, file, manifest, tx, putFile } = loading;
  const tables = await tablesParentsFirst(tx);
  const foreignTables = new Set<string>();
  const advanceRecords = task.progress('Records', manifest.records);
  const advanceFiles = task.progress('Photos and recordings', manifest.files);
  const writes: (() => Promise<void>)[] = [];
  let files = 0;

  for await (const entry of readArchive(file)) {
    const records = recordsOf(entry);
    const ref = refOf(entry);
    if (records) {
      const { table, rows } = records;
      const anyTable = tx as unknown as Kysely<Record<string, Row>>;
      if (tables.includes(table)) await anyTable.insertInto(table).values(rows).execute();
      else foreignTables.add(table);
      advanceRecords(rows.length);
    } else if (ref && putFile && (await isListed(tx, ref))) {
      files += 1;
      writes.push(() => putFile(ref, entry.bytes).then(() => advanceFiles(1)));
      if (writes.length === FILES_AT_ONCE) await runAll(writes.splice(0));
    }
  }
  await runAll(writes);
  if (putFile) await warnOfMissingFiles(loading, files);
  for (const table of foreignTables)
    task.warn(`The table ${table} is not Paband's, and was left out.`);
}
