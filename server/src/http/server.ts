import path from 'node:path';
import multipart from '@fastify/multipart';
import { MINUTE } from '@paband/core/time/dates';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { allRoutes } from './all-routes';
import { answerWithProblem } from './errors';
import { mountRoutes } from './mount-routes';
import { serveOpenApi } from './openapi';
import { Problem } from './problem';
import { serveWebConsole, setSecurityHeaders } from './web-console';

export async function buildServer(services: Services): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = services.log;
  const server = Fastify({
    loggerInstance,
    // A query can hold a name or a CNIC that someone searched for.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: services.policy.trustedProxies,
    requestTimeout: 5 * MINUTE,
    frameworkErrors: answerWithProblem,
  });
  server.setErrorHandler(answerWithProblem);
  server.setNotFoundHandler(() => {
    throw new Problem(404, 'not_found');
  });

  await setSecurityHeaders(server);
  await server.register(multipart);
  await serveOpenApi(server);
  await serveWebConsole(server, path.join(services.assetsDir, 'web'));
  await mountRoutes(server, allRoutes, services);
  return server;
}
