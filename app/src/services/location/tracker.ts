import { permissions } from '../permissions/permissions';
import { positioning } from './positioning';
import type { FixOutcome, LocationProblem, PositionWatch } from './types';

/** Leaves a second to show the message within the 15 s that a person is asked to wait. */
export const GIVE_UP_MS = 14_000;
const FRESH_MS = 8_000;
const REVIEW_EVERY_MS = 2_000;

/** Undefined means that a search has begun. */
type Listener = (outcome: FixOutcome | undefined) => void;

const listeners = new Set<Listener>();
let reviewTimer: ReturnType<typeof setInterval> | undefined;
let watch: PositionWatch | undefined;
let latest: FixOutcome | undefined;
let heardAt = { steady: 0, wall: 0 };

/** The steady clock stops in sleep and the other can be set back, so the longer span counts. */
function silenceMs(): number {
  return Math.max(performance.now() - heardAt.steady, Date.now() - heardAt.wall);
}

function publish(outcome: FixOutcome | undefined): void {
  latest = outcome;
  heardAt = { steady: performance.now(), wall: Date.now() };
  for (const listener of [...listeners]) listener(outcome);
}

function stopWatch(): void {
  watch?.stop();
  watch = undefined;
}

async function findProblem(): Promise<LocationProblem | undefined> {
  // The switch comes first: while it is off, iOS calls every app's permission blocked.
  if (!(await positioning.isSwitchedOn())) return 'switched_off';
  const state = await permissions.check('location');
  return state === 'granted' ? undefined : state;
}

/** Polled, because no platform announces that location was switched on or off. */
async function review(newcomer?: Listener): Promise<void> {
  const problem = await findProblem();
  if (listeners.size === 0) return;
  if (problem) {
    stopWatch();
    publish({ problem });
    return;
  }
  if (!watch) {
    publish(undefined);
    watch = positioning.watch(publish);
    return;
  }
  const silence = silenceMs();
  if (silence >= REVIEW_EVERY_MS) watch.nudge();
  if (silence >= GIVE_UP_MS) publish({ problem: 'timed_out' });
  else if (newcomer && listeners.has(newcomer) && latest?.fix && silence <= FRESH_MS) {
    newcomer(latest);
  }
}

/**
 * Reports each fresh fix, or what stands in its way, and never prompts. The position is read only
 * while somebody is listening, and is forgotten afterwards.
 */
export function trackLocation(listener: Listener): () => void {
  listeners.add(listener);
  reviewTimer ??= setInterval(() => void review(), REVIEW_EVERY_MS);
  void review(listener);

  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(reviewTimer);
    reviewTimer = undefined;
    latest = undefined;
    stopWatch();
  };
}
