import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { Demo } from './demo';

export interface Stop {
  /** As its route declares it. */
  path: string;
  query?: string;
  /** Opens a sheet or dialog, which is inspected too. */
  open?: (page: Page) => Promise<void>;
}

const firstRecord = (page: Page) =>
  page.getByRole('main').locator('[role=listitem], [role=row]').getByRole('button').first().click();

const plain = (...paths: string[]): Stop[] => paths.map(path => ({ path }));
const withSheet = (...paths: string[]): Stop[] => paths.map(path => ({ path, open: firstRecord }));

export const STOPS = {
  visitor: plain('sign-in', 'sign-up', 'invite', 'forgot', 'reset', 'pair'),
  worker: [
    ...withSheet('timesheet'),
    ...plain(
      'clock',
      'shifts',
      'leave',
      'my-badge',
      'payslips',
      'payslips/:id',
      'payslips/:id/pdf',
    ),
    ...plain('profile', 'profile/password', 'profile/privacy'),
  ],
  manager: [
    ...withSheet('board', 'review', 'corrections'),
    { path: 'review', query: 'view=days' },
    ...plain('more', 'leave', 'employees/:id/timesheet'),
  ],
  owner: [
    ...plain('setup', 'locations', 'locations/new', 'locations/:id', 'company', 'audit'),
    ...plain('employees', 'employees/new', 'employees/import', 'employees/:id'),
    ...plain('employees/:id/edit', 'employees/:id/badge', 'employees/:id/enroll/:kind'),
    ...plain('schedules', 'schedules/new', 'schedules/:id', 'schedules/:id/edit', 'holidays'),
    ...plain('roster', 'roster/assign', 'roster/people/:id', 'kiosks/badges', 'payroll/rules'),
    ...withSheet('kiosks'),
    { path: 'payroll', query: 'view=warnings' },
    { path: 'payroll', query: 'month=:paid', open: firstRecord },
  ],
  kiosk: plain('kiosk'),
} satisfies Record<string, Stop[]>;

export function addressOf({ path, query }: Stop, { worker, payslip }: Demo) {
  const ids: Record<string, string> = {
    locations: worker.locationId,
    schedules: worker.scheduleId,
    payslips: payslip.id,
  };
  return `/app/${path}${query ? `?${query}` : ''}`
    .replace(':id', ids[path.split('/')[0]] ?? worker.id)
    .replace(':kind', 'face')
    .replace(':paid', payslip.month);
}

/** Read as text, since the route files import React Native. */
export function declaredPaths() {
  const folder = path.join(import.meta.dirname, '../../app/src/navigation');
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith('.ts'))
    .flatMap(name => [
      ...readFileSync(path.join(folder, name), 'utf8').matchAll(/name: '\w+',\s+path: '(.*?)'/g),
    ])
    .map(([, declared]) => declared);
}
