import { MINUTE_MS } from '@duebell/core';

import { selectCurrentTasks } from '../../redux/selectors/taskSelectors';
import { clockRead } from '../../redux/slices/clockSlice';
import { watchStore } from '../../redux/store';
import type { ServiceContext } from '../serviceContext';

/** Copies the device's time, timezone and hour format into the store. */
export function refreshClock({ platform: { clock }, store }: ServiceContext): void {
  store.dispatch(
    clockRead({
      nowMs: clock.getNow().getTime(),
      timezone: clock.getTimezone(),
      uses24HourClock: clock.uses24HourClock(),
    }),
  );
}

/** Refreshes the clock at each full minute and each due time. Returns the function that stops it. */
export function startClockTicker(context: ServiceContext): () => void {
  const { platform, store } = context;
  let cancelTimer: (() => void) | undefined;

  // Each refresh yields new current tasks, which schedules the next refresh.
  const unsubscribe = watchStore(store, selectCurrentTasks, scheduleRefresh);

  function scheduleRefresh(): void {
    const nowMs = platform.clock.getNow().getTime();
    let delayMs = MINUTE_MS - (nowMs % MINUTE_MS);
    for (const { dueAt } of selectCurrentTasks(store.getState())) {
      const untilDueMs = dueAt === null ? Infinity : Date.parse(dueAt) - nowMs;
      if (untilDueMs > 0 && untilDueMs < delayMs) {
        delayMs = untilDueMs;
      }
    }
    cancelTimer?.();
    cancelTimer = platform.clock.setTimer(() => refreshClock(context), delayMs);
  }

  refreshClock(context);
  scheduleRefresh();
  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}
