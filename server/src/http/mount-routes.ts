import rateLimit from '@fastify/rate-limit';
import type { Endpoint } from '@paband/core/api/endpoint';
import { MINUTE, type Instant } from '@paband/core/time/dates';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { accountOf, type Caller } from '../access/caller';
import { authenticate } from '../auth/authenticate';
import type { Services } from '../services';
import { languageOf } from './language';
import { Problem } from './problem';
import type { Download, Route } from './route';
import { validated } from './validate';

declare module 'fastify' {
  interface FastifyRequest {
    arrivedAt: Instant;
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

function inputsOf({ params, query, body, upload }: Endpoint, request: FastifyRequest): object {
  if (params && !params.isValidSync(request.params)) throw new Problem(404, 'not_found');
  if (body && !upload && request.isMultipart()) throw new Problem(415, 'unreadable_request');
  // A handler reads its own multipart body, as a stream.
  const hasJson = body && !request.isMultipart();
  return {
    params: params && (params.cast(request.params) as unknown),
    query: query && (validated(query, { ...(request.query as object) }) as unknown),
    body: hasJson ? (validated(body, request.body ?? {}) as unknown) : undefined,
  };
}

function send(endpoint: Endpoint, answer: unknown, reply: FastifyReply): FastifyReply {
  reply.header('cache-control', 'no-store');
  if (endpoint.download) {
    const { content, mediaType, fileName } = answer as Download;
    if (fileName) reply.header('content-disposition', `attachment; filename="${fileName}"`);
    return reply.type(mediaType).send(content);
  }
  if (!endpoint.response) return reply.code(204).send();
  return reply.code(endpoint.creates ? 201 : 200).send(answer);
}

/** The only way in to a handler, so none runs for a caller whom its endpoint does not allow. */
export async function mountRoutes(
  server: FastifyInstance,
  routes: Route[],
  services: Services,
): Promise<void> {
  server.decorateRequest('arrivedAt', 0);
  server.decorateRequest('caller', null);
  await server.register(rateLimit, { global: false });
  const countRequest = server.createRateLimit({
    max: services.policy.requestsPerMinute,
    timeWindow: MINUTE,
    keyGenerator: ({ caller, ip }) => (caller ? accountOf(caller) : ip),
  });

  // Runs before the body is read, so a stranger's upload is never taken in.
  async function admit({ allow }: Endpoint, request: FastifyRequest): Promise<void> {
    request.arrivedAt = services.now();
    if (allow === 'anyone') return;
    request.caller = await authenticate(services, request.headers.authorization);
    const usage = await countRequest(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw new Problem(429, 'rate_limited', { retryAfterSeconds: usage.ttlInSeconds });
    }
    const { kind } = request.caller;
    if (!allow.includes(kind)) {
      throw new Problem(403, kind === 'leaver' ? 'account_closed' : 'forbidden');
    }
  }

  for (const { endpoint, handle } of routes) {
    server.route({
      method: endpoint.method,
      url: endpoint.path,
      config: { endpoint },
      onRequest: request => admit(endpoint, request),
      async handler(request, reply) {
        const { caller, arrivedAt: now } = request;
        const db = caller && services.database.forCompany(caller.companyId);
        const visit = { services, now, language: languageOf(request), request, caller, db };
        const call = Object.assign(visit, inputsOf(endpoint, request));
        return send(endpoint, await handle(call as never), reply);
      },
    });
  }
}
