import { type Employee, getEmployee, updateEmployee } from '@paband/core/api/employees';
import { localDate } from '@paband/core/time/dates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/feedback/QueryView';
import { toast } from '../../components/feedback/toast';
import { Form } from '../../components/forms/Form';
import { Page } from '../../components/layout/Page';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { go } from '../../navigation/go';
import type { ScreenParams } from '../../navigation/model';
import { changesBetween, employeeForm, valuesOf } from './employee-form';
import { EmployeeFields } from './EmployeeFields';
import { useWorkplace, type Workplace } from './useWorkplace';

function EditEmployeeForm({
  employee,
  workplace,
}: {
  employee: Employee;
  workplace: Workplace;
}): ReactElement {
  const { t } = useTranslation();
  const update = useApiMutation(updateEmployee);
  const [opened] = useState(() => valuesOf(employee, localDate(Date.now())));
  const form = useSchemaForm(employeeForm, opened, async values => {
    await update.mutateAsync({ params: { id: employee.id }, body: changesBetween(opened, values) });
    toast.success(t('saved'));
    go.back();
  });
  return (
    <Form form={form}>
      <EmployeeFields form={form} workplace={workplace} employee={employee} />
    </Form>
  );
}

export function EditEmployeeScreen({ id }: ScreenParams['EditEmployee']): ReactElement {
  const stored = useApiQuery(getEmployee, { params: { id } });
  const choices = useWorkplace();
  return (
    <Page subtitle={stored.data?.name}>
      <QueryView query={stored}>
        {employee => (
          <QueryView query={choices}>
            {workplace => <EditEmployeeForm employee={employee} workplace={workplace} />}
          </QueryView>
        )}
      </QueryView>
    </Page>
  );
}
