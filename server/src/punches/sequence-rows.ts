import { chunk, groupBy } from 'es-toolkit';
import type { SelectQueryBuilder } from 'kysely';
import type { CompanyDb } from '../database/company-db';
import type { Tables } from '../database/tables';
import { SEQUENCE_COLUMNS, type Restanding, type SequenceRow } from './standing';

const IDS_PER_UPDATE = 500;

export function selectSequence(db: CompanyDb): SelectQueryBuilder<Tables, 'punches', SequenceRow> {
  return db.selectFrom('punches').select(SEQUENCE_COLUMNS);
}

export async function saveStandings(tx: CompanyDb, changes: Restanding[]): Promise<void> {
  const alike = groupBy(changes, ({ standing }) => JSON.stringify(standing));
  for (const some of Object.values(alike).flatMap(group => chunk(group, IDS_PER_UPDATE))) {
    const ids = some.map(({ id }) => id);
    await tx.update('punches').set(some[0]!.standing).where('id', 'in', ids).execute();
  }
}
