import { createAssignment } from '@paband/core/api/assignments';
import { getBoard, listBoardPeople } from '@paband/core/api/board';
import { deactivateEmployee, updateEmployee } from '@paband/core/api/employees';
import { createHoliday, removeHoliday } from '@paband/core/api/holidays';
import { cancelLeave, createLeave } from '@paband/core/api/leaves';
import { createLocation } from '@paband/core/api/locations';
import { acceptPunches, voidPunch } from '@paband/core/api/review';
import { createSchedule } from '@paband/core/api/schedules';
import { BOARD_GROUPS } from '@paband/core/attendance/board';
import { expect, test } from 'vitest';
import type { ApiClient } from '../../../../dev/api-client';
import { hire, OFFICE_HOURS, sampleCompany, SHOP } from '../../../../dev/sample-company';
import { scriptedSample } from '../../support/scripted-matcher';
import { useTestServer } from '../../support/test-server';
import { DOWN_THE_ROAD, punch, TODAY, workplace } from '../punches/punching';
import { idsOf, punchLive, TOMORROW } from './team';

const server = useTestServer();

/** The names behind each count that is not zero, once the counts are seen to agree with them. */
async function roll(api: ApiClient, query = {}) {
  const { counts } = await api.call(getBoard, { query });
  const names: Record<string, string> = {};
  for (const group of BOARD_GROUPS) {
    const { items } = await api.call(listBoardPeople, { query: { ...query, group } });
    expect(items).toHaveLength(counts[group]);
    if (items.length > 0) names[group] = items.map(({ employeeName }) => employeeName).join();
  }
  return names;
}

test('the counts, their people and the punches follow the filters', async () => {
  const company = await sampleCompany(server.api);
  const { admin } = company;
  const depot = await admin.call(createLocation, { body: { name: 'Depot', ...SHOP } });
  const asif = await hire(company, { name: 'Asif' });
  const bano = await hire(company, { name: 'Bano', locationId: depot.id });
  const chand = await hire(company, { name: 'Chand', locationId: depot.id });
  const dua = await hire(company, { name: 'Dua' });
  await hire(company, { name: 'Not yet tracked', trackedFrom: '2027-01-01' });
  await hire(company, { name: 'Not yet joined', joinedOn: '2027-01-01' });
  await admin.call(createLeave, { body: { employeeId: dua.id, from: TODAY, to: TODAY } });
  await punchLive(server, asif, punch('in', '09:10'));
  await punchLive(server, bano, punch('in', '09:11'));
  await punchLive(server, chand, punch('in', '09:12', DOWN_THE_ROAD));

  expect(await roll(admin)).toEqual({
    present: 'Asif,Bano',
    late: 'Bano',
    absent: 'Chand',
    onLeave: 'Dua',
  });
  expect(await roll(admin, { locationId: depot.id })).toEqual({
    present: 'Bano',
    late: 'Bano',
    absent: 'Chand',
  });
  expect(await roll(admin, { employeeId: asif.id })).toEqual({ present: 'Asif' });
  expect(await roll(admin, { date: '2026-12-12' })).toEqual({ absent: 'Asif,Bano,Chand,Dua' });
  expect(await roll(admin, { date: '2026-12-13' })).toEqual({});
  expect(await roll(admin, { date: TOMORROW })).toEqual({});

  const rows = async (query = {}) => (await admin.call(getBoard, { query })).items;
  expect(await rows()).toMatchObject([
    { employeeName: 'Chand', reason: 'outside_geofence', distanceM: 356, insideGeofence: false },
    { employeeName: 'Bano', syncState: 'synced', verifyResult: 'skipped' },
    { employeeName: 'Asif', distanceM: 0, insideGeofence: true },
  ]);
  expect(await rows({ locationId: depot.id })).toMatchObject([
    { employeeName: 'Chand' },
    { employeeName: 'Bano' },
  ]);
  expect(await rows({ employeeId: asif.id })).toMatchObject([{ employeeName: 'Asif' }]);
  expect(await rows({ employeeId: asif.id, locationId: depot.id })).toEqual([]);
  expect(await rows({ date: '2026-12-12' })).toEqual([]);

  const first = await admin.call(getBoard, { query: { limit: 2 } });
  await punchLive(server, asif, punch('out', '10:00'));
  expect(await rows({ limit: 2, cursor: first.nextCursor })).toMatchObject([
    { employeeName: 'Asif', type: 'in' },
  ]);
});

