import { listPayPeriods, type PayPeriod, previewPayroll } from '@paband/core/api/payroll';
import { month as monthField } from '@paband/core/input/fields';
import { MINUTE } from '@paband/core/time/dates';
import { addMonths, type Month } from '@paband/core/time/months';
import Download from 'lucide-react-native/icons/download';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderAction } from '../../components/buttons/HeaderAction';
import { QueryView } from '../../components/feedback/QueryView';
import { Switcher } from '../../components/inputs/Switcher';
import { Page } from '../../components/layout/Page';
import { useApiQuery } from '../../hooks/useApiQuery';
import { formatMonth } from '../../i18n/format';
import { go } from '../../navigation/go';
import { ExportDialog } from './ExportDialog';
import { PeriodAction } from './PeriodAction';
import { PeriodView } from './PeriodView';
import { formatPeriodDates } from './words';

/** The period that has just closed, until it is finalized. */
function monthToShow([current, previous]: PayPeriod[]): Month | undefined {
  return (previous && previous.status !== 'finalized' ? previous : current)?.month;
}

export function PayrollScreen(params: { month?: string; view?: string }): ReactElement {
  const { t } = useTranslation('payroll');
  const [exporting, setExporting] = useState(false);
  const periods = useApiQuery(listPayPeriods);
  const named = params.month && monthField.isValidSync(params.month, { strict: true });
  const month = named ? params.month : monthToShow(periods.data?.items ?? []);
  const query = useApiQuery(
    previewPayroll,
    { body: { month: month! }, timeoutMs: 2 * MINUTE },
    { enabled: !!month },
  );
  const preview = query.data?.items.length ? query.data : undefined;

  return (
    <Page
      width="full"
      onRefresh={month ? query.refetch : periods.refetch}
      actions={
        <>
          {preview && (
            <HeaderAction
              icon={Download}
              label={t('export.title')}
              onPress={() => setExporting(true)}
            />
          )}
          <HeaderAction
            icon={SlidersHorizontal}
            label={t('rules.title')}
            onPress={() => go.to('PayrollRules')}
          />
        </>
      }
      footer={preview && !preview.obstacle && <PeriodAction preview={preview} />}
    >
      {month ? (
        <>
          <Switcher
            title={formatMonth(month)}
            subtitle={query.data && formatPeriodDates(query.data.period)}
            onStep={step => go.setParams({ month: addMonths(month, step) })}
          />
          <QueryView query={query}>
            {data => <PeriodView key={month} preview={data} view={params.view} />}
          </QueryView>
        </>
      ) : (
        <QueryView query={periods}>{() => null}</QueryView>
      )}
      {exporting && preview && (
        <ExportDialog period={preview.period} onClose={() => setExporting(false)} />
      )}
    </Page>
  );
}
