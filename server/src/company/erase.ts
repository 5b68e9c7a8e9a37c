import type { CompanyDb, CompanyTable } from '../database/company-db';
import type { Visit } from '../http/route';
import type { MediaStore } from '../media/media-store';
import { lockCompany } from './locks';
import { companyTables, deleteInBatches, type TableLayout } from './table-layouts';

const FILES_AT_ONCE = 50;

/**
 * The caller's sign-in hangs on the first five, only `samples` knows where the files are, and the
 * audit log goes with the company or not at all.
 */
const LAST_TO_GO: CompanyTable[] = [
  'companies',
  'locations',
  'employees',
  'users',
  'sessions',
  'samples',
  'auditEntries',
];

/** As they lie on the disk. In the order of their random ids, each would rewrite pages of its own. */
const PUNCHES_BY_DAY: TableLayout = { name: 'punches', key: ['companyId', 'workDay', 'at', 'id'] };

async function eraseMedia(db: CompanyDb, media: MediaStore): Promise<void> {
  for (;;) {
    const samples = await db.selectFrom('samples').select('ref').limit(FILES_AT_ONCE).execute();
    const refs = samples.map(sample => sample.ref);
    if (refs.length === 0) return;
    await Promise.all(refs.map(ref => media.remove(ref)));
    await db.deleteFrom('samples').where('ref', 'in', refs).execute();
  }
}

/**
 * Works in small steps, so that other companies' punches do not wait on one long transaction. If
 * it is cut short, the caller is still signed in and can ask again.
 */
export async function eraseCompany({ services, db, caller }: Visit): Promise<void> {
  await eraseMedia(db, services.media);
  await db.deleteFrom('sessions').where('id', '<>', caller.sessionId).execute();
  for (const table of await companyTables(services.database)) {
    if (LAST_TO_GO.includes(table.name)) continue;
    await deleteInBatches(db, table.name === 'punches' ? PUNCHES_BY_DAY : table);
  }
  const arrivedMeanwhile = await db.transaction(async tx => {
    await lockCompany(tx);
    const samples = await tx.selectFrom('samples').select('ref').execute();
    await tx.deleteFrom('companies').execute();
    return samples;
  });
  for (const { ref } of arrivedMeanwhile) await services.media.remove(ref);
}
