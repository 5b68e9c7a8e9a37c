import { createGroupAssignment, groupAssignmentInput } from '@paband/core/api/assignments';
import { getEmployee } from '@paband/core/api/employees';
import type { Schedule } from '@paband/core/api/schedules';
import { rotationPresets } from '@paband/core/schedules/rotations';
import { localDate } from '@paband/core/time/dates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AnyObject, array } from 'yup';
import { QueryView } from '../../../components/feedback/QueryView';
import { toast } from '../../../components/feedback/toast';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { Form } from '../../../components/forms/Form';
import { SelectField } from '../../../components/forms/SelectField';
import { Segmented } from '../../../components/inputs/Segmented';
import { Grid } from '../../../components/layout/Grid';
import { Page } from '../../../components/layout/Page';
import { EmployeesField } from '../../../components/people/EmployeesField';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { go } from '../../../navigation/go';
import type { ScreenParams } from '../../../navigation/model';
import { NoSchedules } from '../plans/NoSchedules';
import { SideBySide } from '../SideBySide';
import { useSchedules } from '../useSchedules';
import { AssignOutlook } from './AssignOutlook';
import { RotationBuilder } from './RotationBuilder';

type Params = NonNullable<ScreenParams['Assign']>;

const PATTERNS = ['schedule', 'rotation'] as const;

const schema = groupAssignmentInput
  // The ids come from the server, and checking thousands of them at each change would stall the form.
  .shape({ employeeIds: array<AnyObject, string>().min(1).required() })
  // The server takes a missing date for today; a person who cleared the field meant to type another.
  .test(
    'from',
    (values, { createError }) =>
      !!values.from || createError({ path: 'from', message: 'required' }),
  );

function AssignForm({
  employeeId,
  scheduleId,
  from,
  schedules,
}: Params & { schedules: Schedule[] }): ReactElement {
  const { t } = useTranslation(['schedules', 'common']);
  const assign = useApiMutation(createGroupAssignment);
  const active = schedules.filter(schedule => !schedule.archived);
  const form = useSchemaForm(
    schema,
    {
      employeeIds: employeeId ? [employeeId] : [],
      scheduleId: scheduleId ?? null,
      rotation: null,
      everyDay: false,
      from: from ?? localDate(Date.now()),
      to: null,
    },
    async body => {
      await assign.mutateAsync({ body });
      toast.success(t('assign.done', { count: body.employeeIds.length }));
      go.back();
    },
  );
  const [pattern, setPattern] = useState<(typeof PATTERNS)[number]>('schedule');
  const [lastChosen, setLastChosen] = useState<string>();

  function choosePattern(next: typeof pattern): void {
    if (next === pattern) return;
    const chosen = form.getValues('scheduleId') ?? lastChosen;
    const presets = next === 'rotation' ? rotationPresets(active, chosen) : [];
    const preset =
      presets.find(({ rotation }) => rotation.some(step => step.scheduleId === chosen)) ??
      presets[0];
    setLastChosen(chosen);
    form.setValue('rotation', preset?.rotation ?? null);
    form.setValue('everyDay', preset?.everyDay ?? false);
    form.setValue('scheduleId', preset ? null : (chosen ?? null));
    setPattern(next);
  }

  return (
    <SideBySide aside={<AssignOutlook form={form} schedules={schedules} />}>
      {inlineAside => (
        <Form form={form} submitLabel={t('assign.submit')}>
          <Segmented
            label={t('assign.pattern')}
            options={PATTERNS.map(value => ({ value, label: t(`assign.${value}`) }))}
            value={pattern}
            onChange={choosePattern}
          />
          {pattern === 'rotation' ? (
            <RotationBuilder
              form={form}
              schedules={active}
              presets={rotationPresets(active, lastChosen)}
            />
          ) : (
            <SelectField
              form={form}
              name="scheduleId"
              label={t('common:term.schedule')}
              options={active.map(({ id, name }) => ({ value: id, label: name }))}
            />
          )}
          <Grid minWidth={180}>
            <DateTimeField form={form} name="from" mode="date" label={t('firstDay')} />
            <DateTimeField
              form={form}
              name="to"
              mode="date"
              optional
              label={t('lastDay')}
              hint={t('assign.lastDayHint')}
            />
          </Grid>
          {inlineAside}
          {!employeeId && <EmployeesField form={form} name="employeeIds" label={t('assign.who')} />}
        </Form>
      )}
    </SideBySide>
  );
}

export function AssignScreen(params: Params): ReactElement {
  const { employeeId: id = '' } = params;
  const employee = useApiQuery(getEmployee, { params: { id } }, { enabled: id !== '' });
  return (
    <Page width="full" subtitle={employee.data?.name}>
      <QueryView query={useSchedules()}>
        {({ items }) =>
          items.some(schedule => !schedule.archived) ? (
            <AssignForm {...params} schedules={items} />
          ) : (
            <NoSchedules />
          )
        }
      </QueryView>
    </Page>
  );
}
