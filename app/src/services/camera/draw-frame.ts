import { photoSize } from './photo-budget';

/** Copies what a browser's camera sees now onto the canvas. */
export function drawFrame(
  video: HTMLVideoElement,
  canvas: HTMLCanvasElement,
): CanvasRenderingContext2D {
  const { width, height } = photoSize({ width: video.videoWidth, height: video.videoHeight });
  canvas.width = width;
  canvas.height = height;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas to draw on');
  context.drawImage(video, 0, 0, width, height);
  return context;
}
