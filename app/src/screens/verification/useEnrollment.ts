import { enroll, ENROLLMENT_SAMPLES, type Enrollment } from '@paband/core/api/enrollments';
import type { BiometricKind, SampleHint } from '@paband/core/attendance/vocabulary';
import { MINUTE } from '@paband/core/time/dates';
import { useState } from 'react';
import { useApiMutation } from '../../hooks/useApiMutation';
import { ApiError } from '../../services/api/api-error';
import type { Sample } from '../../services/files/types';

const UPLOAD_TIME = 2 * MINUTE;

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
  keep: (sample: Sample) => void;
  send: () => void;
  sending: boolean;
  failure: Error | null;
  enrollment: Enrollment | undefined;
}

function hintsIn(error: Error | null): (SampleHint | null)[] | undefined {
  const refused = error instanceof ApiError && error.code === 'enrollment_failed';
  return refused ? (error.problem.hints as (SampleHint | null)[]) : undefined;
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

  function keep(sample: Sample): void {
    const filled = slots.map((slot, index) => (index === taking ? { sample } : slot));
    const next = filled.findIndex(needsTaking);
    setSlots(filled);
    setTaking(next < 0 ? null : next);
  }

  function markRefused(refusal: Error): void {
    const hints = hintsIn(refusal);
    if (hints) setSlots(slots.map((slot, index) => ({ ...slot, hint: hints[index] })));
  }

  function send(): void {
    const samples = slots.flatMap(({ sample }) => (sample ? [['sample', sample] as const] : []));
    mutate(
      { params: { id, kind }, form: [['consent', 'true'], ...samples], timeoutMs: UPLOAD_TIME },
      { onError: markRefused },
    );
  }

  const failure = hintsIn(error) ? null : error;
  return { slots, taking, setTaking, keep, send, sending: isPending, failure, enrollment: data };
}
