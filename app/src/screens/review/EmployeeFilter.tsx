import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmployeePicker } from '../../components/people/EmployeePicker';
import { go } from '../../navigation/go';

/** Keeps its choice in the address. Leavers can be chosen too, since their punches remain. */
export function EmployeeFilter({ value }: { value: string | undefined }): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  return (
    <EmployeePicker
      hideLabel
      label={t('common:term.employee')}
      emptyLabel={t('everyone')}
      filter={{}}
      value={value}
      onChange={id => go.setParams({ employeeId: id ?? undefined })}
    />
  );
}
