import { createSuccessor, isActiveTask, type Task } from '@duebell/core';

/** An occurrence from the device or from `GET /tasks`. */
export type HistoryEntry = Pick<
  Task,
  'id' | 'seriesId' | 'dueAt' | 'completedAt' | 'missedAt' | 'dismissedAt'
>;

export function isSkipped({ missedAt, dismissedAt }: HistoryEntry): boolean {
  return missedAt !== null && missedAt === dismissedAt;
}

/**
 * Finds `taskId` among the `occurrences` of one series. A heads-up can fire while the previous
 * occurrence is still open, so `taskId` may be that of a successor which is not stored yet.
 */
export function findOccurrence(occurrences: Task[], taskId: string): Task | undefined {
  const activeTask = occurrences.find(isActiveTask);
  const successor = activeTask && createSuccessor(activeTask);
  return successor?.id === taskId ? successor : occurrences.find(({ id }) => id === taskId);
}
