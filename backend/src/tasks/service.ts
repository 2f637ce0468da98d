import {
  advanceTasks,
  applyTaskMutations,
  clampUpdatedAt,
  type MutationResult,
  type Task,
  type TaskMutation,
  type TaskOrigin,
} from '@duebell/core';

import type { UserRow } from '../accounts/tables';
import type { Transaction } from '../database/transaction';
import { listActiveTasks, listAffectedOccurrences } from './queries';
import { diffTasks } from './taskChanges';
import { writeTaskChanges } from './writes';

/** Stores the difference between two states of some tasks of the locked user `ownerId`. */
export async function saveTasks(
  transaction: Transaction,
  ownerId: string,
  tasksBefore: readonly Task[],
  tasksAfter: readonly Task[],
): Promise<void> {
  await writeTaskChanges(transaction, ownerId, diffTasks(tasksBefore, tasksAfter));
}

/**
 * Applies `mutations` to the tasks of the locked `owner`. Returns one result per mutation, and the
 * affected occurrences in their new state.
 */
export async function mutateTasks(
  transaction: Transaction,
  owner: UserRow,
  mutations: readonly TaskMutation[],
  origin: TaskOrigin,
): Promise<{ tasks: Task[]; results: MutationResult[] }> {
  const { database, now } = transaction;
  const tasksBefore = await listAffectedOccurrences(database, owner.id, mutations);
  const outcome = applyTaskMutations(
    tasksBefore,
    mutations.map(mutation => ({
      ...mutation,
      updatedAt: clampUpdatedAt(mutation.updatedAt, now),
    })),
    { now, origin, timezone: owner.timezone, activeTaskCount: owner.activeTaskCount },
  );
  await saveTasks(transaction, owner.id, tasksBefore, outcome.tasks);
  return outcome;
}

/** Moves the floating tasks of the locked user `ownerId` to the same wall-clock time in `timezone`. */
export async function moveFloatingTasks(
  transaction: Transaction,
  ownerId: string,
  timezone: string,
): Promise<void> {
  const activeTasks = await listActiveTasks(transaction.database, ownerId);
  await saveTasks(
    transaction,
    ownerId,
    activeTasks,
    advanceTasks(activeTasks, transaction.now, timezone),
  );
}
