import { summarizeDay } from '@paband/core/attendance/days';
import { localDate } from '@paband/core/time/dates';
import { type ReactElement, type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Touchable } from '../../components/buttons/Touchable';
import { Avatar } from '../../components/cards/Avatar';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/texts/Text';
import { formatDay, formatTimeAt } from '../../i18n/format';
import { go } from '../../navigation/go';
import { RADIUS, SPACE } from '../../themes/theme';
import { CLOCK_STATE_TONES } from '../../themes/tones';
import type { Moment } from './useStanding';

export const HEADER_HEIGHT = 64;

const styles = StyleSheet.create({
  floating: { end: 0, position: 'absolute', start: 0, top: 0, zIndex: 1 },
  row: { minHeight: HEADER_HEIGHT, paddingHorizontal: SPACE.md },
  avatar: { alignItems: 'center', borderRadius: RADIUS.pill, justifyContent: 'center' },
});

/** Fades into the map, until the page scrolls under it. */
function Ground({ solid }: { solid: boolean }): ReactElement {
  const { colors } = useTheme();
  const fade = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, solid && { backgroundColor: colors.page }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.page} stopOpacity={0.95} />
            <Stop offset={0.7} stopColor={colors.page} stopOpacity={0.7} />
            <Stop offset={1} stopColor={colors.page} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${fade})`} />
      </Svg>
    </View>
  );
}

interface Props extends Moment {
  /** The page has scrolled under it. */
  solid: boolean;
  children: ReactNode;
}

export function ClockHeader({ record, standing, now, solid, children }: Props): ReactElement {
  const { t } = useTranslation('clock');
  const { top } = useSafeAreaInsets();
  const { firstIn, lastOut, open } = summarizeDay(
    record.calendar,
    record.sequence,
    standing.shift.date,
    now,
  );
  const times = [
    firstIn !== null && t('header.in', { time: formatTimeAt(firstIn) }),
    lastOut !== null && !open && t('header.out', { time: formatTimeAt(lastOut) }),
  ].filter(Boolean);

  return (
    <View style={[styles.floating, { paddingTop: top }]}>
      <Ground solid={solid} />
      <Row style={styles.row}>
        <Touchable role="link" onPress={() => go.to('Profile')} style={styles.avatar}>
          <View role="img" aria-label={t('header.profile')}>
            <Avatar name={record.employee.name} ring={CLOCK_STATE_TONES[standing.state]} />
          </View>
        </Touchable>
        <Stack grow gap="none">
          <Text variant="heading" heading={1}>
            {formatDay(localDate(now))}
          </Text>
          <Text color="muted" numberOfLines={2}>
            {times.join(' · ') || record.employee.name}
          </Text>
        </Stack>
        {children}
      </Row>
    </View>
  );
}
