import { findNextAlert, isActiveTask, MINUTE_MS, type Settings, type Task } from '@duebell/core';

import type { ClockReading } from '../redux/slices/clockSlice';
import { formatDuration, formatTimeOfDay, getDayOffset } from './dateTimeText';
import { formatShortRecurrenceText } from './recurrenceText';
import { formatMemberName } from './sharedText';
import { formatShortTime, formatTimePhrase } from './shortTimeText';
import { formatTimezoneName } from './timezoneText';

/** A later alert is shown as a time of day, which does not change each minute. */
const MAX_COUNTDOWN_MIN = 59;

export interface TaskRowText {
  /** "18:00", "25 min late" or "Done at 08:02". */
  timeText: string;
  isLate: boolean;
  /** "due yesterday 21:00" or "15:00 in Berlin". */
  dueDetailText: string | null;
  /** "nudge in 5 min" or "snoozed until 10:25". */
  alertText: string | null;
  recurrenceText: string | null;
  /** "from Alex". */
  assignerText: string | null;
}

interface TaskRowContext {
  clock: ClockReading;
  settings: Settings;
  /** The display name of `task.creatorId`, if the device knows it. */
  creatorName: string | null;
}

function formatTimeText(task: Task, clock: ClockReading): string {
  if (task.completedAt !== null) {
    return `Done ${formatTimePhrase(task.completedAt, clock)}`;
  }
  if (task.dueAt === null) {
    return 'No due time';
  }
  const lateMs = clock.nowMs - Date.parse(task.dueAt);
  if (lateMs < 0 || task.status === 'missed') {
    const text = formatShortTime(task.dueAt, clock);
    return text.charAt(0).toUpperCase() + text.slice(1);
  }
  return lateMs < MINUTE_MS ? 'Due now' : `${formatDuration(lateMs)} late`;
}

/** Identifies an occurrence that was done on another day than it was due. */
function formatOccurrenceText(task: Task, clock: ClockReading): string | null {
  const { rrule, dueAt, completedAt } = task;
  if (rrule === null || dueAt === null || completedAt === null) {
    return null;
  }
  const wasDoneOnDueDate = getDayOffset(dueAt, clock) === getDayOffset(completedAt, clock);
  return wasDoneOnDueDate ? null : `due ${formatShortTime(dueAt, clock)}`;
}

/** Gives an upcoming fixed task's time in its own timezone, if the device shows another. */
function formatFixedTimeText({ tzMode, tz, dueAt }: Task, clock: ClockReading): string | null {
  if (tzMode !== 'fixed' || dueAt === null || Date.parse(dueAt) <= clock.nowMs) {
    return null;
  }
  const timeText = formatTimeOfDay(dueAt, { ...clock, timezone: tz });
  return timeText === formatTimeOfDay(dueAt, clock)
    ? null
    : `${timeText} in ${formatTimezoneName(tz)}`;
}

function formatSnoozeText(task: Task, clock: ClockReading): string | null {
  return isActiveTask(task) && task.snoozeUntil && Date.parse(task.snoozeUntil) > clock.nowMs
    ? `snoozed until ${formatShortTime(task.snoozeUntil, clock)}`
    : null;
}

function formatNextAlertText(task: Task, { clock, settings }: TaskRowContext): string | null {
  const { nowMs, timezone } = clock;
  const alert = findNextAlert(task, { settings, timezone, now: new Date(nowMs) });
  if (!alert) {
    return null;
  }
  const alertName = alert.kind === 'alarm' ? 'alarm' : 'nudge';
  const remainingMin = Math.ceil((Date.parse(alert.fireAt) - nowMs) / MINUTE_MS);
  return remainingMin <= MAX_COUNTDOWN_MIN
    ? `${alertName} in ${remainingMin} min`
    : `${alertName} ${formatTimePhrase(alert.fireAt, clock)}`;
}

/** Returns only primitives, so that a shallow comparison tells whether the row's text changed. */
export function formatTaskRowText(task: Task, context: TaskRowContext): TaskRowText {
  const { clock, creatorName } = context;
  const isLate = isActiveTask(task) && task.dueAt !== null && Date.parse(task.dueAt) <= clock.nowMs;
  const isAssigned = task.creatorId !== task.ownerId;
  return {
    timeText: formatTimeText(task, clock),
    isLate,
    dueDetailText: isActiveTask(task)
      ? formatFixedTimeText(task, clock)
      : formatOccurrenceText(task, clock),
    alertText:
      formatSnoozeText(task, clock) ?? (isLate ? formatNextAlertText(task, context) : null),
    recurrenceText: formatShortRecurrenceText(task),
    assignerText:
      isAssigned && creatorName !== null ? `from ${formatMemberName(creatorName)}` : null,
  };
}
