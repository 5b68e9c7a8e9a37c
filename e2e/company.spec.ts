import { readFileSync } from 'node:fs';
import { getCompany } from '@paband/core/api/company';
import { updateEmployee } from '@paband/core/api/employees';
import { expect } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { hire, TEST_PASSWORD } from '../dev/sample-company';
import { DESKTOP, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { signInAs } from './support/sign-in';

test.beforeEach(({ page, company }) => signInAs(page, company.owner));

test('the map goes on only once the admin has read what Google sees', async ({ page, company }) => {
  await page.goto('/app/company');
  const map = page.getByRole('switch', { name: 'Google’s street map' });
  await expect(map).not.toBeChecked();
  await inspect(page, 'company');
  await map.click();
  await expect(page.getByText('Google will then see the area viewed')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();
  expect((await company.admin.call(getCompany)).mapEnabled).toBe(false);

  await map.click();
  await page.getByRole('button', { name: 'Switch on' }).click();
  await expect(map).toBeChecked();
  expect((await company.admin.call(getCompany)).mapEnabled).toBe(true);
});

test('an owner exports the company and then deletes it', async ({ page, company }) => {
  const worker = await hire(company);
  await page.setViewportSize(DESKTOP);
  await page.goto('/app/company');
  const saving = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export' }).click();
  const files = unzipSync(readFileSync(await (await saving).path()));
  expect(strFromU8(files['records/employees.json']!)).toContain(worker.cnic);
  await inspect(page, 'company');

  await page.getByRole('button', { name: 'Delete the company' }).click();
  await page.getByLabel('Your password', { exact: true }).fill('a slip');
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByText('That is not your password.')).toBeVisible();
  await inspect(page, 'delete-company');
  await page.getByLabel('Your password', { exact: true }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByRole('heading', { name: 'Welcome to Paband' })).toBeVisible();
  expect((await worker.api.send(getCompany)).status).toBe(401);
});

test('the audit log says in plain words who changed a salary', async ({ page, company }) => {
  const worker = await hire(company, { name: 'Asma Bibi' });
  await company.admin.call(updateEmployee, {
    params: worker,
    body: { monthlySalaryPaisa: 6_500_000 },
  });
  await page.goto('/app/audit');
  await expect(page.getByText('Salary: Rs 65,000 (was Rs 60,000)')).toBeVisible();
  await inspect(page, 'audit');
  await page.setViewportSize(DESKTOP);
  const rows = page.getByRole('row').filter({ hasText: 'Test Owner' });
  await expect(rows.first()).toContainText('Employee changed');
  await inspect(page, 'audit');

  await page.getByLabel('Kind of change', { exact: true }).selectOption('Location added');
  await expect(rows).toHaveText([/Shop/]);
});
