import { LRUCache } from 'lru-cache';
import { DAY_MS } from './time';

// Zones are resolved by Intl and never by PostgreSQL, which may lack the legacy
// names that browsers send, and reads an offset with the opposite sign.
const offsetFormatters = new LRUCache<string, Intl.DateTimeFormat>({
  max: 500,
  memoMethod: timeZone =>
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' }),
});

export function isTimeZone(timeZone: string): boolean {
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

/** Returns the first instant after `calendarDate` in `timeZone`. */
export function getDayEnd(calendarDate: string, timeZone: string): Date {
  return findDayStart(Date.parse(calendarDate) + DAY_MS, timeZone);
}

export function getZonedCalendarDate(time: Date, timeZone: string): string {
  const timeMs = time.getTime();
  return new Date(timeMs + getOffsetMs(timeMs, timeZone))
    .toISOString()
    .slice(0, 10);
}
