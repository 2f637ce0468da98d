import { SECOND_MS, type PlannedAlert } from '@duebell/core';
import type {
  Notification,
  NotificationAndroid,
  NotificationIOS,
  TimestampTrigger,
} from '@notifee/react-native';
import { z } from 'zod';

import type { PlatformServices } from '../../platform/platformServices';
import type { ClockReading } from '../../redux/slices/clockSlice';
import type { PermissionStatuses } from '../../redux/slices/permissionsSlice';
import { parseStoredText } from '../storage/storedValues';
import { alertReferenceSchema, toAlertReference } from './alertReference';
import { formatAlertText } from './alertText';
import { SET_ALARM_CLOCK, SET_AND_ALLOW_WHILE_IDLE, TIMESTAMP_TRIGGER } from './notifeeEnums';
import { getAlertChannel, TASK_ACTIONS, TASK_CATEGORY_ID } from './notificationChannels';
import { BASE_ANDROID_OPTIONS, encodeNotificationText } from './notificationContent';

/** Notifee throws for a past timestamp, and an alert's time can pass during the replan. */
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;

const notifiedAlertSchema = alertReferenceSchema.extend({
  kind: z.enum(['headsUp', 'due', 'nudge', 'alarm', 'limitNotice']),
});
export type NotifiedAlert = z.infer<typeof notifiedAlertSchema>;

interface NotificationContext {
  os: PlatformServices['os'];
  clock: ClockReading;
  permissions: PermissionStatuses;
}

/** Returns undefined for a notification that `buildAlertNotification` did not build. */
export function parseNotifiedAlert({ data }: Notification): NotifiedAlert | undefined {
  return typeof data?.alert === 'string'
    ? parseStoredText(data.alert, notifiedAlertSchema)
    : undefined;
}

export function listNotifiedAlerts(notifications: Notification[]): NotifiedAlert[] {
  return notifications.flatMap(notification => parseNotifiedAlert(notification) ?? []);
}

/** True if `alerts` has a later one for the task of `alert`. */
export function hasLaterAlert(alerts: NotifiedAlert[], alert: NotifiedAlert): boolean {
  return alerts.some(
    ({ taskId, fireAtMs }) => taskId === alert.taskId && fireAtMs > alert.fireAtMs,
  );
}

function buildAndroidOptions(alert: PlannedAlert): NotificationAndroid {
  const options = { ...BASE_ANDROID_OPTIONS, channelId: getAlertChannel(alert).id };
  if (alert.kind === 'limitNotice') {
    return options;
  }
  return {
    ...options,
    actions: TASK_ACTIONS.map(({ id, title }) => ({ title, pressAction: { id } })),
    loopSound: alert.kind === 'alarm',
  };
}

function buildIosOptions(alert: PlannedAlert, permissions: PermissionStatuses): NotificationIOS {
  const sound = `${getAlertChannel(alert).sound}.wav`;
  if (alert.kind === 'limitNotice') {
    return { sound, interruptionLevel: 'timeSensitive' };
  }
  const options = { sound, categoryId: TASK_CATEGORY_ID, threadId: alert.taskId };
  if (alert.kind !== 'alarm') {
    const passesFocus = alert.kind !== 'headsUp' && alert.level !== 'gentle';
    return { ...options, interruptionLevel: passesFocus ? 'timeSensitive' : 'active' };
  }
  return {
    ...options,
    ...(permissions.criticalAlerts === 'granted'
      ? { interruptionLevel: 'critical', critical: true, criticalVolume: 1 }
      : { interruptionLevel: 'timeSensitive' }),
    // In the foreground the Alarm screen shows and sounds instead.
    foregroundPresentationOptions: { banner: false, sound: false, list: true },
  };
}

/** `data.fingerprint` differs between two notifications with one id if the older must be replaced. */
export function buildAlertNotification(
  alert: PlannedAlert,
  { os, clock, permissions }: NotificationContext,
): Notification {
  const notifiedAlert: NotifiedAlert = { ...toAlertReference(alert), kind: alert.kind };
  const content = {
    ...encodeNotificationText(formatAlertText(alert, clock), os),
    ...(os === 'ios'
      ? { ios: buildIosOptions(alert, permissions) }
      : { android: buildAndroidOptions(alert) }),
  };
  // An iOS trigger keeps its wall-clock time, so a timezone change moves it to a wrong instant.
  const fingerprint = JSON.stringify([
    content,
    alert.dueAt,
    clock.timezone,
    permissions.exactAlarms,
  ]);
  return { id: alert.id, ...content, data: { alert: JSON.stringify(notifiedAlert), fingerprint } };
}

export function buildAlertTrigger(
  alert: PlannedAlert,
  permissions: PermissionStatuses,
  now: Date,
): TimestampTrigger {
  // Doze delays every other exact type. Without the permission, notifee drops an exact trigger.
  const type = permissions.exactAlarms === 'granted' ? SET_ALARM_CLOCK : SET_AND_ALLOW_WHILE_IDLE;
  const fireMs = Math.max(Date.parse(alert.fireAt), now.getTime() + MIN_TRIGGER_DELAY_MS);
  return {
    type: TIMESTAMP_TRIGGER,
    // iOS rounds down to the second, and a replan would repeat an alert that fired early.
    timestamp: Math.ceil(fireMs / SECOND_MS) * SECOND_MS,
    alarmManager: { type },
  };
}
