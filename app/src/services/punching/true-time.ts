import { clocksDisagree } from '@paband/core/attendance/device-clock';
import type { Instant } from '@paband/core/time/dates';
import { msBetween } from '../uptime/age';
import type { UptimeStamp } from '../uptime/types';

/** The server's time at the last contact, and what the device's two clocks read then. */
interface Contact {
  facts: { serverTime: string };
  deviceTime: Instant;
  stamp: UptimeStamp;
}

function serverTimeAt(saved: Contact, stamp: UptimeStamp): Instant | undefined {
  const since = msBetween(saved.stamp, stamp);
  return since === undefined ? undefined : Date.parse(saved.facts.serverTime) + since;
}

/** The time that the server will give to a moment at which the device's clocks read so. */
export function trueTime(saved: Contact, deviceTime: Instant, stamp: UptimeStamp): Instant {
  const serverTime = serverTimeAt(saved, stamp) ?? deviceTime;
  return clocksDisagree(serverTime, deviceTime) ? serverTime : deviceTime;
}

/** False also when the device cannot tell, as after a restart. */
export function isClockRight(saved: Contact, deviceTime: Instant, stamp: UptimeStamp): boolean {
  const serverTime = serverTimeAt(saved, stamp);
  return serverTime !== undefined && !clocksDisagree(serverTime, deviceTime);
}

export function isClockWrong(saved: Contact, deviceTime: Instant, stamp: UptimeStamp): boolean {
  const serverTime = serverTimeAt(saved, stamp);
  if (serverTime !== undefined) return clocksDisagree(serverTime, deviceTime);
  // It was wrong at the last contact, or has since gone back to before it.
  return clocksDisagree(Date.parse(saved.facts.serverTime), Math.min(saved.deviceTime, deviceTime));
}
