import { getPunchPhoto } from '@paband/core/api/punches';
import { HOUR, MINUTE, SECOND } from '@paband/core/time/dates';
import { describe, expect, test } from 'vitest';
import { hire } from '../../../../dev/sample-company';
import { scriptedSample } from '../../support/scripted-matcher';
import { useTestServer } from '../../support/test-server';
import {
  dayOf,
  DOWN_THE_ROAD,
  filesOnDisk,
  punch,
  storedPunches,
  sync,
  syncOne,
  timeAt,
  workplace,
} from '../punches/punching';

const server = useTestServer();

const scoring = (score: number) => scriptedSample({ score });
const atCamera = (score: number, fields: object = {}) =>
  punch('in', '09:00', { canRetry: true, photo: scoring(score), ...fields });

describe('attempts', () => {
  test('a mismatch and a second photo make one punch, with the second photo', async () => {
    const { phone, worker } = await workplace(server, 'face');
    const first = atCamera(0, { photo: scriptedSample({ score: 0.4, hint: 'too_dark' }) });
    expect(await syncOne(phone, first)).toMatchObject({
      syncState: 'pending',
      reason: 'no_match',
      attemptsLeft: 2,
      hint: 'too_dark',
      faceScore: 0.4,
    });
    expect(await dayOf(worker)).toMatchObject({ status: 'upcoming' });

    const photo = scoring(0.8);
    await sync(phone, { ...first, photo });
    expect(await storedPunches(phone)).toMatchObject([
      { syncState: 'synced', verifyResult: 'passed', faceScore: 0.8, flags: [], review: 'none' },
    ]);
    expect(await phone.call(getPunchPhoto, { params: first })).toEqual(photo);
    expect(filesOnDisk(server, worker.companyId)).toHaveLength(4);
  });

  test('0.79 three times is saved as failed and counts, and 0.80 once passes', async () => {
    const { phone, worker } = await workplace(server, 'face');
    const { id } = punch('in', '09:00');
    expect(await syncOne(phone, atCamera(0.79, { id }))).toMatchObject({ attemptsLeft: 2 });
    expect(await syncOne(phone, atCamera(0.79, { id }))).toMatchObject({ attemptsLeft: 1 });
    await sync(phone, atCamera(0.79, { id }));
    expect(await storedPunches(phone)).toMatchObject([
      { syncState: 'synced', verifyResult: 'failed', review: 'needed' },
    ]);
    expect(await dayOf(worker)).toMatchObject({ status: 'present' });
    expect(await syncOne(phone, atCamera(0.79, { type: 'out' }))).toMatchObject({
      attemptsLeft: 2,
    });
    expect(await syncOne(phone, atCamera(0.8, { type: 'out' }))).toMatchObject({
      syncState: 'synced',
      verifyResult: 'passed',
    });
  });

  test('neither cancelling nor a blocked punch gives attempts back', async () => {
    const { phone } = await workplace(server, 'face');
    await sync(phone, atCamera(0.4));
    await sync(phone, atCamera(0.4));
    await sync(phone, atCamera(0.9, DOWN_THE_ROAD), atCamera(0, { photo: undefined }));
    expect(await syncOne(phone, atCamera(0.4))).toMatchObject({ verifyResult: 'failed' });
  });

  test('are counted right when they arrive at once', async () => {
    const { phone } = await workplace(server, 'face');
    const results = await Promise.all([1, 2, 3].map(() => syncOne(phone, atCamera(0.4))));
    expect(results.map(each => each.attemptsLeft ?? 0).sort()).toEqual([0, 1, 2]);
  });

  test('are forgotten after ten minutes', async () => {
    const { phone } = await workplace(server, 'face');
    await sync(phone, atCamera(0.4), atCamera(0.4));
    server.clock.advance(10 * MINUTE);
    expect(await syncOne(phone, atCamera(0.4, { at: timeAt('09:10') }))).toMatchObject({
      attemptsLeft: 2,
    });
  });

  test('the same photo again is no new attempt, and fails once nobody can retry', async () => {
    const { phone, worker } = await workplace(server, 'face');
    const sent = atCamera(0.4);
    const first = await syncOne(phone, sent);
    for (let again = 0; again < 3; again++) expect(await syncOne(phone, sent)).toEqual(first);
    server.clock.advance(HOUR);
    const result = await syncOne(phone, { ...sent, canRetry: false });
    expect(result).toMatchObject({ syncState: 'synced', verifyResult: 'failed', flags: [] });
    expect(filesOnDisk(server, worker.companyId)).toHaveLength(4);
  });

  test('a retry cannot change the time, type or place', async () => {
    const { phone } = await workplace(server, 'face');
    const first = atCamera(0.4, { ageMs: 0 });
    await sync(phone, first);
    server.clock.advance(30 * SECOND);
    const forged = { id: first.id, type: 'out', at: timeAt('08:00'), ageMs: HOUR, lat: 31.5201 };
    await sync(phone, atCamera(0.9, forged));
    expect(await storedPunches(phone)).toMatchObject([
      {
        type: 'in',
        at: first.at,
        receivedAt: first.at,
        distanceM: 0,
        flags: [],
        syncState: 'synced',
      },
    ]);
  });

  test('a good photo that turns up long after the mismatch goes to review', async () => {
    const { phone } = await workplace(server, 'face');
    const first = atCamera(0.4);
    await sync(phone, first);
    server.clock.advance(2 * HOUR);
    await sync(phone, atCamera(0.9, { id: first.id, ageMs: 2 * HOUR }));
    expect(await storedPunches(phone)).toMatchObject([
      { syncState: 'synced', flags: ['time_unverified'], review: 'needed' },
    ]);
  });
});

