import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { localDataCleared, localDataLoaded } from '../actions';
import { sessionStarted } from './accountSlice';

/** The most important first. */
export const PERMISSION_NAMES = [
  'notifications',
  'channels',
  'sounds',
  'exactAlarms',
  'alarmKit',
  'fullScreen',
  'timeSensitive',
  'criticalAlerts',
  'battery',
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** The other permissions share the notification prompt. */
const STEP_NAMES = ['notifications', 'exactAlarms', 'alarmKit', 'fullScreen', 'battery'] as const;
export type PermissionStepName = (typeof STEP_NAMES)[number];

export type PermissionStatus = 'granted' | 'denied' | 'notDetermined' | 'unavailable';

/** A permission that does not matter on this device is absent. */
export type PermissionStatuses = Partial<Record<PermissionName, PermissionStatus>>;

/** True if the user can grant the permission and has not. */
export function isPermissionMissing(status: PermissionStatus | undefined): boolean {
  return status === 'denied' || status === 'notDetermined';
}

interface PermissionsState {
  statuses: PermissionStatuses;
  /** False while the device holds a user's data, also after the session has expired. */
  isFirstSignIn: boolean;
  /** The steps to show before Home. */
  stepNames: PermissionStepName[];
}

const initialState: PermissionsState = { statuses: {}, isFirstSignIn: true, stepNames: [] };

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionsChanged(state, { payload }: PayloadAction<PermissionStatuses>) {
      state.statuses = payload;
    },
    permissionStepsFinished(state) {
      state.stepNames = [];
    },
  },
  extraReducers: builder => {
    builder
      .addCase(localDataLoaded, (state, { payload: { user } }) => {
        state.isFirstSignIn = user === null;
      })
      .addCase(localDataCleared, ({ statuses }) => ({ ...initialState, statuses }))
      .addCase(sessionStarted, state => {
        if (state.isFirstSignIn) {
          state.stepNames = STEP_NAMES.filter(name => isPermissionMissing(state.statuses[name]));
          state.isFirstSignIn = false;
        }
      });
  },
});

export const { permissionsChanged, permissionStepsFinished } = permissionsSlice.actions;
