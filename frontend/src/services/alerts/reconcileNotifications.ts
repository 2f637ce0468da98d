import { HOUR_MS, SECOND_MS, type PlannedAlert } from '@duebell/core';
import type { Notification } from '@notifee/react-native';

import type { ServiceContext } from '../serviceContext';
import {
  buildAlertNotification,
  buildAlertTrigger,
  parseNotifiedAlert,
  type NotifiedAlert,
} from './alertNotification';
import { isAlertCurrent, type AlertTarget } from './alertReference';
import type { AlertSnapshot } from './alertSnapshot';

/** Android can deliver an inexact trigger an hour late. */
const MAX_DELIVERY_DELAY_MS_BY_OS = { android: HOUR_MS, ios: 5 * SECOND_MS };

function listIds(notifications: Notification[]): string[] {
  return notifications.flatMap(({ id }) => id ?? []);
}

/** Returns the pending notifications whose time has passed and that the OS is still to deliver. */
export function listDelayedNotificationIds(snapshot: AlertSnapshot): string[] {
  const { os, clock, activeTasks, pendingNotifications } = snapshot;

  function isDelayed(notification: Notification): boolean {
    const alert = parseNotifiedAlert(notification);
    if (!alert || alert.fireAtMs > clock.nowMs) {
      return false;
    }
    return (
      clock.nowMs - alert.fireAtMs <= MAX_DELIVERY_DELAY_MS_BY_OS[os] &&
      isAlertCurrent(activeTasks, alert)
    );
  }

  return listIds(pendingNotifications.filter(isDelayed));
}

/** Cancels first, so that the pending count stays within the limit, then schedules soonest first. */
export async function reconcilePendingNotifications(
  { platform, reportError }: ServiceContext,
  snapshot: AlertSnapshot,
  {
    alerts,
    delayedIds,
    rewritesAll,
  }: { alerts: PlannedAlert[]; delayedIds: string[]; rewritesAll: boolean },
): Promise<void> {
  const { pendingNotifications, permissions } = snapshot;
  const keptIds = new Set([...alerts.map(({ id }) => id), ...delayedIds]);
  const obsoleteIds = listIds(pendingNotifications).filter(id => !keptIds.has(id));
  if (obsoleteIds.length > 0) {
    await platform.notifications.cancelTriggerNotifications(obsoleteIds);
  }

  const fingerprintById = new Map(
    pendingNotifications.map(({ id, data }) => [id, data?.fingerprint]),
  );
  for (const alert of alerts) {
    const notification = buildAlertNotification(alert, snapshot);
    if (rewritesAll || fingerprintById.get(alert.id) !== notification.data?.fingerprint) {
      const trigger = buildAlertTrigger(alert, permissions, platform.clock.getNow());
      // One refused notification must not prevent the later ones.
      await platform.notifications
        .createTriggerNotification(notification, trigger)
        .catch(reportError);
    }
  }
}

/** Removes the delivered notifications that no longer apply, and all of them after sign-out. */
export async function reconcileDeliveredNotifications(
  { platform }: ServiceContext,
  { os, userId, activeTasks, deliveredNotifications }: AlertSnapshot,
  ringingAlarms: AlertTarget[],
): Promise<void> {
  const deliveredAlerts = deliveredNotifications.flatMap(
    notification => parseNotifiedAlert(notification) ?? [],
  );

  function isSuperseded(alert: NotifiedAlert): boolean {
    return deliveredAlerts.some(
      ({ taskId, fireAtMs }) => taskId === alert.taskId && fireAtMs > alert.fireAtMs,
    );
  }

  function isObsolete(notification: Notification): boolean {
    const alert = parseNotifiedAlert(notification);
    if (!alert) {
      return userId === null;
    }
    // iOS groups a task's notifications in one thread instead.
    if (os === 'android' && isSuperseded(alert)) {
      return true;
    }
    return alert.kind === 'alarm'
      ? !ringingAlarms.some(({ taskId }) => taskId === alert.taskId)
      : !isAlertCurrent(activeTasks, alert);
  }

  const obsoleteIds = listIds(deliveredNotifications.filter(isObsolete));
  if (obsoleteIds.length > 0) {
    await platform.notifications.cancelDisplayedNotifications(obsoleteIds);
  }
}
