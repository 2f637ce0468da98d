import type { Task, TaskMutation } from '../schemas';
import { advanceTasks, createSuccessor, isActiveTask, markMissed } from './advanceTask';
import { MutationRejectedError, type OccurrenceChain } from './occurrenceChain';
import {
  createFirstOccurrence,
  deleteSeries,
  restoreSeries,
  type TaskOrigin,
} from './seriesMutations';
import {
  completeOccurrence,
  reopenOccurrence,
  skipOccurrence,
  snoozeOccurrence,
} from './statusMutations';
import { updateOccurrence } from './updateMutation';

/** A heads-up precedes its occurrence by at most a day. The remainder allows for clock skew. */
const MAX_PROJECTED_OCCURRENCE_COUNT = 7;

export interface MutationContext {
  now: Date;
  /** The timezone in which floating tasks resolve. */
  timezone: string;
  origin: TaskOrigin;
}

type OccurrenceMutation = Exclude<TaskMutation, { type: 'create' | 'delete' | 'restore' }>;

/** If `taskId` is a projected occurrence, creates it and marks the ones before it missed. */
function extendToProjectedOccurrence(
  occurrences: Task[],
  { taskId, updatedAt }: TaskMutation,
): Task[] {
  let extended = occurrences;
  for (let count = 0; count < MAX_PROJECTED_OCCURRENCE_COUNT; count += 1) {
    const lastTask = extended.at(-1);
    if (!lastTask || !isActiveTask(lastTask) || extended.some(task => task.id === taskId)) {
      break;
    }
    const successor = createSuccessor(lastTask);
    if (successor === null) {
      break;
    }
    extended = [...extended.slice(0, -1), markMissed(lastTask, updatedAt), successor];
  }
  return extended;
}

function mutateChain(chain: OccurrenceChain, mutation: OccurrenceMutation): OccurrenceChain {
  switch (mutation.type) {
    case 'update':
      return updateOccurrence(chain, mutation.changes, mutation.updatedAt);
    case 'snooze':
      return snoozeOccurrence(chain, mutation.snoozeUntil, mutation.updatedAt);
    case 'complete':
      return completeOccurrence(chain, mutation.updatedAt);
    case 'skip':
      return skipOccurrence(chain, mutation.updatedAt);
    case 'reopen':
      return reopenOccurrence(chain, mutation.updatedAt);
  }
}

function mutateOccurrence(occurrences: Task[], mutation: OccurrenceMutation): Task[] {
  const { taskId, seriesId } = mutation;
  if (occurrences.some(task => task.deletedAt !== null)) {
    throw new MutationRejectedError('task_deleted', `series ${seriesId} is deleted`);
  }
  const extended = extendToProjectedOccurrence(occurrences, mutation);
  const targetIndex = extended.findIndex(task => task.id === taskId);
  const target = extended[targetIndex];
  if (target === undefined) {
    throw new MutationRejectedError(
      'occurrence_removed',
      `task ${taskId} is not an occurrence of series ${seriesId}`,
    );
  }
  const chain = mutateChain([target, ...extended.slice(targetIndex + 1)], mutation);
  return [...extended.slice(0, targetIndex), ...chain];
}

function mutateSeries(occurrences: Task[], mutation: TaskMutation, origin: TaskOrigin): Task[] {
  if (mutation.type === 'create') {
    return occurrences.length > 0 ? occurrences : [createFirstOccurrence(mutation, origin)];
  }
  if (mutation.type === 'delete') {
    return deleteSeries(occurrences, mutation.updatedAt);
  }
  if (occurrences.length === 0) {
    throw new MutationRejectedError('task_not_found', `task ${mutation.taskId} does not exist`);
  }
  return mutation.type === 'restore'
    ? restoreSeries(occurrences, mutation.updatedAt)
    : mutateOccurrence(occurrences, mutation);
}

/**
 * Returns the occurrences of one series after `mutation`, advanced to `context.now`. Unchanged
 * occurrences are returned by reference, and removed ones are absent. `occurrences` must include
 * the target and everything after it. Throws `MutationRejectedError` if the mutation cannot apply.
 */
export function applyTaskMutation(
  occurrences: readonly Task[],
  mutation: TaskMutation,
  { now, timezone, origin }: MutationContext,
): Task[] {
  const sorted = [...occurrences].sort((a, b) => a.occurrenceIndex - b.occurrenceIndex);
  const mutated = mutateSeries(advanceTasks(sorted, now, timezone), mutation, origin);
  return advanceTasks(mutated, now, timezone);
}
