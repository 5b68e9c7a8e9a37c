interface Reminder {
  /** Scheduling the same id again replaces the earlier reminder. */
  id: string;
  /** Epoch milliseconds. The system may deliver it some minutes later. */
  atMs: number;
  title: string;
  body: string;
}

export interface Reminders {
  supported: boolean;
  /** Shows the system's prompt if need be, and tells whether notifications are allowed. */
  ask(): Promise<boolean>;
  /** Never prompts. A time that has passed only cancels the earlier reminder. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
}
