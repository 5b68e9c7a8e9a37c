import { expect } from '@playwright/test';
import { TEST_PASSWORD } from '../dev/sample-company';
import { lacksSharedData } from '../dev/shared-data';
import {
  expectState,
  expectToast,
  ownPhotos,
  SHIFT_HOURS,
  signOut,
  standAt,
  takePhoto,
  test,
} from './support/clock';
import { field, press, shown } from './support/controls';
import { expectSignedIn, submitSignIn } from './support/sign-in';

test('by the screens alone: from signing up to a face-checked clock-in on the board', async ({
  page,
  context,
  camera,
}) => {
  test.skip(lacksSharedData('faces'), 'needs ../shared/faces');
  const email = `${crypto.randomUUID()}@example.com`;
  const photos = ownPhotos();
  async function openStep(stepsDone: number, name: string) {
    await page.goto('/app/');
    await expect(shown(page, `${stepsDone}/4 steps done`)).toBeVisible();
    await page.getByRole('button', { name }).click();
  }

  await test.step('the owner signs up', async () => {
    await page.goto('/');
    await press(page, 'Sign up a company');
    await field(page, 'Company name').fill('Chenab Mills');
    await field(page, 'Your name').fill('Sana Malik');
    await field(page, 'E-mail').fill(email);
    await field(page, 'Password').fill(TEST_PASSWORD);
    await press(page, 'Create company');
    await expectSignedIn(page);
  });

  await test.step('adds a location and a schedule', async () => {
    await openStep(0, 'Add a location');
    await page.getByRole('button', { name: 'Add location' }).first().click();
    await field(page, 'Name').fill('Mill gate');
    await press(page, 'Use my position');
    await expect(field(page, 'Coordinates')).toHaveValue('31.52, 74.35');
    await press(page, 'Save');
    await expect(shown(page, 'Mill gate')).toBeVisible();

    await openStep(1, 'Add a schedule');
    await page.getByRole('button', { name: 'Add schedule' }).first().click();
    await field(page, 'Name').fill('First shift');
    await field(page, 'Starts').fill(SHIFT_HOURS.start);
    await field(page, 'Ends').fill(SHIFT_HOURS.end);
    await press(page, 'Save');
    await expect(shown(page, 'First shift')).toBeVisible();
  });

  const inviteCode = await test.step('adds an employee and enrolls his face', async () => {
    await openStep(2, 'Add employees');
    await page.getByRole('button', { name: 'Add employee', exact: true }).first().click();
    await field(page, 'Name').fill('Imran Butt');
    await field(page, 'Employee code').fill('E-01');
    await field(page, 'CNIC').fill('35202-1234567-1');
    await field(page, 'Mobile number').fill('0301 7654321');
    await field(page, 'Verification').selectOption('face');
    await field(page, 'Monthly salary').fill('60,000');
    await page.getByRole('radio', { name: 'Already' }).click();
    await press(page, 'Save');
    const code = await shown(page, /^[A-Z\d]{4}-[A-Z\d]{4}$/).innerText();

    await page.getByRole('button', { name: 'Enroll face' }).click();
    await page.getByRole('checkbox', { name: 'agrees' }).click();
    await press(page, 'Open the camera');
    for (const photo of photos.slice(0, 3)) await takePhoto(page, camera, photo);
    await press(page, 'Save enrollment');
    await expect(shown(page, 'Face enrolled')).toBeVisible();
    await signOut(page);
    return code;
  });

  await test.step('he accepts the invite and clocks in', async () => {
    await standAt(context, 80);
    await camera.show(photos[3]);
    await press(page, 'I have an invite code');
    await field(page, 'Invite code').fill(inviteCode);
    await field(page, 'New password').fill(TEST_PASSWORD);
    await press(page, 'Continue');
    await expect(shown(page, 'At Mill gate')).toBeVisible();
    await press(page, 'Clock in');
    await expectToast(page, 'Clocked in at');
    await expectState(page, 'In');
    await expect(page.getByRole('button', { name: 'Pending' })).toBeHidden();
    await signOut(page);
  });

  await test.step('the owner sees it on the board', async () => {
    await submitSignIn(page, { email });
    await expect(page.getByRole('heading', { level: 1, name: 'Setup' })).toBeVisible();
    await page.getByRole('navigation').getByText('Board').click();
    const punches = page.getByRole('list', { name: 'Punches' }).getByRole('listitem');
    await expect(punches).toHaveCount(1);
    for (const fact of ['Imran Butt', 'Clock in', 'Passed', '80 m'])
      await expect(punches).toContainText(fact);
  });
});
