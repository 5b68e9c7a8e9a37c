import { DAY, type Instant } from '@paband/core/time/dates';
import { countUp } from '../auth/counters';
import { keyedHash } from '../auth/keyed-hash';
import type { CodePurpose, OutboxRow } from '../auth/tables';
import type { Services } from '../services';

/**
 * Anyone may sign up, and the operator pays for each message. Gives the time to wait for if the
 * day's allowance is spent. Invites and resets are counted apart, so an import locks nobody out.
 */
export async function spendAllowance(
  { database, keys, policy, log, now }: Services,
  { companyId, channel }: OutboxRow,
  purpose: CodePurpose,
): Promise<Instant | null> {
  for (const scope of ['company', 'server'] as const) {
    const id = keyedHash(keys, `${purpose} by ${channel} ${scope === 'company' ? companyId : ''}`);
    const { count, resetsAt } = await countUp(database, id, DAY, now());
    const over = count - policy.messagesPerDay[scope];
    if (over === 1)
      log.warn({ scope, companyId, channel, purpose }, "The day's messages are spent");
    if (over > 0) return resetsAt;
  }
  return null;
}
