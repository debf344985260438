import { ValidationError } from 'yup';
import { isUuid } from '../identifiers';

export interface FieldType<Value> {
  description: string;
  matches: (value: unknown) => value is Value;
}

export const stringType: FieldType<string> = {
  description: 'a string',
  matches: value => typeof value === 'string',
};
export const numberType: FieldType<number> = {
  description: 'a number',
  matches: (value): value is number => Number.isFinite(value),
};
export const booleanType: FieldType<boolean> = {
  description: 'true or false',
  matches: value => typeof value === 'boolean',
};
export const stringListType: FieldType<string[]> = {
  description: 'an array of strings',
  matches: value => Array.isArray(value) && value.every(stringType.matches),
};
export const uuidType: FieldType<string> = {
  description: 'a UUID',
  matches: isUuid,
};

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export interface ItemShape<Item> {
  fieldTypes: { [Field in keyof Item]-?: FieldType<NonNullable<Item[Field]>> };
  requiredFields: readonly (keyof Item)[];
}

/**
 * Checks the field types of `items`, dropping unknown and null fields. Lists of questions and
 * answers are unbounded, and a yup schema per item would cost more than storing them does.
 */
export function parseItems<Item>(
  path: string,
  items: readonly unknown[],
  shape: ItemShape<Item>,
): Item[] {
  const fieldTypes = Object.entries<FieldType<unknown>>(shape.fieldTypes);
  const requiredFields: readonly PropertyKey[] = shape.requiredFields;
  const createError = (
    itemPath: string,
    description: string,
  ): ValidationError =>
    new ValidationError(
      `${path}${itemPath} must be ${description}.`,
      undefined,
      path + itemPath,
    );

  return items.map((item, index) => {
    if (!isRecord(item)) {
      throw createError(`[${index}]`, 'an object');
    }
    const parsedItem: Record<string, unknown> = {};
    for (const [field, { description, matches }] of fieldTypes) {
      const value = item[field] ?? undefined;
      if (matches(value)) {
        parsedItem[field] = value;
      } else if (value !== undefined || requiredFields.includes(field)) {
        throw createError(`[${index}].${field}`, description);
      }
    }
    return parsedItem as Item;
  });
}
