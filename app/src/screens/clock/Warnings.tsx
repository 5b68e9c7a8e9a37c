import { MAX_PUNCH_AGE } from '@paband/core/attendance/device-clock';
import { typesAllowed } from '@paband/core/attendance/sequence';
import { HOUR } from '@paband/core/time/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { device } from '../../services/device/device';
import { accountFault } from '../../services/punching/obstacle';
import { startPunch } from '../../services/punching/punch-flow';
import { isClockWrong } from '../../services/punching/true-time';
import { useQueue } from '../../services/queue/device-queue';
import { msSinceTap } from '../../services/sync/clocks';
import { deviceClocks } from '../../services/sync/device-sender';
import type { Moment } from './useStanding';

const WARN_AFTER = 24 * HOUR;

function UnsentWarning(): ReactElement | null {
  const { t } = useTranslation('clock');
  const entries = useQueue(queue => queue.entries);
  // One with a result has arrived, which is all that the limit asks.
  const ages = entries.map(entry =>
    entry.kind === 'punch' && !entry.result ? msSinceTap(entry, deviceClocks) : 0,
  );
  const oldest = Math.max(0, ...ages);
  if (oldest < WARN_AFTER) return null;
  if (oldest > MAX_PUNCH_AGE)
    return <Banner tone="danger" title={t('unsent.title')} message={t('unsent.late')} />;
  const count = Math.max(1, Math.floor((MAX_PUNCH_AGE - oldest) / HOUR));
  return <Banner tone="warning" title={t('unsent.title')} message={t('unsent.soon', { count })} />;
}

export function Warnings({ record, standing }: Moment): ReactElement {
  const { t } = useTranslation('clock');
  const saved = useQueue(queue => queue.saved);
  const fault = accountFault(record, device.platform);
  const [instead] = typesAllowed(standing.punchedState);
  return (
    <>
      {saved && isClockWrong(saved, deviceClocks.now(), deviceClocks.takeStamp()) && (
        <Banner tone="danger" title={t('wrongClock.title')} message={t('wrongClock.message')} />
      )}
      <UnsentWarning />
      {fault && (
        <Banner
          tone="warning"
          title={t(`obstacle.${fault}.title`)}
          message={t(`obstacle.${fault}.message`)}
        />
      )}
      {standing.restsOn && (
        <Banner
          tone="warning"
          message={t(`state.restsOn.${standing.restsOn}`)}
          action={{ label: t(`state.instead.${instead}`), onPress: () => startPunch(instead) }}
        />
      )}
    </>
  );
}
