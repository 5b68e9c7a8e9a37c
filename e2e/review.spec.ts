import { readFileSync } from 'node:fs';
import { enroll } from '@paband/core/api/enrollments';
import { createLocation } from '@paband/core/api/locations';
import { DAY, HOUR, instantAt, localDate, localTime, MINUTE } from '@paband/core/time/dates';
import { expect, type Page } from '@playwright/test';
import type { FormField } from '../dev/api-client';
import { hire, SHOP } from '../dev/sample-company';
import { lacksSharedData, sharedEntries } from '../dev/shared-data';
import { handIn } from './support/attendance';
import {
  expectToast,
  hireWithFace,
  SHIFT_START,
  storedPunches,
  strangerPhotos,
  test,
} from './support/clock';
import { field, press, shown } from './support/controls';
import { DESKTOP } from './support/fixtures';
import { inspect } from './support/inspect';
import { signInAs } from './support/sign-in';

const DANGER_ON_DARK = 'rgb(255, 122, 122)';

const count = (page: Page, group: string) =>
  page.getByRole('button', { name: new RegExp(`^${group} \\d+$`) });
const rowsOf = (page: Page, name: string) =>
  page
    .getByRole('table', { name })
    .getByRole('row')
    .filter({ has: page.getByRole('button') });

test('the board starts empty, keeps itself current, and keeps its filters in the address', async ({
  page,
  company,
}) => {
  const depot = await company.admin.call(createLocation, { body: { name: 'Depot', ...SHOP } });
  const asma = await hire(company, { name: 'Asma <b>Bibi</b>' });
  const bilal = await hire(company, { name: 'Bilal Khan', locationId: depot.id });
  await handIn(asma, 'in', SHIFT_START - 2 * DAY + 15 * MINUTE);
  await handIn(bilal, 'in', SHIFT_START - 2 * DAY + 25 * MINUTE);
  await page.clock.install();
  await page.setViewportSize(DESKTOP);
  await signInAs(page, company.owner);
  await page.goto('/app/board');
  await expect(shown(page, 'No punches yet today')).toBeVisible();
  await inspect(page, 'board-empty');

  await handIn(asma, 'in', Date.now(), { lat: 31.52072 });
  await page.clock.fastForward('00:11');
  await expect(rowsOf(page, 'Punches')).toHaveText([/Asma <b>Bibi<\/b>.*Clock inPhone80 m/]);
  await expect(count(page, 'Present')).toHaveText('Present1');

  await field(page, 'Date').fill(localDate(SHIFT_START - 2 * DAY));
  await expect(count(page, 'Late')).toHaveText('Late2');
  await field(page, 'Location').selectOption('Depot');
  await expect(count(page, 'Late')).toHaveText('Late1');
  await count(page, 'Late').press('Enter');
  await expect(page).toHaveURL(/group=late/);
  await page.reload();
  await expect(rowsOf(page, 'Late')).toHaveText([/Bilal Khan.*Late 15m/]);
  await inspect(page, 'board-late');

  await page.getByRole('link', { name: 'Corrections' }).click();
  await expect(shown(page, 'No requests waiting')).toBeVisible();
  await page.goBack();
  await expect(rowsOf(page, 'Late')).toHaveText([/Bilal Khan/]);
});

