import type { AnySchema, InferType } from 'yup';

export const ROLES = ['admin', 'manager', 'employee'] as const;
export type Role = (typeof ROLES)[number];

/**
 * A `leaver` was deactivated and a `former_kiosk` unpaired. All that either may still do is hand
 * in the punches that it holds.
 */
type CallerKind = Role | 'kiosk' | 'leaver' | 'former_kiosk';

export const ADMINS: readonly Role[] = ['admin'];
export const SUPERVISORS: readonly Role[] = ['admin', 'manager'];
export const PEOPLE: readonly Role[] = [...SUPERVISORS, 'employee'];

/** One API call. The server's routes, its OpenAPI document and the app's client are built on it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  allow: 'anyone' | readonly CallerKind[];
  params?: AnySchema;
  query?: AnySchema;
  body?: AnySchema;
  /** The multipart fields that it takes, each with a description. */
  upload?: Record<string, string>;
  /** The JSON answer. With neither this nor `download`, the answer is an empty 204. */
  response?: AnySchema;
  /** The answer is a file of one of these media types. */
  download?: readonly string[];
  /** Answers 201 instead of 200. */
  creates?: true;
}

export type Part<E, K extends keyof Endpoint> =
  E extends Record<K, infer S extends AnySchema> ? InferType<S> : undefined;

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

export function pathWith(path: string, params: Record<string, unknown> = {}): string {
  return path.replace(/:(\w+)/g, (_mark, name: string) => encodeURIComponent(String(params[name])));
}
