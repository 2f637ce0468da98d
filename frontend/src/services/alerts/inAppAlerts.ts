import { DAY_MS, type PlannedAlert } from '@duebell/core';

import type { ServiceContext } from '../serviceContext';

type BlockedAlertListener = (alert: PlannedAlert) => void;

/** The open app raises fallback alarms and blocked alerts itself, because the OS may not. */
export interface InAppAlerts {
  /** Sets the timer for the first of `notifications` that the app has to raise. */
  scheduleNextAlert(notifications: PlannedAlert[]): void;
  /** `listener` gets each alert that fires while notifications are off. Returns the unsubscribe function. */
  addBlockedAlertListener(listener: BlockedAlertListener): () => void;
}

export function createInAppAlerts(
  { platform, store }: ServiceContext,
  requestReplan: () => void,
): InAppAlerts {
  const blockedAlertListeners = new Set<BlockedAlertListener>();
  let cancelTimer: (() => void) | undefined;

  function raiseAlert(alert: PlannedAlert): void {
    if (alert.kind !== 'alarm') {
      blockedAlertListeners.forEach(listener => listener(alert));
    }
    requestReplan();
  }

  function scheduleNextAlert(notifications: PlannedAlert[]): void {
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
        ? platform.clock.setTimer(requestReplan, DAY_MS)
        : platform.clock.setTimer(() => raiseAlert(nextAlert), delayMs);
  }

  return {
    scheduleNextAlert,
    addBlockedAlertListener: listener => {
      blockedAlertListeners.add(listener);
      return () => blockedAlertListeners.delete(listener);
    },
  };
}
