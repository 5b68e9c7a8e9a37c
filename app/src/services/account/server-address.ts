import { getHealth } from '@paband/core/api/health';
import { plainDigits } from '@paband/core/input/digits';
import { says, text } from '@paband/core/input/fields';
import { object } from 'yup';
import { unanswered } from '../api/api-error';
import { exchange } from '../api/transport';
import { saveServerUrl } from '../session/session';

/** People type a bare host, or paste the address of a page of the web console. */
function originOf(typed: string): string {
  const [, scheme = 'https://', host = ''] =
    /^(\w+:\/\/)?([^/?#]*)/.exec(plainDigits(typed).toLowerCase()) ?? [];
  return scheme + host;
}

export const serverAddressInput = object({
  address: text(200)
    .transform((typed: string | undefined) => typed && originOf(typed))
    .matches(/^https?:\/\/[a-z\d][a-z\d.-]*(:\d{1,5})?$/, says('server_address_format'))
    .required(),
});

/** Keeps the address only if a Paband server answers there. */
export async function chooseServer(serverUrl: string): Promise<void> {
  const health = await exchange(getHealth, { serverUrl }).catch(() => null);
  if (!getHealth.response.isValidSync(health)) throw unanswered('no_server_there');
  await saveServerUrl(serverUrl);
}
