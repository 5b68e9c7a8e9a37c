import { listLocations, type WorkLocation } from '@paband/core/api/locations';
import { formatCoordinates } from '@paband/core/input/coordinates';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderAction } from '../../components/buttons/HeaderAction';
import { Chip } from '../../components/cards/Chip';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Page } from '../../components/layout/Page';
import { RecordList } from '../../components/lists/RecordList';
import type { Column } from '../../components/lists/records';
import { SetupReminder } from '../../components/people/SetupReminder';
import { useApiList } from '../../hooks/useApiList';
import { formatDistance } from '../../i18n/format';
import { go } from '../../navigation/go';

export function LocationsScreen(): ReactElement {
  const { t } = useTranslation('setup');
  const locations = useApiList(listLocations, { query: { includeArchived: true } });
  const add = { icon: Plus, label: t('locations.add'), onPress: () => go.to('NewLocation') };
  const columns: Column<WorkLocation>[] = [
    { title: t('location.name'), flex: 2, render: ({ name }) => name },
    { title: t('location.address'), flex: 3, onCard: 'subtitle', render: ({ address }) => address },
    { title: t('location.coordinates'), flex: 2, onCard: 'hidden', render: formatCoordinates },
    { title: t('location.radius'), align: 'end', render: ({ radiusM }) => formatDistance(radiusM) },
    {
      title: t('locations.status'),
      onCard: 'corner',
      render: ({ archived }) =>
        archived ? (
          <Chip label={t('locations.archived')} />
        ) : (
          <Chip tone="success" label={t('locations.inUse')} />
        ),
    },
  ];
  return (
    <Page width="full" actions={<HeaderAction primary {...add} />} onRefresh={locations.refetch}>
      <SetupReminder step="location" />
      <QueryView query={locations}>
        {({ items }) => (
          <RecordList
            label={t('locations.title')}
            items={items}
            keyOf={({ id }) => id}
            columns={columns}
            open={{ nameOf: ({ name }) => name, onPress: ({ id }) => go.to('Location', { id }) }}
            paging={locations}
            empty={
              <EmptyState
                icon={MapPin}
                title={t('locations.emptyTitle')}
                message={t('locations.emptyMessage')}
                action={add}
              />
            }
          />
        )}
      </QueryView>
    </Page>
  );
}
