import type { PayrollPreview } from '@paband/core/api/payroll';
import type { Payslip } from '@paband/core/api/payslips';
import { messageText } from '@paband/core/messages/catalog';
import { localDate } from '@paband/core/time/dates';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatTile } from '../../components/cards/StatTile';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Segmented } from '../../components/inputs/Segmented';
import { Grid } from '../../components/layout/Grid';
import { formatDate } from '../../i18n/format';
import { go } from '../../navigation/go';
import { currentLanguage } from '../../services/api/api-error';
import { PayLineList } from './PayLineList';
import { PayslipTable } from './PayslipTable';
import { WarningList } from './WarningList';
import { formatTotal } from './words';

function Totals({ payslips }: { payslips: Payslip[] }): ReactElement {
  const { t } = useTranslation('payroll');
  return (
    <Grid minWidth={128}>
      <StatTile
        tone="success"
        label={t('run.total')}
        value={formatTotal(payslips, each => each.netPaisa)}
      />
      <StatTile label={t('run.payslips')} value={String(payslips.length)} />
      <StatTile
        label={t('run.deductions')}
        value={formatTotal(payslips, each => -each.absenceDeductPaisa - each.lateDeductPaisa)}
      />
      <StatTile
        label={t('payslip.line.overtime')}
        value={formatTotal(payslips, each => each.otPaisa)}
      />
    </Grid>
  );
}

function Standing({ preview }: { preview: PayrollPreview }): ReactElement | null {
  const { t } = useTranslation('payroll');
  const { period, obstacle, warnings } = preview;
  if (period.finalizedAt) {
    const date = formatDate(localDate(Date.parse(period.finalizedAt)));
    return (
      <Banner
        tone="success"
        icon={Lock}
        title={t('run.finalizedTitle', { date })}
        message={t('run.finalizedMessage')}
      />
    );
  }
  if (obstacle) return <Banner message={messageText(obstacle, currentLanguage())} />;
  if (warnings.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={t('warnings.count', { count: warnings.length })}
      message={t('warnings.advice')}
    />
  );
}

interface Props {
  preview: PayrollPreview;
  view?: string;
}

export function PeriodView({ preview, view: wanted }: Props): ReactElement {
  const { t } = useTranslation('payroll');
  const { period, items, warnings } = preview;
  const views = [
    { value: 'payslips', label: t('run.payslips') },
    ...(period.status === 'finalized' ? [] : [{ value: 'warnings', label: t('warnings.title') }]),
    { value: 'lines', label: t('lines.short') },
  ];
  const view = views.find(({ value }) => value === wanted)?.value ?? 'payslips';

  if (items.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title={t('run.emptyTitle')}
        message={t('run.emptyMessage')}
        action={{ label: t('run.employees'), onPress: () => go.to('Employees') }}
      />
    );
  }
  return (
    <>
      <Standing preview={preview} />
      <Totals payslips={items} />
      <Segmented
        label={t('run.show')}
        options={views}
        value={view}
        onChange={next => go.setParams({ view: next })}
      />
      {view === 'payslips' && <PayslipTable preview={preview} />}
      {view === 'warnings' && <WarningList warnings={warnings} />}
      {view === 'lines' && <PayLineList period={period} />}
    </>
  );
}
