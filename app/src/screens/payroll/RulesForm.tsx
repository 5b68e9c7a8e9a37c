import { payrollRuleInput, savePayrollRules } from '@paband/core/api/payroll';
import { BASIS_DAYS, LATE_POLICIES, type PayrollRule } from '@paband/core/payroll/model';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { Form } from '../../components/forms/Form';
import { NumberField } from '../../components/forms/NumberField';
import { ToggleField } from '../../components/forms/ToggleField';
import { Grid } from '../../components/layout/Grid';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { PeriodDates } from './PeriodDates';

export function RulesForm({ rule }: { rule: PayrollRule }): ReactElement {
  const { t } = useTranslation(['payroll', 'common']);
  const save = useApiMutation(savePayrollRules);
  const form = useSchemaForm(payrollRuleInput, rule, async body => {
    await save.mutateAsync({ body });
    toast.success(t('common:saved'));
  });
  const [basisDays, latePolicy, cutoffDay] = useWatch({
    control: form.control,
    name: ['basisDays', 'latePolicy', 'cutoffDay'],
  });
  const hasCutoff = payrollRuleInput.pick(['cutoffDay']).isValidSync({ cutoffDay });

  return (
    <Form form={form}>
      <ChoiceField
        form={form}
        name="basisDays"
        label={t('rules.basisDays')}
        hint={t(`rules.basisHint.${basisDays}`)}
        options={BASIS_DAYS.map(value => ({ value, label: t(`rules.basis.${value}`) }))}
      />
      <ChoiceField
        form={form}
        name="latePolicy"
        label={t('rules.latePolicy')}
        hint={t(`rules.lateHint.${latePolicy}`)}
        options={LATE_POLICIES.map(value => ({ value, label: t(`rules.late.${value}`) }))}
      />
      <ToggleField
        form={form}
        name="absenceDeduct"
        label={t('rules.absenceDeduct')}
        hint={t('rules.absenceHint')}
      />
      <Grid minWidth={260} gap="xl">
        <NumberField
          form={form}
          name="otMultiplier"
          kind="decimal"
          label={t('rules.otMultiplier')}
          hint={t('rules.otHint')}
        />
        <NumberField
          form={form}
          name="cutoffDay"
          label={t('rules.cutoffDay')}
          hint={t('rules.cutoffHint')}
        />
      </Grid>
      {hasCutoff && <PeriodDates cutoffDay={cutoffDay} />}
    </Form>
  );
}
