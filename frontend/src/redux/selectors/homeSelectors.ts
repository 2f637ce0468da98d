import { createSelector } from '@reduxjs/toolkit';

import type { StoreState } from '../store';
import { buildHomeSections, type TaskSection } from './taskSections';
import { selectCurrentTasks } from './taskSelectors';

export const selectHomeSections = createSelector(
  [selectCurrentTasks, (state: StoreState) => state.clock],
  buildHomeSections,
);

function selectSectionSize(state: StoreState, sectionId: TaskSection['id']): number {
  return selectHomeSections(state).find(({ id }) => id === sectionId)?.tasks.length ?? 0;
}

export function selectDoneTodayCount(state: StoreState): number {
  return selectSectionSize(state, 'doneToday');
}

export function selectRemainingTodayCount(state: StoreState): number {
  return selectSectionSize(state, 'overdue') + selectSectionSize(state, 'today');
}

/** Also true while the device has a network but cannot sync with the server. */
export function selectIsOffline({ connection }: StoreState): boolean {
  return !connection.hasNetwork || connection.lastSyncResult === 'failed';
}

/** False until the first sync after sign-in, when an empty list does not mean an empty account. */
export function selectHasSynced({ taskQueue, connection }: StoreState): boolean {
  return taskQueue.cursor > 0 || connection.lastSyncResult === 'succeeded';
}