test('a failed face is red on the board, beside the enrollment photo, until it is accepted or voided', async ({
  page,
  company,
}) => {
  test.skip(lacksSharedData('faces'), 'needs ../shared/faces');
  const manager = await hire(company, { role: 'manager' });
  const worker = await hireWithFace(company, { name: 'Imran Butt', managerId: manager.id });
  await handIn(worker, 'in', Date.now(), { photo: strangerPhotos()[0], lat: 31.52072 });
  await handIn(worker, 'out', Date.now(), { photo: strangerPhotos()[1] });
  await signInAs(page, manager);
  await page.getByRole('link', { name: 'Board' }).click();
  await expect(shown(page, 'Failed').first()).toHaveCSS('color', DANGER_ON_DARK);
  await inspect(page, 'board-failed');

  await press(page, '2 punches to review');
  await page
    .getByRole('list', { name: 'Was it really them?' })
    .getByRole('button', { name: 'Clock in' })
    .click();
  const sheet = page.getByRole('dialog', { name: 'Imran Butt' });
  await expect(sheet.getByAltText('Photo at this punch')).toBeAttached();
  await expect(sheet.getByAltText('Enrollment photo')).toBeAttached();
  await expect(sheet).toContainText(
    /Face match.*0\.\d\d.*80 m from the pin.*Android.*Reached the server/,
  );
  await inspect(page, 'punch-sheet');
  await press(page, 'Accept');
  await expectToast(page, '1 punch accepted');

  await page.getByRole('button', { name: /Imran Butt.*Clock out/ }).click();
  await press(page, 'Void');
  await press(page, 'Void punch');
  await expect(shown(page, 'Write the reason in a few words.')).toBeVisible();
  await field(page, 'Reason').fill('That is his cousin');
  await press(page, 'Void punch');
  await expect(shown(page, 'No punches to review')).toBeVisible();
  expect(await storedPunches(company, worker)).toMatchObject([
    { type: 'in', syncState: 'synced', review: 'accepted' },
    { type: 'out', reason: 'voided', reviewNote: 'That is his cousin' },
  ]);
});

test("a voice punch's recording plays from its sheet", async ({ page, company }) => {
  test.skip(lacksSharedData('voices'), 'needs ../shared/voices');
  const worker = await hire(company, { name: 'Imran Butt', verify: 'voice' });
  const takes = sharedEntries('voices', '01m');
  const samples = takes.slice(0, 3).map((file): FormField => ['sample', readFileSync(file)]);
  await company.admin.call(enroll, {
    params: { id: worker.id, kind: 'voice' },
    form: [['consent', 'true'], ...samples],
  });
  await handIn(worker, 'in', Date.now(), { voice: takes[3] });
  await signInAs(page, company.owner);
  await page.goto('/app/board');
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      Object.assign(window, { player: this });
      return play.call(this);
    };
  });
  await shown(page, 'Imran Butt').click();
  await press(page, 'Play the recording');
  await expect.poll(() => page.evaluate('window.player?.currentTime ?? 0')).toBeGreaterThan(0);
  await page.keyboard.press('Escape');
  await expect.poll(() => page.evaluate('window.player.paused')).toBe(true);
});

test('old punches are accepted in one action, a misdated one is given its time, and a short day is confirmed', async ({
  page,
  company,
}) => {
  const asma = await hire(company, { name: 'Asma Bibi' });
  const bilal = await hire(company, { name: 'Bilal Khan' });
  for (const [days, hours] of [
    [5, 9],
    [4, 3],
  ]) {
    await handIn(asma, 'in', SHIFT_START - days * DAY);
    await handIn(asma, 'out', SHIFT_START - days * DAY + hours * HOUR);
  }
  await handIn(bilal, 'in', instantAt('2020-01-01', '05:00'), { ageMs: undefined });
  await page.setViewportSize(DESKTOP);
  await signInAs(page, company.owner);
  await page.getByRole('link', { name: 'Review 5' }).click();
  await expect(rowsOf(page, 'more than 72 hours old')).toHaveCount(4);
  await inspect(page, 'review');
  await press(page, 'Accept all 4');
  await press(page, 'Accept');
  await expectToast(page, '4 punches accepted');

  await page.getByRole('row', { name: /Bilal Khan.*1 Jan 2020/ }).click();
  await press(page, 'Change time');
  await field(page, 'Date').fill(localDate(SHIFT_START));
  await field(page, 'Time').fill(localTime(SHIFT_START));
  await field(page, 'Reason').fill('His phone had restarted');
  await press(page, 'Save punch');
  await expect(shown(page, 'No punches to review')).toBeVisible();
  expect(await storedPunches(company, bilal)).toMatchObject([
    { at: new Date(SHIFT_START).toISOString(), syncState: 'synced' },
  ]);

  await page.getByRole('radio', { name: 'Days to check' }).click();
  await expect(rowsOf(page, 'Days to check')).toHaveText([/Asma Bibi.*3h.*Short day/]);
  await rowsOf(page, 'Days to check').click();
  await expect(page.getByRole('dialog')).toContainText('3h (180 min)');
  await inspect(page, 'day-to-check');
  await press(page, 'Confirm the day as it is');
  await expect(shown(page, 'No days to check')).toBeVisible();
});
