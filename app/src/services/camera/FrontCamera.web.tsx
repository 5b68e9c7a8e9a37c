import { type ReactElement, useImperativeHandle, useRef } from 'react';

import type { Sample } from '../files/types';
import { drawFrame } from './draw-frame';
import { compressPhoto } from './photo-budget';
import type { FrontCameraProps } from './types';
import { WebcamVideo } from './WebcamVideo';

async function takePhoto(video: HTMLVideoElement | null): Promise<Sample> {
  if (!video) throw new Error('The camera is closed');
  const { canvas } = drawFrame(video, document.createElement('canvas'));
  return compressPhoto(async quality => {
    const blob = await new Promise<Blob | null>(resolve => {
      canvas.toBlob(resolve, 'image/jpeg', quality / 100);
    });
    if (!blob) throw new Error('The camera gave an empty picture');
    return blob.arrayBuffer();
  });
}

export function FrontCamera({ ref, onLive, onError }: FrontCameraProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(videoRef.current) }), []);
  return <WebcamVideo videoRef={videoRef} onLive={onLive} onError={onError} />;
}
