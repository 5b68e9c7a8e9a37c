import { MINUTE } from '@paband/core/time/dates';
import { useEffect } from 'react';
import { useOwnRecord } from '../../hooks/useOwnRecord';
import { useSync } from '../../hooks/useSync';
import { usePunchFlow } from '../../services/punching/punch-flow';
import { ownerOf, useSession } from '../../services/session/session';
import { announce } from './announce';
import { useShiftReminder } from './useShiftReminder';
import { useStanding } from './useStanding';

const REFRESH_EVERY = 5 * MINUTE;

/** What goes on whichever screen is open: sending, the record, the reminder and a punch's toast. */
export function ClockCompanion(): null {
  const owner = useSession(({ session }) => ownerOf(session) ?? '');
  useSync();
  useShiftReminder(owner, useStanding(useOwnRecord(REFRESH_EVERY).data)?.standing);
  useEffect(
    () =>
      usePunchFlow.subscribe(({ step }, before) => {
        if (step !== before.step) announce(step);
      }),
    [],
  );
  return null;
}
