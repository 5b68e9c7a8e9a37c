import { chunk } from 'es-toolkit';
import { IDS_PER_QUERY } from '../database/columns';
import type { CompanyDb } from '../database/company-db';
import type { Keys } from '../secrets/keys';
import { seal, unseal } from '../secrets/seal';

/** The token is kept, encrypted, so that a badge can be shown and printed again. */
export function sealToken(keys: Keys, employeeId: string, qrToken: string): string {
  return seal(keys.storage, employeeId, Buffer.from(qrToken)).toString('base64');
}

/** By employee id. Someone who was never given a badge has no entry. */
export async function currentBadgeTokens(
  db: CompanyDb,
  keys: Keys,
  employeeIds: string[],
): Promise<Map<string, string>> {
  const tokens = new Map<string, string>();
  for (const ids of chunk(employeeIds, IDS_PER_QUERY)) {
    const badges = await db
      .selectFrom('badges')
      .select(['employeeId', 'sealedToken'])
      .where('employeeId', 'in', ids)
      .where('replacedAt', 'is', null)
      .execute();
    for (const { employeeId, sealedToken } of badges) {
      const token = unseal(keys.storage, employeeId, Buffer.from(sealedToken, 'base64'));
      tokens.set(employeeId, token.toString());
    }
  }
  return tokens;
}
