import { omit } from 'es-toolkit';
import type { CompanyDb } from '../database/company-db';
import { found } from '../http/problem';
import type { Download, Visit } from '../http/route';
import { forEachFile } from '../media/for-each-file';
import type { MediaStore } from '../media/media-store';
import type { Services } from '../services';
import type { SampleRow } from './tables';

const FILES_AT_ONCE = 8;
const ROWS_PER_SWEEP = 200;

export interface SampleFile extends Omit<SampleRow, 'companyId' | 'purpose' | 'createdAt'> {
  bytes: Uint8Array;
}

async function settleArriving(
  db: CompanyDb,
  files: SampleFile[],
  purpose: SampleRow['purpose'],
): Promise<number> {
  const refs = files.map(({ ref }) => ref);
  const { numUpdatedRows } = await db
    .update('samples')
    .set({ purpose })
    .where('ref', 'in', refs)
    .where('purpose', '=', 'arriving')
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

/** For the `work` of `transactionWithFiles`. */
export async function keepSamples(
  tx: CompanyDb,
  files: SampleFile[],
  purpose: 'punch' | 'enrollment',
): Promise<void> {
  const kept = await settleArriving(tx, files, purpose);
  if (kept < files.length) throw new Error('A sample was swept away before it could be kept');
}

/**
 * Makes the files durable, runs the transaction, then removes those that it did not keep. Their
 * rows are written first, so a crash leaves no photo that the retention job cannot find.
 * When `files` is empty, `work` joins a group commit and may run twice.
 */
export async function transactionWithFiles<T>(
  services: Services,
  db: CompanyDb,
  files: SampleFile[],
  work: (tx: CompanyDb) => Promise<T>,
): Promise<T> {
  if (files.length === 0) return db.runGroupedTransaction(work);
  const arriving = { purpose: 'arriving', createdAt: services.now() } as const;
  const rows = files.map(file => ({ ...omit(file, ['bytes']), ...arriving }));
  await db.insertMany('samples', rows);
  try {
    await forEachFile(files, FILES_AT_ONCE, ({ ref, bytes }) => services.media.put(ref, bytes));
    return await db.transaction(work);
  } finally {
    // A commit whose answer was lost may still go through. This waits for it, and spares its files.
    await settleArriving(db, files, 'discarded');
    await sweepDiscarded(services, db);
  }
}

/** Marks samples for `sweepDiscarded`, which runs once the transaction has been committed. */
export async function discardSamples(
  tx: CompanyDb,
  by: 'ref' | 'ownerId',
  values: string[],
): Promise<void> {
  if (values.length === 0) return;
  await tx.update('samples').set({ purpose: 'discarded' }).where(by, 'in', values).execute();
}

// A row goes only after its file, so a crash in between leaves no file that nothing names.
async function removeDiscarded(media: MediaStore, db: CompanyDb): Promise<void> {
  const rows = await db
    .selectFrom('samples')
    .select('ref')
    .where('purpose', '=', 'discarded')
    .limit(ROWS_PER_SWEEP)
    .execute();
  if (rows.length === 0) return;
  const refs = rows.map(({ ref }) => ref);
  await forEachFile(refs, FILES_AT_ONCE, ref => media.remove(ref));
  await db.deleteFrom('samples').where('ref', 'in', refs).execute();
  if (rows.length === ROWS_PER_SWEEP) await removeDiscarded(media, db);
}

/** Never fails the change that it follows: the retention job sweeps up whatever is left. */
export async function sweepDiscarded({ media, log }: Services, db: CompanyDb): Promise<void> {
  await removeDiscarded(media, db).catch((err: unknown) => {
    log.warn({ err }, 'Discarded photos or recordings could not be removed yet');
  });
}

export async function sampleDownload(
  { services, db }: Visit,
  ref?: string | null,
): Promise<Download> {
  const sample = found(
    await db.selectFrom('samples').selectAll().where('ref', '=', found(ref)).executeTakeFirst(),
  );
  return { content: found(await services.media.get(sample.ref)), mediaType: sample.mediaType };
}
