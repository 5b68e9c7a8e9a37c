import { setTimeout as wait } from 'node:timers/promises';
import { aborted } from 'node:util';
import { SECOND } from '@paband/core/time/dates';
import type { FastifyInstance } from 'fastify';
import { prepareDrain } from '../http/drain';
import { buildServer } from '../http/server';
import { runPeriodicJobs } from '../jobs/periodic-jobs';
import { closeServices, openServices } from '../startup/open-services';
import { OperatorError } from '../startup/operator-error';
import type { Settings } from '../startup/settings';
import { stopSignal } from './stop-signal';

// Inside the 30 s that Kubernetes allows before it kills.
const WAIT_FOR_REQUESTS = 25 * SECOND;
const WAIT_FOR_THE_REST = 2 * SECOND;
// With Node's 511, the system resets most of a burst of connections before any can be answered.
const BACKLOG = 4096;

async function listen(server: FastifyInstance, { HOST, PORT }: Settings): Promise<string> {
  try {
    return await server.listen({
      host: HOST,
      port: PORT,
      backlog: BACKLOG,
      listenTextResolver: () => 'Listening',
    });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop the program that has it, or set PORT to another.`
        : `Cannot listen on ${HOST} (HOST), port ${PORT} (PORT): ${message}`,
    );
  }
}

/** Serves until it is told to stop, then finishes the requests that it has begun. */
export async function serve(settings: Settings, assetsDir: string): Promise<void> {
  const services = await openServices(settings, assetsDir);
  const { log } = services;
  // Node's own report would print the error's fields, and with them users' data.
  process.on('uncaughtException', err => {
    log.fatal({ err }, 'The server has failed');
    process.exit(1);
  });

  const server = await buildServer(services);
  const drain = prepareDrain(server);
  const stop = stopSignal();
  console.log(`Paband is ready at ${await listen(server, settings)}`);
  const jobs = runPeriodicJobs(services, stop);

  await aborted(stop, server);
  log.info('Stopping');
  const late = await Promise.race([drain(), wait(WAIT_FOR_REQUESTS, true)]);
  if (late) log.warn('Some requests did not finish in time');
  await Promise.race([jobs, wait(WAIT_FOR_THE_REST)]);
  await Promise.race([closeServices(services), wait(WAIT_FOR_THE_REST)]);
}
