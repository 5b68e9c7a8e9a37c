import { createHash, randomUUID } from 'node:crypto';
import { enterPunch, requestCorrection } from '@paband/core/api/corrections';
import { createEmployee } from '@paband/core/api/employees';
import { enroll } from '@paband/core/api/enrollments';
import { createHoliday } from '@paband/core/api/holidays';
import { createLeave } from '@paband/core/api/leaves';
import { addPayLine } from '@paband/core/api/pay-lines';
import { finalizePayroll, savePayrollRules } from '@paband/core/api/payroll';
import { listPayslips } from '@paband/core/api/payslips';
import { listPunches } from '@paband/core/api/punches';
import { confirmDay } from '@paband/core/api/review';
import { syncPunches } from '@paband/core/api/sync';
import { DAY, localDate } from '@paband/core/time/dates';
import { mapValues } from 'es-toolkit';
import type { ApiClient } from '../api-client';
import { hire, sampleCompany, sampleEmployee, SHOP } from '../sample-company';
import type { SampleCompany, SampleWorker } from '../sample-company';
import { badgeOf, pairKiosk } from '../sample-kiosk';
import { enrollInput, syncInput } from '../sample-punches';
import { drawnFace, drawnVoice } from './drawn-samples';

const MONTH = '2024-11';

async function hireAndDraw(company: SampleCompany, fields: object): Promise<SampleWorker> {
  const worker = await hire(company, { verify: 'face_voice', ...fields });
  const first = Number(worker.code) * 10;
  for (const [kind, draw] of [
    ['face', drawnFace],
    ['voice', drawnVoice],
  ] as const) {
    const samples = await Promise.all([first, first + 1, first + 2].map(async n => draw(n)));
    await company.admin.call(enroll, enrollInput(worker.id, kind, samples));
  }
  return worker;
}

/** Clocks in now, and gives the punch's id with the SHA-256 of its samples. */
export async function clockIn(api: ApiClient, number: number, fields: object): Promise<object> {
  const punch = {
    id: randomUUID(),
    type: 'in',
    at: new Date().toISOString(),
    ...SHOP,
    accuracyM: 9,
  };
  const samples = { photo: await drawnFace(number), voice: drawnVoice(number) };
  await api.call(syncPunches, syncInput([{ ...punch, ...samples, ...fields }]));
  return {
    id: punch.id,
    ...mapValues(samples, bytes => createHash('sha256').update(bytes).digest('hex')),
  };
}

/** The month's last four days: one worked, with overtime, then a holiday, leave and an absence. */
async function payMonth({ admin }: SampleCompany, employeeId: string): Promise<void> {
  await admin.call(savePayrollRules, {
    body: {
      basisDays: 'calendar',
      latePolicy: 'none',
      absenceDeduct: true,
      otMultiplier: 1.5,
      cutoffDay: 1,
    },
  });
  for (const [type, time] of Object.entries({ in: '09:00', out: '21:00' })) {
    const at = `${MONTH}-27T${time}:00+05:00`;
    await admin.call(enterPunch, { body: { employeeId, type, at, reason: 'From the register' } });
  }
  await admin.call(confirmDay, { body: { employeeId, date: `${MONTH}-27` } });
  await admin.call(createHoliday, { body: { date: `${MONTH}-28`, name: 'سالانہ چھٹی' } });
  await admin.call(createLeave, {
    body: { employeeId, from: `${MONTH}-29`, to: `${MONTH}-29`, paid: true },
  });
  await admin.call(addPayLine, {
    body: { month: MONTH, employeeId, label: 'Bonus', amountPaisa: 50_000 },
  });
  await admin.call(finalizePayroll, { body: { month: MONTH, acknowledgeWarnings: true } });
}

/** Makes up a company. Gives what a later release must find, and a worker who is still out. */
export async function makeUpCompany(
  api: ApiClient,
): Promise<{ expected: object; latecomer: SampleWorker }> {
  const company = await sampleCompany(api);
  const { admin, owner } = company;
  const worker = await hireAndDraw(company, {
    code: '1',
    name: 'عائشہ بی بی',
    cnic: '0000000000001',
    phone: '03000000001',
    trackedFrom: `${MONTH}-27`,
  });
  await payMonth(company, worker.id);
  await worker.api.call(requestCorrection, {
    body: {
      date: '2024-12-02',
      requestedType: 'in',
      requestedAt: '2024-12-02T09:00:00+05:00',
      reason: 'My phone was off',
    },
  });

  const joinedOn = localDate(Date.now() - DAY);
  const latecomer = await hireAndDraw(company, {
    code: '2',
    name: 'Bilal Ahmed',
    cnic: '0000000000002',
    phone: '03000000002',
    joinedOn,
    trackedFrom: joinedOn,
  });
  const kiosk = await pairKiosk(company);
  const verifiedPunch = await clockIn(kiosk.api, 1, { qrToken: await badgeOf(company, worker) });
  await admin.call(createEmployee, {
    body: sampleEmployee(company, {
      code: '3',
      name: 'Sana Iqbal',
      cnic: '0000000000003',
      phone: '03000000003',
      joinedOn,
      trackedFrom: joinedOn,
    }),
  });

  const range = { from: `${MONTH}-01`, to: `${MONTH}-30` };
  const expected = {
    email: owner.email,
    range,
    punches: (await admin.call(listPunches, { query: range })).items,
    payslips: (await admin.call(listPayslips, { query: { month: MONTH } })).items,
    verifiedPunch,
    latecomerBadge: await badgeOf(company, latecomer),
  };
  return { expected, latecomer };
}
