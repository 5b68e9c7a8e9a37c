import { listAuditEntries } from '@paband/core/api/audit';
import {
  createEmployee,
  deactivateEmployee,
  getEmployee,
  reactivateEmployee,
  updateEmployee,
} from '@paband/core/api/employees';
import { listLocations } from '@paband/core/api/locations';
import { finalizePayroll, previewPayroll } from '@paband/core/api/payroll';
import { createSchedule } from '@paband/core/api/schedules';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  hire,
  OFFICE_HOURS,
  sampleCompany,
  sampleEmployee,
  type SampleCompany,
  type SampleWorker,
} from '../../../../dev/sample-company';
import { useTestServer } from '../../support/test-server';

const server = useTestServer();
let company: SampleCompany;
let worker: SampleWorker;
beforeEach(async () => {
  company = await sampleCompany(server.api);
  worker = await hire(company);
});

const edit = (body: object, params: { id: string } = worker) =>
  company.admin.send(updateEmployee, { params, body });
const deactivate = (body = {}, params: { id: string } = worker) =>
  company.admin.send(deactivateEmployee, { params, body });
const reactivate = (body = {}) => company.admin.send(reactivateEmployee, { params: worker, body });
const stored = () => company.admin.call(getEmployee, { params: worker });
const finalize = (month: string) =>
  company.admin.call(finalizePayroll, { body: { month, acknowledgeWarnings: true } });
const baseIn = async (month: string) =>
  (await company.admin.call(previewPayroll, { body: { month } })).items[0]?.basePaisa;

describe('editing', () => {
  it('changes and audits only the fields that differ', async () => {
    const before = await stored();
    await edit({ ...before, name: 'Bilal', fieldWorker: true });
    expect(await stored()).toEqual({ ...before, name: 'Bilal', fieldWorker: true });
    const { items } = await company.admin.call(listAuditEntries);
    expect(items.find(entry => entry.action === 'employee_changed')?.changes).toEqual([
      { field: 'name', before: worker.name, after: 'Bilal' },
      { field: 'fieldWorker', before: false, after: true },
    ]);
  });

  it('applies a new salary from the current period, or from the one named', async () => {
    await edit({ monthlySalaryPaisa: 7_000_000 });
    await edit({ monthlySalaryPaisa: 8_000_000, salaryFrom: '2027-01' });
    await edit(await stored());
    expect(await Promise.all(['2026-11', '2026-12', '2027-01'].map(baseIn))).toEqual([
      6_000_000, 7_000_000, 8_000_000,
    ]);
    expect((await stored()).comingSalaries).toEqual([{ fromMonth: '2027-01', paisa: 8_000_000 }]);
  });

  it('applies a new schedule from its date', async () => {
    const late = await company.admin.call(createSchedule, {
      body: { ...OFFICE_HOURS, name: 'Late', start: '11:00' },
    });
    await edit({ scheduleId: late.id, scheduleFrom: '2026-12-16' });
    expect((await stored()).scheduleId).toBe(company.schedule.id);
    server.clock.set('2026-12-16T00:00');
    expect((await stored()).scheduleId).toBe(late.id);
  });

  it('refuses what would rewrite a finalized period, and keeps nothing of it', async () => {
    await finalize('2026-11');
    const before = await stored();
    for (const change of [
      { monthlySalaryPaisa: 1, salaryFrom: '2026-11' },
      { joinedOn: '2026-11-02' },
      { leftOn: '2026-11-29' },
      { trackedFrom: null },
    ]) {
      expect((await edit({ name: 'Bilal', ...change })).body).toHaveProperty(
        'code',
        'period_locked',
      );
    }
    expect(await stored()).toEqual(before);
    expect((await edit({ joinedOn: '2026-11-01', leftOn: '2026-11-30' })).status).toBe(200);
  });

  it('gives and takes a role at once', async () => {
    await edit({ role: 'manager' });
    expect((await worker.api.send(listLocations)).status).toBe(200);
    expect((await edit({ managerId: worker.id })).body).toHaveProperty('errors.managerId');
    await edit({ role: 'employee' });
    expect((await worker.api.send(listLocations)).status).toBe(403);
  });
});

describe('leaving', () => {
  it('ends access at once and pay today, and can be undone', async () => {
    expect((await deactivate()).body).toMatchObject({ status: 'inactive', leftOn: '2026-12-14' });
    expect((await worker.api.send(getEmployee, { params: worker })).status).toBe(403);
    expect((await edit({ leftOn: null })).body).toHaveProperty('errors.leftOn');

    expect((await reactivate()).body).toMatchObject({
      status: 'active',
      leftOn: null,
      joinedOn: null,
    });
    expect((await worker.api.send(getEmployee, { params: worker })).status).toBe(200);
  });

  it('starts a new spell only once the last one is paid', async () => {
    await deactivate({ leftOn: '2026-11-15' });
    expect((await reactivate({ rejoinedOn: '2026-12-01' })).body).toHaveProperty(
      'errors.rejoinedOn',
    );
    await finalize('2026-11');
    expect((await reactivate()).body).toMatchObject({ joinedOn: '2026-12-14', leftOn: null });
    expect(await baseIn('2026-11')).toBe(3_000_000);
  });
});

describe('the last admin', () => {
  const add = (fields: object) =>
    company.admin.call(createEmployee, { body: sampleEmployee(company, fields) });

  it('stays, even when another has been invited', async () => {
    const owner = await add({ email: company.owner.email });
    await add({ role: 'admin' });
    expect((await edit({ role: 'manager' }, owner)).body).toHaveProperty('code', 'last_admin');
    expect((await deactivate({}, owner)).body).toHaveProperty('code', 'last_admin');
  });

  it('stays when two step down at once', async () => {
    const owner = await add({ email: company.owner.email });
    const partner = await hire(company, { role: 'admin' });
    const replies = await Promise.all([
      edit({ role: 'employee' }, owner),
      partner.api.send(deactivateEmployee, { params: partner }),
    ]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  });
});
