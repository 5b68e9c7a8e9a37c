import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DateTimeBox } from '../inputs/DateTimeBox';
import type { DateTimeProps } from '../inputs/model';
import { type FieldProps, useField } from './useField';

type Props<Values extends FieldValues> = FieldProps<Values> &
  Pick<DateTimeProps, 'mode' | 'min' | 'max'>;

export function DateTimeField<Values extends FieldValues>({
  form,
  name,
  ...box
}: Props<Values>): ReactElement {
  const { value, onChange, error } = useField<string, Values>(form, name);
  return <DateTimeBox {...box} {...{ value, onChange, error }} />;
}
