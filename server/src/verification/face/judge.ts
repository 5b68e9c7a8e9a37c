import type { SampleHint } from '@paband/core/attendance/vocabulary';
import type { Enrolled, Match, Template } from '../matcher';
import { cosine, normalisedMean, scoreFromCosine, type ScorePoint } from '../vectors';
import { GOOD, shortfall, USABLE } from './quality';
import type { Reading } from './reading';

// A cosine of 0.50 lands on the pass mark.
const SCORE_POINTS: ScorePoint[] = [
  [0, 0],
  [0.5, 0.8],
  [1, 1],
];
const MIN_LIVENESS = 0.5;
// Lower than a punch needs: each photo meets only two others, and all three must agree.
const SAME_PERSON_COSINE = 0.4;

export function compareFaces(a: Template, b: Template): number {
  return scoreFromCosine(cosine(a, b), SCORE_POINTS);
}

/** Only likeness sets the score. Quality picks the hint, and liveness the flag. */
export function judgeMatch(reading: Reading, template: Template): Match {
  const { face, keep } = reading;
  if (!face) return { score: 0, hint: reading.hint, possibleSpoof: false, keep };
  return {
    score: compareFaces(face.embedding, template),
    hint: shortfall(face.quality, GOOD) ?? 'no_match',
    possibleSpoof: looksSpoofed(reading),
    keep,
  };
}

export function looksSpoofed({ face }: Reading): boolean {
  return (face?.liveness ?? 1) < MIN_LIVENESS;
}

export function judgeEnrollment(readings: Reading[]): Enrolled {
  const faults = readings.map(reading =>
    reading.face ? shortfall(reading.face.quality, USABLE) : reading.hint,
  );
  const hints = faults.some(Boolean) ? faults : strangers(embeddingsOf(readings));
  return hints.some(Boolean) ? { ok: false, hints } : buildTemplate(readings);
}

/** Uses whichever photos show a face, so a new detector's miss does not cost an enrollment. */
export function buildTemplate(readings: Reading[]): Enrolled {
  const embeddings = embeddingsOf(readings);
  if (embeddings.length === 0) {
    return { ok: false, hints: readings.map(reading => (reading.face ? null : reading.hint)) };
  }
  const keep = readings.flatMap(reading => reading.keep ?? []);
  return { ok: true, template: normalisedMean(embeddings), keep };
}

function embeddingsOf(readings: Reading[]): Float32Array[] {
  return readings.flatMap(({ face }) => (face ? [face.embedding] : []));
}

/** Marks the odd one out, or every photo when the others do not agree either. */
function strangers(embeddings: Float32Array[]): (SampleHint | null)[] {
  const odd = oddOneOut(embeddings);
  if (odd === null) return embeddings.map(() => null);
  const othersAgree = oddOneOut(embeddings.toSpliced(odd, 1)) === null;
  return embeddings.map((_, index) => (othersAgree && index !== odd ? null : 'no_match'));
}

function oddOneOut(embeddings: Float32Array[]): number | null {
  if (embeddings.length < 2) return null;
  const likeness = embeddings.map((embedding, index) =>
    cosine(embedding, normalisedMean(embeddings.toSpliced(index, 1))),
  );
  const least = Math.min(...likeness);
  return least < SAME_PERSON_COSINE ? likeness.indexOf(least) : null;
}
