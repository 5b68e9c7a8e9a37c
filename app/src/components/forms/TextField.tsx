import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextBox, type TextBoxProps } from '../inputs/TextBox';
import { type FieldProps, useField } from './useField';

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<TextBoxProps, 'value' | 'onChange' | 'error' | 'ref'>;

export function TextField<Values extends FieldValues>({
  form,
  name,
  ...box
}: TextFieldProps<Values>): ReactElement {
  const { value, keyboard, ...field } = useField<string, Values>(form, name);
  const exact = box.inputMode && ({ autoCapitalize: 'none', autoCorrect: false } as const);
  return (
    <TextBox
      blurOnSubmit={false}
      {...exact}
      {...keyboard}
      {...box}
      {...field}
      value={value ?? ''}
    />
  );
}
