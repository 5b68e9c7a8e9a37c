import type { Punch } from '@paband/core/api/punches';
import type { TimesheetDay } from '@paband/core/api/timesheet';
import type { LocalDate } from '@paband/core/time/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stack } from '../../components/layout/Stack';
import { RecordTable } from '../../components/lists/RecordTable';
import { useWide } from '../../hooks/useWide';
import { formatDay } from '../../i18n/format';
import { DAY_STATUS_TONES } from '../../themes/tones';
import { minutesText, spanText } from './day-words';
import { DayCard } from './DayCard';
import { DayChips } from './DayChips';

interface Props {
  days: TimesheetDay[];
  today: LocalDate;
  decides: boolean;
  onOpen: (day: TimesheetDay) => void;
  onOpenPunch: (punch: Punch) => void;
}

export function DayList({ days, today, decides, onOpen, onOpenPunch }: Props): ReactElement {
  const { t } = useTranslation(['timesheet', 'common']);
  const wide = useWide();
  const nameOf = ({ date }: TimesheetDay): string => formatDay(date);
  if (wide)
    return (
      <RecordTable
        label={t('days')}
        items={days}
        keyOf={day => day.date}
        stripeOf={day => DAY_STATUS_TONES[day.status]}
        open={{ nameOf, onPress: onOpen }}
        columns={[
          { title: t('common:term.date'), render: nameOf, flex: 1.5 },
          { title: t('day.span'), render: spanText, flex: 2.1 },
          {
            title: t('common:term.worked'),
            render: day => minutesText(day.workedMin),
            flex: 1.5,
            align: 'end',
          },
          { title: t('common:term.late'), render: day => minutesText(day.lateMin), align: 'end' },
          {
            title: t('common:term.overtime'),
            render: day => minutesText(day.otMin),
            flex: 1.5,
            align: 'end',
          },
          {
            title: t('day.status'),
            render: day => <DayChips checks={decides} day={day} />,
            flex: 1.7,
          },
        ]}
      />
    );
  return (
    <Stack role="list" aria-label={t('days')} gap="md">
      {days.map(day => (
        <View key={day.date} role="listitem" aria-label={nameOf(day)}>
          <DayCard
            day={day}
            isToday={day.date === today}
            decides={decides}
            onOpen={() => onOpen(day)}
            onOpenPunch={onOpenPunch}
          />
        </View>
      ))}
    </Stack>
  );
}
