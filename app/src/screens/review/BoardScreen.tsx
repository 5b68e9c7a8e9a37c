import { type Board, getBoard } from '@paband/core/api/board';
import type { Punch } from '@paband/core/api/punches';
import { BOARD_GROUPS, type BoardGroup } from '@paband/core/attendance/board';
import { localDate } from '@paband/core/time/dates';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Coffee from 'lucide-react-native/icons/coffee';
import ListFilter from 'lucide-react-native/icons/list-filter';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { StatTile } from '../../components/cards/StatTile';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import type { Glyph } from '../../components/icons/Icon';
import { Grid } from '../../components/layout/Grid';
import { Page } from '../../components/layout/Page';
import { Section } from '../../components/layout/Section';
import { SetupReminder } from '../../components/people/SetupReminder';
import { PunchSheet } from '../../components/punches/PunchSheet';
import { PunchTable } from '../../components/punches/PunchTable';
import { useApiList } from '../../hooks/useApiList';
import { useWide } from '../../hooks/useWide';
import { formatDay } from '../../i18n/format';
import { go } from '../../navigation/go';
import type { ScreenParams } from '../../navigation/model';
import { trueNow } from '../../services/punching/punch-flow';
import type { Tone } from '../../themes/colors';
import { addressDate } from '../timesheet/address-date';
import { BoardFilters } from './BoardFilters';
import { BoardPeople } from './BoardPeople';
import { useLiveRefresh } from './useLiveRefresh';
import { WaitingLinks } from './WaitingLinks';

const LOOKS: Record<BoardGroup, { icon: Glyph; tone?: Tone }> = {
  present: { icon: UserCheck, tone: 'success' },
  late: { icon: ClockAlert, tone: 'warning' },
  absent: { icon: UserX, tone: 'danger' },
  onLeave: { icon: TreePalm },
};

const NO_FILTER = { date: undefined, locationId: undefined, employeeId: undefined };

function Counts({
  counts,
  chosen,
}: {
  counts: Board['counts'];
  chosen?: BoardGroup;
}): ReactElement {
  const { t } = useTranslation('review');
  return (
    <Grid minWidth={130} gap="sm">
      {BOARD_GROUPS.map(group => (
        <StatTile
          key={group}
          icon={LOOKS[group].icon}
          tone={counts[group] > 0 ? LOOKS[group].tone : undefined}
          label={t(`board.group.${group}`)}
          value={counts[group]}
          selected={group === chosen}
          onPress={() => go.setParams({ group: group === chosen ? undefined : group })}
        />
      ))}
    </Grid>
  );
}

export function BoardScreen({
  date,
  locationId,
  employeeId,
  group,
}: NonNullable<ScreenParams['Board']>): ReactElement {
  const { t } = useTranslation('review');
  const wide = useWide();
  const [filtering, setFiltering] = useState(false);
  const [punch, setPunch] = useState<Punch>();
  const filter = { date: addressDate(date), locationId, employeeId };
  const board = useApiList(getBoard, { query: filter }, useLiveRefresh());
  const today = localDate(trueNow());
  const shown = filter.date ?? today;
  const when = shown === today ? 'today' : 'otherDay';
  const filtered = Object.values(filter).some(Boolean);
  const chosen = BOARD_GROUPS.find(name => name === group);

  const action = filtered ? (
    <Button variant="link" label={t('clearFilters')} onPress={() => go.setParams(NO_FILTER)} />
  ) : (
    !wide && (
      <Button
        variant="link"
        icon={ListFilter}
        label={t('board.filter')}
        onPress={() => setFiltering(!filtering)}
      />
    )
  );
  const empty = (
    <EmptyState
      icon={Coffee}
      tone="muted"
      title={t(`board.empty.${when}`)}
      message={t(`board.emptyHint.${when}`)}
    />
  );

  return (
    <Page
      width="full"
      subtitle={shown === today ? t('board.today', { day: formatDay(today) }) : formatDay(shown)}
      actions={action}
      onRefresh={board.refetch}
    >
      <SetupReminder />
      {(wide || filtering || filtered) && <BoardFilters filter={filter} today={today} />}
      <QueryView query={board}>
        {({ counts, items }) => (
          <>
            <Counts counts={counts} chosen={chosen} />
            {!chosen && <WaitingLinks />}
            {chosen ? (
              <BoardPeople filter={filter} group={chosen} />
            ) : (
              <Section title={t('punches.title')}>
                <PunchTable
                  label={t('punches.title')}
                  date={shown}
                  items={items}
                  paging={board}
                  empty={empty}
                  onOpen={setPunch}
                />
              </Section>
            )}
          </>
        )}
      </QueryView>
      <PunchSheet linksToDay punch={punch} onClose={() => setPunch(undefined)} />
    </Page>
  );
}
