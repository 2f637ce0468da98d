import { advanceTask, DELETED_TASK_RETENTION_MS, toTimestamp, type Task } from '@duebell/core';
import { and, inArray, lte, notInArray } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { lockUsers } from '../accounts/users';
import type { ServiceContext } from '../context';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { TASK_COLUMNS } from './queries';
import { saveTasks } from './service';
import { tasks } from './tables';

/** Bounds how long one transaction holds the locks of the tasks' owners. */
const BATCH_TASK_COUNT = 200;

/** Applies to each task whose indexed `column` is at or before `cutoff`. */
interface TaskJob {
  column: PgColumn;
  cutoff: string;
  /** Returns the tasks that replace `task`. The job must apply to none of them. */
  transformTask: (task: Task, now: Date) => Task[];
}

function getOwnerIds(rows: Pick<Task, 'ownerId'>[]): string[] {
  return [...new Set(rows.map(row => row.ownerId))];
}

/** The order keeps the tasks of one owner together, because each owner costs one write. */
function selectBatch(database: Database, job: TaskJob, ownerIds: string[]): Promise<Task[]> {
  return database
    .select(TASK_COLUMNS)
    .from(tasks)
    .where(and(inArray(tasks.ownerId, ownerIds), lte(job.column, job.cutoff)))
    .orderBy(tasks.ownerId)
    .limit(BATCH_TASK_COUNT);
}

/** Of the owners of the oldest tasks, returns only those whose tasks fit in one batch. */
async function listNextOwnerIds(
  { database }: ServiceContext,
  job: TaskJob,
  excludedOwnerIds: string[],
): Promise<string[]> {
  const oldestTasks = await database
    .select({ ownerId: tasks.ownerId })
    .from(tasks)
    .where(and(lte(job.column, job.cutoff), notInArray(tasks.ownerId, excludedOwnerIds)))
    .orderBy(job.column)
    .limit(BATCH_TASK_COUNT);
  return getOwnerIds(await selectBatch(database, job, getOwnerIds(oldestTasks)));
}

function transformBatch(context: ServiceContext, job: TaskJob, ownerIds: string[]): Promise<void> {
  return runTransaction(context, async transaction => {
    await lockUsers(transaction, ownerIds);
    // A request or another process may have changed the tasks before the locks were taken.
    const batch = await selectBatch(transaction.database, job, ownerIds);
    for (const ownerId of ownerIds) {
      const tasksBefore = batch.filter(task => task.ownerId === ownerId);
      const tasksAfter = tasksBefore.flatMap(task => job.transformTask(task, transaction.now));
      await saveTasks(transaction, ownerId, tasksBefore, tasksAfter);
    }
  });
}

/** Retries a failed batch with one transaction per owner. Returns the owners that fail again. */
async function retryEachOwner(
  context: ServiceContext,
  job: TaskJob,
  ownerIds: string[],
): Promise<string[]> {
  const failedOwnerIds: string[] = [];
  for (const ownerId of ownerIds) {
    try {
      await transformBatch(context, job, [ownerId]);
    } catch (error) {
      context.log.error({ err: error }, `the ${job.column.name} job failed for user ${ownerId}`);
      failedOwnerIds.push(ownerId);
    }
  }
  return failedOwnerIds;
}

/** A user whose tasks fail is skipped until the next run, and so blocks no other user. */
async function runTaskJob(context: ServiceContext, job: TaskJob): Promise<void> {
  const failedOwnerIds: string[] = [];
  let ownerIds = await listNextOwnerIds(context, job, failedOwnerIds);
  while (ownerIds.length > 0) {
    try {
      await transformBatch(context, job, ownerIds);
    } catch {
      failedOwnerIds.push(...(await retryEachOwner(context, job, ownerIds)));
    }
    ownerIds = await listNextOwnerIds(context, job, failedOwnerIds);
  }
}

/** Marks each task past its deadline as missed, and rolls recurring ones forward. */
export function markMissedTasks(context: ServiceContext): Promise<void> {
  return runTaskJob(context, {
    column: tasks.missedDeadlineAt,
    cutoff: context.clock.getNow().toISOString(),
    transformTask: advanceTask,
  });
}

/** Replaces each deleted task with a tombstone once it can no longer be restored. */
export function purgeDeletedTasks(context: ServiceContext): Promise<void> {
  return runTaskJob(context, {
    column: tasks.deletedAt,
    cutoff: toTimestamp(context.clock.getNow().getTime() - DELETED_TASK_RETENTION_MS),
    transformTask: () => [],
  });
}
