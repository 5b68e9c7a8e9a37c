import type { Readable } from 'node:stream';
import type { Endpoint, Part } from '@paband/core/api/endpoint';
import type { Language } from '@paband/core/messages/translation';
import type { Instant } from '@paband/core/time/dates';
import type { FastifyRequest } from 'fastify';
import type { Kiosk, Person } from '../access/caller';
import type { CompanyDb } from '../database/company-db';
import type { Services } from '../services';

/** What every handler is given. */
export interface Arrival {
  services: Services;
  /** When the request's first bytes arrived. */
  now: Instant;
  language: Language;
  request: FastifyRequest;
}

/** What a handler is given once the caller has signed in. */
export interface Visit<C = Person> extends Arrival {
  caller: C;
  db: CompanyDb;
}

type CallerOf<Kind> = Kind extends Kiosk['kind'] ? Kiosk : Person;

export type Call<E extends Endpoint> = {
  params: Part<E, 'params'>;
  query: Part<E, 'query'>;
  body: Part<E, 'body'>;
} & (E['allow'] extends readonly (infer Kind)[] ? Visit<CallerOf<Kind>> : Arrival);

export interface Download {
  content: Uint8Array | Readable;
  mediaType: string;
  /** Ours, never a user's text. Without one, the file is shown rather than saved. */
  fileName?: string;
}

type Answer<E> = E extends { download: unknown }
  ? Download
  : E extends { response: unknown }
    ? Part<E, 'response'>
    : void;

export interface Route {
  endpoint: Endpoint;
  handle: (call: never) => Promise<unknown>;
}

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<Answer<NoInfer<E>>>,
): Route {
  return { endpoint, handle };
}
