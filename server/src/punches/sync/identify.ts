import type { SentPunch } from '@paband/core/api/sync';
import { judgeTime, type TimeVerdict } from '@paband/core/attendance/device-clock';
import type { Instant } from '@paband/core/time/dates';
import { isKiosk, type Caller } from '../../access/caller';
import { ownEmployeeId } from '../../access/reach';
import { prepare, type CompanyDb } from '../../database/company-db';
import type { Visit } from '../../http/route';
import { badgeHolderAt, type Holder } from '../../kiosk/badge-holder';
import type { PunchRow } from '../tables';
import type { Outcome } from './outcome';
import type { Incoming } from './read-batch';

/** A punch that is still to be judged, and whose it is. */
export interface Claim extends Incoming, Holder {
  time: TimeVerdict;
}

const storedId = prepare((db, { id }: { id: string }) =>
  db.selectFrom('punches').select('id').where('id', '=', id),
);

/** Nearly every id is new, so whole rows are asked for only once some are known to be there. */
export async function storedAlready(
  db: CompanyDb,
  punches: Incoming[],
): Promise<Map<string, PunchRow>> {
  const hits = await Promise.all(punches.map(({ sent: { id } }) => db.run(storedId, { id })));
  const ids = hits.flat().map(({ id }) => id);
  if (ids.length === 0) return new Map();
  const rows = await db.selectFrom('punches').selectAll().where('id', 'in', ids).execute();
  return new Map(rows.map(row => [row.id, row]));
}

/** The answer for an id that is already stored, or null if that punch is to be judged again. */
export function answerToRepeat(row: PunchRow, employeeId: string, caller: Caller): Outcome | null {
  if (row.employeeId !== employeeId) return 'invalid';
  // Otherwise a friend could scan the badge at work, and its owner add the photo from home.
  const sameSource = isKiosk(caller) === (row.source === 'kiosk');
  return row.syncState === 'pending' && sameSource ? null : { row };
}

async function holderOf(
  { db, caller }: Visit<Caller>,
  { qrToken }: SentPunch,
  at: Instant,
): Promise<Holder | null> {
  if (!isKiosk(caller)) return { employeeId: ownEmployeeId(caller), valid: true };
  return qrToken ? badgeHolderAt(db, qrToken, at) : null;
}

/** Sorts a batch into the punches to judge, and those whose answer is already known. */
export async function identify(
  visit: Visit<Caller>,
  punches: Incoming[],
): Promise<{ claims: Claim[]; outcomes: Map<string, Outcome> }> {
  const { db, caller, now } = visit;
  // The transaction looks again, so this look is only for a badge or to spare the matcher.
  const worthLooking = punches.some(({ samples }) => isKiosk(caller) || samples.length > 0);
  const stored = worthLooking ? await storedAlready(db, punches) : null;

  const claims: Claim[] = [];
  const outcomes = new Map<string, Outcome>();
  for (const { sent, samples } of punches) {
    const row = stored?.get(sent.id);
    const time = judgeTime({ ...sent, at: Date.parse(sent.at) }, now);
    const holder = await holderOf(visit, sent, time.at);
    const known = holder && row && answerToRepeat(row, holder.employeeId, caller);
    if (holder && !known) claims.push({ sent, samples, time, ...holder });
    else outcomes.set(sent.id, known || 'invalid_badge');
  }
  return { claims, outcomes };
}
