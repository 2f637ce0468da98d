import { toTimestamp, type Settings, type Task, type TimezoneChange } from '@duebell/core';
import type { Notification } from '@notifee/react-native';
import type { z } from 'zod';

import type { Alarm } from '../../platform/alarm';
import type { PlatformServices } from '../../platform/platformServices';
import { selectSettings, selectUserId } from '../../redux/selectors/accountSelectors';
import type { ClockReading } from '../../redux/slices/clockSlice';
import type { PermissionStatuses } from '../../redux/slices/permissionsSlice';
import { readClock } from '../clock/clockTicker';
import { refreshPermissions } from '../permissions/permissionStatuses';
import type { ServiceContext } from '../serviceContext';
import { STORED_LAST_PLAN } from '../storage/storageFormat';
import { readStoredValue, writeStoredValue } from '../storage/storedValues';
import { listActiveTasks } from './alertReference';

type LastPlan = z.infer<typeof STORED_LAST_PLAN.schema>;

/** The state of the app and of the OS that one replan works from. */
export interface AlertSnapshot {
  os: PlatformServices['os'];
  clock: ClockReading;
  timezoneChange: TimezoneChange;
  permissions: PermissionStatuses;
  userId: string | null;
  settings: Settings;
  activeTasks: Task[];
  pendingNotifications: Notification[];
  deliveredNotifications: Notification[];
  scheduledNativeAlarms: Alarm[];
  ringingNativeAlarms: Alarm[];
  lastPlan: LastPlan | undefined;
}

function getTimezoneChange(
  lastPlan: LastPlan | undefined,
  { timezone, nowMs }: ClockReading,
): TimezoneChange {
  return lastPlan?.timezone === timezone
    ? lastPlan.timezoneChange
    : { previousTimezone: lastPlan?.timezone ?? timezone, changedAt: toTimestamp(nowMs) };
}

export async function readAlertSnapshot(context: ServiceContext): Promise<AlertSnapshot> {
  const { platform, store } = context;
  const [permissions, pending, delivered, scheduledNativeAlarms, ringingNativeAlarms, lastPlan] =
    await Promise.all([
      refreshPermissions(context),
      platform.notifications.getTriggerNotifications(),
      platform.notifications.getDisplayedNotifications(),
      platform.alarm.listScheduledAlarms(),
      platform.alarm.listRingingAlarms(),
      readStoredValue(platform.storage, STORED_LAST_PLAN),
    ]);
  // The clock is read last, so an alert that fired during the reads is not scheduled again.
  const clock = readClock(platform.clock);
  return {
    os: platform.os,
    clock,
    timezoneChange: getTimezoneChange(lastPlan, clock),
    permissions,
    userId: selectUserId(store.getState()),
    settings: selectSettings(store.getState()),
    activeTasks: listActiveTasks(context),
    pendingNotifications: pending.map(({ notification }) => notification),
    deliveredNotifications: delivered.map(({ notification }) => notification),
    scheduledNativeAlarms,
    ringingNativeAlarms,
    lastPlan,
  };
}

/** Writes nothing if the value is unchanged or the snapshot's user is no longer on the device. */
export async function writeLastPlan(
  { platform, store, withStorageLock }: ServiceContext,
  { userId, clock, timezoneChange, lastPlan }: AlertSnapshot,
  fallbackAlarms: Alarm[],
): Promise<void> {
  const plan = { timezone: clock.timezone, timezoneChange, fallbackAlarms };
  if (userId === null || JSON.stringify(plan) === JSON.stringify(lastPlan)) {
    return;
  }
  await withStorageLock(async () => {
    if (selectUserId(store.getState()) === userId) {
      await writeStoredValue(platform.storage, STORED_LAST_PLAN, plan);
    }
  });
}
