import { createLeave, leaveInput, type LeaveInput } from '@paband/core/api/leaves';
import { dayNumber, localDate } from '@paband/core/time/dates';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components/feedback/toast';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { Form } from '../../../components/forms/Form';
import { TextField } from '../../../components/forms/TextField';
import { useField } from '../../../components/forms/useField';
import { DateTimeBox } from '../../../components/inputs/DateTimeBox';
import { Grid } from '../../../components/layout/Grid';
import { EmployeeField } from '../../../components/people/EmployeeField';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

// Left out, the employee would be the caller, who here means someone else.
const entryInput = leaveInput.test(
  'who',
  (values, { createError }) =>
    !!values.employeeId || createError({ path: 'employeeId', message: 'not_a_choice' }),
);

interface Props {
  /** A request for oneself, rather than an entry for someone else. */
  own: boolean;
  onSaved: () => void;
}

export function LeaveForm({ own, onSaved }: Props): ReactElement {
  const { t } = useTranslation(['schedules', 'common']);
  const create = useApiMutation(createLeave);
  const today = localDate(Date.now());
  const form = useSchemaForm(
    own ? leaveInput : entryInput,
    { from: today, to: today, paid: true, reason: '' },
    async body => {
      const { status } = await create.mutateAsync({ body });
      toast.success(t(status === 'pending' ? 'leave.sent' : 'leave.entered'));
      onSaved();
    },
  );
  const { value: from, onChange, error } = useField<string, LeaveInput>(form, 'from');
  const to = useWatch({ control: form.control, name: 'to' });

  // Most leave is one day, so the last day follows the first until it is set further on.
  function setFirstDay(date: string | null): void {
    if (date && (!to || to === from || to < date)) form.setValue('to', date);
    onChange(date);
  }

  const days = from && to && from <= to ? dayNumber(to) - dayNumber(from) + 1 : 0;
  return (
    <Form form={form} submitLabel={own ? t('leave.send') : undefined}>
      {!own && <EmployeeField form={form} name="employeeId" label={t('common:term.employee')} />}
      <Grid minWidth={150}>
        <DateTimeBox
          mode="date"
          label={t('firstDay')}
          value={from}
          onChange={setFirstDay}
          error={error}
        />
        <DateTimeField
          form={form}
          name="to"
          mode="date"
          label={t('lastDay')}
          hint={days > 0 ? t('days', { count: days }) : undefined}
        />
      </Grid>
      <ChoiceField
        form={form}
        name="paid"
        label={t(own ? 'leave.askFor' : 'leave.pay')}
        hint={t('leave.payHint')}
        options={[
          { value: true, label: t('leave.paid') },
          { value: false, label: t('leave.unpaid') },
        ]}
      />
      <TextField form={form} name="reason" optional multiline label={t('common:form.reason')} />
    </Form>
  );
}
