import type { Language } from '@paband/core/messages/translation';
import type { FastifyRequest } from 'fastify';

export function languageOf(request: FastifyRequest): Language {
  return request.headers['accept-language']?.startsWith('ur') ? 'ur' : 'en';
}
