import { addPayLine, payLineAmount, payLineInput } from '@paband/core/api/pay-lines';
import { flag, says } from '@paband/core/input/fields';
import type { Month } from '@paband/core/time/months';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { toast } from '../../components/feedback/toast';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { Form } from '../../components/forms/Form';
import { NumberField } from '../../components/forms/NumberField';
import { TextField } from '../../components/forms/TextField';
import { Sheet } from '../../components/modals/Sheet';
import { EmployeeField } from '../../components/people/EmployeeField';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';

// The form asks for a plain amount and which way it goes, since keypads hide the minus sign.
const schema = payLineInput.shape({
  amountPaisa: payLineAmount.min(0, says('amount_range')),
  deducted: flag.required(says('not_a_choice')),
});

interface Props {
  month: Month;
  employeeId?: string;
  onClose: () => void;
}

export function PayLineSheet({ month, employeeId, onClose }: Props): ReactElement {
  const { t } = useTranslation(['payroll', 'common']);
  const add = useApiMutation(addPayLine);
  const [id] = useState(() => uuid());
  const form = useSchemaForm(schema, { id, month, employeeId }, async ({ deducted, ...line }) => {
    const amountPaisa = deducted ? -line.amountPaisa : line.amountPaisa;
    const { employeeName } = await add.mutateAsync({ body: { ...line, amountPaisa } });
    toast.success(t('lines.added', { name: employeeName }));
    onClose();
  });
  return (
    <Sheet open title={t('lines.add')} onClose={onClose}>
      <Form form={form}>
        <EmployeeField
          form={form}
          name="employeeId"
          label={t('common:term.employee')}
          filter={{}}
        />
        <ChoiceField
          form={form}
          name="deducted"
          label={t('lines.effect')}
          options={[
            { value: false, label: t('lines.addition') },
            { value: true, label: t('lines.deduction') },
          ]}
        />
        <TextField form={form} name="label" label={t('lines.label')} hint={t('lines.labelHint')} />
        <NumberField
          form={form}
          name="amountPaisa"
          kind="rupees"
          label={t('lines.amount')}
          unit={t('lines.rupees')}
        />
      </Form>
    </Sheet>
  );
}
