import type { DateRangeFilter } from '@inkfield/core';
import { calendarDateField, createFormatField } from '@inkfield/core/schemas';
import { object, type StringSchema } from 'yup';
import { getDayEnd, getDayStart, isTimeZone } from './timeZones';

/** Reads an empty query parameter as absent. */
export function createQueryField(field: StringSchema): StringSchema {
  return field.transform((value: unknown) =>
    value === '' ? undefined : value,
  );
}

export const timeZoneField = createQueryField(
  createFormatField('a time zone name such as Europe/Paris', isTimeZone),
)
  // Chromium reports this name, and shows UTC, when it cannot read the system's zone.
  .transform((value: unknown) => (value === 'Etc/Unknown' ? undefined : value))
  .default('UTC');

export const dateRangeQuerySchema = object({
  startDate: createQueryField(calendarDateField),
  endDate: createQueryField(calendarDateField),
  timeZone: timeZoneField,
}).test(
  'order',
  ({ startDate, endDate }, { createError }) =>
    !(startDate && endDate && startDate > endDate) ||
    createError({
      path: 'endDate',
      message: 'The end date must not be before the start date.',
    }),
);

/** The half-open interval `startTime <= time < endTime`. */
export interface TimeRange {
  startTime: Date;
  endTime: Date;
}

/** An absent date defaults to the earliest or latest calendar date, so both bounds always exist. */
export function getTimeRange({
  startDate = '1000-01-01',
  endDate = '9999-12-31',
  timeZone = 'UTC',
}: DateRangeFilter): TimeRange {
  return {
    startTime: getDayStart(startDate, timeZone),
    endTime: getDayEnd(endDate, timeZone),
  };
}
