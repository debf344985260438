import { MEGABYTE } from './limits';
import type { ResponseRecord } from './types/response';

/** An omitted field means the device's setting. */
export interface DisplayLocale {
  locale?: string;
  timeZone?: string;
}

const MAX_CACHED_FORMATTER_COUNT = 200;

/** Constructing an `Intl` formatter costs far more than using it, so formatters are cached. */
function memoizeFormatter<Formatter>(
  createFormatter: (displayLocale: DisplayLocale) => Formatter,
): (displayLocale?: DisplayLocale) => Formatter {
  const formatters = new Map<string, Formatter>();
  return (displayLocale = {}) => {
    const key = `${displayLocale.locale}|${displayLocale.timeZone}`;
    const formatter = formatters.get(key) ?? createFormatter(displayLocale);
    if (formatters.size < MAX_CACHED_FORMATTER_COUNT) {
      formatters.set(key, formatter);
    }
    return formatter;
  };
}

const DATE_FIELDS = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
} as const;
const DATE_TIME_FIELDS = {
  ...DATE_FIELDS,
  hour: 'numeric',
  minute: '2-digit',
} as const;

const getNumberFormatter = memoizeFormatter(
  ({ locale }) =>
    new Intl.NumberFormat(locale, { maximumSignificantDigits: 17 }),
);
const getRoundedFormatter = memoizeFormatter(
  ({ locale }) => new Intl.NumberFormat(locale, { maximumFractionDigits: 2 }),
);
const getPercentFormatter = memoizeFormatter(
  ({ locale }) => new Intl.NumberFormat(locale, { style: 'percent' }),
);
const getCalendarDateFormatter = memoizeFormatter(
  ({ locale }) =>
    new Intl.DateTimeFormat(locale, { ...DATE_FIELDS, timeZone: 'UTC' }),
);
const getDateTimeFormatter = memoizeFormatter(
  ({ locale, timeZone }) =>
    new Intl.DateTimeFormat(locale, { ...DATE_TIME_FIELDS, timeZone }),
);
const getZonedDateTimeFormatter = memoizeFormatter(
  ({ locale, timeZone }) =>
    new Intl.DateTimeFormat(locale, {
      ...DATE_TIME_FIELDS,
      timeZone,
      timeZoneName: 'short',
    }),
);

export function formatNumber(
  value: number,
  displayLocale?: DisplayLocale,
): string {
  return getNumberFormatter(displayLocale).format(value);
}

/** Rounds to two decimals, or to three significant digits when `value` is below 1. */
export function formatMean(
  value: number,
  displayLocale?: DisplayLocale,
): string {
  return Math.abs(value) < 1
    ? formatNumber(Number(value.toPrecision(3)), displayLocale)
    : getRoundedFormatter(displayLocale).format(value);
}

export function formatPercent(
  ratio: number | null,
  displayLocale?: DisplayLocale,
): string {
  return ratio === null
    ? '–'
    : getPercentFormatter(displayLocale).format(ratio);
}

export function formatCount(
  count: number,
  noun: string,
  displayLocale?: DisplayLocale,
): string {
  return `${formatNumber(count, displayLocale)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatCalendarDate(
  calendarDate: string,
  displayLocale?: DisplayLocale,
): string {
  return getCalendarDateFormatter(displayLocale).format(new Date(calendarDate));
}

export function formatDateTime(
  timestamp: string,
  displayLocale?: DisplayLocale,
): string {
  return getDateTimeFormatter(displayLocale).format(new Date(timestamp));
}

export function formatZonedDateTime(
  timestamp: string,
  displayLocale?: DisplayLocale,
): string {
  return getZonedDateTimeFormatter(displayLocale).format(new Date(timestamp));
}

export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Rounds up, so that a size over a limit never reads as equal to it. */
export function formatBytes(bytes: number): string {
  return bytes < MEGABYTE
    ? `${formatNumber(Math.ceil(bytes / 1024))} kB`
    : `${formatNumber(Math.ceil((bytes / MEGABYTE) * 10) / 10)} MB`;
}

export function formatRespondent(respondentName: string | null): string {
  return respondentName ?? 'Anonymous';
}

/** A shorter gap between Submit and its arrival is upload time or clock drift. */
const SUBMIT_TIME_TOLERANCE_MS = 60_000;

export interface LabeledValue {
  label: string;
  value: string;
}

/** Returns the submitter and times that head a record on screen, on its page and in its PDF. */
export function listRecordMetadata(
  { respondentName, startedAt, submittedAt, clientSubmittedAt }: ResponseRecord,
  displayLocale?: DisplayLocale,
): LabeledValue[] {
  const describeTime = (label: string, timestamp: string): LabeledValue => ({
    label,
    value: formatZonedDateTime(timestamp, displayLocale),
  });
  const isDelayed =
    clientSubmittedAt !== null &&
    Math.abs(Date.parse(submittedAt) - Date.parse(clientSubmittedAt)) >
      SUBMIT_TIME_TOLERANCE_MS;
  return [
    { label: 'Submitted by', value: formatRespondent(respondentName) },
    describeTime('Started', startedAt),
    ...(isDelayed
      ? [describeTime('Completed on device', clientSubmittedAt)]
      : []),
    describeTime('Submitted', submittedAt),
  ];
}
