import {
  createEmployee,
  deactivateEmployee,
  getEmployee,
  inviteEmployee,
  inviteWaitingEmployees,
  listEmployees,
  reactivateEmployee,
  updateEmployee,
} from '@paband/core/api/employees';
import { getSetup } from '@paband/core/api/setup';
import { assertReach } from '../access/reach';
import { route, type Route } from '../http/route';
import { addEmployee } from './add-employees';
import { editEmployee } from './edit-employee';
import { readEmployee } from './employee-records';
import { importRoutes } from './import/routes';
import { deactivate, reactivate } from './leaving';
import { findEmployees } from './list-employees';
import { locationRoutes } from './locations';
import { presentEmployee } from './present-employee';
import { reinvite, reinviteWaiting } from './reinvite';
import { setupProgress } from './setup';

export const peopleRoutes: Route[] = [
  ...locationRoutes,
  ...importRoutes,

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

  route(updateEmployee, async call =>
    presentEmployee(call, await editEmployee(call, call.params.id, call.body)),
  ),

  route(deactivateEmployee, async call =>
    presentEmployee(call, await deactivate(call, call.params.id, call.body.leftOn)),
  ),

  route(reactivateEmployee, async call =>
    presentEmployee(call, await reactivate(call, call.params.id, call.body.rejoinedOn)),
  ),

  route(inviteEmployee, async call => ({ inviteCode: await reinvite(call, call.params.id) })),

  route(inviteWaitingEmployees, call => reinviteWaiting(call, call.body.format)),
];
