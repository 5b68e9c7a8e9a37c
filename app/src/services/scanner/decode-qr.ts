import {
  BinaryBitmap,
  HybridBinarizer,
  PlanarYUVLuminanceSource,
  QRCodeReader,
} from '@zxing/library';

import type { GreyFrame } from './types';

const reader = new QRCodeReader();

export function decodeQr({ pixels, width, height, bytesPerRow }: GreyFrame): string | undefined {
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
    return undefined;
  }
}
