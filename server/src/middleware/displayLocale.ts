import type { DisplayLocale } from '@inkfield/core';
import { createFormatField } from '@inkfield/core/schemas';
import type { Request } from 'express';
import { object } from 'yup';
import { createQueryField, timeZoneField } from '../utils/dateRange';
import { parseInput } from './validation';

function isLanguageTag(text: string): boolean {
  try {
    Intl.getCanonicalLocales(text);
    return true;
  } catch {
    return false;
  }
}

export const localeField = createQueryField(
  createFormatField('a language tag such as en-GB', isLanguageTag),
);

export const displayLocaleSchema = object({
  locale: localeField,
  timeZone: timeZoneField,
});

/** Reads the query's `locale` and `timeZone`, which default to `Accept-Language` and `defaultTimeZone`. */
export function getDisplayLocale(
  request: Pick<Request, 'query' | 'acceptsLanguages'>,
  defaultTimeZone?: string | null,
): DisplayLocale & { timeZone: string } {
  const { locale, timeZone } = parseInput(displayLocaleSchema, {
    timeZone: defaultTimeZone,
    ...request.query,
  });
  return {
    locale: locale ?? request.acceptsLanguages().find(isLanguageTag),
    timeZone,
  };
}
