import type { KeyValueStore, StoreChange } from '../../app/src/services/storage/types';

export type Disk = Map<string, string | Uint8Array>;

/** A device's disk as one launch of the app sees it. Once it is killed, no call ever returns. */
export class MortalStore implements KeyValueStore {
  #stepsLeft = Infinity;

  constructor(private readonly disk: Disk) {}

  get killed(): boolean {
    return this.#stepsLeft <= 0;
  }

  /** Each read is a step, and so is each change of a write. */
  killAfter(steps: number): void {
    this.#stepsLeft = steps;
  }

  get(key: string): Promise<string | null> {
    return this.#step(() => (this.disk.get(key) ?? null) as string | null);
  }

  getBytes(key: string): Promise<Uint8Array | null> {
    return this.#step(() => (this.disk.get(key) ?? null) as Uint8Array | null);
  }

  keys(prefix: string): Promise<string[]> {
    return this.#step(() => [...this.disk.keys()].filter(key => key.startsWith(prefix)).sort());
  }

  async write(changes: readonly StoreChange[]): Promise<void> {
    for (const [key, value] of changes) {
      await this.#step(() => (value === null ? this.disk.delete(key) : this.disk.set(key, value)));
    }
  }

  #step<T>(act: () => T): Promise<T> {
    return this.#stepsLeft-- > 0 ? Promise.resolve(act()) : new Promise(() => undefined);
  }
}
