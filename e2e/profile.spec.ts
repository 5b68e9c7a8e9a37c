import { readFileSync } from 'node:fs';
import { updateCompany } from '@paband/core/api/company';
import { updateEmployee } from '@paband/core/api/employees';
import { enroll, listEnrollments } from '@paband/core/api/enrollments';
import { expect } from '@playwright/test';
import type { FormField } from '../dev/api-client';
import { hire, TEST_PASSWORD } from '../dev/sample-company';
import { lacksSharedData, sharedEntries } from '../dev/shared-data';
import { DESKTOP, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { expectSignedIn, signInAs, submitSignIn } from './support/sign-in';

test('the theme and the language outlast a restart', async ({ page, company }) => {
  await signInAs(page, await hire(company, { name: 'Asma Bibi' }));
  await page.goto('/app/profile');
  await expect(page.getByText('Employee at Ravi Textiles')).toBeVisible();
  await inspect(page, 'profile');
  await page.getByRole('switch', { name: 'Dark theme' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await inspect(page, 'language');
  await page.getByRole('radio', { name: 'اردو' }).click();
  await expect(page.getByRole('heading', { name: 'پروفائل' })).toBeVisible();
  await inspect(page, 'profile-urdu-light');

  await page.reload();
  await expect(page.getByRole('switch', { name: 'ڈارک موڈ' })).not.toBeChecked();
  await page.getByRole('link', { name: 'رازداری' }).click();
  await expect(page.getByText('آپ کا چہرہ یا آواز درج نہیں ہے۔')).toBeVisible();
  await inspect(page, 'privacy-urdu-light');
});

test('a worker changes their password, and signs out while offline', async ({
  page,
  context,
  company,
}) => {
  const { phone, name } = await hire(company);
  const stored = async () => JSON.stringify(await context.storageState({ indexedDB: true }));
  const password = 'a better password';
  await signInAs(page, { phone });
  await page.goto('/app/profile');
  await page.getByRole('link', { name: 'Change password' }).click();
  await page.getByLabel('Current password', { exact: true }).fill('a slip');
  await page.getByLabel('New password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('That is not your password.')).toBeVisible();
  await inspect(page, 'password');
  await page.getByLabel('Current password', { exact: true }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await expect.poll(stored).toContain('facts/');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Welcome to Paband' })).toBeVisible();
  await expect.poll(stored).not.toContain(name);
  await context.setOffline(false);
  await submitSignIn(page, { phone, password });
  await expectSignedIn(page);
});

test('a promotion shows without signing in again', async ({ page, company }) => {
  const worker = await hire(company, { name: 'Bilal Ahmed' });
  await page.setViewportSize(DESKTOP);
  await signInAs(page, worker);
  await company.admin.call(updateEmployee, { params: worker, body: { role: 'admin' } });
  await page.goto('/app/profile');
  await expect(page.getByText('Admin at Ravi Textiles')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Audit log' })).toBeVisible();
  await inspect(page, 'profile');
});

test("a worker reads the company's retention and withdraws consent", async ({ page, company }) => {
  test.skip(lacksSharedData('faces'), 'needs ../shared/faces');
  const worker = await hire(company, { verify: 'face' });
  const samples = sharedEntries('faces', 'lfw', 'Abdullah_Gul')
    .slice(0, 3)
    .map((file): FormField => ['sample', readFileSync(file)]);
  await company.admin.call(enroll, {
    params: { id: worker.id, kind: 'face' },
    form: [['consent', 'true'], ...samples],
  });
  await company.admin.call(updateCompany, { body: { retentionDays: 45 } });
  await signInAs(page, worker);
  await page.goto('/app/profile/privacy');
  await expect(page.getByText('45 days')).toBeVisible();
  await inspect(page, 'privacy');

  await page.getByRole('button', { name: 'Withdraw face consent' }).click();
  await inspect(page, 'withdraw-consent');
  await page.getByRole('button', { name: 'Withdraw and delete' }).click();
  await expect(page.getByText('Neither your face nor your voice is enrolled.')).toBeVisible();
  expect((await worker.api.call(listEnrollments, { params: worker })).items).toEqual([]);
});
