import { getEmployee } from '@paband/core/api/employees';
import { getRoster, type Roster } from '@paband/core/api/roster';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderAction } from '../../../components/buttons/HeaderAction';
import { Banner } from '../../../components/feedback/Banner';
import { QueryView } from '../../../components/feedback/QueryView';
import { Grid } from '../../../components/layout/Grid';
import { Page } from '../../../components/layout/Page';
import { Stack } from '../../../components/layout/Stack';
import { KeyValue } from '../../../components/lists/KeyValue';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useAudiences } from '../../../navigation/audience';
import { go } from '../../../navigation/go';
import type { ScreenParams } from '../../../navigation/model';
import { AssignmentList } from '../assigning/AssignmentList';
import { type Swap, SwapSheet } from '../assigning/SwapSheet';
import { useSchedules } from '../useSchedules';
import { totalText } from '../words';
import { DayList } from './DayList';
import { weekShown } from './weeks';
import { WeekSwitcher } from './WeekSwitcher';

export function EmployeeScheduleScreen({
  id,
  week,
}: ScreenParams['EmployeeSchedule']): ReactElement {
  const { t } = useTranslation('schedules');
  const isAdmin = useAudiences().includes('admin');
  const [swap, setSwap] = useState<Swap>();
  const monday = weekShown(week);
  const employee = useApiQuery(getEmployee, { params: { id } });
  const roster = useApiQuery(getRoster, { query: { employeeId: id, from: monday } });
  const schedules = useSchedules().data?.items ?? [];

  function days({ items: [row] }: Roster): ReactElement {
    if (!row) return <Banner tone="muted" message={t('person.notEmployed')} />;
    return (
      <>
        <DayList
          days={row.days}
          schedules={schedules}
          onPress={isAdmin ? day => setSwap({ row, day }) : undefined}
        />
        <KeyValue strong label={t('week.total')} value={totalText(row.days)} />
      </>
    );
  }

  return (
    <Page
      width="full"
      subtitle={employee.data?.name}
      actions={
        isAdmin && (
          <HeaderAction
            primary
            icon={CalendarPlus}
            label={t('assign.title')}
            onPress={() => go.to('Assign', { employeeId: id })}
          />
        )
      }
    >
      <QueryView query={employee}>
        {({ name }) => (
          <Grid minWidth={380} gap="xl">
            <Stack gap="md">
              <WeekSwitcher monday={monday} onChange={next => go.setParams({ week: next })} />
              <QueryView query={roster}>{days}</QueryView>
            </Stack>
            <AssignmentList employee={{ id, name }} schedules={schedules} canUndo={isAdmin} />
          </Grid>
        )}
      </QueryView>
      <SwapSheet swap={swap} onClose={() => setSwap(undefined)} />
    </Page>
  );
}
