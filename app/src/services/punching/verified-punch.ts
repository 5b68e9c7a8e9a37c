import type { SyncResult } from '@paband/core/api/sync';
import { scorePasses } from '@paband/core/attendance/verification';
import type { BiometricKind, SampleHint } from '@paband/core/attendance/vocabulary';
import { SECOND } from '@paband/core/time/dates';
import { onlineManager } from '@tanstack/react-query';
import type { Sample } from '../files/types';
import { currentOwner, deviceQueue, showQueue } from '../queue/device-queue';
import type { PunchDraft, Samples } from '../queue/entries';
import { deviceSender } from '../sync/device-sender';
import { reloadScreens, syncNow } from '../sync/device-sync';
import { sendFromCamera } from '../sync/sender';
import { waitAtMost } from './patience';
import { msLeftForSamples, outcomeOf, type PunchOutcome } from './submit-punch';

const WAIT_FOR_MATCH = 12 * SECOND;

/** The sample to take next, and what was wrong with the last. */
export interface SampleRequest {
  status: 'sample';
  kind: BiometricKind;
  hint?: SampleHint;
  attemptsLeft?: number;
}

/** One person's visit to the camera or microphone, through all its attempts. */
export class VerifiedPunch {
  private readonly owner = currentOwner();
  private readonly draft: PunchDraft;
  private readonly kinds: readonly BiometricKind[];
  private readonly samples: Samples = {};
  /** What leaving now would come to. */
  private standing: PunchOutcome | undefined;
  private mismatch: SyncResult | undefined;
  private saving: Promise<unknown> = Promise.resolve();
  private sending: Promise<SyncResult | undefined> = Promise.resolve(undefined);
  private awaitsAnswer = false;

  constructor(draft: PunchDraft, kinds: readonly BiometricKind[]) {
    this.draft = draft;
    this.kinds = kinds;
  }

  async take(kind: BiometricKind, sample: Sample): Promise<SampleRequest | PunchOutcome> {
    if (msLeftForSamples(this.draft) < 0) return this.leave('expired');
    this.samples[kind] = sample;
    const next = this.nextSample('no_match');
    if (next) return next;

    await (this.saving = this.saveAndSend());
    const result = await waitAtMost(WAIT_FOR_MATCH, this.sending);
    if (result?.reason !== 'no_match') {
      if (result) this.standing = outcomeOf(result);
      return this.leave('cancelled');
    }

    this.standing = { status: 'failed', result };
    this.mismatch = result;
    const scores = { face: result.faceScore, voice: result.voiceScore };
    const failed = this.kinds.filter(each => !scorePasses(each, scores[each] ?? 0));
    for (const each of failed.length > 0 ? failed : this.kinds) delete this.samples[each];
    return this.nextSample(result.hint) ?? this.leave('cancelled');
  }

  /** A punch that reached the queue stays there with its latest samples, and goes like any other. */
  async leave(why: 'cancelled' | 'expired'): Promise<PunchOutcome> {
    await this.saving;
    if (!this.standing) return { status: why };
    const handedOver = this.handOver();
    // People close the app as soon as they see the toast.
    if (!this.awaitsAnswer) await handedOver;
    return this.standing;
  }

  private nextSample(hint: SampleHint | undefined): SampleRequest | undefined {
    const kind = this.kinds.find(each => !this.samples[each]);
    const retry = this.mismatch && { hint, attemptsLeft: this.mismatch.attemptsLeft };
    return kind && { status: 'sample', kind, ...retry };
  }

  private async saveAndSend(): Promise<void> {
    this.sending = Promise.resolve(undefined);
    try {
      const entry = await deviceQueue(this.owner).savePunch(this.draft, this.samples);
      this.standing = { status: 'queued' };
      if (onlineManager.isOnline()) {
        this.awaitsAnswer = true;
        this.sending = sendFromCamera(deviceSender(this.owner), entry)
          .catch(() => undefined)
          .finally(() => (this.awaitsAnswer = false));
      }
      await showQueue(this.owner);
    } catch (error) {
      this.standing ??= { status: 'not_saved', error };
    }
  }

  private async handOver(): Promise<void> {
    if (await this.sending) reloadScreens();
    // Should this write fail, the mark runs out by itself.
    await deviceQueue(this.owner)
      .amend(this.draft.punch.id, { atCamera: false })
      .catch(() => undefined);
    void syncNow();
  }
}
