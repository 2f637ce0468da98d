/**
 * Conversions between instants and wall-clock times. A `wallClockMs` is a local date and time
 * written as if it were UTC, so UTC getters and `dayjs.utc` read it on any host. A `localDate` is
 * "YYYY-MM-DD" and a `localTime` is "HH:mm".
 */
import { DAY_MS } from './durations';
import { getUtcOffsetMs } from './utcOffset';

export function toTimestamp(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

export function toWallClockMs(instantMs: number, timezone: string): number {
  return instantMs + getUtcOffsetMs(instantMs, timezone);
}

/** A repeated `wallClockMs` resolves to its first instance, and one in a DST gap shifts forward. */
export function toInstantMs(wallClockMs: number, timezone: string): number {
  const withEarlierOffset = wallClockMs - getUtcOffsetMs(wallClockMs - DAY_MS, timezone);
  if (toWallClockMs(withEarlierOffset, timezone) === wallClockMs) {
    return withEarlierOffset;
  }
  const withLaterOffset = wallClockMs - getUtcOffsetMs(wallClockMs + DAY_MS, timezone);
  const isInGap = toWallClockMs(withLaterOffset, timezone) !== wallClockMs;
  return isInGap ? withEarlierOffset : withLaterOffset;
}

export function getLocalDate(instantMs: number, timezone: string): string {
  return toTimestamp(toWallClockMs(instantMs, timezone)).slice(0, 10);
}

export function getLocalTime(instantMs: number, timezone: string): string {
  return toTimestamp(toWallClockMs(instantMs, timezone)).slice(11, 16);
}

/** Returns the timestamp at which `timezone` shows `localDate` and `localTime`. */
export function resolveLocalDateTime(
  localDate: string,
  localTime: string,
  timezone: string,
): string {
  return toTimestamp(toInstantMs(Date.parse(`${localDate}T${localTime}:00Z`), timezone));
}

export function addDays(localDate: string, dayCount: number): string {
  return toTimestamp(Date.parse(localDate) + dayCount * DAY_MS).slice(0, 10);
}
