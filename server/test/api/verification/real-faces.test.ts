import { readFileSync } from 'node:fs';
import { enroll, getEnrollmentPhoto } from '@paband/core/api/enrollments';
import { getPunchPhoto } from '@paband/core/api/punches';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { hire, sampleCompany } from '../../../../dev/sample-company';
import { enrollInput } from '../../../../dev/sample-punches';
import { lacksSharedData, sharedEntries } from '../../../../dev/shared-data';
import { MEGABYTE } from '../../../src/http/uploads';
import { createFaceMatcher } from '../../../src/verification/face/face-matcher';
import { ScriptedMatcher } from '../../support/scripted-matcher';
import { useTestServer } from '../../support/test-server';
import { builtAssets } from '../../verification/face/built-assets';
import { punch, sync, syncOne } from '../punches/punching';

const face = createFaceMatcher({ assetsDir: await builtAssets(), workers: 1 });
const server = useTestServer(() => ({
  matchers: { face, voice: new ScriptedMatcher('audio/wav') },
}));
afterAll(() => face.close());

const photoOf = (folder: string, index: number) =>
  readFileSync(sharedEntries('faces', 'lfw', folder)[index]!);
const own = (index: number) => photoOf('Abdullah_Gul', index);

async function enrolledWorker() {
  const company = await sampleCompany(server.api);
  const worker = await hire(company, { verify: 'face' });
  await company.admin.call(enroll, enrollInput(worker.id, 'face', [0, 1, 2].map(own)));
  return worker;
}

describe.skipIf(lacksSharedData('faces'))('with the real matcher', { timeout: 90_000 }, () => {
  test("passes the employee's own photo and fails another person's", async () => {
    const { api } = await enrolledWorker();
    const results = await sync(
      api,
      punch('in', '09:00', { photo: own(3) }),
      punch('out', '09:02', { photo: photoOf('Adrien_Brody', 0) }),
    );
    expect(results).toMatchObject([{ verifyResult: 'passed' }, { verifyResult: 'failed' }]);
  });

  test('stores no metadata, and knows a copy of any photo that it has seen or served', async () => {
    const { api, id } = await enrolledWorker();
    const photo = await sharp(own(3))
      .withExif({ IFD0: { Model: 'a secret phone' } })
      .toBuffer();
    const first = punch('in', '09:00', { photo });
    expect(await syncOne(api, first)).toMatchObject({ verifyResult: 'passed' });
    const stored = await api.call(getPunchPhoto, { params: first });
    expect([photo, stored].map(bytes => bytes.includes('a secret phone'))).toEqual([true, false]);

    const padded = Buffer.concat([photo, Buffer.of(0)]);
    for (const copy of [stored, padded, await api.call(getEnrollmentPhoto, { params: { id } })]) {
      const { verifyResult, flags } = await syncOne(api, punch('out', '09:02', { photo: copy }));
      expect(verifyResult).toBe('failed');
      expect(flags).toContain('sample_reused');
    }
  });

  test('counts empty, truncated and non-image uploads as mismatches', async () => {
    const { api } = await enrolledWorker();
    const sent = punch('in', '09:00', { canRetry: true });
    const tryWith = (photo: Buffer) => syncOne(api, { ...sent, photo });
    expect(await tryWith(Buffer.alloc(0))).toMatchObject({ hint: 'unreadable', attemptsLeft: 2 });
    expect(await tryWith(own(3).subarray(0, 2000))).toMatchObject({ hint: 'unreadable' });
    expect(await tryWith(Buffer.from('<svg/>'))).toMatchObject({ verifyResult: 'failed' });
    expect((await api.send(getPunchPhoto, { params: sent })).status).toBe(404);
  });

  test('rejects only the punch whose photo is over 10 MB', async () => {
    const { api } = await enrolledWorker();
    const results = await sync(
      api,
      punch('in', '08:59', { photo: Buffer.concat([own(3)], 10 * MEGABYTE + 1) }),
      punch('in', '09:00', { photo: own(3) }),
    );
    expect(results).toMatchObject([{ reason: 'matcher_refused' }, { verifyResult: 'passed' }]);
  });
});
