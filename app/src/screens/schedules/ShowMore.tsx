import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Stack } from '../../components/layout/Stack';

interface Props {
  query: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
}

export function ShowMore({ query }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Stack align="center">
      <Button
        compact
        variant="secondary"
        label={t('action.showMore')}
        loading={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </Stack>
  );
}
