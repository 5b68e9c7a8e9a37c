import { type Device, listDevices } from '@paband/core/api/devices';
import { SECOND } from '@paband/core/time/dates';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Tablet from 'lucide-react-native/icons/tablet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderAction } from '../../../components/buttons/HeaderAction';
import { Chip } from '../../../components/cards/Chip';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Page } from '../../../components/layout/Page';
import { RecordList } from '../../../components/lists/RecordList';
import type { Column } from '../../../components/lists/records';
import { Sheet } from '../../../components/modals/Sheet';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { formatDateTimeAt } from '../../../i18n/format';
import { go } from '../../../navigation/go';
import { nameAmong, useWorkplace } from '../../people/useWorkplace';
import { KioskForm } from './KioskForm';
import { NewKiosk } from './NewKiosk';

export function KiosksScreen(): ReactElement {
  const { t } = useTranslation(['kiosk', 'common']);
  const [adding, setAdding] = useState(false);
  const [opened, setOpened] = useState<Device>();
  const kiosks = useApiQuery(listDevices, {}, { refetchInterval: (adding ? 3 : 30) * SECOND });
  const workplace = useWorkplace();
  const add = { icon: Plus, label: t('list.add'), onPress: () => setAdding(true) };
  const columns: Column<Device>[] = [
    { title: t('field.name'), flex: 2, render: ({ name }) => name },
    {
      title: t('common:term.location'),
      flex: 2,
      onCard: 'subtitle',
      render: ({ locationId }) => nameAmong(workplace.data?.locations, locationId),
    },
    {
      title: t('list.lastSeen'),
      flex: 2,
      render: ({ lastSeenAt }) => formatDateTimeAt(lastSeenAt),
    },
    {
      title: t('list.status'),
      onCard: 'corner',
      render: ({ active }) =>
        active ? (
          <Chip tone="success" label={t('list.paired')} />
        ) : (
          <Chip label={t('list.unpaired')} />
        ),
    },
  ];
  const actions = (
    <>
      <HeaderAction icon={Printer} label={t('print.title')} onPress={() => go.to('PrintBadges')} />
      <HeaderAction primary {...add} />
    </>
  );

  return (
    <Page width="full" actions={actions} onRefresh={kiosks.refetch}>
      <QueryView query={kiosks}>
        {({ items }) => (
          <RecordList
            label={t('list.title')}
            items={items}
            keyOf={({ id }) => id}
            columns={columns}
            open={{ nameOf: ({ name }) => name, onPress: setOpened }}
            empty={
              <EmptyState
                icon={Tablet}
                title={t('list.emptyTitle')}
                message={t('list.empty')}
                action={add}
              />
            }
          />
        )}
      </QueryView>
      <Sheet open={adding} title={t('list.add')} onClose={() => setAdding(false)}>
        <QueryView query={workplace}>
          {({ locations }) => (
            <NewKiosk
              locations={locations}
              kiosks={kiosks.data?.items ?? []}
              onDone={() => setAdding(false)}
            />
          )}
        </QueryView>
      </Sheet>
      <Sheet open={!!opened} title={opened?.name ?? ''} onClose={() => setOpened(undefined)}>
        <QueryView query={workplace}>
          {({ locations }) =>
            opened && (
              <KioskForm kiosk={opened} locations={locations} onDone={() => setOpened(undefined)} />
            )
          }
        </QueryView>
      </Sheet>
    </Page>
  );
}
