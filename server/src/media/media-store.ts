import { randomUUID } from 'node:crypto';
import { seal, unseal } from '../secrets/seal';

/** Holds photos and recordings, each under a name from `newMediaRef`. */
export interface MediaStore {
  /** Resolves only once the bytes would survive a power cut. */
  put(ref: string, bytes: Uint8Array): Promise<void>;
  get(ref: string): Promise<Uint8Array | null>;
  /** Succeeds when there is nothing to remove. */
  remove(ref: string): Promise<void>;
}

export function newMediaRef(companyId: string): string {
  return `${companyId}/${randomUUID()}`;
}

export function encrypting(store: MediaStore, key: Buffer): MediaStore {
  return {
    put: (ref, bytes) => store.put(ref, seal(key, ref, bytes)),
    async get(ref) {
      const sealed = await store.get(ref);
      return sealed && unseal(key, ref, sealed);
    },
    remove: ref => store.remove(ref),
  };
}
