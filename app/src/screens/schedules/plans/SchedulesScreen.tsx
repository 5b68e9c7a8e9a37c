import type { Schedule } from '@paband/core/api/schedules';
import { summarizeWeek } from '@paband/core/schedules/hours';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderAction } from '../../../components/buttons/HeaderAction';
import { Chip } from '../../../components/cards/Chip';
import { QueryView } from '../../../components/feedback/QueryView';
import { Icon } from '../../../components/icons/Icon';
import { Page } from '../../../components/layout/Page';
import { Section } from '../../../components/layout/Section';
import { RecordList } from '../../../components/lists/RecordList';
import type { Column } from '../../../components/lists/records';
import { SetupReminder } from '../../../components/people/SetupReminder';
import { formatDuration } from '../../../i18n/format';
import { go } from '../../../navigation/go';
import { shiftIcon } from '../day-look';
import { useSchedules } from '../useSchedules';
import { hoursText, weekdaysText } from '../words';
import { NoSchedules } from './NoSchedules';

export function SchedulesScreen(): ReactElement {
  const { t } = useTranslation('schedules');
  const schedules = useSchedules({ detailed: true });
  const columns: Column<Schedule>[] = [
    { title: t('form.name'), flex: 1.3, render: schedule => schedule.name },
    {
      title: t('list.hours'),
      flex: 1.6,
      onCard: 'subtitle',
      render: schedule => hoursText(schedule),
    },
    { title: t('form.weekdays'), flex: 1.2, render: schedule => weekdaysText(schedule.weekdays) },
    {
      title: t('week.total'),
      align: 'end',
      render: schedule => formatDuration(summarizeWeek(schedule).totalMin),
    },
    {
      title: t('list.onIt'),
      onCard: 'corner',
      render: ({ headcount = 0 }) => (
        <Chip
          tone={headcount > 0 ? 'success' : 'muted'}
          label={t('people', { count: headcount })}
        />
      ),
    },
  ];

  function list(label: string, items: Schedule[]): ReactElement {
    return (
      <RecordList
        label={label}
        items={items}
        columns={columns}
        keyOf={schedule => schedule.id}
        leading={schedule => (
          <Icon icon={shiftIcon(schedule)} color={schedule.archived ? 'muted' : 'success'} />
        )}
        open={{ nameOf: schedule => schedule.name, onPress: ({ id }) => go.to('Schedule', { id }) }}
        empty={<NoSchedules />}
      />
    );
  }

  return (
    <Page
      width="full"
      onRefresh={schedules.refetch}
      actions={
        <HeaderAction
          primary
          icon={Plus}
          label={t('list.add')}
          onPress={() => go.to('NewSchedule')}
        />
      }
    >
      <SetupReminder step="schedule" />
      <QueryView query={schedules}>
        {({ items }) => {
          const active = items.filter(schedule => !schedule.archived);
          const archived = items.filter(schedule => schedule.archived);
          return (
            <>
              {list(t('list.title'), active)}
              {archived.length > 0 && (
                <Section title={t('list.archived')}>{list(t('list.archived'), archived)}</Section>
              )}
            </>
          );
        }}
      </QueryView>
    </Page>
  );
}
