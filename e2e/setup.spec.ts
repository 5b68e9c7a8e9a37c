import { signUp } from '@paband/core/api/auth';
import { listLocations } from '@paband/core/api/locations';
import { expect } from '@playwright/test';
import { hire, TEST_PASSWORD } from '../dev/sample-company';
import { field, press, shown } from './support/controls';
import { DESKTOP, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { signInAs } from './support/sign-in';

test('the checklist reaches each step, and counts the one that is done', async ({ page, api }) => {
  const email = `${crypto.randomUUID()}@example.com`;
  await api.call(signUp, {
    body: { companyName: 'Chenab Mills', ownerName: 'Test Owner', email, password: TEST_PASSWORD },
  });
  await signInAs(page, { email });
  await expect(shown(page, '0/4 steps done')).toBeVisible();
  await inspect(page, 'setup');

  const steps = {
    'Add a location': 'Locations',
    'Add a schedule': 'Schedules',
    'Set payroll rules': 'Payroll rules',
    'Add employees': 'Employees',
  };
  for (const [step, name] of Object.entries(steps)) {
    await page.goto('/app/');
    await page.getByRole('button', { name: step }).click();
    await expect(page.getByRole('heading', { level: 1, name })).toBeVisible();
  }

  await page.getByRole('button', { name: 'Add employee', exact: true }).first().click();
  await press(page, 'Add a location');
  await field(page, 'Name').fill('Mill gate');
  await press(page, 'Use my position');
  await expect(field(page, 'Coordinates')).toHaveValue('31.52, 74.35');
  await press(page, 'Save');
  await expect(shown(page, 'Add a schedule first')).toBeVisible();
  await page.goto('/app/');
  await expect(shown(page, '1/4 steps done')).toBeVisible();
  await inspect(page, 'setup-begun');
  await press(page, 'Enter the working hours');
  await expect(page).toHaveURL(/schedules\/new$/);
});

test('a location takes pasted coordinates, and keeps what was typed after a mistake', async ({
  page,
  company,
}) => {
  await signInAs(page, company.owner);
  await page.goto('/app/locations');
  await press(page, 'Add location');
  await field(page, 'Name').fill('Godown');
  await field(page, 'Address').fill('Plot 14, Korangi Industrial Area');
  await field(page, 'Coordinates').fill('https://maps.example/Xy12abc');
  await field(page, 'Radius').fill('20');
  await press(page, 'Save');
  await expect(shown(page, /This link holds no coordinates/)).toBeVisible();
  await expect(shown(page, 'Enter a radius from 50 to 2,000 m.')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Godown');

  await field(page, 'Coordinates').fill(`24°51'00"N 67°07'30"E`);
  await field(page, 'Radius').fill('۳۰۰');
  await inspect(page, 'location-form');
  await press(page, 'Save');
  await expect(shown(page, 'Plot 14, Korangi Industrial Area')).toBeVisible();
  await inspect(page, 'locations');
  expect((await company.admin.call(listLocations)).items[0]).toMatchObject({
    name: 'Godown',
    lat: 24.85,
    lng: 67.125,
    radiusM: 300,
  });
});

test('a location in use is archived, and can be restored', async ({ page, company }) => {
  await hire(company);
  await page.setViewportSize(DESKTOP);
  await signInAs(page, company.owner);
  await page.goto('/app/locations');
  await press(page, 'Open Shop');
  await press(page, 'Remove location');
  await press(page, 'Remove');
  await expect(page.getByRole('row', { name: 'Shop' })).toContainText('Archived');
  await inspect(page, 'locations');
  await press(page, 'Open Shop');
  await press(page, 'Restore');
  await expect(page.getByRole('button', { name: 'Remove location' })).toBeVisible();
});
