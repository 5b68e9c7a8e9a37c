import {
  deleteCompany,
  exportCompany,
  getCompany,
  updateCompany,
  type Company,
} from '@paband/core/api/company';
import { localDate } from '@paband/core/time/dates';
import { isEqual, merge } from 'es-toolkit';
import { recordAudit } from '../audit/record';
import { assertOwnPassword } from '../auth/set-password';
import { bit } from '../database/columns';
import type { CompanyDb } from '../database/company-db';
import { found } from '../http/problem';
import { route, type Route } from '../http/route';
import { eraseCompany } from './erase';
import { zipCompany } from './export';
import { lockCompany } from './locks';
import { presentCompany } from './present-company';

async function readCompany(db: CompanyDb): Promise<Company> {
  return presentCompany(found(await db.selectFrom('companies').selectAll().executeTakeFirst()));
}

export const companyRoutes: Route[] = [
  route(getCompany, ({ db }) => readCompany(db)),

  route(updateCompany, call =>
    call.db.transaction(async tx => {
      await lockCompany(tx);
      const before = await readCompany(tx);
      const after: Company = merge({ ...before }, call.body);
      if (isEqual(before, after)) return after;
      await tx
        .update('companies')
        .set({
          name: after.name,
          mapEnabled: bit(after.mapEnabled),
          browserPunches: bit(after.browserPunches),
          retentionDays: after.retentionDays,
        })
        .execute();
      await recordAudit(tx, call, { action: 'company_changed', subject: after, before, after });
      return after;
    }),
  ),

  route(exportCompany, async call => {
    const { services, db, query, now } = call;
    await recordAudit(db, call, { action: 'company_exported', subject: await readCompany(db) });
    return {
      content: await zipCompany(services, db, query.media),
      mediaType: 'application/zip',
      fileName: `paband-${localDate(now)}.zip`,
    };
  }),

  route(deleteCompany, async call => {
    await assertOwnPassword(call, 'password', call.body.password);
    await eraseCompany(call);
  }),
];
