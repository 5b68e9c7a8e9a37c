import { object, type InferType } from 'yup';
import { date, flag, says, upTo, uuid, uuids, whole } from '../input/fields';
import { MAX_ROTATION_STEPS } from '../schedules/rotations';
import { ADMINS, endpoint, PEOPLE } from './endpoint';
import { bool, byId, int, listOf, pageOf, paging, rangeEnd, str } from './shapes';

const rotationStep = object({
  /** Null for days off. */
  scheduleId: uuid.nullable().default(null),
  days: whole(1, 366, 'rotation_days_range').required(),
});

export const assignmentInput = object({
  scheduleId: uuid.nullable().test('either', (scheduleId, { parent, createError }) => {
    const { rotation, daysOff } = parent as { rotation?: unknown; daysOff?: unknown };
    const given = [scheduleId, rotation, daysOff].filter(Boolean).length;
    if (given === 1) return true;
    return createError({ message: says(given > 1 ? 'schedule_or_rotation' : 'not_a_choice') });
  }),
  rotation: upTo(MAX_ROTATION_STEPS, rotationStep)
    .min(2, says('rotation_too_short'))
    .nullable()
    .test('works', says('rotation_all_off'), steps => {
      return !steps || steps.some(step => step?.scheduleId);
    }),
  /** In place of a schedule or a rotation. It needs `to`. */
  daysOff: flag,
  /** The schedule's weekly days off are worked too. */
  everyDay: flag,
  /** Today unless given. */
  from: date.nullable(),
  /** After this date the earlier schedule returns. */
  to: rangeEnd.nullable().when('daysOff', { is: true, then: to => to.required() }),
});
export type AssignmentInput = InferType<typeof assignmentInput>;

export const groupAssignmentInput = assignmentInput.shape({ employeeIds: uuids });
export type GroupAssignmentInput = InferType<typeof groupAssignmentInput>;

const assignmentFields = object({
  id: str,
  from: str,
  to: str.nullable(),
  scheduleId: str.nullable(),
  rotation: listOf(object({ scheduleId: str.nullable(), days: int })).nullable(),
  everyDay: bool.optional(),
  shared: bool.optional(),
});

const assignmentShape = assignmentFields.shape({ employeeId: str });

export const listAssignments = endpoint({
  method: 'GET',
  path: '/employees/:id/assignments',
  summary: "An employee's assignments in the order made. The first covers all earlier dates",
  allow: PEOPLE,
  params: byId,
  query: object(paging),
  response: pageOf(assignmentShape),
});

export const createAssignment = endpoint({
  method: 'POST',
  path: '/employees/:id/assignments',
  summary: 'Give an employee a schedule or a rotation, from a date or for a range of dates',
  allow: ADMINS,
  params: byId,
  body: assignmentInput,
  response: assignmentShape,
  creates: true,
});

export const undoAssignment = endpoint({
  method: 'DELETE',
  path: '/employees/:id/assignments/:assignmentId',
  summary: 'Undo an assignment for one employee, as if it had never been made',
  allow: ADMINS,
  params: byId.shape({ assignmentId: uuid.required() }),
});

export const createGroupAssignment = endpoint({
  method: 'POST',
  path: '/assignments',
  summary: 'Make one assignment for many employees: for all of them, or for none',
  allow: ADMINS,
  body: groupAssignmentInput,
  response: assignmentFields,
  creates: true,
});

export const undoGroupAssignment = endpoint({
  method: 'DELETE',
  path: '/assignments/:id',
  summary: 'Undo an assignment for everyone who has it',
  allow: ADMINS,
  params: byId,
});
