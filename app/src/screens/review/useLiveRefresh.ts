import { SECOND } from '@paband/core/time/dates';
import { useIsFocused } from '@react-navigation/native';

const REFRESH_EVERY = 10 * SECOND;

/** Query options that keep a screen current while it is in view, and quiet behind another. */
export function useLiveRefresh(): { enabled: boolean; refetchInterval: number } {
  return { enabled: useIsFocused(), refetchInterval: REFRESH_EVERY };
}
