import type { Exclusive } from './types';

const lastInLine = new Map<string, Promise<unknown>>();

/** Exclusive within this JavaScript runtime. */
export const takeTurns: Exclusive = (name, task) => {
  const result = (lastInLine.get(name) ?? Promise.resolve()).then(task);
  lastInLine.set(
    name,
    result.catch(() => undefined),
  );
  return result;
};
