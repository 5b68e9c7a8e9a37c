import { pinKeyFor } from '@paband/core/attendance/kiosk-pin';
import { messageText, type MessageCode, type MessageValues } from '@paband/core/messages/catalog';
import { MINUTE, type Instant } from '@paband/core/time/dates';
import { ApiError, currentLanguage } from '../api/api-error';
import { currentOwner } from '../queue/device-queue';
import { store } from '../storage/store';
import { ageAt } from '../uptime/age';
import { takeStamp } from '../uptime/stamp';
import type { UptimeStamp } from '../uptime/types';
import { kioskKey } from './badge-cache';

const MOST_TRIES = 5;
const PAUSE = 15 * MINUTE;

/** Wrong tries in a row, and when the last was made. */
interface Tries {
  count: number;
  at: Instant;
  stamp: UptimeStamp;
}

function refusal(code: MessageCode, values?: MessageValues): ApiError {
  const detail = messageText(code, currentLanguage(), values);
  return new ApiError({ status: 0, code, detail, errors: { pin: detail } });
}

function triesThatCount({ count, at, stamp }: Tries): number {
  const left = PAUSE - (ageAt(stamp, takeStamp()) ?? Math.abs(Date.now() - at));
  if (left <= 0) return 0;
  if (count < MOST_TRIES) return count;
  throw refusal('too_many_attempts', { minutes: Math.ceil(left / MINUTE) });
}

/** Gives the PIN's key, or throws. It needs no connection, and a restart forgets no wrong try. */
export async function checkAdminPin(pinHash: string, pin: string): Promise<string> {
  const key = kioskKey(currentOwner(), 'pin-tries');
  const stored = await store.get(key);
  const earlier = stored === null ? 0 : triesThatCount(JSON.parse(stored) as Tries);
  // Counted before it is checked, so that closing the app midway gains nothing.
  const tries: Tries = { count: earlier + 1, at: Date.now(), stamp: takeStamp() };
  await store.write([[key, JSON.stringify(tries)]]);

  const pinKey = await pinKeyFor(pinHash, pin);
  if (!pinKey) throw refusal('wrong_pin');
  await store.write([[key, null]]);
  return pinKey;
}
