import type { Roster, RosterRow } from '@paband/core/api/roster';
import { weekdayOf } from '@paband/core/time/dates';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/cards/Card';
import { Chip } from '../../../components/cards/Chip';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/texts/Text';
import { formatDay, formatWeekday } from '../../../i18n/format';
import { WeekStrip } from '../WeekStrip';
import { totalText } from '../words';

interface Props {
  roster: Roster;
  onOpen: (row: RosterRow) => void;
}

export function RosterCards({ roster, onOpen }: Props): ReactElement {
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
      {roster.items.map(row => (
        <Card key={row.employeeId} padding="sm" gap="xs" onPress={() => onOpen(row)}>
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
      ))}
    </Stack>
  );
}
