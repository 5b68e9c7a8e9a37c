import { WORST_ACCURACY_M } from '@paband/core/attendance/geofence';

import { GIVE_UP_MS, trackLocation } from './tracker';
import type { Fix, FixOutcome } from './types';

/** A first fix is often rough and sharpens within seconds. */
const SHARPEN_MS = 4_000;

/** Where the person is at this tap. Immediate while a screen is tracking; always within 15 s. */
export function takeFreshFix(): Promise<FixOutcome> {
  return new Promise(resolve => {
    let best: Fix | undefined;
    const timers = [setTimeout(settleForBest, GIVE_UP_MS)];

    const stop = trackLocation(outcome => {
      if (outcome?.fix) consider(outcome.fix);
      // The tracker may have been searching since long before this tap, which gets its own time.
      else if (outcome && outcome.problem !== 'timed_out') settle(outcome);
    });

    function consider(fix: Fix): void {
      if (!best) timers.push(setTimeout(settleForBest, SHARPEN_MS));
      if (!best || fix.accuracyM <= best.accuracyM) best = fix;
      if (fix.accuracyM <= WORST_ACCURACY_M) settleForBest();
    }

    function settleForBest(): void {
      settle(best ? { fix: best } : { problem: 'timed_out' });
    }

    function settle(outcome: FixOutcome): void {
      for (const timer of timers) clearTimeout(timer);
      stop();
      resolve(outcome);
    }
  });
}
