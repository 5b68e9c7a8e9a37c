import type { SyncResult } from '@paband/core/api/sync';
import { SAMPLE_WINDOW } from '@paband/core/attendance/verification';
import type { PunchType } from '@paband/core/attendance/vocabulary';
import { toIso } from '@paband/core/time/dates';
import { v4 as newId } from 'uuid';
import { device } from '../device/device';
import { currentOwner, deviceQueue, useQueue } from '../queue/device-queue';
import { isWaiting, type PunchDraft } from '../queue/entries';
import { msSinceTap } from '../sync/clocks';
import { deviceClocks } from '../sync/device-sender';
import { sendBriefly } from './patience';

export type PunchOutcome =
  /** `synced` counts. `failed` counts too, in red: the face or voice did not match. */
  | { status: 'synced' | 'failed' | 'rejected'; result: SyncResult }
  /** Safe on the device, with no verdict yet. */
  | { status: 'queued' }
  /** Nothing was saved: the person left the camera, or took too long at it. */
  | { status: 'cancelled' | 'expired' }
  | { status: 'not_saved'; error: unknown };

/** Call it at the tap or the scan: that moment is the punch's time. */
export function draftPunch(
  type: PunchType,
  observed: Partial<PunchDraft['punch']> = {},
): PunchDraft {
  const at = toIso(deviceClocks.now());
  return {
    punch: { id: newId(), type, at, platform: device.platform, ...observed },
    stamp: deviceClocks.takeStamp(),
  };
}

export function msLeftForSamples(draft: PunchDraft): number {
  return SAMPLE_WINDOW - msSinceTap(draft, deviceClocks);
}

export function outcomeOf(result: SyncResult | undefined): PunchOutcome {
  if (!result || result.syncState === 'pending') return { status: 'queued' };
  if (result.syncState === 'synced' || result.reason === 'duplicate') {
    return { status: result.verifyResult === 'failed' ? 'failed' : 'synced', result };
  }
  // It went ahead of earlier punches, and is judged again when they arrive.
  const wentAhead = useQueue
    .getState()
    .entries.some(entry => entry.id !== result.id && isWaiting(entry));
  return result.reason === 'bad_sequence' && wentAhead
    ? { status: 'queued' }
    : { status: 'rejected', result };
}

/** For a punch that needs no photo or recording. */
export async function submitPunch(draft: PunchDraft): Promise<PunchOutcome> {
  try {
    const owner = currentOwner();
    await deviceQueue(owner).savePunch(draft);
    const entry = await sendBriefly(owner, draft.punch.id);
    return outcomeOf(entry?.kind === 'punch' ? entry.result : undefined);
  } catch (error) {
    return { status: 'not_saved', error };
  }
}
