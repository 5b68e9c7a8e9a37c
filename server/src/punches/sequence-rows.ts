import { chunk, groupBy } from 'es-toolkit';
import type { SelectQueryBuilder } from 'kysely';
import type { CompanyDb } from '../database/company-db';
import type { Tables } from '../database/tables';
import { SEQUENCE_COLUMNS, SEQUENCE_REASONS, type Restanding, type SequenceRow } from './standing';

const IDS_PER_UPDATE = 500;

type SequenceQuery = SelectQueryBuilder<Tables, 'punches', SequenceRow>;

export function selectStandings(db: CompanyDb): SequenceQuery {
  return db.selectFrom('punches').select(SEQUENCE_COLUMNS);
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
