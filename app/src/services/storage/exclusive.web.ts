import { takeTurns } from './take-turns';
import type { Exclusive } from './types';

// Web Locks reach across tabs, but a console served over plain HTTP on a LAN does not get them.
export const exclusive: Exclusive = async (name, task) =>
  isSecureContext ? await navigator.locks.request(name, task) : takeTurns(name, task);
