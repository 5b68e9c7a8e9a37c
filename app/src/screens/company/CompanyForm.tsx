import { type Company, companySettings, updateCompany } from '@paband/core/api/company';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { toast } from '../../components/feedback/toast';
import { Form } from '../../components/forms/Form';
import { NumberField } from '../../components/forms/NumberField';
import { TextField } from '../../components/forms/TextField';
import { confirm } from '../../components/modals/ask';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const schema = object({
  name: companySettings.name.required(),
  retentionDays: companySettings.retentionDays.required(),
});

export function CompanyForm({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation(['company', 'common']);
  const update = useApiMutation(updateCompany);
  const { name, retentionDays } = company;

  const confirmShorter = (days: number): Promise<boolean> =>
    confirm({
      title: t('retention.question', { days }),
      message: t('retention.consequence'),
      confirmLabel: t('retention.confirm'),
      danger: true,
    });

  const form = useSchemaForm(schema, { name, retentionDays }, async body => {
    if (body.retentionDays < retentionDays && !(await confirmShorter(body.retentionDays))) return;
    await update.mutateAsync({ body });
    toast.success(t('common:saved'));
  });

  return (
    <Form form={form}>
      <TextField form={form} name="name" label={t('name')} />
      <NumberField
        form={form}
        name="retentionDays"
        label={t('retention.label')}
        hint={t('retention.hint')}
        unit={t('retention.unit')}
      />
    </Form>
  );
}
