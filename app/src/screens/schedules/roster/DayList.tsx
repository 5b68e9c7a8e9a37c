import type { Schedule } from '@paband/core/api/schedules';
import { endsNextDay } from '@paband/core/schedules/hours';
import type { RosterDay } from '@paband/core/schedules/roster';
import { type LocalDate, localDate, weekdayOf } from '@paband/core/time/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/icons/Icon';
import { Stack } from '../../../components/layout/Stack';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/texts/Text';
import { useFontScale } from '../../../hooks/useFontScale';
import { formatDuration, formatWeekday } from '../../../i18n/format';
import { dayLook } from '../day-look';
import { dayText, scheduleName } from '../words';

function DateColumn({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation('schedules');
  const isToday = date === localDate(Date.now());
  const fontScale = useFontScale();
  return (
    <Stack gap="none" align="center" style={{ minWidth: 40 * fontScale }}>
      <Text variant="caption" color={isToday ? 'success' : 'muted'}>
        {isToday ? t('day.today') : formatWeekday(weekdayOf(date))}
      </Text>
      <Text variant="button" weight="bold" color={isToday ? 'success' : 'text'}>
        {Number(date.slice(8))}
      </Text>
    </Stack>
  );
}

interface Props {
  days: readonly RosterDay[];
  schedules?: readonly Schedule[];
  onPress?: (day: RosterDay) => void;
}

export function DayList({ days, schedules = [], onPress }: Props): ReactElement {
  const { t } = useTranslation('schedules');

  function details({ hours, scheduleId, scheduledMin }: RosterDay): string | undefined {
    if (!hours) return undefined;
    const overnight = endsNextDay(hours) && t('day.endsNextDay');
    return [formatDuration(scheduledMin), scheduleName(schedules, scheduleId) || overnight]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <ListCard>
      {days.map(day => (
        <ListRow
          key={day.date}
          leading={<DateColumn date={day.date} />}
          title={dayText(day)}
          subtitle={details(day)}
          trailing={<Icon {...dayLook(day)} />}
          onPress={onPress && day.kind !== 'not_employed' ? () => onPress(day) : undefined}
        />
      ))}
    </ListCard>
  );
}
