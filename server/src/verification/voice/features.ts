import { clamp, range, sum } from 'es-toolkit';
import { dot } from '../vectors';
import { MEL_BANDS, melFrames } from './mel-frames';

const CEPSTRA = 19;
/** Each frame holds the cepstra, then their rates of change. */
export const FEATURE_SIZE = 2 * CEPSTRA;

const PHRASE_FRAMES = 400;
const SPEECH_ABOVE_QUIET_DB = 4;
const SPEECH_BELOW_LOUD_DB = -25;
const FLOOR_BELOW_LOUD_DB = -20;

// Cepstrum 0 is left out: it is loudness, which says nothing of who speaks.
const COSINE_BASIS = range(1, CEPSTRA + 1).map(order =>
  Float32Array.from(range(MEL_BANDS), band =>
    Math.cos((Math.PI * order * (band + 0.5)) / MEL_BANDS),
  ),
);

/** One feature vector for every 10 ms of speech. Silence and steady noise give none. */
export function speechFeatures(audio: Float32Array): Float32Array[] {
  const frames = melFrames(audio);
  const energies = frames.map(bands => bands.reduce((total, band) => total + band));
  const { quiet, loud } = levelsOf(energies);
  const speechFrom = Math.max(
    quiet * powerRatio(SPEECH_ABOVE_QUIET_DB),
    loud * powerRatio(SPEECH_BELOW_LOUD_DB),
  );
  if (speechFrom === 0) return [];

  // The floor hides the faint detail that a noisy room would hide, so both rooms sound alike.
  const floor = (loud * powerRatio(FLOOR_BELOW_LOUD_DB)) / MEL_BANDS;
  const cepstra = frames.map(bands => {
    const levels = bands.map(band => Math.log(band + floor));
    return COSINE_BASIS.map(basis => dot(basis, levels));
  });
  const isSpeech = energies.map(energy => energy > speechFrom);
  return standardise(withDeltas(cepstra).filter((_, frame) => isSpeech[frame]));
}

export function powerRatio(decibels: number): number {
  return 10 ** (decibels / 10);
}

/** The level of the room, and of the speech in it, however long the recorder was left running. */
function levelsOf(energies: number[]): { quiet: number; loud: number } {
  // A microphone that is still waking gives zeros, which are not the sound of the room.
  const rising = Float64Array.from(energies.filter(energy => energy > 0)).sort();
  const phrase = rising.subarray(-PHRASE_FRAMES);
  return {
    quiet: rising[Math.floor(rising.length * 0.1)] ?? 0,
    loud: phrase[Math.floor(phrase.length * 0.95)] ?? 0,
  };
}

function withDeltas(cepstra: number[][]): number[][] {
  const at = (frame: number, order: number): number =>
    cepstra[clamp(frame, 0, cepstra.length - 1)]![order]!;
  return cepstra.map((values, t) => [
    ...values,
    ...values.map((_, i) => at(t + 1, i) - at(t - 1, i) + 2 * (at(t + 2, i) - at(t - 2, i))),
  ]);
}

/** Zero mean and unit variance in each feature, which removes the microphone's own colour. */
function standardise(frames: number[][]): Float32Array[] {
  const scales = range(FEATURE_SIZE).map(feature => {
    const values = frames.map(frame => frame[feature]!);
    const mean = sum(values) / values.length;
    const variance = sum(values.map(value => (value - mean) ** 2)) / values.length;
    return { mean, deviation: Math.sqrt(variance) || 1 };
  });
  return frames.map(
    frame =>
      new Float32Array(scales.map(({ mean, deviation }, i) => (frame[i]! - mean) / deviation)),
  );
}
