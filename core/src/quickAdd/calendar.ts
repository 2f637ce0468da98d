/**
 * Date arithmetic. A date is the `wallClockMs` of its 00:00, because formatting dates as text would
 * dominate the time of a parse. A month is 1 to 12, and a weekday 0 (Sunday) to 6.
 */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

import { DEFAULT_WEEK_START } from '../recurrence';
import { DAY_MS, toTimestamp } from '../time';
import type { DateMs, Duration } from './types';

dayjs.extend(utc);

export const DAYS_PER_WEEK = 7;
/** Leaves room for the longest interval below the year limit of `timestampSchema`. */
export const MAX_DATE: DateMs = Date.UTC(2150, 11, 31);
/** February 29 can be 8 years away. */
const MAX_YEAR_OFFSET = 8;

export function getDayStart(wallClockMs: number): DateMs {
  return Math.floor(wallClockMs / DAY_MS) * DAY_MS;
}

/** Returns "YYYY-MM-DD". */
export function formatIsoDate(date: DateMs): string {
  return toTimestamp(date).slice(0, 10);
}

/** Returns null if the date does not exist. */
export function createDate(year: number, month: number, day: number): DateMs | null {
  const date = Date.UTC(year, month - 1, day);
  return new Date(date).getUTCMonth() === month - 1 ? date : null;
}

export function shiftDate(date: DateMs, dayCount: number): DateMs {
  return date + dayCount * DAY_MS;
}

/** Adds the months and days of `duration`. A shorter month uses its last day. */
export function addDuration(date: DateMs, { monthCount, dayCount }: Duration): DateMs {
  const monthDate = monthCount === 0 ? date : dayjs.utc(date).add(monthCount, 'month').valueOf();
  return shiftDate(monthDate, dayCount);
}

/** Returns the first day of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: DateMs, monthOffset: number): DateMs {
  const start = new Date(date);
  return Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + monthOffset);
}

export function getWeekday(date: DateMs): number {
  return new Date(date).getUTCDay();
}

function countDaysBetween(fromWeekday: number, toWeekday: number): number {
  return (toWeekday - fromWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns `weekday` in the week that is `weekOffset` weeks after that of `date`. */
export function getDateInWeek(date: DateMs, weekOffset: number, weekday: number): DateMs {
  const elapsedDayCount = countDaysBetween(DEFAULT_WEEK_START, getWeekday(date));
  const dayIndex = countDaysBetween(DEFAULT_WEEK_START, weekday);
  return shiftDate(date, weekOffset * DAYS_PER_WEEK + dayIndex - elapsedDayCount);
}

/** Returns the first two dates with `weekday`, from `today` on. */
export function listWeekdayDates(today: DateMs, weekday: number): DateMs[] {
  const firstDate = shiftDate(today, countDaysBetween(getWeekday(today), weekday));
  return [firstDate, shiftDate(firstDate, DAYS_PER_WEEK)];
}

/** Returns the dates with `day` in the month of `today` and the two months after it. */
export function listMonthDayDates(today: DateMs, day: number): DateMs[] {
  return [0, 1, 2]
    .map(monthOffset => shiftDate(getMonthStart(today, monthOffset), day - 1))
    .filter(date => new Date(date).getUTCDate() === day);
}

/** Returns the first two dates with `month` and `day` from `today` on, or none if none exists. */
export function listAnnualDates(today: DateMs, month: number, day: number): DateMs[] {
  const startYear = new Date(today).getUTCFullYear();
  const dates: DateMs[] = [];
  for (let year = startYear; year <= startYear + MAX_YEAR_OFFSET && dates.length < 2; year += 1) {
    const date = createDate(year, month, day);
    if (date !== null && date >= today) {
      dates.push(date);
    }
  }
  return dates;
}
