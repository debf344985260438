import { formatDateRange } from '../dateRange';
import {
  formatCalendarDate,
  formatCount,
  formatMean,
  formatNumber,
  formatPercent,
  type DisplayLocale,
  type LabeledValue,
} from '../format';
import type { Analytics, DayCount } from '../types/analytics';

export const DAILY_CHART_TITLE = 'Responses per day';

interface KeyFigure extends LabeledValue {
  /** Names the base of `value`. */
  detail: string;
}

function describeCompletionBase(
  { totalResponses, draftCount }: Analytics,
  displayLocale?: DisplayLocale,
): string {
  return draftCount === null
    ? 'Not with this filter'
    : `of ${formatNumber(totalResponses + draftCount, displayLocale)} started`;
}

export function listKeyFigures(
  analytics: Analytics,
  displayLocale?: DisplayLocale,
): KeyFigure[] {
  const { totalResponses, completionRate, filterQuestion } = analytics;
  const dayCount = analytics.responsesPerDay.length;
  const unfilteredCount =
    filterQuestion &&
    filterQuestion.answerCount +
      filterQuestion.skippedCount +
      filterQuestion.notAskedCount;
  return [
    {
      label: 'Total responses',
      value: formatNumber(totalResponses, displayLocale),
      detail: unfilteredCount
        ? `of ${formatNumber(unfilteredCount, displayLocale)} submitted`
        : 'submitted',
    },
    {
      label: 'Completion rate',
      value: formatPercent(completionRate, displayLocale),
      detail: describeCompletionBase(analytics, displayLocale),
    },
    {
      label: 'Daily average',
      value: formatMean(totalResponses / Math.max(dayCount, 1), displayLocale),
      detail: `over ${formatCount(dayCount, 'day', displayLocale)}`,
    },
  ];
}

export function describeDay(
  { date, responseCount }: DayCount,
  displayLocale?: DisplayLocale,
): string {
  return `${formatCount(responseCount, 'response', displayLocale)} on ${formatCalendarDate(date, displayLocale)}`;
}

interface DailyChart {
  /** The top of the count axis. */
  axisMaximum: number;
  /** Evenly spaced, from the top of the axis to 0. */
  countLabels: string[];
  /** The first date, and the last if it differs. */
  dateLabels: string[];
  caption: string;
  /** The text alternative of the chart. */
  description: string;
}

/** Returns a round number of at least `count`, whose half is a whole number. */
function getAxisMaximum(count: number): number {
  const step = 10 ** Math.floor(Math.log10(Math.max(count / 2, 1)));
  return 2 * step * Math.max(Math.ceil(count / 2 / step), 1);
}

/** `days` must not be empty. */
export function describeDailyChart(
  days: readonly DayCount[],
  displayLocale?: DisplayLocale,
): DailyChart {
  const peakDay = days.reduce((peak, day) =>
    day.responseCount >= peak.responseCount ? day : peak,
  );
  const axisMaximum = getAxisMaximum(peakDay.responseCount);
  const range = { startDate: days[0]?.date, endDate: days.at(-1)?.date };
  const caption = `Peak: ${describeDay(peakDay, displayLocale)}`;
  return {
    axisMaximum,
    countLabels: [axisMaximum, axisMaximum / 2, 0].map(count =>
      formatNumber(count, displayLocale),
    ),
    dateLabels: days
      .filter((_day, index) => index === 0 || index === days.length - 1)
      .map(({ date }) => formatCalendarDate(date, displayLocale)),
    caption,
    description: `${DAILY_CHART_TITLE}, ${formatDateRange(range, displayLocale)}. ${caption}.`,
  };
}
