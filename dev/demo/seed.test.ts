import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { signIn } from '@paband/core/api/auth';
import { listPayPeriods, previewPayroll } from '@paband/core/api/payroll';
import { listPunches } from '@paband/core/api/punches';
import { getReviewCounts } from '@paband/core/api/review';
import { addDays, HOUR, localDate } from '@paband/core/time/dates';
import { expect, onTestFinished, test } from 'vitest';
import { TEST_PASSWORD } from '../sample-company';
import { openBackstage } from './backstage';
import { LOGINS } from './cast';
import { seedDemo } from './seed';

test.each([
  ['minutes into a month, on a Sunday', '2026-03-01T00:10'],
  ['in the first shift of the shortest open period', '2026-12-07T06:20'],
])('the demo has a paid month and a live one %s', async (_when, time) => {
  const present = Date.parse(`${time}+05:00`);
  const folder = mkdtempSync(path.join(tmpdir(), 'paband-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  await seedDemo(folder, present);
  const stage = await openBackstage(folder, present);
  onTestFinished(stage.close);
  const login = { email: LOGINS.owner, password: TEST_PASSWORD };
  const admin = await stage.lasting(await stage.api.call(signIn, { body: login }));

  const { items: periods } = await admin.call(listPayPeriods);
  expect(periods.map(period => period.status)).toEqual(['open', 'finalized']);
  const [live, paid] = await Promise.all(
    periods.map(({ month }) => admin.call(previewPayroll, { body: { month } })),
  );
  expect(paid.items).toHaveLength(24);
  for (const line of ['lateDeductPaisa', 'absenceDeductPaisa', 'otPaisa']) {
    expect(
      paid.items.some(payslip => payslip[line] > 0),
      line,
    ).toBe(true);
  }
  expect(Math.max(...paid.items.map(payslip => payslip.absentDays))).toBeLessThanOrEqual(3);
  expect(live.warnings.map(warning => warning.code)).toEqual(
    expect.arrayContaining(['correction_pending', 'punch_in_review', 'day_to_check']),
  );
  expect(await admin.call(getReviewCounts)).toEqual({ punches: 4, corrections: 2 });

  const query = { from: addDays(localDate(present), -1), to: localDate(present), limit: 200 };
  const { items: punches } = await admin.call(listPunches, { query });
  const sinceLast = present - Math.max(...punches.map(punch => Date.parse(punch.at)));
  expect(sinceLast).toBeGreaterThanOrEqual(0);
  expect(sinceLast).toBeLessThan(9 * HOUR);
});
