import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { BACKGROUND_MODEL_FILE } from '../../server/src/verification/voice/background-model';
import { bundleForNode } from './bundle';

export const VOICE_SOURCE = path.resolve(
  import.meta.dirname,
  '../../server/src/verification/voice',
);

/** Puts the voice worker and its background model in `outDir`. */
export async function buildVoice(outDir: string): Promise<void> {
  await bundleForNode({
    entry: path.join(VOICE_SOURCE, 'voice-worker.ts'),
    outFile: path.join(outDir, 'voice-worker.js'),
  });
  await copyFile(
    path.join(VOICE_SOURCE, BACKGROUND_MODEL_FILE),
    path.join(outDir, BACKGROUND_MODEL_FILE),
  );
}
