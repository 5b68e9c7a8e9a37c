import type { BiometricKind } from '@paband/core/attendance/vocabulary';
import type { Instant } from '@paband/core/time/dates';

export interface EnrollmentRow {
  companyId: string;
  id: string;
  employeeId: string;
  kind: BiometricKind;
  sealedTemplate: string;
  modelId: string;
  enrolledAt: Instant;
}

export interface VerificationTables {
  enrollments: EnrollmentRow;
}
