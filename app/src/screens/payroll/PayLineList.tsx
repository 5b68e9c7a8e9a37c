import { listPayLines, type PayLine, removePayLine } from '@paband/core/api/pay-lines';
import type { PayPeriod } from '@paband/core/api/payroll';
import Banknote from 'lucide-react-native/icons/banknote';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { toast } from '../../components/feedback/toast';
import { Row } from '../../components/layout/Row';
import { RecordList } from '../../components/lists/RecordList';
import type { Column } from '../../components/lists/records';
import { confirm } from '../../components/modals/ask';
import { useApiList } from '../../hooks/useApiList';
import { useApiMutation } from '../../hooks/useApiMutation';
import { formatMoney } from '../../i18n/format';
import { PayLineSheet } from './PayLineSheet';

function RemoveButton({ line }: { line: PayLine }): ReactElement {
  const { t } = useTranslation('payroll');
  const removal = useApiMutation(removePayLine);
  const words = {
    label: line.label,
    name: line.employeeName,
    amount: formatMoney(line.amountPaisa),
  };

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t('lines.removeQuestion'),
      message: t('lines.removeMessage', words),
      confirmLabel: t('lines.remove'),
      danger: true,
    });
    if (sure) await removal.mutateAsync({ params: { id: line.id } }).catch(toast.failure);
  }

  return (
    <Button
      compact
      variant="secondary"
      label={t('lines.remove')}
      spokenLabel={t('lines.removeNamed', words)}
      loading={removal.isPending}
      onPress={remove}
    />
  );
}

export function PayLineList({ period: { month, status } }: { period: PayPeriod }): ReactElement {
  const { t } = useTranslation(['payroll', 'common']);
  const [adding, setAdding] = useState(false);
  const query = useApiList(listPayLines, { query: { month } });
  const add =
    status === 'finalized'
      ? undefined
      : { icon: Plus, label: t('lines.add'), onPress: () => setAdding(true) };

  const columns: Column<PayLine>[] = [
    { title: t('common:term.employee'), flex: 2, render: line => line.employeeName },
    { title: t('lines.label'), flex: 2, onCard: 'subtitle', render: line => line.label },
    {
      title: t('lines.amount'),
      align: 'end',
      onCard: 'corner',
      render: line => formatMoney(line.amountPaisa),
    },
  ];
  if (add)
    columns.push({
      title: t('lines.remove'),
      align: 'end',
      onCard: 'chips',
      render: line => <RemoveButton line={line} />,
    });

  return (
    <>
      <QueryView query={query}>
        {({ items }) => (
          <>
            {add && items.length > 0 && (
              <Row>
                <Button compact variant="secondary" {...add} />
              </Row>
            )}
            <RecordList
              label={t('lines.title')}
              items={items}
              paging={query}
              keyOf={line => line.id}
              columns={columns}
              empty={
                <EmptyState
                  icon={Banknote}
                  title={t('lines.emptyTitle')}
                  message={add && t('lines.emptyMessage')}
                  action={add}
                />
              }
            />
          </>
        )}
      </QueryView>
      {adding && <PayLineSheet month={month} onClose={() => setAdding(false)} />}
    </>
  );
}
