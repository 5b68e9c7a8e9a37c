import { createHash } from 'node:crypto';
import path from 'node:path';
import { PASS_MARKS } from '@paband/core/attendance/verification';
import { once } from 'es-toolkit';
import type { Matcher, Template } from '../matcher';
import { cosine, scoreFromCosine, type ScorePoint } from '../vectors';
import { createWorkerPool } from '../worker-pool';
import { readBackgroundModel } from './background-model';
import { judgeEnrollment } from './enrollment';
import { checkSize } from './recording';
import type { Heard } from './voice-task';

// Raise the number when the features change, so that stored templates are rebuilt.
const METHOD = 'mfcc-gmm-1';
const DEFAULT_PASS_COSINE = 0.26;
const CERTAIN_COSINE = 0.6;

interface VoiceMatcherOptions {
  /** Holds the built worker and the background model. */
  assetsDir: string;
  workers: number;
  /** The cosine that earns the pass mark, between 0 and 0.6. Higher is stricter. */
  passCosine?: number;
}

export function createVoiceMatcher(options: VoiceMatcherOptions): Matcher {
  const { assetsDir, workers, passCosine = DEFAULT_PASS_COSINE } = options;
  const scale = scoreScale(passCosine);
  const modelId = once(() => modelIdOf(assetsDir));
  const pool = createWorkerPool<Uint8Array[], Heard>({
    filename: path.resolve(assetsDir, 'voice-worker.js'),
    workers,
    maxWaiting: 200,
    timeoutMs: 30_000,
  });

  function hear(samples: Uint8Array[], urgent: boolean): Promise<Heard> {
    samples.forEach(checkSize);
    return pool.run(samples, { urgent });
  }

  function compare(a: Template, b: Template): number {
    return scoreFromCosine(cosine(a, b), scale);
  }

  return {
    get modelId() {
      return modelId();
    },
    async match(sample, template, { urgent }) {
      const recording = (await hear([sample], urgent)).recordings[0]!;
      return {
        score: recording.problem ? 0 : compare(recording.template, template),
        hint: recording.problem ?? 'no_match',
        possibleSpoof: false,
        keep: recording.keep,
      };
    },
    async enroll(samples, { rebuild } = { rebuild: false }) {
      return judgeEnrollment(await hear(samples, !rebuild), rebuild);
    },
    compare,
    close: () => pool.close(),
  };
}

function scoreScale(passCosine: number): ScorePoint[] {
  if (!(passCosine > 0 && passCosine < CERTAIN_COSINE)) {
    throw new RangeError(`The voice pass cosine must be above 0 and below ${CERTAIN_COSINE}.`);
  }
  return [
    [0, 0],
    [passCosine, PASS_MARKS.voice],
    [CERTAIN_COSINE, 1],
  ];
}

function modelIdOf(assetsDir: string): string {
  const { mixture } = readBackgroundModel(assetsDir);
  const digest = createHash('sha256').update(JSON.stringify(mixture)).digest('hex');
  return `${METHOD}-${digest.slice(0, 12)}`;
}
