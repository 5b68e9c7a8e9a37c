import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, useField } from '../forms/useField';
import { EmployeesPicker } from './EmployeesPicker';

export function EmployeesField<Values extends FieldValues>({
  form,
  name,
  ...picker
}: FieldProps<Values>): ReactElement {
  const { value, onChange, error } = useField<string[], Values>(form, name);
  return <EmployeesPicker {...picker} value={value ?? []} onChange={onChange} error={error} />;
}
