import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionStarted } from './accountSlice';

/** While "inProgress", the data is erased and the server retries revoking the sign-in link. */
type DeletionStatus = 'completed' | 'inProgress';

/** The Sign in screen reports `status`, so it outlives the local data. It is not stored. */
const initialState: { status: DeletionStatus | null } = { status: null };

export const accountDeletionSlice = createSlice({
  name: 'accountDeletion',
  initialState,
  reducers: {
    accountDeleted(state, { payload: status }: PayloadAction<DeletionStatus>) {
      state.status = status;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionStarted, () => initialState);
  },
});

export const { accountDeleted } = accountDeletionSlice.actions;
