import {
  createAssignment,
  createGroupAssignment,
  listAssignments,
  undoAssignment,
  undoGroupAssignment,
} from '@paband/core/api/assignments';
import { listAuditEntries } from '@paband/core/api/audit';
import { expect, test } from 'vitest';
import { hire, sampleCompany } from '../../../../dev/sample-company';
import { refusal } from '../../support/refusal';
import { useTestServer } from '../../support/test-server';
import {
  addSchedule,
  faultyFields,
  finalize,
  NIGHT_HOURS,
  outcomesOf,
  punchAt,
  weekOf,
} from './support';

const server = useTestServer();

const OFFICE_WEEK = '09:00 09:00 09:00 09:00 09:00 09:00 off';

async function setUp(hours?: object) {
  const company = await sampleCompany(server.api, hours);
  const worker = await hire(company);
  const nights = (await addSchedule(company)).id;
  const assign = (body: object) => company.admin.send(createAssignment, { params: worker, body });
  return { company, admin: company.admin, worker, nights, assign };
}

test('an assignment starts today unless dated, and is audited by name', async () => {
  const { company, admin, worker, nights, assign } = await setUp();
  expect(await assign({ scheduleId: nights })).toMatchObject({
    status: 201,
    body: { employeeId: worker.id, scheduleId: nights, from: '2026-12-14', to: null },
  });
  expect(await weekOf(company, worker, '2026-12-10')).toBe(
    '09:00 09:00 09:00 off 22:00 22:00 22:00',
  );
  const { items } = await admin.call(listAuditEntries);
  expect(items.find(entry => entry.action === 'assignment_added')?.changes).toContainEqual({
    field: 'scheduleId',
    before: null,
    after: 'Other',
  });
});

test('a planned range and a planned change outlive a change from an earlier date', async () => {
  const { company, worker, nights, assign } = await setUp();
  const ramadan = await addSchedule(company, { start: '08:00', end: '14:00' });
  await assign({ scheduleId: ramadan.id, from: '2026-12-16', to: '2026-12-17' });
  await assign({ scheduleId: company.schedule.id, from: '2026-12-19' });
  await assign({ scheduleId: nights, from: '2026-12-15' });
  expect(await weekOf(company, worker, '2026-12-14')).toBe(
    '09:00 22:00 08:00 08:00 22:00 09:00 off',
  );
});

test('a working day can be swapped for the weekly day off', async () => {
  const { company, worker, nights, assign } = await setUp();
  await assign({ daysOff: true, from: '2026-12-16', to: '2026-12-16' });
  await assign({ scheduleId: nights, everyDay: true, from: '2026-12-20', to: '2026-12-20' });
  expect(await weekOf(company, worker, '2026-12-14')).toBe(
    '09:00 09:00 off 09:00 09:00 09:00 22:00',
  );
});

test('a rotation is given to many at once, and undone for one or for all', async () => {
  const { company, admin, worker, nights } = await setUp();
  const team = [worker, await hire(company), await hire(company)];
  const weeks = () => Promise.all(team.map(one => weekOf(company, one, '2026-12-14')));
  const rotation = [
    { scheduleId: company.schedule.id, days: 1 },
    { scheduleId: nights, days: 2 },
    { days: 1 },
  ];
  const { id } = await admin.call(createGroupAssignment, {
    body: { employeeIds: team.map(one => one.id), rotation, everyDay: true },
  });
  const rotating = '09:00 22:00 22:00 off 09:00 22:00 22:00';
  expect(await weeks()).toEqual([rotating, rotating, rotating]);

  await admin.call(undoAssignment, { params: { id: worker.id, assignmentId: id } });
  expect(await weeks()).toEqual([OFFICE_WEEK, rotating, rotating]);
  await admin.call(undoGroupAssignment, { params: { id } });
  expect(await weeks()).toEqual([OFFICE_WEEK, OFFICE_WEEK, OFFICE_WEEK]);
  expect((await admin.send(undoGroupAssignment, { params: { id } })).status).toBe(404);
});

test('the first assignment cannot be undone', async () => {
  const { admin, worker } = await setUp();
  const { items } = await worker.api.call(listAssignments, { params: worker });
  expect(
    await admin.send(undoAssignment, { params: { id: worker.id, assignmentId: items[0]?.id } }),
  ).toMatchObject(refusal(409, 'first_cannot_be_undone'));
});

