import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { groupBy } from 'es-toolkit';
import {
  BACKGROUND_MODEL_FILE,
  type BackgroundModel,
} from '../../server/src/verification/voice/background-model';
import {
  decodeRecording,
  resample,
} from '../../server/src/verification/voice/decoding/decode-recording';
import { speechFeatures } from '../../server/src/verification/voice/features';
import { SAMPLE_RATE } from '../../server/src/verification/voice/recording';
import { fitMixture } from './fit-mixture';
import { addEcho, addNoise, limitBand, seededRandom, type Random } from './rooms';
import type { Speaker } from './speakers';

const SEED = 47_193;
const MOST_SPEED_CHANGE = 0.12;
const SIGNIFICANT_DIGITS = 4;

/** Trains a background model on these speakers and writes it into `folder`. */
export async function trainModel(speakers: Speaker[], folder: string): Promise<void> {
  const random = seededRandom(SEED);
  // A model that has heard mostly men finds all women alike, so each sex is a group.
  const groups: Float32Array[][] = [];
  for (const group of Object.values(groupBy(speakers, speaker => speaker.sex))) {
    groups.push(await trainingSpeech(group, random));
  }
  const model: BackgroundModel = {
    speakers: speakers.map(speaker => speaker.name),
    mixture: fitMixture(groups),
  };
  const json = JSON.stringify(model, (_, value: unknown) =>
    typeof value === 'number' ? Number(value.toPrecision(SIGNIFICANT_DIGITS)) : value,
  );
  await writeFile(path.join(folder, BACKGROUND_MODEL_FILE), `${json}\n`);
}

async function trainingSpeech(speakers: Speaker[], random: Random): Promise<Float32Array[]> {
  const speech: Float32Array[] = [];
  for (const take of speakers.flatMap(speaker => speaker.takes)) {
    const audio = await atRandomSpeed((await decodeRecording(take)).audio, random);
    speech.push(...speechFeatures(audio), ...speechFeatures(inRandomRoom(audio, random)));
  }
  return speech;
}

/** A change of speed sounds like another throat, so the model cannot memorise its few speakers. */
function atRandomSpeed(samples: Float32Array, random: Random): Promise<Float32Array> {
  const speed = 1 + MOST_SPEED_CHANGE * (2 * random() - 1);
  return resample({ samples, sampleRate: Math.round(SAMPLE_RATE * speed) });
}

function inRandomRoom(audio: Float32Array, random: Random): Float32Array {
  const between = (low: number, high: number): number => low + (high - low) * random();
  const echoing = random() < 0.5 ? addEcho(audio, between(0.2, 0.7)) : audio;
  const noisy = addNoise(echoing, between(10, 30), random);
  return random() < 0.5 ? limitBand(noisy, between(100, 400), between(3000, 7000)) : noisy;
}
