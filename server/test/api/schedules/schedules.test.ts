import { createAssignment } from '@paband/core/api/assignments';
import {
  createSchedule,
  getSchedule,
  listSchedules,
  removeSchedule,
  restoreSchedule,
  undoScheduleVersion,
  updateSchedule,
} from '@paband/core/api/schedules';
import { expect, test } from 'vitest';
import {
  hire,
  OFFICE_HOURS,
  sampleCompany,
  type SampleCompany,
} from '../../../../dev/sample-company';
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

const FRIDAY = { weekday: 5, start: '09:00', end: '18:00', breakMin: 120 };

const edit = ({ admin, schedule }: SampleCompany, changes: object) =>
  admin.send(updateSchedule, {
    params: schedule,
    body: { name: schedule.name, ...OFFICE_HOURS, ...changes },
  });

test('each fault in a schedule is reported at its own field', async () => {
  const { admin } = await sampleCompany(server.api);
  const faults: [string, object][] = [
    ['name', { name: ' ' }],
    ['weekdays', { weekdays: [] }],
    ['weekdays[0]', { weekdays: [7] }],
    ['start', { start: '25:00' }],
    ['graceMin', { graceMin: 61 }],
    ['breakMin', { end: '10:00' }],
    ['gap.start', { gap: { start: '17:00', end: '19:00' } }],
    ['gap.start', { gap: { start: '14:00', end: '13:00' } }],
    ['gap.end', { gap: { start: '14:00' } }],
    ['overrides[1].weekday', { overrides: [FRIDAY, FRIDAY] }],
    ['overrides[0].weekday', { overrides: [{ ...FRIDAY, weekday: 0 }] }],
    ['overrides[0].breakMin', { overrides: [{ ...FRIDAY, end: '10:00' }] }],
    [
      'overrides[0].gap.start',
      { overrides: [{ ...FRIDAY, gap: { start: '08:00', end: '10:00' } }] },
    ],
  ];
  for (const [field, fault] of faults) {
    const reply = await admin.send(createSchedule, {
      body: { name: 'Bad', ...OFFICE_HOURS, ...fault },
    });
    expect(faultyFields(reply)).toEqual([field]);
  }
});

test('a schedule is stored in one form however it is typed', async () => {
  const company = await sampleCompany(server.api);
  const gap = { start: '23:30', end: '1:00' };
  expect(
    await addSchedule(company, {
      weekdays: [5, 1, 5],
      start: '۱۸:۰۰',
      end: '4:00',
      gap,
      overrides: [FRIDAY],
    }),
  ).toMatchObject({
    weekdays: [1, 5],
    start: '18:00',
    end: '04:00',
    gap: { start: '23:30', end: '01:00' },
    overrides: [{ ...FRIDAY, gap: null }],
  });
});

test('an edit starts today unless dated, keeps a later edit, and can be undone', async () => {
  const company = await sampleCompany(server.api);
  const { admin, schedule } = company;
  const worker = await hire(company);
  await edit(company, { start: '11:00', from: '2026-12-17' });
  expect((await edit(company, { start: '10:00' })).body).toMatchObject({
    start: '10:00',
    headcount: 1,
  });
  expect(await weekOf(company, worker, '2026-12-12')).toBe(
    '09:00 off 10:00 10:00 10:00 11:00 11:00',
  );

  await admin.call(undoScheduleVersion, { params: { id: schedule.id, from: '2026-12-14' } });
  expect(await weekOf(company, worker, '2026-12-12')).toBe(
    '09:00 off 09:00 09:00 09:00 11:00 11:00',
  );
  const { versions } = await admin.call(getSchedule, { params: schedule });
  expect(
    await admin.send(undoScheduleVersion, { params: { id: schedule.id, from: versions[0]?.from } }),
  ).toMatchObject(refusal(409, 'first_cannot_be_undone'));
});

test('a backdated edit judges the stored punches again', async () => {
  const company = await sampleCompany(server.api);
  const worker = await hire(company);
  await punchAt(server, worker, 'in', '2026-12-08T22:00');
  await punchAt(server, worker, 'out', '2026-12-09T06:30');
  expect(await outcomesOf(company, worker)).toEqual(['counts', 'bad_sequence']);
  await edit(company, { ...NIGHT_HOURS, from: '2026-12-08' });
  expect(await outcomesOf(company, worker)).toEqual(['counts', 'counts']);
});

test('an edit may not reach into a finalized period, even from an open one before it', async () => {
  const company = await sampleCompany(server.api);
  const worker = await hire(company);
  await finalize(company, '2026-11');
  for (const from of ['2026-10-20', '2026-11-30']) {
    expect(await edit(company, { start: '10:00', from })).toMatchObject(
      refusal(409, 'period_locked'),
    );
  }
  await edit(company, { start: '10:00', from: '2026-12-01' });
  expect(await weekOf(company, worker, '2026-11-28')).toBe(
    '09:00 off 09:00 10:00 10:00 10:00 10:00',
  );
});

test('a slip mended before anyone has the schedule leaves no trace', async () => {
  const company = await sampleCompany(server.api, { start: '21:00' });
  await edit(company, { start: '09:00' });
  expect(await weekOf(company, await hire(company), '2026-12-07')).toBe(
    '09:00 09:00 09:00 09:00 09:00 09:00 off',
  );
});

test("a season's hours are entered as two edits, its end first", async () => {
  const company = await sampleCompany(server.api);
  const worker = await hire(company);
  await edit(company, { from: '2026-12-18' });
  await edit(company, { start: '08:00', from: '2026-12-16' });
  expect(await weekOf(company, worker, '2026-12-14')).toBe(
    '09:00 09:00 08:00 08:00 09:00 09:00 off',
  );
});

test('renaming adds no version', async () => {
  const company = await sampleCompany(server.api);
  expect((await edit(company, { name: 'Office' })).body).toMatchObject({
    name: 'Office',
    versions: [OFFICE_HOURS],
  });
});

test('a schedule in use is archived and an unused one deleted', async () => {
  const company = await sampleCompany(server.api);
  const { admin, schedule } = company;
  const worker = await hire(company);
  const unused = await addSchedule(company);
  expect(await admin.call(removeSchedule, { params: unused })).toEqual({ archived: false });
  expect(await admin.call(removeSchedule, { params: schedule })).toEqual({ archived: true });
  expect((await admin.call(listSchedules)).items).toEqual([]);
  const all = await admin.call(listSchedules, { query: { includeArchived: true, detailed: true } });
  expect(all.items).toMatchObject([{ id: schedule.id, archived: true, headcount: 1 }]);
  expect(await weekOf(company, worker, '2026-12-14')).toContain('09:00');

  const again = { params: worker, body: { scheduleId: schedule.id } };
  expect(faultyFields(await admin.send(createAssignment, again))).toEqual(['scheduleId']);
  await admin.call(restoreSchedule, { params: schedule });
  expect((await admin.send(createAssignment, again)).status).toBe(201);
});

test("another company's schedule does not exist", async () => {
  const { schedule } = await sampleCompany(server.api);
  const other = await sampleCompany(server.api);
  for (const endpoint of [getSchedule, removeSchedule, restoreSchedule]) {
    expect((await other.admin.send(endpoint, { params: schedule })).status).toBe(404);
  }
  expect((await edit({ ...other, schedule }, {})).status).toBe(404);
});
