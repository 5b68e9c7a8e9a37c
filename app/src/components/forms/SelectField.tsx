import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { SelectProps } from '../inputs/model';
import { Select } from '../inputs/Select';
import { type FieldProps, useField } from './useField';

type Props<Values extends FieldValues> = FieldProps<Values> &
  Pick<SelectProps<string>, 'options' | 'emptyLabel'>;

export function SelectField<Values extends FieldValues>({
  form,
  name,
  ...select
}: Props<Values>): ReactElement {
  const { value, onChange, error } = useField<string, Values>(form, name);
  return <Select {...select} {...{ value, onChange, error }} />;
}
