import { LRUCache } from 'lru-cache';
import { DAY_MS } from '../utils/time';
import { getOffsetMs } from '../utils/timeZones';

function padNumber(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/**
 * Returns a function that writes `YYYY-MM-DD HH:mm:ss`, which spreadsheets parse in every locale.
 * `Intl` is slow, so it is called for each time only on a day when the zone's offset changes.
 */
export function createTimeFormatter(timeZone: string): (time: Date) => string {
  const dayStartOffsets = new LRUCache<number, number>({
    max: 1000,
    memoMethod: dayIndex => getOffsetMs(dayIndex * DAY_MS, timeZone),
  });
  return time => {
    const timeMs = time.getTime();
    const dayIndex = Math.floor(timeMs / DAY_MS);
    const startOffsetMs = dayStartOffsets.memo(dayIndex);
    const offsetMs =
      startOffsetMs === dayStartOffsets.memo(dayIndex + 1)
        ? startOffsetMs
        : getOffsetMs(timeMs, timeZone);
    const local = new Date(timeMs + offsetMs);
    const dateText = `${local.getUTCFullYear()}-${padNumber(local.getUTCMonth() + 1)}-${padNumber(local.getUTCDate())}`;
    return `${dateText} ${padNumber(local.getUTCHours())}:${padNumber(local.getUTCMinutes())}:${padNumber(local.getUTCSeconds())}`;
  };
}
