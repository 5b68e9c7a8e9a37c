import { readFileSync } from 'node:fs';
import { enterPunch, listCorrections, rejectCorrection } from '@paband/core/api/corrections';
import { savePayrollRules } from '@paband/core/api/payroll';
import { DEFAULT_PAYROLL_RULE } from '@paband/core/payroll/model';
import { instantAt, toIso } from '@paband/core/time/dates';
import { expect } from '@playwright/test';
import type { DayCase } from '../core/test/support/cases';
import { hire, sampleCompany } from '../dev/sample-company';
import { hireForCase } from '../server/test/api/timesheet/worked-case';
import { dayCard, daysAgo, handIn, OUTSIDE } from './support/attendance';
import { expectState, expectToast, signOut, storedPunches } from './support/clock';
import { field, press, shown } from './support/controls';
import { DESKTOP, test as base } from './support/fixtures';
import { inspect } from './support/inspect';
import { signInAs } from './support/sign-in';

/** Works 09:00 to 18:00 every day, in a pay period that began over a week ago. */
const test = base.extend({
  async company({ api }, use) {
    const company = await sampleCompany(api, { weekdays: [0, 1, 2, 3, 4, 5, 6] });
    const cutoffDay = Math.min(28, Number(daysAgo(8).slice(8)));
    await company.admin.call(savePayrollRules, { body: { ...DEFAULT_PAYROLL_RULE, cutoffDay } });
    await use(company);
  },
});

test('in at 09:25 and out at 18:30 is 485 min worked, 15 late and 5 overtime', async ({
  page,
  company,
}) => {
  const date = daysAgo(1);
  const worker = await hire(company);
  await page.clock.setSystemTime(instantAt(date, '09:20'));
  await signInAs(page, worker);
  for (const [time, button, state] of [
    ['09:25', 'Clock in', 'In'],
    ['18:30', 'Clock out', 'Out'],
  ] as const) {
    await page.clock.setSystemTime(instantAt(date, time));
    await press(page, button);
    await expectState(page, state);
  }
  await expect
    .poll(() => storedPunches(company, worker))
    .toMatchObject([{ syncState: 'synced' }, { syncState: 'synced' }]);

  await page.getByRole('link', { name: 'Timesheet' }).click();
  await expect(dayCard(page, date)).toContainText(
    /In 9:25 am.*Out 6:30 pm.*Worked 8h 5m.*Late 15m.*Overtime 5m/,
  );
  await inspect(page, 'timesheet');
  await dayCard(page, date).getByText('Present').click();
  await expect(shown(page, '8h 5m (485 min)')).toBeVisible();
});

test('a manager approves a requested 18:00 out, and the day shows 480 min', async ({
  page,
  company,
}) => {
  const date = daysAgo(2);
  const manager = await hire(company, { role: 'manager' });
  const worker = await hire(company, { name: 'Asma Bibi', managerId: manager.id });
  await handIn(worker, 'in', instantAt(date, '09:00'));

  await signInAs(page, worker);
  await page.goto('/app/timesheet');
  await dayCard(page, date).getByText('Incomplete').click();
  await expect(page.getByRole('radio', { name: 'Clock out' })).toBeChecked();
  await field(page, 'Time').fill('18:00');
  await press(page, 'Send request');
  await expect(shown(page, 'Fill this in.')).toBeVisible();
  await inspect(page, 'correction-form');
  await field(page, 'Reason').fill('My phone died');
  await press(page, 'Send request');
  await expect(dayCard(page, date)).toContainText('Request waiting');
  await expect.poll(async () => (await manager.api.call(listCorrections)).items).toHaveLength(1);
  await signOut(page);

  await signInAs(page, manager);
  await page.getByRole('link', { name: 'Board' }).click();
  await press(page, '1 correction request');
  await shown(page, 'My phone died').click();
  await expect(page.getByRole('group', { name: 'Now' })).toContainText(/Incomplete.*Worked0m/);
  await expect(page.getByRole('group', { name: 'If approved' })).toContainText(
    /Clock out · 6:00 pmNew.*480 min/,
  );
  await inspect(page, 'correction-preview');
  await press(page, 'Approve');
  await expect(shown(page, 'No requests waiting')).toBeVisible();

  await page.getByRole('radio', { name: 'Approved' }).click();
  await shown(page, 'My phone died').click();
  await press(page, 'Open this day in the timesheet');
  await expect(page.getByRole('dialog')).toContainText(/8h \(480 min\).*Correction: My phone died/);
  expect((await storedPunches(company, worker))[1]).toMatchObject({
    source: 'correction',
    type: 'out',
    at: toIso(instantAt(date, '18:00')),
  });
});

