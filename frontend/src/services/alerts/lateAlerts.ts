import { getDeferredTime, HOUR_MS, SECOND_MS, toTimestamp, type PlannedAlert } from '@duebell/core';

import {
  hasLaterAlert,
  listNotifiedAlerts,
  parseNotifiedAlert,
  type NotifiedAlert,
} from './alertNotification';
import { findTargetTask, isAlertCurrent } from './alertReference';
import type { AlertSnapshot } from './alertSnapshot';

/** Android can deliver an inexact trigger an hour late. */
const MAX_DELIVERY_DELAY_MS_BY_OS = { android: HOUR_MS, ios: 5 * SECOND_MS };

/** A pending notification that still applies, but is in no plan because its time has passed. */
type LateAlert = NotifiedAlert & { id: string };

interface LateAlertPlan {
  /** The notifications that the OS is still expected to deliver. */
  delayedIds: string[];
  /** One immediate alert for each task whose latest notification the OS failed to deliver. */
  replacements: PlannedAlert[];
}

function listLateAlerts({ pendingNotifications, activeTasks, clock }: AlertSnapshot): LateAlert[] {
  return pendingNotifications
    .flatMap(notification => {
      const alert = parseNotifiedAlert(notification);
      return alert && notification.id ? { ...alert, id: notification.id } : [];
    })
    .filter(alert => alert.fireAtMs <= clock.nowMs && isAlertCurrent(activeTasks, alert));
}

/** Returns null in quiet hours. */
function buildReplacement(
  { activeTasks, clock, settings }: AlertSnapshot,
  alert: LateAlert,
): PlannedAlert | null {
  const task = findTargetTask(activeTasks, alert);
  const fireAt = toTimestamp(clock.nowMs);
  if (!task?.dueAt || getDeferredTime(fireAt, task.level, { settings, timezone: clock.timezone })) {
    return null;
  }
  const { id, kind, taskId } = alert;
  const { seriesId, title, level, dueAt, snoozeUntil } = task;
  const taskFields = { taskId, seriesId, title, level, dueAt, snoozeUntil };
  return { id, kind, fireAt, nudgeNumber: 0, isDeferred: false, ...taskFields };
}

/** With `rewritesAll`, no listed trigger is expected to fire. */
export function planLateAlerts(snapshot: AlertSnapshot, rewritesAll: boolean): LateAlertPlan {
  const { os, clock, deliveredNotifications } = snapshot;
  const lateAlerts = listLateAlerts(snapshot);
  const pastAlerts = [...lateAlerts, ...listNotifiedAlerts(deliveredNotifications)];

  function isDelayed({ fireAtMs }: LateAlert): boolean {
    return !rewritesAll && clock.nowMs - fireAtMs <= MAX_DELIVERY_DELAY_MS_BY_OS[os];
  }

  return {
    delayedIds: lateAlerts.filter(isDelayed).map(({ id }) => id),
    replacements: lateAlerts
      .filter(alert => !isDelayed(alert) && !hasLaterAlert(pastAlerts, alert))
      .flatMap(alert => buildReplacement(snapshot, alert) ?? []),
  };
}
