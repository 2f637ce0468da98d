import type { Task } from '@duebell/core';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { StoreState } from '../store';
import { selectUserId } from './accountSelectors';
import { advanceStoredTasks } from './advancedTasks';
import { createQueueReplayer } from './queueReplay';

const selectQueueReplayer = createSelector(
  [
    (state: StoreState) => state.taskQueue.confirmedTasks,
    (state: StoreState) => state.clock.timezone,
    selectUserId,
  ],
  createQueueReplayer,
);

/** The confirmed tasks with the pending mutations applied. Includes deleted series. */
export const selectStoredTasks = createSelector(
  [selectQueueReplayer, (state: StoreState) => state.taskQueue.pendingMutations],
  (replayQueue, pendingMutations): Task[] => replayQueue(pendingMutations),
);

/** The tasks as the user sees them: in the device's timezone and advanced to the current time. */
export const selectCurrentTasks = createSelector(
  [
    selectStoredTasks,
    (state: StoreState) => state.clock.nowMs,
    (state: StoreState) => state.clock.timezone,
  ],
  (tasks, nowMs, timezone): Task[] =>
    advanceStoredTasks(tasks, new Date(nowMs), timezone).filter(task => task.deletedAt === null),
  // The default cache would keep one result for each `nowMs`.
  { memoize: lruMemoize },
);

export function selectTask(state: StoreState, taskId: string): Task | undefined {
  return selectCurrentTasks(state).find(task => task.id === taskId);
}
