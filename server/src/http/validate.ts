import { isMessageCode, type MessageCode } from '@paband/core/messages/catalog';
import { isPlainObject, omitBy } from 'es-toolkit';
import { ObjectSchema, Schema, ValidationError, type AnySchema, type InferType } from 'yup';
import { Problem } from './problem';

const OPTIONS = { abortEarly: false, stripUnknown: true, disableStackTrace: true };

function errorsByField(failure: ValidationError): Record<string, MessageCode> {
  const errors: Record<string, MessageCode> = {};
  for (const { path, message } of failure.inner) {
    errors[path || 'body'] ??= isMessageCode(message) ? message : 'invalid_value';
  }
  return errors;
}

/** Many clients write null for a field that they mean to leave out. */
function withoutIdleNulls(schema: AnySchema, input: unknown): unknown {
  if (!(schema instanceof ObjectSchema) || !isPlainObject(input)) return input;
  return omitBy(input, (value, name) => {
    const field: unknown = value === null && schema.fields[String(name)];
    return field instanceof Schema && !field.describe().nullable;
  });
}

/** The input in its stored form, or a 422 that names each bad field. */
export function validated<S extends AnySchema>(schema: S, input: unknown): InferType<S> {
  try {
    return schema.validateSync(withoutIdleNulls(schema, input), OPTIONS) as unknown;
  } catch (error) {
    // yup throws a TypeError instead for a value that it cannot even turn into text.
    const errors = ValidationError.isError(error) ? errorsByField(error) : undefined;
    throw new Problem(422, 'invalid_input', { errors: errors ?? { body: 'invalid_value' } });
  }
}
