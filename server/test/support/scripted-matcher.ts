import { randomUUID } from 'node:crypto';
import type { SampleHint } from '@paband/core/attendance/vocabulary';
import { SampleRefused, type Matcher } from '../../src/verification/matcher';

interface Script {
  score?: number;
  hint?: SampleHint;
  possibleSpoof?: boolean;
  refuse?: boolean;
  /** Enrollments with the same number are of the same person. */
  person?: number;
}

/** A sample that tells the scripted matcher what to say of it. No two are alike. */
export function scriptedSample(script: Script = {}) {
  return Buffer.from(JSON.stringify({ score: 0.95, ...script, nonce: randomUUID() }));
}

const scriptOf = (sample: Uint8Array): Script =>
  sample[0] === 0x7b ? JSON.parse(Buffer.from(sample).toString()) : { hint: 'unreadable' };

export class ScriptedMatcher implements Matcher {
  modelId = 'scripted-1';
  down = false;

  constructor(private readonly mediaType: string) {}

  async match(sample: Uint8Array) {
    if (this.down) throw new Error('The matcher is down');
    const { score = 0, hint = 'no_match', possibleSpoof = false, refuse } = scriptOf(sample);
    if (refuse) throw new SampleRefused();
    const keep = hint === 'unreadable' ? null : { bytes: sample, mediaType: this.mediaType };
    return { score, hint, possibleSpoof, keep };
  }

  async enroll(samples: Uint8Array[]) {
    if (this.down) throw new Error('The matcher is down');
    const scripts = samples.map(scriptOf);
    if (scripts.some(script => script.refuse)) throw new SampleRefused();
    const hints = scripts.map(script => script.hint ?? null);
    if (hints.some(Boolean)) return { ok: false as const, hints };
    return {
      ok: true as const,
      template: Float32Array.of(scripts[0]?.person ?? Math.random()),
      keep: samples.map(bytes => ({ bytes, mediaType: this.mediaType })),
    };
  }

  compare(a: Float32Array, b: Float32Array) {
    return a[0] === b[0] ? 1 : 0;
  }

  close() {
    return Promise.resolve();
  }
}
