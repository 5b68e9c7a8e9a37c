import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Toggle, type ToggleProps } from '../inputs/Toggle';
import { type FieldProps, useField } from './useField';

type Props<Values extends FieldValues> = FieldProps<Values> &
  Pick<ToggleProps, 'kind' | 'disabled'>;

export function ToggleField<Values extends FieldValues>({
  form,
  name,
  ...toggle
}: Props<Values>): ReactElement {
  const { value, onChange, error } = useField<boolean, Values>(form, name);
  return <Toggle {...toggle} value={!!value} onChange={onChange} error={error} />;
}
