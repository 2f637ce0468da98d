import { getNextSchedule } from '../recurrence';
import type { Task } from '../schemas';
import { DAY_MS } from '../time';

const DEVICE_HISTORY_MS = 30 * DAY_MS;

/** How long a deleted series can be restored before its content is erased. */
export const DELETED_TASK_RETENTION_MS = 7 * DAY_MS;

/** True while a missed task stays in Overdue: until it is dismissed or its successor is due. */
export function isListedAsMissed(task: Task, now: Date): boolean {
  if (task.status !== 'missed' || task.dismissedAt !== null) {
    return false;
  }
  const nextSchedule = getNextSchedule(task);
  return nextSchedule === null || Date.parse(nextSchedule.dueAt) > now.getTime();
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
