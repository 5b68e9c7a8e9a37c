import { randomUUID } from 'node:crypto';
import { createHoliday, listHolidays, removeHoliday } from '@paband/core/api/holidays';
import { recordAudit } from '../audit/record';
import { assertUnlocked, readCompanyFacts } from '../company/facts';
import { lockCompany } from '../company/locks';
import { queryPage } from '../database/paging';
import { found, invalidField } from '../http/problem';
import { route, type Route } from '../http/route';

export const holidayRoutes: Route[] = [
  route(listHolidays, ({ db, query }) => {
    let holidays = db.selectFrom('holidays').select(['id', 'date', 'name']);
    if (query.from) holidays = holidays.where('date', '>=', query.from);
    if (query.to) holidays = holidays.where('date', '<=', query.to);
    return queryPage(holidays, query, { date: 'text' });
  }),

  route(createHoliday, call =>
    call.db.transaction(async tx => {
      const { date, name } = call.body;
      await lockCompany(tx);
      assertUnlocked(await readCompanyFacts(tx), date);
      const taken = await tx
        .selectFrom('holidays')
        .select('name')
        .where('date', '=', date)
        .executeTakeFirst();
      if (taken) throw invalidField('date', 'holiday_exists', taken);

      const holiday = { id: randomUUID(), date, name };
      await tx.insert('holidays', holiday).execute();
      await recordAudit(tx, call, { action: 'holiday_added', subject: holiday, after: { date } });
      return holiday;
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
