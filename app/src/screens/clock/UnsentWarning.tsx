import { MAX_PUNCH_AGE } from '@paband/core/attendance/device-clock';
import { HOUR } from '@paband/core/time/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { useQueue } from '../../services/queue/device-queue';
import { msSinceTap } from '../../services/sync/clocks';
import { deviceClocks } from '../../services/sync/device-sender';

const WARN_AFTER = 24 * HOUR;

export function UnsentWarning(): ReactElement | null {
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
