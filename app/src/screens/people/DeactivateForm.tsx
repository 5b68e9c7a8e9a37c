import { deactivateEmployee, type Employee } from '@paband/core/api/employees';
import { localDate } from '@paband/core/time/dates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { Form } from '../../components/forms/Form';
import { Text } from '../../components/texts/Text';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export function DeactivateForm({
  employee,
  onDone,
}: {
  employee: Employee;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation('people');
  const { id, name, leftOn } = employee;
  const [today] = useState(() => localDate(Date.now()));
  const suggested = leftOn && leftOn < today ? leftOn : today;
  const deactivate = useApiMutation(deactivateEmployee);
  const form = useSchemaForm(deactivateEmployee.body, { leftOn: suggested }, async body => {
    await deactivate.mutateAsync({ params: { id }, body });
    toast.success(t('deactivate.done', { name }));
    onDone();
  });
  return (
    <Form form={form} danger freeToLeave submitLabel={t('deactivate.action')}>
      <Text color="muted">{t('deactivate.message')}</Text>
      <DateTimeField
        form={form}
        name="leftOn"
        mode="date"
        max={today}
        label={t('field.leftOn')}
        hint={t('form.leftOnHint')}
      />
    </Form>
  );
}