test('with no signal the timesheet opens and takes requests, whose answers it later shows', async ({
  page,
  context,
  company,
}) => {
  const [missed, blocked] = [daysAgo(3), daysAgo(2)];
  const worker = await hire(company);
  await handIn(worker, 'in', instantAt(blocked, '09:00'));
  await handIn(worker, 'out', instantAt(blocked, '18:00'), OUTSIDE);
  await signInAs(page, worker);
  await page.goto('/app/timesheet');
  await expect(dayCard(page, blocked)).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.reload();

  await expect(dayCard(page, blocked)).toContainText('Rejected: outside work location');
  await press(page, 'Ask for it to count');
  await expectToast(page, 'Saved on this device');
  await expect(dayCard(page, blocked)).toContainText('Request waiting');
  await expect(shown(page, 'Ask for it to count')).toBeHidden();

  await dayCard(page, missed).getByText('Absent').click();
  await field(page, 'Reason').fill('Sent to the depot');
  await field(page, 'Date').fill(daysAgo(-2));
  await press(page, 'Send request');
  await expect(shown(page, 'That time has not come yet.')).toBeVisible();
  await field(page, 'Date').fill(missed);
  await press(page, 'Send request');
  await expect(dayCard(page, missed)).toContainText('Request waiting');

  await press(page, 'Previous');
  await expect(shown(page, 'This needs a connection')).toBeVisible();
  await press(page, 'Current period');
  const filed = async () =>
    (await company.admin.call(listCorrections, { query: { status: 'pending' } })).items;
  expect(await filed()).toEqual([]);

  await context.setOffline(false);
  await expect.poll(filed).toMatchObject([
    { date: blocked, requestedType: 'out', replacesPunchId: expect.any(String) },
    {
      date: missed,
      requestedAt: toIso(instantAt(missed, '09:00')),
      until: toIso(instantAt(missed, '18:00')),
    },
  ]);
  await company.admin.call(rejectCorrection, {
    params: (await filed())[1],
    body: { reviewNote: 'The depot was shut' },
  });
  await page.reload();
  await expect(dayCard(page, missed)).toContainText(/Request rejected.*Answer: The depot was shut/);
  await inspect(page, 'timesheet-outcomes');
});

const CASES: DayCase[] = JSON.parse(
  readFileSync(new URL('../core/test/fixtures/days.json', import.meta.url), 'utf8'),
);
const NIGHT_CASES = CASES.filter(({ name }) => /night/.test(name));
const STATUS_WORDS = { present: 'Present', absent: 'Absent', off: 'Day off' };
const inHours = (minutes: number) =>
  [minutes >= 60 && `${Math.floor(minutes / 60)}h`, minutes % 60 && `${minutes % 60}m`]
    .filter(Boolean)
    .join(' ');

test("the worked night shifts fall on Pakistan's dates in a browser in New Zealand", async ({
  page,
  api,
}) => {
  const company = await sampleCompany(api);
  await page.setViewportSize(DESKTOP);
  await signInAs(page, company.owner);
  const cells = (day: number) => page.getByRole('row', { name: `, ${day} Nov` }).getByRole('cell');
  const spans: string[] = [];

  for (const worked of NIGHT_CASES) {
    const worker = await hireForCase(company, worked);
    for (const [type, time] of worked.punches.map(text => text.split(' '))) {
      await company.admin.call(enterPunch, {
        body: { employeeId: worker.id, type, at: `${time}+05:00`, reason: 'From the register' },
      });
    }
    await page.goto(`/app/employees/${worker.id}/timesheet?period=2026-11-01`);
    for (const [date, { status, workedMin, lateMin, otMin }] of Object.entries(
      worked.expect.days,
    )) {
      const row = cells(Number(date.slice(8)));
      await expect(row, worked.name).toHaveText([
        /Nov/,
        /.*/,
        ...[workedMin, lateMin, otMin].map(inHours),
        new RegExp(`^${STATUS_WORDS[status]}`),
        '',
      ]);
      spans.push(await row.nth(1).innerText());
    }
  }
  expect(spans).toEqual(
    expect.arrayContaining([
      '9:55 pm – 6:05 am (Tue)',
      '12:20 am (Tue) – 6:00 am (Tue)',
      '11:50 pm (Mon) – 8:00 am',
    ]),
  );

  // The last case works nights on Monday the 2nd, so the small hours mean Tuesday.
  await page.getByRole('button', { name: 'Open Mon, 2 Nov' }).press('Enter');
  await field(page, 'Time').fill('00:20');
  await expect(field(page, 'Date')).toHaveValue('2026-11-03');
  await inspect(page, 'enter-punch');
  await field(page, 'Reason').fill('Kiosk was off');
  await page.keyboard.press('Enter');
  await expect(cells(2)).toContainText(['12:20 am (Tue) – 6:00 am (Tue)', '5h 10m', '2h 10m']);
  await inspect(page, 'employee-timesheet');
});
