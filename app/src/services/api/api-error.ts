import { messageText, type MessageCode } from '@paband/core/messages/catalog';
import type { Language } from '@paband/core/messages/translation';
import { SECOND } from '@paband/core/time/dates';
import i18next from 'i18next';

export interface ProblemBody {
  status: number;
  code: MessageCode;
  detail: string;
  errors?: Record<string, string>;
  [member: string]: unknown;
}

export function currentLanguage(): Language {
  return i18next.language === 'ur' ? 'ur' : 'en';
}

/** A call that failed. Its `message` is in the user's language. */
export class ApiError extends Error {
  /** 0 when our server gave no answer, in which case it may or may not have acted. */
  readonly status: number;
  readonly code: MessageCode;
  /** A 422's messages, by field. */
  readonly errors: Record<string, string>;
  readonly problem: ProblemBody;
  readonly retryAfterMs: number;

  constructor(problem: ProblemBody, retryAfterSeconds = 0) {
    super(problem.detail);
    this.status = problem.status;
    this.code = problem.code;
    this.errors = problem.errors ?? {};
    this.problem = problem;
    this.retryAfterMs = retryAfterSeconds * SECOND;
  }
}

export function unanswered(code: MessageCode, retryAfterSeconds?: number): ApiError {
  const detail = messageText(code, currentLanguage());
  return new ApiError({ status: 0, code, detail }, retryAfterSeconds);
}
