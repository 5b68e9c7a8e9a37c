import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { hide as hideSplash } from 'react-native-bootsplash';
import { ErrorState } from '../components/feedback/ErrorState';
import { restorePreferences } from '../services/preferences/preferences';
import { restoreSession } from '../services/session/session';

type Progress = 'starting' | 'ready' | { error: unknown };

/** Holds the splash screen until the saved preferences and session have been read. */
export function StartUp({ children }: PropsWithChildren): ReactNode {
  const [progress, setProgress] = useState<Progress>('starting');

  useEffect(() => {
    if (progress !== 'starting') {
      void hideSplash({ fade: true });
      return;
    }
    restorePreferences()
      .then(restoreSession)
      .then(
        () => setProgress('ready'),
        (error: unknown) => setProgress({ error }),
      );
  }, [progress]);

  if (progress === 'starting') return null;
  if (progress === 'ready') return children;
  return <ErrorState error={progress.error} onRetry={() => setProgress('starting')} />;
}
