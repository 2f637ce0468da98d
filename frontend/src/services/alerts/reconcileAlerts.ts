import type { PlannedAlert } from '@duebell/core';

import type { Alarm } from '../../platform/alarm';
import type { ServiceContext } from '../serviceContext';
import { readAlertSnapshot, writeLastPlan, type AlertSnapshot } from './alertSnapshot';
import {
  canUseNativeAlarms,
  listAlarms,
  listDeviceAlerts,
  omitAlarms,
  planWithFallbackAlarms,
  type DevicePlan,
  type DevicePlanOptions,
} from './devicePlan';
import { planLateAlerts } from './lateAlerts';
import { reconcileRingingAlarms, reconcileScheduledAlarms } from './reconcileAlarms';
import {
  reconcileDeliveredNotifications,
  reconcilePendingNotifications,
} from './reconcileNotifications';

interface ReconcileOptions {
  /** Schedules every alert again, for when the OS may have dropped alerts that it still lists. */
  rewritesAll: boolean;
  trialAlarm: Alarm | null;
  /** When the user last answered each task's alarm. */
  answeredAtMsByTaskId: ReadonlyMap<string, number>;
}

/** Schedules the alarms that the native module may and can hold. Returns the plan for notifee. */
async function scheduleAlarms(
  context: ServiceContext,
  snapshot: AlertSnapshot,
  planOptions: DevicePlanOptions,
  ringingAlarms: Alarm[],
): Promise<DevicePlan> {
  const usesNativeAlarms = canUseNativeAlarms(snapshot);
  const alerts = usesNativeAlarms ? listDeviceAlerts(snapshot, planOptions) : [];
  const nativeAlarms = await reconcileScheduledAlarms(context, snapshot, listAlarms(alerts));
  const notifications = omitAlarms(alerts, nativeAlarms);
  return usesNativeAlarms && listAlarms(notifications).length === 0
    ? { notifications, fallbackAlarms: [] }
    : planWithFallbackAlarms(snapshot, planOptions, { nativeAlarms, ringingAlarms });
}

/**
 * Plans the alerts, compares the plan with what the OS holds and applies the difference. Returns the
 * pending notifications. It requires a loaded store, and two calls must not overlap.
 */
export async function reconcileAlerts(
  context: ServiceContext,
  { rewritesAll, trialAlarm, answeredAtMsByTaskId }: ReconcileOptions,
): Promise<PlannedAlert[]> {
  const snapshot = await readAlertSnapshot(context);
  const ringingFallbackAlarms = await reconcileRingingAlarms(
    context,
    snapshot,
    answeredAtMsByTaskId,
  );
  await reconcileDeliveredNotifications(context, snapshot, ringingFallbackAlarms);

  const { delayedIds, replacements } = planLateAlerts(snapshot, rewritesAll);
  const isTrialPending =
    snapshot.userId !== null && trialAlarm !== null && trialAlarm.fireAtMs > snapshot.clock.nowMs;
  const planOptions = {
    trialAlarm: isTrialPending ? trialAlarm : null,
    reservedCount: delayedIds.length + replacements.length,
  };

  const { notifications, fallbackAlarms } = await scheduleAlarms(
    context,
    snapshot,
    planOptions,
    ringingFallbackAlarms,
  );
  await reconcilePendingNotifications(context, snapshot, {
    alerts: [...replacements, ...notifications],
    delayedIds,
    rewritesAll,
  });
  await writeLastPlan(context, snapshot, [...ringingFallbackAlarms, ...fallbackAlarms]);
  return notifications;
}
