import { getMissedDeadlineMs, isActiveTask, toTimestamp, type Task } from '@duebell/core';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import { users } from '../accounts/tables';
import { memoizeByConnection, type Database } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import type { Transaction } from '../database/transaction';
import { tasks, taskTombstones } from './tables';
import type { TaskChange } from './taskChanges';

/**
 * Increments the owner's sync version, upserts `rows` with the new version, and returns it. `rows`
 * is one JSON parameter, so one prepared statement serves every row count.
 */
const prepareVersionedUpsert = memoizeByConnection((database: Database) => {
  const owner = database.$with('owner').as(
    database
      .update(users)
      .set({
        syncVersion: sql`${users.syncVersion} + 1`,
        activeTaskCount: sql`${users.activeTaskCount} + ${sql.placeholder('activeCountDelta')}`,
      })
      .where(eq(users.id, sql.placeholder('ownerId')))
      .returning({ syncVersion: users.syncVersion }),
  );
  const columns = Object.entries(getTableColumns(tasks));
  const rowType = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join();
  const values = columns.map(([key]) =>
    key === 'syncVersion' ? owner.syncVersion : sql.identifier(key),
  );
  const upsert = database.$with('upsert').as(
    database
      .insert(tasks)
      .select(
        sql`SELECT ${sql.join(values, sql`, `)}
          FROM ${owner}, jsonb_to_recordset(${sql.placeholder('rows')}) AS (${sql.raw(rowType)})`,
      )
      .onConflictDoUpdate({
        target: [tasks.ownerId, tasks.id],
        set: Object.fromEntries(
          columns.map(([key, column]) => [key, sql.raw(`excluded.${column.name}`)]),
        ),
      }),
  );
  return database.with(owner, upsert).select().from(owner).prepare('upsert_tasks');
});

function countActive(task: Task | null): number {
  return task !== null && isActiveTask(task) ? 1 : 0;
}

function toTaskRow(task: Task): Omit<typeof tasks.$inferSelect, 'syncVersion'> {
  const hasDeadline = isActiveTask(task) && task.dueAt !== null;
  const missedDeadlineAt = hasDeadline ? toTimestamp(getMissedDeadlineMs(task)) : null;
  return { ...task, missedDeadlineAt };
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
  const removedTaskIds = changes.flatMap(({ before, after }) =>
    before && !after ? before.id : [],
  );
  // The unique index is checked per row, so an occurrence must end before its successor opens.
  const rows = changes
    .flatMap(({ after }) => after ?? [])
    .toSorted((a, b) => countActive(a) - countActive(b))
    .map(toTaskRow);

  if (removedTaskIds.length > 0) {
    await database
      .delete(tasks)
      .where(and(eq(tasks.ownerId, ownerId), inArray(tasks.id, removedTaskIds)));
  }
  const { syncVersion } = await prepareVersionedUpsert(database)
    .execute({ ownerId, activeCountDelta, rows: JSON.stringify(rows) })
    .then(getOnlyRow);
  if (removedTaskIds.length > 0) {
    await database
      .insert(taskTombstones)
      .values(removedTaskIds.map(taskId => ({ ownerId, syncVersion, taskId })));
  }
  emitAfterCommit(ownerId, 'task:changed', { cursor: syncVersion });
}
