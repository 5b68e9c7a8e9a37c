import { powerRatio } from '../../server/src/verification/voice/features';
import { SAMPLE_RATE } from '../../server/src/verification/voice/recording';
import { dot } from '../../server/src/verification/vectors';

/** Gives numbers from 0 to 1. */
export type Random = () => number;

const ECHO_DELAYS_S = [0.0233, 0.0297, 0.0371, 0.0437];
const ECHO_LEVEL = 0.25;
const PINK_CORNERS_HZ = [20, 80, 320, 1280, 5120];

/** The Park-Miller generator, so that training and benchmarks repeat exactly. */
export function seededRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Adds pink noise, like fans and traffic, this many decibels below the audio. */
export function addNoise(audio: Float32Array, belowDb: number, random: Random): Float32Array {
  const noise = PINK_CORNERS_HZ.reduce<Float32Array>((total, corner) => {
    const white = audio.map(() => random() - 0.5);
    return mix(total, lowPass(white, corner), 1 / Math.sqrt(corner));
  }, new Float32Array(audio.length));
  return mix(audio, noise, Math.sqrt(dot(audio, audio) / dot(noise, noise) / powerRatio(belowDb)));
}

/** Adds echoes that fade by 60 dB in `fadeSeconds`. */
export function addEcho(audio: Float32Array, fadeSeconds: number): Float32Array {
  return ECHO_DELAYS_S.reduce((total, delaySeconds) => {
    const delay = Math.round(delaySeconds * SAMPLE_RATE);
    const feedback = 0.001 ** (delaySeconds / fadeSeconds);
    const echo = new Float32Array(audio.length);
    for (let i = delay; i < echo.length; i++) {
      echo[i] = feedback * (audio[i - delay]! + echo[i - delay]!);
    }
    return mix(total, echo, ECHO_LEVEL);
  }, audio);
}

/** Weakens what lies outside the band, as a cheap microphone does. */
export function limitBand(audio: Float32Array, fromHz: number, toHz: number): Float32Array {
  return lowPass(mix(audio, lowPass(audio, fromHz), -1), toHz);
}

function lowPass(audio: Float32Array, cornerHz: number): Float32Array {
  const step = 1 - Math.exp((-2 * Math.PI * cornerHz) / SAMPLE_RATE);
  let level = 0;
  return audio.map(sample => (level += step * (sample - level)));
}

function mix(audio: Float32Array, other: Float32Array, gain: number): Float32Array {
  return audio.map((sample, i) => sample + gain * other[i]!);
}
