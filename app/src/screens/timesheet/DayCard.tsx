import { isTurnedDown } from '@paband/core/attendance/review';
import { weekdayOf } from '@paband/core/time/dates';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { Card } from '../../components/cards/Card';
import { Icon } from '../../components/icons/Icon';
import { Divider } from '../../components/layout/Divider';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { timeOnDay } from '../../components/punches/words';
import { Text } from '../../components/texts/Text';
import { formatDay, formatDuration, formatWeekday } from '../../i18n/format';
import { RADIUS, SPACE } from '../../themes/theme';
import { DAY_STATUS_TONES } from '../../themes/tones';
import { PUNCH_ICONS } from '../clock/punch-icons';
import { shiftText } from './day-words';
import { DayChips } from './DayChips';
import { DayRecords } from './DayRecords';

const DateColumn = styled.View`
  justify-content: center;
  min-width: 68px;
  padding: 0 ${SPACE.xs}px;
`;

const Rule = styled.View`
  background-color: ${({ theme }) => theme.colors.divider};
  width: 1px;
`;

const styles = StyleSheet.create({
  face: { borderRadius: RADIUS.card, flex: 1, flexDirection: 'row', paddingVertical: SPACE.md },
  figures: { paddingStart: SPACE.md },
});

interface Props extends ComponentProps<typeof DayRecords> {
  isToday: boolean;
  onOpen: () => void;
}

function Hours({ day }: Pick<Props, 'day'>): ReactElement | null {
  const { t } = useTranslation('timesheet');
  const { date, firstIn, lastOut, open, workedMin } = day;
  if (!firstIn) return day.dueMin > 0 ? <Text color="muted">{shiftText(day)}</Text> : null;
  return (
    <>
      <Row>
        <Icon icon={PUNCH_ICONS.in} size={16} color="success" />
        <Text variant="label">{t('day.in', { time: timeOnDay(firstIn, date) })}</Text>
      </Row>
      {!open && (
        <Row>
          <Icon icon={PUNCH_ICONS.out} size={16} color={lastOut ? 'muted' : 'warning'} />
          <Text variant="label" color={lastOut ? 'text' : 'warning'}>
            {lastOut ? t('day.out', { time: timeOnDay(lastOut, date) }) : t('day.noOut')}
          </Text>
        </Row>
      )}
      {workedMin > 0 && (
        <Text color="muted">{t('day.worked', { duration: formatDuration(workedMin) })}</Text>
      )}
    </>
  );
}

export function DayCard({ isToday, onOpen, ...records }: Props): ReactElement {
  const { t } = useTranslation('timesheet');
  const { day, decides } = records;
  const [chosen, setChosen] = useState<boolean>();
  const turnedDown =
    day.punches.some(isTurnedDown) || day.corrections.some(({ status }) => status === 'rejected');
  const unfolded = chosen ?? (turnedDown && !day.locked);
  return (
    <Card padding="none" gap="none" stripe={DAY_STATUS_TONES[day.status]}>
      <Row gap="none">
        <Touchable onPress={onOpen} style={styles.face}>
          <DateColumn>
            <Text variant="title" align="center">
              {Number(day.date.slice(8))}
            </Text>
            <Text color={isToday ? 'success' : 'muted'} align="center">
              {isToday ? t('day.today') : formatWeekday(weekdayOf(day.date))}
            </Text>
          </DateColumn>
          <Rule />
          <Stack grow gap="xs" justify="center" style={styles.figures}>
            <Hours day={day} />
            <DayChips minutes checks={decides} day={day} />
          </Stack>
        </Touchable>
        {day.punches.length + day.corrections.length > 0 && (
          <IconButton
            icon={unfolded ? ChevronUp : ChevronDown}
            color="muted"
            label={t(unfolded ? 'day.fold' : 'day.unfold', { day: formatDay(day.date) })}
            onPress={() => setChosen(!unfolded)}
          />
        )}
      </Row>
      {unfolded && (
        <>
          <Divider />
          <DayRecords {...records} />
        </>
      )}
    </Card>
  );
}
