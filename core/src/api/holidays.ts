import { object, type InferType } from 'yup';
import { date, text, whole } from '../input/fields';
import { ADMINS, endpoint, PEOPLE } from './endpoint';
import { byId, pageOf, paging, rangeEnd, str } from './shapes';

export const holidayInput = object({
  date: date.required(),
  name: text(120).required(),
  /** For Eid: one holiday is added for each date, and the answer is the first. */
  days: whole(1, 14, 'holiday_days_range').default(1),
});

export const holidayShape = object({ id: str, date: str, name: str });
export type Holiday = InferType<typeof holidayShape>;

export const listHolidays = endpoint({
  method: 'GET',
  path: '/holidays',
  summary: "The company's holidays by date",
  allow: PEOPLE,
  query: object({ ...paging, from: date, to: rangeEnd }),
  response: pageOf(holidayShape),
});

export const createHoliday = endpoint({
  method: 'POST',
  path: '/holidays',
  summary: 'Add a holiday on any date that is not finalized',
  allow: ADMINS,
  body: holidayInput,
  response: holidayShape,
  creates: true,
});

export const removeHoliday = endpoint({
  method: 'DELETE',
  path: '/holidays/:id',
  summary: 'Make a holiday an ordinary day again',
  allow: ADMINS,
  params: byId,
});
