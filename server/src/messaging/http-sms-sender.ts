import { SECOND } from '@paband/core/time/dates';
import type { SmsSender } from './senders';

const TIMEOUT = 20 * SECOND;

/** Posts `{"to": "+923001234567", "text": "…"}` to the operator's own gateway. */
export function httpSmsSender({ url, token }: { url: string; token?: string }): SmsSender {
  return {
    async send({ to, text }) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify({ to: to.replace(/^0/, '+92'), text }),
        // A redirect would take the code to a host that the operator never named.
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
    },
  };
}
