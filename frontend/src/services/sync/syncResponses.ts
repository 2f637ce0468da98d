import {
  isRetainedOnDevice,
  type MutationResult,
  type SyncRequest,
  type SyncResponse,
} from '@duebell/core';
import uuid from 'react-native-uuid';

import { syncCompleted, type RejectedEdit } from '../../redux/actions';
import { selectStoredTasks } from '../../redux/selectors/taskSelectors';
import { pendingSettingsChanged } from '../../redux/slices/accountSlice';
import { mutationDiscarded, rejectedEditsChanged } from '../../redux/slices/taskQueueSlice';
import type { StoreState } from '../../redux/store';
import type { ServiceContext } from '../serviceContext';
import type { ServiceError } from '../serviceError';
import { STORED_PENDING_SETTINGS, STORED_REJECTED_EDITS } from '../storage/storageFormat';
import { writeStoredValue } from '../storage/storedValues';
import { removeMutations, writeSyncOutcome } from '../storage/writeLocalData';

// Every function here requires the storage lock.

function listRejectedEdits(state: StoreState, results: MutationResult[]): RejectedEdit[] {
  return results.flatMap(({ mutationId, rejection }) => {
    if (rejection === null) {
      return [];
    }
    const mutation = state.taskQueue.pendingMutations.find(({ id }) => id === mutationId);
    const task =
      mutation?.type === 'create'
        ? mutation.draft
        : selectStoredTasks(state).find(({ seriesId }) => seriesId === mutation?.seriesId);
    return { id: mutationId, code: rejection.code, taskTitle: task?.title ?? null };
  });
}

async function addRejectedEdits(
  { platform, store }: ServiceContext,
  edits: RejectedEdit[],
): Promise<void> {
  const { rejectedEdits } = store.getState().taskQueue;
  const newEdits = edits.filter(edit => !rejectedEdits.some(({ id }) => id === edit.id));
  if (newEdits.length > 0) {
    await writeStoredValue(platform.storage, STORED_REJECTED_EDITS, [
      ...rejectedEdits,
      ...newEdits,
    ]);
    store.dispatch(rejectedEditsChanged([...rejectedEdits, ...newEdits]));
  }
}

/** Keeps the pending settings if the user changed them again while `request` was in flight. */
async function clearSentSettings(
  { platform, store }: ServiceContext,
  request: SyncRequest,
): Promise<void> {
  if (request.settings === store.getState().account.pendingSettings) {
    await writeStoredValue(platform.storage, STORED_PENDING_SETTINGS, null);
    store.dispatch(pendingSettingsChanged(null));
  }
}

export async function clearRejectedEdits({ platform, store }: ServiceContext): Promise<void> {
  // An unreadable mutation stays in storage until the user has been told about it.
  const editIds = store.getState().taskQueue.rejectedEdits.map(({ id }) => id);
  await removeMutations(platform.storage, editIds);
  await writeStoredValue(platform.storage, STORED_REJECTED_EDITS, []);
  store.dispatch(rejectedEditsChanged([]));
}

export async function applySyncResponse(
  context: ServiceContext,
  request: SyncRequest,
  { user, cursor, tasks, removedTaskIds, results }: SyncResponse,
): Promise<void> {
  const state = context.store.getState();
  const now = context.platform.clock.getNow();
  // The reply to cursor 0 is the complete list, so it replaces every confirmed task.
  const staleTaskIds = state.taskQueue.confirmedTasks
    .filter(task => request.cursor === 0 || !isRetainedOnDevice(task, now))
    .map(({ id }) => id);
  const receivedIds = new Set(tasks.map(({ id }) => id));
  const outcome = {
    user,
    cursor,
    tasks,
    removedTaskIds: [...removedTaskIds, ...staleTaskIds].filter(id => !receivedIds.has(id)),
    settledMutationIds: results.map(({ mutationId }) => mutationId),
  };
  await addRejectedEdits(context, listRejectedEdits(state, results));
  await writeSyncOutcome(context.platform.storage, outcome);
  context.store.dispatch(syncCompleted(outcome));
  await clearSentSettings(context, request);
}

/**
 * Discards the mutation or the settings that a 400 reply names, so that they do not block the
 * queue. Rethrows `error` if it names neither.
 */
export async function discardInvalidEdit(
  context: ServiceContext,
  request: SyncRequest,
  error: ServiceError,
): Promise<void> {
  const [fieldName, mutationIndex] = error.message.split(/[.:]/);
  const mutation = fieldName === 'mutations' ? request.mutations[Number(mutationIndex)] : undefined;
  if (mutation) {
    const results = [{ mutationId: mutation.id, rejection: error }];
    await addRejectedEdits(context, listRejectedEdits(context.store.getState(), results));
    await removeMutations(context.platform.storage, [mutation.id]);
    context.store.dispatch(mutationDiscarded(mutation.id));
  } else if (request.settings && (fieldName === 'settings' || fieldName === 'quietEnd')) {
    await addRejectedEdits(context, [{ id: uuid.v4(), code: 'settings_invalid', taskTitle: null }]);
    await clearSentSettings(context, request);
  } else {
    throw error;
  }
}
