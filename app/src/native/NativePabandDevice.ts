import { TurboModuleRegistry, type TurboModule } from 'react-native';

type Uptime = {
  /** Milliseconds on a clock that the user cannot set and that counts through sleep. */
  elapsedMs: number;
  /** Two readings may be subtracted only when they carry the same id, and it is not null. */
  bootId: string | null;
};

export interface Spec extends TurboModule {
  uptime(): Uptime;
  /** An existing folder that is left out of backups and is readable after the first unlock. */
  privateFolder(): string;
  /** Resolves once the file at this path, and its entry in its folder, would survive power loss. */
  flush(path: string): Promise<void>;
  setKeepAwake(on: boolean): void;
  /** Switching it off restores the earlier level. */
  setFullBrightness(on: boolean): void;
  playTone(success: boolean): void;
  /** Must resolve before a map is mounted. Until then Google's SDK has not been given its key. */
  startMaps(key: string): Promise<void>;
}

export const nativeDevice = TurboModuleRegistry.getEnforcing<Spec>('PabandDevice');
