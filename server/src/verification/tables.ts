import type { BiometricKind } from '@paband/core/attendance/vocabulary';
import type { Instant } from '@paband/core/time/dates';
import type { Json } from '../database/columns';

export interface EnrollmentRow {
  companyId: string;
  id: string;
  employeeId: string;
  kind: BiometricKind;
  /** `failed` when a new model could make no template from the stored samples. */
  status: 'enrolled' | 'failed';
  sealedTemplate: string;
  modelId: string;
  /** Also when the employee's consent was recorded. */
  enrolledAt: Instant;
  /** The user who recorded that consent. */
  consentTakenBy: string;
  /** The employees whose face this one matched when it was enrolled. */
  possibleDoubles: Json<string[]>;
}

/** Every file in the media store has a row here. */
export interface SampleRow {
  companyId: string;
  ref: string;
  employeeId: string;
  kind: BiometricKind;
  mediaType: string;
  /** A row is `arriving` before its file is written, and `discarded` until that has been removed. */
  purpose: 'arriving' | 'punch' | 'enrollment' | 'discarded';
  /** The punch or the enrollment. */
  ownerId: string;
  /** Its place among its owner's samples of this kind, from 0. */
  position: number;
  createdAt: Instant;
}

/** Outlives its sample, so that a copy of a deleted photo is still known. */
interface SampleHashRow {
  companyId: string;
  hash: string;
  /** The punch or enrollment that used it first. */
  ownerId: string;
}

interface MismatchRow {
  companyId: string;
  employeeId: string;
  count: number;
  lastAt: Instant;
}

export interface VerificationTables {
  enrollments: EnrollmentRow;
  samples: SampleRow;
  sampleHashes: SampleHashRow;
  mismatches: MismatchRow;
}
