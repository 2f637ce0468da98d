import { v5 as createUuidV5 } from 'uuid';

import { getLocalDue, getNextSchedule, moveToTimezone, type DueSchedule } from '../recurrence';
import type { TaskSchedule, Task } from '../schemas';
import { DAY_MS, HOUR_MS, toTimestamp } from '../time';

/** Part of the stored format: every client and server must derive the same successor ids. */
const SUCCESSOR_ID_NAMESPACE = '6f0c1d5e-8a43-4b7e-9d21-3c5a7e94b0f8';

/** The least time from `dueAt` to the successor or the missed deadline: a day less the largest DST shift. */
export const MIN_OCCURRENCE_DURATION_MS = DAY_MS - 2 * HOUR_MS;

/** True for the one occurrence of a series that still alerts. */
export function isActiveTask(task: Task): boolean {
  return (task.status === 'open' || task.status === 'snoozed') && !task.deletedAt;
}

export function getSuccessorId(predecessorId: string, successorSchedule: DueSchedule): string {
  const { date } = getLocalDue(successorSchedule);
  return createUuidV5(`${predecessorId}/${date}`, SUCCESSOR_ID_NAMESPACE);
}

/** Returns the open occurrence that follows `task`, or null if `task` is the last of its series. */
export function createSuccessor(task: Task, schedule = getNextSchedule(task)): Task | null {
  if (schedule === null) {
    return null;
  }
  const { status, ...inheritedFieldUpdatedAt } = { ...task.fieldUpdatedAt };
  return {
    ...task,
    ...schedule,
    id: getSuccessorId(task.id, schedule),
    occurrenceIndex: task.occurrenceIndex + 1,
    status: 'open',
    snoozeUntil: null,
    completedAt: null,
    missedAt: null,
    dismissedAt: null,
    hasUserChanges: false,
    fieldUpdatedAt: inheritedFieldUpdatedAt,
  };
}

/** Returns the instant at which `task` becomes missed if it stays open: Infinity without a due time. */
export function getMissedDeadlineMs(
  task: TaskSchedule & Partial<Pick<Task, 'snoozeUntil'>>,
): number {
  if (!task.dueAt) {
    return Infinity;
  }
  const defaultDeadlineMs = Date.parse(task.dueAt) + DAY_MS;
  const snoozeEndMs = task.snoozeUntil ? Date.parse(task.snoozeUntil) : -Infinity;
  const deadlineMs = snoozeEndMs >= defaultDeadlineMs ? snoozeEndMs + DAY_MS : defaultDeadlineMs;
  const nextSchedule = getNextSchedule(task);
  return nextSchedule ? Math.min(deadlineMs, Date.parse(nextSchedule.dueAt)) : deadlineMs;
}

export function isPastDeadline(task: Task, now: Date): boolean {
  const overdueMs = task.dueAt ? now.getTime() - Date.parse(task.dueAt) : 0;
  // The first comparison avoids a rule expansion for most tasks.
  return overdueMs >= MIN_OCCURRENCE_DURATION_MS && getMissedDeadlineMs(task) <= now.getTime();
}

export function markMissed(task: Task, missedAt: string): Task {
  return { ...task, status: 'missed', missedAt };
}

/**
 * Applies the passage of time. Returns `task`, missed if its deadline has passed, followed by each
 * successor up to the one that is open at `now`. An unchanged `task` is returned by reference.
 */
export function advanceTask(task: Task, now: Date): Task[] {
  const occurrences: Task[] = [];
  let current: Task | null = task;
  while (current !== null && isActiveTask(current) && isPastDeadline(current, now)) {
    occurrences.push(markMissed(current, toTimestamp(getMissedDeadlineMs(current))));
    current = createSuccessor(current);
  }
  return current === null ? occurrences : [...occurrences, current];
}

/** Resolves the active floating tasks in `timezone`, then advances every task to `now`. */
export function advanceTasks(tasks: readonly Task[], now: Date, timezone: string): Task[] {
  return tasks.flatMap(task =>
    isActiveTask(task) ? advanceTask(moveToTimezone(task, timezone), now) : task,
  );
}
