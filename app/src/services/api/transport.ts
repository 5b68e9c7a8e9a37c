import { pathWith, type Endpoint } from '@paband/core/api/endpoint';
import { SECOND } from '@paband/core/time/dates';
import axios, { AxiosError, isAxiosError, type AxiosResponse } from 'axios';
import { toFormData } from '../files/form-data';
import type { FormPart } from '../files/types';
import { useSession } from '../session/session';
import { ApiError, currentLanguage, unanswered, type ProblemBody } from './api-error';

const DEFAULT_TIMEOUT = 20 * SECOND;

export interface Exchange {
  params?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
  form?: readonly FormPart[];
  timeoutMs?: number;
  /** To try an address before it is saved. */
  serverUrl?: string;
}

const http = axios.create({ validateStatus: null, transitional: { clarifyTimeoutError: true } });

function mediaTypeOf(response: AxiosResponse): string {
  return String(response.headers['content-type'] ?? '').replace(/;.*/, '');
}

function isProblem(response: AxiosResponse): boolean {
  return mediaTypeOf(response) === 'application/problem+json';
}

function answerIn(endpoint: Endpoint, response: AxiosResponse<unknown>): unknown {
  const { status, data, headers } = response;
  const retryAfter = Number(headers['retry-after']) || 0;
  // A reply that was cut short stays text.
  const isJson = typeof data === 'object' && data !== null;
  if (isProblem(response) && isJson) throw new ApiError(data as ProblemBody, retryAfter);
  if (status >= 500) throw unanswered('server_error', retryAfter);
  if (status === 413) throw unanswered('too_large');

  const mediaType = mediaTypeOf(response);
  if (status < 300) {
    if (endpoint.response && mediaType === 'application/json' && isJson) return data;
    if (endpoint.download?.includes(mediaType) && response.config.responseType === 'arraybuffer') {
      return { bytes: new Uint8Array(data as ArrayBuffer), mediaType };
    }
    if (status === 204 && !endpoint.response && !endpoint.download) return undefined;
  }
  throw unanswered('not_our_server');
}

/** One request. Only an answer that is plainly our server's counts: a Wi-Fi login page is not. */
export async function exchange(
  endpoint: Endpoint,
  { params, query, body, form, serverUrl, timeoutMs = DEFAULT_TIMEOUT }: Exchange,
  accessToken?: string,
): Promise<unknown> {
  const send = (data: unknown, asBytes = false): Promise<AxiosResponse<unknown>> =>
    http
      .request({
        baseURL: serverUrl ?? useSession.getState().serverUrl,
        method: endpoint.method,
        url: pathWith(endpoint.path, params),
        params: query,
        data: endpoint.method === 'GET' ? undefined : (data ?? {}),
        timeout: timeoutMs,
        responseType: asBytes ? 'arraybuffer' : undefined,
        headers: {
          'Accept-Language': currentLanguage(),
          Authorization: accessToken && `Bearer ${accessToken}`,
          ...(form && { 'Content-Type': 'multipart/form-data' }),
        },
      })
      .catch((error: unknown) => {
        if (!isAxiosError(error)) throw error;
        throw unanswered(error.code === AxiosError.ETIMEDOUT ? 'timed_out' : 'no_connection');
      });

  if (form) return answerIn(endpoint, await send(toFormData(form)));
  const response = await send(body, Boolean(endpoint.download));
  // Hermes cannot turn bytes into text, so a refused download is asked for again as JSON.
  return answerIn(endpoint, endpoint.download && isProblem(response) ? await send(body) : response);
}
