import { randomInt, randomUUID } from 'node:crypto';
import { createGroupAssignment } from '@paband/core/api/assignments';
import { requestCorrection } from '@paband/core/api/corrections';
import { revokeDevice } from '@paband/core/api/devices';
import { createEmployee, deactivateEmployee, inviteEmployee } from '@paband/core/api/employees';
import { createHoliday } from '@paband/core/api/holidays';
import { getKioskCache } from '@paband/core/api/kiosk';
import { createLeave } from '@paband/core/api/leaves';
import { createLocation, removeLocation } from '@paband/core/api/locations';
import { addPayLine } from '@paband/core/api/pay-lines';
import { finalizePayroll } from '@paband/core/api/payroll';
import { listPayslips } from '@paband/core/api/payslips';
import { createSchedule, removeSchedule, updateSchedule } from '@paband/core/api/schedules';
import { syncPunches } from '@paband/core/api/sync';
import { pinKeyFor } from '@paband/core/attendance/kiosk-pin';
import {
  hire,
  OFFICE_HOURS,
  sampleCompany,
  sampleEmployee,
  SHOP,
  type SampleCompany,
} from '../../../../dev/sample-company';
import { badgeOf, pairingCodeOf, pairKiosk, TEST_PIN } from '../../../../dev/sample-kiosk';
import { hireEnrolled, syncInput } from '../../../../dev/sample-punches';
import { issueResetCodes } from '../../../src/auth/resets';
import { scriptedSample } from '../../support/scripted-matcher';
import { pkTime, type TestServer } from '../../support/test-server';

/** Someone with a failed punch on an incomplete day, and a request of each kind. */
async function hireWithRecords(company: SampleCompany, fields: object) {
  // Too large to be mistaken for a time, a count or a size.
  const monthlySalaryPaisa = randomInt(1e7, 1e8) * 100;
  const person = await hireEnrolled(company, 'face_voice', { monthlySalaryPaisa, ...fields });
  const punch = { id: randomUUID(), type: 'in', at: pkTime('2026-12-12T09:00'), ...SHOP };
  const samples = { photo: scriptedSample({ score: 0.1 }), voice: scriptedSample() };
  await person.api.call(syncPunches, syncInput([{ ...punch, accuracyM: 10, ...samples }]));
  const correction = await person.api.call(requestCorrection, {
    body: {
      date: '2026-12-12',
      requestedType: 'out',
      requestedAt: pkTime('2026-12-12T18:00'),
      reason: `Forgot ${randomUUID()}`,
    },
  });
  const leave = await person.api.call(createLeave, {
    body: { from: '2026-12-17', to: '2026-12-18', reason: `Unwell ${randomUUID()}` },
  });
  const qrToken = await badgeOf(company, person);
  return { ...person, monthlySalaryPaisa, punch, correction, leave, qrToken };
}

async function pairWithKey(company: SampleCompany, name: string) {
  const kiosk = await pairKiosk(company, name);
  const { facts } = await kiosk.api.call(getKioskCache);
  return { ...kiosk, pinKey: await pinKeyFor(facts.pinHash, TEST_PIN) };
}

/** A location and a schedule that were archived after their only worker left. */
async function closeBranch(company: SampleCompany) {
  const { admin } = company;
  const location = await admin.call(createLocation, { body: { name: 'Old branch', ...SHOP } });
  const schedule = await admin.call(createSchedule, { body: { name: 'Old', ...OFFICE_HOURS } });
  const leaver = await hire(company, { locationId: location.id, scheduleId: schedule.id });
  await admin.call(deactivateEmployee, { params: leaver });
  await admin.call(removeLocation, { params: location });
  await admin.call(removeSchedule, { params: schedule });
  return { leaver, oldLocation: location, oldSchedule: schedule };
}

async function planAhead({ admin, schedule }: SampleCompany, employeeId: string) {
  const later = { ...OFFICE_HOURS, start: '10:00', from: '2026-12-28' };
  await admin.call(updateSchedule, { params: schedule, body: { ...later, name: schedule.name } });
  const daysOff = { daysOff: true, from: '2026-12-29', to: '2026-12-30' };
  return {
    spareLocation: await admin.call(createLocation, { body: { name: 'Store', ...SHOP } }),
    spareSchedule: await admin.call(createSchedule, { body: { ...later, name: 'Late' } }),
    holiday: await admin.call(createHoliday, { body: { date: '2026-12-25', name: 'Quaid Day' } }),
    assignment: await admin.call(createGroupAssignment, {
      body: { employeeIds: [employeeId], ...daysOff },
    }),
    approvedLeave: await admin.call(createLeave, {
      body: { employeeId, from: '2026-12-21', to: '2026-12-23' },
    }),
    payLine: await admin.call(addPayLine, {
      body: { employeeId, month: '2026-12', label: 'Bonus', amountPaisa: 500_000 },
    }),
  };
}

/** Gives a company a caller of each kind, and a record for each route to be about. */
export async function furnishWorkplace(
  company: SampleCompany,
  resetCodeOf: (phone: string) => Promise<string>,
) {
  const manager = await hireWithRecords(company, { role: 'manager' });
  const employee = await hireWithRecords(company, { managerId: manager.id });
  const staff = {
    employee,
    colleague: await hireWithRecords(company, { managerId: manager.id }),
    manager,
    otherManager: await hireWithRecords(company, { role: 'manager' }),
    admin: await hireWithRecords(company, { role: 'admin' }),
  };
  const owner = company.admin;
  await owner.call(createEmployee, { body: sampleEmployee(company) });
  const branch = await closeBranch(company);
  const formerKiosk = await pairWithKey(company, 'Back door');
  await owner.call(revokeDevice, { params: formerKiosk });
  await owner.call(finalizePayroll, { body: { month: '2026-10', acknowledgeWarnings: true } });

  return {
    ...company,
    ...staff,
    ...branch,
    ...(await planAhead(company, employee.id)),
    kiosk: await pairWithKey(company, 'Gate'),
    formerKiosk,
    payslip: (await employee.api.call(listPayslips)).items[0]!,
    pairingCode: await pairingCodeOf(company),
    inviteCode: (await owner.call(inviteEmployee, { params: employee })).inviteCode,
    resetCode: await resetCodeOf(employee.phone),
  };
}

export async function buildWorkplace({ api, services }: TestServer) {
  const resetCodeOf = async (phone: string) => (await issueResetCodes(services, phone))[0]!.code;
  return furnishWorkplace(await sampleCompany(api), resetCodeOf);
}

export type Workplace = Awaited<ReturnType<typeof buildWorkplace>>;
