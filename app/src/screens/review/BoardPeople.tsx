import { type BoardFilter, listBoardPeople } from '@paband/core/api/board';
import type { EmployeeDay } from '@paband/core/api/day-figures';
import type { BoardGroup } from '@paband/core/attendance/board';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Section } from '../../components/layout/Section';
import type { Column } from '../../components/lists/records';
import { useApiList } from '../../hooks/useApiList';
import { go } from '../../navigation/go';
import { minutesText, shiftText, spanText } from '../timesheet/day-words';
import { DayChips } from '../timesheet/DayChips';
import { EmployeeDays } from './EmployeeDays';
import { useLiveRefresh } from './useLiveRefresh';

/** The people behind one of the board's counts. */
export function BoardPeople({
  filter,
  group,
}: {
  filter: BoardFilter;
  group: BoardGroup;
}): ReactElement {
  const { t } = useTranslation(['review', 'timesheet', 'common']);
  const people = useApiList(listBoardPeople, { query: { ...filter, group } }, useLiveRefresh());
  const hours: Column<EmployeeDay>[] =
    group === 'present' || group === 'late'
      ? [
          { title: t('timesheet:day.span'), render: spanText, onCard: 'subtitle', flex: 2.2 },
          {
            title: t('common:term.worked'),
            render: day => minutesText(day.workedMin),
            onCard: 'corner',
            align: 'end',
          },
        ]
      : [{ title: t('timesheet:day.shift'), render: shiftText, onCard: 'subtitle', flex: 2.2 }];
  // The board calls someone absent while their timesheet still waits for the shift to end.
  const status = (day: EmployeeDay): ReactElement => (
    <DayChips minutes day={group === 'absent' ? { ...day, status: 'absent' } : day} />
  );
  return (
    <Section
      title={t(`board.group.${group}`)}
      action={{ label: t('board.showPunches'), onPress: () => go.setParams({ group: undefined }) }}
    >
      <QueryView query={people}>
        {({ items }) => (
          <EmployeeDays
            label={t(`board.group.${group}`)}
            items={items}
            paging={people}
            columns={[
              ...hours,
              { title: t('timesheet:day.status'), render: status, onCard: 'chips', flex: 2.6 },
            ]}
            empty={<EmptyState icon={Users} tone="muted" title={t(`board.nobody.${group}`)} />}
          />
        )}
      </QueryView>
    </Section>
  );
}
