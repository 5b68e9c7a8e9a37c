import type { Reminders } from './types';

// A closed page can be woken only through the browser maker's push service, a third party.
export const reminders: Reminders = {
  supported: false,
  ask: () => Promise.resolve(false),
  schedule: () => Promise.resolve(),
  cancel: () => Promise.resolve(),
};
