/** Fits core's plan to the platform: its limit, and the means by which it can ring an alarm. */
import { planAlerts, SECOND_MS, toTimestamp, type PlannedAlert } from '@duebell/core';

import type { Alarm } from '../../platform/alarm';
import { toAlertReference } from './alertReference';
import type { AlertSnapshot } from './alertSnapshot';

/** Android allows 500 alarms and iOS 64 pending notifications. */
const MAX_ALERT_COUNT_BY_OS = { android: 200, ios: 60 };

/** An iOS notification sounds for under 30 s and cannot loop. */
const ALARM_REPEAT_COUNT = 10;
const ALARM_REPEAT_INTERVAL_MS = 30 * SECOND_MS;

export interface DevicePlan {
  /** Sorted by `fireAt`. */
  notifications: PlannedAlert[];
  /** Each task's next alarm that rings as a notification. */
  fallbackAlarms: Alarm[];
}

export interface DevicePlanOptions {
  trialAlarm: Alarm | null;
  /** The number of pending notifications outside the plan that count towards the limit. */
  reservedCount: number;
}

function toAlarm(alert: PlannedAlert): Alarm {
  return { ...toAlertReference(alert), id: alert.id, title: alert.title };
}

function toPlannedAlert({ id, taskId, seriesId, title, dueAtMs, fireAtMs }: Alarm): PlannedAlert {
  return {
    id,
    taskId,
    seriesId,
    title,
    kind: 'alarm',
    level: 'breakthrough',
    dueAt: toTimestamp(dueAtMs),
    fireAt: toTimestamp(fireAtMs),
    snoozeUntil: null,
    nudgeNumber: 0,
    isDeferred: false,
  };
}

function sortByFireTime(alerts: PlannedAlert[]): PlannedAlert[] {
  return [...alerts].sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt));
}

export function listDeviceAlerts(
  snapshot: AlertSnapshot,
  { trialAlarm, reservedCount }: DevicePlanOptions,
): PlannedAlert[] {
  const { os, clock, activeTasks, settings, timezoneChange } = snapshot;
  const alerts = planAlerts({
    tasks: activeTasks,
    settings,
    now: new Date(clock.nowMs),
    timezone: clock.timezone,
    timezoneChange,
    maxAlertCount: MAX_ALERT_COUNT_BY_OS[os] - reservedCount,
  });
  return trialAlarm ? sortByFireTime([toPlannedAlert(trialAlarm), ...alerts]) : alerts;
}

function listRepeats(alarm: Alarm): Alarm[] {
  return Array.from({ length: ALARM_REPEAT_COUNT }, (_, index) => ({
    ...alarm,
    id: `${alarm.id}/repeat/${index}`,
    fireAtMs: alarm.fireAtMs + (index + 1) * ALARM_REPEAT_INTERVAL_MS,
  }));
}

export function canUseNativeAlarms({ os, permissions }: AlertSnapshot): boolean {
  return os === 'android' || permissions.alarmKit === 'granted';
}

export function listAlarms(alerts: PlannedAlert[]): Alarm[] {
  return alerts.filter(({ kind }) => kind === 'alarm').map(toAlarm);
}

export function omitAlarms(alerts: PlannedAlert[], alarms: Alarm[]): PlannedAlert[] {
  const omittedIds = new Set(alarms.map(({ id }) => id));
  return alerts.filter(({ id }) => !omittedIds.has(id));
}

/**
 * Plans a notification for each alarm that is not in `nativeAlarms`. On iOS, `ringingAlarms` keep
 * their remaining repeats and the soonest alarm gets the rest.
 */
export function planWithFallbackAlarms(
  snapshot: AlertSnapshot,
  { trialAlarm, reservedCount }: DevicePlanOptions,
  { nativeAlarms, ringingAlarms }: { nativeAlarms: Alarm[]; ringingAlarms: Alarm[] },
): DevicePlan {
  const { os, clock, activeTasks } = snapshot;
  const hasAlarm =
    trialAlarm !== null ||
    ringingAlarms.length > 0 ||
    activeTasks.some(({ level }) => level === 'breakthrough');
  const repeatCount = os === 'ios' && hasAlarm ? ALARM_REPEAT_COUNT : 0;
  const planOptions = { trialAlarm, reservedCount: reservedCount + repeatCount };
  const alerts = omitAlarms(listDeviceAlerts(snapshot, planOptions), nativeAlarms);
  const alarms = listAlarms(alerts);
  const repeats = [...ringingAlarms, ...alarms.slice(0, 1)]
    .flatMap(listRepeats)
    .filter(({ fireAtMs }) => fireAtMs > clock.nowMs)
    .slice(0, repeatCount);
  return {
    notifications: sortByFireTime([...alerts, ...repeats.map(toPlannedAlert)]),
    fallbackAlarms: alarms.filter(
      alarm => alarm === alarms.find(({ taskId }) => taskId === alarm.taskId),
    ),
  };
}
