import type { Sample } from '../files/types';

const LONGER_SIDE = 640;
/** Leaves room for the punch itself in a 60 kB upload. */
const MAX_BYTES = 58_000;
const QUALITIES = [85, 75, 60, 45, 30];

interface Size {
  width: number;
  height: number;
}

export function photoSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONGER_SIDE / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** The best JPEG that fits, or else the smallest. `encode` is given a quality out of 100. */
export async function compressPhoto(
  encode: (quality: number) => Promise<ArrayBuffer>,
): Promise<Sample> {
  let bytes = new Uint8Array();
  for (const quality of QUALITIES) {
    bytes = new Uint8Array(await encode(quality));
    if (bytes.length <= MAX_BYTES) break;
  }
  return { bytes, mediaType: 'image/jpeg' };
}
