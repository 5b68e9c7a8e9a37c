import type { AuditAction, AuditChange } from '@paband/core/api/audit';
import type { Instant } from '@paband/core/time/dates';
import type { Json } from '../database/columns';

interface AuditRow {
  companyId: string;
  id: string;
  at: Instant;
  actorId: string | null;
  actorName: string;
  action: AuditAction;
  subjectId: string | null;
  subjectName: string;
  changes: Json<AuditChange[]>;
}

export interface AuditTables {
  auditEntries: AuditRow;
}
