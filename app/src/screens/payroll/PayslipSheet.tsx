import type { Payslip } from '@paband/core/api/payslips';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Sheet } from '../../components/modals/Sheet';
import { go } from '../../navigation/go';
import { PayLineSheet } from './PayLineSheet';
import { PayslipDetails } from './PayslipDetails';

interface Props {
  payslip: Payslip;
  issued: boolean;
  onClose: () => void;
}

export function PayslipSheet({ payslip, issued, onClose }: Props): ReactElement {
  const { t } = useTranslation('payroll');
  const [addingLine, setAddingLine] = useState(false);
  const { id, month, end, employeeId, employeeName } = payslip;

  const leaveFor: typeof go.to = (...destination) => {
    onClose();
    go.to(...destination);
  };

  if (addingLine)
    return (
      <PayLineSheet month={month} employeeId={employeeId} onClose={() => setAddingLine(false)} />
    );
  return (
    <Sheet open title={employeeName} onClose={onClose}>
      <PayslipDetails payslip={payslip}>
        {issued ? (
          <Button
            compact
            icon={FileText}
            label={t('payslip.openPdf')}
            onPress={() => leaveFor('PayslipPdf', { id })}
          />
        ) : (
          <Button compact icon={Plus} label={t('lines.add')} onPress={() => setAddingLine(true)} />
        )}
        <Button
          compact
          variant="secondary"
          label={t('payslip.seeDays')}
          onPress={() => leaveFor('EmployeeTimesheet', { id: employeeId, period: end })}
        />
      </PayslipDetails>
    </Sheet>
  );
}
