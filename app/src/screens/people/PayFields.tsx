import type { Employee } from '@paband/core/api/employees';
import { localDate } from '@paband/core/time/dates';
import { addMonths, monthOf } from '@paband/core/time/months';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { NumberField } from '../../components/forms/NumberField';
import { SelectField } from '../../components/forms/SelectField';
import type { Option } from '../../components/inputs/model';
import { Grid } from '../../components/layout/Grid';
import { Section } from '../../components/layout/Section';
import { Stack } from '../../components/layout/Stack';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { formatMonth } from '../../i18n/format';
import type { EmployeeValues } from './employee-form';

const MONTHS_EITHER_WAY = 6;

interface Props {
  form: SchemaForm<EmployeeValues>;
  employee?: Employee;
}

function nearbyMonths(): Option[] {
  const first = addMonths(monthOf(localDate(Date.now())), -MONTHS_EITHER_WAY);
  return Array.from({ length: 2 * MONTHS_EITHER_WAY + 1 }, (_, i) => addMonths(first, i)).map(
    value => ({ value, label: formatMonth(value) }),
  );
}

export function PayFields({ form, employee }: Props): ReactElement {
  const { t } = useTranslation('people');
  const newlyJoining = useWatch({ control: form.control, name: 'newlyJoining' });
  return (
    <Section title={t('form.pay')}>
      <Stack gap="xl">
        <Grid minWidth={260} gap="xl">
          <NumberField
            form={form}
            name="monthlySalaryPaisa"
            kind="rupees"
            label={t('field.salary')}
            unit={t('form.rupees')}
          />
          {/* Today's salary from another month backdates a raise, or calls off a coming one. */}
          {employee && (
            <SelectField
              form={form}
              name="salaryFrom"
              label={t('form.salaryFrom')}
              hint={t('form.salaryFromHint')}
              emptyLabel={t('form.currentPeriod')}
              options={nearbyMonths()}
            />
          )}
        </Grid>
        <ChoiceField
          form={form}
          name="newlyJoining"
          label={t('form.standing')}
          hint={t(newlyJoining ? 'form.newlyJoiningHint' : 'form.alreadyEmployedHint')}
          options={[
            { value: false, label: t('form.alreadyEmployed') },
            { value: true, label: t('form.newlyJoining') },
          ]}
        />
        {newlyJoining && (
          <DateTimeField form={form} name="joinedOn" mode="date" label={t('field.joinedOn')} />
        )}
        <Grid minWidth={260} gap="xl">
          <DateTimeField
            form={form}
            name="trackedFrom"
            mode="date"
            optional
            label={t('field.trackedFrom')}
            hint={t('form.trackedFromHint')}
          />
          <DateTimeField
            form={form}
            name="leftOn"
            mode="date"
            optional
            label={t('field.leftOn')}
            hint={t('form.leftOnHint')}
          />
        </Grid>
      </Stack>
    </Section>
  );
}
