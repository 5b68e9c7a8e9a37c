import { LOOK_BACK } from '@paband/core/attendance/rejudge';
import { SEQUENCE_REASONS } from '@paband/core/attendance/vocabulary';
import type { Instant, LocalDate } from '@paband/core/time/dates';
import { chunk, groupBy } from 'es-toolkit';
import { sql, type SelectQueryBuilder } from 'kysely';
import { IDS_PER_QUERY } from '../database/columns';
import { prepare, type CompanyDb } from '../database/company-db';
import type { Tables } from '../database/tables';
import { SEQUENCE_COLUMNS, type Restanding, type SequenceRow } from './standing';

/** Keeps the planner off the index by day, where it would read the whole company's punches. */
export const UNINDEXED_WORK_DAY = sql<LocalDate>`"workDay" || ''`;

type SequenceQuery = SelectQueryBuilder<Tables, 'punches', SequenceRow>;

export function selectStandings(db: CompanyDb): SequenceQuery {
  return db.selectFrom('punches').select(SEQUENCE_COLUMNS);
}

/** What it takes to judge a change to one employee's punches at `changedAt`, or later. */
export interface History {
  changedAt: Instant;
  rows: SequenceRow[];
}

interface Span {
  employeeId: string;
  from: Instant;
  changedAt: Instant;
}

const sinceLastIn = prepare((db, { employeeId, from, changedAt }: Span) => {
  const lastIn = db
    .selectFrom('punches')
    .select('at')
    .where('employeeId', '=', employeeId)
    .where('at', '>=', from)
    .where('at', '<', changedAt)
    .where('type', '=', 'in')
    .where('syncState', '=', 'synced')
    .orderBy('at', 'desc')
    .limit(sql.lit(1));
  return selectStandings(db)
    .where('employeeId', '=', employeeId)
    .where('at', '>=', sql<Instant>`coalesce(${lastIn}, ${from})`)
    .orderBy('at');
});

/** Nothing before the last counted `in` matters, unless another punch shares its instant. */
export async function readHistory(
  tx: CompanyDb,
  employeeId: string,
  changedAt: Instant,
): Promise<History> {
  const from = changedAt - LOOK_BACK;
  const rows = await tx.run(sinceLastIn, { employeeId, from, changedAt });
  const [first, second] = rows;
  if (!second || second.at !== first?.at) return { changedAt, rows };
  const all = selectStandings(tx).where('employeeId', '=', employeeId).where('at', '>=', from);
  return { changedAt, rows: await all.execute() };
}

/** `isInSequence`, as a query. */
export function selectSequence(db: CompanyDb): SequenceQuery {
  return selectStandings(db).where(eb =>
    eb('syncState', '=', 'synced').or('reason', 'in', SEQUENCE_REASONS),
  );
}

export async function saveStandings(tx: CompanyDb, changes: Restanding[]): Promise<void> {
  const alike = groupBy(changes, ({ standing }) => JSON.stringify(standing));
  for (const some of Object.values(alike).flatMap(group => chunk(group, IDS_PER_QUERY))) {
    const ids = some.map(({ id }) => id);
    await tx.update('punches').set(some[0]!.standing).where('id', 'in', ids).execute();
  }
}
