import type { Task } from '@duebell/core';

/** One row's change. `before` is null for a created task, and `after` for a removed one. */
export type TaskChange = { before: Task; after: Task | null } | { before: null; after: Task };

/** Diffs the tasks of one owner by reference: core returns an unchanged task as the same object. */
export function diffTasks(tasksBefore: readonly Task[], tasksAfter: readonly Task[]): TaskChange[] {
  const beforeById = new Map(tasksBefore.map(task => [task.id, task]));
  const afterById = new Map(tasksAfter.map(task => [task.id, task]));
  return [
    ...tasksBefore
      .filter(before => afterById.get(before.id) !== before)
      .map(before => ({ before, after: afterById.get(before.id) ?? null })),
    ...tasksAfter
      .filter(after => !beforeById.has(after.id))
      .map(after => ({ before: null, after })),
  ];
}
