import { type Employee, reactivateEmployee } from '@paband/core/api/employees';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { Form } from '../../components/forms/Form';
import { Text } from '../../components/texts/Text';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export function ReactivateForm({
  employee,
  onDone,
}: {
  employee: Employee;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation('people');
  const { id, name } = employee;
  const reactivate = useApiMutation(reactivateEmployee);
  const form = useSchemaForm(reactivateEmployee.body, { rejoinedOn: null }, async body => {
    await reactivate.mutateAsync({ params: { id }, body });
    toast.success(t('reactivate.done', { name }));
    onDone();
  });
  return (
    <Form form={form} freeToLeave submitLabel={t('reactivate.action')}>
      <Text color="muted">{t('reactivate.message')}</Text>
      <DateTimeField
        form={form}
        name="rejoinedOn"
        mode="date"
        optional
        label={t('reactivate.rejoinedOn')}
        hint={t('reactivate.rejoinedOnHint')}
      />
    </Form>
  );
}
