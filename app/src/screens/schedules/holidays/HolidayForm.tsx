import { createHoliday, type Holiday, holidayInput } from '@paband/core/api/holidays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components/feedback/toast';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { Form } from '../../../components/forms/Form';
import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

export function HolidayForm({ onSaved }: { onSaved: (holiday: Holiday) => void }): ReactElement {
  const { t } = useTranslation(['schedules', 'common']);
  const create = useApiMutation(createHoliday);
  const form = useSchemaForm(holidayInput, { name: '', date: '', days: 1 }, async body => {
    const holiday = await create.mutateAsync({ body });
    toast.success(t('holidays.added'));
    onSaved(holiday);
  });
  return (
    <Form form={form}>
      <TextField
        form={form}
        name="name"
        label={t('form.name')}
        placeholder={t('holidays.nameExample')}
      />
      <DateTimeField
        form={form}
        name="date"
        mode="date"
        label={t('common:term.date')}
        hint={t('holidays.dateHint')}
      />
      <NumberField form={form} name="days" label={t('holidays.days')} />
    </Form>
  );
}
