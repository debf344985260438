import { isRecord } from '@inkfield/core/schemas';
import type { AnyObjectSchema, InferType } from 'yup';
import { createFieldError } from '../errors';

/** Returns the fields of a request body or query that `schema` declares. A null field is absent. */
export function parseInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  if (!isRecord(input)) {
    throw createFieldError('body', 'The request body must be a JSON object.');
  }
  const fields = Object.keys(schema.fields).map(name => [
    name,
    input[name] ?? undefined,
  ]);
  return schema.validateSync(Object.fromEntries(fields), {
    abortEarly: false,
    disableStackTrace: true,
  });
}
