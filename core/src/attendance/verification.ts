import { MINUTE } from '../time/dates';
import type { BiometricKind, VerifyMode } from './vocabulary';

export const PASS_MARKS: Record<BiometricKind, number> = { face: 0.8, voice: 0.75 };

export const MAX_ATTEMPTS = 3;
/** Mismatches are forgotten after this long. */
export const ATTEMPT_WINDOW = 10 * MINUTE;
/** A punch's samples are taken within this long of the tap. */
export const SAMPLE_WINDOW = 2 * MINUTE;

const KINDS: Record<VerifyMode, readonly BiometricKind[]> = {
  none: [],
  face: ['face'],
  voice: ['voice'],
  face_voice: ['face', 'voice'],
};

export function kindsNeeded(mode: VerifyMode): readonly BiometricKind[] {
  return KINDS[mode];
}

export function scorePasses(kind: BiometricKind, score: number): boolean {
  return score >= PASS_MARKS[kind];
}

/** `mismatches` includes the one just made. With none left, the punch is saved as failed. */
export function attemptsLeft(mismatches: number, canRetry: boolean): number {
  return canRetry ? Math.max(0, MAX_ATTEMPTS - mismatches) : 0;
}
