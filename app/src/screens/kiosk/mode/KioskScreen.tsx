import { MINUTE } from '@paband/core/time/dates';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Loading } from '../../../components/feedback/Loading';
import { useSync } from '../../../hooks/useSync';
import { device } from '../../../services/device/device';
import { badgeRefresh, useBadgeCache } from '../../../services/kiosk/badge-cache';
import { dropNeedlessScans } from '../../../services/kiosk/missed-scans';
import { useQueue } from '../../../services/queue/device-queue';
import { Gate } from './Gate';
import { OutOfService } from './OutOfService';

export function KioskScreen(): ReactElement {
  const { cache, revoked } = useBadgeCache();
  const queueLoaded = useQueue(({ loaded }) => loaded);
  const { error, isFetching, refetch } = useQuery({ ...badgeRefresh, refetchInterval: MINUTE });
  useSync();
  useEffect(() => device.keepAwake(), []);
  useEffect(() => device.holdBackButton(), []);
  useEffect(() => useQueue.subscribe(({ entries }) => dropNeedlessScans(entries)), []);

  const retry = (): void => void refetch();
  if (cache) return queueLoaded ? <Gate cache={cache} /> : <Loading />;
  if (!revoked && (isFetching || !error)) return <Loading />;
  // A store that cannot be read may still hold a PIN, so it offers no way out.
  if (cache === undefined) return <ErrorState error={error} onRetry={retry} />;
  return <OutOfService revoked={revoked} error={error} onRetry={retry} />;
}
