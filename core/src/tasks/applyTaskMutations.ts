import { MAX_OPEN_TASK_COUNT, type MutationResult, type Task, type TaskMutation } from '../schemas';
import { isActiveTask } from './advanceTask';
import { applyTaskMutation, type MutationContext } from './applyTaskMutation';
import { MutationRejectedError } from './occurrenceChain';

interface BatchContext extends Omit<MutationContext, 'now'> {
  /** The time to advance to. Without it, each mutation applies at its own `updatedAt`. */
  now?: Date;
  /** The owner's active task count before the batch, including tasks that were not passed in. */
  activeTaskCount: number;
}

export function countActiveTasks(tasks: readonly Task[]): number {
  return tasks.filter(isActiveTask).length;
}

/** Applies `mutations` in order to `tasks`, of any series. A rejection does not stop the batch. */
export function applyTaskMutations(
  tasks: readonly Task[],
  mutations: readonly TaskMutation[],
  context: BatchContext,
): { tasks: Task[]; results: MutationResult[] } {
  const occurrencesBySeriesId = new Map<string, Task[]>(
    mutations.map(mutation => [mutation.seriesId, []]),
  );
  const unaffectedTasks: Task[] = [];
  for (const task of tasks) {
    (occurrencesBySeriesId.get(task.seriesId) ?? unaffectedTasks).push(task);
  }

  const existingIds = new Set(tasks.map(task => task.id));
  let { activeTaskCount } = context;

  function applyWithinLimit(mutation: TaskMutation): void {
    if (mutation.type === 'create' && existingIds.has(mutation.taskId)) {
      return;
    }
    const before = occurrencesBySeriesId.get(mutation.seriesId) ?? [];
    const now = context.now ?? new Date(mutation.updatedAt);
    const after = applyTaskMutation(before, mutation, { ...context, now });
    const addedCount = countActiveTasks(after) - countActiveTasks(before);
    if (addedCount > 0 && activeTaskCount >= MAX_OPEN_TASK_COUNT) {
      throw new MutationRejectedError(
        'task_limit_reached',
        `the limit of ${MAX_OPEN_TASK_COUNT} open tasks per user is reached`,
      );
    }
    activeTaskCount += addedCount;
    occurrencesBySeriesId.set(mutation.seriesId, after);
  }

  const results = mutations.map((mutation): MutationResult => {
    try {
      applyWithinLimit(mutation);
      return { mutationId: mutation.id, rejection: null };
    } catch (error) {
      if (!(error instanceof MutationRejectedError)) {
        throw error;
      }
      return { mutationId: mutation.id, rejection: { code: error.code, message: error.message } };
    }
  });
  return { tasks: [...unaffectedTasks, ...[...occurrencesBySeriesId.values()].flat()], results };
}
