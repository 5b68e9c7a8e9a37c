import { MINUTE } from '@paband/core/time/dates';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import type { Standing } from '../../services/punching/standing';
import { isSignedIn } from '../../services/queue/device-queue';
import { reminders } from '../../services/reminders/reminders';
import { restoreReminderChoice, useReminderChoices } from '../../services/reminders/shift-reminder';

const ID = 'shift-ended';
const AFTER_SHIFT_END = 15 * MINUTE;

/** Keeps one reminder set for just after the shift, for as long as the person is In. */
export function useShiftReminder(owner: string, standing: Standing | undefined): void {
  const { t } = useTranslation('clock');
  const wanted = useReminderChoices(choices => choices[owner]);
  const known = wanted !== undefined && !!standing;
  const atMs =
    wanted && standing && standing.state !== 'out' ? standing.shift.endsAt + AFTER_SHIFT_END : null;

  useEffect(() => {
    restoreReminderChoice(owner).catch(toast.failure);
    // Closing the app must leave the reminder set.
    return () => void (isSignedIn(owner) || reminders.cancel(ID));
  }, [owner]);

  useEffect(() => {
    if (!known) return;
    const words = { title: t('reminder.title'), body: t('reminder.body') };
    (atMs === null ? reminders.cancel(ID) : reminders.schedule({ id: ID, atMs, ...words })).catch(
      toast.failure,
    );
  }, [known, atMs, t]);
}
