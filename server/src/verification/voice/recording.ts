import { SampleRefused } from '../matcher';

/** Every recording is brought to one channel at this rate before it is measured. */
export const SAMPLE_RATE = 16_000;

const MAX_MEGABYTES = 5;
const MAX_SECONDS = 30;
// A recorder told to stop at the limit stops a moment later, and its encoder pads both ends.
const OVERRUN_SECONDS = 0.5;

export function checkSize(recording: Uint8Array): void {
  if (recording.length > MAX_MEGABYTES * 1024 * 1024) {
    throw new SampleRefused(`A recording can be at most ${MAX_MEGABYTES} MB.`);
  }
}

export function checkDuration(seconds: number): void {
  if (seconds > MAX_SECONDS + OVERRUN_SECONDS) {
    throw new SampleRefused(`A recording can be at most ${MAX_SECONDS} seconds long.`);
  }
}
