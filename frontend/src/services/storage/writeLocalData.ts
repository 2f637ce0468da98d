import type { TaskMutation, User } from '@duebell/core';

import type { KeyValueStorage } from '../../platform/storage';
import type { SyncOutcome } from '../../redux/actions';
import { splitIntoBatches } from './keyBatches';
import {
  FORMAT_VERSION,
  MUTATION_KEY_PREFIX,
  STORED_CURSOR,
  STORED_FORMAT_VERSION,
  STORED_LAST_SEQUENCE_NUMBER,
  STORED_SESSION_EXPIRY,
  STORED_USER,
  TASK_KEY_PREFIX,
} from './storageFormat';
import { readStoredValue } from './storedValues';

/** `setMany` is one SQLite transaction. */
function writeValues(storage: KeyValueStorage, values: Record<string, unknown>): Promise<void> {
  const entries = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
  return storage.setMany(Object.fromEntries(entries));
}

async function removeValues(
  storage: KeyValueStorage,
  keyPrefix: string,
  ids: string[],
): Promise<void> {
  for (const keys of splitIntoBatches(ids.map(id => keyPrefix + id))) {
    await storage.removeMany(keys);
  }
}

export function writeSignedInUser(storage: KeyValueStorage, user: User): Promise<void> {
  return writeValues(storage, {
    [STORED_FORMAT_VERSION.key]: FORMAT_VERSION,
    [STORED_USER.key]: user,
    [STORED_SESSION_EXPIRY.key]: false,
  });
}

export async function appendMutation(
  storage: KeyValueStorage,
  mutation: TaskMutation,
): Promise<void> {
  const sequenceNumber = ((await readStoredValue(storage, STORED_LAST_SEQUENCE_NUMBER)) ?? 0) + 1;
  await writeValues(storage, {
    [STORED_LAST_SEQUENCE_NUMBER.key]: sequenceNumber,
    [MUTATION_KEY_PREFIX + mutation.id]: { sequenceNumber, mutation },
  });
}

export function removeMutations(storage: KeyValueStorage, mutationIds: string[]): Promise<void> {
  return removeValues(storage, MUTATION_KEY_PREFIX, mutationIds);
}

/**
 * The order makes an interruption harmless: until the cursor is written the server sends the same
 * changes again, and it ignores a mutation that it has already applied.
 */
export async function writeSyncOutcome(
  storage: KeyValueStorage,
  outcome: SyncOutcome,
): Promise<void> {
  await removeValues(storage, TASK_KEY_PREFIX, outcome.removedTaskIds);
  await writeValues(storage, {
    ...Object.fromEntries(outcome.tasks.map(task => [TASK_KEY_PREFIX + task.id, task])),
    [STORED_USER.key]: outcome.user,
    [STORED_CURSOR.key]: outcome.cursor,
  });
  await removeMutations(storage, outcome.settledMutationIds);
}
