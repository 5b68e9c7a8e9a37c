import { MINUTE, SECOND } from '@paband/core/time/dates';
import { pauseAskedBy } from './retry-after';
import type { Round } from './sender';

const FIRST_PAUSE = 4 * SECOND;
const LONGEST_PAUSE = 5 * MINUTE;

export interface Scheduler {
  /** Sends now, unless the server asked for a pause. Resolves when the sending has stopped. */
  wake(): Promise<void>;
  stop(): void;
}

/** Doubles, and is spread out so that a factory's phones do not all return together. */
function backOff(fruitlessRounds: number, random: () => number): number {
  return Math.min(LONGEST_PAUSE, FIRST_PAUSE * 2 ** fruitlessRounds) * (0.5 + random() / 2);
}

/** Repeats `send` for as long as anything is waiting. */
export function scheduleRounds(send: () => Promise<Round>, random: () => number): Scheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running: Promise<void> | undefined;
  let wanted = false;
  let toldToWait = false;
  let stopped = false;
  let fruitlessRounds = 0;

  function planNext(round: Round | null): void {
    clearTimeout(timer);
    if (round && (round.settled > 0 || round.waiting === 0)) fruitlessRounds = 0;
    if (stopped || round?.waiting === 0) return;
    const retryAfterMs = pauseAskedBy(round?.failure);
    toldToWait = retryAfterMs > 0;
    timer = setTimeout(resume, retryAfterMs + backOff(fruitlessRounds++, random));
  }

  function resume(): void {
    toldToWait = false;
    void wake();
  }

  async function run(): Promise<void> {
    do {
      wanted = false;
      planNext(await send().catch(() => null));
    } while (wanted && !toldToWait && !stopped);
    running = undefined;
  }

  async function wake(): Promise<void> {
    if (stopped || toldToWait) return;
    wanted = true;
    await (running ??= run());
  }

  return {
    wake,
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
