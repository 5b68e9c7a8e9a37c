import type { Punch } from '@paband/core/api/punches';
import type { Timesheet, TimesheetDay } from '@paband/core/api/timesheet';
import { addDays, type LocalDate } from '@paband/core/time/dates';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatTile } from '../../components/cards/StatTile';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Switcher } from '../../components/inputs/Switcher';
import { Grid } from '../../components/layout/Grid';
import { Sheet } from '../../components/modals/Sheet';
import { PunchSheet } from '../../components/punches/PunchSheet';
import { formatDateRange, formatDay, formatDuration, formatMonth } from '../../i18n/format';
import { go } from '../../navigation/go';
import { DayList } from './DayList';
import { DayView } from './DayView';

interface Props {
  timesheet: Pick<Timesheet, 'range' | 'items'>;
  employeeId: string;
  decides: boolean;
  today: LocalDate;
  /** The newest work day that has begun, where that can be tomorrow. */
  latest?: LocalDate;
  /** The date by which the period was asked for. It stays while days open, so nothing reloads. */
  periodOf: LocalDate;
  /** The day whose sheet is open. */
  date?: LocalDate;
}

function Totals({ days }: { days: TimesheetDay[] }): ReactElement {
  const { t } = useTranslation(['timesheet', 'common']);
  const total = (figure: 'workedMin' | 'lateMin' | 'otMin'): string =>
    formatDuration(days.reduce((sum, day) => sum + day[figure], 0));
  const absent = days.filter(({ status }) => status === 'absent').length;
  return (
    <Grid minWidth={130} gap="sm">
      <StatTile label={t('common:term.worked')} value={total('workedMin')} />
      <StatTile label={t('common:term.overtime')} value={total('otMin')} />
      <StatTile label={t('common:term.late')} value={total('lateMin')} />
      <StatTile label={t('common:dayStatus.absent')} value={t('dayCount', { count: absent })} />
    </Grid>
  );
}

/** A pay period: its totals, then its days so far, newest first. */
export function PeriodView({
  timesheet: { range, items },
  employeeId,
  decides,
  today,
  latest = today,
  periodOf,
  date,
}: Props): ReactElement {
  const { t } = useTranslation('timesheet');
  const [punch, setPunch] = useState<Punch>();
  const opened = items.find(day => day.date === date);
  const isPast = range.to < latest;
  const days = items
    .filter(
      day =>
        day.punches.length + day.corrections.length > 0 ||
        (day.date <= today && day.status !== 'not_employed'),
    )
    .reverse();
  const closeDay = (): void =>
    go.setParams({ date: undefined, period: periodOf === latest ? undefined : periodOf });

  return (
    <>
      <Switcher
        title={formatMonth(range.to)}
        subtitle={formatDateRange(range)}
        atEnd={!isPast}
        onStep={step =>
          go.setParams({ date: undefined, period: addDays(step < 0 ? range.from : range.to, step) })
        }
      />
      {items.every(day => day.locked) && <Banner icon={Lock} message={t('locked.message')} />}
      {days.length > 0 ? (
        <>
          <Totals days={items} />
          <DayList
            days={days}
            today={today}
            decides={decides}
            onOpen={day => go.setParams({ date: day.date, period: periodOf })}
            onOpenPunch={setPunch}
          />
        </>
      ) : (
        <EmptyState
          icon={ClipboardList}
          tone="muted"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
      {opened && (
        <Sheet open title={formatDay(opened.date)} onClose={closeDay}>
          <DayView
            key={opened.date}
            day={opened}
            employeeId={employeeId}
            decides={decides}
            onOpenPunch={setPunch}
            onDone={closeDay}
          />
        </Sheet>
      )}
      <PunchSheet
        punch={punch}
        readOnly={items.some(day => day.locked && day.date === punch?.workDay)}
        onClose={() => setPunch(undefined)}
      />
    </>
  );
}
