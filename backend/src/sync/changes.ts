import { isRetainedOnDevice, type SyncResponse } from '@duebell/core';
import { and, between, eq, gt } from 'drizzle-orm';

import type { UserRow } from '../accounts/tables';
import type { Database } from '../database/connection';
import type { Transaction } from '../database/transaction';
import { TASK_COLUMNS } from '../tasks/queries';
import { tasks, taskTombstones } from '../tasks/tables';

/** A page ends at a version boundary, so it can exceed this by the rows of one transaction. */
const PAGE_TASK_COUNT = 500;

type ChangePage = Pick<SyncResponse, 'cursor' | 'hasMore' | 'tasks' | 'removedTaskIds'>;

async function findPageEndVersion(
  database: Database,
  user: UserRow,
  cursor: number,
): Promise<number> {
  const [lastRow] = await database
    .select({ syncVersion: tasks.syncVersion })
    .from(tasks)
    .where(and(eq(tasks.ownerId, user.id), gt(tasks.syncVersion, cursor)))
    .orderBy(tasks.syncVersion)
    .offset(PAGE_TASK_COUNT - 1)
    .limit(1);
  return lastRow?.syncVersion ?? user.syncVersion;
}

/** Returns the first page of changes after `cursor`. Old history is reported as removed. */
export async function readChangePage(
  { database, now }: Transaction,
  user: UserRow,
  cursor: number,
): Promise<ChangePage> {
  if (cursor === user.syncVersion) {
    return { cursor, hasMore: false, tasks: [], removedTaskIds: [] };
  }
  const endVersion = await findPageEndVersion(database, user, cursor);
  const changedTasks = await database
    .select(TASK_COLUMNS)
    .from(tasks)
    .where(and(eq(tasks.ownerId, user.id), between(tasks.syncVersion, cursor + 1, endVersion)));
  const tombstones = await database
    .select({ id: taskTombstones.taskId })
    .from(taskTombstones)
    .where(
      and(
        eq(taskTombstones.ownerId, user.id),
        between(taskTombstones.syncVersion, cursor + 1, endVersion),
      ),
    );
  const expiredTasks = changedTasks.filter(task => !isRetainedOnDevice(task, now));
  return {
    cursor: endVersion,
    hasMore: endVersion < user.syncVersion,
    tasks: changedTasks.filter(task => isRetainedOnDevice(task, now)),
    removedTaskIds: [...tombstones, ...expiredTasks].map(({ id }) => id),
  };
}
