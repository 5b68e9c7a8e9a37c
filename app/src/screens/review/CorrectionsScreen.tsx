import { type Correction, listCorrections } from '@paband/core/api/corrections';
import { REQUEST_STATUSES } from '@paband/core/attendance/vocabulary';
import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/cards/Avatar';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Segmented } from '../../components/inputs/Segmented';
import { Grid } from '../../components/layout/Grid';
import { Page } from '../../components/layout/Page';
import { RecordList } from '../../components/lists/RecordList';
import type { Column } from '../../components/lists/records';
import { Sheet } from '../../components/modals/Sheet';
import { requestedPunches } from '../../components/punches/words';
import { useApiList } from '../../hooks/useApiList';
import { formatDay } from '../../i18n/format';
import { go } from '../../navigation/go';
import type { ScreenParams } from '../../navigation/model';
import { EmployeeFilter } from './EmployeeFilter';
import { RequestView } from './RequestView';
import { useLiveRefresh } from './useLiveRefresh';

export function CorrectionsScreen({
  status: named,
  employeeId,
}: NonNullable<ScreenParams['Corrections']>): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const [opened, setOpened] = useState<Correction>();
  const status = REQUEST_STATUSES.find(each => each === named) ?? 'pending';
  const requests = useApiList(listCorrections, { query: { status, employeeId } }, useLiveRefresh());
  const close = (): void => setOpened(undefined);
  const columns: Column<Correction>[] = [
    { title: t('common:term.employee'), render: request => request.employeeName, flex: 2 },
    { title: t('common:term.date'), render: request => formatDay(request.date), onCard: 'corner' },
    { title: t('inbox.asksFor'), render: requestedPunches, onCard: 'subtitle', flex: 1.8 },
    {
      title: t('common:form.reason'),
      render: request => request.reason,
      onCard: 'chips',
      flex: 2.4,
    },
  ];
  if (status === 'rejected')
    columns.push({ title: t('inbox.answer'), render: request => request.reviewNote, flex: 2 });

  return (
    <Page width="full" onRefresh={requests.refetch}>
      <Grid minWidth={280}>
        <Segmented
          label={t('inbox.title')}
          options={REQUEST_STATUSES.map(value => ({
            value,
            label: t(`common:requestStatus.${value}`),
          }))}
          value={status}
          onChange={next => go.setParams({ status: next === 'pending' ? undefined : next })}
        />
        <EmployeeFilter value={employeeId} />
      </Grid>
      <QueryView query={requests}>
        {({ items }) => (
          <RecordList
            label={t('inbox.requests')}
            items={items}
            paging={requests}
            columns={columns}
            keyOf={request => request.id}
            leading={request => <Avatar name={request.employeeName} />}
            open={{
              nameOf: request => `${request.employeeName} · ${formatDay(request.date)}`,
              onPress: setOpened,
            }}
            empty={
              <EmptyState
                icon={Inbox}
                title={t(`inbox.empty.${status}`)}
                message={t('inbox.emptyHint')}
              />
            }
          />
        )}
      </QueryView>
      {opened && (
        <Sheet open title={opened.employeeName} onClose={close}>
          <RequestView request={opened} onDone={close} />
        </Sheet>
      )}
    </Page>
  );
}
