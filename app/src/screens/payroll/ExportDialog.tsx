import { exportAttendanceSheet, exportSalarySheet, type PayPeriod } from '@paband/core/api/payroll';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { DownloadButton } from '../../components/documents/DownloadButton';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Dialog } from '../../components/modals/Dialog';
import { Text } from '../../components/texts/Text';
import { callApi } from '../../services/api/client';

const SHEETS = [
  ['salaries', exportSalarySheet],
  ['attendance', exportAttendanceSheet],
] as const;

interface Props {
  period: PayPeriod;
  onClose: () => void;
}

export function ExportDialog({ period: { month, status }, onClose }: Props): ReactElement {
  const { t } = useTranslation(['payroll', 'common']);
  const draft = status !== 'finalized';
  return (
    <Dialog
      open
      title={t('export.title')}
      message={draft ? t('export.draft') : undefined}
      onClose={onClose}
    >
      {SHEETS.map(([sheet, endpoint]) => (
        <Stack key={sheet} gap="sm">
          <Text variant="label">{t(`export.${sheet}`)}</Text>
          <Row>
            {(['xlsx', 'csv'] as const).map(format => (
              <Stack key={format} grow>
                <DownloadButton
                  variant="secondary"
                  label={t(`export.${format}`)}
                  spokenLabel={t('export.named', {
                    sheet: t(`export.${sheet}`),
                    kind: t(`export.${format}`),
                  })}
                  fileName={`${sheet}-${month}${draft ? '-draft' : ''}.${format}`}
                  load={timeoutMs =>
                    callApi(endpoint, { params: { month }, query: { format }, timeoutMs })
                  }
                />
              </Stack>
            ))}
          </Row>
        </Stack>
      ))}
      <Button variant="link" label={t('common:action.close')} onPress={onClose} />
    </Dialog>
  );
}
