import { sumBy } from 'es-toolkit';

export interface MonoAudio {
  samples: Float32Array;
  sampleRate: number;
}

/** A stretch of decoded sound, with one array a channel. */
export interface Block {
  length: number;
  channels: Float32Array[];
}

/** Joins the blocks end to end and averages their channels. */
export function mixDown(blocks: Block[]): Float32Array {
  const samples = new Float32Array(sumBy(blocks, block => block.length));
  let start = 0;
  for (const { length, channels } of blocks) {
    for (const channel of channels) {
      for (let i = 0; i < length; i++) {
        samples[start + i] = samples[start + i]! + channel[i]! / channels.length;
      }
    }
    start += length;
  }
  return samples;
}
