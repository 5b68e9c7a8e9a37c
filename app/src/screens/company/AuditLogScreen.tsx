import { AUDIT_ACTIONS, type AuditEntry, listAuditEntries } from '@paband/core/api/audit';
import { useIsFocused } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Select } from '../../components/inputs/Select';
import { Page } from '../../components/layout/Page';
import { RecordList } from '../../components/lists/RecordList';
import type { Column } from '../../components/lists/records';
import { Text } from '../../components/texts/Text';
import { useApiList } from '../../hooks/useApiList';
import { formatDateTimeAt } from '../../i18n/format';
import { go } from '../../navigation/go';
import { describeChanges } from './describe-change';

export function AuditLogScreen(filter: { action?: string }): ReactElement {
  const { t } = useTranslation(['company', 'common']);
  const action = AUDIT_ACTIONS.find(known => known === filter.action);
  const entries = useApiList(listAuditEntries, { query: { action } }, { enabled: useIsFocused() });

  const columns: Column<AuditEntry>[] = [
    { title: t('audit.what'), render: entry => t(`audit.action.${entry.action}`), flex: 3 },
    { title: t('audit.subject'), render: entry => entry.subjectName, flex: 3, onCard: 'subtitle' },
    {
      title: t('audit.changes'),
      render: ({ changes }) =>
        changes.length > 0 && <Text style={{ minWidth: 0 }}>{describeChanges(changes)}</Text>,
      flex: 6,
      onCard: 'chips',
    },
    { title: t('audit.who'), render: entry => entry.actorName, flex: 2.5 },
    { title: t('audit.when'), render: entry => formatDateTimeAt(entry.at), flex: 3 },
  ];

  return (
    <Page width="full" subtitle={t('audit.subtitle')} onRefresh={entries.refetch}>
      <View style={{ maxWidth: 400 }}>
        <Select
          label={t('audit.filter')}
          emptyLabel={t('common:all')}
          options={AUDIT_ACTIONS.map(value => ({ value, label: t(`audit.action.${value}`) }))}
          value={action ?? null}
          onChange={chosen => go.setParams({ action: chosen ?? undefined })}
        />
      </View>
      <QueryView query={entries}>
        {({ items }) => (
          <RecordList
            label={t('audit.title')}
            items={items}
            keyOf={entry => entry.id}
            columns={columns}
            paging={entries}
            empty={
              <EmptyState
                icon={ScrollText}
                title={t('audit.emptyTitle')}
                message={t(action ? 'audit.emptyFiltered' : 'audit.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Page>
  );
}
