import { uuids } from '@paband/core/input/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Banner } from '../../../components/feedback/Banner';
import { Form } from '../../../components/forms/Form';
import { Page } from '../../../components/layout/Page';
import { EmployeesField } from '../../../components/people/EmployeesField';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useBadgeSheet } from './useBadgeSheet';

const sheetInput = object({ employeeIds: uuids });

export function PrintBadgesScreen(): ReactElement {
  const { t } = useTranslation('kiosk');
  const sheet = useBadgeSheet();
  const form = useSchemaForm(sheetInput, { employeeIds: [] }, ({ employeeIds }) =>
    sheet.save(employeeIds),
  );
  return (
    <Page>
      <Banner message={t('print.intro')} />
      <Form form={form} submitLabel={t('print.submit')} freeToLeave>
        <EmployeesField form={form} name="employeeIds" label={t('print.employees')} />
      </Form>
    </Page>
  );
}
