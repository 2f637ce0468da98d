import { advanceTask, isActiveTask, moveToTimezone, type Task } from '@duebell/core';

interface AdvanceResult {
  nowMs: number;
  timezone: string;
  occurrences: Task[];
}

const lastResultByTask = new WeakMap<Task, AdvanceResult>();

function advanceFromLastResult(task: Task, now: Date, timezone: string): Task[] {
  const nowMs = now.getTime();
  const lastResult = lastResultByTask.get(task);
  const canResume = lastResult?.timezone === timezone && lastResult.nowMs <= nowMs;
  const occurrences = canResume
    ? lastResult.occurrences.flatMap(occurrence => advanceTask(occurrence, now))
    : advanceTask(moveToTimezone(task, timezone), now);
  lastResultByTask.set(task, { nowMs, timezone, occurrences });
  return occurrences;
}

/**
 * Equals core's `advanceTasks`, but resumes from each task's last result. Offline, every edit and
 * clock tick would otherwise build all successors since the last sync again.
 */
export function advanceStoredTasks(tasks: Task[], now: Date, timezone: string): Task[] {
  return tasks.flatMap(task =>
    isActiveTask(task) ? advanceFromLastResult(task, now, timezone) : task,
  );
}
