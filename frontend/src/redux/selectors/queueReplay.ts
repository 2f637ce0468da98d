import {
  applyTaskMutations,
  countActiveTasks,
  createOwnOrigin,
  findRuntimeTimezone,
  type Task,
  type TaskMutation,
} from '@duebell/core';

/** The server can know a zone that an older phone does not. Such a task keeps its instant. */
function replaceUnknownTimezone(task: Task, deviceTimezone: string): Task {
  return findRuntimeTimezone(task.tz) === null ? { ...task, tz: deviceTimezone } : task;
}

/**
 * Returns a function that applies a queue to `confirmedTasks`. If the queue only grew since the
 * previous call, it applies only the new mutations, so an edit's cost does not grow while offline.
 */
export function createQueueReplayer(
  confirmedTasks: Task[],
  timezone: string,
  userId: string | null,
): (queue: TaskMutation[]) => Task[] {
  if (userId === null) {
    return () => [];
  }
  const origin = createOwnOrigin(userId, 'app');
  const initial: { queue: TaskMutation[]; tasks: Task[] } = {
    queue: [],
    tasks: confirmedTasks.map(task => replaceUnknownTimezone(task, timezone)),
  };
  let previous = initial;

  return queue => {
    const extendsPrevious = previous.queue.every((mutation, index) => mutation === queue[index]);
    const base = extendsPrevious ? previous : initial;
    const { tasks } = applyTaskMutations(base.tasks, queue.slice(base.queue.length), {
      timezone,
      origin,
      activeTaskCount: countActiveTasks(base.tasks),
    });
    previous = { queue, tasks };
    return tasks;
  };
}
