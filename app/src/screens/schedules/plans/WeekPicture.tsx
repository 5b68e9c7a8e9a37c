import {
  DAY_MIN,
  stretchesOf,
  summarizeWeek,
  type WeekSummary,
} from '@paband/core/schedules/hours';
import type { ShiftHours, WeekPlan } from '@paband/core/schedules/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Card } from '../../../components/cards/Card';
import { Divider } from '../../../components/layout/Divider';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { KeyValue } from '../../../components/lists/KeyValue';
import { Text } from '../../../components/texts/Text';
import { useFontScale } from '../../../hooks/useFontScale';
import { formatDuration, formatTime, formatWeekday } from '../../../i18n/format';
import { tint } from '../../../themes/colors';
import { RADIUS } from '../../../themes/theme';
import { hoursText } from '../words';

const AXIS_STEP_MIN = 360;

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.chip, height: 8, flexDirection: 'row' },
  stretch: { borderRadius: RADIUS.chip },
});

interface Axis {
  from: number;
  length: number;
}

/** Midnight to midnight, moved along when a shift runs into the next day. */
function axisFor({ days }: WeekSummary): Axis {
  const stretches = days.flatMap(({ hours }) => (hours ? stretchesOf(hours) : []));
  const latest = Math.max(DAY_MIN, ...stretches.map(stretch => stretch.to));
  const to = Math.ceil(latest / AXIS_STEP_MIN) * AXIS_STEP_MIN;
  const earliest = Math.min(to - DAY_MIN, ...stretches.map(stretch => stretch.from));
  const from = Math.floor(earliest / AXIS_STEP_MIN) * AXIS_STEP_MIN;
  return { from, length: to - from };
}

function DutyBar({ hours, axis }: { hours: ShiftHours; axis: Axis }): ReactElement {
  const { colors } = useTheme();
  const share = (minutes: number): DimensionValue => `${(100 * minutes) / axis.length}%`;
  return (
    <View style={[styles.track, { backgroundColor: tint(colors.muted) }]}>
      {stretchesOf(hours).map(({ from, to }, i, all) => (
        <View
          key={from}
          style={[
            styles.stretch,
            {
              backgroundColor: colors.accent,
              marginStart: share(from - (all[i - 1]?.to ?? axis.from)),
              width: share(to - from),
            },
          ]}
        />
      ))}
    </View>
  );
}

export function WeekPicture({ plan }: { plan: WeekPlan }): ReactElement {
  const { t } = useTranslation(['schedules', 'common']);
  const weekdayColumn = { width: 54 * useFontScale() };
  const week = summarizeWeek(plan);
  const axis = axisFor(week);
  const ticks = [0, 0.5, 1].map(part => ((axis.from + part * axis.length) % DAY_MIN) / 60);
  return (
    <Card>
      <Stack role="list" aria-label={t('week.title')} gap="md">
        {week.days.map(({ weekday, hours, scheduledMin }) => (
          <Row key={weekday} role="listitem">
            <Text weight="medium" color={hours ? 'text' : 'muted'} style={weekdayColumn}>
              {formatWeekday(weekday)}
            </Text>
            <Stack grow gap="xs">
              <Row justify="between" align="end">
                <Text variant="caption" color="muted">
                  {hours ? hoursText(hours) : t('common:dayStatus.off')}
                </Text>
                {hours && (
                  <Text variant="caption" weight="medium" style={{ flexShrink: 0 }}>
                    {formatDuration(scheduledMin)}
                  </Text>
                )}
              </Row>
              {hours && <DutyBar hours={hours} axis={axis} />}
            </Stack>
          </Row>
        ))}
      </Stack>
      <Row aria-hidden>
        <View style={weekdayColumn} />
        <Row grow justify="between">
          {ticks.map((hour, i) => (
            <Text key={i} maxFontSizeMultiplier={1} variant="caption" color="muted">
              {formatTime(`${String(hour).padStart(2, '0')}:00`)}
            </Text>
          ))}
        </Row>
      </Row>
      <Divider />
      <KeyValue
        strong
        label={t('week.total')}
        hint={t('week.totalHint')}
        value={formatDuration(week.totalMin)}
      />
    </Card>
  );
}
