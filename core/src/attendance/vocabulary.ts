export const PUNCH_TYPES = ['in', 'out', 'break_start', 'break_end'] as const;
export type PunchType = (typeof PUNCH_TYPES)[number];

export type ClockState = 'out' | 'in' | 'on_break';

export const PUNCH_SOURCES = ['phone', 'kiosk', 'correction'] as const;
export type PunchSource = (typeof PUNCH_SOURCES)[number];

export const PLATFORMS = ['android', 'ios', 'web'] as const;
export type DevicePlatform = (typeof PLATFORMS)[number];

export const SYNC_STATES = ['pending', 'synced', 'rejected'] as const;
export type SyncState = (typeof SYNC_STATES)[number];

export const VERIFY_MODES = ['none', 'face', 'voice', 'face_voice'] as const;
export type VerifyMode = (typeof VERIFY_MODES)[number];

export const BIOMETRIC_KINDS = ['face', 'voice'] as const;
export type BiometricKind = (typeof BIOMETRIC_KINDS)[number];

export const VERIFY_RESULTS = ['passed', 'failed', 'skipped'] as const;
export type VerifyResult = (typeof VERIFY_RESULTS)[number];

export const PUNCH_REASONS = [
  'no_match',
  'matcher_unavailable',
  'duplicate',
  'bad_sequence',
  'outside_geofence',
  'no_location',
  'low_accuracy',
  'mock_location',
  'in_future',
  'too_old',
  'not_enrolled',
  'sample_missing',
  'matcher_refused',
  'invalid_badge',
  'browser_not_allowed',
  'period_locked',
  'invalid',
  'voided',
] as const;
/** Why a punch is pending (the first two) or rejected. */
export type PunchReason = (typeof PUNCH_REASONS)[number];

/** The rejections that another punch's arrival can undo. */
export const SEQUENCE_REASONS = ['duplicate', 'bad_sequence'] as const;

export const PUNCH_FLAGS = [
  'outside_geofence',
  'no_location',
  'low_accuracy',
  'mock_location',
  'clock_changed',
  'time_unverified',
  'possible_spoof',
  'sample_reused',
] as const;
export type PunchFlag = (typeof PUNCH_FLAGS)[number];

export const SAMPLE_HINTS = [
  'no_match',
  'unreadable',
  'no_face',
  'too_dark',
  'blurred',
  'too_far',
  'too_short',
] as const;
/** What to tell the person when a photo or recording was not good enough. */
export type SampleHint = (typeof SAMPLE_HINTS)[number];

export const DAY_STATUSES = [
  'incomplete',
  'present',
  'not_employed',
  'off',
  'holiday',
  'leave',
  'untracked',
  'upcoming',
  'absent',
] as const;
export type DayStatus = (typeof DAY_STATUSES)[number];

export const DAY_CHECKS = [
  'incomplete',
  'short_day',
  'long_overtime',
  'short_break',
  'very_late',
  'overlapping_stint',
] as const;
/** Why a manager should confirm or correct a day. */
export type DayCheck = (typeof DAY_CHECKS)[number];

export const REQUEST_STATUSES = ['pending', 'approved', 'rejected'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const REVIEW_STATES = ['none', 'needed', 'accepted', 'voided'] as const;
export type ReviewState = (typeof REVIEW_STATES)[number];
