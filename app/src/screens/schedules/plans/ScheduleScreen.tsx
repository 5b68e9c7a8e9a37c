import {
  getSchedule,
  removeSchedule,
  restoreSchedule,
  type ScheduleDetail,
} from '@paband/core/api/schedules';
import Archive from 'lucide-react-native/icons/archive';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { HeaderAction } from '../../../components/buttons/HeaderAction';
import { Card } from '../../../components/cards/Card';
import { Banner } from '../../../components/feedback/Banner';
import { QueryView } from '../../../components/feedback/QueryView';
import { toast } from '../../../components/feedback/toast';
import { Grid } from '../../../components/layout/Grid';
import { Page } from '../../../components/layout/Page';
import { Stack } from '../../../components/layout/Stack';
import { KeyValue } from '../../../components/lists/KeyValue';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { confirm } from '../../../components/modals/ask';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { formatDuration, formatWeekday } from '../../../i18n/format';
import { go } from '../../../navigation/go';
import type { ScreenParams } from '../../../navigation/model';
import { VersionList } from './VersionList';
import { WeekPicture } from './WeekPicture';

function Facts({ schedule }: { schedule: ScheduleDetail }): ReactElement {
  const { t } = useTranslation('schedules');
  const remove = useApiMutation(removeSchedule);
  const restore = useApiMutation(restoreSchedule);
  const params = { id: schedule.id };

  async function askToRemove(): Promise<void> {
    const agreed = await confirm({
      title: t('detail.removeTitle', { name: schedule.name }),
      message:
        schedule.headcount > 0
          ? t('detail.removeInUse', { count: schedule.headcount })
          : t('detail.removeUnused'),
      confirmLabel: t(schedule.headcount > 0 ? 'detail.archive' : 'remove'),
      danger: true,
    });
    if (!agreed) return;
    const { archived } = await remove.mutateAsync({ params });
    toast.success(t(archived ? 'detail.archived' : 'detail.deleted'));
    go.back();
  }

  function bringBack(): void {
    restore.mutateAsync({ params }).then(() => toast.success(t('detail.restored')), toast.failure);
  }

  return (
    <Stack>
      {schedule.archived ? (
        <Banner
          tone="warning"
          message={t('detail.isArchived')}
          action={{ label: t('detail.restore'), onPress: bringBack }}
        />
      ) : (
        <Button
          icon={UserPlus}
          label={t('detail.assign')}
          onPress={() => go.to('Assign', { scheduleId: schedule.id })}
        />
      )}
      <Card>
        <KeyValue label={t('list.onIt')} value={t('people', { count: schedule.headcount })} />
        <KeyValue label={t('form.break')} value={formatDuration(schedule.breakMin)} />
        {schedule.overrides
          .filter(({ breakMin }) => breakMin !== schedule.breakMin)
          .map(({ weekday, breakMin }) => (
            <KeyValue
              key={weekday}
              label={t('detail.breakOn', { day: formatWeekday(weekday, 'long') })}
              value={formatDuration(breakMin)}
            />
          ))}
        <KeyValue label={t('form.grace')} value={formatDuration(schedule.graceMin)} />
      </Card>
      {schedule.versions.length > 1 && <VersionList schedule={schedule} />}
      <ListCard>
        <ListRow
          role="link"
          icon={CalendarRange}
          title={t('detail.seeRoster')}
          onPress={() => go.to('Roster', { scheduleId: schedule.id })}
        />
        {!schedule.archived && (
          <ListRow
            danger
            icon={Archive}
            title={t(schedule.headcount > 0 ? 'detail.archive' : 'remove')}
            onPress={() => askToRemove().catch(toast.failure)}
          />
        )}
      </ListCard>
    </Stack>
  );
}

export function ScheduleScreen({ id }: ScreenParams['Schedule']): ReactElement {
  const { t } = useTranslation();
  const schedule = useApiQuery(getSchedule, { params: { id } });
  return (
    <Page
      width="full"
      title={schedule.data?.name}
      actions={
        schedule.data && (
          <HeaderAction
            icon={Pencil}
            label={t('action.edit')}
            onPress={() => go.to('EditSchedule', { id })}
          />
        )
      }
    >
      <QueryView query={schedule}>
        {data => (
          <Grid minWidth={340} gap="xl">
            <WeekPicture plan={data} />
            <Facts schedule={data} />
          </Grid>
        )}
      </QueryView>
    </Page>
  );
}
