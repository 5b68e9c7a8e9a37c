import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { go } from '../../../navigation/go';

export function NoSchedules(): ReactElement {
  const { t } = useTranslation('schedules');
  return (
    <EmptyState
      icon={CalendarClock}
      title={t('list.empty')}
      message={t('list.emptyHint')}
      action={{ label: t('list.addFirst'), onPress: () => go.to('NewSchedule') }}
    />
  );
}
