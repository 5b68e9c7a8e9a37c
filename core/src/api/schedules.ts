import { object, type InferType, type TestContext, type ValidationError } from 'yup';
import { date, flag, says, text, time, upTo, whole } from '../input/fields';
import { breakFitsShift, gapFitsShift } from '../schedules/hours';
import { ADMINS, endpoint, SUPERVISORS } from './endpoint';
import { bool, byId, int, listOf, pageOf, paging, str } from './shapes';

const weekday = whole(0, 6, 'weekday_range').required();

const hoursFields = object({
  start: time.required(),
  end: time.required(),
  breakMin: whole(0, 720, 'break_range').required(),
  gap: object({ start: time.required(), end: time.required() })
    .nullable()
    .optional()
    .default(undefined),
});

function faultAt(context: TestContext, field: string, message: string): ValidationError {
  return context.createError({ path: context.path ? `${context.path}.${field}` : field, message });
}

export const hoursInput = hoursFields.test('fit', (hours, context) => {
  // A field that is wrong by itself has its own message.
  if (!hours || !hoursFields.isValidSync(hours, { strict: true })) return true;
  if (!gapFitsShift(hours)) return faultAt(context, 'gap.start', says('gap_outside_shift'));
  return breakFitsShift(hours) || faultAt(context, 'breakMin', says('break_too_long'));
});

const scheduleInput = hoursInput
  .shape({
    name: text(120).required(),
    weekdays: upTo(7, weekday).min(1).required(),
    graceMin: whole(0, 60, 'grace_range').required(),
    overrides: upTo(7, hoursInput.shape({ weekday })).nullable(),
  })
  .test('overrides', (plan, context) => {
    if (!Array.isArray(plan?.overrides) || !Array.isArray(plan.weekdays)) return true;
    const days = plan.overrides.map(override => override?.weekday);
    for (const [i, day] of days.entries()) {
      const field = `overrides[${i}].weekday`;
      if (days.indexOf(day) < i) return faultAt(context, field, says('override_repeated'));
      if (!plan.weekdays.includes(day)) return faultAt(context, field, says('override_on_day_off'));
    }
    return true;
  });
export type ScheduleInput = InferType<typeof scheduleInput>;

export const scheduleEdit = scheduleInput.shape({ from: date.nullable() });
export type ScheduleEdit = InferType<typeof scheduleEdit>;

export const hoursShape = object({
  start: str,
  end: str,
  breakMin: int,
  gap: object({ start: str, end: str }).nullable(),
});

const planShape = hoursShape.shape({
  weekdays: listOf(int),
  graceMin: int,
  overrides: listOf(hoursShape.shape({ weekday: int })),
});
export type SchedulePlan = InferType<typeof planShape>;

const scheduleShape = planShape.shape({
  id: str,
  companyId: str,
  name: str,
  archived: bool,
  /** The active employees who have it today, alone or in a rotation. */
  headcount: int.optional(),
  /** Oldest first. The first also covers all earlier dates. */
  versions: listOf(planShape.shape({ from: str })),
});
export type Schedule = InferType<typeof scheduleShape>;

const scheduleDetailShape = scheduleShape.shape({ headcount: int });
export type ScheduleDetail = InferType<typeof scheduleDetailShape>;

export const listSchedules = endpoint({
  method: 'GET',
  path: '/schedules',
  summary:
    'Schedules by name, as they stand today. `detailed` adds headcounts, which reads every employee',
  allow: SUPERVISORS,
  query: object({ ...paging, includeArchived: flag, detailed: flag }),
  response: pageOf(scheduleShape),
});

export const createSchedule = endpoint({
  method: 'POST',
  path: '/schedules',
  summary: 'Add a schedule',
  allow: ADMINS,
  body: scheduleInput,
  response: scheduleShape,
  creates: true,
});

export const getSchedule = endpoint({
  method: 'GET',
  path: '/schedules/:id',
  summary: 'One schedule as it stands today, with its dated versions',
  allow: SUPERVISORS,
  params: byId,
  response: scheduleDetailShape,
});

export const updateSchedule = endpoint({
  method: 'PUT',
  path: '/schedules/:id',
  summary: 'Set its hours from a date (today unless given) up to its next dated version',
  allow: ADMINS,
  params: byId,
  body: scheduleEdit,
  response: scheduleDetailShape,
});

export const undoScheduleVersion = endpoint({
  method: 'DELETE',
  path: '/schedules/:id/versions/:from',
  summary: 'Undo the edit that took effect on a date',
  allow: ADMINS,
  params: byId.shape({ from: date.required() }),
});

export const removeSchedule = endpoint({
  method: 'DELETE',
  path: '/schedules/:id',
  summary: 'Delete a schedule, or archive it if anyone has ever had it',
  allow: ADMINS,
  params: byId,
  response: object({ archived: bool }),
});

export const restoreSchedule = endpoint({
  method: 'POST',
  path: '/schedules/:id/restore',
  summary: 'Let an archived schedule be assigned again',
  allow: ADMINS,
  params: byId,
  response: scheduleShape,
});
