import { oppositeOf } from '@paband/core/attendance/sequence';
import { localDate, toIso, toIsoOrNull } from '@paband/core/time/dates';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { inWords } from '../../i18n/error-text';
import { formatDay } from '../../i18n/format';
import { DateTimeField } from '../forms/DateTimeField';
import { Form } from '../forms/Form';
import { TextField } from '../forms/TextField';
import { DateTimeBox } from '../inputs/DateTimeBox';
import { Grid } from '../layout/Grid';
import {
  type Aim,
  type Amendment,
  amendmentSchema,
  dateMeant,
  instantsMeant,
  suggestedTimes,
  takesEnd,
} from './amendment-form';

interface Props extends PropsWithChildren {
  aim: Aim;
  submitLabel: string;
  onSubmit: (amendment: Amendment) => Promise<unknown>;
}

/** The time and reason of a punch that an employee asks for, or a manager enters. */
export function AmendmentForm({ aim, submitLabel, onSubmit, children }: Props): ReactElement {
  const { t } = useTranslation(['timesheet', 'common']);
  const { date, time, until } = suggestedTimes(aim);
  const form = useSchemaForm(amendmentSchema(aim), { date, time, until, reason: '' }, values => {
    const meant = instantsMeant(aim, values);
    return onSubmit({
      type: aim.type,
      at: toIso(meant.at!),
      until: toIsoOrNull(meant.until),
      reason: values.reason,
      replacesPunchId: aim.replaced?.id ?? null,
    });
  });
  const typed = useWatch({ control: form.control });
  const dateFault = form.formState.errors.date?.message;
  const end = instantsMeant(aim, typed).until;

  const { setValue } = form;
  useEffect(() => {
    setValue('date', date);
    setValue('time', time);
    setValue('until', until);
  }, [setValue, date, time, until]);

  function pickDate(picked: string | null): void {
    setValue('date', picked, { shouldDirty: true });
    if (form.formState.isSubmitted) void form.trigger();
  }

  return (
    <Form form={form} submitLabel={submitLabel}>
      {children}
      <Grid minWidth={150}>
        <DateTimeField form={form} name="time" mode="time" label={t('common:term.time')} />
        <DateTimeBox
          mode="date"
          label={t('common:term.date')}
          value={dateMeant(aim, typed)}
          onChange={pickDate}
          error={dateFault && inWords(dateFault)}
        />
      </Grid>
      {takesEnd(aim) && (
        <DateTimeField
          optional
          form={form}
          name="until"
          mode="time"
          label={t('form.until', { type: t(`common:punchType.${oppositeOf(aim.type)}`) })}
          hint={end === null ? undefined : formatDay(localDate(end))}
        />
      )}
      {/* Mounted again with the field above, so that it stays the last and Return submits. */}
      <TextField
        key={String(takesEnd(aim))}
        form={form}
        name="reason"
        label={t('common:form.reason')}
      />
    </Form>
  );
}
