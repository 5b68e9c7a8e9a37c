import { parseNumber, parseRupees } from '@paband/core/input/digits';
import { PAISA_PER_RUPEE } from '@paband/core/payroll/money';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { SPACE } from '../../themes/theme';
import { TextBox } from '../inputs/TextBox';
import { Text } from '../texts/Text';
import type { TextFieldProps } from './TextField';
import { useField } from './useField';

const KEYPADS = {
  whole: 'number-pad',
  rupees: 'number-pad',
  decimal: 'decimal-pad',
  signed: Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation',
} as const;

type Props<Values extends FieldValues> = TextFieldProps<Values> & {
  /** With `rupees` the user types rupees and the form holds paisa. */
  kind?: keyof typeof KEYPADS;
  unit?: string;
};

export function NumberField<Values extends FieldValues>({
  form,
  name,
  kind = 'whole',
  unit,
  ...box
}: Props<Values>): ReactElement {
  const { value, onChange, error, keyboard } = useField<number | '', Values>(form, name);
  const [typed, setTyped] = useState<{ text: string; meaning: number | '' }>();
  const [parse, scale] = kind === 'rupees' ? [parseRupees, PAISA_PER_RUPEE] : [parseNumber, 1];
  const held = typeof value === 'number' && Number.isFinite(value) ? String(value / scale) : '';

  function change(text: string): void {
    const meaning = text.trim() === '' ? '' : parse(text);
    setTyped({ text, meaning });
    onChange(meaning);
  }

  return (
    <TextBox
      keyboardType={KEYPADS[kind]}
      blurOnSubmit={false}
      trailing={
        !!unit && (
          <Text color="muted" style={{ marginHorizontal: SPACE.md }}>
            {unit}
          </Text>
        )
      }
      {...keyboard}
      {...box}
      // What was typed stays as it is until something else sets the value.
      value={typed && Object.is(typed.meaning, value) ? typed.text : held}
      onChange={change}
      error={error}
    />
  );
}
