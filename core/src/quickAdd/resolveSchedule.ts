import { formatRecurrence, type Recurrence } from '../recurrence';
import { anchorRecurrence, findFirstDate, findNextDate } from '../recurrence/ruleDates';
import type { TaskSchedule } from '../schemas/task';
import { HOUR_MS, MINUTE_MS, toInstantMs, toTimestamp, toWallClockMs } from '../time';
import {
  addDuration,
  DAYS_PER_WEEK,
  formatIsoDate,
  getDayStart,
  MAX_DATE,
  shiftDate,
} from './calendar';
import { isRecurring, resolveRecurrence } from './resolveRecurrence';
import { formatLocalTime, MINUTES_PER_DAY } from './resolveTime';
import type { DateMs, ReferenceTime, ReminderParts } from './types';

export function createEmptySchedule(timezone: string): TaskSchedule {
  return { dueAt: null, localDueTime: null, tzMode: 'floating', tz: timezone, rrule: null };
}

function createFloatingSchedule(
  wallClockMs: number,
  tz: string,
  rrule: string | null,
): TaskSchedule {
  const dueAt = toTimestamp(toInstantMs(wallClockMs, tz));
  return { dueAt, localDueTime: formatLocalTime(wallClockMs), tzMode: 'floating', tz, rrule };
}

function createFixedSchedule(dueMs: number, tz: string): TaskSchedule {
  const localDueTime = formatLocalTime(toWallClockMs(dueMs, tz));
  return { dueAt: toTimestamp(dueMs), localDueTime, tzMode: 'fixed', tz, rrule: null };
}

/** Returns the `wallClockMs` of the first future combination of `dates` and `dayMinutes`. */
function findFutureTime(
  dates: DateMs[],
  dayMinutes: number[],
  { nowMs, timezone }: ReferenceTime,
): number | null {
  for (const date of dates) {
    for (const dayMinute of dayMinutes) {
      const wallClockMs = date + dayMinute * MINUTE_MS;
      if (toInstantMs(wallClockMs, timezone) > nowMs) {
        return wallClockMs;
      }
    }
  }
  return null;
}

/** Returns the next `wallClockMs` at one of `dayMinutes`, which can belong to last night. */
function findNextTime(dayMinutes: number[], reference: ReferenceTime): number | null {
  const dates = [-1, 0, 1, 2].map(dayOffset => shiftDate(reference.today, dayOffset));
  return findFutureTime(dates, dayMinutes, reference);
}

function findNextFullHour(reference: ReferenceTime): number | null {
  const { nowMs, timezone, today } = reference;
  const hour = Math.floor((toWallClockMs(nowMs, timezone) - today) / HOUR_MS);
  // When DST ends, the first instance of the next hour can already be past.
  return findFutureTime([today], [(hour + 1) * 60, (hour + 2) * 60], reference);
}

function resolveOneOff(
  parts: ReminderParts,
  dayMinutes: number[],
  reference: ReferenceTime,
): TaskSchedule | null {
  const { fixedDueMs, dates, clockTime, dayPeriod } = parts;
  if (fixedDueMs !== undefined) {
    return createFixedSchedule(fixedDueMs, reference.timezone);
  }
  if (!dates && !clockTime && !dayPeriod) {
    return null;
  }
  const wallClockMs =
    findFutureTime(dates ?? [], dayMinutes, reference) ??
    (dates && !clockTime ? findNextFullHour(reference) : findNextTime(dayMinutes, reference));
  return wallClockMs === null
    ? null
    : createFloatingSchedule(wallClockMs, reference.timezone, null);
}

/** Returns the earliest `wallClockMs` for a series, or null if it counts from a past time today. */
function findSeriesStart(
  rule: Recurrence,
  dates: DateMs[] | undefined,
  dayMinute: number,
  reference: ReferenceTime,
): number | null {
  // A plain "every week" or "every month" repeats on today's weekday or day of the month.
  const namesDays = rule.frequency === 'daily' || rule.weekdays.length + rule.monthDays.length > 0;
  return namesDays && dates === undefined
    ? findNextTime([dayMinute], reference)
    : findFutureTime(dates ?? [reference.today], [dayMinute], reference);
}

/** Adds the end date in `parts` to `rule`. Returns null if it precedes `firstDate`. */
function applySeriesEnd(
  rule: Recurrence,
  firstDate: DateMs,
  { untilDates, seriesDuration }: ReminderParts,
): Recurrence | null {
  const lastDates =
    untilDates ?? (seriesDuration && [shiftDate(addDuration(firstDate, seriesDuration), -1)]);
  if (lastDates === undefined) {
    return rule;
  }
  const lastDate = lastDates.find(date => date >= firstDate && date <= MAX_DATE);
  return lastDate === undefined ? null : { ...rule, until: formatIsoDate(lastDate) };
}

/** Moves the weekdays of "every Friday at midnight" to Saturday, on which it is due. */
function shiftWeekdays(rule: Recurrence, dayMinute: number): Recurrence {
  return rule.frequency === 'weekly' && dayMinute >= MINUTES_PER_DAY
    ? { ...rule, weekdays: rule.weekdays.map(weekday => (weekday + 1) % DAYS_PER_WEEK) }
    : rule;
}

function resolveSeries(
  parts: ReminderParts,
  dayMinute: number,
  reference: ReferenceTime,
): TaskSchedule | null {
  const typedRule = resolveRecurrence(parts);
  if (typedRule === null) {
    return null;
  }
  const futureStartMs = findSeriesStart(typedRule, parts.dates, dayMinute, reference);
  const startMs = futureStartMs ?? reference.today + dayMinute * MINUTE_MS;
  const startDate = formatIsoDate(startMs);
  const endlessRule = anchorRecurrence(shiftWeekdays(typedRule, dayMinute), startDate);
  const findDate = futureStartMs === null ? findNextDate : findFirstDate;
  const firstMatch = findDate(endlessRule, startDate);
  if (firstMatch === null) {
    return null;
  }
  const firstDate = Date.parse(firstMatch);
  const rule = applySeriesEnd(endlessRule, firstDate, parts);
  const wallClockMs = firstDate + startMs - getDayStart(startMs);
  return rule && createFloatingSchedule(wallClockMs, reference.timezone, formatRecurrence(rule));
}

/**
 * Returns the first future schedule that matches `parts` at one of `dayMinutes`. Returns null if
 * `parts` has no date, time or rule, or if its rule is unsupported or has no occurrence.
 */
export function resolveSchedule(
  parts: ReminderParts,
  dayMinutes: number[],
  reference: ReferenceTime,
): TaskSchedule | null {
  return isRecurring(parts)
    ? resolveSeries(parts, Math.min(...dayMinutes), reference)
    : resolveOneOff(parts, dayMinutes, reference);
}
