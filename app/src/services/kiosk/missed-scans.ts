import { localDate, MINUTE, toIso } from '@paband/core/time/dates';
import { v4 as newId } from 'uuid';
import { i18n } from '../../i18n/i18n';
import { deviceQueue, useQueue } from '../queue/device-queue';
import type { CorrectionEntry, QueueEntry } from '../queue/entries';
import { syncNow } from '../sync/device-sync';
import type { Scan } from './judge-scan';

/** Someone who is turned away tries again. */
const SAME_VISIT = 10 * MINUTE;

export type MissedBecause = 'unknown_badge' | 'not_enrolled' | 'unanswered' | 'unchecked';

function scansAmong(entries: readonly QueueEntry[]): CorrectionEntry[] {
  return entries.filter(entry => entry.kind === 'correction');
}

/** Queues a scan that made no punch. If the badge proves good, a manager decides on it. */
export async function reportMissedScan(
  { qrToken, at }: Scan,
  because: MissedBecause,
): Promise<void> {
  const reported = scansAmong(useQueue.getState().entries).some(
    ({ request }) =>
      request.qrToken === qrToken && Math.abs(at - Date.parse(request.requestedAt)) < SAME_VISIT,
  );
  if (reported) return;
  await deviceQueue().addCorrection({
    id: newId(),
    qrToken,
    requestedAt: toIso(at),
    reason: i18n.t(`kiosk:missed.${because}`),
    // Only for the tablet's own list: the server works both out.
    date: localDate(at),
    requestedType: because === 'unanswered' ? 'out' : 'in',
  });
  void syncNow();
}

/** A badge that was bad after all, or whose holder punched another way, is nobody's loss. */
export function dropNeedlessScans(entries: readonly QueueEntry[]): void {
  for (const { id, refusal } of scansAmong(entries)) {
    if (refusal?.code !== 'invalid_badge' && refusal?.code !== 'duplicate') continue;
    // If the store refuses, the entry only stays in the list.
    deviceQueue()
      .dismiss(id)
      .catch(() => undefined);
  }
}
