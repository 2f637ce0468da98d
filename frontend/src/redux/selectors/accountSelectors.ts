import { DEFAULT_SETTINGS, type Settings } from '@duebell/core';
import { createSelector } from '@reduxjs/toolkit';

import type { StoreState } from '../store';

export function selectIsSignedIn(state: StoreState): boolean {
  return state.account.sessionStatus === 'signedIn';
}

export function selectUserId(state: StoreState): string | null {
  return state.account.user?.id ?? null;
}

/** The confirmed settings with the unsynced changes applied. */
export const selectSettings = createSelector(
  [(state: StoreState) => state.account.user, (state: StoreState) => state.account.pendingSettings],
  (user, pendingSettings): Settings => ({
    ...DEFAULT_SETTINGS,
    ...user,
    ...pendingSettings?.changes,
  }),
);

export function selectUnsyncedEditCount({ taskQueue, account }: StoreState): number {
  return taskQueue.pendingMutations.length + (account.pendingSettings === null ? 0 : 1);
}
