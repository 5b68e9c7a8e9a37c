import { chunk, groupBy } from 'es-toolkit';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { CompanyDb } from '../database/company-db';
import type { Tables } from '../database/tables';
import { SEQUENCE_COLUMNS, SEQUENCE_REASONS, type Restanding, type SequenceRow } from './standing';

const IDS_PER_UPDATE = 500;

const inSequence = sql<SqlBool>`("syncState" = 'synced' or "reason" in (${sql.join(SEQUENCE_REASONS)}))`;

/** The punches that go through the state machine, whether or not it accepts them. */
export function selectSequence(db: CompanyDb): SelectQueryBuilder<Tables, 'punches', SequenceRow> {
  return db.selectFrom('punches').select(SEQUENCE_COLUMNS).where(inSequence);
}

export async function saveStandings(tx: CompanyDb, changes: Restanding[]): Promise<void> {
  const alike = groupBy(changes, ({ standing }) => JSON.stringify(standing));
  for (const some of Object.values(alike).flatMap(group => chunk(group, IDS_PER_UPDATE))) {
    const ids = some.map(({ id }) => id);
    await tx.update('punches').set(some[0]!.standing).where('id', 'in', ids).execute();
  }
}
