import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, useField } from '../forms/useField';
import { EmployeePicker, type EmployeePickerProps } from './EmployeePicker';

type Props<Values extends FieldValues> = FieldProps<Values> &
  Pick<EmployeePickerProps, 'emptyLabel' | 'filter' | 'exceptId'>;

export function EmployeeField<Values extends FieldValues>({
  form,
  name,
  ...picker
}: Props<Values>): ReactElement {
  const { value, onChange, error } = useField<string, Values>(form, name);
  return <EmployeePicker {...picker} {...{ value, onChange, error }} />;
}
