import { expect } from '@playwright/test';
import { hire } from '../dev/sample-company';
import { TEST_PIN } from '../dev/sample-kiosk';
import { pdfPages } from '../server/test/pdf/read-pdf';
import { expectToast, storedPunches, test } from './support/clock';
import { download, field, press, shown } from './support/controls';
import { DESKTOP } from './support/fixtures';
import { inspect } from './support/inspect';
import { Tablet } from './support/kiosk';
import { signInAs } from './support/sign-in';

test('an admin shares and prints badges, pairs a tablet, and revokes it without losing its punch', async ({
  page,
  browser,
  company,
}) => {
  const worker = await hire(company, { name: 'Sahibzada Muhammad Abdul Rehman Khan Niazi' });
  await hire(company, { name: 'Zainab Bibi' });
  await signInAs(page, company.owner);
  await page.goto(`/app/employees/${worker.id}`);
  await page.getByRole('button', { name: 'QR badge' }).click();
  await press(page, 'Issue a badge');
  await expectToast(page, 'New badge issued');
  const first = await download(page, 'Share as a picture');
  await press(page, 'Regenerate badge');
  await Promise.all([page.waitForResponse(/\/badge$/), press(page, 'Regenerate')]);
  const badge = await download(page, 'Share as a picture');
  await inspect(page, 'badge');

  await page.goto('/app/kiosks');
  await press(page, 'Print badges');
  await press(page, 'Select all');
  await expect(shown(page, '2 selected')).toBeVisible();
  expect(await pdfPages(await download(page, 'Get a PDF to print'))).toEqual([
    expect.stringMatching(/Sahibzada[^]*Zainab Bibi/),
  ]);
  await inspect(page, 'print-badges');

  await press(page, 'Back');
  await page.getByRole('button', { name: 'Add kiosk' }).first().click();
  await field(page, 'Admin PIN').fill(TEST_PIN);
  await press(page, 'Get pairing code');
  const code = await shown(page, /^\W?[A-Z\d]{4}.[A-Z\d]{4}\W?$/).innerText();
  await inspect(page, 'pairing-code');
  const tablet = await Tablet.open(await browser.newPage());
  await tablet.pair(code);
  await expect(shown(page, 'Main gate is paired')).toBeVisible();
  await press(page, 'Done');

  await tablet.scan(first);
  await tablet.expectShown('Badge not valid');
  await tablet.cutOff();
  await tablet.scan(badge);
  await tablet.expectShown(`${worker.name} Clocked in`);
  await page.setViewportSize(DESKTOP);
  await press(page, 'Open Main gate');
  await inspect(page, 'kiosks');
  await press(page, 'Revoke this kiosk');
  await press(page, 'Revoke');
  await expect(shown(page, 'Unpaired')).toBeVisible();

  await tablet.reconnect();
  await expect(shown(tablet.page, 'This kiosk is unpaired')).toBeVisible();
  await expect.poll(() => storedPunches(company, worker)).toMatchObject([{ syncState: 'synced' }]);
  await inspect(tablet.page, 'kiosk-revoked');
  await tablet.page.close();
});
