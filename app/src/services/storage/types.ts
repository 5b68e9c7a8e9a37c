/** A null value deletes the key. */
export type StoreChange = readonly [key: string, value: string | Uint8Array | null];

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  getBytes(key: string): Promise<Uint8Array | null>;
  /** The keys that start with `prefix`, in ascending order. */
  keys(prefix: string): Promise<string[]>;
  /**
   * Applies the changes in order and resolves once they would survive a power cut. A phone that
   * fails or dies midway keeps the earlier changes, so put what is referred to before what refers.
   */
  write(changes: readonly StoreChange[]): Promise<void>;
}

/** Runs `task` once every earlier task of the same name has settled. Not re-entrant. */
export type Exclusive = <Result>(name: string, task: () => Promise<Result>) => Promise<Result>;
