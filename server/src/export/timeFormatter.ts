import { LRUCache } from 'lru-cache';
import { DAY_MS } from '../utils/time';
import { getOffsetMs } from '../utils/timeZones';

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
    return new Date(timeMs + offsetMs)
      .toISOString()
      .slice(0, -5)
      .replace('T', ' ');
  };
}