describe('verdicts', () => {
  test.each([
    [0.8, 0.75, 'passed'],
    [0.8, 0.74, 'failed'],
    [0.79, 0.99, 'failed'],
  ])('face %s with voice %s has %s', async (faceScore, voiceScore, verifyResult) => {
    const { phone } = await workplace(server, 'face_voice');
    const sent = punch('in', '09:00', { photo: scoring(faceScore), voice: scoring(voiceScore) });
    expect(await syncOne(phone, sent)).toMatchObject({
      syncState: 'synced',
      faceScore,
      voiceScore,
      verifyResult,
    });
  });

  test('a missing sample is never skipped, and the one that came is kept', async () => {
    const { phone } = await workplace(server, 'face_voice');
    await sync(phone, punch('in', '08:59'), atCamera(0.9));
    expect(await storedPunches(phone)).toMatchObject([
      { reason: 'sample_missing', verifyResult: null },
      { reason: 'sample_missing', verifyResult: null, photoRef: expect.any(String) },
    ]);
  });

  test.each([
    ['face', { reason: 'not_enrolled', review: 'needed' }],
    ['none', { syncState: 'synced', verifyResult: 'skipped' }],
  ])('keeps no photo without consent, where verify is %s', async (verify, expected) => {
    const worker = await hire((await workplace(server)).company, { verify });
    await sync(worker.api, atCamera(0.9));
    expect(await storedPunches(worker.api)).toMatchObject([expected]);
    expect(filesOnDisk(server, worker.companyId)).toEqual([]);
  });

  test('a sample that the matcher refuses rejects the punch', async () => {
    const { phone } = await workplace(server, 'face');
    const result = await syncOne(phone, atCamera(0, { photo: scriptedSample({ refuse: true }) }));
    expect(result).toMatchObject({ syncState: 'rejected', reason: 'matcher_refused' });
  });

  test('a possible spoof is flagged and not blocked', async () => {
    const { phone } = await workplace(server, 'face');
    await sync(phone, atCamera(0, { photo: scriptedSample({ possibleSpoof: true }) }));
    expect(await storedPunches(phone)).toMatchObject([
      { verifyResult: 'passed', flags: ['possible_spoof'], review: 'needed' },
    ]);
  });

  test.each([
    [0.9, 'passed'],
    [0.4, 'failed'],
  ])(
    'a rejected punch still has its face checked and kept: %s has %s',
    async (score, verifyResult) => {
      const { phone, admin } = await workplace(server, 'face');
      const old = atCamera(score, { at: timeAt('2026-12-09T09:00') });
      expect(await syncOne(phone, old)).toMatchObject({ reason: 'too_old', verifyResult });
      expect(await admin.call(getPunchPhoto, { params: old })).toEqual(old.photo);
    },
  );
});
