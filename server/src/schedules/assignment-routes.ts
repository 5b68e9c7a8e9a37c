import {
  createAssignment,
  createGroupAssignment,
  listAssignments,
  undoAssignment,
  undoGroupAssignment,
} from '@paband/core/api/assignments';
import { uniq } from 'es-toolkit';
import { employeeInReach } from '../access/reach';
import { lockCompany, lockEmployee } from '../company/locks';
import { fromJson } from '../database/columns';
import { mapPage, slicePage } from '../database/paging';
import { invalidField } from '../http/problem';
import { route, type Route } from '../http/route';
import { assign, unassign } from './assign';
import { HOLDER_COLUMNS, holdersOf } from './holders';

export const assignmentRoutes: Route[] = [
  route(listAssignments, async call => {
    const { id, assignments } = await employeeInReach(call, call.params.id, 'attendance');
    const page = slicePage(fromJson(assignments), call.query);
    return mapPage(page, assignment => ({ ...assignment, employeeId: id }));
  }),

  route(createAssignment, call =>
    call.db.transaction(async tx => {
      const employee = await lockEmployee(tx, call.params.id);
      return { ...(await assign(tx, call, [employee], call.body)), employeeId: employee.id };
    }),
  ),

  route(undoAssignment, call =>
    call.db.transaction(async tx => {
      const employee = await lockEmployee(tx, call.params.id);
      await unassign(tx, call, [employee], call.params.assignmentId);
    }),
  ),

  route(createGroupAssignment, call =>
    call.db.transaction(async tx => {
      await lockCompany(tx);
      const ids = uniq(call.body.employeeIds);
      const employees = await tx
        .selectFrom('employees')
        .select(HOLDER_COLUMNS)
        .where('id', 'in', ids)
        .execute();
      if (employees.length < ids.length) throw invalidField('employeeIds', 'not_a_choice');
      return assign(tx, call, employees, call.body);
    }),
  ),

  route(undoGroupAssignment, call =>
    call.db.transaction(async tx => {
      await lockCompany(tx);
      await unassign(tx, call, await holdersOf(tx, call.params.id), call.params.id);
    }),
  ),
];
