import { getPayrollRules } from '@paband/core/api/payroll';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/feedback/QueryView';
import { Page } from '../../components/layout/Page';
import { SetupReminder } from '../../components/people/SetupReminder';
import { useApiQuery } from '../../hooks/useApiQuery';
import { RulesForm } from './RulesForm';

export function PayrollRulesScreen(): ReactElement {
  const { t } = useTranslation('payroll');
  const query = useApiQuery(getPayrollRules);
  return (
    <Page subtitle={t('rules.subtitle')} onRefresh={query.refetch}>
      <SetupReminder step="payrollRules" />
      <QueryView query={query}>
        {/* Starts afresh when another admin changes the rules. */}
        {rule => <RulesForm key={JSON.stringify(rule)} rule={rule} />}
      </QueryView>
    </Page>
  );
}
