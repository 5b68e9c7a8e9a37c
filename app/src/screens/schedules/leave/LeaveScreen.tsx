import { listLeaves } from '@paband/core/api/leaves';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeaderAction } from '../../../components/buttons/HeaderAction';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Segmented } from '../../../components/inputs/Segmented';
import { Page } from '../../../components/layout/Page';
import { Stack } from '../../../components/layout/Stack';
import { Sheet } from '../../../components/modals/Sheet';
import { EmployeePicker } from '../../../components/people/EmployeePicker';
import { ShowMore } from '../../../components/lists/ShowMore';
import { useApiList } from '../../../hooks/useApiList';
import { useAudiences } from '../../../navigation/audience';
import { go } from '../../../navigation/go';
import type { ScreenParams } from '../../../navigation/model';
import { useSession } from '../../../services/session/session';
import { LeaveActions } from './LeaveActions';
import { LeaveCard } from './LeaveCard';
import { LeaveForm } from './LeaveForm';

type LeaveView = 'requests' | 'all' | 'mine';

export function LeaveScreen({ view: named }: NonNullable<ScreenParams['Leave']>): ReactElement {
  const { t } = useTranslation(['schedules', 'common']);
  const ownId = useSession(({ session }) => session?.user?.employeeId ?? undefined);
  const views: LeaveView[] = useAudiences().includes('employee') ? [] : ['requests', 'all'];
  if (ownId) views.push('mine');
  const view = views.find(one => one === named) ?? views[0] ?? 'mine';
  const own = view === 'mine';

  const [adding, setAdding] = useState(false);
  const [employeeId, setEmployeeId] = useState<string>();
  const filters = {
    requests: { decidable: true, status: 'pending' },
    all: { decidable: true, employeeId },
    mine: { employeeId: ownId },
  } as const;
  const leaves = useApiList(listLeaves, { query: filters[view] });
  const add = { label: t(own ? 'leave.request' : 'leave.enter'), onPress: () => setAdding(true) };

  function showSaved(): void {
    setAdding(false);
    if (view === 'requests') go.setParams({ view: 'all' });
  }

  return (
    <Page onRefresh={leaves.refetch} actions={<HeaderAction primary icon={Plus} {...add} />}>
      {views.length > 1 && (
        <Segmented
          label={t('leave.title')}
          options={views.map(value => ({ value, label: t(`leave.view.${value}`) }))}
          value={view}
          onChange={next => go.setParams({ view: next })}
        />
      )}
      {view === 'all' && (
        <EmployeePicker
          label={t('common:term.employee')}
          emptyLabel={t('leave.everyone')}
          value={employeeId}
          onChange={id => setEmployeeId(id ?? undefined)}
        />
      )}
      <QueryView query={leaves}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={TreePalm}
              title={t(`leave.empty.${view}`)}
              message={t(`leave.emptyHint.${view}`)}
              action={own ? { ...add, label: t('leave.requestFirst') } : undefined}
            />
          ) : (
            <Stack role="list" aria-label={t(`leave.view.${view}`)} gap="md">
              {items.map(leave => (
                <View key={leave.id} role="listitem">
                  <LeaveCard leave={leave} showName={!own}>
                    <LeaveActions leave={leave} own={own} />
                  </LeaveCard>
                </View>
              ))}
            </Stack>
          )
        }
      </QueryView>
      <ShowMore query={leaves} />
      <Sheet open={adding} title={add.label} onClose={() => setAdding(false)}>
        <LeaveForm own={own} onSaved={showSaved} />
      </Sheet>
    </Page>
  );
}
