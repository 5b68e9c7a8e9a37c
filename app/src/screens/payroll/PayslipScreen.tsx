import { getPayslip } from '@paband/core/api/payslips';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { QueryView } from '../../components/feedback/QueryView';
import { Page } from '../../components/layout/Page';
import { useApiQuery } from '../../hooks/useApiQuery';
import { formatMonth } from '../../i18n/format';
import { go } from '../../navigation/go';
import { PayslipDetails } from './PayslipDetails';
import { formatPeriodDates } from './words';

export function PayslipScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('payroll');
  const query = useApiQuery(getPayslip, { params: { id } });
  const { data } = query;
  return (
    <Page
      title={data && formatMonth(data.month)}
      subtitle={data && formatPeriodDates(data)}
      footer={
        data && (
          <Button
            icon={FileText}
            label={t('payslip.openPdf')}
            onPress={() => go.to('PayslipPdf', { id })}
          />
        )
      }
    >
      <QueryView query={query}>
        {payslip => (
          <>
            <PayslipDetails payslip={payslip} />
            <Button
              variant="link"
              label={t('payslip.seeDays')}
              onPress={() => go.to('Timesheet', { period: payslip.end })}
            />
          </>
        )}
      </QueryView>
    </Page>
  );
}
