import type { CompanyDb } from '../database/company-db';
import { found } from '../http/problem';
import type { Route } from '../http/route';

// An `employeeId` is left to its handler, which knows how far the caller must reach.
const TABLES = {
  locationId: 'locations',
  scheduleId: 'schedules',
  managerId: 'employees',
} as const;

interface Filtered {
  db: CompanyDb;
  query: Record<string, string | undefined>;
}

async function assertFiltersKnown({ db, query }: Filtered): Promise<void> {
  for (const [name, table] of Object.entries(TABLES)) {
    const id = query[name];
    if (id) found(await db.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst());
  }
}

/** A filter that names no record of this company is a 404, where an empty list would mislead. */
export function checkingFilters({ endpoint, handle }: Route): Route {
  if (!endpoint.query || endpoint.allow === 'anyone') return { endpoint, handle };
  return { endpoint, handle: call => assertFiltersKnown(call).then(() => handle(call)) };
}
