import { randomUUID } from 'node:crypto';
import { listAuditEntries } from '@paband/core/api/audit';
import {
  approveCorrection,
  listCorrections,
  previewCorrection,
  rejectCorrection,
  requestCorrection,
} from '@paband/core/api/corrections';
import { getPunch } from '@paband/core/api/punches';
import { expect, test } from 'vitest';
import { hire } from '../../../../dev/sample-company';
import { type TestPunch } from '../../../../dev/sample-punches';
import { refusal } from '../../support/refusal';
import { useTestServer } from '../../support/test-server';
import { DOWN_THE_ROAD, punch, timeAt, verdicts } from '../punches/punching';
import {
  approve,
  ask,
  dayOn,
  enter,
  idsOf,
  inReview,
  punchLive,
  requestFor,
  team,
  TOMORROW,
} from './team';

const server = useTestServer();

/** The team at noon tomorrow, after the worker made these punches. */
async function after(...punches: TestPunch[]) {
  const people = await team(server);
  await punchLive(server, people.worker, ...punches);
  server.clock.set(`${TOMORROW}T12:00`);
  return people;
}

test('an approved out makes a correction punch, and the day shows 480 min', async () => {
  const { manager, worker } = await after(punch('in', '09:00'));
  const request = await ask(worker, 'out', '18:00');
  expect(await manager.api.call(previewCorrection, { params: request })).toMatchObject({
    before: { status: 'incomplete', workedMin: 0, punches: [{ changed: false }] },
    after: { status: 'present', workedMin: 480, punches: [{ changed: false }, { changed: true }] },
    obstacle: null,
  });
  expect(await dayOn(worker)).toMatchObject({
    status: 'incomplete',
    corrections: [{ status: 'pending' }],
  });

  await manager.api.call(approveCorrection, { params: request });
  expect(await dayOn(worker)).toMatchObject({
    status: 'present',
    workedMin: 480,
    punches: [{ source: 'phone' }, { source: 'correction', type: 'out', note: 'Forgot' }],
    corrections: [{ status: 'approved', reviewedAt: timeAt(`${TOMORROW}T12:00`) }],
  });
});

test('two people approving one request at once make one punch', async () => {
  const { admin, manager, worker } = await after(punch('in', '09:00'));
  const request = await ask(worker, 'out', '18:00');
  const replies = await Promise.all(
    [admin, manager.api, admin, manager.api].map(api => approve(api, request)),
  );
  expect(replies.filter(({ status }) => status !== 200)).toMatchObject(
    Array(3).fill(refusal(409, 'already_decided')),
  );
  expect((await dayOn(worker)).punches).toHaveLength(2);
});

test('an approval and a rejection at once leave the day as the one that won says', async () => {
  const { admin, manager, worker } = await after(punch('in', '09:00'));
  const request = await ask(worker, 'out', '18:00');
  const [approval, rejection] = await Promise.all([
    approve(admin, request),
    manager.api.send(rejectCorrection, { params: request, body: { reviewNote: 'No' } }),
  ]);
  expect([approval.status, rejection.status].sort()).toEqual([200, 409]);
  expect((await dayOn(worker)).workedMin).toBe(approval.status === 200 ? 480 : 0);
});

test('a replaced punch is voided with its double tap, and who, when and why are kept', async () => {
  const late = punch('in', '09:40');
  const { admin, manager, worker } = await after(
    late,
    punch('in', '09:40:20'),
    punch('out', '18:00'),
  );
  await approve(
    manager.api,
    await ask(worker, 'in', '09:00', { replacesPunchId: late.id, reason: 'Queue at the gate' }),
  );

  const day = await dayOn(worker);
  expect(day).toMatchObject({ workedMin: 480, lateMin: 0 });
  expect(verdicts(day.punches)).toEqual(['synced', 'voided', 'voided', 'synced']);
  expect(await worker.api.call(getPunch, { params: late })).toMatchObject({
    at: late.at,
    reviewerName: 'Mariam',
    reviewedAt: timeAt(`${TOMORROW}T12:00`),
    reviewNote: 'Queue at the gate',
  });
  const { items } = await admin.call(listAuditEntries, {
    query: { action: 'correction_approved' },
  });
  expect(items).toMatchObject([{ actorName: 'Mariam', subjectName: 'Asif' }]);
});

test('an employee turns a rejected punch into a correction, which takes it out of review', async () => {
  const blocked = punch('out', '18:00', DOWN_THE_ROAD);
  const { manager, worker } = await after(punch('in', '09:00'), blocked);
  expect(idsOf(await inReview(manager.api))).toEqual([blocked.id]);
  await approve(manager.api, await ask(worker, 'out', '18:00', { replacesPunchId: blocked.id }));
  expect((await dayOn(worker)).workedMin).toBe(480);
  expect(await inReview(manager.api)).toEqual([]);
});

