import { formatCalendarDate, type DisplayLocale } from './format';
import type { DateRangeFilter } from './types/response';

export type DateRange = Omit<DateRangeFilter, 'timeZone'>;

export function formatDateRange(
  { startDate, endDate }: DateRange,
  displayLocale?: DisplayLocale,
): string {
  const start = startDate && formatCalendarDate(startDate, displayLocale);
  const end = endDate && formatCalendarDate(endDate, displayLocale);
  if (start && end) {
    return start === end ? start : `${start} – ${end}`;
  }
  if (start) {
    return `From ${start}`;
  }
  return end ? `Until ${end}` : 'All dates';
}
