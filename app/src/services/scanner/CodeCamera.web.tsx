import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import { drawFrame } from '../camera/draw-frame';
import { WebcamVideo } from '../camera/WebcamVideo';
import type { CodeCameraProps, GreyFrame } from './types';

const SCAN_EVERY_MS = 70;

function captureGreyFrame(video: HTMLVideoElement, canvas: HTMLCanvasElement): GreyFrame {
  const context = drawFrame(video, canvas);
  const { data, width, height } = context.getImageData(0, 0, canvas.width, canvas.height);
  // The green channel approximates the luminance of a black and white code.
  const luminance = new Uint8Array(width * height);
  for (let index = 0; index < luminance.length; index++) {
    luminance[index] = data[index * 4 + 1] ?? 0;
  }
  return { pixels: luminance.buffer, width, height, bytesPerRow: width };
}

export function CodeCamera({ onCode, paused, onError }: CodeCameraProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(onCode);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    if (paused) return;
    let scanning = true;

    async function scan(): Promise<void> {
      // The decoder is large, and only a kiosk needs it.
      const { decodeQr } = await import('./decode-qr');
      const canvas = document.createElement('canvas');
      while (scanning) {
        const video = videoRef.current;
        const text = video?.videoWidth ? decodeQr(captureGreyFrame(video, canvas)) : undefined;
        if (text) report(text);
        await new Promise(resolve => setTimeout(resolve, SCAN_EVERY_MS));
      }
    }

    scan().catch(() => fail());
    return () => {
      scanning = false;
    };
  }, [paused]);

  return <WebcamVideo videoRef={videoRef} onError={onError} />;
}
