import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sampleCompany } from '../../../../dev/sample-company';
import { prepare } from '../../../src/database/company-db';
import { useTestServer } from '../../support/test-server';

const server = useTestServer();

const claim = prepare((db, row: { hash: string; ownerId: string }) =>
  db.insert('sampleHashes', row),
);
const claimedBy = prepare((db, { ownerId }: { ownerId: string }) =>
  db.selectFrom('sampleHashes').select('hash').where('ownerId', '=', ownerId),
);
const ownerId = randomUUID();

async function newCompany() {
  const { owner } = await sampleCompany(server.api);
  return server.services.database.forCompany(owner.companyId);
}

test('a prepared statement reaches only the company that runs it', async () => {
  const [ours, theirs] = [await newCompany(), await newCompany()];
  await ours.run(claim, { ownerId, hash: 'ours' });
  await theirs.run(claim, { ownerId, hash: "their's" });
  expect(await ours.run(claimedBy, { ownerId })).toEqual([{ hash: 'ours' }]);
  expect(await theirs.run(claimedBy, { ownerId })).toEqual([{ hash: "their's" }]);
});

test('statements of a transaction take effect in the order in which they were started', async () => {
  const db = await newCompany();
  const answers = await db.transaction(tx =>
    Promise.all([
      tx.run(claimedBy, { ownerId }),
      tx.run(claim, { ownerId, hash: 'a' }),
      tx.run(claimedBy, { ownerId }),
    ]),
  );
  expect(answers).toEqual([[], [], [{ hash: 'a' }]]);
});

test('a write that nobody waited for fails its transaction, with its own error', async () => {
  const db = await newCompany();
  const doomed = db.transaction(async tx => {
    for (const hash of ['a', 'a', 'b']) await tx.write(claim, { ownerId, hash });
  });
  await expect(doomed).rejects.toThrow(/unique constraint/i);
  await db.transaction(tx => tx.write(claim, { ownerId, hash: 'c' }));
  expect(await db.run(claimedBy, { ownerId })).toEqual([{ hash: 'c' }]);
});
