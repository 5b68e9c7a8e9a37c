import { useEffect } from 'react';
import { ownerOf, useSession } from '../services/session/session';
import { startSync } from '../services/sync/device-sync';

/** Keeps the signed-in person's or kiosk's queue loaded and sending. Mount it once. */
export function useSync(): void {
  const owner = useSession(({ session }) => ownerOf(session));
  useEffect(() => (owner ? startSync(owner) : undefined), [owner]);
}
