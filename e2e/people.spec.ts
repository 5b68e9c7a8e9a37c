import { acceptInvite } from '@paband/core/api/auth';
import { getEmployee, listEmployees } from '@paband/core/api/employees';
import { expect, type Page } from '@playwright/test';
import { hire, TEST_PASSWORD } from '../dev/sample-company';
import { field, press, shown } from './support/controls';
import { DESKTOP, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { signInAs } from './support/sign-in';

const INVITE_CODE = /^[A-Z\d]{4}-[A-Z\d]{4}$/;

async function chooseFile(page: Page, button: string, text: string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('a CNIC of 12 digits is refused, and once fixed an invite code is shown', async ({
  page,
  context,
  company,
  api,
}) => {
  await signInAs(page, company.owner);
  await page.goto('/app/employees/new');
  await field(page, 'Name').fill('Ayesha Khan');
  await field(page, 'Employee code').fill('E-01');
  await field(page, 'CNIC').fill('352021234567');
  await field(page, 'Mobile number').fill('0300 1234567');
  await field(page, 'Verification').selectOption('face');
  await field(page, 'Monthly salary').fill('60,000');
  await press(page, 'Save');
  await expect(shown(page, 'A CNIC has 13 digits.')).toBeVisible();
  await inspect(page, 'employee-form');

  await field(page, 'CNIC').fill('35202-1234567-1');
  await page.getByRole('radio', { name: 'Newly joining' }).click();
  await press(page, 'Save');
  await expect(shown(page, 'Fill this in.')).toBeVisible();
  await inspect(page, 'employee-form-dates');
  await field(page, 'Joining date').fill('2026-11-02');
  await press(page, 'Save');
  const code = await shown(page, INVITE_CODE).textContent();
  await expect(shown(page, 'Needed before they can clock in')).toBeVisible();
  await inspect(page, 'employee-added');
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await press(page, 'Copy the invite');
  await expect.poll(() => page.evaluate('navigator.clipboard.readText()')).toContain(code);

  await press(page, 'Done');
  await expect(shown(page, 'Face not enrolled')).toBeVisible();
  await inspect(page, 'employees');
  await api.call(acceptInvite, { body: { code, password: TEST_PASSWORD } });
  expect((await company.admin.call(listEmployees)).items).toMatchObject([
    {
      cnic: '3520212345671',
      monthlySalaryPaisa: 6_000_000,
      joinedOn: '2026-11-02',
      inviteAccepted: true,
    },
  ]);
});

test('an admin finds someone, gives them a manager and a raise, then deactivates them', async ({
  page,
  company,
}) => {
  const manager = await hire(company, { name: 'Sana Malik', role: 'manager' });
  const worker = await hire(company, {
    name: 'Bilal <b>Ahmed</b>',
    email: 'bilal@example.com',
    verify: 'face_voice',
  });
  await page.setViewportSize(DESKTOP);
  await signInAs(page, company.owner);
  await page.goto('/app/employees');
  await expect(shown(page, manager.name)).toBeVisible();
  await inspect(page, 'employees');
  await field(page, 'Name, code or mobile').fill('bilal');
  await expect(shown(page, manager.name)).toHaveCount(0);
  await press(page, `Open ${worker.name}`);

  await press(page, 'Edit');
  await field(page, 'E-mail').clear();
  await press(page, 'Manager: No manager');
  const choice = page.getByRole('radio', { name: manager.name });
  await expect(choice).toBeVisible();
  await inspect(page, 'employee-picker');
  await choice.click();
  await expect(field(page, 'New salary applies from')).toBeAttached();
  await field(page, 'Monthly salary').fill('75000');
  await inspect(page, 'employee-form');
  await press(page, 'Save');
  await expect(shown(page, /Rs\s75,000/)).toBeVisible();
  await inspect(page, 'employee');

  await page.getByRole('button', { name: 'New invite code' }).click();
  await press(page, 'Make a new code');
  await expect(shown(page, INVITE_CODE)).toBeVisible();
  await press(page, 'Done');

  await press(page, 'Deactivate');
  await inspect(page, 'deactivate');
  await page.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();
  await expect(page.getByRole('button', { name: 'Reactivate' })).toBeVisible();
  expect(await company.admin.call(getEmployee, { params: worker })).toMatchObject({
    managerId: manager.id,
    email: null,
    status: 'inactive',
  });
});

test('an import names its errors, previews the fixed file, and hands out codes', async ({
  page,
  company,
}) => {
  const staff = [
    'Staff list',
    'Name;Code;CNIC;Mobile;Location;Schedule;Salary;Joined on;Verify;Father name',
    'عائشہ خان;1;35202-1234567-2;3001234567;shop;day shift;Rs 1,50,000;25/03/2024;face;',
    '=Bilal;2;3.52021E+12;0321 7654321;Shop;Day shift;45000;;;',
  ].join('\r\n');
  await page.setViewportSize(DESKTOP);
  await signInAs(page, company.owner);
  await page.goto('/app/employees');
  await press(page, 'Import');
  const [template] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Download the template'),
  ]);
  expect(template.suggestedFilename()).toBe('employees.xlsx');
  await inspect(page, 'import');

  await chooseFile(page, 'Choose a file', staff);
  await expect(page.getByRole('row', { name: 'Row 4' })).toContainText('Excel turned this');
  await inspect(page, 'import-errors');

  await chooseFile(page, 'Choose another file', staff.replace('3.52021E+12', '3520276543219'));
  await expect(page.getByRole('row', { name: 'عائشہ خان' })).toContainText('0300-1234567');
  await inspect(page, 'import-preview');
  expect((await company.admin.call(listEmployees)).items).toEqual([]);

  await press(page, 'Add 2 employees');
  await expect(shown(page, INVITE_CODE)).toHaveCount(2);
  await inspect(page, 'import-done');
  await press(page, 'Download invite codes');
  const [codes] = await Promise.all([page.waitForEvent('download'), press(page, 'Make new codes')]);
  expect(codes.suggestedFilename()).toBe('invite-codes.xlsx');
  await expect(shown(page, INVITE_CODE)).toHaveCount(0);
  await press(page, 'Done');
  await expect(page.getByRole('button', { name: 'Open =Bilal' })).toBeVisible();
});
