import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { CodeBoxes, type CodeBoxesProps } from '../inputs/CodeBoxes';
import { type FieldProps, useField } from './useField';

type Props<Values extends FieldValues> = FieldProps<Values> &
  Pick<CodeBoxesProps, 'length' | 'pin' | 'autoFocus'>;

export function CodeField<Values extends FieldValues>({
  form,
  name,
  ...boxes
}: Props<Values>): ReactElement {
  const { value, keyboard, ...field } = useField<string, Values>(form, name);
  return (
    <CodeBoxes {...boxes} {...field} value={value ?? ''} onSubmit={keyboard.onSubmitEditing} />
  );
}
