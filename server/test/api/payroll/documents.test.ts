import { deleteCompany, exportCompany, updateCompany } from '@paband/core/api/company';
import { getEmployee } from '@paband/core/api/employees';
import { addPayLine, removePayLine } from '@paband/core/api/pay-lines';
import { exportAttendanceSheet, exportSalarySheet, printPayroll } from '@paband/core/api/payroll';
import { getPayslip, listPayslips, printPayslip } from '@paband/core/api/payslips';
import { getTimesheet } from '@paband/core/api/timesheet';
import { parse } from 'csv-parse/sync';
import { range } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { beforeAll, expect, test } from 'vitest';
import { hire, sampleCompany, TEST_PASSWORD } from '../../../../dev/sample-company';
import { copyFonts } from '../../../../scripts/build/fonts';
import { payrollRoutes } from '../../../src/payroll/routes';
import { pdfPages } from '../../pdf/read-pdf';
import { useTestServer } from '../../support/test-server';
import { workplace } from '../punches/punching';
import { addLine, enter, finalize, issued, NOVEMBER, preview, setRules } from './support';

const server = useTestServer();
beforeAll(() => copyFonts(server.folder));

const params = { month: NOVEMBER };
const csvRows = (bytes: Buffer) =>
  parse<Record<string, string>>(bytes, { bom: true, columns: true });

test('a manager gets their team’s attendance, and no payslip, salary or CNIC', async () => {
  const company = await sampleCompany(server.api);
  const m = await hire(company, { name: 'M', role: 'manager' });
  const a = await hire(company, { name: 'A', managerId: m.id });
  const b = await hire(company, { name: 'B' });
  await finalize(company);
  const [ofA, ofB, ofM] = await issued(company);
  const statusOf = async (...call: Parameters<typeof m.api.send>) =>
    (await m.api.send(...call)).status;

  const november = { from: '2026-11-01', to: '2026-11-30' };
  expect(await statusOf(getTimesheet, { query: { ...november, employeeId: a.id } })).toBe(200);
  expect(await statusOf(getTimesheet, { query: { ...november, employeeId: b.id } })).toBe(404);
  for (const endpoint of [getPayslip, printPayslip]) {
    expect(await statusOf(endpoint, { params: ofA })).toBe(403);
    expect(await statusOf(endpoint, { params: ofB })).toBe(404);
    expect(await statusOf(endpoint, { params: ofM })).toBe(200);
  }
  expect(await statusOf(listPayslips, { query: { employeeId: a.id } })).toBe(403);
  expect((await m.api.call(listPayslips)).items).toEqual([ofM]);
  expect((await a.api.call(listPayslips, { query: params })).items).toEqual([ofA]);
  for (const { endpoint } of payrollRoutes) {
    if (endpoint.path.startsWith('/payroll'))
      expect(await statusOf(endpoint, { params })).toBe(403);
  }
  const record = JSON.stringify(await m.api.call(getEmployee, { params: a }));
  expect(record).not.toMatch(new RegExp(`${a.cnic}|salary`, 'i'));
});

