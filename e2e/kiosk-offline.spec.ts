import { listCorrections } from '@paband/core/api/corrections';
import { listDevices } from '@paband/core/api/devices';
import { listPunchesInReview } from '@paband/core/api/review';
import { getTimesheet } from '@paband/core/api/timesheet';
import { HOUR, instantAt, localDate, localTime } from '@paband/core/time/dates';
import { expect } from '@playwright/test';
import { hire, sampleCompany } from '../dev/sample-company';
import { badgeOf, pairingCodeOf } from '../dev/sample-kiosk';
import { lacksSharedData } from '../dev/shared-data';
import {
  expectToast,
  hireWithFace,
  ownPhotos,
  SHIFT_HOURS,
  SHIFT_START,
  storedPunches,
  test,
} from './support/clock';
import { press, shown } from './support/controls';
import { inspect } from './support/inspect';
import { Tablet } from './support/kiosk';

test('an offline kiosk punch syncs later, and a new badge that proves good reaches the manager', async ({
  page,
  company,
}) => {
  test.skip(lacksSharedData('faces'), 'needs ../shared/faces');
  const worker = await hireWithFace(company, { name: 'Abdul Ghafoor' });
  const badge = await badgeOf(company, worker);
  const tablet = await Tablet.pairedWith(company, page);
  await tablet.cutOff();
  await tablet.restart();

  await tablet.scan(badge, ownPhotos()[3]);
  await tablet.expectShown(/Abdul Ghafoor Clocked in at .*Saved on this tablet/);
  const manager = await hire(company, { role: 'manager' });
  const newcomer = await hire(company, { managerId: manager.id });
  for (const code of [await badgeOf(company, newcomer), `PB${'0'.repeat(32)}`, 'Chai Rs 60']) {
    await tablet.scan(code);
    await tablet.expectShown('Badge not valid');
  }
  await tablet.restart();
  await expect(page.getByRole('button', { name: '3 Pending' })).toBeVisible();
  await badgeOf(company, worker);

  await tablet.reconnect();
  await expect(page.getByRole('button', { name: /Pending|Rejected/ })).toBeHidden();
  expect(await storedPunches(company, worker)).toMatchObject([
    { syncState: 'synced', source: 'kiosk', verifyResult: 'passed' },
  ]);
  expect((await manager.api.call(listCorrections)).items).toMatchObject([
    { employeeId: newcomer.id, requestedType: 'in', status: 'pending' },
  ]);
});

test('a kiosk that restarts in 2020 warns, and the manager sees who scanned', async ({
  page,
  company,
}) => {
  const names = ['Asma', 'Bilal', 'Chand'];
  const badges = await Promise.all(
    names.map(async name => badgeOf(company, await hire(company, { name }))),
  );
  const tablet = await Tablet.pairedWith(company, page);
  await tablet.cutOff();
  await page.clock.setSystemTime(instantAt('2020-01-01', SHIFT_HOURS.start));
  await tablet.restart();
  await expect(shown(page, 'This tablet’s clock is before its last contact')).toBeVisible();

  for (const badge of badges) {
    await tablet.scan(badge);
    await tablet.expectShown('Clocked in');
  }
  await tablet.expectScanner();
  await inspect(page, 'kiosk-wrong-clock');
  await tablet.reconnect();
  await expect(page.getByRole('button', { name: /Pending/ })).toBeHidden();
  const { items } = await company.admin.call(listPunchesInReview);
  expect(items.map(({ employeeName, reason }) => [employeeName, reason]).sort()).toEqual(
    names.map(name => [name, 'too_old']),
  );
});

test("an out that arrives before another kiosk's in still makes one whole day", async ({
  page,
  browser,
  api,
}) => {
  const [start, end] = [SHIFT_START - 9 * HOUR, SHIFT_START];
  const company = await sampleCompany(api, {
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    start: localTime(start),
    end: localTime(end),
  });
  const worker = await hire(company);
  const badge = await badgeOf(company, worker);
  const [first, second] = [
    await Tablet.pairedWith(company, page),
    await Tablet.pairedWith(company, await browser.newPage()),
  ];

  await first.cutOff();
  await first.page.clock.setFixedTime(start);
  await first.scan(badge);
  await first.expectShown('Clocked in');

  await second.page.clock.setFixedTime(end);
  await second.scan(badge);
  await second.expectShown('Are you leaving or arriving?');
  await press(second.page, 'Clock out');
  await expect
    .poll(() => storedPunches(company, worker))
    .toMatchObject([{ type: 'out', reason: 'bad_sequence' }]);
  await second.page.close();

  await first.reconnect();
  const query = { from: localDate(start), to: localDate(start) };
  await expect
    .poll(async () => (await worker.api.call(getTimesheet, { query })).items)
    .toMatchObject([{ status: 'present', workedMin: 480 }]);
});

test('leaving needs the PIN offline too, five wrong tries outlast a restart, and no punch is lost', async ({
  page,
  company,
}) => {
  const worker = await hire(company);
  const badge = await badgeOf(company, worker);
  const tablet = await Tablet.pairedWith(company, page);
  await tablet.cutOff();
  await tablet.scan(badge);
  await tablet.expectShown('Clocked in');

  await press(page, 'Kiosk settings');
  for (const digit of '12345') await tablet.typePin(digit.repeat(6));
  await expect(shown(page, 'That PIN is wrong.')).toBeVisible();
  await inspect(page, 'kiosk-pin');
  await tablet.restart();
  await press(page, 'Kiosk settings');
  await tablet.typePin();
  await expect(shown(page, /Too many tries/)).toBeVisible();

  await page.clock.setSystemTime(Date.now() + HOUR / 4);
  await tablet.typePin();
  await inspect(page, 'kiosk-settings');
  await press(page, 'Leave kiosk mode');
  await expect(shown(page, /1 punch has not been sent yet/)).toBeVisible();
  await press(page, 'Unpair and leave');
  await expect(shown(page, 'Welcome to Paband')).toBeVisible();

  await tablet.reconnect();
  await expect
    .poll(async () => (await company.admin.call(listDevices)).items)
    .toMatchObject([{ active: false }]);
  expect(await storedPunches(company, worker)).toMatchObject([
    { syncState: 'synced', source: 'kiosk' },
  ]);
});

test.describe(() => {
  // Requests that pass a service worker can escape `route`.
  test.use({ serviceWorkers: 'block' });

  test('a kiosk whose sign-in has ended keeps its punches, and sends them once it is paired again', async ({
    page,
    company,
  }) => {
    const worker = await hire(company);
    const badge = await badgeOf(company, worker);
    const tablet = await Tablet.pairedWith(company, page);
    const kioskCalls = /\/(kiosk\/cache|punches\/sync|auth\/refresh)$/;
    await page.route(kioskCalls, route => route.abort());
    await tablet.scan(badge);
    await tablet.expectShown('Saved on this tablet');

    // The server's answer from 72 hours after a kiosk was revoked.
    const json = { status: 401, code: 'signed_out', detail: 'Signed out' };
    await page.route(kioskCalls, route =>
      route.fulfill({ status: 401, contentType: 'application/problem+json', json }),
    );
    await page.reload();
    await expectToast(page, '1 kiosk punch is still on this device');
    await page.unrouteAll();
    expect(await storedPunches(company, worker)).toEqual([]);

    await tablet.pair(await pairingCodeOf(company));
    await expect
      .poll(() => storedPunches(company, worker))
      .toMatchObject([{ syncState: 'synced' }]);
  });
});
