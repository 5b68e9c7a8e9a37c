import { randomUUID } from 'node:crypto';
import { createHoliday, listHolidays, removeHoliday } from '@paband/core/api/holidays';
import { addDays, datesIn } from '@paband/core/time/dates';
import { recordAudit } from '../audit/record';
import { assertUnlocked, readCompanyFacts } from '../company/facts';
import { lockCompany } from '../company/locks';
import { queryPage } from '../database/paging';
import { found, invalidField } from '../http/problem';
import { route, type Route } from '../http/route';
import { holidaysIn } from './calendars';

export const holidayRoutes: Route[] = [
  route(listHolidays, ({ db, query }) => {
    let holidays = db.selectFrom('holidays').select(['id', 'date', 'name']);
    if (query.from) holidays = holidays.where('date', '>=', query.from);
    if (query.to) holidays = holidays.where('date', '<=', query.to);
    return queryPage(holidays, query, { date: 'text' });
  }),

  route(createHoliday, call =>
    call.db.transaction(async tx => {
      const { date: from, name, days } = call.body;
      const to = addDays(from, days - 1);
      await lockCompany(tx);
      assertUnlocked(await readCompanyFacts(tx), from, to);
      const [taken] = await holidaysIn(tx, { from, to });
      if (taken) throw invalidField('date', 'holiday_exists', taken);

      const added = datesIn({ from, to }).map(date => ({ id: randomUUID(), date, name }));
      await tx.insertMany('holidays', added);
      await recordAudit(
        tx,
        call,
        added.map(({ date, ...subject }) => ({
          action: 'holiday_added',
          subject,
          after: { date },
        })),
      );
      return found(added[0]);
    }),
  ),

  route(removeHoliday, call =>
    call.db.transaction(async tx => {
      await lockCompany(tx);
      const { date, ...subject } = found(
        await tx
          .deleteFrom('holidays')
          .where('id', '=', call.params.id)
          .returning(['id', 'date', 'name'])
          .executeTakeFirst(),
      );
      assertUnlocked(await readCompanyFacts(tx), date);
      await recordAudit(tx, call, { action: 'holiday_removed', subject, before: { date } });
    }),
  ),
];
