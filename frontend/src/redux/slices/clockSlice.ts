import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A reading of the device clock. It is refreshed at least each minute while the app is open. */
export interface ClockReading {
  nowMs: number;
  timezone: string;
  uses24HourClock: boolean;
}

const initialState: ClockReading = { nowMs: 0, timezone: 'UTC', uses24HourClock: true };

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockRead: (_state, { payload }: PayloadAction<ClockReading>) => payload,
  },
});

export const { clockRead } = clockSlice.actions;
