import { createSchedule } from '@paband/core/api/schedules';
import { mondayOf } from '@paband/core/schedules/roster';
import { addDays, localDate } from '@paband/core/time/dates';
import { expect, type Locator, type Page } from '@playwright/test';
import { hire, OFFICE_HOURS } from '../dev/sample-company';
import { press } from './support/controls';
import { DESKTOP, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { signInAs } from './support/sign-in';

const field = (within: Page | Locator, label: string) => within.getByLabel(label, { exact: true });
const comingMonday = () => addDays(mondayOf(localDate(Date.now())), 14);

test('the form totals the week as it is typed, and an edit is dated', async ({ page, company }) => {
  await signInAs(page, company.owner);
  await page.goto('/app/schedules');
  await press(page, 'Add schedule');
  await expect(page.getByText('48h', { exact: true }).last()).toBeVisible();

  await page.getByRole('switch', { name: 'Split shift' }).click();
  await expect(field(page, 'Unpaid break')).toHaveValue('0');
  await field(page, 'Gap starts').fill('17:00');
  await field(page, 'Gap ends').fill('19:00');
  await press(page, 'Save');
  await expect(page.getByText('Fill this in.')).toBeVisible();
  await expect(page.getByText('The gap must start after the shift starts')).toBeVisible();
  await inspect(page, 'schedule-form-errors');

  await field(page, 'Name').fill('Head office');
  await field(page, 'Ends').fill('21:00');
  await expect(page.getByText('The gap must start after the shift starts')).toBeHidden();
  await expect(page.getByText('60h', { exact: true })).toBeVisible();
  await page.getByRole('radio', { name: 'Day', exact: true }).click();

  const different = page.getByRole('group', { name: 'Days with different hours' });
  await different.getByRole('checkbox', { name: 'Sat' }).click();
  await field(page.getByRole('group', { name: 'Saturday' }), 'Ends').fill('13:00');
  await different.getByRole('checkbox', { name: 'Fri' }).click();
  await field(page.getByRole('group', { name: 'Friday' }), 'Unpaid break').fill('120');
  await expect(page.getByText('43h', { exact: true })).toBeVisible();
  await press(page, 'Save');

  await page.getByRole('button', { name: 'Head office' }).click();
  await press(page, 'Edit');
  await field(page, 'Starts').first().fill('10:00');
  await field(page, 'Takes effect from').fill(comingMonday());
  await press(page, 'Save');
  await expect(page.getByText('Mon – Sat · 10 am – 6 pm · 39h')).toBeVisible();
  await expect(page.getByText('Mon – Sat · 9 am – 6 pm · 43h')).toBeVisible();
  await inspect(page, 'schedule');
});

test('a rotation shows in the roster, where one day is swapped and the rest undone', async ({
  page,
  company,
}) => {
  const nights = { ...OFFICE_HOURS, name: 'Nights', start: '22:00', end: '06:00' };
  const guard = { ...OFFICE_HOURS, name: 'Guard', start: '08:00', end: '08:00' };
  for (const body of [nights, guard]) await company.admin.call(createSchedule, { body });
  for (const name of ['Asma Bibi', 'Bilal Khan']) await hire(company, { name });
  const monday = comingMonday();
  const cells = (name: string, shift: string) =>
    page.getByRole('button', { name: new RegExp(`^${name} · .* · ${shift}`) });

  await page.setViewportSize(DESKTOP);
  await signInAs(page, company.owner);
  await page.goto(`/app/roster?week=${monday}`);
  await press(page, 'Assign shifts');
  await page.getByRole('radio', { name: 'Rotation' }).click();
  await page.getByRole('radio', { name: '24 on, 24 off' }).click();
  await field(page, 'First day').fill(monday);
  await expect(page.getByRole('img', { name: 'Day off' })).toHaveCount(14);
  await page.getByRole('radio', { name: 'A week of each shift' }).click();
  await expect(page.getByRole('img', { name: '10 pm – 6 am' })).toHaveCount(12);
  await press(page, 'Start one step later');
  await expect(page.getByRole('img', { name: /^Mon/ }).first()).toHaveAccessibleName(/10 pm/);
  await press(page, 'Start one step later');
  await press(page, 'Select all');
  await expect(page.getByText('2 selected')).toBeVisible();
  await inspect(page, 'assign');
  await press(page, 'Assign');

  await expect(cells('Asma Bibi', 'Day shift')).toHaveCount(6);
  await press(page, 'Next');
  await expect(cells('Bilal Khan', 'Nights')).toHaveCount(6);
  await cells('Asma Bibi', 'Nights').nth(1).click();
  await page.getByRole('radio', { name: 'Guard' }).click();
  await expect(page.getByText('starts only 2h after the one before it ends')).toBeVisible();
  await inspect(page, 'swap');
  await page.getByRole('radio', { name: 'Day off' }).click();
  await press(page, 'Change this day');
  await expect(cells('Asma Bibi', 'Nights')).toHaveCount(5);
  await expect(page.getByRole('columnheader', { name: /^Tue.*1 on duty/ })).toBeVisible();
  await inspect(page, 'roster');

  await page.getByRole('rowheader', { name: 'Asma Bibi' }).getByRole('button').click();
  await page.getByRole('button', { name: 'Undo Day shift for 7 days' }).click();
  await page.getByRole('button', { name: 'Undo for everyone' }).click();
  await expect(page.getByText('Day shift for 7 days')).toHaveCount(0);
  await inspect(page, 'employee-shifts');
  await page.goBack();
  await expect(cells('Bilal Khan', 'Day shift')).toHaveCount(6);
  await expect(cells('Asma Bibi', 'Day off')).toHaveCount(2);

  await page.goto('/app/profile');
  const menu = page.getByRole('navigation');
  await expect(menu.getByRole('link', { name: 'Profile' })).toBeInViewport();
  await menu.getByRole('link', { name: 'Roster' }).click();
  await cells('Asma Bibi', 'Day shift').first().click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test("a holiday shows among a worker's shifts, from a cold start without a connection", async ({
  page,
  browser,
  baseURL,
  company,
}) => {
  const worker = await hire(company);
  await signInAs(page, company.owner);
  await page.goto('/app/holidays');
  await press(page, 'Add holiday');
  await field(page, 'Name').fill('Eid ul-Fitr');
  await field(page, 'Date').fill(comingMonday());
  await field(page, 'Number of days').fill('3');
  await press(page, 'Save');
  await expect(page.getByText('Eid ul-Fitr')).toHaveCount(3);
  await inspect(page, 'holidays');

  const phone = await browser.newPage({ baseURL });
  await signInAs(phone, worker);
  await expect(phone.getByRole('button', { name: 'Clock in' }).first()).toBeEnabled();
  await phone.evaluate('navigator.serviceWorker.ready');
  await phone.context().setOffline(true);
  await phone.goto('/app/shifts');
  await expect(phone.getByText('Holiday', { exact: true })).toHaveCount(3);
  await inspect(phone, 'my-shifts');
  await phone.close();
});

test('a worker requests leave and sees what the manager decided', async ({
  page,
  browser,
  baseURL,
  company,
}) => {
  const manager = await hire(company, { role: 'manager' });
  const worker = await hire(company, { name: 'Asma Bibi', managerId: manager.id });
  const monday = comingMonday();
  async function request(from: string, reason: string) {
    await field(page, 'First day').fill(from);
    await expect(field(page, 'Last day')).toHaveValue(from);
    await page.getByLabel('Reason').fill(reason);
    await press(page, 'Send request');
  }

  await signInAs(page, worker);
  await page.goto('/app/leave');
  await press(page, 'Request leave');
  await request(monday, 'Wedding');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'Request leave');
  await request(monday, 'Travel');
  await expect(page.getByText('is still waiting')).toBeVisible();
  await inspect(page, 'leave-form');
  await request(addDays(monday, 1), 'Travel');
  await expect(page.getByRole('listitem')).toHaveCount(2);

  const inbox = await browser.newPage({ baseURL });
  const card = (on: Page, reason: string) => on.getByRole('listitem').filter({ hasText: reason });
  await signInAs(inbox, manager);
  await inbox.goto('/app/leave');
  await expect(card(inbox, 'Wedding')).toContainText('Asma Bibi');
  await inspect(inbox, 'leave-requests');
  await card(inbox, 'Wedding').getByRole('button', { name: 'Approve as unpaid' }).click();
  await card(inbox, 'Travel').getByRole('button', { name: 'Reject' }).click();
  await field(inbox, 'Reason').fill('Stock count');
  await inbox.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await expect(inbox.getByText('No requests waiting')).toBeVisible();
  await inbox.close();

  await page.reload();
  await expect(card(page, 'Wedding')).toContainText(/Approved.*Unpaid/);
  await expect(card(page, 'Travel')).toContainText(/Rejected.*Stock count/);
  await inspect(page, 'leave');
});
