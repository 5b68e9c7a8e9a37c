import { readFileSync } from 'node:fs';
import { enroll } from '@paband/core/api/enrollments';
import { listPunches } from '@paband/core/api/punches';
import { addDays, HOUR, localDate, localTime } from '@paband/core/time/dates';
import { expect, type BrowserContext, type Page } from '@playwright/test';
import type { FormField } from '../../dev/api-client';
import {
  hire,
  sampleCompany,
  SHOP,
  type SampleCompany,
  type SampleWorker,
} from '../../dev/sample-company';
import { sharedEntries } from '../../dev/shared-data';
import type { FakeCamera } from './camera';
import { press } from './controls';
import { test as base } from './fixtures';

const METRES_PER_DEGREE = 111_195;

/** When today's shift began: at the top of this hour, whenever the tests are run. */
export const SHIFT_START = Math.floor(Date.now() / HOUR) * HOUR;
export const SHIFT_HOURS = {
  start: localTime(SHIFT_START),
  end: localTime(SHIFT_START + 9 * HOUR),
};

/** Its company works every day, and a shift is under way. */
export const test = base.extend({
  company: async ({ api }, use) =>
    use(await sampleCompany(api, { weekdays: [0, 1, 2, 3, 4, 5, 6], ...SHIFT_HOURS })),
});

/** Photos of one person, of which the first three enroll. */
export const ownPhotos = () => sharedEntries('faces', 'lfw', 'Abdullah_Gul');
export const strangerPhotos = () => sharedEntries('faces', 'lfw', 'Tiger_Woods');

export async function hireWithFace(company: SampleCompany, fields: object = {}) {
  const worker = await hire(company, { verify: 'face', ...fields });
  const samples = ownPhotos()
    .slice(0, 3)
    .map((file): FormField => ['sample', readFileSync(file)]);
  await company.admin.call(enroll, {
    params: { id: worker.id, kind: 'face' },
    form: [['consent', 'true'], ...samples],
  });
  return worker;
}

/** Puts the browser this far north of the shop. */
export function standAt(context: BrowserContext, metres: number, accuracy = 20) {
  const latitude = SHOP.lat + metres / METRES_PER_DEGREE;
  return context.setGeolocation({ latitude, longitude: SHOP.lng, accuracy });
}

export function expectState(page: Page, name: 'Out' | 'In' | 'On break') {
  return expect(page.getByRole('heading', { level: 2, name, exact: true })).toBeVisible();
}

export function expectToast(page: Page, text: string | RegExp) {
  return expect(page.getByRole('alert').filter({ hasText: text })).toBeVisible();
}

/** What the server holds for this person, oldest first. */
export async function storedPunches({ admin }: SampleCompany, worker: SampleWorker) {
  const today = localDate(Date.now());
  const query = { employeeId: worker.id, from: addDays(today, -7), to: addDays(today, 2) };
  const { items } = await admin.call(listPunches, { query });
  return items.sort((a, b) => a.at.localeCompare(b.at));
}

/** Presses the shutter once the preview shows this photo. */
export async function takePhoto(page: Page, camera: FakeCamera, photo: string) {
  await camera.show(photo);
  await page.locator('video').evaluate(async (video: HTMLVideoElement) => {
    // Frames of the last photo may still be on their way.
    for (let frame = 0; frame < 3; frame++) {
      await new Promise(resolve => video.requestVideoFrameCallback(resolve));
    }
  });
  const step = await page.getByRole('heading', { name: /^Photo \d of 3/ }).innerText();
  await press(page, 'Take photo');
  await expect(page.getByRole('heading', { name: step })).toBeHidden();
}

export async function signOut(page: Page) {
  await page.goto('/app/profile');
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Welcome to Paband' })).toBeVisible();
}
