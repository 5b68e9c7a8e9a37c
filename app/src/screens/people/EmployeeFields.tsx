import type { Employee } from '@paband/core/api/employees';
import { ROLES } from '@paband/core/api/endpoint';
import { VERIFY_MODES } from '@paband/core/attendance/vocabulary';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { ToggleField } from '../../components/forms/ToggleField';
import { Grid } from '../../components/layout/Grid';
import { Section } from '../../components/layout/Section';
import { EmployeeField } from '../../components/people/EmployeeField';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useSession } from '../../services/session/session';
import type { EmployeeValues } from './employee-form';
import { PayFields } from './PayFields';
import { optionsAmong, type Workplace } from './useWorkplace';

interface Props {
  form: SchemaForm<EmployeeValues>;
  workplace: Workplace;
  /** As stored, when the form edits someone. */
  employee?: Employee;
}

function PersonFields({ form, employee }: Props): ReactElement {
  const { t } = useTranslation('people');
  const user = useSession(state => state.session?.user);
  const email = useWatch({ control: form.control, name: 'email' });
  const addsSelf =
    !employee && user?.employeeId === null && user.email === email?.trim().toLowerCase();
  return (
    <Section title={t('form.person')}>
      <Grid minWidth={260} gap="xl">
        <TextField
          form={form}
          name="name"
          label={t('field.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          form={form}
          name="code"
          label={t('field.code')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          form={form}
          name="cnic"
          label={t('field.cnic')}
          hint={t('form.cnicHint')}
          inputMode="numeric"
        />
        <TextField
          form={form}
          name="phone"
          label={t('field.phone')}
          hint={t('form.phoneHint')}
          inputMode="tel"
        />
        <TextField
          form={form}
          name="email"
          optional
          label={t('field.email')}
          hint={addsSelf ? t('form.ownEmail') : undefined}
          inputMode="email"
        />
      </Grid>
    </Section>
  );
}

function WorkFields({ form, workplace, employee }: Props): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const [role, scheduleId] = useWatch({ control: form.control, name: ['role', 'scheduleId'] });
  return (
    <Section title={t('form.work')}>
      <Grid minWidth={260} gap="xl">
        <SelectField
          form={form}
          name="role"
          label={t('field.role')}
          hint={role && t(`form.roleHint.${role}`)}
          options={ROLES.map(value => ({ value, label: t(`common:role.${value}`) }))}
        />
        <EmployeeField
          form={form}
          name="managerId"
          optional
          label={t('field.manager')}
          hint={t('form.managerHint')}
          emptyLabel={t('form.noManager')}
          filter={{ status: 'active', supervisors: true }}
          exceptId={employee?.id}
        />
        <SelectField
          form={form}
          name="locationId"
          label={t('common:term.location')}
          options={optionsAmong(workplace.locations, employee?.locationId)}
        />
        <SelectField
          form={form}
          name="scheduleId"
          label={t('common:term.schedule')}
          options={optionsAmong(workplace.schedules, employee?.scheduleId)}
        />
        {employee && employee.scheduleId !== scheduleId && (
          <DateTimeField
            form={form}
            name="scheduleFrom"
            mode="date"
            label={t('form.scheduleFrom')}
            hint={t('form.scheduleFromHint')}
          />
        )}
      </Grid>
    </Section>
  );
}

function ClockingFields({ form }: Props): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  return (
    <Section title={t('form.clocking')}>
      <SelectField
        form={form}
        name="verify"
        label={t('field.verify')}
        hint={t('form.verifyHint')}
        options={VERIFY_MODES.map(value => ({ value, label: t(`common:verifyMode.${value}`) }))}
      />
      <ToggleField
        form={form}
        name="fieldWorker"
        label={t('field.fieldWorker')}
        hint={t('form.fieldWorkerHint')}
      />
    </Section>
  );
}

export function EmployeeFields(props: Props): ReactElement {
  return (
    <>
      <PersonFields {...props} />
      <WorkFields {...props} />
      <ClockingFields {...props} />
      <PayFields form={props.form} employee={props.employee} />
    </>
  );
}
