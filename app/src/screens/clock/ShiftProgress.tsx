import { rosterEntry } from '@paband/core/schedules/roster';
import { localDate, minuteNumber, type Instant } from '@paband/core/time/dates';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { formatDay, formatDuration, formatTimeRange } from '../../i18n/format';
import { shiftTrack } from '../../services/punching/shift-track';
import { RADIUS } from '../../themes/theme';
import { DetailRow } from './DetailRow';
import type { Moment } from './useStanding';

const BAR = 8;
const KNOB = 16;

const styles = StyleSheet.create({
  frame: { height: KNOB, justifyContent: 'center' },
  track: { borderRadius: RADIUS.pill, height: BAR, overflow: 'hidden' },
  span: { height: BAR, minWidth: 2, position: 'absolute' },
  knob: {
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    height: KNOB,
    marginStart: -KNOB / 2,
    position: 'absolute',
    width: KNOB,
  },
});

const percent = (share: number): `${number}%` => `${share * 100}%`;

/** Only repeats what the words around it say. */
function Track({ standing, now }: Moment): ReactElement {
  const { colors } = useTheme();
  const track = shiftTrack(standing.shift, standing.stints, now);
  const fills = { in: colors.accent, on_break: colors.warning, out: colors.outline };
  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.track, { backgroundColor: colors.divider }]}>
        {track.spans.map(({ state, from, to }, index) => (
          <View
            key={index}
            style={[
              styles.span,
              { backgroundColor: fills[state], start: percent(from), width: percent(to - from) },
            ]}
          />
        ))}
      </View>
      {track.now !== null && (
        <View
          style={[
            styles.knob,
            {
              backgroundColor: fills[standing.state],
              borderColor: colors.card,
              start: percent(track.now),
            },
          ]}
        />
      )}
    </View>
  );
}

export function ShiftProgress(moment: Moment): ReactElement {
  const { t } = useTranslation(['clock', 'common']);
  const { record, standing, now } = moment;
  const { date, hours, startsAt, endsAt } = standing.shift;
  const { kind } = rosterEntry(record.calendar, date);
  const { start, end, gap } = hours;
  const times = gap
    ? `${formatTimeRange(start, gap.start)} · ${formatTimeRange(gap.end, end)}`
    : formatTimeRange(start, end);
  const day = date === localDate(now) ? t('shift.today') : t('shift.of', { day: formatDay(date) });

  function countdown(): string {
    const until = (at: Instant): { time: string } => ({
      time: formatDuration(minuteNumber(at) - minuteNumber(now)),
    });
    if (now < startsAt) return t('shift.startsIn', until(startsAt));
    return now < endsAt ? t('shift.endsIn', until(endsAt)) : t('shift.ended');
  }

  return (
    <>
      <Track {...moment} />
      {kind === 'shift' ? (
        <DetailRow icon={CalendarClock} title={times} detail={`${day} · ${countdown()}`} />
      ) : (
        <DetailRow
          icon={CalendarClock}
          title={t(`common:dayStatus.${kind}`)}
          detail={formatDay(date)}
        />
      )}
    </>
  );
}
