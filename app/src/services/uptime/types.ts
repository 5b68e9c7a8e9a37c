/** A reading of a clock that the user cannot set and that counts through sleep. Plain JSON. */
export interface UptimeStamp {
  elapsedMs: number;
  /** Null when the device cannot tell one start from the next. */
  bootId: string | null;
}

export type TakeStamp = () => UptimeStamp;
