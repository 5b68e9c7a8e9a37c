import { type Employee, getEmployee } from '@paband/core/api/employees';
import { spacedCnic, spacedMobile } from '@paband/core/input/spacing';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Section } from '../../components/layout/Section';
import { KeyValue } from '../../components/lists/KeyValue';
import { useApiQuery } from '../../hooks/useApiQuery';
import { formatDate, formatMoney, formatMonth } from '../../i18n/format';
import { StatusChips } from './StatusChips';
import { nameAmong, useWorkplace } from './useWorkplace';

export function EmployeeDetails({ employee }: { employee: Employee }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const {
    cnic,
    managerId,
    monthlySalaryPaisa,
    comingSalaries = [],
    joinedOn,
    leftOn,
    trackedFrom,
  } = employee;
  const workplace = useWorkplace().data;
  const manager = useApiQuery(
    getEmployee,
    { params: { id: managerId ?? '' } },
    { enabled: !!managerId },
  );
  const facts: (readonly [label: string, value: ReactNode])[] = [
    [t('field.cnic'), cnic && spacedCnic(cnic)],
    [t('field.phone'), spacedMobile(employee.phone)],
    [t('field.email'), employee.email],
    [t('field.role'), t(`common:role.${employee.role}`)],
    [t('field.manager'), manager.data?.name],
    [t('common:term.location'), nameAmong(workplace?.locations, employee.locationId)],
    [t('common:term.schedule'), nameAmong(workplace?.schedules, employee.scheduleId)],
    [t('field.verify'), t(`common:verifyMode.${employee.verify}`)],
    [t('field.fieldWorker'), t(employee.fieldWorker ? 'common:yes' : 'common:no')],
    [t('field.salary'), monthlySalaryPaisa !== undefined && formatMoney(monthlySalaryPaisa)],
    ...comingSalaries.map(
      ({ fromMonth, paisa }) =>
        [t('detail.salaryFrom', { month: formatMonth(fromMonth) }), formatMoney(paisa)] as const,
    ),
    [t('field.joinedOn'), joinedOn && formatDate(joinedOn)],
    [t('field.trackedFrom'), trackedFrom ? formatDate(trackedFrom) : t('detail.notTracked')],
    [t('field.leftOn'), leftOn && formatDate(leftOn)],
  ];
  return (
    <Section title={t('detail.details')}>
      <Card>
        <StatusChips employee={employee} />
        {facts.map(
          ([label, value]) => !!value && <KeyValue key={label} label={label} value={value} />,
        )}
      </Card>
    </Section>
  );
}
