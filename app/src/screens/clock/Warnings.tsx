import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { device } from '../../services/device/device';
import { accountFault } from '../../services/punching/obstacle';
import { isClockWrong } from '../../services/punching/true-time';
import { useQueue } from '../../services/queue/device-queue';
import { deviceClocks } from '../../services/sync/device-sender';
import { UnsentWarning } from './UnsentWarning';
import type { Moment } from './useStanding';

export function Warnings({ record }: Pick<Moment, 'record'>): ReactElement {
  const { t } = useTranslation('clock');
  const saved = useQueue(queue => queue.saved);
  const fault = accountFault(record, device.platform);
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
    </>
  );
}
