import type { CompanyDb } from '../database/company-db';
import { queueCodes, sendOutbox } from '../messaging/outbox';
import type { Services } from '../services';
import { issueCodes, type Issuing } from './codes';

/**
 * New invite codes by user id, each also queued for mail and SMS. For someone who already has a
 * password, an invite is a way to choose another.
 */
export async function issueInvites(
  tx: CompanyDb,
  issuing: Issuing,
  userIds: string[],
): Promise<Map<string, string>> {
  const grants = userIds.map(userId => ({ userId }));
  const invites = await issueCodes(tx, issuing, 'invite', grants);
  await queueCodes(tx, issuing, invites, ['email', 'phone']);
  return new Map(invites.map(({ userId, code }) => [userId, code]));
}

/** Call it after the commit. It starts the sending and returns at once. */
export function deliverInvites(services: Services): void {
  void sendOutbox(services);
}
