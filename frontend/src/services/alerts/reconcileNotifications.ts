import type { PlannedAlert } from '@duebell/core';
import type { Notification } from '@notifee/react-native';

import type { PlatformServices } from '../../platform/platformServices';
import type { ServiceContext } from '../serviceContext';
import {
  buildAlertNotification,
  buildAlertTrigger,
  hasLaterAlert,
  listNotifiedAlerts,
  parseNotifiedAlert,
} from './alertNotification';
import { isAlertCurrent, type AlertTarget } from './alertReference';
import type { AlertSnapshot } from './alertSnapshot';

interface PendingOptions {
  alerts: PlannedAlert[];
  delayedIds: string[];
  rewritesAll: boolean;
}

function listIds(notifications: Notification[]): string[] {
  return notifications.flatMap(({ id }) => id ?? []);
}

/** True if `alert`, which the snapshot lists as pending, has fired since. */
async function hasFiredDuringReplan(
  { clock, notifications }: PlatformServices,
  alert: PlannedAlert,
): Promise<boolean> {
  if (Date.parse(alert.fireAt) > clock.getNow().getTime()) {
    return false;
  }
  const triggers = await notifications.getTriggerNotifications();
  return !triggers.some(({ notification }) => notification.id === alert.id);
}

/** Cancels first, so that the pending count stays within the limit, then schedules soonest first. */
export async function reconcilePendingNotifications(
  { platform, reportError }: ServiceContext,
  snapshot: AlertSnapshot,
  { alerts, delayedIds, rewritesAll }: PendingOptions,
): Promise<void> {
  const { pendingNotifications, permissions } = snapshot;
  const keptIds = new Set([...alerts.map(({ id }) => id), ...delayedIds]);
  const obsoleteIds = listIds(pendingNotifications).filter(id => !keptIds.has(id));
  if (obsoleteIds.length > 0) {
    await platform.notifications.cancelTriggerNotifications(obsoleteIds).catch(reportError);
  }

  const fingerprintById = new Map(
    pendingNotifications.map(({ id, data }) => [id, data?.fingerprint]),
  );
  for (const alert of alerts) {
    const notification = buildAlertNotification(alert, snapshot);
    const isUpToDate =
      !rewritesAll && fingerprintById.get(alert.id) === notification.data?.fingerprint;
    if (
      isUpToDate ||
      (fingerprintById.has(alert.id) && (await hasFiredDuringReplan(platform, alert)))
    ) {
      continue;
    }
    const trigger = buildAlertTrigger(alert, permissions, platform.clock.getNow());
    // One refused notification must not prevent the later ones.
    await platform.notifications
      .createTriggerNotification(notification, trigger)
      .catch(reportError);
  }
}

/** Removes the delivered notifications that no longer apply, and all of them after sign-out. */
export async function reconcileDeliveredNotifications(
  { platform, reportError }: ServiceContext,
  { os, userId, activeTasks, deliveredNotifications }: AlertSnapshot,
  ringingAlarms: AlertTarget[],
): Promise<void> {
  const deliveredAlerts = listNotifiedAlerts(deliveredNotifications);

  function isObsolete(notification: Notification): boolean {
    const alert = parseNotifiedAlert(notification);
    if (!alert) {
      return userId === null;
    }
    // iOS groups a task's notifications in one thread instead.
    if (os === 'android' && hasLaterAlert(deliveredAlerts, alert)) {
      return true;
    }
    return alert.kind === 'alarm'
      ? !ringingAlarms.some(({ taskId }) => taskId === alert.taskId)
      : !isAlertCurrent(activeTasks, alert);
  }

  const obsoleteIds = listIds(deliveredNotifications.filter(isObsolete));
  if (obsoleteIds.length > 0) {
    await platform.notifications.cancelDisplayedNotifications(obsoleteIds).catch(reportError);
  }
}
