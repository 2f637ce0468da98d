import { advanceTask, DELETED_TASK_RETENTION_MS, toTimestamp, type Task } from '@duebell/core';
import { and, inArray, lte, type SQL } from 'drizzle-orm';

import { lockUsers } from '../accounts/users';
import type { ServiceContext } from '../context';
import { runTransaction, type Transaction } from '../database/transaction';
import { TASK_COLUMNS } from './queries';
import { saveTasks } from './service';
import { tasks } from './tables';

const BATCH_TASK_COUNT = 500;

type TaskTransform = (task: Task, now: Date) => Task[];

/** Returns false if no task matches `condition`. */
async function transformBatch(
  transaction: Transaction,
  condition: SQL,
  transformTask: TaskTransform,
): Promise<boolean> {
  const { database, now } = transaction;
  const candidates = await database
    .select({ ownerId: tasks.ownerId })
    .from(tasks)
    .where(condition)
    .limit(BATCH_TASK_COUNT);
  const ownerIds = [...new Set(candidates.map(candidate => candidate.ownerId))];
  if (ownerIds.length === 0) {
    return false;
  }
  await lockUsers(transaction, ownerIds);
  // Read again under the locks: a request or another process may have changed the candidates.
  const batch = await database
    .select(TASK_COLUMNS)
    .from(tasks)
    .where(and(inArray(tasks.ownerId, ownerIds), condition))
    .orderBy(tasks.ownerId)
    .limit(BATCH_TASK_COUNT);
  for (const ownerId of ownerIds) {
    const tasksBefore = batch.filter(task => task.ownerId === ownerId);
    const tasksAfter = tasksBefore.flatMap(task => transformTask(task, now));
    await saveTasks(transaction, ownerId, tasksBefore, tasksAfter);
  }
  return true;
}

/** Replaces each task that matches `condition`. No result of `transformTask` may match it. */
async function transformTasks(
  context: ServiceContext,
  condition: SQL,
  transformTask: TaskTransform,
): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    hasMore = await runTransaction(context, transaction =>
      transformBatch(transaction, condition, transformTask),
    );
  }
}

/** Marks each task past its deadline as missed, and rolls recurring ones forward. */
export function markMissedTasks(context: ServiceContext): Promise<void> {
  const isPastDeadline = lte(tasks.missedDeadlineAt, context.clock.getNow().toISOString());
  return transformTasks(context, isPastDeadline, advanceTask);
}

/** Replaces each deleted task with a tombstone once it can no longer be restored. */
export function purgeDeletedTasks(context: ServiceContext): Promise<void> {
  const cutoff = toTimestamp(context.clock.getNow().getTime() - DELETED_TASK_RETENTION_MS);
  return transformTasks(context, lte(tasks.deletedAt, cutoff), () => []);
}
