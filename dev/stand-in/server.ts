import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { messageText, type MessageCode } from '@paband/core/messages/catalog';
import type { Instant } from '@paband/core/time/dates';
import { cannedAnswers, type Overrides } from './answers';

export const FAULTS = ['delay', 'timeout', 'drop', '401', '403', '422', '503'] as const;

const REFUSALS = {
  401: 'signed_out',
  403: 'forbidden',
  404: 'not_found',
  422: 'invalid_input',
  503: 'overloaded',
} satisfies Record<number, MessageCode>;

/** Read anew for each request, so a test may change them while it runs. */
export interface StandInSettings extends Overrides {
  fault?: (typeof FAULTS)[number];
  /** The one path that has the fault. Otherwise all do, except `/health`. */
  only?: string;
  delayMs?: number;
  now?: () => Instant;
}

interface Received {
  path: string;
  at: Instant;
  body: object;
  files: Record<string, Uint8Array>;
}

export interface StandIn {
  url: string;
  settings: StandInSettings;
  received: Received[];
  close(): Promise<void>;
}

async function readBody(request: IncomingMessage): Promise<Pick<Received, 'body' | 'files'>> {
  const type = request.headers['content-type'];
  if (!type) return { body: {}, files: {} };
  const content = new Response(await buffer(request), { headers: { 'content-type': type } });
  if (type.includes('json')) return { body: await content.json(), files: {} };

  const form = await content.formData();
  const files: Received['files'] = {};
  for (const [name, value] of form) {
    if (typeof value !== 'string') files[name] = new Uint8Array(await value.arrayBuffer());
  }
  return { body: JSON.parse(String(form.get('batch'))), files };
}

/** A 422 blames the first field that was sent. */
function refuse(response: ServerResponse, status: `${keyof typeof REFUSALS}`, body = {}): void {
  const code = REFUSALS[status];
  const [field] = Object.keys(body);
  const errors =
    status === '422' && field ? { [field]: messageText('invalid_value', 'en') } : undefined;
  if (status === '503') response.setHeader('retry-after', 30);
  response.writeHead(Number(status), { 'content-type': 'application/problem+json' });
  response.end(
    JSON.stringify({ status: Number(status), code, detail: messageText(code, 'en'), errors }),
  );
}

/** A backend of canned JSON for the phone app, on loopback. It takes any login. */
export async function startStandIn(settings: StandInSettings = {}, port = 0): Promise<StandIn> {
  const answers = [...cannedAnswers(settings)];
  const received: Received[] = [];

  async function respond(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const [path = ''] = String(request.url).split('?');
    const at = settings.now?.() ?? Date.now();
    const { body, files } = await readBody(request);
    received.push({ path, at, body, files });

    const { only, delayMs = 3000 } = settings;
    const fault = (only ? path === only : path !== '/health') ? settings.fault : undefined;
    if (fault === 'timeout') return;
    if (fault === 'drop') return void response.destroy();
    if (fault === 'delay') await new Promise(resolve => setTimeout(resolve, delayMs));
    else if (fault) return refuse(response, fault, body);

    const [, answer] =
      answers.find(([each]) => each.method === request.method && each.path === path) ?? [];
    if (!answer) return refuse(response, '404');
    const json = answer(body, at);
    if (json === undefined) response.writeHead(204).end();
    else response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(json));
  }

  const server = createServer((request, response) => {
    respond(request, response).catch(() => refuse(response, '422'));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    settings,
    received,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
