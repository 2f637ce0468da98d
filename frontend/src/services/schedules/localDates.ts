import { addDays, getLocalDate, getLocalTime, HOUR_MS } from '@duebell/core';

export const WEEK_DAY_COUNT = 7;
export const MONDAY = 1;
export const SATURDAY = 6;
/** A weekday is 0 (Sunday) to 6. Weeks start on Monday. */
export const ORDERED_WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
export const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

/** A wall-clock reading: "YYYY-MM-DD" and "HH:mm". */
export interface LocalDateTime {
  date: string;
  time: string;
}

export function getWeekday(localDate: string): number {
  return new Date(localDate).getUTCDay();
}

export function getMonthDay(localDate: string): number {
  return new Date(localDate).getUTCDate();
}

/** Returns 1 for January. */
export function getMonth(localDate: string): number {
  return new Date(localDate).getUTCMonth() + 1;
}

/** Returns the first date on or after `localDate` that falls on `weekday`. */
export function findWeekdayDate(localDate: string, weekday: number): string {
  return addDays(localDate, (weekday - getWeekday(localDate) + WEEK_DAY_COUNT) % WEEK_DAY_COUNT);
}

export function getNextFullHour(nowMs: number, timezone: string): LocalDateTime {
  const nextHourMs = nowMs + HOUR_MS;
  const hour = getLocalTime(nextHourMs, timezone).slice(0, 2);
  return { date: getLocalDate(nextHourMs, timezone), time: `${hour}:00` };
}
