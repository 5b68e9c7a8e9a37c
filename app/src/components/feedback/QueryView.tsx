import type { FetchStatus } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Loading } from './Loading';

interface Props<Data> {
  query: {
    data: Data | undefined;
    error: unknown;
    fetchStatus: FetchStatus;
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, even when old, and otherwise why there is none. */
export function QueryView<Data>({ query, children }: Props<Data>): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const failed = !!query.error && query.fetchStatus !== 'fetching';
  const retry = (): void => void query.refetch();
  if (query.data !== undefined) {
    return (
      <>
        {failed && online && (
          <Banner
            tone="warning"
            message={t('state.stale')}
            action={{ label: t('action.retry'), onPress: retry }}
          />
        )}
        {children(query.data)}
      </>
    );
  }
  if (!online)
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('state.offlineTitle')}
        message={t('state.offlineMessage')}
      />
    );
  return failed ? <ErrorState error={query.error} onRetry={retry} /> : <Loading />;
}
