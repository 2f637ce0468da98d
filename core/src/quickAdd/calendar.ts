/** Arithmetic on local dates ("YYYY-MM-DD"). A month is 1 to 12, and a weekday 0 (Sunday) to 6. */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

import { DEFAULT_WEEK_START } from '../recurrence';
import { addDays, toTimestamp } from '../time';
import type { Duration } from './types';

dayjs.extend(utc);

export const DAYS_PER_WEEK = 7;
/** February 29 can be 8 years away. */
const MAX_YEAR_OFFSET = 8;

/** Returns null if the date does not exist. */
export function createLocalDate(year: number, month: number, day: number): string | null {
  const dateMs = Date.UTC(year, month - 1, day);
  return new Date(dateMs).getUTCMonth() === month - 1 ? toTimestamp(dateMs).slice(0, 10) : null;
}

/** Adds the months and days of `duration`. A shorter month uses its last day. */
export function addDuration(localDate: string, { monthCount, dayCount }: Duration): string {
  return dayjs.utc(localDate).add(monthCount, 'month').add(dayCount, 'day').format('YYYY-MM-DD');
}

/** Returns the first day of the month that is `monthOffset` months after that of `localDate`. */
export function getMonthStart(localDate: string, monthOffset: number): string {
  return dayjs.utc(localDate).add(monthOffset, 'month').format('YYYY-MM-01');
}

function countDaysBetween(fromWeekday: number, toWeekday: number): number {
  return (toWeekday - fromWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns `weekday` in the week that is `weekOffset` weeks after that of `localDate`. */
export function getDateInWeek(localDate: string, weekOffset: number, weekday: number): string {
  const elapsedDayCount = countDaysBetween(DEFAULT_WEEK_START, new Date(localDate).getUTCDay());
  const dayIndex = countDaysBetween(DEFAULT_WEEK_START, weekday);
  return addDays(localDate, weekOffset * DAYS_PER_WEEK + dayIndex - elapsedDayCount);
}

/** Returns the first two dates with `weekday`, from `today` on. */
export function listWeekdayDates(today: string, weekday: number): string[] {
  const dayCount = countDaysBetween(new Date(today).getUTCDay(), weekday);
  return [addDays(today, dayCount), addDays(today, dayCount + DAYS_PER_WEEK)];
}

/** Returns the dates with `day` in the month of `today` and the two months after it. */
export function listMonthDayDates(today: string, day: number): string[] {
  const start = new Date(today);
  return [0, 1, 2].flatMap(monthOffset => {
    const monthIndex = start.getUTCMonth() + monthOffset;
    const year = start.getUTCFullYear() + Math.floor(monthIndex / 12);
    return createLocalDate(year, (monthIndex % 12) + 1, day) ?? [];
  });
}

/** Returns the first two dates with `month` and `day` from `today` on, or none if none exists. */
export function listAnnualDates(today: string, month: number, day: number): string[] {
  const startYear = new Date(today).getUTCFullYear();
  const dates: string[] = [];
  for (let year = startYear; year <= startYear + MAX_YEAR_OFFSET && dates.length < 2; year += 1) {
    const date = createLocalDate(year, month, day);
    if (date !== null && date >= today) {
      dates.push(date);
    }
  }
  return dates;
}
