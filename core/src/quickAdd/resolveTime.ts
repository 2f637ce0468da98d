/**
 * Chooses the time of day. A `dayMinute` counts minutes from 00:00 of the named day, and reaches
 * `MINUTES_PER_DAY` or more in the night that follows that day.
 */
import { DAY_MS, MINUTE_MS, toWallClockMs } from '../time';
import { isRecurring } from './resolveRecurrence';
import type { ClockTime, DayPeriod, ReferenceTime, ReminderParts } from './types';

export const MINUTES_PER_DAY = 24 * 60;
const NOON_MINUTE = 12 * 60;
const DEFAULT_HOUR = 9;
const DEFAULT_HOUR_BY_PERIOD: Record<DayPeriod, number> = {
  morning: 9,
  afternoon: 15,
  evening: 18,
  night: 20,
};
const LAST_BARE_PM_HOUR = 7;
const LAST_NIGHT_AM_HOUR = 4;

function getDayMinute(wallClockMs: number): number {
  return Math.floor((wallClockMs % DAY_MS) / MINUTE_MS);
}

function getHourInPeriod({ hour, isMeridiemMissing }: ClockTime, dayPeriod: DayPeriod): number {
  const amHour = isMeridiemMissing ? hour % 12 : hour;
  if (dayPeriod === 'night' && amHour <= LAST_NIGHT_AM_HOUR) {
    return amHour + 24;
  }
  return isMeridiemMissing && dayPeriod !== 'morning' ? amHour + 12 : amHour;
}

function listHours(clockTime: ClockTime, parts: ReminderParts): number[] {
  const { hour, minute, isMeridiemMissing } = clockTime;
  if (parts.dayPeriod) {
    return [getHourInPeriod(clockTime, parts.dayPeriod)];
  }
  if (!isMeridiemMissing || hour === 12) {
    return [hour];
  }
  if (hour <= LAST_BARE_PM_HOUR) {
    return [hour + 12];
  }
  if (isRecurring(parts)) {
    // The hour of a series does not depend on when it was typed.
    return [hour === 8 && minute === null ? 20 : hour];
  }
  return [hour, hour + 12];
}

/** Returns each `dayMinute` that `parts` can mean, in ascending order. */
export function listDayMinutes(parts: ReminderParts, { nowMs, timezone }: ReferenceTime): number[] {
  const { clockTime, dayPeriod, keepsCurrentTime } = parts;
  if (clockTime) {
    return listHours(clockTime, parts).map(hour => hour * 60 + (clockTime.minute ?? 0));
  }
  if (dayPeriod) {
    return [DEFAULT_HOUR_BY_PERIOD[dayPeriod] * 60];
  }
  if (keepsCurrentTime && !isRecurring(parts)) {
    return [getDayMinute(toWallClockMs(nowMs, timezone))];
  }
  return [DEFAULT_HOUR * 60];
}

/** Returns "HH:mm". */
export function formatLocalTime(wallClockMs: number): string {
  const dayMinute = getDayMinute(wallClockMs);
  const hour = Math.floor(dayMinute / 60);
  return `${String(hour).padStart(2, '0')}:${String(dayMinute % 60).padStart(2, '0')}`;
}

/** Returns the `dayMinute` of `localTime` with AM and PM swapped. Noon becomes 24:00. */
export function swapMeridiem(localTime: string): number {
  const hour = Number(localTime.slice(0, 2));
  const dayMinute = hour * 60 + Number(localTime.slice(3));
  return hour <= 12 ? dayMinute + NOON_MINUTE : dayMinute - NOON_MINUTE;
}
