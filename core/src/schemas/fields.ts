import {
  boolean,
  mixed,
  number,
  string,
  type Schema,
  type StringSchema,
} from 'yup';
import { isCalendarDate } from '../calendarDate';
import { isUuid } from '../identifiers';
import { normalizeText, validateTextLength } from '../text';

/** Makes a value of another JSON type an error. Unlike `strict()`, it keeps our own transforms. */
function disableCoercion<Field extends Schema>(field: Field): Field {
  field.spec.coerce = false;
  return field;
}

export const stringField = disableCoercion(string()).typeError(
  '${path} must be a string.',
);

export const booleanField = disableCoercion(boolean()).typeError(
  '${path} must be true or false.',
);

const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;

export const versionField = disableCoercion(number())
  .typeError('${path} must be a number.')
  .integer()
  .min(1)
  .max(MAX_POSTGRES_INTEGER)
  .required();

/** Text typed by a user: normalized, with null read as absent. */
export function createTextField(maxLength: number): StringSchema {
  return stringField
    .transform((value: unknown) =>
      typeof value === 'string' ? normalizeText(value) : (value ?? undefined),
    )
    .test('maxLength', (value, { createError }) => {
      const message = validateTextLength(value, maxLength);
      return message === null || createError({ message });
    });
}

export function createFormatField(
  description: string,
  isValid: (value: string) => boolean,
): StringSchema {
  return stringField.test(
    'format',
    `\${path} must be ${description}.`,
    value => value === undefined || isValid(value),
  );
}

export const uuidField = createFormatField('a UUID', isUuid).transform(
  (value: unknown) => (typeof value === 'string' ? value.toLowerCase() : value),
);

export const calendarDateField = createFormatField(
  'a date written YYYY-MM-DD',
  isCalendarDate,
);

export const timestampField = createFormatField(
  'an ISO 8601 time with a zone',
  value =>
    /^.{10}T\d\d:\d\d(?::\d\d(?:\.\d{1,9})?)?(?:Z|[+-]\d\d:\d\d)$/.test(
      value,
    ) &&
    isCalendarDate(value.slice(0, 10)) &&
    new Date(value).getUTCFullYear() <= 9999,
);

/** An array whose items the caller parses with `parseItems`. */
export const listField = mixed((value): value is unknown[] =>
  Array.isArray(value),
)
  .typeError('${path} must be an array.')
  .required();
