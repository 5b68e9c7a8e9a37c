import { badgeHash } from '@paband/core/attendance/badges';
import type { Instant } from '@paband/core/time/dates';
import { prepare, type CompanyDb } from '../database/company-db';

export interface Holder {
  employeeId: string;
  /** False once the badge had been replaced, or its holder had left. */
  valid: boolean;
}

const badgeWithHash = prepare((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('badges')
    .innerJoin('employees', join =>
      join
        .onRef('employees.companyId', '=', 'badges.companyId')
        .onRef('employees.id', '=', 'badges.employeeId'),
    )
    .select(['employeeId', 'replacedAt', 'deactivatedAt'])
    .where('tokenHash', '=', tokenHash),
);

/**
 * Whose badge this is, as of that instant. Nobody scans a badge before it exists, so an earlier
 * time only means that the tablet's clock is wrong.
 */
export async function badgeHolderAt(
  db: CompanyDb,
  qrToken: string,
  at: Instant,
): Promise<Holder | null> {
  const [badge] = await db.run(badgeWithHash, { tokenHash: badgeHash(qrToken) });
  if (!badge) return null;
  const validUntil = Math.min(badge.replacedAt ?? Infinity, badge.deactivatedAt ?? Infinity);
  return { employeeId: badge.employeeId, valid: at < validUntil };
}
