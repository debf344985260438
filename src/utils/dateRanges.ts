import {
  addCalendarDays,
  formatDateRange,
  getCalendarDate,
  isCalendarDate,
  type DateRange,
} from '@inkfield/core';

export const ALL_DATES: DateRange = {
  startDate: undefined,
  endDate: undefined,
};

export function listPresets(): { label: string; range: DateRange }[] {
  const today = getCalendarDate(new Date());
  return [
    { label: formatDateRange(ALL_DATES), range: ALL_DATES },
    ...[1, 7, 30, 90].map(dayCount => ({
      label: dayCount === 1 ? 'Today' : `Last ${dayCount} days`,
      range: {
        startDate: addCalendarDays(today, 1 - dayCount),
        endDate: today,
      },
    })),
  ];
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return (
    first.startDate === second.startDate && first.endDate === second.endDate
  );
}

/** Drops the dates that are malformed, as in an edited URL. */
export function parseDateRange({ startDate, endDate }: DateRange): DateRange {
  const parseDate = (text = ''): string | undefined =>
    isCalendarDate(text) ? text : undefined;
  return { startDate: parseDate(startDate), endDate: parseDate(endDate) };
}
