import { STATUS_CODES } from 'node:http';
import { messageText } from '@paband/core/messages/catalog';
import { mapValues } from 'es-toolkit';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { languageOf } from './language';
import { Problem } from './problem';

function asProblem(error: FastifyError | Problem): Problem {
  if (error instanceof Problem) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new Problem(413, 'too_large');
  return status < 500
    ? new Problem(status, 'unreadable_request')
    : new Problem(500, 'server_error');
}

export function answerWithProblem(
  error: FastifyError | Problem,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, details } = asProblem(error);
  if (status === 500) request.log.error({ err: error, route: request.routeOptions.url }, 'Failed');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);

  const language = languageOf(request);
  void reply
    .code(status)
    .type('application/problem+json')
    .send({
      type: 'about:blank',
      title: STATUS_CODES[status],
      status,
      code,
      detail: messageText(code, language, details.values),
      errors:
        details.errors &&
        mapValues(details.errors, each => messageText(each, language, details.values)),
      ...details.extra,
    });
}
