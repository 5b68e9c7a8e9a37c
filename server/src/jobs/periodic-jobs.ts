import { setTimeout as wait } from 'node:timers/promises';
import { HOUR, SECOND } from '@paband/core/time/dates';
import { noop } from 'es-toolkit';
import { sweepAccounts } from '../auth/sweep';
import { sendOutbox } from '../messaging/outbox';
import type { Services } from '../services';
import { runRetention } from '../verification/retention';

interface Job {
  name: string;
  pause: number;
  run(services: Services): Promise<void>;
}

// Every server runs them all. Each is safe to run twice at once, and to cut short.
const JOBS: Job[] = [
  { name: 'outbox', pause: 30 * SECOND, run: sendOutbox },
  { name: 'retention', pause: HOUR, run: runRetention },
  { name: 'expiry', pause: HOUR, run: sweepAccounts },
];

async function repeat(job: Job, services: Services, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await job.run(services).catch((err: unknown) => {
      services.log.error({ err, job: job.name }, 'A job failed, and will run again');
    });
    await wait(job.pause, undefined, { signal }).catch(noop);
  }
}

/** Runs each job at once, and again after each pause. Resolves when they have all stopped. */
export async function runPeriodicJobs(services: Services, stop: AbortSignal): Promise<void> {
  await Promise.all(JOBS.map(job => repeat(job, services, stop)));
}
