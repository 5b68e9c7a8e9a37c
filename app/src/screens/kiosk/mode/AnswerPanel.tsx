import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { TONE_ICONS } from '../../../components/feedback/tone-icons';
import { Icon } from '../../../components/icons/Icon';
import { Stack } from '../../../components/layout/Stack';
import { rejectionText } from '../../../components/punches/words';
import { Text } from '../../../components/texts/Text';
import { errorText } from '../../../i18n/error-text';
import { formatTimeAt } from '../../../i18n/format';
import { i18n } from '../../../i18n/i18n';
import { device } from '../../../services/device/device';
import type { Answer } from '../../../services/kiosk/judge-scan';
import type { Tone } from '../../../themes/colors';
import { Panel } from './Panel';

const TONES: Record<Answer['kind'], Tone> = {
  synced: 'success',
  queued: 'success',
  repeat: 'success',
  out_of_sequence: 'warning',
  unanswered: 'warning',
  unchecked: 'warning',
  no_punch: 'warning',
  failed: 'danger',
  rejected: 'danger',
  not_saved: 'danger',
  not_enrolled: 'danger',
  invalid_badge: 'danger',
  unknown_badge: 'danger',
};

function headlineOf({ kind, punch, reason }: Answer): string {
  if (kind === 'invalid_badge' || kind === 'unknown_badge') return i18n.t('kiosk:answer.notValid');
  if (kind === 'not_enrolled') return i18n.t('clock:obstacle.not_enrolled.title');
  if (kind === 'failed') return i18n.t('clock:result.failedTitle');
  if (kind === 'rejected') return rejectionText(reason ?? null);
  if (!punch || kind === 'no_punch' || kind === 'not_saved') return i18n.t('clock:result.notSaved');
  const time = formatTimeAt(punch.at);
  return kind === 'repeat'
    ? i18n.t(`kiosk:answer.already.${punch.type}`, { time })
    : i18n.t(`clock:result.done.${punch.type}`, { time });
}

export function AnswerPanel({ answer }: { answer: Answer }): ReactElement {
  const { t } = useTranslation('kiosk');
  const { kind, name, error } = answer;
  const tone = TONES[kind];
  // A full screen of colour, and a sound, mean that something has just happened.
  const isNews = kind !== 'repeat';
  const ink = isNews ? 'page' : 'text';

  useEffect(() => {
    if (isNews) device.playTone(tone === 'success' ? 'success' : 'failure');
  }, [answer, isNews, tone]);

  return (
    <Panel ground={isNews ? tone : 'page'}>
      <Stack role="alert" aria-live="assertive" align="center">
        <Icon icon={TONE_ICONS[tone]} color={isNews ? ink : tone} size={144} />
        <Text variant="display" heading={1} color={ink} align="center" numberOfLines={2}>
          {name ?? headlineOf(answer)}
        </Text>
        {!!name && (
          <Text variant="welcome" color={ink} align="center">
            {headlineOf(answer)}
          </Text>
        )}
        {kind !== 'synced' && kind !== 'repeat' && (
          <Text variant="button" color={ink} align="center">
            {kind === 'not_saved' ? errorText(error) : t(`answer.detail.${kind}`)}
          </Text>
        )}
      </Stack>
    </Panel>
  );
}
