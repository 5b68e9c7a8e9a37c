import { createAssignment } from '@paband/core/api/assignments';
import { listAuditEntries } from '@paband/core/api/audit';
import { updateEmployee } from '@paband/core/api/employees';
import { createHoliday } from '@paband/core/api/holidays';
import { exportAttendanceSheet } from '@paband/core/api/payroll';
import { updateSchedule } from '@paband/core/api/schedules';
import { range } from 'es-toolkit';
import { afterEach, expect, test, vi } from 'vitest';
import { hire, sampleCompany } from '../../../../dev/sample-company';
import { CompanyDb } from '../../../src/database/company-db';
import { refusal } from '../../support/refusal';
import { useTestServer } from '../../support/test-server';
import { punch, syncOne, workplace } from '../punches/punching';
import { addSchedule, NIGHT_HOURS } from '../schedules/support';
import {
  addLine,
  enter,
  finalize,
  issued,
  NOVEMBER,
  preview,
  setRules,
  tryFinalize,
} from './support';

const server = useTestServer();
afterEach(() => vi.restoreAllMocks());

/** Does this in the next finalize, when its drafts are stored and it is about to take the lock. */
function justBeforeTheLock(interfere: () => Promise<unknown>) {
  vi.spyOn(CompanyDb.prototype, 'transaction').mockImplementationOnce(async function (
    this: CompanyDb,
    work,
  ) {
    expect(await this.selectFrom('payslips').select('id').execute()).not.toEqual([]);
    await interfere();
    return this.transaction(work);
  });
}

test('finalizing waits for the last night shift to end, and for its clock-out', async () => {
  server.clock.set('2026-12-01T05:59');
  const company = await sampleCompany(server.api, NIGHT_HOURS);
  expect(await tryFinalize(company, { month: '2026-12' })).toMatchObject(
    refusal(409, 'shift_not_ended'),
  );
  const worker = await hire(company);
  await enter(company, worker, 'in 2026-11-30T22:00');
  expect(await tryFinalize(company)).toMatchObject(refusal(409, 'shift_not_ended'));

  server.clock.set('2026-12-01T06:30');
  expect(await tryFinalize(company)).toMatchObject(refusal(409, 'stint_open'));
  expect(await preview(company)).toMatchObject({
    obstacle: 'stint_open',
    warnings: [{ code: 'stint_open', date: '2026-11-30' }],
  });
  await enter(company, worker, 'out 2026-12-01T06:30');
  await finalize(company);
  expect(await issued(company)).toMatchObject([{ workedMin: 480, otMin: 30 }]);
});

test('a period stays open to its end although everyone on it has left', async () => {
  server.clock.set('2026-11-11T10:00');
  const company = await sampleCompany(server.api);
  const leaver = await hire(company, { leftOn: '2026-11-10' });
  expect(await tryFinalize(company)).toMatchObject(refusal(409, 'shift_not_ended'));

  server.clock.set('2026-12-01T00:00');
  await finalize(company);
  expect(await issued(company)).toMatchObject([{ employeeId: leaver.id }]);
});

test('a preview’s digest is refused once a figure has changed, however late', async () => {
  const { company, worker, db } = await workplace(server);
  const first = await preview(company);
  await addLine(company, worker, 'Bonus', 100);
  expect(await tryFinalize(company, { digest: first.digest })).toMatchObject(
    refusal(409, 'figures_changed'),
  );

  const second = await preview(company);
  justBeforeTheLock(() => addLine(company, worker, 'Another bonus', 100));
  expect(await tryFinalize(company, { digest: second.digest })).toMatchObject(
    refusal(409, 'figures_changed'),
  );
  expect(await db.selectFrom('payslips').select('id').execute()).toEqual([]);

  const third = await preview(company);
  justBeforeTheLock(() => syncOne(worker.api, punch('in', '09:00')));
  await finalize(company, { digest: third.digest });
  expect(await issued(company)).toEqual(third.items);
});

