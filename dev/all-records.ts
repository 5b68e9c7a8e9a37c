import { sql } from 'kysely';
import { tablesParentsFirst } from '../server/src/database/catalog';
import { createLog } from '../server/src/startup/log';
import { readSettings } from '../server/src/startup/settings';
import { withExistingDatabase } from '../server/src/startup/storage';
import type { ProcessSettings } from './server-process';

/** Every row of every table as JSON text, in one order whatever the database. */
export function allRecords(settings: ProcessSettings): Promise<Record<string, string[]>> {
  return withExistingDatabase(readSettings(settings), createLog('error'), async db => {
    const records: Record<string, string[]> = {};
    for (const table of await tablesParentsFirst(db)) {
      const { rows } = await sql`select * from ${sql.id(table)}`.execute(db);
      records[table] = rows.map(row => JSON.stringify(row)).sort();
    }
    return records;
  });
}
