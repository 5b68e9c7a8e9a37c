import { listAuditEntries } from '@paband/core/api/audit';
import { toIso } from '@paband/core/time/dates';
import { fromJson } from '../database/columns';
import { mapPage, queryPage } from '../database/paging';
import { route, type Route } from '../http/route';

export const auditRoutes: Route[] = [
  route(listAuditEntries, async ({ db, query }) => {
    let entries = db
      .selectFrom('auditEntries')
      .select([
        'id',
        'at',
        'actorId',
        'actorName',
        'action',
        'subjectId',
        'subjectName',
        'changes',
      ]);
    if (query.action) entries = entries.where('action', '=', query.action);
    const page = await queryPage(entries, query, { at: 'integer', id: 'text' }, 'desc');
    return mapPage(page, row => ({ ...row, at: toIso(row.at), changes: fromJson(row.changes) }));
  }),
];
