import { range } from 'es-toolkit';
import FFT from 'fft.js';
import { dot } from '../vectors';
import { SAMPLE_RATE } from './recording';

export const MEL_BANDS = 26;

// The telephone band is what every cheap microphone and codec passes unchanged.
const LOWEST_HZ = 300;
const HIGHEST_HZ = 3400;
const FRAME_SIZE = 0.025 * SAMPLE_RATE;
const FRAME_STEP = 0.01 * SAMPLE_RATE;
const FFT_SIZE = 512;
const BIN_HZ = SAMPLE_RATE / FFT_SIZE;
const BINS = Math.ceil(HIGHEST_HZ / BIN_HZ);
const PRE_EMPHASIS = 0.97;

const HAMMING = Float32Array.from(
  range(FRAME_SIZE),
  i => 0.54 - 0.46 * Math.cos((2 * Math.PI * i) / (FRAME_SIZE - 1)),
);
const FILTERS = range(MEL_BANDS).map(triangularFilter);
const fft = new FFT(FFT_SIZE);

/** The energy in each mel band, for every frame of the audio. */
export function melFrames(audio: Float32Array): Float32Array[] {
  const emphasised = audio.map((sample, i) => sample - PRE_EMPHASIS * (audio[i - 1] ?? sample));
  const windowed = new Float32Array(FFT_SIZE);
  const spectrum = new Float32Array(2 * FFT_SIZE);
  const power = new Float32Array(BINS);
  const frames: Float32Array[] = [];
  for (let start = 0; start + FRAME_SIZE <= audio.length; start += FRAME_STEP) {
    for (let i = 0; i < FRAME_SIZE; i++) {
      windowed[i] = emphasised[start + i]! * HAMMING[i]!;
    }
    fft.realTransform(spectrum, windowed);
    for (let bin = 0; bin < BINS; bin++) {
      power[bin] = spectrum[2 * bin]! ** 2 + spectrum[2 * bin + 1]! ** 2;
    }
    frames.push(new Float32Array(FILTERS.map(filter => dot(filter, power))));
  }
  return frames;
}

function triangularFilter(band: number): Float32Array {
  const width = (mel(HIGHEST_HZ) - mel(LOWEST_HZ)) / (MEL_BANDS + 1);
  const centre = mel(LOWEST_HZ) + (band + 1) * width;
  return Float32Array.from(range(BINS), bin =>
    Math.max(0, 1 - Math.abs(mel(bin * BIN_HZ) - centre) / width),
  );
}

function mel(hertz: number): number {
  return 2595 * Math.log10(1 + hertz / 700);
}
