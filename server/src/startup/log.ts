import { noop, pick } from 'es-toolkit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { destination, pino, type DestinationStream, type Logger } from 'pino';

// A database or mail server quotes the value that it objects to. The second pattern takes
// addresses, numbers that could be a CNIC, a salary or a position, and words as long as a token.
const QUOTED = /(?<!\w)["'`].*["'`]/s;
const TELLING_WORD = /\S*(@|:\/\/|\?\w|\d{4}|\d\.\d|\S{32})\S*/g;
const LONGEST_MESSAGE = 500;

/** Not `detail`, `where` or `response`: those repeat whole rows and recipients. */
const HARMLESS_FIELDS = ['code', 'syscall', 'table', 'column', 'constraint', 'responseCode'];

function withoutValues(message: unknown): string {
  return String(message).replace(QUOTED, '…').slice(0, LONGEST_MESSAGE).replace(TELLING_WORD, '…');
}

function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: withoutValues(error) };
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return {
    type: error.name,
    message: withoutValues(error.message),
    ...pick(error as Error & Record<string, unknown>, HARMLESS_FIELDS),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm),
    cause: cause && describeError(cause),
  };
}

// A log on a full disk must neither end the server nor pile up in its memory.
function standardOutput(): DestinationStream {
  return destination({ dest: 1, maxLength: 4_000_000 }).on('error', noop);
}

/** JSON lines that keep what went wrong and where, but none of the data involved. */
export function createLog(level: string, output = standardOutput()): Logger {
  const serializers = {
    err: describeError,
    msg: withoutValues,
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    res: (reply: FastifyReply) => ({ statusCode: reply.statusCode }),
  };
  return pino({ level, serializers, timestamp: pino.stdTimeFunctions.isoTime }, output);
}
