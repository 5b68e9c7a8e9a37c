import { enterPunch, listCorrections } from '@paband/core/api/corrections';
import { addPayLine } from '@paband/core/api/pay-lines';
import { finalizePayroll, getPayrollRules } from '@paband/core/api/payroll';
import { listPayslips } from '@paband/core/api/payslips';
import { regularPeriod } from '@paband/core/payroll/periods';
import { datesIn, weekdayOf } from '@paband/core/time/dates';
import { expect } from '@playwright/test';
import { hire, type SampleCompany } from '../dev/sample-company';
import { pdfPages } from '../server/test/pdf/read-pdf';
import { download, field, press, shown } from './support/controls';
import { DESKTOP, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { signInAs } from './support/sign-in';

const MONTH = '2026-11';
const NAME = '=Ayesha <b>Khan</b>';

/** Earns Rs 60,000, is absent on 3 and 4 November, and does not clock out on the 30th. */
async function workedNovember(company: SampleCompany) {
  const worker = await hire(company, { name: NAME, code: 'RT-014' });
  for (const date of datesIn(regularPeriod(MONTH, 1))) {
    if (weekdayOf(date) === 0 || ['2026-11-03', '2026-11-04'].includes(date)) continue;
    const until = date === '2026-11-30' ? null : `${date}T18:00+05:00`;
    await company.admin.call(enterPunch, {
      body: {
        employeeId: worker.id,
        type: 'in',
        at: `${date}T09:00+05:00`,
        until,
        reason: 'From the register',
      },
    });
  }
  return worker;
}

test('two absent days cost Rs 4,000, and the owner closes the month', async ({ page, company }) => {
  const worker = await workedNovember(company);
  await page.setViewportSize(DESKTOP);
  await signInAs(page, company.owner);

  await page.goto('/app/payroll/rules');
  await field(page, 'Cutoff day').fill('29');
  await press(page, 'Save');
  await expect(shown(page, 'Enter a day from 1 to 28.')).toBeVisible();
  await field(page, 'Cutoff day').fill('26');
  await expect(shown(page, /^26 \w+( \d+)? – 25 \w+ \d+$/)).toHaveCount(3);
  await inspect(page, 'payroll-rules');
  await field(page, 'Cutoff day').fill('1');
  await field(page, 'Overtime multiplier').fill('1.5');
  await press(page, 'Save');
  await expect(shown(page, 'Saved')).toBeVisible();
  expect(await company.admin.call(getPayrollRules)).toMatchObject({
    basisDays: 'calendar',
    absenceDeduct: true,
    otMultiplier: 1.5,
  });

  await page.goto('/app/payroll?month=2026-12');
  await press(page, 'Previous');
  const row = page
    .getByRole('table', { name: 'Payslips' })
    .getByRole('row')
    .filter({ hasText: NAME });
  await expect(row.getByRole('cell').nth(2)).toHaveText('-Rs 4,000');
  await expect(row).toContainText('Rs 56,000');
  await inspect(page, 'payroll-preview');

  await page.getByRole('radio', { name: 'Warnings' }).click();
  await shown(page, 'No clock-out').click();
  await expect(page.getByRole('dialog', { name: /30 Nov/ })).toContainText(
    'A clock-out is missing',
  );
  await page.goBack();
  await page.getByRole('radio', { name: 'Payslips' }).click();

  await press(page, `Open ${NAME}`);
  await press(page, 'Add a one-off line');
  await page.getByRole('radio', { name: 'Deduction' }).click();
  await field(page, 'Label').fill('Advance');
  await field(page, 'Amount').fill('5,000');
  await inspect(page, 'payroll-line');
  await press(page, 'Save');
  await expect(page.getByRole('dialog', { name: NAME })).toContainText('Rs 51,000');
  await page.keyboard.press('Escape');

  async function confirmFinalizing() {
    await page.getByRole('checkbox', { name: 'Finalize despite 1 warning' }).click();
    await press(page, 'Finalize');
  }
  await press(page, 'Finalize payroll');
  await inspect(page, 'payroll-finalize');
  await company.admin.call(addPayLine, {
    body: { month: MONTH, employeeId: worker.id, label: 'Bonus', amountPaisa: 100_000 },
  });
  await confirmFinalizing();
  await expect(shown(page, /figures have changed/)).toBeVisible();
  await expect(row).toContainText('Rs 52,000');
  await press(page, 'Finalize payroll');
  await confirmFinalizing();

  expect(await pdfPages(await download(page, 'Print all payslips'))).toEqual([
    expect.stringContaining('Net pay Rs 52,000'),
  ]);
  await press(page, 'Export');
  expect(String(await download(page, 'Salary sheet as CSV'))).toContain(
    `RT-014,'${NAME},60000,60000,4000`,
  );
  await inspect(page, 'payroll-export');
});

test('a correction in a finalized period is refused, and the payslip appears', async ({
  page,
  company,
}) => {
  await signInAs(page, await workedNovember(company));
  await page.goto('/app/payslips');
  await expect(shown(page, 'No finalized payroll')).toBeVisible();
  await inspect(page, 'payslips-empty');

  await page.goto('/app/timesheet?date=2026-11-30');
  await field(page, 'Reason').fill('I forgot to clock out');
  await company.admin.call(finalizePayroll, { body: { month: MONTH, acknowledgeWarnings: true } });
  await press(page, 'Send request');
  await expect(shown(page, /period locked/i).first()).toBeVisible();
  expect((await company.admin.call(listCorrections)).items).toEqual([]);

  await page.goto('/app/payslips');
  await page.getByRole('button', { name: /November 2026.*Rs 56,000/ }).click();
  await expect(shown(page, '2 days × Rs 2,000')).toBeVisible();
  await inspect(page, 'payslip');
  await press(page, 'Open PDF');
  expect(await pdfPages(await download(page, 'Save or share'))).toEqual([
    expect.stringContaining(NAME),
  ]);
});

test('a manager sees their team’s days on screen, but not their pay', async ({ page, company }) => {
  const manager = await hire(company, {
    role: 'manager',
    monthlySalaryPaisa: 9_000_000,
    trackedFrom: '2026-12-01',
  });
  const member = await hire(company, {
    name: 'Asif',
    managerId: manager.id,
    trackedFrom: '2026-12-01',
  });
  await company.admin.call(finalizePayroll, { body: { month: MONTH, acknowledgeWarnings: true } });
  const { items } = await member.api.call(listPayslips);
  await signInAs(page, manager);

  await page.goto(`/app/employees/${member.id}/timesheet`);
  await expect(page.getByRole('list', { name: 'Days' })).toBeVisible();
  await page.goto(`/app/employees/${member.id}`);
  await expect(shown(page, 'Day shift')).toBeVisible();
  await expect(page.getByText(/60,000|CNIC/)).toHaveCount(0);
  await page.goto(`/app/payslips/${items[0]!.id}`);
  await expect(shown(page, 'You are not allowed to do this.')).toBeVisible();
  await page.goto('/app/payslips');
  await expect(page.getByRole('list', { name: 'My payslips' }).getByRole('listitem')).toHaveText([
    /Rs 90,000/,
  ]);
});
