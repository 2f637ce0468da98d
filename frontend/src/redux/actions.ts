import type { SettingsUpdate, Task, TaskMutation, User } from '@duebell/core';
import { createAction } from '@reduxjs/toolkit';

/** An edit that the server refused. It is shown until the user dismisses it. */
export interface RejectedEdit {
  id: string;
  code: string;
  /** Null for a settings change or a task that is no longer on the device. */
  taskTitle: string | null;
}

export interface LocalData {
  user: User | null;
  isSessionExpired: boolean;
  pendingSettings: SettingsUpdate | null;
  cursor: number;
  confirmedTasks: Task[];
  pendingMutations: TaskMutation[];
  rejectedEdits: RejectedEdit[];
}

/** The effect of one `/sync` exchange, over all of its pages. */
export interface SyncOutcome {
  user: User;
  cursor: number;
  tasks: Task[];
  removedTaskIds: string[];
  /** The mutations that the server applied or rejected. */
  settledMutationIds: string[];
}

export const localDataLoaded = createAction<LocalData>('localData/loaded');

/** Every slice that holds user data resets on this action. */
export const localDataCleared = createAction('localData/cleared');

export const syncCompleted = createAction<SyncOutcome>('sync/completed');
