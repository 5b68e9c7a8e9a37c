import type { RosterDay } from '@paband/core/schedules/roster';
import type { LocalDate, LocalTime } from '@paband/core/time/dates';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Icon } from '../../components/icons/Icon';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/texts/Text';
import { formatDay } from '../../i18n/format';
import { RADIUS } from '../../themes/theme';
import { dayGround, dayLook } from './day-look';
import { dayText } from './words';

const CELL: ViewStyle = {
  alignItems: 'center',
  borderRadius: RADIUS.tile,
  flex: 1,
  gap: 2,
  paddingVertical: 6,
};
// Seven cells share a phone's width, and each is also read out in full.
export const FITTED = {
  variant: 'caption',
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.2,
} as const;

/** The icon above it tells morning from night. */
function clockFace(time: LocalTime): string {
  return `${Number(time.slice(0, 2)) % 12 || 12}${time.slice(2)}`;
}

interface Props {
  days: readonly RosterDay[];
  headingOf: (date: LocalDate) => string;
}

/** A week at a glance: when each day's shift starts. */
export function WeekStrip({ days, headingOf }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Row align="stretch" style={{ gap: 2 }}>
      {days.map(day => (
        <View
          key={day.date}
          accessible
          role="img"
          aria-label={`${formatDay(day.date)}: ${dayText(day)}`}
          aria-hidden={day.kind === 'not_employed'}
          style={[CELL, { backgroundColor: dayGround(day, colors) }]}
        >
          <Text {...FITTED} color="muted">
            {headingOf(day.date)}
          </Text>
          {day.kind !== 'not_employed' && <Icon {...dayLook(day)} size={16} />}
          {day.hours && (
            <Text {...FITTED} weight="medium">
              {clockFace(day.hours.start)}
            </Text>
          )}
        </View>
      ))}
    </Row>
  );
}
