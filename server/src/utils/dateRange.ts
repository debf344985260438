import type { DateRangeFilter } from '@inkfield/core';
import { calendarDateField, createFormatField } from '@inkfield/core/schemas';
import { LRUCache } from 'lru-cache';
import { object, type StringSchema } from 'yup';
import { DAY_MS } from './time';

// Zones are resolved by Intl and never by PostgreSQL, which may lack the legacy
// names that browsers send, and reads an offset with the opposite sign.
const offsetFormatters = new LRUCache<string, Intl.DateTimeFormat>({
  max: 500,
  memoMethod: timeZone =>
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' }),
});

function isTimeZone(timeZone: string): boolean {
  try {
    offsetFormatters.memo(timeZone);
    return true;
  } catch (error) {
    if (error instanceof RangeError) {
      return false;
    }
    throw error;
  }
}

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

export function getOffsetMs(timeMs: number, timeZone: string): number {
  const [, sign, hours = 0, minutes = 0, seconds = 0] =
    /GMT([+-])(\d\d):(\d\d)(?::(\d\d))?/.exec(
      offsetFormatters.memo(timeZone).format(timeMs),
    ) ?? [];
  const offsetSec =
    (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds);
  return (sign === '-' ? -offsetSec : offsetSec) * 1000;
}

/** A daylight-saving change can skip or repeat midnight, so the offsets on both sides are tried. */
function findDayStart(wallClockMs: number, timeZone: string): Date {
  const candidates = [wallClockMs - DAY_MS, wallClockMs + DAY_MS]
    .map(sampleMs => wallClockMs - getOffsetMs(sampleMs, timeZone))
    .filter(timeMs => timeMs + getOffsetMs(timeMs, timeZone) >= wallClockMs);
  return new Date(Math.min(...candidates));
}

/** Returns the first instant of `calendarDate` in `timeZone`. */
export function getDayStart(calendarDate: string, timeZone: string): Date {
  return findDayStart(Date.parse(calendarDate), timeZone);
}

export function getZonedCalendarDate(time: Date, timeZone: string): string {
  const timeMs = time.getTime();
  return new Date(timeMs + getOffsetMs(timeMs, timeZone))
    .toISOString()
    .slice(0, 10);
}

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
    endTime: findDayStart(Date.parse(endDate) + DAY_MS, timeZone),
  };
}
