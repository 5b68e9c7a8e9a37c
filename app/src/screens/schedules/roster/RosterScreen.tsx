import { getRoster, type Roster, type RosterRow } from '@paband/core/api/roster';
import { weekFrom } from '@paband/core/schedules/roster';
import { datesIn } from '@paband/core/time/dates';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderAction } from '../../../components/buttons/HeaderAction';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { SearchBox } from '../../../components/inputs/SearchBox';
import { Grid } from '../../../components/layout/Grid';
import { Page } from '../../../components/layout/Page';
import { LocationFilter } from '../../../components/people/LocationFilter';
import { useApiList } from '../../../hooks/useApiList';
import { useWide } from '../../../hooks/useWide';
import { useAudiences } from '../../../navigation/audience';
import { go } from '../../../navigation/go';
import type { ScreenParams } from '../../../navigation/model';
import { type Swap, SwapSheet } from '../assigning/SwapSheet';
import { ShowMore } from '../ShowMore';
import { useSchedules } from '../useSchedules';
import { RosterCards } from './RosterCards';
import { RosterGrid } from './RosterGrid';
import { weekShown } from './weeks';
import { WeekSwitcher } from './WeekSwitcher';

export function RosterScreen({
  week,
  locationId,
}: NonNullable<ScreenParams['Roster']>): ReactElement {
  const { t } = useTranslation(['schedules', 'common']);
  const wide = useWide();
  const isAdmin = useAudiences().includes('admin');
  const [search, setSearch] = useState<string>();
  const [swap, setSwap] = useState<Swap>();
  const monday = weekShown(week);
  const roster = useApiList(getRoster, { query: { from: monday, locationId, search } });
  const schedules = useSchedules().data?.items ?? [];

  const open = (row: RosterRow): void =>
    go.to('EmployeeSchedule', { id: row.employeeId, week: monday });

  function rows(data: Roster): ReactElement {
    if (data.items.length === 0) {
      const why = search || locationId ? 'noMatch' : 'empty';
      return (
        <EmptyState
          icon={CalendarRange}
          title={t(`roster.${why}`)}
          message={t(`roster.${why}Hint`)}
        />
      );
    }
    if (!wide) return <RosterCards roster={data} onOpen={open} />;
    return (
      <RosterGrid
        roster={data}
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
      onRefresh={roster.refetch}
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
      <Grid minWidth={240}>
        <WeekSwitcher monday={monday} onChange={next => go.setParams({ week: next })} />
        <SearchBox label={t('roster.search')} onSearch={text => setSearch(text || undefined)} />
        <LocationFilter value={locationId} onChange={id => go.setParams({ locationId: id })} />
      </Grid>
      <QueryView query={roster}>{rows}</QueryView>
      <ShowMore query={roster} />
      <SwapSheet swap={swap} onClose={() => setSwap(undefined)} />
    </Page>
  );
}
