import { listAuditEntries } from '@paband/core/api/audit';
import { getCompany, updateCompany } from '@paband/core/api/company';
import { MINUTE } from '@paband/core/time/dates';
import { expect, it } from 'vitest';
import { hire, sampleCompany } from '../../../../dev/sample-company';
import { pkTime, useTestServer } from '../../support/test-server';

const server = useTestServer();

const query = { action: 'company_changed' };

it('records who changed which settings, and nothing when none changed', async () => {
  const { admin, owner } = await sampleCompany(server.api);
  const body = { name: 'Ravi Textiles', mapEnabled: true, retentionDays: '۳۰' };
  await admin.call(updateCompany, { body });
  await admin.call(updateCompany, { body });
  await admin.call(updateCompany, { body: { name: ' ' } });
  expect((await admin.send(updateCompany, { body: { retentionDays: 0 } })).status).toBe(422);

  expect(await admin.call(getCompany)).toMatchObject({
    name: 'Ravi Textiles',
    mapEnabled: true,
    browserPunches: true,
    retentionDays: 30,
  });
  expect((await admin.call(listAuditEntries, { query })).items).toMatchObject([
    {
      at: pkTime('2026-12-14T09:00'),
      actorId: owner.id,
      actorName: owner.name,
      changes: [
        { field: 'mapEnabled', before: false, after: true },
        { field: 'retentionDays', before: 90, after: 30 },
      ],
    },
  ]);
});

it('pages from the newest, unshifted by entries made meanwhile', async () => {
  const { admin } = await sampleCompany(server.api);
  async function rename(name: string) {
    server.clock.advance(MINUTE);
    await admin.call(updateCompany, { body: { name } });
  }
  for (const name of ['One', 'Two', 'Three']) await rename(name);
  const first = await admin.call(listAuditEntries, { query: { ...query, limit: 2 } });
  await rename('Four');
  const rest = await admin.call(listAuditEntries, {
    query: { ...query, cursor: first.nextCursor! },
  });
  expect([...first.items, ...rest.items].map(entry => entry.subjectName)).toEqual([
    'Three',
    'Two',
    'One',
  ]);
});

it("is shown only to the company's own admins", async () => {
  const [ours, theirs] = [await sampleCompany(server.api), await sampleCompany(server.api)];
  await ours.admin.call(updateCompany, { body: { browserPunches: false } });
  const manager = await hire(ours, { role: 'manager' });
  expect((await manager.api.send(listAuditEntries)).status).toBe(403);
  expect((await theirs.admin.call(listAuditEntries, { query })).items).toEqual([]);
});

it('is append-only in the database itself', async () => {
  const { owner } = await sampleCompany(server.api);
  const db = server.services.database.forCompany(owner.companyId);
  const edit = db.update('auditEntries').set({ actorName: 'Nobody' });
  await expect(edit.execute()).rejects.toThrow('append-only');
  await expect(db.deleteFrom('auditEntries').execute()).rejects.toThrow('append-only');
});
