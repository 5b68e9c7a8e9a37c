import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Gaussian } from './mixture';

export const BACKGROUND_MODEL_FILE = 'voice-background.json';

/** How people in general sound. A voice is described by how it differs from this. */
export interface BackgroundModel {
  /** Each training speaker's name, so that a benchmark can set them apart. */
  speakers: string[];
  mixture: Gaussian[];
}

export function readBackgroundModel(folder: string): BackgroundModel {
  const text = readFileSync(path.join(folder, BACKGROUND_MODEL_FILE), 'utf8');
  return JSON.parse(text) as BackgroundModel;
}
