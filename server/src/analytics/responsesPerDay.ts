import { addCalendarDays, type DayCount } from '@inkfield/core';
import { DAY_MS } from '../utils/time';
import { getDayStart, getZonedCalendarDate } from '../utils/timeZones';
import { getMatchSource, getTimeCondition, type AnalyticsScope } from './scope';

/** Bounds the empty days that a date range adds on each side of its responses. */
const MAX_PADDING_MS = 366 * DAY_MS;

function getResponseSource(scope: AnalyticsScope): string {
  return `FROM responses
    WHERE "templateId" = $templateId AND status = 'submitted' AND ${getTimeCondition(scope)}`;
}

/** Returns the days of the date range up to today; an open end stops at the outermost response. */
async function listDates(scope: AnalyticsScope, now: Date): Promise<string[]> {
  const [extent] = await scope.queryRows<{
    min: Date | null;
    max: Date | null;
  }>(
    `SELECT min("submittedAt"), max("submittedAt") ${getResponseSource(scope)}`,
  );
  if (!extent?.min || !extent.max) {
    return [];
  }
  const { startDate, endDate, timeZone = 'UTC' } = scope.filter;
  const getDateMs = (time: Date): number =>
    Date.parse(getZonedCalendarDate(time, timeZone));
  const firstMs = getDateMs(extent.min);
  const lastMs = getDateMs(extent.max);
  const startMs = startDate
    ? Math.max(Date.parse(startDate), firstMs - MAX_PADDING_MS)
    : firstMs;
  const endMs = endDate
    ? Math.min(
        Date.parse(endDate),
        lastMs + MAX_PADDING_MS,
        Math.max(lastMs, getDateMs(now)),
      )
    : lastMs;
  const firstDate = getZonedCalendarDate(new Date(startMs), 'UTC');
  return Array.from({ length: (endMs - startMs) / DAY_MS + 1 }, (_, index) =>
    addCalendarDays(firstDate, index),
  );
}

/** Counts responses per calendar day in the filter's time zone, including days with none. */
export async function countResponsesPerDay(
  scope: AnalyticsScope,
  now: Date,
): Promise<DayCount[]> {
  const { timeZone = 'UTC' } = scope.filter;
  const dates = await listDates(scope, now);
  const source = scope.answerCondition
    ? getMatchSource(scope)
    : getResponseSource(scope);
  const rows = await scope.queryRows<{ dateIndex: number; count: number }>(
    `SELECT width_bucket("submittedAt", $dayStarts::timestamptz[]) - 1 AS "dateIndex", count(*)::integer
     ${source} GROUP BY 1`,
    { dayStarts: dates.map(date => getDayStart(date, timeZone).toISOString()) },
  );
  const countsByIndex = new Map(rows.map(row => [row.dateIndex, row.count]));
  return dates.map((date, index) => ({
    date,
    responseCount: countsByIndex.get(index) ?? 0,
  }));
}
