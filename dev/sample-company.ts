import { randomInt, randomUUID } from 'node:crypto';
import { acceptInvite, signUp, type User } from '@paband/core/api/auth';
import { createEmployee, type Employee } from '@paband/core/api/employees';
import { createLocation, type WorkLocation } from '@paband/core/api/locations';
import { createSchedule, type Schedule } from '@paband/core/api/schedules';
import type { ApiClient } from './api-client';

export const TEST_PASSWORD = 'chai at four sharp';

export const SHOP = { lat: 31.52, lng: 74.35 };

export const OFFICE_HOURS = {
  weekdays: [1, 2, 3, 4, 5, 6],
  start: '09:00',
  end: '18:00',
  breakMin: 60,
  graceMin: 10,
};

export interface SampleCompany {
  owner: User;
  /** Signed in as the owner. */
  admin: ApiClient;
  location: WorkLocation;
  schedule: Schedule;
}

export type SampleWorker = Employee & { api: ApiClient; refreshToken: string };

/** Signs up a new company with one shop and one schedule. */
export async function sampleCompany(api: ApiClient, hours: object = {}): Promise<SampleCompany> {
  const { accessToken, user } = await api.call(signUp, {
    body: {
      companyName: 'Ravi Textiles',
      ownerName: 'Test Owner',
      email: `owner-${randomUUID()}@example.com`,
      password: TEST_PASSWORD,
    },
    // Sign-ups are limited by address, and test servers trust loopback as their proxy.
    headers: { 'x-forwarded-for': `203.0.113.${randomInt(1, 255)}` },
  });
  const admin = api.as(accessToken);
  const location = await admin.call(createLocation, { body: { name: 'Shop', ...SHOP } });
  const schedule = await admin.call(createSchedule, {
    body: { name: 'Day shift', ...OFFICE_HOURS, ...hours },
  });
  return { owner: user, admin, location, schedule };
}

/** The form of a new, long-tracked employee who needs no verification. */
export function sampleEmployee({ location, schedule }: SampleCompany, fields: object = {}): object {
  const serial = randomInt(1e8, 1e9);
  return {
    code: `E${serial}`,
    name: `Worker ${serial}`,
    cnic: `3520${serial}`,
    phone: `03${serial}`,
    role: 'employee',
    locationId: location.id,
    scheduleId: schedule.id,
    monthlySalaryPaisa: 6_000_000,
    fieldWorker: false,
    verify: 'none',
    trackedFrom: '2020-01-01',
    ...fields,
  };
}

/** Adds an employee, accepts their invite, and gives a client signed in as them. */
export async function hire(company: SampleCompany, fields: object = {}): Promise<SampleWorker> {
  const { inviteCode, ...employee } = await company.admin.call(createEmployee, {
    body: sampleEmployee(company, fields),
  });
  const { accessToken, refreshToken } = await company.admin.call(acceptInvite, {
    body: { code: inviteCode, password: TEST_PASSWORD },
  });
  return { ...employee, api: company.admin.as(accessToken), refreshToken };
}
