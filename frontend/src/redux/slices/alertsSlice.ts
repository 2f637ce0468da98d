import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Alarm } from '../../platform/alarm';
import { localDataCleared } from '../actions';

export interface RingingAlarm extends Alarm {
  /** True if the OS does not loop the sound, so the Alarm screen has to. */
  needsAppSound: boolean;
}

export type AlertDestination =
  { type: 'task'; taskId: string; seriesId: string } | { type: 'sharedTab' };

interface AlertsState {
  /** Oldest first. */
  ringingAlarms: RingingAlarm[];
  /** What the user opened from an alert. It waits here until the navigator can show it. */
  destination: AlertDestination | null;
}

const initialState: AlertsState = { ringingAlarms: [], destination: null };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    ringingAlarmsChanged(state, { payload }: PayloadAction<RingingAlarm[]>) {
      state.ringingAlarms = payload;
    },
    alarmStopped(state, { payload: taskId }: PayloadAction<string>) {
      state.ringingAlarms = state.ringingAlarms.filter(alarm => alarm.taskId !== taskId);
    },
    destinationChanged(state, { payload }: PayloadAction<AlertDestination | null>) {
      state.destination = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(localDataCleared, () => initialState);
  },
});

export const { ringingAlarmsChanged, alarmStopped, destinationChanged } = alertsSlice.actions;
