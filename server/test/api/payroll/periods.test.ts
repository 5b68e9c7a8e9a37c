import { listAuditEntries } from '@paband/core/api/audit';
import { deactivateEmployee, updateEmployee } from '@paband/core/api/employees';
import { addPayLine, listPayLines, removePayLine } from '@paband/core/api/pay-lines';
import { getPayrollRules, listPayPeriods, savePayrollRules } from '@paband/core/api/payroll';
import { expect, test } from 'vitest';
import { hire, sampleCompany } from '../../../../dev/sample-company';
import { refusal } from '../../support/refusal';
import { useTestServer } from '../../support/test-server';
import { faultyFields } from '../schedules/support';
import { addLine, finalize, issued, NOVEMBER, preview, setRules } from './support';

const server = useTestServer();
const UNTRACKED = { trackedFrom: '2026-12-14' };

test('the rules start at their defaults, refuse bad values, and log what changed', async () => {
  const company = await sampleCompany(server.api);
  const { admin } = company;
  const defaults = await admin.call(getPayrollRules);
  expect(defaults).toMatchObject({
    basisDays: 'calendar',
    latePolicy: 'none',
    absenceDeduct: true,
    otMultiplier: 2,
    cutoffDay: 1,
  });

  const body = { ...defaults, basisDays: 'weekly', otMultiplier: 3.1, cutoffDay: 29 };
  expect(faultyFields(await admin.send(savePayrollRules, { body })).sort()).toEqual([
    'basisDays',
    'cutoffDay',
    'otMultiplier',
  ]);

  await setRules(company, {});
  await setRules(company, { otMultiplier: '۱.۵' });
  expect(await admin.call(getPayrollRules)).toEqual({ ...defaults, otMultiplier: 1.5 });
  const log = await admin.call(listAuditEntries, { query: { action: 'payroll_rules_changed' } });
  expect(log.items).toMatchObject([
    { changes: [{ field: 'otMultiplier', before: 2, after: 1.5 }] },
  ]);
});

test('each date is paid once, in whatever order periods are finalized and the cutoff moves', async () => {
  const company = await sampleCompany(server.api);
  await hire(company, UNTRACKED);
  await finalize(company);
  await setRules(company, { cutoffDay: 26 });
  await finalize(company, { month: '2026-09' });
  await finalize(company, { month: '2026-10' });
  await preview(company, '2026-12');
  server.clock.set('2026-12-26T00:00');

  const { items } = await company.admin.call(listPayPeriods);
  expect(
    items.map(({ month, start, end, status }) => `${month} ${start} ${end} ${status}`),
  ).toEqual([
    '2027-01 2026-12-26 2027-01-25 open',
    '2026-12 2026-12-01 2026-12-25 previewed',
    '2026-11 2026-11-01 2026-11-30 finalized',
    '2026-10 2026-09-26 2026-10-31 finalized',
    '2026-09 2026-08-26 2026-09-25 finalized',
  ]);
  expect(await issued(company, '2026-10')).toMatchObject([
    { periodId: items[3]!.id, rateDays: 30, basePaisa: 7_200_000 },
  ]);
});

test('a raise applies from the period that it names', async () => {
  const company = await sampleCompany(server.api);
  const { id } = await hire(company, UNTRACKED);
  await company.admin.call(updateEmployee, {
    params: { id },
    body: { monthlySalaryPaisa: 7_000_000, salaryFrom: NOVEMBER },
  });
  expect((await preview(company, '2026-10')).items).toMatchObject([{ netPaisa: 6_000_000 }]);
  expect((await preview(company)).items).toMatchObject([{ netPaisa: 7_000_000 }]);

  await company.admin.call(updateEmployee, {
    params: { id },
    body: { monthlySalaryPaisa: 7_000_000, salaryFrom: '2026-10' },
  });
  expect((await preview(company, '2026-10')).items).toMatchObject([{ netPaisa: 7_000_000 }]);
});

test('a leaver gets a last payslip, and a later one only for arrears', async () => {
  const company = await sampleCompany(server.api);
  async function leaver(name: string, leftOn: string) {
    const { id } = await hire(company, { ...UNTRACKED, name });
    return company.admin.call(deactivateEmployee, { params: { id }, body: { leftOn } });
  }
  await leaver('Asif', '2026-11-10');
  await leaver('Babar', '2026-10-31');
  await addLine(company, await leaver('Chand', '2026-10-31'), 'Arrears for October', 150_000);
  await hire(company, { ...UNTRACKED, name: 'Daud', joinedOn: '2026-12-01' });

  await finalize(company);
  expect(await issued(company)).toMatchObject([
    { employeeName: 'Asif', netPaisa: 2_000_000 },
    { employeeName: 'Chand', basePaisa: 0, netPaisa: 150_000 },
  ]);
});

test('one-off lines change the net until the period is finalized', async () => {
  const company = await sampleCompany(server.api);
  const { admin } = company;
  const worker = await hire(company, UNTRACKED);
  const bonus = await addLine(company, worker, 'Eid bonus', 300_000);
  server.clock.advance(1000);
  const advance = await addLine(company, worker, 'Advance', -500_000);
  await admin.call(removePayLine, { params: await addLine(company, worker, 'Mistake', 100) });
  expect(await admin.call(addPayLine, { body: bonus })).toEqual(bonus);
  expect(await admin.send(addPayLine, { body: { ...bonus, amountPaisa: 100 } })).toMatchObject(
    refusal(409, 'line_saved_already'),
  );
  for (const amountPaisa of [0, 150, 1e13, 'much']) {
    expect(faultyFields(await admin.send(addPayLine, { body: { ...bonus, amountPaisa } }))).toEqual(
      ['amountPaisa'],
    );
  }
  expect((await admin.call(listPayLines, { query: { month: NOVEMBER } })).items).toEqual([
    bonus,
    advance,
  ]);

  await finalize(company);
  expect(await issued(company)).toMatchObject([
    {
      oneOffPaisa: -200_000,
      netPaisa: 5_800_000,
      lines: [{ kind: 'base' }, { label: 'Eid bonus' }, { label: 'Advance' }],
    },
  ]);
  expect(await admin.send(addPayLine, { body: bonus })).toMatchObject(
    refusal(409, 'period_locked'),
  );
  expect(await admin.send(removePayLine, { params: advance })).toMatchObject(
    refusal(409, 'period_locked'),
  );
  const actions = (await admin.call(listAuditEntries)).items.map(entry => entry.action);
  expect(actions.filter(action => action.startsWith('pay')).sort()).toEqual([
    ...Array(3).fill('pay_line_added'),
    'pay_line_removed',
    'payroll_finalized',
  ]);
});
