import type { ScheduleEdit } from '@paband/core/api/schedules';
import { BREAK_DUE_AFTER_MIN, endsNextDay, spanMinutes } from '@paband/core/schedules/hours';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { NumberField } from '../../../components/forms/NumberField';
import { Toggle } from '../../../components/inputs/Toggle';
import { Grid } from '../../../components/layout/Grid';
import { Stack } from '../../../components/layout/Stack';
import type { SchemaForm } from '../../../hooks/useSchemaForm';

interface Props {
  form: SchemaForm<ScheduleEdit>;
  /** Empty for the usual hours. */
  at: '' | `overrides.${number}.`;
}

export function HoursFields({ form, at }: Props): ReactElement {
  const { t } = useTranslation('schedules');
  const [start, end, gap, breakMin = 0] = useWatch({
    control: form.control,
    name: [`${at}start`, `${at}end`, `${at}gap`, `${at}breakMin`],
  });
  const [breakBeforeSplit, setBreakBeforeSplit] = useState(breakMin);
  const hours = start && end ? { start, end, breakMin } : null;

  function split(on: boolean): void {
    if (on) setBreakBeforeSplit(breakMin);
    form.setValue(`${at}gap`, on ? { start: '', end: '' } : null, { shouldDirty: true });
    form.setValue(`${at}breakMin`, on ? 0 : breakBeforeSplit, { shouldDirty: true });
  }

  function endHint(): string | undefined {
    if (!hours || !endsNextDay(hours)) return undefined;
    return t(start === end ? 'form.fullDay' : 'form.nextDay');
  }

  function breakHint(): string {
    if (gap) return t('form.breakWithGap');
    return t(
      hours && spanMinutes(hours) <= BREAK_DUE_AFTER_MIN ? 'form.breakShortDay' : 'form.breakHint',
    );
  }

  return (
    <Stack>
      <Grid minWidth={130}>
        <DateTimeField form={form} name={`${at}start`} mode="time" label={t('form.start')} />
        <DateTimeField
          form={form}
          name={`${at}end`}
          mode="time"
          label={t('form.end')}
          hint={endHint()}
        />
      </Grid>
      <Toggle label={t('form.split')} hint={t('form.splitHint')} value={!!gap} onChange={split} />
      {gap && (
        <Grid minWidth={130}>
          <DateTimeField
            form={form}
            name={`${at}gap.start`}
            mode="time"
            label={t('form.gapStart')}
          />
          <DateTimeField form={form} name={`${at}gap.end`} mode="time" label={t('form.gapEnd')} />
        </Grid>
      )}
      <NumberField
        form={form}
        name={`${at}breakMin`}
        label={t('form.break')}
        unit={t('form.minutes')}
        hint={breakHint()}
      />
    </Stack>
  );
}
