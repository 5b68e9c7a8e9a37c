import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { Toggle } from '../../components/inputs/Toggle';
import { ListCard } from '../../components/lists/ListCard';
import { chooseReminder, useReminderChoices } from '../../services/reminders/shift-reminder';
import { ownerOf, useSession } from '../../services/session/session';

export function ReminderToggle(): ReactElement {
  const { t } = useTranslation('clock');
  const owner = useSession(({ session }) => ownerOf(session) ?? '');
  const wanted = useReminderChoices(choices => choices[owner] ?? false);

  function choose(value: boolean): void {
    chooseReminder(owner, value).then(allowed => {
      if (!allowed) toast.warning(t('reminder.blockedTitle'), t('reminder.blocked'));
    }, toast.failure);
  }

  return (
    <ListCard>
      <Toggle
        inList
        kind="switch"
        icon={Bell}
        label={t('reminder.switch')}
        value={wanted}
        onChange={choose}
      />
    </ListCard>
  );
}
