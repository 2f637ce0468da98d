import { MINUTE_MS } from '@duebell/core';

import type { Alarm } from '../../platform/alarm';
import { ringingAlarmsChanged } from '../../redux/slices/alertsSlice';
import type { ServiceContext } from '../serviceContext';
import { isAlertCurrent } from './alertReference';
import type { AlertSnapshot } from './alertSnapshot';
import { TRIAL_TASK_ID } from './trialAlarm';

const TRIAL_TIMEOUT_MS = 5 * MINUTE_MS;

function isAlarmCurrent({ userId, clock, activeTasks }: AlertSnapshot, alarm: Alarm): boolean {
  return alarm.taskId === TRIAL_TASK_ID
    ? userId !== null && clock.nowMs - alarm.fireAtMs <= TRIAL_TIMEOUT_MS
    : isAlertCurrent(activeTasks, alarm);
}

/** Returns each task's latest fallback alarm whose time has passed, whether or not the OS showed it. */
function listFiredFallbackAlarms({ lastPlan, clock }: AlertSnapshot): Alarm[] {
  const firedAlarms =
    lastPlan?.fallbackAlarms.filter(({ fireAtMs }) => fireAtMs <= clock.nowMs) ?? [];
  return [...new Map(firedAlarms.map(alarm => [alarm.taskId, alarm])).values()];
}

/**
 * Stops the alarms that no longer apply and puts the others in the store. Returns the ringing
 * fallback alarms.
 */
export async function reconcileRingingAlarms(
  { platform, store, reportError }: ServiceContext,
  snapshot: AlertSnapshot,
  answeredAtMsByTaskId: ReadonlyMap<string, number>,
): Promise<Alarm[]> {
  const { os, permissions, ringingNativeAlarms } = snapshot;

  function keepsRinging(alarm: Alarm): boolean {
    const answeredAtMs = answeredAtMsByTaskId.get(alarm.taskId) ?? -Infinity;
    return alarm.fireAtMs > answeredAtMs && isAlarmCurrent(snapshot, alarm);
  }

  // Without notifications Android's service has no visible controls, so it plays no sound.
  const isNativeSoundLooping = os === 'ios' || permissions.notifications === 'granted';
  const fallbackAlarms = listFiredFallbackAlarms(snapshot).filter(keepsRinging);
  const ringingAlarms = [
    ...ringingNativeAlarms
      .filter(keepsRinging)
      .map(alarm => ({ ...alarm, needsAppSound: !isNativeSoundLooping })),
    ...fallbackAlarms.map(alarm => ({ ...alarm, needsAppSound: true })),
  ];
  if (JSON.stringify(ringingAlarms) !== JSON.stringify(store.getState().alerts.ringingAlarms)) {
    store.dispatch(ringingAlarmsChanged(ringingAlarms));
  }
  for (const { id } of ringingNativeAlarms.filter(alarm => !keepsRinging(alarm))) {
    await platform.alarm.stopAlarm(id).catch(reportError);
  }
  return fallbackAlarms;
}

function getFingerprint(alarms: Alarm[]): string {
  return JSON.stringify(alarms.map(({ id, dueAtMs, title }) => `${id} ${dueAtMs} ${title}`).sort());
}

/** Resolves to the alarms that are scheduled, which are fewer if the OS refused some. */
export async function reconcileScheduledAlarms(
  { platform, reportError }: ServiceContext,
  { scheduledNativeAlarms }: AlertSnapshot,
  alarms: Alarm[],
): Promise<Alarm[]> {
  if (getFingerprint(alarms) === getFingerprint(scheduledNativeAlarms)) {
    return alarms;
  }
  try {
    await platform.alarm.replaceScheduledAlarms(alarms);
    return alarms;
  } catch (error) {
    reportError(error);
    return platform.alarm.listScheduledAlarms();
  }
}
