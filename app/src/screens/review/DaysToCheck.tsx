import { listDaysToCheck, type ReviewFilter } from '@paband/core/api/review';
import { useIsFocused } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { useApiList } from '../../hooks/useApiList';
import { formatDay } from '../../i18n/format';
import { minutesText, spanText } from '../timesheet/day-words';
import { DayChips } from '../timesheet/DayChips';
import { EmployeeDays } from './EmployeeDays';

export function DaysToCheck({ filter }: { filter: ReviewFilter }): ReactElement {
  const { t } = useTranslation(['review', 'timesheet', 'common']);
  const days = useApiList(listDaysToCheck, { query: filter }, { enabled: useIsFocused() });
  return (
    <QueryView query={days}>
      {({ items }) => (
        <EmployeeDays
          label={t('days.title')}
          items={items}
          paging={days}
          columns={[
            {
              title: t('common:term.date'),
              render: day => formatDay(day.date),
              onCard: 'subtitle',
              flex: 1.2,
            },
            { title: t('timesheet:day.span'), render: spanText, onCard: 'subtitle', flex: 2.2 },
            {
              title: t('common:term.worked'),
              render: day => minutesText(day.workedMin),
              onCard: 'corner',
              align: 'end',
            },
            {
              title: t('timesheet:day.status'),
              render: day => <DayChips checks day={day} />,
              onCard: 'chips',
              flex: 2.6,
            },
          ]}
          empty={
            <EmptyState
              icon={CalendarCheck}
              title={t('days.empty')}
              message={t('days.emptyHint')}
            />
          }
        />
      )}
    </QueryView>
  );
}
