import type { Logger } from 'pino';
import type { Settings } from '../startup/settings';

/** What a backup or a restore is given by the command that runs it. */
export interface Task {
  settings: Settings;
  log: Logger;
  /** Gives the function to call as a phase advances. That throws once the operator interrupts. */
  progress(phase: string, total: number): (done: number) => void;
  warn(message: string): void;
}
