import sharp from 'sharp';
import wavefile from 'wavefile';

const RATE = 8000;

/** A smiley, of another colour for each number. */
export function drawnFace(number: number): Promise<Buffer> {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64">
    <circle cx="32" cy="32" r="28" fill="hsl(${number * 47}, 70%, 60%)"/>
    <path d="M22 22v8M42 22v8M20 40q12 12 24 0" fill="none" stroke="black" stroke-width="3"/>
  </svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}

/** A short tone, of another pitch for each number. */
export function drawnVoice(number: number): Uint8Array {
  const step = (2 * Math.PI * (300 + 50 * number)) / RATE;
  const samples = Int16Array.from({ length: RATE / 20 }, (_, i) => 8000 * Math.sin(i * step));
  const wave = new wavefile.WaveFile();
  wave.fromScratch(1, RATE, '16', samples);
  return wave.toBuffer();
}
