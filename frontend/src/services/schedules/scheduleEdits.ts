/** Each function changes one thing that the user chose and keeps the other fields consistent. */
import {
  formatRecurrence,
  getEditedSchedule,
  getLocalDue,
  hasDueTime,
  moveToTimezone,
  normalizeSchedule,
  parseRecurrence,
  pickSchedule,
  resolveLocalDateTime,
  type TaskSchedule,
  type TzMode,
} from '@duebell/core';

import { getNextFullHour, type LocalDateTime } from './localDates';
import { moveRecurrenceDay } from './recurrenceDays';

/** Returns the due date and time in `schedule.tz`, or the next full hour if there is none. */
export function getDueOrDefault(schedule: TaskSchedule, now: Date): LocalDateTime {
  return hasDueTime(schedule) ? getLocalDue(schedule) : getNextFullHour(now.getTime(), schedule.tz);
}

export function changeDue(
  schedule: TaskSchedule,
  { date, time }: LocalDateTime,
  now: Date,
): TaskSchedule {
  const currentDue = hasDueTime(schedule) ? getLocalDue(schedule) : null;
  if (date === currentDue?.date && time === currentDue.time) {
    return pickSchedule(schedule);
  }
  const rrule =
    schedule.rrule !== null && date !== currentDue?.date
      ? formatRecurrence(moveRecurrenceDay(parseRecurrence(schedule.rrule), date))
      : schedule.rrule;
  const dueAt = resolveLocalDateTime(date, time, schedule.tz);
  return getEditedSchedule(schedule, { ...schedule, dueAt, localDueTime: time, rrule }, now);
}

/** Also removes the rule, which requires a due time. */
export function clearDue(schedule: TaskSchedule): TaskSchedule {
  return normalizeSchedule({ ...schedule, dueAt: null });
}

/** A new rule moves the due date to its first match. */
export function changeRule(schedule: TaskSchedule, rrule: string | null, now: Date): TaskSchedule {
  if (rrule === null) {
    return { ...pickSchedule(schedule), rrule };
  }
  const dueSchedule = changeDue(schedule, getDueOrDefault(schedule, now), now);
  return getEditedSchedule(schedule, { ...dueSchedule, rrule }, now);
}

/** Keeps the wall-clock time. A schedule that becomes floating moves to `deviceTimezone`. */
export function changeTzMode(
  schedule: TaskSchedule,
  tzMode: TzMode,
  deviceTimezone: string,
): TaskSchedule {
  return moveToTimezone({ ...pickSchedule(schedule), tzMode }, deviceTimezone);
}
