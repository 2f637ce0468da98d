import { hasDueTime, moveToTimezone } from '../recurrence';
import type { Task } from '../schemas';
import { isActiveTask } from '../tasks';
import { MINUTE_MS, toTimestamp } from '../time';
import { createQuietHours, type EscalationContext } from './quietHours';
import {
  createTimeline,
  getSnoozeEndMs,
  type EscalationFields,
  type EscalationKind,
  type Timeline,
  type TimelineAlert,
} from './timeline';

export interface OccurrenceAlert {
  kind: EscalationKind;
  fireAt: string;
  /** The position among the nudge times, from 1. It is 0 for an alert that precedes them. */
  nudgeNumber: number;
  /** True if quiet hours moved the alert to `fireAt`. */
  isDeferred: boolean;
}

export function toOccurrenceAlert(alert: TimelineAlert): OccurrenceAlert {
  const { kind, fireMs, nudgeNumber, isDeferred } = alert;
  return { kind, fireAt: toTimestamp(fireMs), nudgeNumber, isDeferred };
}

function createLocalTimeline(task: EscalationFields, context: EscalationContext): Timeline | null {
  const localTask = moveToTimezone(task, context.timezone);
  return hasDueTime(localTask) ? createTimeline(localTask, createQuietHours(context)) : null;
}

/** Returns every alert of one occurrence that is never completed, including the past ones. */
export function listOccurrenceAlerts(
  task: EscalationFields,
  context: EscalationContext,
): OccurrenceAlert[] {
  const timeline = createLocalTimeline(task, context);
  const alerts: OccurrenceAlert[] = [];
  let alert = timeline?.findAlertAfter(0);
  while (alert) {
    alerts.push(toOccurrenceAlert(alert));
    alert = timeline?.findAlertAfter(alert.fireMs);
  }
  return alerts;
}

/** Returns the first alert of this occurrence after `context.now`, or null if none remains. */
export function findNextAlert(
  task: Task,
  context: EscalationContext & { now: Date },
): OccurrenceAlert | null {
  const timeline = isActiveTask(task) ? createLocalTimeline(task, context) : null;
  const alert = timeline?.findAlertAfter(context.now.getTime());
  return alert ? toOccurrenceAlert(alert) : null;
}

/**
 * Returns 0 before the due time, 1 from then on, 2 once nudges have begun and 3 once the alarm has.
 * A done or missed task keeps the step at which it ended.
 */
export function getEscalationStep(task: Task, now: Date): 0 | 1 | 2 | 3 {
  const endedAt = task.completedAt ?? task.missedAt;
  const instantMs = endedAt ? Date.parse(endedAt) : now.getTime();
  const dueMs = task.dueAt ? Date.parse(task.dueAt) : Infinity;
  if (instantMs < dueMs) {
    return 0;
  }
  const snoozeEndMs = getSnoozeEndMs(task);
  const firstNudgeMs = Math.max(dueMs, snoozeEndMs) + task.nudgeMin * MINUTE_MS;
  if (task.level === 'breakthrough') {
    const firstAlarmMs = snoozeEndMs > dueMs ? snoozeEndMs : firstNudgeMs;
    return instantMs < firstAlarmMs ? 1 : 3;
  }
  return instantMs < firstNudgeMs ? 1 : 2;
}
