import type { TaskSchedule } from '../schemas/task';
import { addDays, DAY_MS, getLocalDate, getLocalTime, resolveLocalDateTime } from '../time';
import { formatRecurrence } from './formatRecurrence';
import { parseRecurrence } from './parseRecurrence';
import { anchorRecurrence, findFirstDate, findLastDateBefore, findNextDate } from './ruleDates';

/** A schedule that has a due time. */
export type DueSchedule = TaskSchedule & { dueAt: string };

export function hasDueTime<T extends TaskSchedule>(schedule: T): schedule is T & DueSchedule {
  return Boolean(schedule.dueAt);
}

export function pickSchedule({
  dueAt,
  localDueTime,
  tzMode,
  tz,
  rrule,
}: TaskSchedule): TaskSchedule {
  return { dueAt, localDueTime, tzMode, tz, rrule };
}

/**
 * Returns the local date and time that the user chose. They differ from the wall-clock time of
 * `dueAt` when a DST gap shifted it, possibly past midnight.
 */
export function getLocalDue({ dueAt, localDueTime, tz }: DueSchedule): {
  date: string;
  time: string;
} {
  const dueMs = Date.parse(dueAt);
  const date = getLocalDate(dueMs, tz);
  const time = getLocalTime(dueMs, tz);
  if (!localDueTime || localDueTime === time) {
    return { date, time };
  }
  const gapDate = [date, addDays(date, -1)].find(
    candidate => Date.parse(resolveLocalDateTime(candidate, localDueTime, tz)) === dueMs,
  );
  return gapDate ? { date: gapDate, time: localDueTime } : { date, time };
}

/** Returns the schedule of the next occurrence, or null for a one-off or the end of a series. */
export function getNextSchedule(schedule: TaskSchedule): DueSchedule | null {
  if (!schedule.rrule || !hasDueTime(schedule)) {
    return null;
  }
  const { date, time } = getLocalDue(schedule);
  const recurrence = anchorRecurrence(parseRecurrence(schedule.rrule), date);
  const { count, until } = recurrence;
  const nextDate = count === 1 ? null : findNextDate(recurrence, date);
  if (nextDate === null) {
    return null;
  }
  const dueAt = resolveLocalDateTime(nextDate, time, schedule.tz);
  if (until !== null && (until.includes('T') ? dueAt : nextDate) > until) {
    return null;
  }
  const rrule = formatRecurrence({ ...recurrence, count: count === null ? null : count - 1 });
  return { dueAt, localDueTime: time, tzMode: schedule.tzMode, tz: schedule.tz, rrule };
}

/** Returns up to `occurrenceCount` due timestamps, starting with `schedule.dueAt`. */
export function listOccurrences(schedule: TaskSchedule, occurrenceCount: number): string[] {
  const dueTimestamps: string[] = [];
  let current = hasDueTime(schedule) ? schedule : null;
  while (current !== null && dueTimestamps.length < occurrenceCount) {
    dueTimestamps.push(new Date(current.dueAt).toISOString());
    current = getNextSchedule(current);
  }
  return dueTimestamps;
}

/** Returns the stored form of `schedule`: `localDueTime` agrees with `dueAt`, `rrule` is canonical. */
export function normalizeSchedule(schedule: TaskSchedule): TaskSchedule {
  if (!hasDueTime(schedule)) {
    return { ...pickSchedule(schedule), localDueTime: null, rrule: null };
  }
  const { date, time } = getLocalDue(schedule);
  const rrule = schedule.rrule
    ? formatRecurrence(anchorRecurrence(parseRecurrence(schedule.rrule), date))
    : null;
  return { ...pickSchedule(schedule), localDueTime: time, rrule };
}

/** Moves a recurring `schedule` to the first match of its rule on or after its due date. */
export function alignToRule(schedule: TaskSchedule): TaskSchedule {
  if (!schedule.rrule || !hasDueTime(schedule)) {
    return schedule;
  }
  const { date, time } = getLocalDue(schedule);
  const firstDate = findFirstDate(parseRecurrence(schedule.rrule), date);
  return firstDate === date
    ? schedule
    : { ...schedule, dueAt: resolveLocalDateTime(firstDate, time, schedule.tz) };
}

/**
 * Moves a recurring `schedule` to its first occurrence at or after `earliestDueMs`, or to its last
 * one if UNTIL ends the series before that. The omitted occurrences do not reduce COUNT.
 */
export function omitPastOccurrences(schedule: TaskSchedule, earliestDueMs: number): TaskSchedule {
  if (!schedule.rrule || !hasDueTime(schedule) || Date.parse(schedule.dueAt) >= earliestDueMs) {
    return schedule;
  }
  const { date, time } = getLocalDue(schedule);
  const recurrence = parseRecurrence(schedule.rrule);
  const untilMs = recurrence.until === null ? Infinity : Date.parse(recurrence.until);
  // One search covers a start in the distant past. The margin of 2 days exceeds any UTC offset.
  const searchEnd = new Date(Math.min(earliestDueMs, untilMs) - 2 * DAY_MS);
  const recentDate = findLastDateBefore(recurrence, date, searchEnd);
  let current: DueSchedule = {
    ...schedule,
    dueAt: resolveLocalDateTime(recentDate, time, schedule.tz),
    rrule: formatRecurrence({ ...recurrence, count: null }),
  };
  while (Date.parse(current.dueAt) < earliestDueMs) {
    const next = getNextSchedule(current);
    if (next === null) {
      break;
    }
    current = next;
  }
  return { ...current, rrule: schedule.rrule };
}

/** Returns the schedule of a new task. A recurring one begins at its first match from `now` on. */
export function getInitialSchedule(schedule: TaskSchedule, now: Date): TaskSchedule {
  return omitPastOccurrences(alignToRule(normalizeSchedule(schedule)), now.getTime());
}

/** Returns a floating `schedule` at the same wall-clock time in `timezone`, and a fixed one as is. */
export function moveToTimezone<T extends TaskSchedule>(schedule: T, timezone: string): T {
  if (schedule.tzMode === 'fixed' || schedule.tz === timezone) {
    return schedule;
  }
  if (!hasDueTime(schedule)) {
    return { ...schedule, tz: timezone };
  }
  const { date, time } = getLocalDue(schedule);
  return { ...schedule, tz: timezone, dueAt: resolveLocalDateTime(date, time, timezone) };
}
