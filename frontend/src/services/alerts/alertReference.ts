import { createSuccessor, isActiveTask, type PlannedAlert, type Task } from '@duebell/core';
import { z } from 'zod';

import { advanceStoredTasks } from '../../redux/selectors/advancedTasks';
import { selectStoredTasks } from '../../redux/selectors/taskSelectors';
import type { ServiceContext } from '../serviceContext';

/** What a notification or an alarm records about the occurrence that it is for. */
export const alertReferenceSchema = z.object({
  taskId: z.string(),
  seriesId: z.string(),
  dueAtMs: z.number(),
  fireAtMs: z.number(),
});
type AlertReference = z.infer<typeof alertReferenceSchema>;

export type AlertTarget = Pick<AlertReference, 'taskId' | 'seriesId'>;

export function toAlertReference({
  taskId,
  seriesId,
  dueAt,
  fireAt,
}: PlannedAlert): AlertReference {
  return { taskId, seriesId, dueAtMs: Date.parse(dueAt), fireAtMs: Date.parse(fireAt) };
}

/** Reads the device clock, because the store's reading is stale in the background. */
export function listActiveTasks({ platform: { clock }, store }: ServiceContext): Task[] {
  const tasks = selectStoredTasks(store.getState());
  return advanceStoredTasks(tasks, clock.getNow(), clock.getTimezone()).filter(isActiveTask);
}

/** Finds the open occurrence, or the projected one whose heads-up can fire while that is open. */
export function findTargetTask(
  activeTasks: Task[],
  { taskId, seriesId }: AlertTarget,
): Task | null {
  const openTask = activeTasks.find(task => task.seriesId === seriesId);
  const task = openTask && openTask.id !== taskId ? createSuccessor(openTask) : openTask;
  return task?.id === taskId ? task : null;
}

/** False once the alert's task is done, snoozed, rescheduled, missed or deleted. */
export function isAlertCurrent(activeTasks: Task[], alert: AlertReference): boolean {
  const task = findTargetTask(activeTasks, alert);
  if (!task?.dueAt || Date.parse(task.dueAt) !== alert.dueAtMs) {
    return false;
  }
  return task.snoozeUntil === null || Date.parse(task.snoozeUntil) <= alert.fireAtMs;
}