test('a punch, a hire or a leaving date that arrives while finalizing is in the payslips', async () => {
  server.clock.set('2026-12-01T09:00');
  const { company, admin, worker } = await workplace(server, 'none', { name: 'Asif' });
  const gone = await hire(company, { name: 'Babar' });
  await enter(company, worker, 'in 2026-11-30T09:00');
  justBeforeTheLock(async () => {
    expect(await issued(company)).toEqual([]);
    await syncOne(worker.api, punch('out', '2026-11-30T19:00'));
    await admin.call(updateEmployee, { params: gone, body: { leftOn: '2026-10-31' } });
    await hire(company, { name: 'Chand' });
  });
  await finalize(company);
  expect(await issued(company)).toMatchObject([
    { employeeName: 'Asif', workedMin: 540, otPaisa: 50_000 },
    { employeeName: 'Chand' },
  ]);
});

test('rules that change while finalizing hold for the whole period', async () => {
  const { company } = await workplace(server);
  justBeforeTheLock(() => setRules(company, { cutoffDay: 26, absenceDeduct: false }));
  const dates = { start: '2026-10-26', end: '2026-11-25' };
  expect((await finalize(company)).period).toMatchObject(dates);
  expect(await issued(company)).toMatchObject([{ ...dates, netPaisa: 6_000_000 }]);
});

test('finalizing three times at once, during syncs, gives one period with every accepted punch', async () => {
  server.clock.set('2026-12-01T09:00');
  const { company, admin, worker, db } = await workplace(server);
  const workers = [worker, ...(await Promise.all(range(11).map(() => hire(company))))];
  for (const each of workers) await enter(company, each, 'in 2026-11-30T09:00');

  const finalizing = Promise.all(range(3).map(() => finalize(company)));
  const expected = new Map<string, number>();
  for (const { id, api } of workers) {
    const { reason } = await syncOne(api, punch('out', '2026-11-30T18:00'));
    expect([null, 'period_locked']).toContain(reason);
    expected.set(id, reason ? 0 : 480);
  }

  expect(await finalizing).toEqual(Array(3).fill(await finalize(company)));
  const payslips = await issued(company);
  expect(new Map(payslips.map(each => [each.employeeId, each.workedMin]))).toEqual(expected);
  expect(await db.selectFrom('payslips').select('id').execute()).toHaveLength(workers.length);
  expect(
    (await admin.call(listAuditEntries, { query: { action: 'payroll_finalized' } })).items,
  ).toHaveLength(1);
});

test('a finalized payslip does not change when salary, rules, schedules, holidays or people do', async () => {
  const { company, admin, worker } = await workplace(server);
  await enter(company, worker, 'in 2026-11-02T09:25', 'out 2026-11-02T18:30');
  await finalize(company);
  const everything = async () => [
    await issued(company),
    await preview(company),
    await admin.call(exportAttendanceSheet, {
      params: { month: NOVEMBER },
      query: { format: 'csv' },
    }),
  ];
  const before = await everything();

  await admin.call(updateEmployee, {
    params: worker,
    body: { name: 'Renamed', monthlySalaryPaisa: 9_000_000, salaryFrom: '2026-10' },
  });
  await setRules(company, {
    basisDays: 'scheduled',
    latePolicy: 'per_minute',
    otMultiplier: 3,
    cutoffDay: 15,
  });
  await hire(company);
  const nights = await addSchedule(company);
  await admin.call(updateSchedule, {
    params: company.schedule,
    body: { name: 'Nights', ...NIGHT_HOURS },
  });
  for (const reply of [
    await admin.send(createAssignment, {
      params: worker,
      body: { scheduleId: nights.id, from: '2026-11-01' },
    }),
    await admin.send(createHoliday, { body: { date: '2026-11-09', name: 'Iqbal Day' } }),
  ]) {
    expect(reply).toMatchObject(refusal(409, 'period_locked'));
  }
  expect(await everything()).toEqual(before);
});
