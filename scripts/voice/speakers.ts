import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

export interface Speaker {
  name: string;
  /** From the last letter of the folder's name: `f` or `m`. */
  sex: 'women' | 'men' | 'unstated';
  /** WAV files, in name order. */
  takes: Uint8Array[];
}

/** Reads a folder that holds one folder of WAV files for each speaker. */
export function readSpeakers(folder: string): Speaker[] {
  const speakers = readdirSync(folder, { withFileTypes: true })
    .filter(entry => !entry.isFile())
    .map(({ name }) => ({ name, sex: sexOf(name), takes: readTakes(path.join(folder, name)) }))
    .filter(speaker => speaker.takes.length > 0)
    .sort((a, b) => byName(a.name, b.name));
  if (speakers.length === 0) throw new Error(`${folder} has no folders of WAV files.`);
  return speakers;
}

function readTakes(folder: string): Uint8Array[] {
  return readdirSync(folder)
    .filter(name => /\.wav$/i.test(name))
    .sort(byName)
    .map(name => readFileSync(path.join(folder, name)));
}

function sexOf(name: string): Speaker['sex'] {
  if (/f$/i.test(name)) return 'women';
  return /m$/i.test(name) ? 'men' : 'unstated';
}

function byName(a: string, b: string): number {
  return a.localeCompare(b, 'en', { numeric: true });
}
