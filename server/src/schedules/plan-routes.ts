import {
  createSchedule,
  getSchedule,
  listSchedules,
  removeSchedule,
  restoreSchedule,
  undoScheduleVersion,
  updateSchedule,
  type ScheduleDetail,
} from '@paband/core/api/schedules';
import { matchKey } from '@paband/core/input/match-key';
import { localDate } from '@paband/core/time/dates';
import { sortBy } from 'es-toolkit';
import { mapPage, slicePage } from '../database/paging';
import { route, type Route, type Visit } from '../http/route';
import { headcountsOn } from './holders';
import { presentDetail, presentSchedule } from './present-schedule';
import {
  addSchedule,
  archiveOrDelete,
  dropVersion,
  editSchedule,
  scheduleById,
  unarchive,
} from './schedules';
import type { ScheduleRow } from './tables';

async function inDetail({ db, now }: Visit, row: ScheduleRow): Promise<ScheduleDetail> {
  const today = localDate(now);
  return presentDetail(row, today, await headcountsOn(db, today));
}

export const planRoutes: Route[] = [
  route(listSchedules, async ({ db, query, now }) => {
    const today = localDate(now);
    const rows = await db
      .selectFrom('schedules')
      .selectAll()
      .$if(!query.includeArchived, some => some.where('archived', '=', 0))
      .execute();
    const headcounts = query.detailed ? await headcountsOn(db, today) : null;
    const page = slicePage(sortBy(rows, [row => matchKey(row.name), 'id']), query);
    return mapPage(page, row =>
      headcounts ? presentDetail(row, today, headcounts) : presentSchedule(row, today),
    );
  }),

  route(createSchedule, async call =>
    presentSchedule(await addSchedule(call, call.body), localDate(call.now)),
  ),

  route(getSchedule, async call => inDetail(call, await scheduleById(call.db, call.params.id))),

  route(updateSchedule, async call =>
    inDetail(call, await editSchedule(call, call.params.id, call.body)),
  ),

  route(undoScheduleVersion, call => dropVersion(call, call.params.id, call.params.from)),

  route(removeSchedule, call => archiveOrDelete(call, call.params.id)),

  route(restoreSchedule, async call =>
    presentSchedule(await unarchive(call, call.params.id), localDate(call.now)),
  ),
];
