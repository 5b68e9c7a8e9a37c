import { randomUUID } from 'node:crypto';
import { renameSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const SOURCE = path.join(import.meta.dirname, 'fixed-score-matchers.ts');
const COMPILED = path.join(import.meta.dirname, '../.cache/fixed-score-matchers.mjs');

/** The settings that make the built server use the fixed-score matchers. Both pass by default. */
export function fixedScoreSettings(
  scores: { face?: number; voice?: number } = {},
): Record<string, string | undefined> {
  // Another test's server may be reading the compiled file, so it is replaced in one step.
  const outfile = `${COMPILED}.${randomUUID()}`;
  buildSync({ entryPoints: [SOURCE], outfile, format: 'esm', platform: 'node' });
  renameSync(outfile, COMPILED);
  return {
    MATCHERS_MODULE: COMPILED,
    FIXED_FACE_SCORE: scores.face?.toString(),
    FIXED_VOICE_SCORE: scores.voice?.toString(),
  };
}
