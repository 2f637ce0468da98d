import {
  advanceTasks,
  applyTaskMutations,
  clampUpdatedAt,
  type MutationResult,
  type Task,
  type TaskMutation,
  type TaskOrigin,
} from '@duebell/core';
import { and, eq, type SQL } from 'drizzle-orm';

import type { UserRow } from '../accounts/tables';
import { reportOutcomes } from '../assignments/outcomes';
import { cancelRequestsOfEndedSources } from '../assignments/updates';
import type { Transaction } from '../database/transaction';
import { listActiveTasks, listAffectedOccurrences, TASK_COLUMNS } from './queries';
import { tasks } from './tables';
import { diffTasks } from './taskChanges';
import { writeTaskChanges } from './writes';

/**
 * Stores the difference between two states of some tasks of the locked user `ownerId`, with its
 * effects on assignments. Every task write goes through here.
 */
export async function saveTasks(
  transaction: Transaction,
  ownerId: string,
  tasksBefore: readonly Task[],
  tasksAfter: readonly Task[],
): Promise<void> {
  const changes = diffTasks(tasksBefore, tasksAfter);
  await writeTaskChanges(transaction, ownerId, changes);
  await cancelRequestsOfEndedSources(transaction, ownerId, changes);
  await reportOutcomes(transaction, ownerId, changes);
}

/** `mutateTasks` for a caller that has already read `tasksBefore`, the affected occurrences. */
export async function mutateLoadedTasks(
  transaction: Transaction,
  owner: UserRow,
  tasksBefore: readonly Task[],
  mutations: readonly TaskMutation[],
  origin: TaskOrigin,
): Promise<{ tasks: Task[]; results: MutationResult[] }> {
  const { now } = transaction;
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
  const tasksBefore = await listAffectedOccurrences(transaction.database, owner.id, mutations);
  return mutateLoadedTasks(transaction, owner, tasksBefore, mutations, origin);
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

/** Sets `origin` on each task of the locked user `ownerId` that matches `condition`. */
export async function setTaskOrigin(
  transaction: Transaction,
  ownerId: string,
  condition: SQL,
  origin: Partial<Pick<Task, 'creatorId' | 'spaceId'>>,
): Promise<void> {
  const tasksBefore = await transaction.database
    .select(TASK_COLUMNS)
    .from(tasks)
    .where(and(eq(tasks.ownerId, ownerId), condition));
  const tasksAfter = tasksBefore.map(task => ({ ...task, ...origin }));
  await saveTasks(transaction, ownerId, tasksBefore, tasksAfter);
}
