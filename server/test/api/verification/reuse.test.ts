import { enroll } from '@paband/core/api/enrollments';
import { expect, test } from 'vitest';
import { enrollInput, hireEnrolled, threeSamples } from '../../../../dev/sample-punches';
import { scriptedSample } from '../../support/scripted-matcher';
import { useTestServer } from '../../support/test-server';
import { punch, sync, syncOne, workplace } from '../punches/punching';

const server = useTestServer();

const REUSED = { syncState: 'synced', verifyResult: 'failed', flags: ['sample_reused'] };
const FRESH = { verifyResult: 'passed', flags: [] };

test('fails the later of two punches with one photo, in whichever order they are sent', async () => {
  const { phone } = await workplace(server, 'face');
  const photo = scriptedSample();
  const results = await sync(
    phone,
    punch('out', '09:02', { photo, canRetry: true }),
    punch('in', '09:00', { photo }),
  );
  expect(results).toMatchObject([REUSED, FRESH]);
});

test('fails an enrollment sample, also after that enrollment was replaced', async () => {
  const { phone, admin, worker } = await workplace(server, 'voice');
  const samples = threeSamples();
  await admin.call(enroll, enrollInput(worker.id, 'voice', samples));
  await admin.call(enroll, enrollInput(worker.id, 'voice'));
  expect(await syncOne(phone, punch('in', '09:00', { voice: samples[1] }))).toMatchObject(REUSED);
});

test('passes only one of several colleagues who send one photo at once', async () => {
  const { company, worker } = await workplace(server, 'face');
  const all = [worker, await hireEnrolled(company, 'face'), await hireEnrolled(company, 'face')];
  const photo = scriptedSample();
  const results = await Promise.all(
    all.map(({ api }) => syncOne(api, punch('in', '09:00', { photo }))),
  );
  expect(results.map(each => each.verifyResult).sort()).toEqual(['failed', 'failed', 'passed']);
});

test("knows nothing of another company's samples", async () => {
  const photo = scriptedSample();
  for (const { phone } of [await workplace(server, 'face'), await workplace(server, 'face')]) {
    expect(await syncOne(phone, punch('in', '09:00', { photo }))).toMatchObject(FRESH);
  }
});

test('does not take two photos of a covered lens for cheating', async () => {
  const { phone } = await workplace(server, 'face');
  const black = { canRetry: true, photo: scriptedSample({ score: 0, hint: 'too_dark' }) };
  await sync(phone, punch('in', '09:00', black));
  expect(await syncOne(phone, punch('in', '09:01', black))).toMatchObject({
    attemptsLeft: 1,
    flags: [],
  });
});
