import type { SampleHint } from '@paband/core/attendance/vocabulary';
import { useEffect, useRef, useState } from 'react';

import type { Sample } from '../../services/files/types';

export interface CaptureProps {
  /** A punch starts by itself; an enrollment waits for the button. */
  mode: 'auto' | 'manual';
  title: string;
  /** Why the last sample was not good enough. */
  hint?: SampleHint | null;
  attemptsLeft?: number | null;
  /** Shown as being checked until its promise settles. It reports its own errors. */
  onCapture: (sample: Sample) => Promise<void> | void;
  onCancel: () => void;
}

export interface CaptureTurn {
  phase: 'waiting' | 'counting' | 'capturing' | 'checking' | 'broken';
  /** Takes the sample now. */
  capture: () => void;
  /** Back to how it began. */
  restart: () => void;
  fail: () => void;
}

/**
 * Only the first attempt starts by itself. Attempts are few, and after a refusal the person needs
 * time to act on the hint.
 */
export function useCaptureTurn(
  { mode, hint, onCapture }: CaptureProps,
  takeSample: (left: AbortSignal) => Promise<Sample | undefined>,
): CaptureTurn {
  const opening = mode === 'auto' ? 'counting' : 'waiting';
  const [phase, setPhase] = useState<CaptureTurn['phase']>(hint ? 'waiting' : opening);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function capture(): Promise<void> {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    setPhase('capturing');
    const sample = await takeSample(signal).catch(() => undefined);
    if (signal.aborted) return;
    try {
      setPhase('checking');
      if (sample) await onCapture(sample);
    } finally {
      running.current = null;
      setPhase(sample ? 'waiting' : 'broken');
    }
  }

  return {
    phase,
    capture: () => void capture(),
    restart: () => setPhase(opening),
    fail: () => setPhase('broken'),
  };
}
