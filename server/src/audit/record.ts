import { randomUUID } from 'node:crypto';
import type { AuditAction, AuditChange, AuditValue } from '@paband/core/api/audit';
import type { Instant } from '@paband/core/time/dates';
import { toJson } from '../database/columns';
import type { CompanyDb } from '../database/company-db';

/** Who is acting, and when. A route's call is one. */
export interface Acting {
  caller: { userId: string | null; name: string };
  now: Instant;
}

type Fields = Record<string, AuditValue | undefined>;

export interface AuditEvent {
  action: AuditAction;
  subject: { id: string | null; name: string };
  /** Values that a person can read: names rather than ids, instants as ISO text. */
  before?: Fields;
  after?: Fields;
}

function changesOf({ before = {}, after = {} }: AuditEvent): AuditChange[] {
  return Object.keys({ ...before, ...after })
    .map(field => ({ field, before: before[field] ?? null, after: after[field] ?? null }))
    .filter(change => (change.before ?? '') !== (change.after ?? ''));
}

/** Call it in the transaction that makes the change. */
export async function recordAudit(
  tx: CompanyDb,
  { caller, now }: Acting,
  events: AuditEvent | AuditEvent[],
): Promise<void> {
  await tx.insertMany(
    'auditEntries',
    [events].flat().map(event => ({
      id: randomUUID(),
      at: now,
      actorId: caller.userId,
      actorName: caller.name,
      action: event.action,
      subjectId: event.subject.id,
      subjectName: event.subject.name,
      changes: toJson(changesOf(event)),
    })),
  );
}
