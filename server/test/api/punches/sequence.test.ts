import { getClockFacts } from '@paband/core/api/clock';
import { replay } from '@paband/core/attendance/replay';
import { PUNCH_TYPES } from '@paband/core/attendance/vocabulary';
import { HOUR, SECOND, toIso } from '@paband/core/time/dates';
import { chunk, keyBy, pick, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hire } from '../../../../dev/sample-company';
import { useTestServer } from '../../support/test-server';
import {
  dayOf,
  DOWN_THE_ROAD,
  lockMonth,
  punch,
  storedPunches,
  sync,
  syncOne,
  verdicts,
  workplace,
} from './punching';

const server = useTestServer();

test('keeps a punch that breaks the sequence, and counts it once the earlier one arrives', async () => {
  const { phone } = await workplace(server);
  const pause = punch('break_start', '09:00');
  await sync(phone, pause);
  expect(await storedPunches(phone)).toMatchObject([{ reason: 'bad_sequence', review: 'needed' }]);

  await sync(phone, punch('in', '08:59'));
  expect((await storedPunches(phone))[1]).toMatchObject({ syncState: 'synced', review: 'none' });
  expect(await syncOne(phone, pause)).toMatchObject({ syncState: 'synced', reason: null });
});

test('stops counting a punch that an earlier one displaces', async () => {
  const { phone } = await workplace(server);
  await sync(phone, punch('in', '09:00'));
  await sync(phone, punch('in', '08:58'));
  expect((await storedPunches(phone))[1]).toMatchObject({
    reason: 'bad_sequence',
    review: 'needed',
  });
});

test('judges a batch in time order and answers in the order sent', async () => {
  const { phone } = await workplace(server);
  const batch = [
    punch('out', '09:03'),
    punch('in', '09:01:01'),
    punch('in', '09:01'),
    punch('in', '09:00'),
  ];
  const results = await sync(phone, ...batch);
  expect(results.map(({ id }) => id)).toEqual(batch.map(({ id }) => id));
  expect(verdicts(results)).toEqual(['synced', 'bad_sequence', 'duplicate', 'synced']);
});

test('moves a blocked out to the day of the in that arrives after it', async () => {
  const { phone } = await workplace(server);
  await sync(phone, punch('out', '03:00', DOWN_THE_ROAD));
  expect(await storedPunches(phone)).toMatchObject([{ workDay: '2026-12-14' }]);
  await sync(phone, punch('in', '2026-12-13T17:00'));
  expect((await storedPunches(phone))[1]).toMatchObject({
    reason: 'outside_geofence',
    workDay: '2026-12-13',
  });
});

test('looks further back when the last in shares its instant with an out', async () => {
  const { phone } = await workplace(server);
  server.clock.set('2026-12-14T18:00');
  await sync(phone, punch('in', '09:00'), punch('out', '13:00'), punch('in', '13:00'));
  expect(verdicts(await sync(phone, punch('out', '18:00')))).toEqual(['synced']);
});

describe('an id that is sent again', () => {
  test('is stored once after a lost reply', async () => {
    const { phone } = await workplace(server);
    server.clock.set('2026-12-14T18:00');
    const three = [
      punch('in', '09:00'),
      punch('break_start', '13:00'),
      punch('break_end', '14:00'),
    ];
    await sync(phone, ...three);
    const results = await sync(phone, ...three, punch('out', '18:00'));
    expect(verdicts(results)).toEqual(Array(4).fill('synced'));
    expect(await storedPunches(phone)).toHaveLength(4);
  });

  test('changes nothing, however different or late it is', async () => {
    const { phone } = await workplace(server);
    const blocked = punch('in', '09:00', DOWN_THE_ROAD);
    const first = await syncOne(phone, blocked);
    const before = await storedPunches(phone);
    server.clock.advance(100 * HOUR);
    expect(await syncOne(phone, punch('out', '08:00', { id: blocked.id }))).toEqual(first);
    expect(await storedPunches(phone)).toEqual(before);
  });

  test('is stored once from one batch, or from many requests at once', async () => {
    const { phone } = await workplace(server);
    const one = punch('in', '09:00');
    const answers = await Promise.all([1, 2, 3, 4, 5, 6].map(() => sync(phone, one, one)));
    expect(verdicts(answers.flat())).toEqual(Array(12).fill('synced'));
    expect(await storedPunches(phone)).toHaveLength(1);
  });

  test("neither shows nor overwrites a colleague's punch", async () => {
    const { phone, company, admin } = await workplace(server);
    const colleague = await hire(company);
    const theirs = punch('in', '09:00');
    await sync(colleague.api, theirs);
    const before = await storedPunches(admin);
    const result = await syncOne(phone, theirs);
    expect(result).toMatchObject({ reason: 'invalid', at: null, distanceM: null });
    expect(await storedPunches(admin)).toEqual(before);
  });
});

