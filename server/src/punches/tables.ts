import type {
  DevicePlatform,
  PunchFlag,
  PunchReason,
  PunchSource,
  PunchType,
  ReviewState,
  SyncState,
  VerifyResult,
} from '@paband/core/attendance/vocabulary';
import type { Instant, LocalDate } from '@paband/core/time/dates';
import type { Bit, Json } from '../database/columns';

export interface PunchRow {
  companyId: string;
  id: string;
  employeeId: string;
  type: PunchType;
  at: Instant;
  /** The device's own time, where the server corrected it. */
  deviceAt: Instant | null;
  /** Its first arrival. */
  receivedAt: Instant;
  workDay: LocalDate;
  /** The work day that a correction named. */
  pinnedDay: LocalDate | null;
  /** A voided punch is `rejected`, with the reason `voided`. */
  syncState: SyncState;
  reason: PunchReason | null;
  source: PunchSource;
  platform: DevicePlatform | null;
  deviceId: string | null;
  /** The location that the distance was measured from. */
  locationId: string;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  distanceM: number | null;
  insideGeofence: Bit | null;
  faceScore: number | null;
  voiceScore: number | null;
  verifyResult: VerifyResult | null;
  photoRef: string | null;
  voiceRef: string | null;
  flags: Json<PunchFlag[]>;
  /** Who made a correction, and why. */
  enteredBy: string | null;
  note: string | null;
  review: ReviewState;
  reviewerId: string | null;
  reviewedAt: Instant | null;
  reviewNote: string | null;
}

/** What the next try of a pending punch needs to know of the earlier ones. */
export interface PendingPunchRow {
  companyId: string;
  id: string;
  /** Why its time or place will have it rejected, once its samples have been checked. */
  objection: PunchReason | null;
  /** The hashes of the samples sent last, and of those already counted as an attempt. */
  lastSent: Json<string[]>;
  mismatched: Json<string[]>;
  triedAt: Instant;
}

export interface PunchTables {
  punches: PunchRow;
  pendingPunches: PendingPunchRow;
}
