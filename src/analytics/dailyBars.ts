import type { DayCount } from '@inkfield/core';

// The plot has one horizontal unit per day, and is stretched to the available width.
export const PLOT_HEIGHT = 144;

const MIN_BAR_HEIGHT = 1.5;
const MIN_BAR_SHARE_OF_PLOT = 0.003;
const MAX_BAR_SHARE_OF_PLOT = 0.08;
/** With more days, the gaps between bars would be narrower than a pixel on a phone. */
const MAX_SEPARATED_DAY_COUNT = 100;

/** Returns the SVG path of the bars of `days`; a single path renders years of days quickly. */
export function createBarsPath(
  days: readonly DayCount[],
  axisMaximum: number,
): string {
  const barWidth =
    days.length > MAX_SEPARATED_DAY_COUNT
      ? Math.max(1, MIN_BAR_SHARE_OF_PLOT * days.length)
      : Math.min(0.75, MAX_BAR_SHARE_OF_PLOT * days.length);
  return days
    .map((day, index) => {
      if (day.responseCount === 0) {
        return '';
      }
      const height = Math.max(
        MIN_BAR_HEIGHT,
        (PLOT_HEIGHT * day.responseCount) / axisMaximum,
      );
      return `M${index + (1 - barWidth) / 2} ${PLOT_HEIGHT}v-${height.toFixed(1)}h${barWidth}V${PLOT_HEIGHT}z`;
    })
    .join('');
}
