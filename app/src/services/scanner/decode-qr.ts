import {
  BinaryBitmap,
  HybridBinarizer,
  PlanarYUVLuminanceSource,
  QRCodeReader,
} from '@zxing/library';

import type { GreyFrame } from './types';

/**
 * In about one code of twenty, held square to the camera, ZXing takes some of the data for a corner
 * mark. Turned, the same code reads well, so every second miss is followed by a new angle.
 */
const RADIANS_A_MISS = 0.45;
const WHITE = 255;

const reader = new QRCodeReader();
let misses = 0;

function turned({ pixels, width, height, bytesPerRow }: GreyFrame, angle: number): GreyFrame {
  const from = new Uint8Array(pixels);
  const to = new Uint8Array(width * height).fill(WHITE);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  for (let row = 0; row < height; row++) {
    let x = (width / 2) * (1 - cos) - (row - height / 2) * sin;
    let y = height / 2 - (width / 2) * sin + (row - height / 2) * cos;
    for (let column = 0; column < width; column++, x += cos, y += sin) {
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      to[row * width + column] = from[(y | 0) * bytesPerRow + (x | 0)] ?? WHITE;
    }
  }
  return { pixels: to.buffer, width, height, bytesPerRow: width };
}

export function decodeQr(frame: GreyFrame): string | undefined {
  const angle = misses % 2 === 1 ? misses * RADIANS_A_MISS : 0;
  const { pixels, width, height, bytesPerRow } = angle ? turned(frame, angle) : frame;
  const grey = new Uint8ClampedArray(pixels);
  const source = new PlanarYUVLuminanceSource(
    grey,
    bytesPerRow,
    height,
    0,
    0,
    width,
    height,
    false,
  );
  try {
    return reader.decode(new BinaryBitmap(new HybridBinarizer(source))).getText();
  } catch {
    // Throwing is how ZXing says that the frame holds no readable code.
    misses++;
    return undefined;
  }
}
