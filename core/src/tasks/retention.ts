import { getNextSchedule } from '../recurrence';
import type { Task } from '../schemas';
import { DAY_MS } from '../time';

const DEVICE_HISTORY_MS = 30 * DAY_MS;

/** How long a deleted series can be restored before its content is erased. */
export const DELETED_TASK_RETENTION_MS = 7 * DAY_MS;

/** Returns when a missed task leaves Overdue: at once if dismissed, else when its successor is due. */
export function getMissedListingEndMs(task: Task): number {
  if (task.status !== 'missed' || task.dismissedAt !== null) {
    return -Infinity;
  }
  const nextSchedule = getNextSchedule(task);
  return nextSchedule === null ? Infinity : Date.parse(nextSchedule.dueAt);
}

export function isListedAsMissed(task: Task, now: Date): boolean {
  return getMissedListingEndMs(task) > now.getTime();
}

/** True for open tasks, missed tasks that are still listed, and recent history. */
export function isRetainedOnDevice(task: Task, now: Date): boolean {
  if (
    task.deletedAt !== null &&
    now.getTime() - Date.parse(task.deletedAt) > DELETED_TASK_RETENTION_MS
  ) {
    return false;
  }
  const endedAt = task.completedAt ?? task.dismissedAt ?? task.missedAt;
  return (
    endedAt === null ||
    now.getTime() - Date.parse(endedAt) <= DEVICE_HISTORY_MS ||
    isListedAsMissed(task, now)
  );
}
