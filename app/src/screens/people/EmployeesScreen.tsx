import { type Employee, EMPLOYEE_STATUSES, listEmployees } from '@paband/core/api/employees';
import { spacedMobile } from '@paband/core/input/spacing';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { HeaderAction } from '../../components/buttons/HeaderAction';
import { Avatar } from '../../components/cards/Avatar';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { SearchBox } from '../../components/inputs/SearchBox';
import { Segmented } from '../../components/inputs/Segmented';
import { Grid } from '../../components/layout/Grid';
import { Page } from '../../components/layout/Page';
import { Stack } from '../../components/layout/Stack';
import { RecordList } from '../../components/lists/RecordList';
import type { Column } from '../../components/lists/records';
import { LocationFilter } from '../../components/people/LocationFilter';
import { SetupReminder } from '../../components/people/SetupReminder';
import { useApiList } from '../../hooks/useApiList';
import { useAudiences } from '../../navigation/audience';
import { go } from '../../navigation/go';
import type { ScreenParams } from '../../navigation/model';
import { InviteSheetButton } from './InviteSheetButton';
import { StatusChips } from './StatusChips';
import { nameAmong, useWorkplace } from './useWorkplace';

function useColumns(): Column<Employee>[] {
  const { t } = useTranslation(['people', 'common']);
  const workplace = useWorkplace().data;
  return [
    { title: t('field.name'), flex: 2.4, render: ({ name }) => name },
    { title: t('field.code'), flex: 1.1, onCard: 'subtitle', render: ({ code }) => code },
    {
      title: t('field.phone'),
      flex: 1.4,
      onCard: 'hidden',
      render: ({ phone }) => spacedMobile(phone),
    },
    {
      title: t('common:term.location'),
      flex: 1.4,
      onCard: 'subtitle',
      render: ({ locationId }) => nameAmong(workplace?.locations, locationId),
    },
    {
      title: t('common:term.schedule'),
      onCard: 'hidden',
      render: ({ scheduleId }) => nameAmong(workplace?.schedules, scheduleId),
    },
    {
      title: t('field.status'),
      flex: 2,
      onCard: 'chips',
      render: employee => <StatusChips employee={employee} />,
    },
  ];
}

export function EmployeesScreen({
  search,
  locationId,
  ...params
}: NonNullable<ScreenParams['Employees']>): ReactElement {
  const { t } = useTranslation('people');
  const isAdmin = useAudiences().includes('admin');
  const severalLocations = (useWorkplace().data?.locations.length ?? 0) > 1;
  const columns = useColumns();
  const status = params.status === 'inactive' ? 'inactive' : 'active';
  const employees = useApiList(listEmployees, { query: { search, status, locationId } });
  const add = { icon: Plus, label: t('list.add'), onPress: () => go.to('NewEmployee') };
  const bringIn = { icon: FileUp, onPress: () => go.to('ImportEmployees') };
  const actions = (
    <>
      <HeaderAction {...bringIn} label={t('list.import')} />
      <HeaderAction primary {...add} />
    </>
  );
  const empty =
    search || locationId || status === 'inactive' ? (
      <EmptyState
        icon={SearchX}
        tone="muted"
        title={t('list.noMatchTitle')}
        message={t('list.noMatchMessage')}
      />
    ) : (
      <Stack align="center" gap="none">
        <EmptyState
          icon={Users}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={add}
        />
        <Button variant="link" {...bringIn} label={t('list.importFile')} />
      </Stack>
    );

  return (
    <Page width="full" actions={isAdmin && actions} onRefresh={employees.refetch}>
      <SetupReminder step="employees" />
      <Grid minWidth={260}>
        <SearchBox
          label={t('search')}
          defaultValue={search}
          onSearch={typed => go.setParams({ search: typed || undefined })}
        />
        {severalLocations && (
          <LocationFilter value={locationId} onChange={id => go.setParams({ locationId: id })} />
        )}
        <Segmented
          label={t('field.status')}
          options={EMPLOYEE_STATUSES.map(value => ({ value, label: t(`status.${value}`) }))}
          value={status}
          onChange={chosen => go.setParams({ status: chosen })}
        />
      </Grid>
      <QueryView query={employees}>
        {({ items }) => (
          <>
            <RecordList
              label={t('list.title')}
              items={items}
              keyOf={({ id }) => id}
              columns={columns}
              leading={({ name }) => <Avatar name={name} />}
              open={{ nameOf: ({ name }) => name, onPress: ({ id }) => go.to('Employee', { id }) }}
              paging={employees}
              empty={empty}
            />
            {isAdmin && status === 'active' && items.some(employee => !employee.inviteAccepted) && (
              <Stack align="center">
                <InviteSheetButton />
              </Stack>
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
}
