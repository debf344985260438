/** Returns whether `text` is an existing date written `YYYY-MM-DD`, in the years 1000 to 9999. */
export function isCalendarDate(text: string): boolean {
  if (!/^[1-9]\d{3}-\d{2}-\d{2}$/.test(text)) {
    return false;
  }
  const date = new Date(text);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(text);
}

/** Returns the calendar date of `date` in the device's time zone. */
export function getCalendarDate(date: Date): string {
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);
}

export function addCalendarDays(
  calendarDate: string,
  dayCount: number,
): string {
  const date = new Date(calendarDate);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toISOString().slice(0, 10);
}
