import type { DueSchedule } from '../recurrence';
import type { Task } from '../schemas';
import { createSuccessor } from './advanceTask';
import { getLatestTimestamp } from './lastWriteWins';

/** The occurrence that a mutation targets, followed by the later occurrences of its series. */
export type OccurrenceChain = readonly [Task, ...Task[]];

type WriteKey = keyof Task['fieldUpdatedAt'];

type RejectionCode =
  | 'task_not_found'
  | 'task_deleted'
  | 'occurrence_removed'
  | 'occurrence_superseded'
  | 'task_limit_reached';

/** Thrown when a mutation cannot apply to the current state of its series. */
export class MutationRejectedError extends Error {
  readonly code: RejectionCode;

  constructor(code: RejectionCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Records a write to `key` at `updatedAt`. Neither timestamp moves backwards. */
export function recordWrite(task: Task, key: WriteKey, updatedAt: string): Task {
  return {
    ...task,
    updatedAt: getLatestTimestamp(updatedAt, task.updatedAt),
    fieldUpdatedAt: {
      ...task.fieldUpdatedAt,
      [key]: getLatestTimestamp(updatedAt, task.fieldUpdatedAt[key]),
    },
  };
}

/** Records a write by a mutation that targets `task` itself. */
export function recordUserWrite(task: Task, key: WriteKey, updatedAt: string): Task {
  return { ...recordWrite(task, key, updatedAt), hasUserChanges: true };
}

export function hasChangedSuccessor([, ...successors]: OccurrenceChain): boolean {
  return successors.some(successor => successor.hasUserChanges);
}

/** Returns `endedTask` followed by a new successor, if its series continues. */
export function appendSuccessor(endedTask: Task, schedule?: DueSchedule): OccurrenceChain {
  const successor = createSuccessor(endedTask, schedule);
  return successor === null ? [endedTask] : [endedTask, successor];
}

export function markActive(task: Task): Task {
  const status = task.snoozeUntil === null ? 'open' : 'snoozed';
  return { ...task, status, completedAt: null, missedAt: null, dismissedAt: null };
}

/**
 * Reverts missed marking that happened after `updatedAt`, so that an offline edit applies to the
 * state that its author saw. The caller advances the result again, which rebuilds the successors.
 */
export function revertLaterMissedMarking(
  chain: OccurrenceChain,
  updatedAt: string,
): OccurrenceChain {
  const [task] = chain;
  const wasActive = task.missedAt !== null && task.missedAt > updatedAt && !task.dismissedAt;
  return wasActive && !hasChangedSuccessor(chain) ? [markActive(task)] : chain;
}
