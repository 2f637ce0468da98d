import type { SettingsUpdate, User } from '@duebell/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { localDataCleared, localDataLoaded, syncCompleted } from '../actions';

interface AccountState {
  /** While "expired", the user's tasks, queue and alerts stay until they sign in again. */
  sessionStatus: 'loading' | 'loadFailed' | 'signedOut' | 'signedIn' | 'expired';
  /** As the server last confirmed it. */
  user: User | null;
  pendingSettings: SettingsUpdate | null;
}

const initialState: AccountState = { sessionStatus: 'loading', user: null, pendingSettings: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    localDataLoadFailed(state) {
      state.sessionStatus = 'loadFailed';
    },
    sessionStarted(state, { payload: user }: PayloadAction<User>) {
      state.sessionStatus = 'signedIn';
      state.user = user;
    },
    sessionExpired(state) {
      state.sessionStatus = 'expired';
    },
    pendingSettingsChanged(state, { payload }: PayloadAction<SettingsUpdate | null>) {
      state.pendingSettings = payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(
        localDataLoaded,
        (_state, { payload: { user, pendingSettings, isSessionExpired } }) => {
          const userStatus = isSessionExpired ? 'expired' : 'signedIn';
          return { sessionStatus: user === null ? 'signedOut' : userStatus, user, pendingSettings };
        },
      )
      .addCase(localDataCleared, () => ({ ...initialState, sessionStatus: 'signedOut' }))
      .addCase(syncCompleted, (state, { payload: { user } }) => {
        // An equal user keeps its reference, so that a sync alone renders and replans nothing.
        if (JSON.stringify(user) !== JSON.stringify(state.user)) {
          state.user = user;
        }
      });
  },
});

export const { localDataLoadFailed, sessionStarted, sessionExpired, pendingSettingsChanged } =
  accountSlice.actions;
