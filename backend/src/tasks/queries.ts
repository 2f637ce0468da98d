import type { Task, TaskMutation } from '@duebell/core';
import { and, eq, getTableColumns, gte, min, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { memoizeByConnection, type Database } from '../database/connection';
import { IS_ACTIVE_TASK, tasks } from './tables';

const { missedDeadlineAt, syncVersion, ...taskColumns } = getTableColumns(tasks);

/** The columns that make a `Task`. */
export const TASK_COLUMNS = taskColumns;

/** For a prepared statement with the placeholder `ownerId`. */
export const IS_OWNED_TASK = eq(tasks.ownerId, sql.placeholder('ownerId'));

const prepareTaskLookup = memoizeByConnection((database: Database) =>
  database
    .select(TASK_COLUMNS)
    .from(tasks)
    .where(and(IS_OWNED_TASK, eq(tasks.id, sql.placeholder('taskId'))))
    .prepare('find_task'),
);

const prepareLaterOccurrenceSelection = memoizeByConnection((database: Database) => {
  const first = alias(tasks, 'first');
  return database
    .select(TASK_COLUMNS)
    .from(tasks)
    .innerJoin(first, and(eq(first.ownerId, tasks.ownerId), eq(first.seriesId, tasks.seriesId)))
    .where(
      and(
        IS_OWNED_TASK,
        eq(first.id, sql.placeholder('taskId')),
        gte(tasks.occurrenceIndex, first.occurrenceIndex),
      ),
    )
    .prepare('select_later_occurrences');
});

const prepareAffectedOccurrenceSelection = memoizeByConnection((database: Database) => {
  const position = { seriesId: tasks.seriesId, occurrenceIndex: tasks.occurrenceIndex };
  const targeted = database
    .select(position)
    .from(tasks)
    .where(and(IS_OWNED_TASK, sql`${tasks.id} = ANY(${sql.placeholder('taskIds')})`));
  const active = database
    .select(position)
    .from(tasks)
    .where(
      and(
        IS_OWNED_TASK,
        sql`${tasks.seriesId} = ANY(${sql.placeholder('seriesIds')})`,
        IS_ACTIVE_TASK,
      ),
    );
  const positions = targeted.unionAll(active).as('positions');
  const starts = database
    .select({
      seriesId: positions.seriesId,
      firstIndex: min(positions.occurrenceIndex).as('first_index'),
    })
    .from(positions)
    .groupBy(positions.seriesId)
    .as('starts');
  return database
    .select(TASK_COLUMNS)
    .from(tasks)
    .innerJoin(starts, eq(tasks.seriesId, starts.seriesId))
    .where(and(IS_OWNED_TASK, gte(tasks.occurrenceIndex, starts.firstIndex)))
    .prepare('select_affected_occurrences');
});

/** `delete` and `restore` affect a series from its first occurrence, whose id is the series id. */
function getFirstAffectedTaskId({ type, taskId, seriesId }: TaskMutation): string {
  return type === 'delete' || type === 'restore' ? seriesId : taskId;
}

/** Returns the occurrences that `mutations` can affect, without the earlier history of each series. */
export function listAffectedOccurrences(
  database: Database,
  ownerId: string,
  mutations: readonly TaskMutation[],
): Promise<Task[]> {
  return prepareAffectedOccurrenceSelection(database).execute({
    ownerId,
    taskIds: mutations.map(getFirstAffectedTaskId),
    seriesIds: mutations.map(mutation => mutation.seriesId),
  });
}

/** Returns the task `taskId` and the later occurrences of its series. */
export function listOccurrencesFrom(
  database: Database,
  ownerId: string,
  taskId: string,
): Promise<Task[]> {
  return prepareLaterOccurrenceSelection(database).execute({ ownerId, taskId });
}

export async function findTask(
  database: Database,
  ownerId: string,
  taskId: string,
): Promise<Task | null> {
  const [task] = await prepareTaskLookup(database).execute({ ownerId, taskId });
  return task ?? null;
}

export function listActiveTasks(database: Database, ownerId: string): Promise<Task[]> {
  return database
    .select(TASK_COLUMNS)
    .from(tasks)
    .where(and(eq(tasks.ownerId, ownerId), IS_ACTIVE_TASK));
}
