import { array, object, type InferType } from 'yup';
import { flag, text, time, whole } from '../input/fields';
import { ADMINS, endpoint, SUPERVISORS } from './endpoint';
import { bool, int, listOf, pageOf, paging, str } from './shapes';

const weekday = whole(0, 6, 'weekday_range').required();

const hoursInput = {
  start: time.required(),
  end: time.required(),
  breakMin: whole(0, 240, 'break_range').required(),
  gap: object({ start: time.required(), end: time.required() })
    .nullable()
    .optional()
    .default(undefined),
};

export const scheduleInput = object({
  name: text(120).required(),
  weekdays: array(weekday).min(1).max(7).required(),
  ...hoursInput,
  graceMin: whole(0, 60, 'grace_range').required(),
  overrides: array(object({ weekday, ...hoursInput })).max(7),
});

const hoursShape = {
  start: str,
  end: str,
  breakMin: int,
  gap: object({ start: str, end: str }).nullable(),
};

export const scheduleShape = object({
  id: str,
  companyId: str,
  name: str,
  weekdays: listOf(int),
  ...hoursShape,
  graceMin: int,
  overrides: listOf(object({ weekday: int, ...hoursShape })),
  archived: bool,
});
export type Schedule = InferType<typeof scheduleShape>;

export const listSchedules = endpoint({
  method: 'GET',
  path: '/schedules',
  summary: 'Schedules by name, as they stand today',
  allow: SUPERVISORS,
  query: object({ ...paging, includeArchived: flag }),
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
