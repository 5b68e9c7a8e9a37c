import { listPayslips } from '@paband/core/api/payslips';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Page } from '../../components/layout/Page';
import { RecordList } from '../../components/lists/RecordList';
import { useApiList } from '../../hooks/useApiList';
import { formatMoney, formatMonth } from '../../i18n/format';
import { go } from '../../navigation/go';
import { useSession } from '../../services/session/session';
import { formatPeriodDates } from './words';

export function MyPayslipsScreen(): ReactElement {
  const { t } = useTranslation('payroll');
  // Without it, an admin would be given everyone's.
  const employeeId = useSession(({ session }) => session?.user?.employeeId ?? undefined);
  const query = useApiList(listPayslips, { query: { employeeId } });
  return (
    <Page onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ items }) => (
          <RecordList
            label={t('payslip.listTitle')}
            items={items}
            paging={query}
            keyOf={payslip => payslip.id}
            columns={[
              { title: t('payslip.month'), render: payslip => formatMonth(payslip.month) },
              { title: t('payslip.dates'), render: formatPeriodDates, onCard: 'subtitle' },
              {
                title: t('payslip.net'),
                render: payslip => formatMoney(payslip.netPaisa),
                align: 'end',
                onCard: 'corner',
              },
            ]}
            open={{
              nameOf: payslip => formatMonth(payslip.month),
              onPress: ({ id }) => go.to('Payslip', { id }),
            }}
            empty={
              <EmptyState
                icon={ReceiptText}
                title={t('payslip.emptyTitle')}
                message={t('payslip.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Page>
  );
}
