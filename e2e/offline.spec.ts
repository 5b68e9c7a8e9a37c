import { changePassword } from '@paband/core/api/auth';
import { listCorrections } from '@paband/core/api/corrections';
import { MINUTE } from '@paband/core/time/dates';
import { expect, type Page } from '@playwright/test';
import { hire, TEST_PASSWORD } from '../dev/sample-company';
import { lacksSharedData } from '../dev/shared-data';
import {
  expectState,
  expectToast,
  hireWithFace,
  ownPhotos,
  signOut,
  storedPunches,
  test,
} from './support/clock';
import { press, shown } from './support/controls';
import { inspect } from './support/inspect';
import { signInAs, submitSignIn } from './support/sign-in';

const pill = (page: Page) => page.getByRole('button', { name: /^\d+ Pending$/ });

test('an offline clock-in is pending in the timesheet, then synced and on the board', async ({
  page,
  context,
  company,
}) => {
  const worker = await hire(company, { name: 'Asma Bibi' });
  await signInAs(page, worker);
  await expectState(page, 'Out');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await press(page, 'Clock in');
  await expectToast(page, /Clocked in at .*Saved on this device/);
  await expectState(page, 'In');
  await page.getByRole('navigation').getByText('Timesheet').click();
  await expect(page.getByRole('heading', { level: 1, name: 'timesheet' })).toBeVisible();
  await expect(shown(page, /Pending/).first()).toBeVisible();
  await inspect(page, 'timesheet-pending');
  expect(await storedPunches(company, worker)).toEqual([]);

  await context.setOffline(false);
  await expect(shown(page, /Pending/)).toHaveCount(0);
  expect(await storedPunches(company, worker)).toMatchObject([{ type: 'in', syncState: 'synced' }]);
  await signOut(page);
  await signInAs(page, company.owner);
  await page.goto('/app/board');
  await expect(shown(page, 'Asma Bibi')).toBeVisible();
});

test('with no signal the app opens signed in, and a face punch outlasts closing it', async ({
  page,
  context,
  camera,
  company,
}) => {
  test.skip(lacksSharedData('faces'), 'needs ../shared/faces');
  const worker = await hireWithFace(company, { name: 'Imran Butt' });
  await camera.show(ownPhotos()[3]);
  await signInAs(page, worker);
  await expectState(page, 'Out');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);

  async function reopen() {
    await page.close();
    page = await context.newPage();
    await page.goto('/app/');
  }
  await reopen();
  await expect(shown(page, 'At Shop')).toBeVisible();
  await expect(shown(page, /shift.* left$/i)).toBeVisible();
  await inspect(page, 'clock-offline');
  await press(page, 'Clock in');
  await expectToast(page, 'Saved on this device');

  await reopen();
  await expectState(page, 'In');
  await inspect(page, 'clock-pending');
  await page.goto('/app/timesheet');
  await expect(page.getByRole('list', { name: 'Days' })).toContainText('Pending');
  await page.goto('/app/clock');
  await pill(page).click();
  await expect(page.getByRole('dialog')).toContainText('Not sent yet');
  await inspect(page, 'pending-sheet');
  await context.setOffline(false);
  await expect(shown(page, 'Everything has been sent')).toBeVisible();
  expect(await storedPunches(company, worker)).toMatchObject([
    { syncState: 'synced', verifyResult: 'passed' },
  ]);
});

test('punches outlast an expired sign-in, and the next person neither sees nor sends them', async ({
  page,
  context,
  company,
}) => {
  const [worker, colleague] = [await hire(company), await hire(company)];
  await signInAs(page, worker);
  await expectState(page, 'Out');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await press(page, 'Clock in');
  await expect(pill(page)).toBeVisible();
  await page.getByRole('link', { name: 'Your profile' }).click();
  await press(page, 'Sign out');
  await expect(shown(page, '1 punch has not been sent')).toBeVisible();
  await press(page, 'Stay signed in');

  const password = 'changed on another phone';
  await worker.api.call(changePassword, {
    body: { currentPassword: TEST_PASSWORD, newPassword: password },
  });
  await context.setOffline(false);
  await expect(shown(page, /Punches saved on this device are safe/)).toBeVisible();

  await signInAs(page, colleague);
  await expectState(page, 'Out');
  await expect(pill(page)).toBeHidden();
  await signOut(page);
  expect(await storedPunches(company, worker)).toEqual([]);

  await submitSignIn(page, { ...worker, password });
  await expect.poll(() => storedPunches(company, worker)).toMatchObject([{ syncState: 'synced' }]);
  expect(await storedPunches(company, colleague)).toEqual([]);
});

test('a second tab is signed out and in along with the first, and its punch is stored once', async ({
  page,
  context,
  company,
}) => {
  const worker = await hire(company);
  await signInAs(page, worker);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const second = await context.newPage();
  await second.goto('/app/');
  await expectState(second, 'Out');
  await context.setOffline(true);
  await press(second, 'Clock in');
  await expect(pill(second)).toBeVisible();

  await page.goto('/app/profile');
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(second.getByRole('heading', { name: 'Welcome to Paband' })).toBeVisible();

  await context.setOffline(false);
  await submitSignIn(page, worker);
  await expectState(second, 'In');
  await expect(pill(second)).toBeHidden();
  expect(await storedPunches(company, worker)).toMatchObject([{ syncState: 'synced' }]);
});

test('a Wi-Fi login page, a failing server and a lost reply drop nothing and double nothing', async ({
  page,
  context,
  company,
}) => {
  const worker = await hire(company);
  await signInAs(page, worker);
  const sync = '**/punches/sync';
  await context.route(sync, route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Welcome to our Wi-Fi</h1>' }),
  );
  await press(page, 'Clock in');
  await expectToast(page, 'Saved on this device');
  await pill(page).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('The Wi-Fi may need a login');
  await inspect(page, 'pending-wifi');

  await context.route(sync, route => route.fulfill({ status: 502, body: 'Bad gateway' }));
  await press(page, 'Send now');
  await expect(sheet).toContainText('The server could not finish that');
  expect(await storedPunches(company, worker)).toEqual([]);

  await context.route(sync, route => route.fetch().then(() => route.abort()));
  await press(page, 'Send now');
  await expect(sheet).toContainText('This needs a connection');
  await context.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await expectState(page, 'In');
  await expect(pill(page)).toBeHidden();
  expect(await storedPunches(company, worker)).toMatchObject([{ type: 'in', syncState: 'synced' }]);
});

test('a wrong clock is pointed out, and its rejected punch stays in view until it is requested', async ({
  page,
  company,
}) => {
  const worker = await hire(company, { name: 'Bilal Ahmed' });
  await page.clock.setSystemTime(Date.now() + 15 * MINUTE);
  await signInAs(page, worker);
  await expect(shown(page, 'This device’s clock is wrong')).toBeVisible();
  await press(page, 'Clock in');
  await expectToast(page, "Rejected: the device's clock is ahead");
  await page.reload();
  await expectState(page, 'Out');
  await inspect(page, 'clock-rejected');
  await press(page, '1 Rejected');
  await inspect(page, 'pending-rejected');
  await press(page, 'Ask for it to count');
  await expect(shown(page, 'Everything has been sent')).toBeVisible();
  expect((await company.admin.call(listCorrections)).items).toMatchObject([
    { requestedType: 'in' },
  ]);
});
