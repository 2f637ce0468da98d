import { DAY_MS, type PlannedAlert } from '@duebell/core';

import type { Alarm } from '../../platform/alarm';
import { alarmStopped } from '../../redux/slices/alertsSlice';
import { coalesceRuns } from '../concurrency';
import type { ServiceContext } from '../serviceContext';
import type { TaskEditor } from '../tasks/taskEditor';
import { applyButtonPress, applyRecordedPresses, type AlertButton } from './alertActions';
import type { AlertTarget } from './alertReference';
import { registerChannels } from './notificationChannels';
import { reconcileAlerts } from './reconcileAlerts';
import { buildTrialAlarm } from './trialAlarm';

type BlockedAlertListener = (alert: PlannedAlert) => void;

export interface AlertManager {
  /**
   * Applies the recorded alarm presses and brings the OS in line with the store. It does nothing
   * until the store is loaded. Never rejects: a failure is reported and the next replan repairs it.
   */
  replan(): Promise<void>;
  /** A replan that also schedules again the alerts that the OS lists as pending. */
  rescheduleAll(): Promise<void>;
  /** Stores the edit, stops the task's alarm and replans. If the write fails, it rejects and the alarm continues. */
  answerAlert(target: AlertTarget, button: AlertButton): Promise<void>;
  scheduleTrialAlarm(): Promise<void>;
  /** `listener` gets each alert that fires while notifications are off. Returns the unsubscribe function. */
  addBlockedAlertListener(listener: BlockedAlertListener): () => void;
}

export function createAlertManager(context: ServiceContext, taskEditor: TaskEditor): AlertManager {
  const { platform, store, reportError } = context;
  const blockedAlertListeners = new Set<BlockedAlertListener>();
  const answeredAtMsByTaskId = new Map<string, number>();
  let trialAlarm: Alarm | null = null;
  let hasChannels = false;
  let isRewriteRequested = false;
  let cancelTimer: (() => void) | undefined;

  /** The open app raises fallback alarms and blocked alerts itself, because the OS may not. */
  function scheduleInAppAlerts(notifications: PlannedAlert[]): void {
    cancelTimer?.();
    const isBlocked = store.getState().permissions.statuses.notifications !== 'granted';
    const nextAlert = notifications.find(({ kind }) => isBlocked || kind === 'alarm');
    if (!nextAlert) {
      return;
    }
    const delayMs = Date.parse(nextAlert.fireAt) - platform.clock.getNow().getTime();
    // A timer's delay overflows after 24 days, so a distant alert gets its timer from a later replan.
    cancelTimer =
      delayMs > DAY_MS
        ? platform.clock.setTimer(replan, DAY_MS)
        : platform.clock.setTimer(() => raiseInAppAlert(nextAlert), delayMs);
  }

  function raiseInAppAlert(alert: PlannedAlert): void {
    if (alert.kind !== 'alarm') {
      blockedAlertListeners.forEach(listener => listener(alert));
    }
    replan();
  }

  async function runReplan(): Promise<void> {
    const { sessionStatus } = store.getState().account;
    if (sessionStatus === 'loading' || sessionStatus === 'loadFailed') {
      return;
    }
    if (!hasChannels) {
      await registerChannels(platform.notifications);
      hasChannels = true;
    }
    await applyRecordedPresses(context, taskEditor).catch(reportError);

    const rewritesAll = isRewriteRequested;
    isRewriteRequested = false;
    try {
      scheduleInAppAlerts(
        await reconcileAlerts(context, { rewritesAll, trialAlarm, answeredAtMsByTaskId }),
      );
    } catch (error) {
      isRewriteRequested ||= rewritesAll;
      throw error;
    }
  }

  const replan = coalesceRuns(() => runReplan().catch(reportError));

  async function answerAlert(
    { taskId, seriesId }: AlertTarget,
    button: AlertButton,
  ): Promise<void> {
    const pressedAtMs = platform.clock.getNow().getTime();
    const ringingAlarm = store
      .getState()
      .alerts.ringingAlarms.find(alarm => alarm.taskId === taskId);
    await applyButtonPress(context, taskEditor, { taskId, seriesId, button, pressedAtMs });
    answeredAtMsByTaskId.set(taskId, pressedAtMs);
    // The replan would stop the alarm too, but it can be queued behind a long one.
    if (ringingAlarm) {
      store.dispatch(alarmStopped(taskId));
      await platform.alarm.stopAlarm(ringingAlarm.id);
    }
    await replan();
  }

  return {
    replan,
    answerAlert,
    rescheduleAll: () => {
      isRewriteRequested = true;
      return replan();
    },
    scheduleTrialAlarm: () => {
      trialAlarm = buildTrialAlarm(platform.clock.getNow());
      return replan();
    },
    addBlockedAlertListener: listener => {
      blockedAlertListeners.add(listener);
      return () => blockedAlertListeners.delete(listener);
    },
  };
}