test.each([
  ['in', '12:00', 'bad_sequence', 'At 12:00 this person was already clocked in.'],
  ['out', '08:00', 'bad_sequence', 'At 08:00 this person was not clocked in.'],
  ['out', '13:30', 'bad_sequence', 'At 13:30 this person was on a break.'],
  ['break_end', '16:00', 'bad_sequence', 'At 16:00 this person was not on a break.'],
  ['out', '17:00', 'bad_sequence', 'The punch at 18:00 would stop counting.'],
  ['out', '18:00', 'duplicate', 'The same punch is already recorded at 18:00.'],
] as const)('approving %s at %s is refused with the cause', async (type, time, code, cause) => {
  const { manager, worker } = await after(
    punch('in', '09:00'),
    punch('break_start', '13:00'),
    punch('break_end', '14:00'),
    punch('out', '18:00'),
  );
  const request = await ask(worker, type, time);
  const named = expect.stringContaining(cause);
  expect(await manager.api.call(previewCorrection, { params: request })).toMatchObject({
    after: null,
    obstacle: named,
  });
  expect(await approve(manager.api, request)).toMatchObject({
    status: 409,
    body: { code, detail: named },
  });
  expect(await enter(manager.api, worker, type, time)).toMatchObject({
    status: 409,
    body: { code, detail: named },
  });
  const day = await dayOn(worker);
  expect(verdicts(day.punches)).toEqual(Array(4).fill('synced'));
  expect(day.corrections).toMatchObject([{ status: 'pending' }]);
});

test('a rejection needs a reason, which the employee sees', async () => {
  const { manager, worker } = await after(punch('in', '09:00'));
  const params = await ask(worker, 'out', '23:00');
  expect(
    await manager.api.send(rejectCorrection, { params, body: { reviewNote: ' ' } }),
  ).toMatchObject({ status: 422 });
  await manager.api.call(rejectCorrection, { params, body: { reviewNote: 'You left at six' } });
  expect(await dayOn(worker)).toMatchObject({
    workedMin: 0,
    corrections: [{ status: 'rejected', reviewNote: 'You left at six' }],
  });
  expect(await approve(manager.api, params)).toMatchObject(refusal(409, 'already_decided'));
});

test('a correction closes a stint past its lapse', async () => {
  const { manager, worker } = await after(punch('in', '09:00'));
  await approve(manager.api, await ask(worker, 'out', `${TOMORROW}T07:00`));
  expect(await dayOn(worker)).toMatchObject({ status: 'present', workedMin: 21 * 60 });
});

test('a correction moves an in to another work day', async () => {
  const early = punch('in', `${TOMORROW}T01:00`);
  const { manager, worker } = await after(early, punch('out', `${TOMORROW}T11:00`));
  expect((await dayOn(worker)).status).toBe('incomplete');
  await approve(
    manager.api,
    await ask(worker, 'in', `${TOMORROW}T01:00`, { date: TOMORROW, replacesPunchId: early.id }),
  );
  expect((await dayOn(worker)).status).toBe('absent');
  expect(await dayOn(worker, TOMORROW)).toMatchObject({ status: 'present', workedMin: 540 });
});

test('one request or entry adds a whole stint or a whole break', async () => {
  const { manager, worker } = await after();
  await approve(manager.api, await ask(worker, 'in', '09:00', { until: timeAt('18:00') }));
  expect((await dayOn(worker)).workedMin).toBe(480);
  expect(
    await enter(manager.api, worker, 'break_start', '13:00', { until: timeAt('14:30') }),
  ).toMatchObject({
    status: 201,
    body: { source: 'correction', syncState: 'synced', note: 'Seen at work' },
  });
  expect((await dayOn(worker)).workedMin).toBe(450);
});

test('an entered in makes the out that waited for it count', async () => {
  const { manager, worker } = await after(punch('out', '18:00'));
  await enter(manager.api, worker, 'in', '09:00');
  expect((await dayOn(worker)).workedMin).toBe(480);
  expect(await inReview(manager.api)).toEqual([]);
});

test('a request sent twice is filed once, and lists come oldest first while pending', async () => {
  const { manager, worker } = await after();
  const id = randomUUID();
  await Promise.all([1, 2].map(() => ask(worker, 'in', '09:00', { id })));
  server.clock.advance(1000);
  const second = await ask(worker, 'out', '18:00');
  const listed = async (query: object) =>
    idsOf((await manager.api.call(listCorrections, { query: { ...query } })).items);
  expect(await listed({ status: 'pending' })).toEqual([id, second.id]);
  expect(await listed({})).toEqual([second.id, id]);
  expect(await listed({ from: TOMORROW })).toEqual([]);

  await approve(manager.api, { id });
  expect(await ask(worker, 'in', '09:00', { id })).toMatchObject({ status: 'approved' });
  expect(await listed({ status: 'pending' })).toEqual([second.id]);
});

test('a request that cannot be right is refused at its field', async () => {
  const { company, worker } = await after();
  const theirs = punch('in', '09:00');
  await punchLive(server, await hire(company), theirs);
  const faults: [string, object][] = [
    ['requestedAt', { requestedAt: timeAt(`${TOMORROW}T13:00`) }],
    ['requestedAt', { requestedAt: timeAt('2026-12-10T09:00') }],
    ['requestedAt', { requestedAt: '2026-12-14T09:00' }],
    ['until', { until: timeAt('08:00') }],
    ['reason', { reason: '  ' }],
    ['replacesPunchId', { replacesPunchId: theirs.id }],
  ];
  for (const [field, fields] of faults) {
    expect(
      await worker.api.send(requestCorrection, requestFor('in', '09:00', fields)),
    ).toMatchObject({
      status: 422,
      body: { errors: { [field]: expect.any(String) } },
    });
  }
  expect((await dayOn(worker)).corrections).toEqual([]);
});
