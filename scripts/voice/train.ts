// The committed model was trained on AudioMNIST (https://github.com/soerenab/AudioMNIST),
// MIT licence, © 2018 soerenab.
import { VOICE_SOURCE } from '../build/voice';
import { readSpeakers } from './speakers';
import { trainModel } from './train-model';

const folder = process.argv[2];
if (!folder) {
  console.error('Usage: npm run train:voice -- FOLDER');
  process.exit(2);
}

const speakers = readSpeakers(folder);
await trainModel(speakers, VOICE_SOURCE);
console.log(`Trained on ${speakers.length} speakers. The model is in ${VOICE_SOURCE}.`);