test('someone counts as absent once start and grace have passed', async () => {
  const { admin } = await workplace(server, 'none', { name: 'Asif' });
  server.clock.set(`${TODAY}T09:10:59`);
  expect(await roll(admin)).toEqual({});
  server.clock.set(`${TODAY}T09:11`);
  expect(await roll(admin)).toEqual({ absent: 'Asif' });
});

test("a night's punches stay on its date, and the live board shows those since midnight", async () => {
  const company = await sampleCompany(server.api, { start: '22:00', end: '06:00' });
  const [arrival, departure] = [punch('in', '22:00'), punch('out', `${TOMORROW}T06:00`)];
  await punchLive(server, await hire(company), arrival, departure);
  const ids = async (date?: string) =>
    idsOf((await company.admin.call(getBoard, { query: { date } })).items);
  expect(await ids(TODAY)).toEqual([departure.id, arrival.id]);
  expect(await ids(TOMORROW)).toEqual([]);
  expect(await ids()).toEqual([departure.id]);
});

test('every kind of change shows on the very next board', async () => {
  server.clock.set(`${TODAY}T10:00`);
  const { company, admin, worker } = await workplace(server, 'face', { name: 'Asif' });
  const rows = async () => (await admin.call(getBoard)).items;
  expect(await roll(admin)).toEqual({ absent: 'Asif' });

  const leave = await admin.call(createLeave, {
    body: { employeeId: worker.id, from: TODAY, to: TODAY },
  });
  expect(await roll(admin)).toEqual({ onLeave: 'Asif' });
  await admin.call(cancelLeave, { params: leave, body: { reviewNote: 'Needed' } });
  expect(await roll(admin)).toEqual({ absent: 'Asif' });
  const holiday = await admin.call(createHoliday, { body: { date: TODAY, name: 'Eid' } });
  expect(await roll(admin)).toEqual({});
  await admin.call(removeHoliday, { params: holiday });
  expect(await roll(admin)).toEqual({ absent: 'Asif' });

  const arrival = punch('in', '10:00', { photo: scriptedSample({ score: 0.4 }) });
  await punchLive(server, worker, arrival);
  expect(await roll(admin)).toEqual({ present: 'Asif', late: 'Asif' });
  const later = await admin.call(createSchedule, {
    body: { ...OFFICE_HOURS, name: 'Later', start: '10:00' },
  });
  await admin.call(createAssignment, {
    params: worker,
    body: { scheduleId: later.id, from: TODAY },
  });
  expect(await roll(admin)).toEqual({ present: 'Asif' });

  await admin.call(updateEmployee, { params: worker, body: { name: 'Asif Ali' } });
  expect(await rows()).toMatchObject([
    { employeeName: 'Asif Ali', verifyResult: 'failed', review: 'needed' },
  ]);
  await admin.call(acceptPunches, { body: { ids: [arrival.id] } });
  expect(await rows()).toMatchObject([{ review: 'accepted' }]);
  await admin.call(voidPunch, { params: arrival, body: { reviewNote: 'Not him' } });
  expect(await rows()).toMatchObject([{ review: 'voided' }]);

  server.clock.set(`${TODAY}T10:30`);
  await hire(company, { name: 'Bano' });
  expect(await roll(admin)).toEqual({ absent: 'Asif Ali,Bano' });
  await admin.call(deactivateEmployee, { params: worker, body: { leftOn: '2026-12-12' } });
  expect(await roll(admin)).toEqual({ absent: 'Bano' });
});
