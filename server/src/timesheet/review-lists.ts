import type { Punch } from '@paband/core/api/punches';
import type { listPunchesInReview, ReviewCounts } from '@paband/core/api/review';
import type { Page } from '@paband/core/api/shapes';
import type { SelectQueryBuilder } from 'kysely';
import { withinReach } from '../access/reach';
import { companyFacts, type CompanyFacts } from '../company/facts';
import { mapPage, queryPage } from '../database/paging';
import type { Tables } from '../database/tables';
import type { Call, Visit } from '../http/route';
import { presentPunch } from '../punches/present-punch';
import { UNINDEXED_WORK_DAY } from '../punches/sequence-rows';
import { employeeNameIn } from './names';
import { assertFilterInReach } from './people-in-reach';

/** Finalizing settles a period's punches. One that came too late for it still needs an answer. */
function awaitingReview(
  { db, caller }: Visit,
  { finalized }: CompanyFacts,
): SelectQueryBuilder<Tables, 'punches', object> {
  return db
    .selectFrom('punches')
    .where('review', '=', 'needed')
    .where(withinReach(caller, 'punches.employeeId', 'decide'))
    .where(eb => {
      const open = finalized.map(({ from, to }) => eb.not(eb.between('workDay', from, to)));
      return eb.or([eb('reason', '=', 'period_locked'), eb.and(open)]);
    });
}

export async function pageOfPunchesInReview(
  call: Call<typeof listPunchesInReview>,
): Promise<Page<Punch>> {
  const { employeeId, from, to } = call.query;
  let punches = awaitingReview(call, await companyFacts(call.db))
    .selectAll()
    .select(employeeNameIn('punches'));
  await assertFilterInReach(call);
  if (employeeId) punches = punches.where('employeeId', '=', employeeId);
  if (from) punches = punches.where(UNINDEXED_WORK_DAY, '>=', from);
  if (to) punches = punches.where(UNINDEXED_WORK_DAY, '<=', to);
  // Ordered by work day, SQLite would walk every punch in that index to find the few in review.
  const page = await queryPage(punches, call.query, { at: 'integer', id: 'text' });
  return mapPage(page, row => presentPunch(row, row.employeeName));
}

export async function countWaiting(visit: Visit): Promise<ReviewCounts> {
  const { db, caller } = visit;
  const { punches } = await awaitingReview(visit, await companyFacts(db))
    .select(eb => eb.fn.countAll<number>().as('punches'))
    .executeTakeFirstOrThrow();
  const { corrections } = await db
    .selectFrom('corrections')
    .select(eb => eb.fn.countAll<number>().as('corrections'))
    .where('status', '=', 'pending')
    .where(withinReach(caller, 'corrections.employeeId', 'decide'))
    .executeTakeFirstOrThrow();
  return { punches, corrections };
}
