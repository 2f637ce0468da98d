import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: { isForeground: false },
  reducers: {
    foregroundChanged(state, { payload: isForeground }: PayloadAction<boolean>) {
      state.isForeground = isForeground;
    },
  },
  selectors: {
    selectIsForeground: state => state.isForeground,
  },
});

export const { foregroundChanged } = lifecycleSlice.actions;
export const { selectIsForeground } = lifecycleSlice.selectors;
