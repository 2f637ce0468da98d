import { SECOND_MS } from '@duebell/core';

import type { Alarm } from '../../platform/alarm';
import { alarmStopped } from '../../redux/slices/alertsSlice';
import { coalesceRuns } from '../concurrency';
import type { ServiceContext } from '../serviceContext';
import type { TaskEditor } from '../tasks/taskEditor';
import { applyButtonPress, applyRecordedPresses, type AlertButton } from './alertActions';
import type { AlertTarget } from './alertReference';
import { createInAppAlerts, type InAppAlerts } from './inAppAlerts';
import { registerChannels } from './notificationChannels';
import { reconcileAlerts } from './reconcileAlerts';
import { buildTrialAlarm } from './trialAlarm';

const MAX_RETRY_COUNT = 3;
const RETRY_DELAY_MS = 5 * SECOND_MS;

export interface AlertManager extends Pick<InAppAlerts, 'addBlockedAlertListener'> {
  /**
   * Applies the recorded alarm presses and brings the OS in line with the store. It does nothing
   * until the store is loaded. Never rejects: a failure is reported and retried.
   */
  replan(): Promise<void>;
  /** A replan that also schedules again the alerts that the OS lists as pending. */
  rescheduleAll(): Promise<void>;
  /** Stores the edit, stops the task's alarm and replans. If the write fails, it rejects and the alarm continues. */
  answerAlert(target: AlertTarget, button: AlertButton): Promise<void>;
  scheduleTrialAlarm(): Promise<void>;
}

export function createAlertManager(context: ServiceContext, taskEditor: TaskEditor): AlertManager {
  const { platform, store, reportError } = context;
  const replan = coalesceRuns(runReplan);
  const inAppAlerts = createInAppAlerts(context, replan);
  /** The answers that no replan has applied yet. */
  const answeredAtMsByTaskId = new Map<string, number>();
  let trialAlarm: Alarm | null = null;
  let hasChannels = false;
  let isRewriteRequested = false;
  let failureCount = 0;
  let cancelRetry: (() => void) | undefined;

  /** Resolves to the errors. A step that later steps do not depend on reports its error and continues. */
  async function runReplanSteps(rewritesAll: boolean): Promise<unknown[]> {
    const errors: unknown[] = [];
    const replanContext = { ...context, reportError: (error: unknown) => errors.push(error) };
    try {
      if (!hasChannels) {
        await registerChannels(platform.notifications);
        hasChannels = true;
      }
      await applyRecordedPresses(context, taskEditor).catch(replanContext.reportError);
      const options = { rewritesAll, trialAlarm, answeredAtMsByTaskId };
      inAppAlerts.scheduleNextAlert(await reconcileAlerts(replanContext, options));
    } catch (error) {
      errors.push(error);
    }
    return errors;
  }

  /** An answer that stayed would silence the task's later alarms if the clock moved backwards. */
  function deleteAnswers(appliedAnswers: ReadonlyMap<string, number>): void {
    for (const [taskId, answeredAtMs] of appliedAnswers) {
      if (answeredAtMsByTaskId.get(taskId) === answeredAtMs) {
        answeredAtMsByTaskId.delete(taskId);
      }
    }
  }

  async function runReplan(): Promise<void> {
    const { sessionStatus } = store.getState().account;
    if (sessionStatus === 'loading' || sessionStatus === 'loadFailed') {
      return;
    }
    cancelRetry?.();
    const answers = new Map(answeredAtMsByTaskId);
    const rewritesAll = isRewriteRequested;
    isRewriteRequested = false;

    const errors = await runReplanSteps(rewritesAll);
    if (errors.length === 0) {
      failureCount = 0;
      deleteAnswers(answers);
      return;
    }
    // One cause usually fails every notification of the plan.
    reportError(errors[0]);
    isRewriteRequested ||= rewritesAll;
    failureCount += 1;
    if (failureCount <= MAX_RETRY_COUNT) {
      cancelRetry = platform.clock.setTimer(replan, RETRY_DELAY_MS);
    }
  }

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
    addBlockedAlertListener: inAppAlerts.addBlockedAlertListener,
  };
}
