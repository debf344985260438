import { getOffsetMs } from '../utils/dateRange';
import { MINUTE_MS } from '../utils/time';

/** In every zone, the offset and the local hour change only at a multiple of this interval. */
const INTERVAL_MS = 15 * MINUTE_MS;

function padNumber(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/**
 * Returns a function that writes `YYYY-MM-DD HH:mm:ss`, which spreadsheets parse in every locale.
 * `Intl` is slow, so times in the same interval share its result.
 */
export function createTimeFormatter(timeZone: string): (time: Date) => string {
  let intervalIndex: number | undefined;
  let offsetMs = 0;
  let hourText = '';
  return time => {
    const timeMs = time.getTime();
    if (Math.floor(timeMs / INTERVAL_MS) !== intervalIndex) {
      intervalIndex = Math.floor(timeMs / INTERVAL_MS);
      offsetMs = getOffsetMs(timeMs, timeZone);
      hourText = new Date(timeMs + offsetMs)
        .toISOString()
        .slice(0, 13)
        .replace('T', ' ');
    }
    const localTime = new Date(timeMs + offsetMs);
    return `${hourText}:${padNumber(localTime.getUTCMinutes())}:${padNumber(localTime.getUTCSeconds())}`;
  };
}
