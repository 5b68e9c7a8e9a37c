import { pathWith, type Endpoint, type Part } from '@paband/core/api/endpoint';

export type FormField = [name: string, value: string | Uint8Array];

export interface ApiInput {
  params?: Record<string, unknown>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  form?: FormField[];
  headers?: Record<string, string>;
}

export interface ApiReply {
  status: number;
  headers: Headers;
  /** Parsed JSON, the bytes of a file, or undefined. */
  body: unknown;
}

export type ApiAnswer<E> = E extends { download: unknown } ? Buffer : Part<E, 'response'>;

export function addressOf(server: string, { path }: Endpoint, input: ApiInput): URL {
  const url = new URL(pathWith(path, input.params), server);
  for (const [name, value] of Object.entries(input.query ?? {})) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  return url;
}

export function encodeBody({ body, form }: ApiInput): Blob | FormData | undefined {
  if (body !== undefined) return new Blob([JSON.stringify(body)], { type: 'application/json' });
  if (!form) return undefined;
  const data = new FormData();
  for (const [name, value] of form) {
    data.append(name, typeof value === 'string' ? value : new Blob([new Uint8Array(value)]));
  }
  return data;
}

async function decodeBody(response: Response): Promise<unknown> {
  if (response.status === 204) return undefined;
  if (response.headers.get('content-type')?.includes('json')) return response.json();
  return Buffer.from(await response.arrayBuffer());
}

/** Calls a running server as one account, for the demo, the tests and the benchmarks. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly accessToken?: string,
  ) {}

  as(accessToken: string): ApiClient {
    return new ApiClient(this.url, accessToken);
  }

  /** The reply, whatever its status. */
  async send(endpoint: Endpoint, input: ApiInput = {}): Promise<ApiReply> {
    const response = await fetch(addressOf(this.url, endpoint, input), {
      method: endpoint.method,
      headers: {
        ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
        ...input.headers,
      },
      body: encodeBody(input),
    });
    return { status: response.status, headers: response.headers, body: await decodeBody(response) };
  }

  /** The answer of a call that must succeed. */
  async call<E extends Endpoint>(endpoint: E, input?: ApiInput): Promise<ApiAnswer<E>> {
    const { status, body } = await this.send(endpoint, input);
    if (status >= 300) {
      throw new Error(`${endpoint.method} ${endpoint.path}: ${status} ${JSON.stringify(body)}`);
    }
    return body as ApiAnswer<E>;
  }
}