test('payslips are listed newest first, only once issued, and only in their own company', async () => {
  const { company, worker, phone } = await workplace(server);
  const line = await addLine(company, worker, 'Bonus', 100);
  const [payslip] = (await preview(company)).items;
  expect((await phone.send(getPayslip, { params: payslip })).status).toBe(404);
  for (const month of ['2026-10', NOVEMBER, '2026-09']) await finalize(company, { month });

  const first = await phone.call(listPayslips, { query: { limit: 2 } });
  const second = await phone.call(listPayslips, { query: { cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map(each => each.month)).toEqual([
    NOVEMBER,
    '2026-10',
    '2026-09',
  ]);

  const { admin: stranger } = await sampleCompany(server.api);
  expect((await stranger.call(listPayslips)).items).toEqual([]);
  for (const reply of [
    await stranger.send(getPayslip, { params: payslip }),
    await stranger.send(printPayroll, { params }),
    await stranger.send(addPayLine, { body: line }),
    await stranger.send(removePayLine, { params: line }),
  ]) {
    expect(reply.status).toBe(404);
  }
});

test('the sheets and the PDF hold the figures and their working', async () => {
  const { company, admin, worker, phone } = await workplace(server, 'none', {
    code: '007',
    name: 'Asif',
    trackedFrom: '2026-11-27',
  });
  await setRules(company, { latePolicy: 'per_minute', otMultiplier: 1.5 });
  await enter(company, worker, 'in 2026-11-30T09:25', 'out 2026-11-30T18:30');
  await addLine(company, worker, 'Advance', -500_000);
  const csv = { params, query: { format: 'csv' } };
  const draft = await admin.send(exportSalarySheet, csv);
  expect(draft.headers.get('content-disposition')).toContain('salaries-2026-11-draft.csv');
  await finalize(company);
  await admin.call(updateCompany, { body: { name: 'Renamed' } });

  expect(await admin.call(exportSalarySheet, csv)).toEqual(draft.body);
  expect((await readSheet(await admin.call(exportSalarySheet, { params })))[1]).toEqual([
    ...['007', 'Asif', 60_000, 60_000, 4000, 63, 31, -5000, 50_968],
    ...[0, 2, 1, 15, 485, 5, 'Advance: -Rs 5,000'],
  ]);
  expect(csvRows(draft.body as Buffer)).toMatchObject([
    { 'One-off total': '-5000', 'Net pay': '50968' },
  ]);
  expect(csvRows(await admin.call(exportAttendanceSheet, csv))).toMatchObject([
    {
      '2026-11-26': 'Not tracked',
      '2026-11-28': 'Absent',
      '2026-11-29': 'Off',
      '2026-11-30': '8:05',
      'Present days': '1',
      'Absent days': '2',
    },
  ]);

  const [page] = await pdfPages(
    await phone.call(printPayslip, { params: (await issued(company))[0] }),
  );
  for (const words of [
    'Ravi Textiles',
    '1 Nov 2026 – 30 Nov 2026',
    'Absence 2 days × Rs 2,000 -Rs 4,000',
    'Late 15 min × Rs 4.17 -Rs 63',
    'Overtime 5 min × Rs 4.17 × 1.5 Rs 31',
    'Advance -Rs 5,000',
    'Net pay Rs 50,968',
    'Rs 60,000 ÷ 30 days = Rs 2,000',
    'Rs 2,000 ÷ 480 min = Rs 4.17',
  ]) {
    expect(page).toContain(words);
  }
});

test('a payslip of many lines runs on to a second page, and explains a net of zero', async () => {
  const { company, admin, worker } = await workplace(server, 'none', { trackedFrom: '2026-12-01' });
  for (const i of range(13)) await addLine(company, worker, `Advance ${i}`, -500_000);
  await finalize(company);
  const pages = await pdfPages(await admin.call(printPayroll, { params }));
  expect(pages.join().match(/Advance \d+/g)).toHaveLength(13);
  expect(pages).toEqual([
    expect.stringContaining('Continued'),
    expect.stringMatching(/Net pay Rs 0.*exceed pay by Rs 5,000/),
  ]);
});

test('a name that is a formula, HTML or Urdu stays text in every export and PDF', async () => {
  const names = ['<b>Ali</b> & "Sons"', '=SUM(A1:A9)', 'محمد عبداللہ'];
  const company = await sampleCompany(server.api);
  for (const name of names) await addLine(company, await hire(company, { name }), name, 100);
  await finalize(company);

  for (const sheet of [exportSalarySheet, exportAttendanceSheet]) {
    const csv = csvRows(await company.admin.call(sheet, { params, query: { format: 'csv' } }));
    expect(csv.map(row => row.Name).sort()).toEqual([`'${names[1]}`, names[0], names[2]]);
    expect(csv.flatMap(Object.values).filter(cell => cell.startsWith('='))).toEqual([]);
    const xlsx = await company.admin.call(sheet, { params });
    expect(
      (await readSheet(xlsx))
        .slice(1)
        .map(row => row[1])
        .sort(),
    ).toEqual(names);
    expect(strFromU8(unzipSync(xlsx)['xl/worksheets/sheet1.xml']!)).not.toMatch(/<[fb]>/);
  }
  const pages = await pdfPages(await company.admin.call(printPayroll, { params }));
  expect(pages).toHaveLength(3);
  for (const name of names.slice(0, 2)) expect(pages.join()).toContain(name);
});

test('the company’s export holds its payroll, and deleting the company removes it', async () => {
  const { company, admin, worker, db } = await workplace(server);
  await setRules(company, {});
  await addLine(company, worker, 'Bonus', 100);
  await finalize(company);
  const files = unzipSync(await admin.call(exportCompany));
  await admin.call(deleteCompany, { body: { password: TEST_PASSWORD } });
  for (const table of ['payrollRules', 'payPeriods', 'payLines', 'payslips'] as const) {
    expect(JSON.parse(strFromU8(files[`records/${table}.json`]!))).toHaveLength(1);
    expect(await db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});
