import { type PayrollPreview, printPayroll } from '@paband/core/api/payroll';
import Lock from 'lucide-react-native/icons/lock';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { DownloadButton } from '../../components/documents/DownloadButton';
import { Stack } from '../../components/layout/Stack';
import { useWide } from '../../hooks/useWide';
import { go } from '../../navigation/go';
import { callApi } from '../../services/api/client';
import { FinalizeDialog } from './FinalizeDialog';

/** Finalizes the period, and from then on prints it. */
export function PeriodAction({ preview }: { preview: PayrollPreview }): ReactElement {
  const { t } = useTranslation('payroll');
  const wide = useWide();
  // What was on screen at the press. A later refresh must not slip other figures into the question.
  const [seen, setSeen] = useState<PayrollPreview>();
  const { month, status } = preview.period;

  function ask(): void {
    go.setParams({ month });
    setSeen(preview);
  }

  return (
    <Stack align={wide ? 'end' : 'stretch'}>
      {status === 'finalized' ? (
        <DownloadButton
          icon={Printer}
          label={t('run.print')}
          fileName={`payslips-${month}.pdf`}
          load={timeoutMs => callApi(printPayroll, { params: { month }, timeoutMs })}
        />
      ) : (
        <Button compact icon={Lock} label={t('finalize.open')} onPress={ask} />
      )}
      {seen && <FinalizeDialog preview={seen} onClose={() => setSeen(undefined)} />}
    </Stack>
  );
}
