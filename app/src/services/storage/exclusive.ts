import { takeTurns } from './take-turns';
import type { Exclusive } from './types';

// Background tasks run in the app's one JavaScript runtime, so nothing else can hold the store.
export const exclusive: Exclusive = takeTurns;
