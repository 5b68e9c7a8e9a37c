import { pathToFileURL } from 'node:url';
import type { Logger } from 'pino';
import { createFaceMatcher } from '../verification/face/face-matcher';
import type { Matchers } from '../verification/matcher';
import { createVoiceMatcher } from '../verification/voice/voice-matcher';
import { explaining } from './operator-error';
import type { Settings } from './settings';

async function matchersFrom(file: string): Promise<Matchers> {
  const { matchers } = (await import(pathToFileURL(file).href)) as { matchers?: Partial<Matchers> };
  if (!matchers?.face || !matchers.voice)
    throw new Error('it must export `matchers: {face, voice}`');
  return { face: matchers.face, voice: matchers.voice };
}

export function openMatchers(
  settings: Settings,
  assetsDir: string,
  log: Logger,
): Promise<Matchers> {
  const file = settings.MATCHERS_MODULE;
  if (file) {
    log.warn(
      { file },
      "Faces and voices are judged by MATCHERS_MODULE, not by Paband's own matchers",
    );
    return explaining('MATCHERS_MODULE cannot be loaded', () => matchersFrom(file));
  }
  const pool = { assetsDir, workers: settings.MATCHER_WORKERS };
  return explaining('The face and voice matchers cannot start', () => ({
    face: createFaceMatcher(pool),
    voice: createVoiceMatcher({ ...pool, passCosine: settings.VOICE_PASS_COSINE }),
  }));
}
