import type { PunchType } from '@paband/core/attendance/vocabulary';
import { rosterEntry } from '@paband/core/schedules/roster';
import { localDate } from '@paband/core/time/dates';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { toast } from '../../components/feedback/toast';
import { Divider } from '../../components/layout/Divider';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/texts/Text';
import { useOnline } from '../../hooks/useOnline';
import { useWide } from '../../hooks/useWide';
import { formatDay, formatDuration, formatTimeRange } from '../../i18n/format';
import { sayAlreadyIn, startPunch, usePunchFlow } from '../../services/punching/punch-flow';
import { CLOCK_STATE_TONES } from '../../themes/tones';
import { DetailRow } from './DetailRow';
import { PUNCH_ICONS } from './punch-icons';
import type { Moment } from './useStanding';

function ShiftRow({ record, standing, now }: Moment): ReactElement {
  const { t } = useTranslation(['clock', 'common']);
  const { date, hours } = standing.shift;
  const { kind } = rosterEntry(record.calendar, date);
  const { start, end, gap } = hours;
  const times = gap
    ? `${formatTimeRange(start, gap.start)} · ${formatTimeRange(gap.end, end)}`
    : formatTimeRange(start, end);
  return (
    <DetailRow
      icon={CalendarClock}
      title={kind === 'shift' ? times : t(`common:dayStatus.${kind}`)}
      detail={date === localDate(now) ? t('shift.today') : t('shift.of', { day: formatDay(date) })}
    />
  );
}

function PunchButton({ type, main }: { type: PunchType; main?: boolean }): ReactElement {
  const { t } = useTranslation('clock');
  const wide = useWide();
  const step = usePunchFlow(flow => flow.step);
  const working =
    (step.name === 'locating' || step.name === 'saving') && step.draft.punch.type === type;

  function punch(): void {
    if (!startPunch(type)) toast.warning(t('state.notInTitle'), t('state.notIn'));
  }

  return (
    <Stack grow>
      <Button
        variant={main ? 'primary' : 'secondary'}
        compact={!wide}
        icon={PUNCH_ICONS[type]}
        label={t(`punch.${type}`)}
        loading={working}
        disabled={step.name !== 'idle'}
        onPress={punch}
      />
    </Stack>
  );
}

export function StatusCard({
  children,
  ...moment
}: Moment & { children: ReactNode }): ReactElement {
  const { t } = useTranslation(['clock', 'common']);
  const wide = useWide();
  const online = useOnline();
  const { state, allowed, runningMin } = moment.standing;
  const tone = CLOCK_STATE_TONES[state];

  return (
    <Card stripe={tone}>
      <Row justify="between" align="start">
        <Stack grow gap="none">
          <Text color="muted">{t('state.now')}</Text>
          <Text variant="welcome" heading={2} color={state === 'out' ? 'text' : tone}>
            {t(`common:clockState.${state}`)}
          </Text>
        </Stack>
        <Stack grow gap="none">
          <Text color="muted" align="end">
            {t('common:term.worked')}
          </Text>
          <Text variant="welcome" align="end">
            {formatDuration(runningMin)}
          </Text>
        </Stack>
      </Row>
      <Divider />
      <ShiftRow {...moment} />
      {children}
      {(wide || state !== 'on_break') && (
        <Row gap="md">
          {wide && <PunchButton main type={allowed[0]} />}
          {state !== 'on_break' && <PunchButton type="break_start" />}
        </Row>
      )}
      {state === 'out' && !online && (
        <Button variant="link" label={t('state.alreadyIn')} onPress={sayAlreadyIn} />
      )}
    </Card>
  );
}
