import type { KeptSample, Template } from '../matcher';

export type HeardRecording =
  | { problem: 'unreadable'; keep: null }
  | { problem: 'too_short'; keep: KeptSample }
  | { problem: null; keep: KeptSample; template: Template };

/** What a worker makes of one or more recordings. */
export interface Heard {
  recordings: HeardRecording[];
  /** From all their speech together. */
  template: Template;
}
