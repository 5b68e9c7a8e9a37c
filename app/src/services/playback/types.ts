import type { Sample } from '../files/types';

/** Resolves when the recording has played to its end, or `stop` has cut it short. */
export type PlayRecording = (recording: Sample, stop: AbortSignal) => Promise<void>;
