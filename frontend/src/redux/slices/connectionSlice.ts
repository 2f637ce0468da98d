import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { localDataCleared, syncCompleted } from '../actions';

interface ConnectionState {
  hasNetwork: boolean;
  /** Null until the first sync of this process ends. */
  lastSyncResult: 'succeeded' | 'failed' | null;
}

const initialState: ConnectionState = { hasNetwork: true, lastSyncResult: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, { payload: hasNetwork }: PayloadAction<boolean>) {
      state.hasNetwork = hasNetwork;
    },
    syncFailed(state) {
      state.lastSyncResult = 'failed';
    },
  },
  extraReducers: builder => {
    builder
      .addCase(syncCompleted, state => {
        state.lastSyncResult = 'succeeded';
      })
      .addCase(localDataCleared, state => {
        state.lastSyncResult = null;
      });
  },
});

export const { networkChanged, syncFailed } = connectionSlice.actions;
