import { getMissedDeadlineMs, isActiveTask, toTimestamp, type Task } from '@duebell/core';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import { users } from '../accounts/tables';
import { memoizeByConnection, type Database } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import type { Transaction } from '../database/transaction';
import { tasks, taskTombstones } from './tables';
import type { TaskChange } from './taskChanges';

const prepareVersionIncrement = memoizeByConnection((database: Database) =>
  database
    .update(users)
    .set({
      syncVersion: sql`${users.syncVersion} + 1`,
      activeTaskCount: sql`${users.activeTaskCount} + ${sql.placeholder('activeCountDelta')}`,
    })
    .where(eq(users.id, sql.placeholder('ownerId')))
    .returning({ syncVersion: users.syncVersion })
    .prepare('increment_sync_version'),
);

/** Takes its rows as one JSON parameter, so one prepared statement serves every row count. */
const prepareTaskUpsert = memoizeByConnection((database: Database) => {
  const columns = Object.entries(getTableColumns(tasks));
  const recordType = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join();
  return database
    .insert(tasks)
    .select(
      sql`SELECT * FROM jsonb_to_recordset(${sql.placeholder('rows')}) AS (${sql.raw(recordType)})`,
    )
    .onConflictDoUpdate({
      target: [tasks.ownerId, tasks.id],
      set: Object.fromEntries(
        columns.map(([key, column]) => [key, sql.raw(`excluded.${column.name}`)]),
      ),
    })
    .prepare('upsert_tasks');
});

function countActive(task: Task | null): number {
  return task !== null && isActiveTask(task) ? 1 : 0;
}

function toTaskRow(task: Task, syncVersion: number): typeof tasks.$inferSelect {
  const hasDeadline = isActiveTask(task) && task.dueAt !== null;
  const missedDeadlineAt = hasDeadline ? toTimestamp(getMissedDeadlineMs(task)) : null;
  return { ...task, missedDeadlineAt, syncVersion };
}

async function removeTasks(
  database: Database,
  ownerId: string,
  taskIds: string[],
  syncVersion: number,
): Promise<void> {
  await database.delete(tasks).where(and(eq(tasks.ownerId, ownerId), inArray(tasks.id, taskIds)));
  await database
    .insert(taskTombstones)
    .values(taskIds.map(taskId => ({ ownerId, syncVersion, taskId })));
}

/**
 * The only writer of task rows. Stores `changes` under a new sync version and notifies the owner's
 * devices. The transaction must hold the lock of `ownerId`.
 */
export async function writeTaskChanges(
  { database, emitAfterCommit }: Transaction,
  ownerId: string,
  changes: TaskChange[],
): Promise<void> {
  if (changes.length === 0) {
    return;
  }
  const activeCountDelta = changes.reduce(
    (sum, { before, after }) => sum + countActive(after) - countActive(before),
    0,
  );
  const { syncVersion } = getOnlyRow(
    await prepareVersionIncrement(database).execute({ ownerId, activeCountDelta }),
  );

  const removedTaskIds = changes.flatMap(({ before, after }) =>
    before && !after ? before.id : [],
  );
  if (removedTaskIds.length > 0) {
    await removeTasks(database, ownerId, removedTaskIds, syncVersion);
  }
  // The unique index is checked per row, so an occurrence must end before its successor opens.
  const rows = changes
    .flatMap(({ after }) => after ?? [])
    .toSorted((a, b) => countActive(a) - countActive(b))
    .map(task => toTaskRow(task, syncVersion));
  await prepareTaskUpsert(database).execute({ rows: JSON.stringify(rows) });
  emitAfterCommit(ownerId, 'task:changed', { cursor: syncVersion });
}
