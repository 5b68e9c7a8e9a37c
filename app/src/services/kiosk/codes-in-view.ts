import { SECOND } from '@paband/core/time/dates';

/** A code that has not been read for this long has been taken away. */
const OUT_OF_VIEW = 1.5 * SECOND;

/** The codes that have been dealt with, for as long as each stays before the camera. */
const timers = new Map<string, ReturnType<typeof setTimeout>>();

export function isInView(code: string): boolean {
  return timers.has(code);
}

export function keepInView(code: string): void {
  clearTimeout(timers.get(code));
  const forget = (): void => void timers.delete(code);
  timers.set(code, setTimeout(forget, OUT_OF_VIEW));
}

export function forgetCodesInView(): void {
  for (const timer of timers.values()) clearTimeout(timer);
  timers.clear();
}
