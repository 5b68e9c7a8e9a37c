import { takeStamp } from './stamp';
import type { UptimeStamp } from './types';

/** Milliseconds since the stamp, or undefined unless the device provably has not restarted. */
export function ageOf(stamp: UptimeStamp): number | undefined {
  const now = takeStamp();
  const sameBoot = now.bootId !== null && now.bootId === stamp.bootId;
  return sameBoot && now.elapsedMs >= stamp.elapsedMs ? now.elapsedMs - stamp.elapsedMs : undefined;
}
