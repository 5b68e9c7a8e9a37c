import { MINUTE, type Instant } from '@paband/core/time/dates';
import { isKiosk, type Caller } from '../access/caller';
import { ownEmployeeId } from '../access/reach';
import { prepare } from '../database/company-db';
import type { Visit } from '../http/route';

// Payroll only asks whether a device has been silent for hours, so most calls need write nothing.
const PRECISION = MINUTE;

interface Contact {
  id: string;
  now: Instant;
  stale: Instant;
}

const kioskSeen = prepare((db, { id, now, stale }: Contact) =>
  db
    .update('devices')
    .set({ lastSeenAt: now })
    .where('id', '=', id)
    .where('lastSeenAt', '<=', stale),
);

const phoneHeard = prepare((db, { id, now, stale }: Contact) =>
  db
    .update('employees')
    .set({ lastHeardAt: now })
    .where('id', '=', id)
    .where(eb => eb('lastHeardAt', 'is', null).or('lastHeardAt', '<=', stale)),
);

/** Notes that the caller's phone or tablet has reached the server. */
export async function noteContact({ db, caller, now }: Visit<Caller>): Promise<void> {
  const stale = now - PRECISION;
  if (isKiosk(caller)) await db.run(kioskSeen, { id: caller.deviceId, now, stale });
  else await db.run(phoneHeard, { id: ownEmployeeId(caller), now, stale });
}
