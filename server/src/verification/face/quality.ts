import type { SampleHint } from '@paband/core/attendance/vocabulary';
import { ALIGNED_SIDE } from './align';
import type { Box } from './geometry';
import { toGrey, type Planes } from './sampling';

export interface Quality {
  /** The face's highlights, from 0 to 255. They depend less on skin tone than its mean does. */
  light: number;
  /** Fine detail as a share of contrast, so that dim light does not read as blur. */
  sharpness: number;
  /** In pixels. */
  faceHeight: number;
}

/** A photo below these would make a poor template, so enrollment asks for another. */
export const USABLE: Quality = { light: 50, sharpness: 0.045, faceHeight: 56 };
/** A photo below these often matches. When it does not, they are the likeliest reason. */
export const GOOD: Quality = { light: 80, sharpness: 0.065, faceHeight: 80 };

// Brows to lips in the aligned crop, which leaves out hair and background.
const REGION = { left: 28, right: 84, top: 40, bottom: 100 };

export function measureQuality(aligned: Planes, face: Box): Quality {
  const grey = toGrey(aligned);
  const at = (x: number, y: number) => grey[y * ALIGNED_SIDE + x]!;
  const levels: number[] = [];
  let laplacianEnergy = 0;
  for (let y = REGION.top; y < REGION.bottom; y++) {
    for (let x = REGION.left; x < REGION.right; x++) {
      const neighbours = at(x - 1, y) + at(x + 1, y) + at(x, y - 1) + at(x, y + 1);
      laplacianEnergy += (neighbours - 4 * at(x, y)) ** 2;
      levels.push(at(x, y));
    }
  }
  const sorted = Float32Array.from(levels).sort();
  const shadow = sorted[Math.floor(0.05 * sorted.length)]!;
  const light = sorted[Math.floor(0.95 * sorted.length)]!;
  const sharpness = Math.sqrt(laplacianEnergy / sorted.length) / Math.max(1, light - shadow);
  return { light, sharpness, faceHeight: face.height };
}

/** Blur comes last, because a dark or distant face is soft as well. */
export function shortfall(quality: Quality, least: Quality): SampleHint | null {
  if (quality.light < least.light) return 'too_dark';
  if (quality.faceHeight < least.faceHeight) return 'too_far';
  if (quality.sharpness < least.sharpness) return 'blurred';
  return null;
}

const DARK_FRAME_MEAN = 40;

export function whyNoFace(rgb: Uint8Array): SampleHint {
  const mean = rgb.reduce((sum, value) => sum + value, 0) / rgb.length;
  return mean < DARK_FRAME_MEAN ? 'too_dark' : 'no_face';
}
