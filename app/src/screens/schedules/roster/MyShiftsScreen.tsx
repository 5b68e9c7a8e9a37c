import type { WorkCalendar } from '@paband/core/schedules/model';
import {
  mondayOf,
  rosterDay,
  type RosterEntry,
  rosterEntry,
  weekFrom,
} from '@paband/core/schedules/roster';
import { addDays, datesIn, type Instant, localDate } from '@paband/core/time/dates';
import Flag from 'lucide-react-native/icons/flag';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/cards/Card';
import { Banner } from '../../../components/feedback/Banner';
import { QueryView } from '../../../components/feedback/QueryView';
import { Icon } from '../../../components/icons/Icon';
import { Page } from '../../../components/layout/Page';
import { Row } from '../../../components/layout/Row';
import { Section } from '../../../components/layout/Section';
import { Stack } from '../../../components/layout/Stack';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/texts/Text';
import { useOwnRecord } from '../../../hooks/useOwnRecord';
import { formatDateRange, formatDay } from '../../../i18n/format';
import { go } from '../../../navigation/go';
import { shiftIcon } from '../day-look';
import { hoursText, totalText } from '../words';
import { DayList } from './DayList';
import { weekName } from './weeks';

const WEEKS_SHOWN = [0, 1, 2, 3];

function NextShift({
  entry: { date, shift },
  now,
}: {
  entry: RosterEntry;
  now: Instant;
}): ReactElement {
  const { t } = useTranslation('schedules');
  return (
    <Card stripe="success">
      <Row gap="lg">
        <Stack grow gap="none">
          <Text color="muted">{t(shift.startsAt <= now ? 'mine.now' : 'mine.next')}</Text>
          <Text variant="title">{formatDay(date)}</Text>
          <Text variant="button">{hoursText(shift.hours)}</Text>
        </Stack>
        <Icon icon={shiftIcon(shift.hours)} size={36} color="success" />
      </Row>
    </Card>
  );
}

function ComingWeeks({ calendar }: { calendar: WorkCalendar }): ReactElement {
  const { t } = useTranslation('schedules');
  const now = Date.now();
  const today = localDate(now);
  const weeks = WEEKS_SHOWN.map(ahead => weekFrom(addDays(mondayOf(today), ahead * 7)));
  // From yesterday, whose night shift may still be running.
  const next = datesIn({ from: addDays(today, -1), to: addDays(today, WEEKS_SHOWN.length * 7) })
    .map(date => rosterEntry(calendar, date))
    .find(({ kind, shift }) => kind === 'shift' && shift.endsAt > now);
  return (
    <>
      {next ? (
        <NextShift entry={next} now={now} />
      ) : (
        <Banner tone="muted" message={t('mine.none')} />
      )}
      <ListCard>
        <ListRow
          role="link"
          icon={TreePalm}
          title={t('leave.view.mine')}
          onPress={() => go.to('Leave', { view: 'mine' })}
        />
        <ListRow
          role="link"
          icon={Flag}
          title={t('holidays.title')}
          onPress={() => go.to('Holidays')}
        />
      </ListCard>
      {weeks.map(week => {
        const days = datesIn(week).map(date => rosterDay(calendar, date));
        return (
          <Section
            key={week.from}
            title={weekName(week.from)}
            hint={t('mine.week', { dates: formatDateRange(week), total: totalText(days) })}
          >
            <DayList days={days.filter(day => day.date >= today)} />
          </Section>
        );
      })}
    </>
  );
}

export function MyShiftsScreen(): ReactElement {
  const record = useOwnRecord();
  return (
    <Page onRefresh={record.refetch}>
      <QueryView query={record}>{({ calendar }) => <ComingWeeks calendar={calendar} />}</QueryView>
    </Page>
  );
}
