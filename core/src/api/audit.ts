import { mixed, object, type InferType } from 'yup';
import { oneOf } from '../input/fields';
import { ADMINS, endpoint } from './endpoint';
import { choice, listOf, pageOf, paging, str } from './shapes';

export const AUDIT_ACTIONS = [
  'company_changed',
  'company_exported',
  'location_added',
  'location_changed',
  'location_removed',
  'employee_added',
  'employee_changed',
  'employee_deactivated',
  'employee_reactivated',
  'invite_issued',
  'password_reset',
  'enrollment_added',
  'enrollment_removed',
  'badge_issued',
  'kiosk_paired',
  'kiosk_changed',
  'kiosk_unpaired',
  'schedule_added',
  'schedule_changed',
  'schedule_removed',
  'assignment_added',
  'assignment_removed',
  'holiday_added',
  'holiday_removed',
  'leave_requested',
  'leave_approved',
  'leave_rejected',
  'leave_removed',
  'punch_entered',
  'punch_accepted',
  'punch_voided',
  'correction_approved',
  'correction_rejected',
  'day_confirmed',
  'payroll_rules_changed',
  'pay_line_added',
  'pay_line_removed',
  'payroll_finalized',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export type AuditValue = string | number | boolean | null;

export interface AuditChange {
  /** The field's name in the API. */
  field: string;
  before: AuditValue;
  after: AuditValue;
}

const auditValue = mixed<NonNullable<AuditValue>>().defined().nullable();

const auditEntryShape = object({
  id: str,
  at: str,
  actorId: str.nullable(),
  actorName: str,
  action: choice(AUDIT_ACTIONS),
  subjectId: str.nullable(),
  subjectName: str,
  changes: listOf(object({ field: str, before: auditValue, after: auditValue })),
});
export type AuditEntry = InferType<typeof auditEntryShape>;

export const listAuditEntries = endpoint({
  method: 'GET',
  path: '/audit',
  summary: 'Who changed what, newest first. No call changes or removes an entry',
  allow: ADMINS,
  query: object({ ...paging, action: oneOf(AUDIT_ACTIONS) }),
  response: pageOf(auditEntryShape),
});
