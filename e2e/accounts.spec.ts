import { changePassword } from '@paband/core/api/auth';
import { updateCompany } from '@paband/core/api/company';
import {
  createEmployee,
  deactivateEmployee,
  inviteEmployee,
  reactivateEmployee,
} from '@paband/core/api/employees';
import { expect } from '@playwright/test';
import { hire, sampleCompany, sampleEmployee, TEST_PASSWORD } from '../dev/sample-company';
import { field, press, shown } from './support/controls';
import { DESKTOP, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { expectSignedIn, signInAs, submitSignIn } from './support/sign-in';

test('signing up leads to a checklist with nothing done', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Welcome to Paband' })).toBeVisible();
  await inspect(page, 'sign-in');
  await press(page, 'Sign up a company');
  await field(page, 'Company name').fill('Chenab Mills');
  await field(page, 'Your name').fill('Sana Malik');
  await field(page, 'E-mail').fill('sana.example.com');
  await field(page, 'Password').fill('short');
  await press(page, 'Create company');
  await expect(page.getByText('Enter a valid e-mail address.')).toBeVisible();
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await expect(field(page, 'Company name')).toHaveValue('Chenab Mills');
  await inspect(page, 'sign-up');

  await field(page, 'E-mail').fill(`${crypto.randomUUID()}@example.com`);
  await field(page, 'Password').fill(TEST_PASSWORD);
  await press(page, 'Create company');
  await expect(shown(page, '0/4 steps done')).toBeVisible();
  await expect(page.getByText('Not done', { exact: true })).toHaveCount(4);
});

test('a worker joins with an invite code, and is told when the account is closed', async ({
  page,
  company,
}) => {
  const { id, inviteCode } = await company.admin.call(createEmployee, {
    body: sampleEmployee(company),
  });
  await page.goto('/app/');
  await press(page, 'I have an invite code');
  await field(page, 'Invite code').fill('ACDE-FGHJ');
  await field(page, 'New password').fill(TEST_PASSWORD);
  await press(page, 'Continue');
  await expect(page.getByText('That code is wrong, used or expired.')).toBeVisible();
  await inspect(page, 'invite');

  await field(page, 'Invite code').fill(inviteCode!.toLowerCase());
  await press(page, 'Continue');
  await expectSignedIn(page);

  await company.admin.call(deactivateEmployee, { params: { id }, body: {} });
  await page.reload();
  await expect(shown(page, 'Your account is closed')).toBeVisible();
  await inspect(page, 'account-closed');
  await company.admin.call(reactivateEmployee, { params: { id }, body: {} });
  const reopened = page.waitForResponse(reply => reply.url().endsWith('/me') && reply.ok());
  await press(page, 'Check again');
  await reopened;
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('with no SMS gateway, a forgotten password is reset by a new invite', async ({
  page,
  company,
}) => {
  const worker = await hire(company);
  await page.goto('/app/');
  await submitSignIn(page, { phone: worker.phone, password: 'half remembered' });
  await expect(page.getByText('That password does not fit')).toBeVisible();
  await press(page, 'Forgot your password?');
  await expect(page.getByRole('heading', { name: 'Get a reset code' })).toBeVisible();
  await field(page, 'E-mail or mobile number').fill(worker.phone);
  await press(page, 'Send me a code');
  await expect(page.getByText('This server cannot send a code there')).toBeVisible();
  await inspect(page, 'forgot');

  const { inviteCode } = await company.admin.call(inviteEmployee, { params: worker });
  await press(page, 'I already have a code');
  await field(page, 'Reset code').fill(inviteCode);
  await field(page, 'New password').fill('a new password');
  await inspect(page, 'reset');
  await press(page, 'Continue');
  await expectSignedIn(page);
});

test('someone with two jobs chooses the company', async ({ page, api, company }) => {
  const { phone } = await hire(company, { name: 'Asma Bibi' });
  const shop = await sampleCompany(api);
  await shop.admin.call(updateCompany, { body: { name: 'Anarkali Cloth' } });
  await hire(shop, { name: 'Asma Bibi', phone });
  await page.setViewportSize(DESKTOP);
  await page.goto('/app/');
  await expect(shown(page, 'Clock in by face, voice or QR badge')).toBeVisible();
  await inspect(page, 'sign-in');
  await submitSignIn(page, { phone });
  await expect(page.getByRole('button', { name: 'Ravi Textiles' })).toBeVisible();
  await inspect(page, 'choose-account');
  await page.getByRole('button', { name: 'Anarkali Cloth' }).click();
  await page.getByRole('link', { name: 'Profile', exact: true }).click();
  await expect(page.getByText('Employee at Anarkali Cloth')).toBeVisible();
});

test('sign-in switches to Urdu, refusals included, and keeps what was typed', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto('/app/');
  await field(page, 'E-mail or mobile number').fill('0399 0000000');
  await field(page, 'Password').fill('nobody has this');
  await press(page, 'اردو');
  await press(page, 'سائن اِن کریں');
  await expect(page.getByText('یہ پاس ورڈ اس ای میل یا موبائل نمبر کا نہیں۔')).toBeVisible();
  await inspect(page, 'sign-in-urdu');
});

test('a 401 refreshes once, and returns to sign-in if that is refused', async ({
  page,
  api,
  company,
}) => {
  const refreshes: number[] = [];
  page.on('response', response => {
    if (response.url().endsWith('/auth/refresh')) refreshes.push(response.status());
  });
  await signInAs(page, company.owner);
  await page.goto('/app/company');
  await field(page, 'Company name').fill('Ravi Weaving');

  await page.route(
    `${api.url}/company`,
    route => route.continue({ headers: { ...route.request().headers(), authorization: 'stale' } }),
    { times: 1 },
  );
  await press(page, 'Save');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(refreshes).toEqual([200]);

  await page.goto('about:blank');
  await company.admin.call(changePassword, {
    body: { currentPassword: TEST_PASSWORD, newPassword: 'changed elsewhere' },
  });
  await page.goto('/app/company');
  await expect(page.getByText('Your sign-in has ended.')).toBeVisible();
  expect(refreshes).toEqual([200, 401]);
  await inspect(page, 'sign-in-expired');
});
