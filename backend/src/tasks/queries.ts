import type { Task, TaskMutation } from '@duebell/core';
import { and, eq, getTableColumns, gte, min, sql } from 'drizzle-orm';

import { memoizeByConnection, type Database } from '../database/connection';
import { IS_ACTIVE_TASK, tasks } from './tables';

const { missedDeadlineAt, syncVersion, ...taskColumns } = getTableColumns(tasks);

/** The columns that make a `Task`. */
export const TASK_COLUMNS = taskColumns;

const prepareOccurrenceSelection = memoizeByConnection((database: Database) => {
  const isOwned = eq(tasks.ownerId, sql.placeholder('ownerId'));
  const position = { seriesId: tasks.seriesId, occurrenceIndex: tasks.occurrenceIndex };
  const targeted = database
    .select(position)
    .from(tasks)
    .where(and(isOwned, sql`${tasks.id} = ANY(${sql.placeholder('taskIds')})`));
  const active = database
    .select(position)
    .from(tasks)
    .where(
      and(isOwned, sql`${tasks.seriesId} = ANY(${sql.placeholder('seriesIds')})`, IS_ACTIVE_TASK),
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
    .where(and(isOwned, gte(tasks.occurrenceIndex, starts.firstIndex)))
    .prepare('select_occurrences');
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
  return prepareOccurrenceSelection(database).execute({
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
  return prepareOccurrenceSelection(database).execute({
    ownerId,
    taskIds: [taskId],
    seriesIds: [],
  });
}

export function listActiveTasks(database: Database, ownerId: string): Promise<Task[]> {
  return database
    .select(TASK_COLUMNS)
    .from(tasks)
    .where(and(eq(tasks.ownerId, ownerId), IS_ACTIVE_TASK));
}
