import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { watchConnection } from '../network/connection';
import { useSession } from '../session/session';
import { queryClient } from './query-client';

/** Also feeds `onlineManager` and `focusManager`, which the rest of the app listens to. */
export function ServerDataProvider({ children }: { children: ReactNode }): ReactElement {
  const serverUrl = useSession(state => state.serverUrl);

  useEffect(
    () => watchConnection(serverUrl, online => onlineManager.setOnline(online)),
    [serverUrl],
  );

  useEffect(() => {
    const watch = AppState.addEventListener('change', state => {
      focusManager.setFocused(state === 'active');
    });
    return () => watch.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
