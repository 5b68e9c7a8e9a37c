import type { requestReset } from '@paband/core/api/auth';
import type { Call } from '../http/route';
import { canSendBy, queueCodes, sendOutbox } from '../messaging/outbox';
import type { Services } from '../services';
import { countAttempt } from './attempts';
import { issueCode } from './codes';
import type { Channel } from './tables';
import { accountsWith, parseLogin, type Login } from './users';

export interface ResetCode {
  name: string;
  companyName: string;
  code: string;
}

async function issueResets(
  services: Services,
  login: Login,
  sendBy: Channel[],
): Promise<ResetCode[]> {
  const issuing = { services, now: services.now() };
  const resets: ResetCode[] = [];
  for (const account of await accountsWith(services.database, login)) {
    if (account.disabledAt !== null) continue;
    await services.database.forCompany(account.companyId).transaction(async tx => {
      const issued = await issueCode(tx, issuing, 'reset', { userId: account.id });
      await queueCodes(tx, issuing, [issued], sendBy);
      resets.push({ name: account.name, companyName: account.companyName, code: issued.code });
    });
  }
  return resets;
}

/** For the operator to pass on: a code for each account with this e-mail address or number. */
export function issueResetCodes(services: Services, emailOrMobile: string): Promise<ResetCode[]> {
  return issueResets(services, parseLogin(emailOrMobile), []);
}

export async function sendResetCodes(
  call: Call<typeof requestReset>,
): Promise<{ canSend: boolean }> {
  const { services } = call;
  const login = parseLogin(call.body.email);
  if (!canSendBy(services, login.channel)) return { canSend: false };
  await countAttempt(call, { kind: 'resetRequest', account: login.address });

  // After the answer, so that not even its timing tells whether the account exists.
  setImmediate(() => {
    issueResets(services, login, [login.channel])
      .then(() => sendOutbox(services))
      .catch((err: unknown) => services.log.error({ err }, 'A reset code could not be issued'));
  });
  return { canSend: true };
}
