import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChoiceChips, type ChoiceChipsProps } from '../inputs/ChoiceChips';
import { type FieldProps, useField } from './useField';

type Choice = string | number | boolean;
type Props<Values extends FieldValues> = FieldProps<Values> &
  Pick<ChoiceChipsProps<Choice>, 'options' | 'multiple'>;

/** Holds one value, or an array of them when `multiple`. */
export function ChoiceField<Values extends FieldValues>({
  form,
  name,
  ...chips
}: Props<Values>): ReactElement {
  const { value, onChange, error } = useField<Choice | Choice[], Values>(form, name);
  return (
    <ChoiceChips
      {...chips}
      value={[value ?? []].flat()}
      onChange={chosen => onChange(chips.multiple ? chosen : chosen[0])}
      error={error}
    />
  );
}
