import type { ScheduleEdit } from '@paband/core/api/schedules';
import { bareHours, MONDAY_FIRST } from '@paband/core/schedules/hours';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { useField } from '../../../components/forms/useField';
import { ChoiceChips } from '../../../components/inputs/ChoiceChips';
import type { Option } from '../../../components/inputs/model';
import { Text } from '../../../components/texts/Text';
import type { SchemaForm } from '../../../hooks/useSchemaForm';
import { formatWeekday } from '../../../i18n/format';
import { HoursFields } from './HoursFields';

function optionsFor(weekdays: readonly number[]): Option<number>[] {
  return MONDAY_FIRST.filter(day => weekdays.includes(day)).map(value => ({
    value,
    label: formatWeekday(value),
  }));
}

/** The working days, and the hours of those that differ from the usual. */
export function WeekdayFields({ form }: { form: SchemaForm<ScheduleEdit> }): ReactElement {
  const { t } = useTranslation('schedules');
  const { value, onChange, error } = useField<number[], ScheduleEdit>(form, 'weekdays');
  const { fields, replace } = useFieldArray({ control: form.control, name: 'overrides' });
  const working = value ?? [];
  const different = fields.map(field => field.weekday);

  function setDifferent(weekdays: number[]): void {
    const { overrides, ...usual } = form.getValues();
    replace(
      MONDAY_FIRST.filter(weekday => weekdays.includes(weekday)).map(
        weekday =>
          overrides?.find(one => one.weekday === weekday) ?? { weekday, ...bareHours(usual) },
      ),
    );
  }

  function setWorking(weekdays: number[]): void {
    const kept = different.filter(weekday => weekdays.includes(weekday));
    if (kept.length < different.length) setDifferent(kept);
    onChange(weekdays);
  }

  return (
    <>
      <ChoiceChips
        multiple
        label={t('form.weekdays')}
        options={optionsFor(MONDAY_FIRST)}
        value={working}
        onChange={setWorking}
        error={error}
      />
      {working.length > 0 && (
        <ChoiceChips
          multiple
          label={t('form.different')}
          hint={t('form.differentHint')}
          options={optionsFor(working)}
          value={different}
          onChange={setDifferent}
        />
      )}
      {fields.map(({ id, weekday }, i) => (
        <View key={id} role="group" aria-label={formatWeekday(weekday, 'long')}>
          <Card quiet padding="md">
            <Text variant="heading" heading={2}>
              {formatWeekday(weekday, 'long')}
            </Text>
            <HoursFields form={form} at={`overrides.${i}.`} />
          </Card>
        </View>
      ))}
    </>
  );
}
