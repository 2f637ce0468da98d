import type { Task } from '@duebell/core';
import { and, desc, eq } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { TASK_COLUMNS } from '../tasks/queries';
import { tasks } from '../tasks/tables';

/** Returns the last occurrence of the series that contains the task `taskId` of `ownerId`. */
export async function findLastOccurrence(
  database: Database,
  ownerId: string,
  taskId: string,
): Promise<Task | undefined> {
  const seriesId = database
    .select({ seriesId: tasks.seriesId })
    .from(tasks)
    .where(and(eq(tasks.ownerId, ownerId), eq(tasks.id, taskId)));
  const [task] = await database
    .select(TASK_COLUMNS)
    .from(tasks)
    .where(and(eq(tasks.ownerId, ownerId), eq(tasks.seriesId, seriesId)))
    .orderBy(desc(tasks.occurrenceIndex))
    .limit(1);
  return task;
}
