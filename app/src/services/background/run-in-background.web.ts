import type { RunInBackground } from './types';

// A page runs only while it is open.
export const runInBackground: RunInBackground = () => undefined;
