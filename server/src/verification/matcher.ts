import type { BiometricKind, SampleHint } from '@paband/core/attendance/vocabulary';

/** A unit vector that stands for one person's face or voice. */
export type Template = Float32Array;

export interface Match {
  /** From 0 to 1, on the scale of the pass marks in core. Not rounded. */
  score: number;
  /** The likeliest cause, should the score not pass. */
  hint: SampleHint;
  possibleSpoof: boolean;
  /** The sample as it should be kept, without metadata; null if it could not be read. */
  keep: KeptSample | null;
}

export interface KeptSample {
  bytes: Uint8Array;
  mediaType: string;
}

export type Enrolled =
  | { ok: true; template: Template; keep: KeptSample[] }
  /** One entry a sample: null where it was fine, `no_match` where it shows someone else. */
  | { ok: false; hints: (SampleHint | null)[] };

/**
 * Compares samples with templates. It stores nothing.
 *
 * A sample that cannot be read is a score of 0. A call rejects with `SampleRefused` for a sample
 * past the limits, and with any other error when the matcher is busy, slow or down.
 */
export interface Matcher {
  /** Stored with each template, which is rebuilt when this changes. */
  readonly modelId: string;
  /** `urgent` says that a person is waiting, so the sample goes ahead of any backlog. */
  match(sample: Uint8Array, template: Template, options: { urgent: boolean }): Promise<Match>;
  /** `rebuild` skips the quality checks, for samples that were accepted before. */
  enroll(samples: Uint8Array[], options?: { rebuild: boolean }): Promise<Enrolled>;
  /** How alike two templates are, on the same scale as a match. */
  compare(a: Template, b: Template): number;
  close(): Promise<void>;
}

export type Matchers = Record<BiometricKind, Matcher>;

export class SampleRefused extends Error {}
