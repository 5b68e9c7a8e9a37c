import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { Banner } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import { Stack } from '../../components/layout/Stack';
import { LocationNotice } from '../../components/permissions/LocationNotice';
import { formatDistance } from '../../i18n/format';
import { takeFreshFix } from '../../services/location/fresh-fix';
import type { Fix } from '../../services/location/types';
import { permissions } from '../../services/permissions/permissions';

// The smallest radius: a pin further off than this can shut people out of their own workplace.
const GOOD_ENOUGH_M = 50;

async function locate(): ReturnType<typeof takeFreshFix> {
  await permissions.ask('location');
  return takeFreshFix();
}

export function MyPositionButton({ onFound }: { onFound: (fix: Fix) => void }): ReactElement {
  const { t } = useTranslation('setup');
  const { data, isPending, mutate } = useMutation({
    mutationFn: locate,
    onSuccess: ({ fix }) => fix && onFound(fix),
    onError: error => toast.failure(error),
  });
  const accuracyM = data?.fix?.accuracyM ?? 0;
  return (
    <Stack gap="md">
      <Button
        compact
        variant="secondary"
        icon={LocateFixed}
        label={t('location.useMyPosition')}
        loading={isPending}
        onPress={() => mutate()}
      />
      {data?.problem && (
        <Card>
          <LocationNotice problem={data.problem} onRetry={() => mutate()} />
        </Card>
      )}
      {accuracyM > GOOD_ENOUGH_M && (
        <Banner
          tone="warning"
          message={t('location.roughFix', { distance: formatDistance(accuracyM) })}
        />
      )}
    </Stack>
  );
}
