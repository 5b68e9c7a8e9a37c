import { readFileSync } from 'node:fs';
import { syncPunches } from '@paband/core/api/sync';
import { HOUR } from '@paband/core/time/dates';
import { range } from 'es-toolkit';
import { pino } from 'pino';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { syncInput } from '../../../../dev/sample-punches';
import { CompanyDb } from '../../../src/database/company-db';
import { checkSamples, MATCHING_TIME } from '../../../src/verification/check-samples';
import { scriptedSample } from '../../support/scripted-matcher';
import { useTestServer } from '../../support/test-server';
import {
  DOWN_THE_ROAD,
  filesOnDisk,
  lockMonth,
  punch,
  storedPunches,
  sync,
  syncOne,
  verdicts,
  workplace,
} from '../punches/punching';

const server = useTestServer(() => ({ log: pino({ level: 'silent' }) }));

afterEach(() => {
  server.matchers.face.down = false;
  vi.restoreAllMocks();
  vi.useRealTimers();
});

const withPhoto = (time: string, fields: object = {}) =>
  punch('in', time, { photo: scriptedSample(), ...fields });

describe('while the matcher is down', () => {
  test('a punch stays pending, and its 72 hours are counted to its first arrival', async () => {
    const { phone, admin } = await workplace(server, 'face');
    const sent = withPhoto('09:00');
    server.matchers.face.down = true;
    await sync(phone, sent);
    expect(await storedPunches(admin)).toMatchObject([
      { syncState: 'pending', reason: 'matcher_unavailable' },
    ]);

    server.matchers.face.down = false;
    server.clock.advance(80 * HOUR);
    expect(await syncOne(phone, sent)).toMatchObject({
      syncState: 'synced',
      at: sent.at,
      verifyResult: 'passed',
      flags: [],
    });
  });

  test('a blocked punch cannot be mended by sending it again from inside the fence', async () => {
    const { phone } = await workplace(server, 'face');
    const outside = withPhoto('09:00', DOWN_THE_ROAD);
    server.matchers.face.down = true;
    await sync(phone, outside);
    server.matchers.face.down = false;
    const result = await syncOne(phone, withPhoto('09:00', { id: outside.id }));
    expect(result).toMatchObject({ reason: 'outside_geofence', distanceM: 356 });
  });

  test('a period can be finalized over a pending punch, which is then refused', async () => {
    const { phone, worker, db } = await workplace(server, 'face');
    const sent = withPhoto('09:00');
    server.matchers.face.down = true;
    await sync(phone, sent);
    await lockMonth(server, worker.companyId, '2026-12');
    expect(verdicts(await sync(phone, sent))).toEqual(['period_locked']);
    expect(await db.selectFrom('pendingPunches').select('id').execute()).toEqual([]);
  });
});

describe('the matcher', () => {
  test('takes the one person at the camera first, and never sees a settled punch again', async () => {
    const { phone } = await workplace(server, 'face');
    const match = vi.spyOn(server.services.matchers.face, 'match');
    const batch = ['07:00', '08:59', '09:00'].map(time => withPhoto(time, { canRetry: true }));
    await sync(phone, ...batch);
    await sync(phone, ...batch);
    expect(match.mock.calls.map(([sample, , { urgent }]) => [sample, urgent])).toEqual([
      [batch[2]?.photo, true],
      [batch[0]?.photo, false],
      [batch[1]?.photo, false],
    ]);
  });

  test('gets a backlog a few at a time, and is not waited for past the time limit', async () => {
    const { worker, db } = await workplace(server, 'face');
    const jobs = range(50).map(i => ({
      punchId: String(i),
      employeeId: worker.id,
      kind: 'face' as const,
      bytes: scriptedSample(),
      urgent: false,
    }));
    const passed = await server.matchers.face.match(scriptedSample());
    const match = vi.spyOn(server.matchers.face, 'match');
    match.mockReturnValue(new Promise(() => undefined)).mockResolvedValueOnce(passed);

    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const checking = checkSamples(server.services, db, jobs);
    await vi.waitFor(() => expect(match).toHaveBeenCalledTimes(9), { timeout: 5000 });
    vi.advanceTimersByTime(MATCHING_TIME);
    expect((await checking).filter(({ result }) => result === 'unchecked')).toHaveLength(49);
    expect(match).toHaveBeenCalledTimes(9);
  });
});

describe('storage', () => {
  test('acknowledges nothing and strands no file when the disk fills', async () => {
    const { phone, worker } = await workplace(server, 'face');
    const batch = [withPhoto('09:00'), withPhoto('09:02', { type: 'out' })];
    vi.spyOn(server.services.media, 'put').mockRejectedValueOnce(new Error('ENOSPC'));
    expect((await phone.send(syncPunches, syncInput(batch))).status).toBe(500);
    expect(await storedPunches(phone)).toEqual([]);
    expect(filesOnDisk(server, worker.companyId)).toHaveLength(3);
    expect(await sync(phone, ...batch)).toMatchObject(
      batch.map(() => ({ verifyResult: 'passed' })),
    );
  });

  test('counts no attempt and strands no file when the database fails', async () => {
    const { phone, worker } = await workplace(server, 'face');
    const sent = withPhoto('09:00', { canRetry: true, photo: scriptedSample({ score: 0.4 }) });
    vi.spyOn(CompanyDb.prototype, 'write').mockRejectedValueOnce(new Error('Disk full'));
    expect((await phone.send(syncPunches, syncInput([sent]))).status).toBe(500);
    expect(filesOnDisk(server, worker.companyId)).toHaveLength(3);
    expect(await syncOne(phone, sent)).toMatchObject({ attemptsLeft: 2, flags: [] });
  });

  test('keeps one encrypted photo of a punch that arrives many times at once', async () => {
    const { phone, worker } = await workplace(server, 'face');
    const sent = withPhoto('09:00');
    const results = await Promise.all(range(5).map(() => syncOne(phone, sent)));
    expect(results).toMatchObject(results.map(() => ({ verifyResult: 'passed' })));

    const files = filesOnDisk(server, worker.companyId);
    expect(files).toHaveLength(4);
    expect(Buffer.from(sent.photo!).includes('"score"')).toBe(true);
    for (const file of files) expect(readFileSync(file).includes('"score"')).toBe(false);
  });
});
