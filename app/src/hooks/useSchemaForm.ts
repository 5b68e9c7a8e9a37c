import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { AnyObjectSchema, InferType } from 'yup';
import { errorText } from '../i18n/error-text';
import { ApiError } from '../services/api/api-error';

export interface SchemaForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => void;
  /** Why the last attempt did not go through. */
  failure?: string;
  /** True from the press until the handler has finished, without waiting for a render. */
  isBusy: () => boolean;
  /** The fields on screen in their order, each with its text input if it has one. */
  fields: Map<string, { current: TextInput | null }>;
}

function refusedFields(error: unknown): [name: string, message: string][] {
  const errors = error instanceof ApiError ? error.errors : {};
  // yup writes `overrides[0].start` where a form writes `overrides.0.start`.
  return Object.entries(errors).map(([path, text]) => [path.replace(/\[(\d+)]/g, '.$1'), text]);
}

export function useSchemaForm<Schema extends AnyObjectSchema>(
  schema: Schema,
  defaultValues: DefaultValues<InferType<Schema>>,
  onSubmit: (values: InferType<Schema>) => unknown,
): SchemaForm<InferType<Schema>> {
  type Values = InferType<Schema>;
  const { t } = useTranslation();
  const form = useForm<Values>({
    defaultValues,
    resolver: yupResolver(schema) as Resolver<Values>,
  });
  const [fields] = useState<SchemaForm<Values>['fields']>(() => new Map());
  const [refusal, setRefusal] = useState<string>();
  const busy = useRef(false);
  // Only the server can tell that a code is taken, so its word stands until that field is edited.
  const refusedByServer = useRef(new Map<string, string>());
  const { subscribe, trigger, setError } = form;

  // After a failed attempt, one field's error may be mended by changing another.
  useEffect(() => {
    async function checkAgain(changed: string): Promise<void> {
      refusedByServer.current.delete(changed);
      await trigger();
      refusedByServer.current.forEach((message, name) =>
        setError(name as Path<Values>, { message }),
      );
    }
    return subscribe({
      formState: { values: true },
      callback({ name, isSubmitted }) {
        if (name && isSubmitted && !busy.current) void checkAgain(name);
      },
    });
  }, [subscribe, trigger, setError]);

  function report(error: unknown): void {
    const refused = refusedFields(error);
    const placed = refused.filter(([name]) => fields.has(name));
    refusedByServer.current = new Map(placed);
    placed.forEach(([name, message], index) =>
      form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 }),
    );
    const unplaced = refused.filter(([name]) => !fields.has(name)).map(([, message]) => message);
    setRefusal(refused.length === 0 ? errorText(error) : unplaced.join('\n'));
  }

  async function send(values: Values): Promise<void> {
    await onSubmit(values);
    form.reset(form.getValues(), { keepValues: true });
  }

  function submit(): void {
    if (busy.current) return;
    busy.current = true;
    setRefusal(undefined);
    refusedByServer.current.clear();
    void form
      .handleSubmit(send)()
      .catch(report)
      .finally(() => (busy.current = false));
  }

  const hasErrors = Object.keys(form.formState.errors).length > 0;
  const failure = refusal || (hasErrors ? t('form.checkFields') : undefined);
  return { ...form, submit, failure, fields, isBusy: () => busy.current };
}
