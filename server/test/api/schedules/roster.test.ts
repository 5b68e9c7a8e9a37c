import { createAssignment } from '@paband/core/api/assignments';
import { createHoliday, listHolidays, removeHoliday } from '@paband/core/api/holidays';
import { createLeave } from '@paband/core/api/leaves';
import { createLocation } from '@paband/core/api/locations';
import { getRoster, getRosterCover } from '@paband/core/api/roster';
import { expect, test } from 'vitest';
import type { ApiInput } from '../../../../dev/api-client';
import { hire, sampleCompany, SHOP } from '../../../../dev/sample-company';
import { refusal } from '../../support/refusal';
import { useTestServer } from '../../support/test-server';
import { addSchedule, faultyFields, finalize, weekOf } from './support';

const server = useTestServer();

test('the week shows joining, holidays and leave', async () => {
  const company = await sampleCompany(server.api);
  const { admin } = company;
  const worker = await hire(company, { joinedOn: '2026-12-15' });
  const eid = await admin.call(createHoliday, {
    body: { name: 'Eid', date: '2026-12-16', days: 2 },
  });
  await admin.call(createLeave, {
    body: { employeeId: worker.id, from: '2026-12-17', to: '2026-12-18', paid: false },
  });
  expect(await weekOf(company, worker, '2026-12-14')).toBe(
    'not_employed 09:00 holiday holiday leave 09:00 off',
  );

  await admin.call(removeHoliday, { params: eid });
  server.clock.set('2026-12-20T23:30');
  const { items, holidays } = await worker.api.call(getRoster);
  expect(holidays).toMatchObject([{ name: 'Eid', date: '2026-12-17' }]);
  expect(items[0]?.days.map(day => day.scheduledMin)).toEqual([0, 480, 480, 0, 0, 480, 0]);
});

test('the roster is paged, filtered, and limited to those in reach and employed', async () => {
  const company = await sampleCompany(server.api);
  const { admin } = company;
  const mill = await admin.call(createLocation, { body: { name: 'Mill', ...SHOP } });
  const manager = await hire(company, { name: 'Asma', role: 'manager' });
  const worker = await hire(company, { name: 'bilal', managerId: manager.id });
  const stranger = await hire(company, { name: 'Danish', locationId: mill.id });
  await hire(company, { name: 'Gone', leftOn: '2026-12-13' });
  await hire(company, { name: 'Coming', joinedOn: '2026-12-21' });
  const names = async (query: ApiInput['query'], api = admin) =>
    (await api.call(getRoster, { query })).items.map(row => row.name);

  expect(await names({})).toEqual(['Asma', 'bilal', 'Danish']);
  const { nextCursor } = await admin.call(getRoster, { query: { limit: 2 } });
  expect(await names({ cursor: nextCursor! })).toEqual(['Danish']);
  expect(await names({ locationId: mill.id })).toEqual(['Danish']);
  expect(await names({ search: 'BIL' })).toEqual(['bilal']);
  expect(await names({}, manager.api)).toEqual(['Asma', 'bilal']);
  expect(await names({}, worker.api)).toEqual(['bilal']);
  expect((await manager.api.send(getRoster, { query: { employeeId: stranger.id } })).status).toBe(
    404,
  );
});

test('the roster tells who has a schedule in a week, and how many are on duty each day', async () => {
  const company = await sampleCompany(server.api);
  const { admin } = company;
  const { id: scheduleId } = await addSchedule(company);
  const manager = await hire(company, { name: 'Asma', role: 'manager', scheduleId });
  const swapped = await hire(company, { name: 'Bilal' });
  await admin.call(createAssignment, {
    params: swapped,
    body: { scheduleId, from: '2026-12-15', to: '2026-12-15' },
  });
  await admin.call(createAssignment, {
    params: await hire(company),
    body: { scheduleId, from: '2026-12-21' },
  });
  await admin.call(createLeave, {
    body: { employeeId: manager.id, from: '2026-12-18', to: '2026-12-18', paid: true },
  });
  const cover = async (query: ApiInput['query'], api = admin) =>
    (await api.call(getRosterCover, { query })).days.map(day => day.onDuty);

  const first = await admin.call(getRoster, { query: { scheduleId, limit: 1 } });
  const rest = await admin.call(getRoster, { query: { scheduleId, cursor: first.nextCursor! } });
  expect([...first.items, ...rest.items].map(row => row.name)).toEqual(['Asma', 'Bilal']);
  expect(await cover({})).toEqual([3, 3, 3, 3, 2, 3, 0]);
  expect(await cover({ scheduleId })).toEqual([1, 2, 1, 1, 0, 1, 0]);
  expect(await cover({}, manager.api)).toEqual([1, 1, 1, 1, 0, 1, 0]);
});

test('a date has one holiday, which may be in the past but not in a finalized period', async () => {
  const company = await sampleCompany(server.api);
  const { admin } = company;
  await hire(company);
  const add = (date: string, days?: number) =>
    admin.send(createHoliday, { body: { name: 'Eid', date, days } });
  const iqbal = await admin.call(createHoliday, {
    body: { name: 'Iqbal Day', date: '2026-11-09' },
  });
  expect(faultyFields(await add('2026-11-08', 2))).toEqual(['date']);

  await finalize(company, '2026-11');
  const locked = refusal(409, 'period_locked');
  expect(await add('2026-10-31', 2)).toMatchObject(locked);
  expect(await admin.send(removeHoliday, { params: iqbal })).toMatchObject(locked);
  await add('2026-10-31');
  const { items } = await admin.call(listHolidays);
  expect(items.map(holiday => holiday.date)).toEqual(['2026-10-31', '2026-11-09']);
});
