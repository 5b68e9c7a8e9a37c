import { updateCompany } from '@paband/core/api/company';
import { deactivateEmployee } from '@paband/core/api/employees';
import { deleteEnrollment } from '@paband/core/api/enrollments';
import { getPunchPhoto } from '@paband/core/api/punches';
import { syncPunches } from '@paband/core/api/sync';
import { DAY, HOUR } from '@paband/core/time/dates';
import { afterEach, expect, test, vi } from 'vitest';
import { hireEnrolled, syncInput } from '../../../../dev/sample-punches';
import { CompanyDb } from '../../../src/database/company-db';
import { runRetention } from '../../../src/verification/retention';
import { scriptedSample } from '../../support/scripted-matcher';
import { useTestServer } from '../../support/test-server';
import {
  filesOnDisk,
  lockMonth,
  punch,
  storedPunches,
  sync,
  verdicts,
  workplace,
} from '../punches/punching';

const server = useTestServer();

afterEach(() => vi.restoreAllMocks());

async function runOnThreeServers(after: number) {
  server.clock.advance(after);
  const logged = vi.spyOn(server.services.log, 'error');
  await Promise.all([1, 2, 3].map(() => runRetention(server.services)));
  expect(logged).not.toHaveBeenCalled();
}

test("deletes a punch's samples after the company's time, but not while its period is open", async () => {
  const { admin, worker, phone } = await workplace(server, 'face_voice');
  await admin.call(updateCompany, { body: { retentionDays: 30 } });
  server.clock.set('2026-12-01T09:00');
  const [november, december] = ['2026-11-30T09:00', '2026-12-01T09:00'].map(time =>
    punch('in', time, { photo: scriptedSample(), voice: scriptedSample() }),
  );
  await sync(phone, november!, december!);
  await lockMonth(server, worker.companyId, '2026-11');

  await runOnThreeServers(29 * DAY);
  expect(filesOnDisk(server, worker.companyId)).toHaveLength(10);

  await runOnThreeServers(DAY);
  expect(filesOnDisk(server, worker.companyId)).toHaveLength(8);
  expect((await admin.send(getPunchPhoto, { params: november })).status).toBe(404);
  expect(await storedPunches(admin)).toMatchObject([
    { photoRef: null, verifyResult: 'passed' },
    { photoRef: expect.any(String) },
  ]);
});

test("deletes a leaver's template and samples after 72 hours, and nobody else's", async () => {
  const { company, admin, worker, db } = await workplace(server, 'face_voice');
  const staying = await hireEnrolled(company, 'face');
  await admin.call(deactivateEmployee, { params: { id: worker.id }, body: {} });

  await runOnThreeServers(71 * HOUR);
  expect(filesOnDisk(server, worker.companyId)).toHaveLength(9);

  await runOnThreeServers(HOUR);
  expect(filesOnDisk(server, worker.companyId)).toHaveLength(3);
  expect(await db.selectFrom('enrollments').select('employeeId').execute()).toEqual([
    { employeeId: staying.id },
  ]);
});

test('hands a manager the pending punches that their device gave up on', async () => {
  const { admin, phone } = await workplace(server, 'face');
  const cancelled = punch('in', '09:00', { canRetry: true, photo: scriptedSample({ score: 0.4 }) });
  const unchecked = punch('in', '09:01', { photo: scriptedSample() });
  await sync(phone, cancelled);
  vi.spyOn(server.matchers.face, 'match').mockRejectedValue(new Error('The matcher is down'));
  await sync(phone, unchecked);

  await runOnThreeServers(71 * HOUR);
  await sync(phone, unchecked);
  await runOnThreeServers(HOUR);
  expect(verdicts(await storedPunches(admin))).toEqual(['sample_missing', 'matcher_unavailable']);

  await runOnThreeServers(72 * HOUR);
  const settled = { syncState: 'rejected', reason: 'sample_missing', review: 'needed' };
  expect(await storedPunches(admin)).toMatchObject([
    { ...settled, verifyResult: 'failed', photoRef: expect.any(String) },
    { ...settled, verifyResult: null },
  ]);
});

test('removes the files that an earlier deletion could not', async () => {
  const { worker, phone } = await workplace(server, 'face');
  const remove = vi.spyOn(server.services.media, 'remove').mockRejectedValue(new Error('Offline'));
  await phone.call(deleteEnrollment, { params: { id: worker.id, kind: 'face' } });
  expect(filesOnDisk(server, worker.companyId)).toHaveLength(3);

  remove.mockRestore();
  await runOnThreeServers(HOUR);
  expect(filesOnDisk(server, worker.companyId)).toEqual([]);
});

test('removes the photo of a punch that its server did not live to store', async () => {
  const { worker, phone } = await workplace(server, 'face');
  const sent = punch('in', '09:00', { photo: scriptedSample() });
  const update = vi.spyOn(CompanyDb.prototype, 'update').mockImplementation(() => {
    throw new Error('The database is out of reach');
  });
  expect((await phone.send(syncPunches, syncInput([sent]))).status).toBe(500);
  update.mockRestore();
  await sync(phone, sent);

  await runOnThreeServers(HOUR - 1);
  expect(filesOnDisk(server, worker.companyId)).toHaveLength(5);
  await runOnThreeServers(1);
  expect(filesOnDisk(server, worker.companyId)).toHaveLength(4);
  expect(await phone.call(getPunchPhoto, { params: sent })).toEqual(sent.photo);
});
