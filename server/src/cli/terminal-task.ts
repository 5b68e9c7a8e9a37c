import { SECOND } from '@paband/core/time/dates';
import type { Task } from '../backup/task';
import { createLog } from '../startup/log';
import { loadSettings } from '../startup/settings';
import { stopSignal } from './stop-signal';

/** Reports in whole lines, which read as well in cron's mail as on a terminal. */
export async function terminalTask(): Promise<Task> {
  const settings = await loadSettings();
  const stop = stopSignal();
  return {
    settings,
    log: createLog('error'),
    warn: message => console.error(`Warning: ${message}`),
    progress(phase, total) {
      let shown = { percent: -1, at: Date.now() };
      let reached = 0;
      return done => {
        stop.throwIfAborted();
        reached += done;
        const percent = reached < total ? Math.floor((100 * reached) / total) : 100;
        if (percent === shown.percent || (percent < 100 && Date.now() < shown.at + SECOND)) return;
        shown = { percent, at: Date.now() };
        console.log(`${phase}: ${percent}%`);
      };
    },
  };
}
