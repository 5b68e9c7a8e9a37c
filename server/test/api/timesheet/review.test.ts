import {
  acceptPunches,
  confirmDay,
  getReviewCounts,
  listDaysToCheck,
  voidPunch,
} from '@paband/core/api/review';
import { datesIn } from '@paband/core/time/dates';
import { expect, test } from 'vitest';
import type { ApiClient } from '../../../../dev/api-client';
import { hire } from '../../../../dev/sample-company';
import { badgeOf, pairKiosk } from '../../../../dev/sample-kiosk';
import { scriptedSample } from '../../support/scripted-matcher';
import { refusal } from '../../support/refusal';
import { useTestServer } from '../../support/test-server';
import { DOWN_THE_ROAD, punch, sync, timeAt, TODAY, verdicts } from '../punches/punching';
import { ask, dayOn, enter, idsOf, inReview, punchLive, team, TOMORROW } from './team';

const server = useTestServer();

const accept = (api: ApiClient, punches: { id: string }[]) =>
  api.call(acceptPunches, { body: { ids: idsOf(punches) } });
const annul = (api: ApiClient, { id }: { id: string }, reviewNote = 'Not him') =>
  api.send(voidPunch, { params: { id }, body: { reviewNote } });
const toCheck = async (api: ApiClient, query = {}) =>
  (await api.call(listDaysToCheck, { query })).items.map(
    ({ date, checks }) => `${date} ${checks.join()}`,
  );

test('review lists failed, flagged and rejected punches, but no duplicate or field worker outside', async () => {
  const { manager, worker } = await team(server, 'face', { fieldWorker: true });
  const face = (script = {}) => ({ photo: scriptedSample(script) });
  const failed = punch('break_start', '13:00', face({ score: 0.4 }));
  const flagged = punch('break_end', '14:00', face({ possibleSpoof: true }));
  const rejected = punch('in', '15:00', face());
  await punchLive(
    server,
    worker,
    punch('in', '09:00', { ...DOWN_THE_ROAD, ...face() }),
    punch('in', '09:00:30', face()),
    failed,
    flagged,
    rejected,
  );
  await ask(worker, 'out', '15:00');

  expect(idsOf(await inReview(manager.api))).toEqual(idsOf([failed, flagged, rejected]));
  expect(await manager.api.call(getReviewCounts)).toEqual({ punches: 3, corrections: 1 });
  expect(await inReview(manager.api, { from: TOMORROW })).toEqual([]);
});

test('a failed punch counts until it is voided, and a void needs a reason', async () => {
  const { manager, worker } = await team(server, 'face');
  const [arrival, departure] = await punchLive(
    server,
    worker,
    punch('in', '09:00', { photo: scriptedSample({ score: 0.4 }) }),
    punch('out', '18:00', { photo: scriptedSample({ score: 0.4 }) }),
  );
  expect((await dayOn(worker)).workedMin).toBe(480);

  expect(await accept(manager.api, [arrival!])).toEqual({ accepted: 1, refused: [] });
  expect(await accept(manager.api, [arrival!])).toMatchObject({
    accepted: 0,
    refused: [{ code: 'already_decided' }],
  });
  expect(await annul(manager.api, departure!, '')).toMatchObject({ status: 422 });
  expect((await dayOn(worker)).workedMin).toBe(480);

  await annul(manager.api, departure!);
  expect(await annul(manager.api, departure!, 'Again')).toMatchObject(
    refusal(409, 'already_decided'),
  );
  expect(await dayOn(worker)).toMatchObject({
    workedMin: 0,
    punches: [
      { verifyResult: 'failed', review: 'accepted' },
      { review: 'voided', reviewNote: 'Not him' },
    ],
  });
  expect(await inReview(manager.api)).toEqual([]);
});

test('voiding an in brings the out that rested on it up for review', async () => {
  const { manager, worker } = await team(server);
  const [arrival, departure] = await punchLive(
    server,
    worker,
    punch('in', '09:00'),
    punch('out', '18:00'),
  );
  await annul(manager.api, arrival!);
  expect(await inReview(manager.api)).toMatchObject([
    { id: departure!.id, reason: 'bad_sequence' },
  ]);
  expect(await accept(manager.api, [departure!])).toMatchObject({
    accepted: 0,
    refused: [{ code: 'bad_sequence', message: expect.stringContaining('was not clocked in') }],
  });
});

test('accepting a rejected punch makes it a correction, and answers the request for it', async () => {
  const { manager, worker } = await team(server);
  const blocked = punch('out', '18:00', DOWN_THE_ROAD);
  await punchLive(server, worker, punch('in', '09:00'), blocked);
  await ask(worker, 'out', '18:00', { replacesPunchId: blocked.id });
  await Promise.all([1, 2].map(() => accept(manager.api, [blocked])));
  expect(await dayOn(worker)).toMatchObject({
    workedMin: 480,
    corrections: [{ status: 'approved' }],
  });
  const { punches } = await dayOn(worker);
  expect(punches.filter(({ source }) => source === 'correction')).toMatchObject([
    { at: blocked.at, note: expect.stringContaining('outside work location') },
  ]);
  expect(punches.find(({ id }) => id === blocked.id)).toMatchObject({
    review: 'voided',
    distanceM: 356,
  });
});

