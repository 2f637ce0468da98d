import type { Task, TaskMutation } from '@duebell/core';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { localDataCleared, localDataLoaded, syncCompleted, type RejectedEdit } from '../actions';

interface TaskQueueState {
  cursor: number;
  /** The server's tasks as of `cursor`. */
  confirmedTasks: Task[];
  /** Oldest first. */
  pendingMutations: TaskMutation[];
  rejectedEdits: RejectedEdit[];
}

const initialState: TaskQueueState = {
  cursor: 0,
  confirmedTasks: [],
  pendingMutations: [],
  rejectedEdits: [],
};

export const taskQueueSlice = createSlice({
  name: 'taskQueue',
  initialState,
  reducers: {
    mutationQueued(state, { payload: mutation }: PayloadAction<TaskMutation>) {
      state.pendingMutations.push(mutation);
    },
    mutationDiscarded(state, { payload: mutationId }: PayloadAction<string>) {
      state.pendingMutations = state.pendingMutations.filter(({ id }) => id !== mutationId);
    },
    rejectedEditsChanged(state, { payload }: PayloadAction<RejectedEdit[]>) {
      state.rejectedEdits = payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(localDataLoaded, (_state, { payload }) => {
        const { cursor, confirmedTasks, pendingMutations, rejectedEdits } = payload;
        return { cursor, confirmedTasks, pendingMutations, rejectedEdits };
      })
      .addCase(localDataCleared, () => initialState)
      .addCase(syncCompleted, (state, { payload }) => {
        // Reading `original` avoids an Immer proxy for each task.
        const { confirmedTasks, pendingMutations } = original(state);
        const replacedIds = new Set([
          ...payload.removedTaskIds,
          ...payload.tasks.map(({ id }) => id),
        ]);
        const settledIds = new Set(payload.settledMutationIds);
        state.cursor = payload.cursor;
        if (replacedIds.size > 0) {
          state.confirmedTasks = [
            ...confirmedTasks.filter(({ id }) => !replacedIds.has(id)),
            ...payload.tasks,
          ];
        }
        if (settledIds.size > 0) {
          state.pendingMutations = pendingMutations.filter(({ id }) => !settledIds.has(id));
        }
      });
  },
});

export const { mutationQueued, mutationDiscarded, rejectedEditsChanged } = taskQueueSlice.actions;
