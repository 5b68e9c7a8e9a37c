import type { BrowserContext } from '@playwright/test';
import sharp from 'sharp';

const FRAME = { width: 640, height: 480 };

export interface FakeCamera {
  /** Holds a photo or a QR code (a file's path, or its bytes) before the camera. */
  show(image: string | Buffer): Promise<void>;
}

// Chromium's own fake camera cannot change its picture while it runs, so its permission checks
// stay in use and only the pixels are ours.
function replacePixels(size: typeof FRAME) {
  const { mediaDevices } = navigator;
  if (!mediaDevices) return;
  const open = mediaDevices.getUserMedia.bind(mediaDevices);
  const { cameraFrame } = window as unknown as { cameraFrame(): Promise<string> };

  mediaDevices.getUserMedia = async constraints => {
    const real = await open(constraints);
    if (!constraints?.video) return real;
    real.getTracks().forEach(track => track.stop());

    const canvas = Object.assign(document.createElement('canvas'), size);
    const surface = canvas.getContext('2d')!;
    const stream = canvas.captureStream();
    async function paint() {
      const bytes = Uint8Array.from(atob(await cameraFrame()), letter => letter.charCodeAt(0));
      surface.drawImage(await createImageBitmap(new Blob([bytes])), 0, 0);
      // A real sensor never gives the same frame twice.
      surface.fillStyle = `hsl(${Math.random() * 360} 50% 50%)`;
      surface.fillRect(Math.random() * size.width, 0, 8, 8);
      if (stream.active) setTimeout(paint, 150);
    }
    await paint();
    return stream;
  };
}

export async function attachCamera(context: BrowserContext): Promise<FakeCamera> {
  const background = '#9a9a9a';
  let frame = await sharp({ create: { ...FRAME, channels: 3, background } })
    .jpeg()
    .toBuffer();
  await context.exposeFunction('cameraFrame', () => frame.toString('base64'));
  await context.addInitScript(replacePixels, FRAME);
  return {
    async show(image) {
      frame = await sharp(image)
        .resize({ ...FRAME, fit: 'contain', background })
        .jpeg({ quality: 92 })
        .toBuffer();
    },
  };
}
