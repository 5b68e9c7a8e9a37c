import { expect, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '../../dev/sample-company';

interface Login {
  email?: string | null;
  phone?: string;
  password?: string;
}

/** Fills in and sends the sign-in form that is on screen. */
export async function submitSignIn(page: Page, { email, phone, password = TEST_PASSWORD }: Login) {
  await page.getByLabel('E-mail or mobile number', { exact: true }).fill(email ?? phone ?? '');
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** The sign-in screen lies under every other signed-out screen, and goes with them. */
export async function expectSignedIn(page: Page) {
  await expect(page.getByLabel('E-mail or mobile number', { exact: true })).toHaveCount(0);
}

export async function signInAs(page: Page, login: Login) {
  await page.goto('/app/');
  await submitSignIn(page, login);
  await expectSignedIn(page);
}
