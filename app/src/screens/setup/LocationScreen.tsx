import {
  getLocation,
  removeLocation,
  restoreLocation,
  updateLocation,
  type WorkLocation,
} from '@paband/core/api/locations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { QueryView } from '../../components/feedback/QueryView';
import { toast } from '../../components/feedback/toast';
import { Page } from '../../components/layout/Page';
import { confirm } from '../../components/modals/ask';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { go } from '../../navigation/go';
import type { ScreenParams } from '../../navigation/model';
import { LocationForm } from './LocationForm';

export function LocationScreen({ id }: ScreenParams['Location']): ReactElement {
  const { t } = useTranslation('setup');
  const params = { id };
  const stored = useApiQuery(getLocation, { params }, { gcTime: 0 });
  const update = useApiMutation(updateLocation);
  const remove = useApiMutation(removeLocation);
  const restore = useApiMutation(restoreLocation);

  async function askToRemove({ name }: WorkLocation): Promise<void> {
    const agreed = await confirm({
      title: t('location.removeTitle', { name }),
      message: t('location.removeMessage'),
      confirmLabel: t('location.removeConfirm'),
      danger: true,
    });
    if (!agreed) return;
    const { archived } = await remove.mutateAsync({ params });
    toast.success(t(archived ? 'location.wasArchived' : 'location.wasDeleted'));
    go.back();
  }

  return (
    <Page>
      <QueryView query={stored}>
        {location => (
          <>
            {location.archived && (
              <Banner
                title={t('locations.archived')}
                message={t('location.archivedMessage')}
                action={{
                  label: t('location.restore'),
                  onPress: () => void restore.mutateAsync({ params }).catch(toast.failure),
                }}
              />
            )}
            <LocationForm
              location={location}
              onSave={body => update.mutateAsync({ params, body })}
            />
            {!location.archived && (
              <Button
                compact
                variant="danger"
                label={t('location.remove')}
                loading={remove.isPending}
                onPress={() => void askToRemove(location).catch(toast.failure)}
              />
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
}
