import { create } from 'zustand';
import { store } from '../storage/store';
import { reminders } from './reminders';

const keyOf = (owner: string): string => `reminder/${owner}`;

/** Whether each person on this phone wants a reminder to clock out, once that has been read. */
export const useReminderChoices = create<Record<string, boolean | undefined>>(() => ({}));

export async function restoreReminderChoice(owner: string): Promise<void> {
  useReminderChoices.setState({ [owner]: (await store.get(keyOf(owner))) !== null });
}

/** False when the system does not allow notifications. */
export async function chooseReminder(owner: string, wanted: boolean): Promise<boolean> {
  if (wanted && !(await reminders.ask())) return false;
  await store.write([[keyOf(owner), wanted ? 'on' : null]]);
  useReminderChoices.setState({ [owner]: wanted });
  return true;
}
