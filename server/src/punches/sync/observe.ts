import type { SentPunch } from '@paband/core/api/sync';
import {
  judgeKioskPlace,
  judgePhonePlace,
  type Fix,
  type PlaceVerdict,
} from '@paband/core/attendance/geofence';
import type { PunchReason } from '@paband/core/attendance/vocabulary';
import { isKiosk, type Caller } from '../../access/caller';
import { bit, toJson } from '../../database/columns';
import { found } from '../../http/problem';
import type { Visit } from '../../http/route';
import { draftPunch, type Ledger, type PunchDraft } from '../ledger';
import type { Claim } from './identify';

type Place = PlaceVerdict & Partial<Fix>;

function fixOf({ lat, lng, accuracyM, mocked }: SentPunch): Fix | null {
  return typeof lat === 'number' && typeof lng === 'number'
    ? { lat, lng, accuracyM, mocked }
    : null;
}

function judgePlace(caller: Caller, { employee, facts }: Ledger, fix: Fix | null): Place {
  const fence = found(facts.locations.get(employee.locationId));
  const verdict = isKiosk(caller)
    ? judgeKioskPlace(fix, facts.locations.get(caller.locationId) ?? fence, fence)
    : judgePhonePlace(fix, fence, employee.fieldWorker === 1);
  return { ...fix, ...verdict };
}

function objectionTo(
  caller: Caller,
  { facts }: Ledger,
  { sent, time, valid }: Claim,
  place: Place,
): PunchReason | null {
  // An offline kiosk cannot know that a badge was replaced, and has told the person that it worked.
  if (!valid) return 'invalid_badge';
  if (time.rejected) return time.rejected;
  // Nor can an offline device know that its own access has ended.
  if (caller.endedAt !== null && time.at > caller.endedAt) return 'invalid';
  const fromOwnBrowser = sent.platform === 'web' && !isKiosk(caller);
  if (fromOwnBrowser && facts.company.browserPunches === 0) return 'browser_not_allowed';
  return place.blocked;
}

/** Judges a new punch's time and place. That happens once, so a later try can change neither. */
export function observe({ caller, now }: Visit<Caller>, ledger: Ledger, claim: Claim): PunchDraft {
  const { sent, time } = claim;
  const place = judgePlace(caller, ledger, fixOf(sent));
  const reason = objectionTo(caller, ledger, claim, place);
  return draftPunch(ledger, {
    id: sent.id,
    type: sent.type,
    at: time.at,
    deviceAt: time.deviceAt,
    receivedAt: now,
    syncState: reason ? 'rejected' : 'synced',
    reason,
    source: isKiosk(caller) ? 'kiosk' : 'phone',
    platform: sent.platform ?? null,
    deviceId: isKiosk(caller) ? caller.deviceId : null,
    lat: place.lat ?? null,
    lng: place.lng ?? null,
    accuracyM: typeof place.accuracyM === 'number' ? Math.round(place.accuracyM) : null,
    distanceM: place.distanceM,
    insideGeofence: place.insideGeofence === null ? null : bit(place.insideGeofence),
    flags: toJson([...place.flags, ...time.flags]),
  });
}
