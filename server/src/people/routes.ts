import { createEmployee, getEmployee, listEmployees } from '@paband/core/api/employees';
import { getSetup } from '@paband/core/api/setup';
import { assertReach } from '../access/reach';
import { route, type Route } from '../http/route';
import { addEmployee } from './add-employees';
import { readEmployee } from './employee-records';
import { findEmployees } from './list-employees';
import { locationRoutes } from './locations';
import { presentEmployee } from './present-employee';
import { setupProgress } from './setup';

export const peopleRoutes: Route[] = [
  ...locationRoutes,

  route(getSetup, ({ db }) => setupProgress(db)),

  route(listEmployees, findEmployees),

  route(getEmployee, async call => {
    const record = await readEmployee(call.db, call.params.id);
    assertReach(call.caller, record, 'attendance');
    return presentEmployee(call, record);
  }),

  route(createEmployee, async call => {
    const { record, inviteCode } = await addEmployee(call, call.body);
    return { ...(await presentEmployee(call, record)), inviteCode };
  }),
];
