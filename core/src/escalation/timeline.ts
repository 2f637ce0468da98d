/** The alerts of one occurrence. Each is computed on request, because a firm task has about 285. */
import type { DueSchedule } from '../recurrence';
import type { TaskSchedule, Task } from '../schemas';
import { getMissedDeadlineMs, MIN_OCCURRENCE_DURATION_MS } from '../tasks';
import { MINUTE_MS } from '../time';
import { findNudgeAfter, GENTLE_NUDGE_COUNT } from './nudges';
import type { QuietHours } from './quietHours';

/** The fields of a task or a draft that determine its alerts. */
export type EscalationFields = TaskSchedule &
  Pick<Task, 'level' | 'headsUpMin' | 'nudgeMin'> &
  Partial<Pick<Task, 'snoozeUntil'>>;

export type EscalationKind = 'headsUp' | 'due' | 'nudge' | 'alarm';

export interface TimelineAlert {
  kind: EscalationKind;
  fireMs: number;
  /** The position among the nudge times, from 1. It is 0 for an alert that precedes them. */
  nudgeNumber: number;
  /** True for the due alert, and for an alarm that replaces it after a snooze or quiet hours. */
  announcesDue: boolean;
  isDeferred: boolean;
}

export interface Timeline {
  /** Returns the first alert that fires later than `afterMs`. */
  findAlertAfter(afterMs: number): TimelineAlert | null;
}

function buildAlert(kind: EscalationKind, fireMs: number, nudgeNumber = 0): TimelineAlert {
  const announcesDue = kind !== 'headsUp' && nudgeNumber === 0;
  return { kind, fireMs, nudgeNumber, announcesDue, isDeferred: false };
}

export function getSnoozeEndMs({ snoozeUntil }: EscalationFields): number {
  return snoozeUntil ? Date.parse(snoozeUntil) : -Infinity;
}

/** Returns the alerts that precede the nudges, in order. */
function listOpeningAlerts(
  task: EscalationFields,
  dueMs: number,
  catchUpMs?: number,
): TimelineAlert[] {
  const snoozeEndMs = getSnoozeEndMs(task);
  if (catchUpMs !== undefined && catchUpMs > snoozeEndMs) {
    return [buildAlert('due', catchUpMs)];
  }
  if (snoozeEndMs >= dueMs) {
    const isAlarm = task.level === 'breakthrough' && snoozeEndMs > dueMs;
    return [buildAlert(isAlarm ? 'alarm' : 'due', snoozeEndMs)];
  }
  const alerts = task.snoozeUntil ? [buildAlert('headsUp', snoozeEndMs)] : [];
  const headsUpMs = dueMs - task.headsUpMin * MINUTE_MS;
  if (task.headsUpMin > 0 && headsUpMs > snoozeEndMs) {
    alerts.push(buildAlert('headsUp', headsUpMs));
  }
  return [...alerts, buildAlert('due', dueMs)];
}

/** `catchUpMs` replaces the time of a due alert that a timezone change skipped over. */
export function createTimeline(
  task: EscalationFields & DueSchedule,
  quietHours: QuietHours,
  catchUpMs?: number,
): Timeline {
  const { level, nudgeMin } = task;
  const dueMs = Date.parse(task.dueAt);
  const nudgeStartMs = Math.max(dueMs, getSnoozeEndMs(task));
  const openingAlerts = listOpeningAlerts(task, dueMs, catchUpMs);
  let deadlineMs: number | undefined;

  function isBeforeDeadline(instantMs: number): boolean {
    // The deadline needs a rule expansion, which most timelines can avoid.
    if (instantMs < dueMs + MIN_OCCURRENCE_DURATION_MS) {
      return true;
    }
    deadlineMs ??= getMissedDeadlineMs(task);
    return instantMs < deadlineMs;
  }

  function findUndeferredAlertAfter(afterMs: number): TimelineAlert | null {
    const openingAlert = openingAlerts.find(({ fireMs }) => fireMs > afterMs);
    if (openingAlert) {
      return openingAlert;
    }
    const { nudgeNumber, offsetMs } = findNudgeAfter(nudgeMin, afterMs - nudgeStartMs);
    if (level === 'gentle' && nudgeNumber > GENTLE_NUDGE_COUNT) {
      return null;
    }
    const kind = level === 'breakthrough' ? 'alarm' : 'nudge';
    return buildAlert(kind, nudgeStartMs + offsetMs, nudgeNumber);
  }

  /** Merges the alerts from `firstAlert` to `endMs`. An alarm outranks the due alert, which outranks the rest. */
  function collapseAlerts(firstAlert: TimelineAlert, endMs: number): TimelineAlert {
    let collapsed = firstAlert;
    let next = findUndeferredAlertAfter(firstAlert.fireMs);
    while (next && next.fireMs <= endMs && next.kind !== 'nudge' && collapsed.kind !== 'alarm') {
      collapsed = { ...next, announcesDue: collapsed.announcesDue || next.announcesDue };
      next = findUndeferredAlertAfter(next.fireMs);
    }
    return { ...collapsed, fireMs: endMs, isDeferred: collapsed.fireMs < endMs };
  }

  function findAlertAfter(afterMs: number): TimelineAlert | null {
    // The alerts since the start of a window that is in progress have not fired yet.
    const currentWindow = quietHours.findWindow(afterMs, level);
    const alert = findUndeferredAlertAfter(currentWindow ? currentWindow.startMs - 1 : afterMs);
    if (alert === null) {
      return null;
    }
    const fireMs = quietHours.deferInstant(alert.fireMs, level);
    if (!isBeforeDeadline(fireMs)) {
      return null;
    }
    return fireMs === alert.fireMs ? alert : collapseAlerts(alert, fireMs);
  }

  return { findAlertAfter };
}
