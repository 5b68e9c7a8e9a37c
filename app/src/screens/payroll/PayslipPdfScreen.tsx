import { getPayslip, printPayslip } from '@paband/core/api/payslips';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { PdfView } from '../../components/documents/PdfView';
import { QueryView } from '../../components/feedback/QueryView';
import { toast } from '../../components/feedback/toast';
import { Page } from '../../components/layout/Page';
import { useApiQuery } from '../../hooks/useApiQuery';
import { formatMonth } from '../../i18n/format';
import { files } from '../../services/files/files';

export function PayslipPdfScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('payroll');
  const payslip = useApiQuery(getPayslip, { params: { id } }).data;
  const query = useApiQuery(printPayslip, { params: { id } }, { staleTime: Infinity });
  const pdf = query.data;
  const name = payslip ? `payslip-${payslip.month}-${payslip.employeeCode}.pdf` : 'payslip.pdf';
  return (
    <Page
      subtitle={payslip && formatMonth(payslip.month)}
      footer={
        pdf && (
          <Button
            icon={Download}
            label={t('payslip.savePdf')}
            onPress={() => files.save(name, pdf).catch(toast.failure)}
          />
        )
      }
    >
      <QueryView query={query}>
        {({ bytes }) => <PdfView bytes={bytes} title={t('payslip.title')} />}
      </QueryView>
    </Page>
  );
}
