import {
  formatRecurrence,
  getInitialSchedule,
  getLocalDue,
  hasDueTime,
  parseRecurrence,
  type Recurrence,
} from '../recurrence';
import type { Schedule } from '../schemas/task';
import {
  addDays,
  getLocalTime,
  HOUR_MS,
  MINUTE_MS,
  toInstantMs,
  toTimestamp,
  toWallClockMs,
} from '../time';
import { addDuration, DAYS_PER_WEEK } from './calendar';
import { isRecurring, isValidRecurrence, resolveRecurrence } from './resolveRecurrence';
import { MINUTES_PER_DAY } from './resolveTime';
import type { ReferenceTime, ReminderParts } from './types';

export function createEmptySchedule(timezone: string): Schedule {
  return { dueAt: null, localDueTime: null, tzMode: 'floating', tz: timezone, rrule: null };
}

function createFloatingSchedule(wallClockMs: number, timezone: string): Schedule {
  const dueAt = toTimestamp(toInstantMs(wallClockMs, timezone));
  const localDueTime = toTimestamp(wallClockMs).slice(11, 16);
  return { dueAt, localDueTime, tzMode: 'floating', tz: timezone, rrule: null };
}

function createFixedSchedule(dueMs: number, timezone: string): Schedule {
  const localDueTime = getLocalTime(dueMs, timezone);
  return { dueAt: toTimestamp(dueMs), localDueTime, tzMode: 'fixed', tz: timezone, rrule: null };
}

/** Returns the first combination of `dates` and `dayMinutes` that is in the future. */
function findFutureSchedule(
  dates: string[],
  dayMinutes: number[],
  { nowMs, timezone }: ReferenceTime,
): Schedule | null {
  for (const date of dates) {
    for (const dayMinute of dayMinutes) {
      const wallClockMs = Date.parse(date) + dayMinute * MINUTE_MS;
      if (toInstantMs(wallClockMs, timezone) > nowMs) {
        return createFloatingSchedule(wallClockMs, timezone);
      }
    }
  }
  return null;
}

/** Returns the next time that the clock shows one of `dayMinutes`. */
function findNextSchedule(dayMinutes: number[], reference: ReferenceTime): Schedule | null {
  const minutesFromToday = [-1, 0, 1, 2].flatMap(dayOffset =>
    dayMinutes.map(dayMinute => dayOffset * MINUTES_PER_DAY + dayMinute),
  );
  return findFutureSchedule([reference.today], minutesFromToday, reference);
}

function findNextFullHour(reference: ReferenceTime): Schedule | null {
  const { nowMs, timezone, today } = reference;
  const hour = Math.floor((toWallClockMs(nowMs, timezone) - Date.parse(today)) / HOUR_MS);
  // When DST ends, the first instance of the next hour can already be past.
  return findFutureSchedule([today], [(hour + 1) * 60, (hour + 2) * 60], reference);
}

function resolveOneOff(
  parts: ReminderParts,
  dayMinutes: number[],
  reference: ReferenceTime,
): Schedule | null {
  const { fixedDueMs, dates, clockTime, dayPeriod } = parts;
  if (fixedDueMs !== undefined) {
    return createFixedSchedule(fixedDueMs, reference.timezone);
  }
  if (dates === undefined) {
    return clockTime || dayPeriod ? findNextSchedule(dayMinutes, reference) : null;
  }
  return (
    findFutureSchedule(dates, dayMinutes, reference) ??
    (clockTime ? findNextSchedule(dayMinutes, reference) : findNextFullHour(reference))
  );
}

/** Returns the time from which the first occurrence is searched. It can be in the past. */
function findSeriesStart(
  rule: Recurrence,
  dates: string[] | undefined,
  dayMinute: number,
  reference: ReferenceTime,
): Schedule | null {
  const namedStart = findFutureSchedule(dates ?? [], [dayMinute], reference);
  if (namedStart !== null) {
    return namedStart;
  }
  // A plain "every week" or "every month" repeats on today's weekday or day of the month.
  const namesDays = rule.frequency === 'daily' || rule.weekdays.length + rule.monthDays.length > 0;
  return namesDays && dates === undefined
    ? findNextSchedule([dayMinute], reference)
    : createFloatingSchedule(
        Date.parse(reference.today) + dayMinute * MINUTE_MS,
        reference.timezone,
      );
}

/** Adds the end date in `parts` to the rule. Returns null if it precedes the first occurrence. */
function applySeriesEnd(
  schedule: Schedule,
  { untilDates, seriesDuration }: ReminderParts,
): Schedule | null {
  if (!(untilDates || seriesDuration) || !schedule.rrule || !hasDueTime(schedule)) {
    return schedule;
  }
  const firstDate = getLocalDue(schedule).date;
  const lastDates = seriesDuration ? [addDays(addDuration(firstDate, seriesDuration), -1)] : [];
  const until = (untilDates ?? lastDates).find(date => date >= firstDate);
  if (until === undefined) {
    return null;
  }
  const rule = { ...parseRecurrence(schedule.rrule), until };
  return isValidRecurrence(rule) ? { ...schedule, rrule: formatRecurrence(rule) } : null;
}

function resolveSeries(
  parts: ReminderParts,
  dayMinute: number,
  reference: ReferenceTime,
): Schedule | null {
  const rule = resolveRecurrence(parts);
  const start = rule && findSeriesStart(rule, parts.dates, dayMinute, reference);
  if (rule === null || start === null) {
    return null;
  }
  // "every Friday at midnight" is due on Saturdays.
  const dayOffset = rule.frequency === 'weekly' && dayMinute >= MINUTES_PER_DAY ? 1 : 0;
  const weekdays = rule.weekdays.map(weekday => (weekday + dayOffset) % DAYS_PER_WEEK);
  const rrule = formatRecurrence({ ...rule, weekdays });
  const earliestDue = new Date(reference.nowMs + 1);
  return applySeriesEnd(getInitialSchedule({ ...start, rrule }, earliestDue), parts);
}

/**
 * Returns the first future schedule that matches `parts` at one of `dayMinutes`. Returns null if
 * `parts` has no date, time or rule, or if its rule is unsupported or has no occurrence.
 */
export function resolveSchedule(
  parts: ReminderParts,
  dayMinutes: number[],
  reference: ReferenceTime,
): Schedule | null {
  return isRecurring(parts)
    ? resolveSeries(parts, Math.min(...dayMinutes), reference)
    : resolveOneOff(parts, dayMinutes, reference);
}
