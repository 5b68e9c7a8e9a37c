import { useQuery, type FetchStatus } from '@tanstack/react-query';
import { useMemo } from 'react';
import { ownRecord, type OwnRecord } from '../services/punching/own-record';
import { currentOwner, useQueue } from '../services/queue/device-queue';
import { refreshFacts } from '../services/sync/refresh-facts';

interface OwnRecordQuery {
  data: OwnRecord | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  /** The server has been asked since the app started, whether or not it answered. */
  isFetched: boolean;
  refetch: () => Promise<unknown>;
}

/** The signed-in employee's record as the device holds it, refreshed whenever there is signal. */
export function useOwnRecord(refetchInterval: number | false = false): OwnRecordQuery {
  const { saved, entries, loaded, error: storeError } = useQueue();
  const { error, fetchStatus, isFetched, refetch } = useQuery({
    queryKey: ['own-record'],
    queryFn: () => refreshFacts(currentOwner()).then(() => null),
    refetchInterval,
  });
  const data = useMemo(() => (saved ? ownRecord(saved, entries) : undefined), [saved, entries]);
  return { data, error: loaded ? (storeError ?? error) : null, fetchStatus, isFetched, refetch };
}
