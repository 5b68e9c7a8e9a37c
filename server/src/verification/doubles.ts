import { setImmediate as nextTurn } from 'node:timers/promises';
import { scorePasses } from '@paband/core/attendance/verification';
import { orderBy } from 'es-toolkit';
import type { CompanyDb } from '../database/company-db';
import type { Services } from '../services';
import type { Template } from './matcher';
import { unsealTemplate } from './templates';

const TEMPLATES_PER_QUERY = 250;
const MAX_DOUBLES = 5;

/** The colleagues whom this face would pass as, the most alike first. */
export async function findDoubles(
  { keys, matchers: { face } }: Services,
  db: CompanyDb,
  employeeId: string,
  template: Template,
): Promise<string[]> {
  const colleagues = db
    .selectFrom('enrollments')
    .select(['id', 'employeeId', 'modelId', 'sealedTemplate'])
    .where('employeeId', '<>', employeeId)
    .where('kind', '=', 'face')
    .where('modelId', '=', face.modelId)
    .orderBy('employeeId')
    .limit(TEMPLATES_PER_QUERY);

  const alike: { employeeId: string; score: number }[] = [];
  let after: string | undefined = '';
  while (after !== undefined) {
    const page: typeof colleagues = colleagues.where('employeeId', '>', after);
    const rows = await page.execute();
    for (const row of rows) {
      const score = face.compare(template, unsealTemplate(keys, row));
      if (scorePasses('face', score)) alike.push({ employeeId: row.employeeId, score });
    }
    after = rows[TEMPLATES_PER_QUERY - 1]?.employeeId;
    // SQLite answers without leaving the event loop, and punches must not wait for this search.
    await nextTurn();
  }
  return orderBy(alike, ['score'], ['desc'])
    .slice(0, MAX_DOUBLES)
    .map(double => double.employeeId);
}
