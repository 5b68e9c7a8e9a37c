import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { Stack } from '../layout/Stack';

export interface Paging {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

export function ShowMore({ query }: { query: Paging }): ReactElement | null {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Stack align="center">
      <Button
        compact
        variant="secondary"
        label={t('action.showMore')}
        loading={query.isFetchingNextPage}
        onPress={() => void query.fetchNextPage()}
      />
    </Stack>
  );
}
