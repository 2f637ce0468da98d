import {
  applyTaskMutations,
  countActiveTasks,
  createOwnOrigin,
  getLatestTimestamp,
  taskMutationSchema,
  type Task,
  type TaskChanges,
  type TaskDraft,
  type TaskMutation,
} from '@duebell/core';
import uuid from 'react-native-uuid';

import { selectUserId } from '../../redux/selectors/accountSelectors';
import { selectStoredTasks } from '../../redux/selectors/taskSelectors';
import { mutationQueued } from '../../redux/slices/taskQueueSlice';
import { refreshClock } from '../clock/clockTicker';
import { ServiceError } from '../serviceError';
import type { ServiceContext } from '../serviceContext';
import { appendMutation } from '../storage/writeLocalData';

/** Identifies an occurrence, which may be a projected one. */
type TaskReference = Pick<Task, 'id' | 'seriesId'>;

type MutationPayload =
  | { type: 'create'; draft: TaskDraft }
  | { type: 'update'; changes: TaskChanges }
  | { type: 'snooze'; snoozeUntil: string | null }
  | { type: 'complete' | 'skip' | 'reopen' | 'delete' | 'restore' };

/**
 * Each method resolves once its mutation is in storage and in the store, and does not wait for the
 * server. It rejects, having changed nothing, if the mutation cannot apply or the write fails.
 */
export interface TaskEditor {
  createTask(draft: TaskDraft): Promise<TaskReference>;
  updateTask(task: TaskReference, changes: TaskChanges): Promise<void>;
  /** A null `snoozeUntil` cancels the snooze. */
  snoozeTask(task: TaskReference, snoozeUntil: string | null, actedAt?: Date): Promise<void>;
  /** `actedAt` is the time of a button press that was recorded while the app was not running. */
  completeTask(task: TaskReference, actedAt?: Date): Promise<void>;
  /** Skips an open occurrence or dismisses a missed one. */
  skipTask(task: TaskReference): Promise<void>;
  /** Undoes `completeTask` and `skipTask`. */
  reopenTask(task: TaskReference): Promise<void>;
  deleteSeries(task: TaskReference): Promise<void>;
  restoreSeries(task: TaskReference): Promise<void>;
}

/** `updatedAt` is never earlier than the series' last write, so an edit beats what it was based on. */
function buildMutation(
  task: TaskReference,
  payload: MutationPayload,
  occurrences: Task[],
  actedAt: Date,
): TaskMutation {
  const updatedAt = occurrences.reduce(
    (latest, occurrence) => getLatestTimestamp(latest, occurrence.updatedAt),
    actedAt.toISOString(),
  );
  const target = { taskId: task.id, seriesId: task.seriesId };
  return taskMutationSchema.parse({ id: uuid.v4(), ...target, updatedAt, ...payload });
}

export function createTaskEditor(context: ServiceContext): TaskEditor {
  const { platform, store, withStorageLock } = context;

  function queueMutation(
    task: TaskReference,
    payload: MutationPayload,
    actedAt?: Date,
  ): Promise<void> {
    return withStorageLock(async () => {
      refreshClock(context);
      const state = store.getState();
      const userId = selectUserId(state);
      if (userId === null) {
        throw new ServiceError(
          'signed_out',
          `cannot ${payload.type} task ${task.id} without a user`,
        );
      }
      const tasks = selectStoredTasks(state);
      const occurrences = tasks.filter(({ seriesId }) => seriesId === task.seriesId);
      const isDone = occurrences.some(({ id, status }) => id === task.id && status === 'done');
      if (payload.type === 'complete' && isDone) {
        return;
      }

      const mutation = buildMutation(
        task,
        payload,
        occurrences,
        actedAt ?? platform.clock.getNow(),
      );
      const { results } = applyTaskMutations(occurrences, [mutation], {
        timezone: state.clock.timezone,
        origin: createOwnOrigin(userId, 'app'),
        activeTaskCount: countActiveTasks(tasks),
      });
      const rejection = results[0]?.rejection;
      if (rejection) {
        throw new ServiceError(rejection.code, rejection.message);
      }
      await appendMutation(platform.storage, mutation);
      store.dispatch(mutationQueued(mutation));
    });
  }

  return {
    createTask: async draft => {
      const id = uuid.v4();
      const task = { id, seriesId: id };
      await queueMutation(task, { type: 'create', draft });
      return task;
    },
    updateTask: (task, changes) => queueMutation(task, { type: 'update', changes }),
    snoozeTask: (task, snoozeUntil, actedAt) =>
      queueMutation(task, { type: 'snooze', snoozeUntil }, actedAt),
    completeTask: (task, actedAt) => queueMutation(task, { type: 'complete' }, actedAt),
    skipTask: task => queueMutation(task, { type: 'skip' }),
    reopenTask: task => queueMutation(task, { type: 'reopen' }),
    deleteSeries: task => queueMutation(task, { type: 'delete' }),
    restoreSeries: task => queueMutation(task, { type: 'restore' }),
  };
}
