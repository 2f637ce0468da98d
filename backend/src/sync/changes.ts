import { isRetainedOnDevice, type SyncResponse } from '@duebell/core';
import { and, eq, gt, lte, sql, type Column, type SQL } from 'drizzle-orm';

import type { UserRow } from '../accounts/tables';
import { memoizeByConnection, type Database } from '../database/connection';
import type { Transaction } from '../database/transaction';
import { IS_OWNED_TASK, TASK_COLUMNS } from '../tasks/queries';
import { tasks, taskTombstones } from '../tasks/tables';

/** A page ends at a version boundary, so it can exceed this by the rows of one transaction. */
const PAGE_TASK_COUNT = 500;

type ChangePage = Pick<SyncResponse, 'cursor' | 'hasMore' | 'tasks' | 'removedTaskIds'>;

function isInPage(syncVersion: Column): SQL | undefined {
  return and(
    gt(syncVersion, sql.placeholder('cursor')),
    lte(syncVersion, sql.placeholder('endVersion')),
  );
}

/** Yields no row if the remaining changes do not fill a page. */
const preparePageEndLookup = memoizeByConnection((database: Database) =>
  database
    .select({ syncVersion: tasks.syncVersion })
    .from(tasks)
    .where(and(IS_OWNED_TASK, gt(tasks.syncVersion, sql.placeholder('cursor'))))
    .orderBy(tasks.syncVersion)
    .offset(PAGE_TASK_COUNT - 1)
    .limit(1)
    .prepare('find_page_end'),
);

const prepareChangedTaskSelection = memoizeByConnection((database: Database) =>
  database
    .select(TASK_COLUMNS)
    .from(tasks)
    .where(and(IS_OWNED_TASK, isInPage(tasks.syncVersion)))
    .prepare('select_changed_tasks'),
);

const prepareTombstoneSelection = memoizeByConnection((database: Database) =>
  database
    .select({ id: taskTombstones.taskId })
    .from(taskTombstones)
    .where(
      and(
        eq(taskTombstones.ownerId, sql.placeholder('ownerId')),
        isInPage(taskTombstones.syncVersion),
      ),
    )
    .prepare('select_tombstones'),
);

/** Returns the first page of changes after `cursor`. Old history is reported as removed. */
export async function readChangePage(
  { database, now }: Transaction,
  { id: ownerId, syncVersion }: UserRow,
  cursor: number,
): Promise<ChangePage> {
  if (cursor === syncVersion) {
    return { cursor, hasMore: false, tasks: [], removedTaskIds: [] };
  }
  const [lastRow] = await preparePageEndLookup(database).execute({ ownerId, cursor });
  const endVersion = lastRow?.syncVersion ?? syncVersion;
  const page = { ownerId, cursor, endVersion };
  const changedTasks = await prepareChangedTaskSelection(database).execute(page);
  const tombstones = await prepareTombstoneSelection(database).execute(page);
  const expiredTasks = changedTasks.filter(task => !isRetainedOnDevice(task, now));
  return {
    cursor: endVersion,
    hasMore: endVersion < syncVersion,
    tasks: changedTasks.filter(task => isRetainedOnDevice(task, now)),
    removedTaskIds: [...tombstones, ...expiredTasks].map(({ id }) => id),
  };
}
