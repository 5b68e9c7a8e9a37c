import { finalizePayroll, type PayrollPreview } from '@paband/core/api/payroll';
import { MINUTE } from '@paband/core/time/dates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { toast } from '../../components/feedback/toast';
import { Toggle } from '../../components/inputs/Toggle';
import { KeyValue } from '../../components/lists/KeyValue';
import { Dialog } from '../../components/modals/Dialog';
import { useApiMutation } from '../../hooks/useApiMutation';
import { formatMonth } from '../../i18n/format';
import { formatPeriodDates, formatTotal } from './words';

interface Props {
  preview: PayrollPreview;
  onClose: () => void;
}

export function FinalizeDialog({ preview, onClose }: Props): ReactElement {
  const { t } = useTranslation(['payroll', 'common']);
  const [acknowledgeWarnings, setAcknowledged] = useState(false);
  const finalizing = useApiMutation(finalizePayroll);
  const { period, items, warnings, digest } = preview;
  const month = formatMonth(period.month);

  function finalize(): void {
    const body = { month: period.month, acknowledgeWarnings, digest };
    void finalizing
      .mutateAsync({ body, timeoutMs: 2 * MINUTE })
      .then(() => toast.success(t('finalize.done', { month })), toast.failure)
      .finally(onClose);
  }

  return (
    <Dialog
      open
      title={t('finalize.question', { month })}
      message={t('finalize.consequence', { dates: formatPeriodDates(period) })}
      onClose={onClose}
    >
      <KeyValue label={t('run.payslips')} value={String(items.length)} />
      <KeyValue strong label={t('run.total')} value={formatTotal(items, each => each.netPaisa)} />
      {warnings.length > 0 && (
        <Toggle
          kind="checkbox"
          label={t('finalize.acknowledge', { count: warnings.length })}
          value={acknowledgeWarnings}
          onChange={setAcknowledged}
        />
      )}
      <Button
        label={t('finalize.confirm')}
        disabled={warnings.length > 0 && !acknowledgeWarnings}
        loading={finalizing.isPending}
        onPress={finalize}
      />
      <Button
        variant="secondary"
        label={t('common:action.cancel')}
        disabled={finalizing.isPending}
        onPress={onClose}
      />
    </Dialog>
  );
}
