import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { go } from '../../navigation/go';
import { optionsAmong, useWorkplace, type Workplace } from './useWorkplace';

const NEEDS = [
  { key: 'location', list: 'locations', screen: 'NewLocation', icon: MapPin },
  { key: 'schedule', list: 'schedules', screen: 'NewSchedule', icon: CalendarClock },
] as const;

/** Nobody can be added without a location and a schedule, so it leads to whichever is missing. */
export function WorkplaceGate({
  children,
}: {
  children: (workplace: Workplace) => ReactNode;
}): ReactElement {
  const { t } = useTranslation('people');
  return (
    <QueryView query={useWorkplace()}>
      {workplace => {
        const missing = NEEDS.find(({ list }) => optionsAmong(workplace[list]).length === 0);
        if (!missing) return children(workplace);
        const { key, screen, icon } = missing;
        return (
          <EmptyState
            icon={icon}
            title={t(`needs.${key}.title`)}
            message={t(`needs.${key}.message`)}
            action={{ label: t(`needs.${key}.action`), onPress: () => go.to(screen) }}
          />
        );
      }}
    </QueryView>
  );
}
