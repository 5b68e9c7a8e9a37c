import type { CompanyDb } from '../database/company-db';
import type { LocationRow } from './tables';

export type Choice = Pick<LocationRow, 'id' | 'name' | 'archived'>;

/** The locations and schedules that an employee can be given, by id. */
export interface Workplace {
  locations: Map<string, Choice>;
  schedules: Map<string, Choice>;
}

export async function readWorkplace(db: CompanyDb): Promise<Workplace> {
  const read = async (table: keyof Workplace): Promise<Map<string, Choice>> => {
    const rows = await db.selectFrom(table).select(['id', 'name', 'archived']).execute();
    return new Map(rows.map(row => [row.id, row]));
  };
  return { locations: await read('locations'), schedules: await read('schedules') };
}
