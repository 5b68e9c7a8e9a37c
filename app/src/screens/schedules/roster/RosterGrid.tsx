import type { Holiday } from '@paband/core/api/holidays';
import type { Roster, RosterCover, RosterRow } from '@paband/core/api/roster';
import type { Schedule } from '@paband/core/api/schedules';
import type { RosterDay } from '@paband/core/schedules/roster';
import { type LocalDate, localDate } from '@paband/core/time/dates';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Card } from '../../../components/cards/Card';
import { Icon } from '../../../components/icons/Icon';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/texts/Text';
import { formatDay } from '../../../i18n/format';
import { RADIUS, SPACE } from '../../../themes/theme';
import type { Swap } from '../assigning/SwapSheet';
import { dayGround, dayLook } from '../day-look';
import { dayText, hoursText, scheduleName, totalText } from '../words';

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  row: { flexDirection: 'row', gap: SPACE.xs, padding: SPACE.xs },
  name: { flex: 1.6 },
  day: { flex: 1 },
  content: { borderRadius: RADIUS.tile, flexGrow: 1, justifyContent: 'center', padding: 6 },
});

interface RowProps {
  schedules: readonly Schedule[];
  onOpen: (row: RosterRow) => void;
  onSwap?: (swap: Swap) => void;
}

interface Props extends RowProps {
  roster: Roster;
  cover?: RosterCover;
  dates: readonly LocalDate[];
}

interface HeadingProps {
  date: LocalDate;
  holiday?: Holiday;
  onDuty?: number;
}

function DayHeading({ date, holiday, onDuty }: HeadingProps): ReactElement {
  const { t } = useTranslation('schedules');
  const isToday = date === localDate(Date.now());
  return (
    <View style={styles.content}>
      <Text
        variant="caption"
        weight={isToday ? 'bold' : 'medium'}
        color={isToday ? 'success' : 'muted'}
      >
        {formatDay(date)}
      </Text>
      <Text variant="caption" numberOfLines={2}>
        {holiday?.name ?? t('roster.onDuty', { people: onDuty ?? '…' })}
      </Text>
    </View>
  );
}

interface CellProps {
  name: string;
  day: RosterDay;
  schedules: readonly Schedule[];
  onPress?: () => void;
}

function DayCell({ name, day, schedules, onPress }: CellProps): ReactElement {
  const { colors } = useTheme();
  const look = [styles.content, { backgroundColor: dayGround(day, colors) }];
  const title = day.hours ? scheduleName(schedules, day.scheduleId) : dayText(day);
  const times = day.hours && hoursText(day.hours, '\n');
  const content = (
    <>
      <Row gap="xs">
        <Icon {...dayLook(day)} size={14} />
        <Text
          variant="caption"
          weight="medium"
          color={day.hours ? 'text' : 'muted'}
          numberOfLines={day.hours ? 1 : 2}
        >
          {title}
        </Text>
      </Row>
      {!!times && (
        <Text variant="caption" color="muted">
          {times}
        </Text>
      )}
    </>
  );
  if (!onPress || day.kind === 'not_employed') return <View style={look}>{content}</View>;
  const spoken = [name, formatDay(day.date), title, times].filter(Boolean).join(' · ');
  return (
    <Touchable aria-label={spoken} onPress={onPress} style={look}>
      {content}
    </Touchable>
  );
}

// Opening a day, or loading more people, must not draw every cell again.
const EmployeeWeek = memo(function EmployeeWeek({
  row,
  schedules,
  onOpen,
  onSwap,
}: RowProps & { row: RosterRow }): ReactElement {
  const { t } = useTranslation('schedules');
  const { colors } = useTheme();
  return (
    <View role="row" style={[styles.row, { borderColor: colors.divider, borderTopWidth: 1 }]}>
      <View role="rowheader" style={styles.name}>
        <Touchable onPress={() => onOpen(row)} style={styles.content}>
          <Text weight="medium" numberOfLines={2}>
            {row.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {t('roster.summary', { code: row.code, total: totalText(row.days) })}
          </Text>
        </Touchable>
      </View>
      {row.days.map(day => (
        <View key={day.date} role="cell" style={styles.day}>
          <DayCell
            name={row.name}
            day={day}
            schedules={schedules}
            onPress={onSwap && (() => onSwap({ row, day }))}
          />
        </View>
      ))}
    </View>
  );
});

export function RosterGrid({ roster, cover, dates, ...forRows }: Props): ReactElement {
  const { t } = useTranslation(['schedules', 'common']);
  const { colors } = useTheme();
  return (
    <Card padding="none" style={styles.frame}>
      <View role="table" aria-label={t('roster.title')}>
        <View role="row" style={[styles.row, { backgroundColor: colors.quietCard }]}>
          <View role="columnheader" style={styles.name}>
            <View style={styles.content}>
              <Text variant="caption" weight="medium" color="muted">
                {t('common:term.employee')}
              </Text>
            </View>
          </View>
          {dates.map((date, i) => (
            <View key={date} role="columnheader" style={styles.day}>
              <DayHeading
                date={date}
                holiday={roster.holidays.find(one => one.date === date)}
                onDuty={cover?.days[i]?.onDuty}
              />
            </View>
          ))}
        </View>
        {roster.items.map(row => (
          <EmployeeWeek key={row.employeeId} row={row} {...forRows} />
        ))}
      </View>
    </Card>
  );
}
