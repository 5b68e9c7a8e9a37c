import type { Roster, RosterCover, RosterRow } from '@paband/core/api/roster';
import { localDate, weekdayOf } from '@paband/core/time/dates';
import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/cards/Card';
import { Chip } from '../../../components/cards/Chip';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/texts/Text';
import { formatDay, formatWeekday } from '../../../i18n/format';
import { FITTED, WeekStrip } from '../WeekStrip';
import { totalText } from '../words';

interface Props {
  roster: Roster;
  cover?: RosterCover;
  onOpen: (row: RosterRow) => void;
}

const EmployeeWeek = memo(function EmployeeWeek({
  row,
  onOpen,
}: Pick<Props, 'onOpen'> & { row: RosterRow }): ReactElement {
  return (
    <Card padding="sm" gap="xs" onPress={() => onOpen(row)}>
      <Row justify="between" padding="xs">
        <Text variant="label" numberOfLines={2}>
          {row.name}
        </Text>
        <Text color="muted" style={{ flexShrink: 0 }}>
          {totalText(row.days)}
        </Text>
      </Row>
      <WeekStrip days={row.days} headingOf={date => formatWeekday(weekdayOf(date))} />
    </Card>
  );
});

function Cover({ days }: RosterCover): ReactElement {
  const { t } = useTranslation('schedules');
  const today = localDate(Date.now());
  return (
    <Card quiet padding="sm" gap="xs">
      <Row padding="xs">
        <Text color="muted">{t('roster.cover')}</Text>
      </Row>
      <Row gap="none">
        {days.map(({ date, onDuty }) => (
          <Stack key={date} grow gap="none" align="center">
            <Text {...FITTED} color={date === today ? 'success' : 'muted'}>
              {date === today ? t('day.today') : formatWeekday(weekdayOf(date))}
            </Text>
            <Text {...FITTED} variant="body" weight="bold">
              {onDuty}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

export function RosterCards({ roster, cover, onOpen }: Props): ReactElement {
  const { t } = useTranslation('schedules');
  return (
    <Stack gap="md">
      {roster.holidays.length > 0 && (
        <Row wrap>
          {roster.holidays.map(({ id, date, name }) => (
            <Chip
              key={id}
              icon={Flag}
              label={t('roster.holiday', { date: formatDay(date), name })}
            />
          ))}
        </Row>
      )}
      {cover && <Cover {...cover} />}
      {roster.items.map(row => (
        <EmployeeWeek key={row.employeeId} row={row} onOpen={onOpen} />
      ))}
    </Stack>
  );
}
