import { DAY_MS, SECOND_MS } from './durations';
import { findRuntimeTimezone } from './timezoneNames';

const MAX_CACHED_DAY_COUNT = 4_000;

interface TimezoneCache {
  formatter: Intl.DateTimeFormat;
  /** The offset at 00:00 UTC, by days since the epoch. */
  offsetMsByDayIndex: Map<number, number>;
}

const cacheByTimezone = new Map<string, TimezoneCache>();

function createTimezoneCache(timezone: string): TimezoneCache {
  const timeZone = findRuntimeTimezone(timezone);
  if (timeZone === null) {
    throw new RangeError(`timezone "${timezone}" is not an IANA timezone`);
  }
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });
  const cache = { formatter, offsetMsByDayIndex: new Map<number, number>() };
  cacheByTimezone.set(timezone, cache);
  return cache;
}

/** Reads the digits of `format()`, because `formatToParts` mislabels parts in Hermes on iOS. */
function readOffsetMs(formatter: Intl.DateTimeFormat, instantMs: number): number {
  const digitGroups = formatter.format(instantMs).match(/\d+/g) ?? [];
  const [month = NaN, day, year = NaN, hour = NaN, minute, second] = digitGroups.map(Number);
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return wallClockMs - Math.floor(instantMs / SECOND_MS) * SECOND_MS;
}

function getDayStartOffsetMs(cache: TimezoneCache, dayIndex: number): number {
  let offsetMs = cache.offsetMsByDayIndex.get(dayIndex);
  if (offsetMs === undefined) {
    if (cache.offsetMsByDayIndex.size >= MAX_CACHED_DAY_COUNT) {
      cache.offsetMsByDayIndex.clear();
    }
    offsetMs = readOffsetMs(cache.formatter, dayIndex * DAY_MS);
    cache.offsetMsByDayIndex.set(dayIndex, offsetMs);
  }
  return offsetMs;
}

/** Returns the wall-clock time in `timezone` minus UTC, at `instantMs`. */
export function getUtcOffsetMs(instantMs: number, timezone: string): number {
  const cache = cacheByTimezone.get(timezone) ?? createTimezoneCache(timezone);
  const dayIndex = Math.floor(instantMs / DAY_MS);
  const dayStartOffsetMs = getDayStartOffsetMs(cache, dayIndex);
  const hasTransition = dayStartOffsetMs !== getDayStartOffsetMs(cache, dayIndex + 1);
  return hasTransition ? readOffsetMs(cache.formatter, instantMs) : dayStartOffsetMs;
}
