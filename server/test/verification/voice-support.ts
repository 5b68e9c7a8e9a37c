import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, assert, beforeAll } from 'vitest';
import { sharedPath } from '../../../dev/shared-data';
import { skipTestsOf } from '../../../dev/skipping';
import { buildVoice } from '../../../scripts/build/voice';
import type { Matcher } from '../../src/verification/matcher';
import { createVoiceMatcher } from '../../src/verification/voice/voice-matcher';

const CACHE = path.resolve(import.meta.dirname, '../../../.cache');

/** The real matcher on a fresh build, which is removed after the file's tests. */
export function builtMatcher() {
  mkdirSync(CACHE, { recursive: true });
  const assetsDir = mkdtempSync(path.join(CACHE, 'voice-test-'));
  const matcher = createVoiceMatcher({ assetsDir, workers: 1 });
  beforeAll(() => buildVoice(assetsDir));
  afterAll(async () => {
    await matcher.close();
    rmSync(assetsDir, { recursive: true });
  });
  return { matcher, assetsDir };
}

export function takePath(speaker: string, number: number) {
  return sharedPath('voices', speaker, `${number}.wav`);
}

export function take(speaker: string, number: number) {
  return readFileSync(takePath(speaker, number));
}

export async function templateOf(matcher: Matcher, speaker: string, numbers = [1, 2, 3]) {
  const enrolled = await matcher.enroll(numbers.map(number => take(speaker, number)));
  assert(enrolled.ok, `${speaker} was not enrolled`);
  return enrolled.template;
}

export function lacksFfmpeg() {
  if (spawnSync('ffmpeg', ['-version']).status === 0) return false;
  return skipTestsOf('recordings in each format', 'ffmpeg is missing');
}

/** Converts a file, or makes sound from one of ffmpeg's generators. */
export function record(source: string, options: string) {
  const folder = mkdtempSync(path.join(tmpdir(), 'paband-recording-'));
  const output = path.join(folder, 'recording');
  const input = path.isAbsolute(source) ? ['-i', source] : ['-f', 'lavfi', '-i', source];
  try {
    execFileSync('ffmpeg', ['-v', 'error', ...input, ...options.split(' '), output]);
    return readFileSync(output);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
