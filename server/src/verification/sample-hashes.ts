import { createHash } from 'node:crypto';
import { sortBy, uniqBy } from 'es-toolkit';
import type { CompanyDb } from '../database/company-db';

interface HashClaim {
  hash: string;
  ownerId: string;
}

export function hashOf(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('base64url');
}

/** Gives who owns each hash. The first claim wins, also among transactions that run at once. */
export async function claimHashes(
  tx: CompanyDb,
  claims: HashClaim[],
): Promise<Map<string, string>> {
  if (claims.length === 0) return new Map();
  // In one order, so that two transactions cannot each wait for the other's hash.
  const rows = sortBy(
    uniqBy(claims, ({ hash }) => hash),
    ['hash'],
  );
  const owners = await tx
    .insert('sampleHashes', ...rows)
    .onConflict(conflict =>
      conflict
        .columns(['companyId', 'hash'])
        .doUpdateSet(eb => ({ ownerId: eb.ref('sampleHashes.ownerId') })),
    )
    .returning(['hash', 'ownerId'])
    .execute();
  return new Map(owners.map(({ hash, ownerId }) => [hash, ownerId]));
}
