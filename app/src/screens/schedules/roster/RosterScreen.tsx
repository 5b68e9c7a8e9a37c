import { getRoster, getRosterCover, type Roster, type RosterRow } from '@paband/core/api/roster';
import { weekFrom } from '@paband/core/schedules/roster';
import { datesIn } from '@paband/core/time/dates';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderAction } from '../../../components/buttons/HeaderAction';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Page } from '../../../components/layout/Page';
import { ShowMore } from '../../../components/lists/ShowMore';
import { useApiList } from '../../../hooks/useApiList';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useWide } from '../../../hooks/useWide';
import { useAudiences } from '../../../navigation/audience';
import { go } from '../../../navigation/go';
import type { ScreenParams } from '../../../navigation/model';
import { type Swap, SwapSheet } from '../assigning/SwapSheet';
import { useSchedules } from '../useSchedules';
import { RosterCards } from './RosterCards';
import { RosterFilters } from './RosterFilters';
import { RosterGrid } from './RosterGrid';
import { weekShown } from './weeks';

const ROWS_AT_A_TIME = 25;

export function RosterScreen({
  week,
  locationId,
  scheduleId,
}: NonNullable<ScreenParams['Roster']>): ReactElement {
  const { t } = useTranslation(['schedules', 'common']);
  const wide = useWide();
  const isAdmin = useAudiences().includes('admin');
  const [search, setSearch] = useState<string>();
  const [swap, setSwap] = useState<Swap>();
  const monday = weekShown(week);
  const query = { from: monday, locationId, scheduleId, search };
  const roster = useApiList(getRoster, { query: { ...query, limit: ROWS_AT_A_TIME } });
  const cover = useApiQuery(getRosterCover, { query });
  const schedules = useSchedules().data?.items ?? [];

  const open = useCallback(
    (row: RosterRow) => go.to('EmployeeSchedule', { id: row.employeeId, week: monday }),
    [monday],
  );

  function rows(data: Roster): ReactElement {
    if (data.items.length === 0) {
      const why = search || locationId || scheduleId ? 'noMatch' : 'empty';
      return (
        <EmptyState
          icon={CalendarRange}
          title={t(`roster.${why}`)}
          message={t(`roster.${why}Hint`)}
        />
      );
    }
    if (!wide) return <RosterCards roster={data} cover={cover.data} onOpen={open} />;
    return (
      <RosterGrid
        roster={data}
        cover={cover.data}
        dates={datesIn(weekFrom(monday))}
        schedules={schedules}
        onOpen={open}
        onSwap={isAdmin ? setSwap : undefined}
      />
    );
  }

  return (
    <Page
      width="full"
      onRefresh={() => Promise.all([roster.refetch(), cover.refetch()])}
      actions={
        isAdmin && (
          <HeaderAction
            primary
            icon={CalendarPlus}
            label={t('assign.title')}
            onPress={() => go.to('Assign')}
          />
        )
      }
    >
      <RosterFilters
        monday={monday}
        schedules={schedules}
        scheduleId={scheduleId}
        locationId={locationId}
        onSearch={setSearch}
      />
      <QueryView query={roster}>{rows}</QueryView>
      <ShowMore query={roster} />
      <SwapSheet swap={swap} onClose={() => setSwap(undefined)} />
    </Page>
  );
}
