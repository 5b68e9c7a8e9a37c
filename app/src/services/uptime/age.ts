import type { UptimeStamp } from './types';

/** Undefined unless both readings are provably from one start of the device. */
export function msBetween(from: UptimeStamp, to: UptimeStamp): number | undefined {
  const sameBoot = from.bootId !== null && from.bootId === to.bootId;
  return sameBoot ? to.elapsedMs - from.elapsedMs : undefined;
}

export function ageAt(stamp: UptimeStamp, now: UptimeStamp): number | undefined {
  const age = msBetween(stamp, now);
  return age !== undefined && age >= 0 ? age : undefined;
}
