import { useCallback, useState } from 'react';
import { type CameraOutput, CommonResolutions, useFrameOutput } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

import { decodeQr } from './decode-qr';
import type { CodeListener, GreyFrame } from './types';

/** Decoding blocks the JavaScript thread, which needs time for taps in between. */
const REST_MS = 120;

/** Android's usual scanner is ML Kit, which reports to Google, so the frames go to ZXing. */
export function useCodeOutput({ onCode, paused }: CodeListener): CameraOutput {
  const [decoding] = useState(() => createSynchronizable(false));

  const decode = useCallback(
    (frame: GreyFrame) => {
      try {
        const text = decodeQr(frame);
        if (text) onCode(text);
      } finally {
        setTimeout(() => decoding.setBlocking(false), REST_MS);
      }
    },
    [decoding, onCode],
  );

  return useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    // The default format stays on the GPU, out of reach.
    pixelFormat: 'yuv',
    onFrame: frame => {
      'worklet';
      try {
        if (paused || decoding.getBlocking()) return;
        const brightness = frame.getPlanes()[0];
        if (!brightness) return;
        const pixels = new Uint8Array(brightness.getPixelBuffer()).slice().buffer;
        decoding.setBlocking(true);
        scheduleOnRN(decode, {
          pixels,
          width: frame.width,
          height: frame.height,
          bytesPerRow: brightness.bytesPerRow,
        });
      } finally {
        frame.dispose();
      }
    },
  });
}
