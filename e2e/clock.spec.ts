import { listCorrections, approveCorrection, enterPunch } from '@paband/core/api/corrections';
import { updateEmployee } from '@paband/core/api/employees';
import { DAY, HOUR, toIso } from '@paband/core/time/dates';
import { expect } from '@playwright/test';
import { hire } from '../dev/sample-company';
import {
  expectState,
  expectToast,
  SHIFT_START,
  standAt,
  storedPunches,
  test,
} from './support/clock';
import { press, shown } from './support/controls';
import { DESKTOP } from './support/fixtures';
import { inspect } from './support/inspect';
import { signInAs } from './support/sign-in';

test('1 km away is blocked, and a field worker is saved with a flag', async ({
  page,
  context,
  company,
}) => {
  const worker = await hire(company, { name: 'Asma Bibi' });
  await standAt(context, 1000);
  await signInAs(page, worker);
  await expect(shown(page, 'Away from Shop')).toBeVisible();
  await inspect(page, 'clock-away');
  await press(page, 'Clock in');
  await expect(page.getByRole('dialog')).toContainText('You are 850 m outside work location');
  await inspect(page, 'clock-blocked');
  await press(page, 'Cancel');
  await expectState(page, 'Out');
  expect(await storedPunches(company, worker)).toEqual([]);

  await company.admin.call(updateEmployee, { params: worker, body: { fieldWorker: true } });
  await press(page, 'Clock in');
  await expectToast(page, /Clocked in at .*Flagged: Outside work location/);
  await expectState(page, 'In');
  await expect
    .poll(() => storedPunches(company, worker))
    .toMatchObject([
      { syncState: 'synced', distanceM: 1000, insideGeofence: false, flags: ['outside_geofence'] },
    ]);
});

test('a break is refused while Out, and works through a whole day', async ({
  page,
  context,
  company,
}) => {
  const worker = await hire(company, { name: 'Bilal Ahmed' });
  await standAt(context, 80);
  await signInAs(page, worker);
  await expect(shown(page, '80 m away · accurate to 20 m')).toBeVisible();
  await inspect(page, 'clock-out');
  await press(page, 'Start break');
  await expectToast(page, 'You are not clocked in');
  await expectState(page, 'Out');
  expect(await storedPunches(company, worker)).toEqual([]);

  await page.getByRole('button', { name: 'Clock in', exact: true }).dblclick();
  await expectState(page, 'In');
  await press(page, 'Start break');
  await expectState(page, 'On break');
  await inspect(page, 'clock-break');
  await page.setViewportSize(DESKTOP);
  await press(page, 'End break');
  await expectState(page, 'In');
  await inspect(page, 'clock-in');
  await press(page, 'Clock out');
  await expectState(page, 'Out');
  await expect
    .poll(() => storedPunches(company, worker))
    .toMatchObject(
      ['in', 'break_start', 'break_end', 'out'].map(type => ({ type, syncState: 'synced' })),
    );
});

test('a blocked clock-out becomes a correction with one tap, offline too', async ({
  page,
  context,
  company,
}) => {
  const worker = await hire(company);
  await signInAs(page, worker);
  await press(page, 'Clock in');
  await expect.poll(() => storedPunches(company, worker)).toHaveLength(1);

  await standAt(context, 1001);
  await expect(shown(page, 'Away from Shop')).toBeVisible();
  await context.setOffline(true);
  await press(page, 'Clock out');
  await page.getByRole('button', { name: 'Request a correction' }).click();
  await expectToast(page, /Correction requested.*Saved on this device/);
  await expectState(page, 'Out');
  await inspect(page, 'clock-requested');

  await context.setOffline(false);
  const requests = async () => (await company.admin.call(listCorrections)).items;
  await expect
    .poll(requests)
    .toMatchObject([
      { requestedType: 'out', status: 'pending', reason: 'Blocked: 851 m outside work location.' },
    ]);
  await company.admin.call(approveCorrection, { params: (await requests())[0], body: {} });
  expect(await storedPunches(company, worker)).toMatchObject([
    { type: 'in', source: 'phone' },
    { type: 'out', source: 'correction', syncState: 'synced' },
  ]);
});

test("yesterday's forgotten clock-out is offered as a correction, and today still works", async ({
  page,
  company,
}) => {
  const worker = await hire(company, { name: 'Nadia Hussain' });
  const body = {
    employeeId: worker.id,
    type: 'in',
    at: toIso(SHIFT_START - DAY),
    reason: 'Gate book',
  };
  await company.admin.call(enterPunch, { body });
  await signInAs(page, worker);
  await expect(shown(page, 'Did you forget to clock out?')).toBeVisible();
  await inspect(page, 'clock-lapse');
  await press(page, 'Later');
  await press(page, 'Clock in');
  await expectState(page, 'In');
  await inspect(page, 'clock-lapse-banner');

  await press(page, 'Correct it');
  await page.getByRole('button', { name: 'I left when my shift ended' }).click();
  await expect(page.getByRole('button', { name: 'Correct it' })).toBeHidden();
  await expectState(page, 'In');
  await expect
    .poll(async () => (await company.admin.call(listCorrections)).items)
    .toMatchObject([{ requestedType: 'out', requestedAt: toIso(SHIFT_START - DAY + 9 * HOUR) }]);
});
