/** User text for dates and times. Hermes caches the local offset, so the zone is always explicit. */
import { DAY_MS, getLocalDate, getLocalTime, HOUR_MS, MINUTE_MS } from '@duebell/core';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

import type { ClockReading } from '../redux/slices/clockSlice';

dayjs.extend(utc);

const DAY_NAME_BY_OFFSET = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Formats `localDate` ("YYYY-MM-DD") with a dayjs `pattern`. */
export function formatLocalDate(localDate: string, pattern: string): string {
  return dayjs.utc(localDate).format(pattern);
}

/** "20:00" or "8:00 PM". */
export function formatLocalTime(localTime: string, uses24HourClock: boolean): string {
  return uses24HourClock ? localTime : dayjs.utc(`2000-01-01T${localTime}`).format('h:mm A');
}

export function formatTimeOfDay(timestamp: string, clock: ClockReading): string {
  return formatLocalTime(
    getLocalTime(Date.parse(timestamp), clock.timezone),
    clock.uses24HourClock,
  );
}

/** Returns the number of calendar days from today to `timestamp`: 1 for tomorrow. */
export function getDayOffset(timestamp: string, { nowMs, timezone }: ClockReading): number {
  const date = getLocalDate(Date.parse(timestamp), timezone);
  return (Date.parse(date) - Date.parse(getLocalDate(nowMs, timezone))) / DAY_MS;
}

/** "Today", "Tomorrow", "Yesterday", "Tue 12 Jan" or "Tue 11 Jan 2028". */
export function formatDay(timestamp: string, clock: ClockReading): string {
  const date = getLocalDate(Date.parse(timestamp), clock.timezone);
  const isThisYear = date.slice(0, 4) === getLocalDate(clock.nowMs, clock.timezone).slice(0, 4);
  return (
    DAY_NAME_BY_OFFSET.get(getDayOffset(timestamp, clock)) ??
    formatLocalDate(date, isThisYear ? 'ddd D MMM' : 'ddd D MMM YYYY')
  );
}

/** "Today, 21:00". */
export function formatDayAndTime(timestamp: string, clock: ClockReading): string {
  return `${formatDay(timestamp, clock)}, ${formatTimeOfDay(timestamp, clock)}`;
}

/** "25 min", "1 h", "1 h 30 min" or "2 days", rounded down. */
export function formatDuration(durationMs: number): string {
  const dayCount = Math.floor(durationMs / DAY_MS);
  if (dayCount > 0) {
    return dayCount === 1 ? '1 day' : `${dayCount} days`;
  }
  const hourCount = Math.floor(durationMs / HOUR_MS);
  const minuteCount = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (hourCount === 0) {
    return `${minuteCount} min`;
  }
  return minuteCount === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount} min`;
}
