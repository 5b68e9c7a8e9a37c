import type {
  ClockState,
  DayStatus,
  RequestStatus,
  VerifyResult,
} from '@paband/core/attendance/vocabulary';
import type { Tone } from './colors';

export const CLOCK_STATE_TONES: Record<ClockState, Tone> = {
  out: 'muted',
  in: 'success',
  on_break: 'warning',
};

export const VERIFY_RESULT_TONES: Record<VerifyResult, Tone> = {
  passed: 'success',
  failed: 'danger',
  skipped: 'muted',
};

export const REQUEST_STATUS_TONES: Record<RequestStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
};

export const DAY_STATUS_TONES: Record<DayStatus, Tone> = {
  present: 'success',
  incomplete: 'warning',
  absent: 'danger',
  leave: 'muted',
  holiday: 'muted',
  off: 'muted',
  upcoming: 'muted',
  untracked: 'muted',
  not_employed: 'muted',
};
