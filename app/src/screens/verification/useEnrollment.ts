import {
  checkEnrollmentSample,
  enroll,
  ENROLLMENT_SAMPLES,
  type Enrollment,
} from '@paband/core/api/enrollments';
import type { BiometricKind, SampleHint } from '@paband/core/attendance/vocabulary';
import { MINUTE, SECOND } from '@paband/core/time/dates';
import { useState } from 'react';
import { useApiMutation } from '../../hooks/useApiMutation';
import { ApiError } from '../../services/api/api-error';
import { callApi } from '../../services/api/client';
import type { FormPart, Sample } from '../../services/files/types';

const UPLOAD_TIME = 2 * MINUTE;
const CHECK_TIME = 6 * SECOND;

export interface Slot {
  sample?: Sample;
  /** Why the server wants this one taken again. */
  hint?: SampleHint | null;
}

interface Enrolling {
  slots: Slot[];
  /** The slot that the camera or microphone is open for. */
  taking: number | null;
  setTaking: (index: number | null) => void;
  keep: (sample: Sample) => Promise<void>;
  send: () => void;
  sending: boolean;
  failure: Error | null;
  enrollment: Enrollment | undefined;
}

function hintsIn(error: Error | null): (SampleHint | null)[] | undefined {
  const refused = error instanceof ApiError && error.code === 'enrollment_failed';
  return refused ? (error.problem.hints as (SampleHint | null)[]) : undefined;
}

function formOf(samples: Sample[]): FormPart[] {
  return [['consent', 'true'], ...samples.map(sample => ['sample', sample] as const)];
}

/** A poor signal must not hold up the camera, and saving checks every sample again. */
function earlyHint(id: string, kind: BiometricKind, sample: Sample): Promise<SampleHint | null> {
  const request = { params: { id, kind }, form: formOf([sample]), timeoutMs: CHECK_TIME };
  return callApi(checkEnrollmentSample, request).then(
    ({ hint }) => hint,
    () => null,
  );
}

export function needsTaking({ sample, hint }: Slot): boolean {
  return !sample || !!hint;
}

export function useEnrollment(id: string, kind: BiometricKind): Enrolling {
  const [slots, setSlots] = useState<Slot[]>(() =>
    Array.from({ length: ENROLLMENT_SAMPLES }, () => ({})),
  );
  const [taking, setTaking] = useState<number | null>(null);
  const { mutate, isPending, error, data } = useApiMutation(enroll);

  async function keep(sample: Sample): Promise<void> {
    const filled = slots.map((slot, index) => (index === taking ? { sample } : slot));
    const next = filled.some(needsTaking) ? filled.findIndex(needsTaking) : null;
    setSlots(filled);
    const hint = await earlyHint(id, kind, sample);
    // By now the camera may have been closed, or opened for another slot.
    if (hint) setSlots(now => now.map(slot => (slot.sample === sample ? { sample, hint } : slot)));
    else setTaking(now => (now === taking ? next : now));
  }

  function markRefused(refusal: Error): void {
    const hints = hintsIn(refusal);
    if (hints) setSlots(slots.map((slot, index) => ({ ...slot, hint: hints[index] })));
  }

  function send(): void {
    const form = formOf(slots.flatMap(({ sample }) => sample ?? []));
    mutate({ params: { id, kind }, form, timeoutMs: UPLOAD_TIME }, { onError: markRefused });
  }

  const failure = hintsIn(error) ? null : error;
  return { slots, taking, setTaking, keep, send, sending: isPending, failure, enrollment: data };
}
