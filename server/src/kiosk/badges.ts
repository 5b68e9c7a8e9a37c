import { createHash } from 'node:crypto';
import type { Instant } from '@paband/core/time/dates';
import type { CompanyDb } from '../database/company-db';

export function badgeHash(qrToken: string): string {
  return createHash('sha256').update(qrToken).digest('hex');
}

/**
 * Whose badge this was at that instant. Nobody scans a badge before it exists, so an earlier time
 * only means that the tablet's clock is wrong.
 */
export async function badgeHolderAt(
  db: CompanyDb,
  qrToken: string,
  at: Instant,
): Promise<string | null> {
  const badge = await db
    .selectFrom('badges')
    .innerJoin('employees', join =>
      join
        .onRef('employees.companyId', '=', 'badges.companyId')
        .onRef('employees.id', '=', 'badges.employeeId'),
    )
    .select(['employeeId', 'replacedAt', 'deactivatedAt'])
    .where('tokenHash', '=', badgeHash(qrToken))
    .executeTakeFirst();
  if (!badge) return null;
  const validUntil = Math.min(badge.replacedAt ?? Infinity, badge.deactivatedAt ?? Infinity);
  return at < validUntil ? badge.employeeId : null;
}
