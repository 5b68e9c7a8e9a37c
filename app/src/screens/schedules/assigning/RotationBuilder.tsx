import type { GroupAssignmentInput } from '@paband/core/api/assignments';
import type { Schedule } from '@paband/core/api/schedules';
import type { RotationStep } from '@paband/core/schedules/model';
import { MAX_ROTATION_STEPS, type RotationPreset } from '@paband/core/schedules/rotations';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { NumberField } from '../../../components/forms/NumberField';
import { SelectField } from '../../../components/forms/SelectField';
import { ToggleField } from '../../../components/forms/ToggleField';
import { ChoiceChips } from '../../../components/inputs/ChoiceChips';
import { FieldError } from '../../../components/inputs/FieldError';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/texts/Text';
import type { SchemaForm } from '../../../hooks/useSchemaForm';
import { inWords } from '../../../i18n/error-text';

const FEWEST_STEPS = 2;
const DAYS_COLUMN = { width: 84 };

interface Props {
  form: SchemaForm<GroupAssignmentInput>;
  schedules: readonly Schedule[];
  presets: readonly RotationPreset[];
}

function sameSteps(a: readonly RotationStep[], b: readonly RotationStep[]): boolean {
  return (
    a.length === b.length &&
    a.every((step, i) => step.scheduleId === b[i]?.scheduleId && step.days === b[i].days)
  );
}

export function RotationBuilder({ form, schedules, presets }: Props): ReactElement {
  const { t } = useTranslation('schedules');
  const { control } = form;
  const { fields, append, move, remove, replace } = useFieldArray({ control, name: 'rotation' });
  const steps = useWatch({ control, name: 'rotation' }) ?? [];
  const { errors } = useFormState({ control, name: 'rotation' });
  const fault = errors.rotation?.root?.message ?? errors.rotation?.message;
  const cycle = steps.reduce((days, step) => days + (Number(step.days) || 0), 0);

  function applyPreset([key]: string[]): void {
    const preset = presets.find(one => one.key === key);
    if (!preset) return;
    replace(preset.rotation);
    form.setValue('everyDay', preset.everyDay);
  }

  return (
    <Stack>
      <ChoiceChips
        label={t('rotation.presets')}
        options={presets.map(({ key }) => ({ value: key, label: t(`rotation.${key}`) }))}
        value={presets.filter(preset => sameSteps(preset.rotation, steps)).map(({ key }) => key)}
        onChange={applyPreset}
      />
      {fields.map((field, i) => (
        <Row
          key={field.id}
          align="start"
          role="group"
          aria-label={t('rotation.step', { number: i + 1 })}
        >
          <Stack grow>
            <SelectField
              form={form}
              name={`rotation.${i}.scheduleId`}
              label={t('rotation.step', { number: i + 1 })}
              emptyLabel={t('assign.off')}
              options={schedules.map(({ id, name }) => ({ value: id, label: name }))}
            />
          </Stack>
          <Stack style={DAYS_COLUMN}>
            <NumberField form={form} name={`rotation.${i}.days`} label={t('rotation.days')} />
          </Stack>
          {fields.length > FEWEST_STEPS && (
            <Stack style={{ alignSelf: 'flex-end' }}>
              <IconButton
                icon={X}
                color="muted"
                label={t('rotation.remove', { number: i + 1 })}
                onPress={() => remove(i)}
              />
            </Stack>
          )}
        </Row>
      ))}
      <FieldError error={fault && inWords(fault)} />
      <Text color="muted">{t('rotation.cycle', { days: cycle })}</Text>
      <Row wrap>
        {fields.length < MAX_ROTATION_STEPS && (
          <Button
            compact
            variant="secondary"
            icon={Plus}
            label={t('rotation.add')}
            onPress={() => append({ scheduleId: null, days: 1 }, { shouldFocus: false })}
          />
        )}
        <Button
          compact
          variant="secondary"
          icon={RotateCw}
          label={t('rotation.turn')}
          onPress={() => move(0, fields.length - 1)}
        />
      </Row>
      <ToggleField
        form={form}
        name="everyDay"
        label={t('rotation.everyDay')}
        hint={t('rotation.everyDayHint')}
      />
    </Stack>
  );
}
