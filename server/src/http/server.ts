import path from 'node:path';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import { MINUTE } from '@paband/core/time/dates';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { allRoutes } from './all-routes';
import { allowEmptyBodies } from './empty-body';
import { answerWithProblem } from './errors';
import { mountRoutes } from './mount-routes';
import { serveOpenApi } from './openapi';
import { shedOverload } from './overload';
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
    // While it stops, the server still answers what arrives on an open connection.
    return503OnClosing: false,
    frameworkErrors: answerWithProblem,
  });
  server.setErrorHandler(answerWithProblem);
  server.setNotFoundHandler(() => {
    throw new Problem(404, 'not_found');
  });

  setSecurityHeaders(server);
  shedOverload(server);
  allowEmptyBodies(server);
  await server.register(compress, {
    encodings: ['gzip'],
    threshold: 8 * 1024,
    zlibOptions: { level: 1 },
    // A packed request would hide its size from the overload guard.
    globalDecompression: false,
  });
  await server.register(multipart);
  await serveOpenApi(server);
  await serveWebConsole(server, path.join(services.assetsDir, 'web'));
  await mountRoutes(server, allRoutes, services);
  return server;
}