test('counts one of two clock-ins that arrive at once', async () => {
  const { phone, worker } = await workplace(server);
  await Promise.all([sync(phone, punch('in', '09:00')), sync(phone, punch('in', '09:00'))]);
  server.clock.set('2026-12-14T18:00');
  await sync(phone, punch('out', '18:00'));
  expect(verdicts(await storedPunches(phone))).toEqual(['synced', 'duplicate', 'synced']);
  expect(await dayOf(worker)).toMatchObject({ workedMin: 480 });
});

describe('a finalized period', () => {
  test('refuses punches by work day, and keeps them', async () => {
    const { phone, worker } = await workplace(server);
    server.clock.set('2026-12-01T09:00');
    await lockMonth(server, worker.companyId, '2026-11');
    const results = await sync(
      phone,
      punch('in', '2026-11-30T17:00'),
      punch('out', '2026-12-01T03:00'),
      punch('in', '2026-12-01T09:00'),
    );
    expect(verdicts(results)).toEqual(['period_locked', 'period_locked', 'synced']);
    expect(results[0]?.message).toBe('period locked');
    expect(await storedPunches(phone)).toHaveLength(3);
  });

  test('keeps its punches as they were when an earlier one arrives', async () => {
    const { phone, worker } = await workplace(server);
    server.clock.set('2026-12-01T09:00');
    await sync(phone, punch('out', '2026-11-30T18:00'));
    await lockMonth(server, worker.companyId, '2026-11');
    await sync(phone, punch('in', '2026-11-30T09:00'));
    expect(verdicts(await storedPunches(phone))).toEqual(['period_locked', 'bad_sequence']);
  });

  test('is not disturbed by a punch of the open month before it', async () => {
    const { phone, worker } = await workplace(server);
    server.clock.set('2026-12-01T09:00');
    await sync(phone, punch('in', '2026-12-01T03:00'), punch('out', '2026-12-01T05:00'));
    await lockMonth(server, worker.companyId, '2026-12');
    const before = await storedPunches(phone);
    await sync(phone, punch('in', '2026-11-30T17:00'));
    expect(await storedPunches(phone, { from: '2026-12-01' })).toEqual(before);
  });
});

test('stores what a replay in time order gives, in whatever order the punches arrive', async () => {
  const { phone, db } = await workplace(server);
  const { calendar } = await phone.call(getClockFacts);
  const made = fc.record({
    id: fc.uuid(),
    type: fc.constantFrom(...PUNCH_TYPES, 'in', 'out'),
    ageMs: fc
      .tuple(fc.nat(23), fc.constantFrom(0, 0, 30, 60, 90))
      .map(([step, seconds]) => step * 3 * HOUR + seconds * SECOND),
    turn: fc.nat(),
  });
  const arrivals = fc.uniqueArray(made, { minLength: 6, maxLength: 24, selector: ({ id }) => id });

  const property = fc.asyncProperty(
    arrivals,
    fc.integer({ min: 1, max: 4 }),
    fc.boolean(),
    async (all, size, atOnce) => {
      await db.deleteFrom('punches').execute();
      const timed = sortBy(all, ['turn']).map(each => ({
        ...each,
        at: server.clock.now - each.ageMs,
      }));
      const sent = timed.map(each => punch(each.type, '09:00', { ...each, at: toIso(each.at) }));
      const batches = chunk([...sent, ...sent.slice(0, 2)], size);
      if (atOnce) await Promise.all(batches.map(batch => sync(phone, ...batch)));
      else for (const batch of batches) await sync(phone, ...batch);

      const expected = replay(calendar, timed).verdicts.map(
        ({ punch: { id }, outcome, workDay }) => ({
          id,
          workDay,
          reason: outcome === 'accepted' ? null : outcome,
          review: outcome === 'bad_sequence' ? 'needed' : 'none',
        }),
      );
      const stored = (await storedPunches(phone)).map(each =>
        pick(each, ['id', 'workDay', 'reason', 'review']),
      );
      expect(keyBy(stored, ({ id }) => id)).toEqual(keyBy(expected, ({ id }) => id));
    },
  );
  await fc.assert(property, { seed: 20261214, numRuns: 40 });
}, 120_000);
