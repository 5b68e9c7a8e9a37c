import { useEffect, useRef } from 'react';
import { type FieldValues, type Path, useController } from 'react-hook-form';
import type { TextInput } from 'react-native';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { inWords } from '../../i18n/error-text';
import type { Labelled } from '../inputs/model';

export interface FieldProps<Values extends FieldValues> extends Omit<Labelled, 'error'> {
  form: SchemaForm<Values>;
  name: NoInfer<Path<Values>>;
}

interface Field<Value> {
  value: Value | null | undefined;
  onChange: (value: unknown) => void;
  error?: string;
  /** For a text input: focus on error, and Return to move on or submit. */
  keyboard: { ref: (input: TextInput | null) => void; onSubmitEditing: () => void };
}

export function useField<Value, Values extends FieldValues>(
  form: SchemaForm<Values>,
  name: Path<Values>,
): Field<Value> {
  const { control, fields, submit } = form;
  const { field, fieldState } = useController({ control, name });
  const input = useRef<TextInput>(null);

  useEffect(() => {
    fields.set(name, input);
    return () => void fields.delete(name);
  }, [fields, name]);

  function moveOn(): void {
    const inputs = [...fields.values()];
    const later = inputs.slice(inputs.indexOf(input) + 1);
    const next = later.find(({ current }) => current)?.current;
    if (next) next.focus();
    // Submitting would skip the pickers and switches still to come.
    else if (later.length > 0) input.current?.blur();
    else submit();
  }

  function ref(element: TextInput | null): void {
    input.current = element;
    field.ref(element);
  }

  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error && inWords(fieldState.error.message ?? 'invalid_value'),
    keyboard: { ref, onSubmitEditing: moveOn },
  };
}