test('the manager sees who scanned at a kiosk dated 2020, and enters their times', async () => {
  const { company, manager, worker } = await team(server);
  const people = [
    worker,
    ...(await Promise.all(
      ['Bano', 'Chand'].map(name => hire(company, { name, managerId: manager.id })),
    )),
  ];
  const kiosk = await pairKiosk(company);
  const scans = [];
  for (const [i, person] of people.entries())
    scans.push(punch('in', `2020-01-01T00:0${i}`, { qrToken: await badgeOf(company, person) }));
  server.clock.set(`${TODAY}T10:00`);
  expect(verdicts(await sync(kiosk.api, ...scans))).toEqual(Array(3).fill('too_old'));

  const waiting = await inReview(manager.api);
  expect(waiting.map(({ employeeName }) => employeeName)).toEqual(['Asif', 'Bano', 'Chand']);
  expect(await accept(manager.api, waiting)).toMatchObject({
    accepted: 0,
    refused: Array(3).fill({ code: 'date_implausible' }),
  });

  for (const [i, person] of people.entries()) {
    await enter(manager.api, person, 'in', '09:05', { replacesPunchId: scans[i]!.id });
    expect(await dayOn(person)).toMatchObject({ status: 'present', firstIn: timeAt('09:05') });
  }
  expect(await inReview(manager.api)).toEqual([]);
});

test('after four days without data a manager accepts the old punches in one action', async () => {
  const { manager, worker } = await team(server);
  const dates = datesIn({ from: TODAY, to: '2026-12-17' });
  const made = dates.flatMap(date => [punch('in', `${date}T09:00`), punch('out', `${date}T18:00`)]);
  server.clock.set('2026-12-18T12:00');
  const results = await sync(
    worker.api,
    ...made.map(each => ({ ...each, ageMs: server.clock.now - Date.parse(each.at) })),
  );
  expect(verdicts(results)).toEqual([
    ...Array(3).fill('too_old'),
    'bad_sequence',
    ...Array(4).fill('synced'),
  ]);

  expect(await accept(manager.api, await inReview(manager.api))).toEqual({
    accepted: 4,
    refused: [],
  });
  for (const date of dates)
    expect(await dayOn(worker, date)).toMatchObject({ status: 'present', workedMin: 480 });
  expect(await inReview(manager.api)).toEqual([]);
});

test('every kind of day to check is listed, newest first, a page at a time', async () => {
  const { manager, worker } = await team(server);
  const stint = (date: string, from: string, to: string) =>
    enter(manager.api, worker, 'in', `${date}T${from}`, { until: timeAt(`${date}T${to}`) });
  await enter(manager.api, worker, 'in', '2026-10-05T09:00');
  await stint('2026-11-30', '09:00', '12:00');
  await stint('2026-12-01', '09:00', '18:00');
  await stint('2026-12-02', '09:00', '20:30');
  await stint('2026-12-03', '14:00', '23:00');
  await stint('2026-12-04', '09:00', '18:00');
  await enter(manager.api, worker, 'break_start', '2026-12-04T13:00', {
    until: timeAt('2026-12-04T13:10'),
  });
  await enter(manager.api, worker, 'in', '2026-12-07T09:00', {
    date: '2026-12-07',
    until: timeAt('2026-12-08T10:00'),
  });

  const all = [
    '2026-12-08 overlapping_stint',
    '2026-12-07 long_overtime',
    '2026-12-04 short_break',
    '2026-12-03 very_late',
    '2026-12-02 long_overtime',
    '2026-11-30 short_day',
    '2026-10-05 incomplete',
  ];
  expect(await toCheck(manager.api)).toEqual(all);
  expect(await toCheck(manager.api, { from: '2026-11-30', to: '2026-12-02' })).toEqual(
    all.slice(4, 6),
  );

  const paged = [];
  let cursor: string | undefined;
  do {
    const page = await manager.api.call(listDaysToCheck, { query: { limit: 2, cursor } });
    paged.push(...page.items.map(({ date }) => date));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(paged).toEqual(all.map(line => line.slice(0, 10)));
});

test('a confirmed day keeps its figures, and returns to the list when they change', async () => {
  const { manager, worker } = await team(server);
  await punchLive(server, worker, punch('in', '09:00'), punch('out', '12:00'));
  server.clock.set(`${TOMORROW}T08:00`);
  const body = { employeeId: worker.id, date: TODAY };
  await manager.api.call(confirmDay, { body });
  expect(await dayOn(worker)).toMatchObject({ workedMin: 180, confirmed: true });
  expect(await toCheck(manager.api)).toEqual([]);
  expect(await manager.api.send(confirmDay, { body })).toMatchObject(
    refusal(409, 'nothing_to_confirm'),
  );

  await enter(manager.api, worker, 'in', '14:00', { until: timeAt('15:00') });
  expect(await toCheck(manager.api)).toEqual([`${TODAY} short_day`]);
});
