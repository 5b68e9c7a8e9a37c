import type { SampleHint } from '@paband/core/attendance/vocabulary';
import type { Enrolled } from '../matcher';
import { cosine } from '../vectors';
import type { Heard, HeardRecording } from './voice-task';

// Two single takes agree less than a take and a pooled template, so this is below the pass mark.
const SAME_SPEAKER_COSINE = 0.18;

export function judgeEnrollment({ recordings, template }: Heard, rebuild: boolean): Enrolled {
  const hints = recordings.map(recording => {
    if (rebuild) return recording.problem === 'unreadable' ? recording.problem : null;
    return hintFor(recording, recordings);
  });
  if (hints.length === 0 || hints.some(hint => hint !== null)) return { ok: false, hints };
  return { ok: true, template, keep: recordings.flatMap(recording => recording.keep ?? []) };
}

/** A recording is someone else's when it resembles none of the other usable ones. */
function hintFor(recording: HeardRecording, all: HeardRecording[]): SampleHint | null {
  if (recording.problem) return recording.problem;
  const cosines = all.flatMap(other =>
    other === recording || other.problem ? [] : cosine(recording.template, other.template),
  );
  return cosines.length > 0 && Math.max(...cosines) < SAME_SPEAKER_COSINE ? 'no_match' : null;
}
