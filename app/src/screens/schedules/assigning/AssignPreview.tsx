import { listHolidays } from '@paband/core/api/holidays';
import { MONDAY_FIRST } from '@paband/core/schedules/hours';
import { mondayOf, rosterDay } from '@paband/core/schedules/roster';
import { addDays, datesIn } from '@paband/core/time/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/cards/Card';
import { Icon } from '../../../components/icons/Icon';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/texts/Text';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { formatDateRange, formatWeekday } from '../../../i18n/format';
import { dayLook } from '../day-look';
import { FITTED, WeekStrip } from '../WeekStrip';
import { dayText, scheduleName } from '../words';
import { type Planned, plannedCalendar } from './planned-calendar';
import { ShortRestNotice } from './ShortRestNotice';

const WEEKS_SHOWN = [0, 1, 2, 3];
const DAYS_CHECKED = 90;

export function AssignPreview(planned: Planned): ReactElement {
  const { added, schedules } = planned;
  const { t } = useTranslation('schedules');
  const monday = mondayOf(added.from);
  const shown = { from: monday, to: addDays(monday, WEEKS_SHOWN.length * 7 - 1) };
  const holidays = useApiQuery(listHolidays, { query: shown }).data?.items ?? [];
  const calendar = plannedCalendar(planned, holidays);
  const days = datesIn(shown).map(date => rosterDay(calendar, date));
  const legend = new Map(
    days
      .filter(day => day.kind === 'shift' || day.kind === 'holiday')
      .map(day => {
        const name = scheduleName(schedules, day.scheduleId);
        return [day.hours ? t('assign.dated', { name, dates: dayText(day) }) : dayText(day), day];
      }),
  );

  return (
    <>
      <Card padding="sm" gap="xs">
        <Stack gap="none" padding="sm">
          <Text variant="heading" heading={2}>
            {t('assign.preview')}
          </Text>
          <Text color="muted">{formatDateRange(shown)}</Text>
        </Stack>
        <Row gap="none" aria-hidden>
          {MONDAY_FIRST.map(weekday => (
            <Text key={weekday} {...FITTED} color="muted" style={{ flex: 1 }}>
              {formatWeekday(weekday)}
            </Text>
          ))}
        </Row>
        {WEEKS_SHOWN.map(week => (
          <WeekStrip
            key={week}
            days={days.slice(week * 7, week * 7 + 7)}
            headingOf={date => String(Number(date.slice(8)))}
          />
        ))}
        <Stack gap="xs" padding="sm">
          {[...legend].map(([text, day]) => (
            <Row key={text}>
              <Icon {...dayLook(day)} size={16} />
              <Text color="muted">{text}</Text>
            </Row>
          ))}
        </Stack>
      </Card>
      <ShortRestNotice
        calendar={calendar}
        range={{
          from: added.from,
          to: added.to ? addDays(added.to, 1) : addDays(added.from, DAYS_CHECKED),
        }}
      />
    </>
  );
}