test('each fault in an assignment is reported at its own field, and changes nothing', async () => {
  const { company, admin, worker, nights, assign } = await setUp();
  const other = await sampleCompany(server.api);
  const step = { scheduleId: nights, days: 1 };
  const faults: [string, object][] = [
    ['scheduleId', {}],
    ['scheduleId', { scheduleId: other.schedule.id }],
    ['scheduleId', { scheduleId: nights, rotation: [step, step] }],
    ['to', { scheduleId: nights, to: '2026-12-13' }],
    ['to', { daysOff: true }],
    ['rotation', { rotation: [{ days: 1 }, { days: 2 }] }],
    ['rotation[1].days', { rotation: [step, { days: 0 }] }],
    ['rotation[1].scheduleId', { rotation: [step, { ...step, scheduleId: other.schedule.id }] }],
  ];
  for (const [field, body] of faults) expect(faultyFields(await assign(body))).toEqual([field]);

  const body = { scheduleId: nights, employeeIds: [worker.id, (await hire(other)).id] };
  expect(faultyFields(await admin.send(createGroupAssignment, { body }))).toEqual(['employeeIds']);
  expect(await weekOf(company, worker, '2026-12-14')).toBe(OFFICE_WEEK);
});

test('a backdated assignment, and undoing it, judge the stored punches again', async () => {
  const { company, admin, worker, nights } = await setUp();
  await punchAt(server, worker, 'in', '2026-12-08T22:00');
  await punchAt(server, worker, 'out', '2026-12-09T06:30');
  const body = { scheduleId: nights, from: '2026-12-08', to: '2026-12-08' };
  const { id } = await admin.call(createAssignment, { params: worker, body });
  expect(await outcomesOf(company, worker)).toEqual(['counts', 'counts']);
  await admin.call(undoAssignment, { params: { id: worker.id, assignmentId: id } });
  expect(await outcomesOf(company, worker)).toEqual(['counts', 'bad_sequence']);
});

test('the shifts of a finalized period stay, while the open one before it can change', async () => {
  const { company, admin, worker, nights, assign } = await setUp();
  const swap = await admin.call(createAssignment, {
    params: worker,
    body: { scheduleId: nights, from: '2026-11-03', to: '2026-11-03' },
  });
  await finalize(company, '2026-11');
  const locked = refusal(409, 'period_locked');
  expect(await assign({ scheduleId: nights, from: '2026-11-30' })).toMatchObject(locked);
  expect(await assign({ scheduleId: nights, from: '2026-10-29' })).toMatchObject(locked);
  expect(await admin.send(undoGroupAssignment, { params: swap })).toMatchObject(locked);

  await assign({ scheduleId: nights, from: '2026-10-30', to: '2026-10-31' });
  expect(await weekOf(company, worker, '2026-10-29')).toBe(
    '09:00 22:00 22:00 off 09:00 22:00 09:00',
  );
});

test("a new shift may not cut short a finalized period's last night", async () => {
  const { company, worker, assign } = await setUp(NIGHT_HOURS);
  const days = await addSchedule(company, {});
  await punchAt(server, worker, 'in', '2026-11-30T22:00');
  await punchAt(server, worker, 'out', '2026-12-01T08:30');
  await finalize(company, '2026-11');
  expect(await assign({ scheduleId: days.id, from: '2026-12-01' })).toMatchObject(
    refusal(409, 'alters_finalized_day'),
  );
  expect((await assign({ scheduleId: days.id, from: '2026-12-02' })).status).toBe(201);
  expect(await outcomesOf(company, worker)).toEqual(['counts', 'counts']);
});

test('assignments made at the same moment are all kept', async () => {
  const { company, admin, worker, nights, assign } = await setUp();
  const on = (date: string) => ({ scheduleId: nights, from: date, to: date });
  await Promise.all([
    assign(on('2026-12-14')),
    assign(on('2026-12-16')),
    admin.call(createGroupAssignment, { body: { ...on('2026-12-18'), employeeIds: [worker.id] } }),
  ]);
  expect(await weekOf(company, worker, '2026-12-14')).toBe(
    '22:00 09:00 22:00 09:00 22:00 09:00 off',
  );
});
