import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sampleCompany } from '../../../../dev/sample-company';
import type { CompanyDb } from '../../../src/database/company-db';
import { useTestServer } from '../../support/test-server';

const server = useTestServer();

async function createCompanyDb() {
  const { owner } = await sampleCompany(server.api);
  return server.services.database.forCompany(owner.companyId);
}

function insertHashes(db: CompanyDb, hashes: string[]) {
  return db.runGroupedTransaction(async tx => {
    for (const hash of hashes) {
      await tx.insert('sampleHashes', { hash, ownerId: randomUUID() }).execute();
    }
  });
}

async function readHashes(db: CompanyDb) {
  const rows = await db.selectFrom('sampleHashes').select('hash').orderBy('hash').execute();
  return rows.map(row => row.hash);
}

test('grouped transactions stay scoped to their own companies', async () => {
  const firstDb = await createCompanyDb();
  const secondDb = await createCompanyDb();

  await Promise.all([insertHashes(firstDb, ['a']), insertHashes(secondDb, ['b'])]);

  expect(await readHashes(firstDb)).toEqual(['a']);
  expect(await readHashes(secondDb)).toEqual(['b']);
});

test('a constraint violation rolls back only its own grouped transaction', async () => {
  const db = await createCompanyDb();

  const results = await Promise.allSettled([
    insertHashes(db, ['a']),
    insertHashes(db, ['duplicate', 'duplicate']),
    insertHashes(db, ['b']),
  ]);

  expect(results.map(result => result.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await readHashes(db)).toEqual(['a', 'b']);
});
