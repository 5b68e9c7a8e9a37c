import { enterPunch } from '@paband/core/api/corrections';
import { createEmployee, getEmployee, updateEmployee } from '@paband/core/api/employees';
import {
  createLocation,
  getLocation,
  listLocations,
  removeLocation,
  restoreLocation,
  updateLocation,
} from '@paband/core/api/locations';
import { getSetup } from '@paband/core/api/setup';
import { expect, it } from 'vitest';
import { hire, sampleCompany, sampleEmployee, SHOP } from '../../../../dev/sample-company';
import { pkTime, useTestServer } from '../../support/test-server';

const server = useTestServer();

it('adds, edits and lists locations by name', async () => {
  const { admin } = await sampleCompany(server.api);
  const added = await admin.call(createLocation, { body: { name: 'Yard', ...SHOP } });
  expect(added).toMatchObject({ address: '', radiusM: 150, archived: false });

  await admin.call(updateLocation, {
    params: added,
    body: { ...added, name: 'godown', radiusM: 400 },
  });
  const first = await admin.call(listLocations, { query: { limit: 1 } });
  expect(first.items).toMatchObject([{ name: 'godown', radiusM: 400 }]);
  expect(await admin.call(listLocations, { query: { cursor: first.nextCursor! } })).toMatchObject({
    items: [{ name: 'Shop' }],
    nextCursor: null,
  });
});

it.each([
  ['radiusM', 49],
  ['radiusM', 2001],
  ['lat', 91],
  ['lng', null],
  ['name', ' '],
])('refuses %s %s at its field', async (field, value) => {
  const { admin } = await sampleCompany(server.api);
  const reply = await admin.send(createLocation, {
    body: { name: 'Yard', ...SHOP, [field]: value },
  });
  expect(reply.status).toBe(422);
  expect(reply.body).toHaveProperty(['errors', field]);
});

it('deletes a location that nothing names', async () => {
  const { admin, location: params } = await sampleCompany(server.api);
  expect(await admin.call(removeLocation, { params })).toEqual({ archived: false });
  expect((await admin.send(getLocation, { params })).status).toBe(404);
});

it('archives a location that only an old punch still names, and deletes one that none does', async () => {
  const company = await sampleCompany(server.api);
  const { admin, location } = company;
  const { id } = await hire(company);
  const punchOn = (date: string) =>
    admin.call(enterPunch, {
      body: { employeeId: id, type: 'in', at: pkTime(`${date}T09:00`), reason: 'Forgot' },
    });
  const mill = await admin.call(createLocation, { body: { name: 'Mill', ...SHOP } });
  const unused = await admin.call(createLocation, { body: { name: 'Store', ...SHOP } });
  await punchOn('2026-12-01');
  await admin.call(updateEmployee, { params: { id }, body: { locationId: mill.id } });
  for (const date of ['2026-12-05', '2026-12-10']) await punchOn(date);

  expect(await admin.call(removeLocation, { params: location })).toEqual({ archived: true });
  expect(await admin.call(removeLocation, { params: unused })).toEqual({ archived: false });
});

it('archives a location in use, which keeps its people and takes no new ones', async () => {
  const company = await sampleCompany(server.api);
  const { admin, location } = company;
  const worker = await hire(company);
  expect(await admin.call(removeLocation, { params: location })).toEqual({ archived: true });
  expect((await admin.call(listLocations)).items).toEqual([]);

  await admin.call(updateEmployee, {
    params: worker,
    body: { name: 'Ali', locationId: location.id },
  });
  expect(await admin.call(getEmployee, { params: worker })).toMatchObject({
    name: 'Ali',
    locationId: location.id,
  });
  const body = sampleEmployee(company);
  expect((await admin.send(createEmployee, { body })).body).toHaveProperty('errors.locationId');

  await admin.call(restoreLocation, { params: location });
  expect((await admin.send(createEmployee, { body })).status).toBe(201);
});

it('ticks off the setup steps as they are done', async () => {
  const company = await sampleCompany(server.api);
  const begun = { location: true, schedule: true, employees: false, payrollRules: false };
  expect(await company.admin.call(getSetup)).toEqual(begun);
  await hire(company);
  expect(await company.admin.call(getSetup)).toEqual({ ...begun, employees: true });
  await company.admin.call(removeLocation, { params: company.location });
  expect((await company.admin.call(getSetup)).location).toBe(false);
});
