import type { TakeStamp } from './types';

// A browser's steady clock may stop during sleep, and too small an age would move an honest punch.
export const takeStamp: TakeStamp = () => ({ elapsedMs: 0, bootId: null });
