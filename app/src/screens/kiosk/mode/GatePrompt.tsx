import { localDate, SECOND } from '@paband/core/time/dates';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactElement, useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { Icon } from '../../../components/icons/Icon';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/texts/Text';
import { formatDate, formatDay, formatTimeAt } from '../../../i18n/format';
import type { BadgeCache } from '../../../services/kiosk/badge-cache';
import { isClockWrong, trueTime } from '../../../services/punching/true-time';
import { deviceClocks } from '../../../services/sync/device-sender';
import { UnsentWarning } from '../../clock/UnsentWarning';

const TICK = 5 * SECOND;

export function GatePrompt({ cache }: { cache: BadgeCache }): ReactElement {
  const { t } = useTranslation('kiosk');
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK);
    return () => clearInterval(timer);
  }, []);

  const [deviceTime, stamp] = [deviceClocks.now(), deviceClocks.takeStamp()];
  const now = trueTime(cache, deviceTime, stamp);
  const fellBack = deviceTime < Date.parse(cache.facts.serverTime);
  return (
    <Stack padding="lg" gap="md">
      {isClockWrong(cache, deviceTime, stamp) && (
        <Banner
          tone="danger"
          title={t(fellBack ? 'clock.beforeContact' : 'clock.wrong')}
          message={t('clock.advice', {
            date: formatDate(localDate(deviceTime)),
            time: formatTimeAt(deviceTime),
          })}
        />
      )}
      <UnsentWarning />
      <Row wrap justify="center" gap="md">
        <Row gap="md" style={{ flexGrow: 1, flexShrink: 1 }}>
          <Icon icon={QrCode} color="success" size={40} />
          <Text variant="welcome" heading={1}>
            {t('mode.prompt')}
          </Text>
        </Row>
        <Row wrap gap="md" justify="center" style={{ flexShrink: 1 }}>
          <Text color="muted">{formatDay(localDate(now))}</Text>
          <Text variant="welcome">{formatTimeAt(now)}</Text>
        </Row>
      </Row>
    </Stack>
  );
}
