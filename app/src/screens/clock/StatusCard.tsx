import type { PunchType } from '@paband/core/attendance/vocabulary';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { toast } from '../../components/feedback/toast';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/texts/Text';
import { useOnline } from '../../hooks/useOnline';
import { useWide } from '../../hooks/useWide';
import { formatDuration, formatTimeAt } from '../../i18n/format';
import { sayAlreadyIn, startPunch, usePunchFlow } from '../../services/punching/punch-flow';
import { CLOCK_STATE_TONES } from '../../themes/tones';
import { PUNCH_ICONS } from './punch-icons';
import { ShiftProgress } from './ShiftProgress';
import type { Moment } from './useStanding';

const SMALL_PHONE = 360;
const FIGURE = { flexGrow: 1, flexShrink: 1 };
/** Looks out of use, but a tap still says why. */
const DIMMED = { opacity: 0.6 };

interface PunchButtonProps {
  type: PunchType;
  main?: boolean;
  dimmed?: boolean;
}

function PunchButton({ type, main, dimmed }: PunchButtonProps): ReactElement {
  const { t } = useTranslation('clock');
  const wide = useWide();
  const step = usePunchFlow(flow => flow.step);
  const working =
    (step.name === 'locating' || step.name === 'saving') && step.draft.punch.type === type;

  function punch(): void {
    if (!startPunch(type)) toast.warning(t('state.notInTitle'), t('state.notIn'));
  }

  return (
    <Stack grow style={dimmed && DIMMED}>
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
  const { width } = useWindowDimensions();
  // Urdu spells out its hours and minutes.
  const cramped = useTheme().rtl && width < SMALL_PHONE;
  const { state, allowed, runningMin, openStint, lastPunch } = moment.standing;
  const since = openStint && lastPunch && t('state.since', { time: formatTimeAt(lastPunch.at) });
  const tone = CLOCK_STATE_TONES[state];

  return (
    <Card stripe={tone}>
      <Row wrap align="start">
        <Stack gap="none" style={FIGURE}>
          <Text color="muted">{since ?? t('state.now')}</Text>
          <Text variant="welcome" heading={2} color={state === 'out' ? 'text' : tone}>
            {t(`common:clockState.${state}`)}
          </Text>
        </Stack>
        <Stack gap="none" style={FIGURE}>
          <Text color="muted" align="end">
            {t('common:term.worked')}
          </Text>
          <Text variant={cramped ? 'button' : 'welcome'} weight="bold" align="end">
            {formatDuration(runningMin)}
          </Text>
        </Stack>
      </Row>
      <ShiftProgress {...moment} />
      {children}
      {(wide || state !== 'on_break') && (
        <Row gap="md">
          {wide && <PunchButton main type={allowed[0]} />}
          {state !== 'on_break' && <PunchButton type="break_start" dimmed={state === 'out'} />}
        </Row>
      )}
      {state === 'out' && !online && (
        <Button variant="link" label={t('state.alreadyIn')} onPress={sayAlreadyIn} />
      )}
    </Card>
  );
}
