import { requestCorrection } from '@paband/core/api/corrections';
import type { Endpoint } from '@paband/core/api/endpoint';
import { reportScan } from '@paband/core/api/kiosk';
import { syncPunches } from '@paband/core/api/sync';
import { unanswered } from '../api/api-error';
import { callApi, type ApiAnswer, type ApiInput } from '../api/client';
import { deviceQueue, isSignedIn } from '../queue/device-queue';
import { exclusive } from '../storage/exclusive';
import { takeStamp } from '../uptime/stamp';
import type { Clocks } from './clocks';
import { heedingRetryAfter } from './retry-after';
import type { Sender, Transport } from './sender';

export const deviceClocks: Clocks = { now: () => Date.now(), takeStamp };

/** On a shared phone, one person's punch must never go out under the next person's name. */
export async function callAs<E extends Endpoint>(
  owner: string,
  endpoint: E,
  input?: () => ApiInput<E>,
): Promise<ApiAnswer<E>> {
  if (!isSignedIn(owner)) throw unanswered('signed_out');
  return heedingRetryAfter(owner, deviceClocks, () => callApi(endpoint, input));
}

export type CallServer = <E extends Endpoint>(
  endpoint: E,
  input: () => ApiInput<E>,
) => Promise<ApiAnswer<E>>;

function transportOf(call: CallServer): Transport {
  return {
    sendCorrection: ({ qrToken, ...body }) =>
      qrToken
        ? call(reportScan, () => ({ body: { ...body, qrToken } }))
        : call(requestCorrection, () => ({ body })),
    sendPunches: ({ punches, files, timeoutMs }) =>
      call(syncPunches, () => {
        const body = { punches: punches() };
        if (files.length === 0) return { body, timeoutMs };
        return { form: [['batch', JSON.stringify(body)] as const, ...files], timeoutMs };
      }),
  };
}

export function deviceSender(
  owner: string,
  call: CallServer = (endpoint, input) => callAs(owner, endpoint, input),
): Sender {
  return { queue: deviceQueue(owner), transport: transportOf(call), exclusive, ...deviceClocks };
}
