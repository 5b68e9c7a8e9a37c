import { MINUTE } from '@paband/core/time/dates';
import { isKiosk, type Caller } from '../access/caller';
import { ownEmployeeId } from '../access/reach';
import type { Visit } from '../http/route';

// Payroll only asks whether a device has been silent for hours, so most calls need write nothing.
const PRECISION = MINUTE;

/** Notes that the caller's phone or tablet has reached the server. */
export async function noteContact({ db, caller, now }: Visit<Caller>): Promise<void> {
  const stale = now - PRECISION;
  if (isKiosk(caller)) {
    await db
      .update('devices')
      .set({ lastSeenAt: now })
      .where('id', '=', caller.deviceId)
      .where('lastSeenAt', '<=', stale)
      .execute();
  } else {
    await db
      .update('employees')
      .set({ lastHeardAt: now })
      .where('id', '=', ownEmployeeId(caller))
      .where(eb => eb('lastHeardAt', 'is', null).or('lastHeardAt', '<=', stale))
      .execute();
  }
}
