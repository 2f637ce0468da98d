import { MINUTE_MS, type Task } from '@duebell/core';

import type { DeviceClock } from '../../platform/clock';
import { selectCurrentTasks } from '../../redux/selectors/taskSelectors';
import { clockRead, type ClockReading } from '../../redux/slices/clockSlice';
import { selectIsForeground } from '../../redux/slices/lifecycleSlice';
import { watchStore } from '../../redux/store';
import type { ServiceContext } from '../serviceContext';

export function readClock(clock: DeviceClock): ClockReading {
  return {
    nowMs: clock.getNow().getTime(),
    timezone: clock.getTimezone(),
    uses24HourClock: clock.uses24HourClock(),
  };
}

/** Copies the device's time, timezone and hour format into the store. */
export function refreshClock({ platform, store }: ServiceContext): void {
  store.dispatch(clockRead(readClock(platform.clock)));
}

/** Returns the time from `nowMs` to the next full minute or due time. */
function getRefreshDelayMs(tasks: Task[], nowMs: number): number {
  let delayMs = MINUTE_MS - (nowMs % MINUTE_MS);
  for (const { dueAt } of tasks) {
    const untilDueMs = dueAt === null ? Infinity : Date.parse(dueAt) - nowMs;
    if (untilDueMs > 0 && untilDueMs < delayMs) {
      delayMs = untilDueMs;
    }
  }
  return delayMs;
}

/** Keeps the store's clock current in the foreground. Returns the function that stops it. */
export function startClockTicker(context: ServiceContext): () => void {
  const { platform, store } = context;
  let cancelTimer: (() => void) | undefined;

  function scheduleRefresh(): void {
    cancelTimer?.();
    if (selectIsForeground(store.getState())) {
      const nowMs = platform.clock.getNow().getTime();
      const delayMs = getRefreshDelayMs(selectCurrentTasks(store.getState()), nowMs);
      cancelTimer = platform.clock.setTimer(() => refreshClock(context), delayMs);
    }
  }

  const unsubscribeFunctions = [
    // Each refresh yields new current tasks, which schedules the next refresh.
    watchStore(store, selectCurrentTasks, scheduleRefresh),
    watchStore(store, selectIsForeground, scheduleRefresh),
  ];
  scheduleRefresh();
  return () => {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    cancelTimer?.();
  };
}
