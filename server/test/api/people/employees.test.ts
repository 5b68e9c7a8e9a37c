import { acceptInvite, getMe } from '@paband/core/api/auth';
import {
  createEmployee,
  getEmployee,
  inviteEmployee,
  inviteWaitingEmployees,
  listEmployees,
  updateEmployee,
} from '@paband/core/api/employees';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  hire,
  sampleCompany,
  sampleEmployee,
  TEST_PASSWORD,
  type SampleCompany,
} from '../../../../dev/sample-company';
import { badgeOf } from '../../../../dev/sample-kiosk';
import { useTestServer } from '../../support/test-server';

const server = useTestServer();
let company: SampleCompany;
beforeEach(async () => void (company = await sampleCompany(server.api)));

const add = (fields = {}) =>
  company.admin.call(createEmployee, { body: sampleEmployee(company, fields) });
const tryAdding = (fields = {}) =>
  company.admin.send(createEmployee, { body: sampleEmployee(company, fields) });
const accept = (code: unknown) =>
  server.api.send(acceptInvite, { body: { code, password: TEST_PASSWORD } });
const namesFound = async (search: string, api = company.admin) =>
  (await api.call(listEmployees, { query: { search } })).items.map(({ name }) => name);

describe('adding an employee', () => {
  it('stores the CNIC and mobile in one form', async () => {
    expect(await add({ cnic: '۳۵۲۰۲-۱۲۳۴۵۶۷-۱', phone: '+92 300 1234567' })).toMatchObject({
      cnic: '3520212345671',
      phone: '03001234567',
      scheduleId: company.schedule.id,
      status: 'active',
      inviteAccepted: false,
    });
  });

  it('gives a code to one of two who ask for it at once, whatever its case', async () => {
    const replies = await Promise.all([tryAdding({ code: 'e-7' }), tryAdding({ code: 'E-7' })]);
    expect(replies.map(reply => reply.status).sort()).toEqual([201, 422]);
  });

  it('lets two people share a phone, but not an e-mail address', async () => {
    await add({ name: 'Ali', phone: '03001234567', email: 'ali@example.com' });
    expect((await tryAdding({ phone: '03001234567' })).status).toBe(201);
    expect((await tryAdding({ email: 'ALI@example.com' })).body).toHaveProperty(
      'errors.email',
      'Ali already signs in with this e-mail address.',
    );
  });

  it("refuses another company's ids, a plain employee as manager, and leaving before joining", async () => {
    const other = await sampleCompany(server.api);
    const refused = [
      ['locationId', other.location.id],
      ['scheduleId', other.schedule.id],
      ['managerId', (await hire(other, { role: 'manager' })).id],
      ['managerId', (await add()).id],
      ['leftOn', '2026-11-30'],
    ] as const;
    for (const [field, value] of refused) {
      expect((await tryAdding({ joinedOn: '2026-12-01', [field]: value })).body).toHaveProperty([
        'errors',
        field,
      ]);
    }
  });

  it('puts the owner on the payroll with the account and role they have', async () => {
    const added = await add({ email: company.owner.email, role: 'employee' });
    expect(added).toMatchObject({ role: 'admin', inviteAccepted: true, inviteCode: null });
    expect(JSON.stringify(await company.admin.call(getMe))).toContain(`"employeeId":"${added.id}"`);
  });
});

describe('counting absences', () => {
  const trackedFrom = async (params: { id: string }) =>
    (await company.admin.call(getEmployee, { params })).trackedFrom;

  it.each([
    ['2026-12-15T08:59', '2026-12-15'],
    ['2026-12-15T09:01', '2026-12-16'],
    ['2026-12-19T12:00', '2026-12-21'],
  ])('starts, for an invite accepted at %s, on %s', async (acceptedAt, date) => {
    const added = await add({ trackedFrom: null });
    expect(added.trackedFrom).toBeNull();
    server.clock.set(acceptedAt);
    await accept(added.inviteCode);
    expect(await trackedFrom(added)).toBe(date);
  });

  it('waits for as long as a required enrollment is missing', async () => {
    const worker = await hire(company, { trackedFrom: null, verify: 'face' });
    expect(await trackedFrom(worker)).toBeNull();
    server.clock.set('2026-12-16T12:00');
    await company.admin.call(updateEmployee, { params: worker, body: { verify: 'none' } });
    expect(await trackedFrom(worker)).toBe('2026-12-17');
  });
});

describe('the list', () => {
  it('searches names, codes and mobiles, with wildcards as plain text', async () => {
    await add({ name: 'muhammad Ali Raza', code: 'A_1', phone: '03001234567' });
    await add({ name: 'Zara 100%!', code: 'AB1', phone: '03217654321' });
    await add({ name: 'کریم بخش', code: 'K9', phone: '03335550000' });
    for (const search of ['RAZA muh', 'a_1', '+92 300 123', '۱۲۳۴۵۶۷']) {
      expect(await namesFound(search)).toEqual(['muhammad Ali Raza']);
    }
    for (const search of ['%', '!']) expect(await namesFound(search)).toEqual(['Zara 100%!']);
    expect(await namesFound('\u0643\u0631\u064a\u0645')).toEqual(['کریم بخش']);
    expect(await namesFound('')).toEqual(['muhammad Ali Raza', 'Zara 100%!', 'کریم بخش']);
  });

  it("shows a manager their team without anyone else's pay, CNIC or badge", async () => {
    const manager = await hire(company, { name: 'M', role: 'manager' });
    const member = await hire(company, { name: 'A', managerId: manager.id, cnic: '6110198765432' });
    const outsider = await add({ name: 'B' });
    const qrToken = await badgeOf(company, member);
    expect(outsider.qrToken).toBeNull();
    expect(await company.admin.call(getEmployee, { params: member })).toMatchObject({ qrToken });

    const [a, m, ...others] = (await manager.api.call(listEmployees)).items;
    expect(others).toEqual([]);
    expect(m).toMatchObject({ cnic: manager.cnic, monthlySalaryPaisa: 6_000_000 });
    expect(await manager.api.call(getEmployee, { params: member })).toEqual(a);
    expect(Object.keys(a!).join()).not.toMatch(/cnic|salar|token/i);
    expect(await namesFound('6110198765432', manager.api)).toEqual([]);
    expect((await manager.api.send(getEmployee, { params: outsider })).status).toBe(404);
    expect(await namesFound('', member.api)).toEqual(['A']);
  });
});

describe('invite codes', () => {
  it('end when a new one is made', async () => {
    const added = await add();
    const { inviteCode } = await company.admin.call(inviteEmployee, { params: added });
    expect((await accept(added.inviteCode)).status).toBeGreaterThanOrEqual(400);
    expect((await accept(inviteCode)).body).toHaveProperty('user.employeeId', added.id);
  });

  it('end when the number that they went to is corrected', async () => {
    const added = await add();
    await company.admin.call(updateEmployee, { params: added, body: { phone: '03009998887' } });
    expect((await accept(added.inviteCode)).status).toBeGreaterThanOrEqual(400);
  });

  it('come as one sheet for everyone who has not signed in', async () => {
    await hire(company);
    const waiting = await add();
    const sheet = await company.admin.call(inviteWaitingEmployees, { body: { format: 'csv' } });
    const [, row = '', ...others] = sheet.toString().trim().split('\r\n');
    expect(others).toEqual([]);
    expect((await accept(row.split(',').at(-1))).body).toHaveProperty(
      'user.employeeId',
      waiting.id,
    );
  });
});
