import type { MessageCode, MessageValues } from '@paband/core/messages/catalog';

interface ProblemDetails {
  /** Fills in the messages. */
  values?: MessageValues;
  errors?: Record<string, MessageCode>;
  /** Further members of the answer. */
  extra?: Record<string, unknown>;
  retryAfterSeconds?: number;
}

/** A refusal. Throwing one answers with RFC 9457 problem JSON, in the caller's language. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: MessageCode,
    readonly details: ProblemDetails = {},
  ) {
    super(code);
  }
}

export function invalidField(field: string, code: MessageCode, values?: MessageValues): Problem {
  return new Problem(422, 'invalid_input', { errors: { [field]: code }, values });
}

/** A refusal with a code of its own, which a form shows at this field. */
export function refusedField(field: string, code: MessageCode): Problem {
  return new Problem(422, code, { errors: { [field]: code } });
}

export function found<T>(record: T | null | undefined): T {
  if (record === undefined || record === null) throw new Problem(404, 'not_found');
  return record;
}
