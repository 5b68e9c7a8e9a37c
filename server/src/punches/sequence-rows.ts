import { LOOK_BACK } from '@paband/core/attendance/rejudge';
import type { Instant } from '@paband/core/time/dates';
import { chunk, groupBy } from 'es-toolkit';
import type { SelectQueryBuilder } from 'kysely';
import { prepare, type CompanyDb } from '../database/company-db';
import type { Tables } from '../database/tables';
import { SEQUENCE_COLUMNS, SEQUENCE_REASONS, type Restanding, type SequenceRow } from './standing';

const IDS_PER_UPDATE = 500;

type SequenceQuery = SelectQueryBuilder<Tables, 'punches', SequenceRow>;

export function selectStandings(db: CompanyDb): SequenceQuery {
  return db.selectFrom('punches').select(SEQUENCE_COLUMNS);
}

/** What it takes to judge a change to one employee's punches at `changedAt`, or later. */
export interface History {
  changedAt: Instant;
  rows: SequenceRow[];
}

const standingsSince = prepare((db, { employeeId, from }: { employeeId: string; from: Instant }) =>
  selectStandings(db).where('employeeId', '=', employeeId).where('at', '>=', from),
);

export async function readHistory(
  tx: CompanyDb,
  employeeId: string,
  changedAt: Instant,
): Promise<History> {
  const rows = await tx.run(standingsSince, { employeeId, from: changedAt - LOOK_BACK });
  return { changedAt, rows };
}

/** `isInSequence`, as a query. */
export function selectSequence(db: CompanyDb): SequenceQuery {
  return selectStandings(db).where(eb =>
    eb('syncState', '=', 'synced').or('reason', 'in', SEQUENCE_REASONS),
  );
}

export async function saveStandings(tx: CompanyDb, changes: Restanding[]): Promise<void> {
  const alike = groupBy(changes, ({ standing }) => JSON.stringify(standing));
  for (const some of Object.values(alike).flatMap(group => chunk(group, IDS_PER_UPDATE))) {
    const ids = some.map(({ id }) => id);
    await tx.update('punches').set(some[0]!.standing).where('id', 'in', ids).execute();
  }
}
