import { issueBadge, printBadges } from '@paband/core/api/badges';
import { createEmployee, deactivateEmployee, getEmployee } from '@paband/core/api/employees';
import { createLocation } from '@paband/core/api/locations';
import { looksLikeBadge } from '@paband/core/attendance/badges';
import { range } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { hire, sampleEmployee, SHOP } from '../../../../dev/sample-company';
import { badgeOf } from '../../../../dev/sample-kiosk';
import { copyFonts } from '../../../../scripts/build/fonts';
import { pdfPages } from '../../pdf/read-pdf';
import { useTestServer } from '../../support/test-server';
import { punch, sync, verdicts } from '../punches/punching';
import { audited, cacheOf, gate } from './gate';

const server = useTestServer();
beforeAll(() => copyFonts(server.folder));

test('a new badge ends the old one, is audited, and is not stored in the clear', async () => {
  const { company, admin, worker, db, kiosk, qrToken: old } = await gate(server);
  const qrToken = await badgeOf(company, worker);

  expect(looksLikeBadge(qrToken)).toBe(true);
  expect(await worker.api.call(getEmployee, { params: worker })).toMatchObject({ qrToken });
  const scans = [old, qrToken].map(token => punch('in', '09:00', { qrToken: token }));
  expect(verdicts(await sync(kiosk.api, ...scans))).toEqual(['invalid_badge', 'synced']);
  expect(await audited(admin, 'badge_issued')).toHaveLength(2);
  const stored = await db.selectFrom('badges').selectAll().execute();
  expect(JSON.stringify([stored, await audited(admin, 'badge_issued')])).not.toContain(qrToken);
});

test('badges issued at once leave exactly one in use', async () => {
  const { company, worker, kiosk } = await gate(server);
  await Promise.all(range(5).map(() => badgeOf(company, worker)));
  expect((await cacheOf(kiosk)).holders).toHaveLength(1);
});

test('a first badge starts tracking, unless a face has yet to be enrolled', async () => {
  const { company, admin } = await gate(server);
  const trackedFrom = async (verify: string) => {
    const body = sampleEmployee(company, { verify, trackedFrom: null });
    const params = await admin.call(createEmployee, { body });
    await badgeOf(company, params);
    return (await admin.call(getEmployee, { params })).trackedFrom;
  };
  expect(await trackedFrom('none')).toBe('2026-12-15');
  expect(await trackedFrom('face')).toBeNull();
});

test("only the company's admin issues badges, and only to active employees", async () => {
  const { company, admin, worker, kiosk, qrToken } = await gate(server);
  const manager = await hire(company, { role: 'manager' });
  const statusFor = async (api: typeof admin) =>
    (await api.send(issueBadge, { params: worker })).status;
  expect(await statusFor(manager.api)).toBe(403);
  expect(await statusFor(worker.api)).toBe(403);
  expect(await statusFor((await gate(server)).admin)).toBe(404);

  await admin.call(deactivateEmployee, { params: worker, body: {} });
  expect(await statusFor(admin)).toBe(409);
  expect(await sync(kiosk.api, punch('in', '09:00', { qrToken }))).toMatchObject([
    { message: 'badge not valid' },
  ]);
});

test('the sheet holds nine active employees a page, and replaces no badge', async () => {
  const { company, admin, worker, kiosk, qrToken } = await gate(server);
  const godown = await admin.call(createLocation, { body: { name: 'Godown', ...SHOP } });
  const add = (fields: object) =>
    admin.call(createEmployee, { body: sampleEmployee(company, fields) });
  for (const index of range(8)) await add({ name: `Amina ${index}` });
  await add({ name: 'زینب بی بی', code: 'G-7', locationId: godown.id });
  const leaver = await add({ name: 'Left Already' });
  await admin.call(deactivateEmployee, { params: leaver, body: {} });
  const sheet = async (body: object) => pdfPages(await admin.call(printBadges, { body }));

  const [all] = await Promise.all([sheet({}), sheet({})]);
  expect(all).toEqual([expect.stringContaining(worker.name), expect.stringContaining('G-7')]);
  expect(all.join()).not.toContain(leaver.name);
  expect((await cacheOf(kiosk)).holders).toHaveLength(10);
  expect(await audited(admin, 'badge_issued')).toHaveLength(10);
  expect(await admin.call(getEmployee, { params: worker })).toMatchObject({ qrToken });

  expect(await sheet({ locationId: godown.id })).toEqual([all[1]]);
  expect(await sheet({ employeeIds: [worker.id] })).toEqual([expect.not.stringContaining('Amina')]);
  const nobody = await admin.send(printBadges, { body: { employeeIds: [leaver.id] } });
  expect(nobody.body).toMatchObject({ code: 'no_badges_to_print' });
});
