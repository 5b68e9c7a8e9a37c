import type { SyncResult } from '@paband/core/api/sync';
import { BIOMETRIC_KINDS, type BiometricKind } from '@paband/core/attendance/vocabulary';
import type { Exclusive, KeyValueStore, StoreChange } from '../storage/types';
import {
  isTurnedAway,
  isWaiting,
  parseEntry,
  QUEUE_FORMAT,
  type PunchDraft,
  type PunchEntry,
  type QueuedRequest,
  type QueueEntry,
  type Samples,
} from './entries';

export interface QueueParts {
  /** A user's or a kiosk's id. No queue reads another's keys. */
  owner: string;
  store: KeyValueStore;
  exclusive: Exclusive;
  onChange?: () => void;
}

export interface QueueContents {
  /** Oldest first. */
  entries: QueueEntry[];
  /** Entries that cannot be read stay on the device, for a later release. */
  unreadable: number;
}

/** One owner's punches and correction requests. Every change is safe to be killed midway. */
export class Queue {
  private readonly parts: QueueParts;
  private readonly root: string;
  /** By stored text, so that a long queue is not checked anew after every change. */
  private parsed = new Map<string, QueueEntry | null>();

  constructor(parts: QueueParts) {
    this.parts = parts;
    this.root = `queue/${parts.owner}`;
  }

  async read(): Promise<QueueContents> {
    const { store } = this.parts;
    const keys = await store.keys(this.entryKey(''));
    const texts = (await Promise.all(keys.map(key => store.get(key)))).filter(
      text => text !== null,
    );
    this.parsed = new Map(texts.map(text => [text, this.parsed.get(text) ?? parseEntry(text)]));
    const entries = [...this.parsed.values()].filter(entry => entry !== null);
    entries.sort((a, b) => a.order - b.order);
    return { entries, unreadable: texts.length - entries.length };
  }

  async find(id: string): Promise<QueueEntry | null> {
    const text = await this.parts.store.get(this.entryKey(id));
    return text === null ? null : parseEntry(text);
  }

  async samplesOf({ id, samples }: PunchEntry): Promise<Samples> {
    const found: Samples = {};
    for (const { kind, mediaType } of samples) {
      const bytes = await this.parts.store.getBytes(this.sampleKey(id, kind));
      if (bytes) found[kind] = { bytes, mediaType };
    }
    return found;
  }

  /** Saving a waiting punch again replaces its samples. Samples mark it as still at the camera. */
  savePunch(draft: PunchDraft, samples: Samples = {}): Promise<PunchEntry> {
    const { id } = draft.punch;
    const taken = BIOMETRIC_KINDS.flatMap(kind => {
      const sample = samples[kind];
      return sample ? [{ kind, ...sample }] : [];
    });
    const files = taken.map(({ kind, bytes }): StoreChange => [this.sampleKey(id, kind), bytes]);
    const attempt = {
      samples: taken.map(({ bytes, ...sample }) => ({ ...sample, size: bytes.length })),
      atCamera: taken.length > 0,
    };
    return this.change(async () => {
      const earlier = await this.find(id);
      if (earlier?.kind !== 'punch') {
        return this.append(
          { kind: 'punch', ...(await this.place(id)), ...draft, ...attempt },
          files,
        );
      }
      if (!isWaiting(earlier)) return earlier;
      const entry = { ...earlier, ...attempt, result: undefined };
      await this.parts.store.write([...files, this.record(entry)]);
      return entry;
    });
  }

  async addCorrection(request: QueuedRequest & { id: string }): Promise<void> {
    await this.change(async () =>
      this.append({ kind: 'correction', ...(await this.place(request.id)), request }, []),
    );
  }

  /** Does nothing to an entry that has had its answer, or is gone. */
  amend(id: string, fields: Partial<QueueEntry>): Promise<void> {
    return this.change(async () => {
      const entry = await this.find(id);
      if (!entry || !isWaiting(entry)) return;
      await this.parts.store.write([this.record({ ...entry, ...fields } as QueueEntry)]);
    });
  }

  recordResults(results: ReadonlyMap<string, SyncResult>): Promise<void> {
    return this.change(async () => {
      const changes: StoreChange[] = [];
      for (const [id, result] of results) {
        const entry = await this.find(id);
        if (entry?.kind !== 'punch' || !isWaiting(entry)) continue;
        const answered = { ...entry, result, strikes: 0, trouble: undefined };
        // Samples go first, to make room on a full disk. A settled id needs none to be sent again.
        if (!isWaiting(answered)) changes.push(...this.sampleRemovals(id));
        changes.push(this.record(answered));
      }
      await this.parts.store.write(changes);
    });
  }

  /** Removes an entry that has had its answer. Nothing removes one that is waiting. */
  dismiss(id: string): Promise<void> {
    return this.change(async () => {
      const entry = await this.find(id);
      if (entry && !isWaiting(entry)) await this.parts.store.write([[this.entryKey(id), null]]);
    });
  }

  /**
   * `reload` fetches the server's record and stores it on the device. Entries answered before it
   * began are then in that record, and only then are they forgotten here.
   */
  catchUp(reload: () => Promise<unknown>): Promise<void> {
    const { store, exclusive } = this.parts;
    return exclusive(`${this.root}/catch-up`, async () => {
      const { entries } = await this.read();
      const known = entries.filter(entry => !isWaiting(entry) && !isTurnedAway(entry));
      await reload();
      await this.change(async () => {
        const keys = [...known.map(({ id }) => this.entryKey(id)), ...(await this.straySamples())];
        if (keys.length > 0) await store.write(keys.map(key => [key, null]));
      });
    });
  }

  /** Left by a kill between a photo and its record. */
  private async straySamples(): Promise<string[]> {
    const { store } = this.parts;
    const records = new Set(await store.keys(this.entryKey('')));
    const samples = await store.keys(`${this.root}/sample/`);
    return samples.filter(key => !records.has(this.entryKey(key.slice(key.lastIndexOf('/') + 1))));
  }

  private async place(
    id: string,
  ): Promise<Pick<QueueEntry, 'format' | 'id' | 'order' | 'strikes'>> {
    const last = Number(await this.parts.store.get(`${this.root}/last`)) || 0;
    return { format: QUEUE_FORMAT, id, order: last + 1, strikes: 0 };
  }

  private async append<Entry extends QueueEntry>(
    entry: Entry,
    files: StoreChange[],
  ): Promise<Entry> {
    const { store } = this.parts;
    try {
      await store.write([[`${this.root}/last`, String(entry.order)], ...files, this.record(entry)]);
      return entry;
    } catch (error) {
      // The person is about to hear that it was not saved, so no part of it may linger.
      const undo: StoreChange[] = [
        [this.entryKey(entry.id), null],
        ...this.sampleRemovals(entry.id),
      ];
      await store.write(undo).catch(() => undefined);
      throw error;
    }
  }

  private change<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.parts.exclusive(this.root, task).finally(this.parts.onChange);
  }

  private record(entry: QueueEntry): StoreChange {
    return [this.entryKey(entry.id), JSON.stringify(entry)];
  }

  private sampleRemovals(id: string): StoreChange[] {
    return BIOMETRIC_KINDS.map(kind => [this.sampleKey(id, kind), null]);
  }

  private entryKey(id: string): string {
    return `${this.root}/entry/${id}`;
  }

  private sampleKey(id: string, kind: BiometricKind): string {
    return `${this.root}/sample/${kind}/${id}`;
  }
}
