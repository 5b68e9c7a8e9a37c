import { MINUTE } from '@paband/core/time/dates';
import { ApiError } from '../api/api-error';
import { msSince, readClocks, type Clocks } from './clocks';

const pauses = new Map<string, { refusal: ApiError; from: ReturnType<typeof readClocks> }>();

/** Capped, since a proxy's maintenance page may ask for a whole day. */
export function pauseAskedBy(refusal: ApiError | null | undefined): number {
  return Math.min(refusal?.retryAfterMs ?? 0, 5 * MINUTE);
}

/** Once the server has asked for a pause, its refusal answers that owner's calls until it is over. */
export async function heedingRetryAfter<Answer>(
  owner: string,
  clocks: Clocks,
  call: () => Promise<Answer>,
): Promise<Answer> {
  const pause = pauses.get(owner);
  if (pause && msSince(pause.from, clocks) < pauseAskedBy(pause.refusal)) throw pause.refusal;
  pauses.delete(owner);
  try {
    return await call();
  } catch (error) {
    if (error instanceof ApiError && error.retryAfterMs > 0) {
      pauses.set(owner, { refusal: error, from: readClocks(clocks) });
    }
    throw error;
  }
}
