import { STATUS_CODES } from 'node:http';
import { messageText } from '@paband/core/messages/catalog';
import { mapValues } from 'es-toolkit';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { languageOf } from './language';
import { tryLater } from './overload';
import { Problem } from './problem';

// A database that is locked, full of clients, restarting or out of reach. pg gives its own
// failures no code.
const PASSING_CODE = /^(SQLITE_BUSY|57P0|53300|08|ECONN|ETIMEDOUT|EHOSTUNREACH|EPIPE)/;
const PASSING_MESSAGE = /^(timeout exceeded when|Connection terminated|Client has encountered)/;

function asProblem(error: FastifyError | Problem): Problem {
  if (error instanceof Problem) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new Problem(413, 'too_large');
  if (status < 500) return new Problem(status, 'unreadable_request');
  const willPass = PASSING_CODE.test(error.code) || PASSING_MESSAGE.test(error.message);
  return willPass ? tryLater() : new Problem(500, 'server_error');
}

export function answerWithProblem(
  error: FastifyError | Problem,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, details } = asProblem(error);
  if (status >= 500 && !(error instanceof Problem)) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'Failed');
  }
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
