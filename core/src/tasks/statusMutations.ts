import type { Task } from '../schemas';
import { toTimestamp } from '../time';
import { getMissedDeadlineMs, isActiveTask, isPastDeadline, markMissed } from './advanceTask';
import { isLatestWrite } from './lastWriteWins';
import {
  appendSuccessor,
  hasChangedSuccessor,
  markActive,
  recordUserWrite,
  revertLaterMissedMarking,
  type OccurrenceChain,
} from './occurrenceChain';

/** True if the status or the schedule of `task` was written after `updatedAt`. */
function hasLaterWrite({ fieldUpdatedAt }: Task, updatedAt: string): boolean {
  return (
    !isLatestWrite(updatedAt, fieldUpdatedAt.status) ||
    !isLatestWrite(updatedAt, fieldUpdatedAt.schedule)
  );
}

/** A completion applies whatever its age, so that none is lost. */
export function completeOccurrence(chain: OccurrenceChain, updatedAt: string): OccurrenceChain {
  const [task, ...successors] = chain;
  const doneTask = recordUserWrite(
    {
      ...task,
      status: 'done',
      completedAt: task.completedAt ?? updatedAt,
      missedAt: null,
      dismissedAt: null,
    },
    'status',
    updatedAt,
  );
  return isActiveTask(task) ? appendSuccessor(doneTask) : [doneTask, ...successors];
}

/** Skips an active occurrence, or dismisses a missed one. */
export function skipOccurrence(chain: OccurrenceChain, updatedAt: string): OccurrenceChain {
  const [task, ...successors] = chain;
  if (task.status === 'done' || task.dismissedAt !== null || hasLaterWrite(task, updatedAt)) {
    return chain;
  }
  const skippedTask = recordUserWrite(
    { ...markMissed(task, task.missedAt ?? updatedAt), dismissedAt: updatedAt },
    'status',
    updatedAt,
  );
  return isActiveTask(task) ? appendSuccessor(skippedTask) : [skippedTask, ...successors];
}

/** Undoes a completion, a skip or a dismissal. */
export function reopenOccurrence(chain: OccurrenceChain, updatedAt: string): OccurrenceChain {
  const [task, ...successors] = chain;
  const wasEndedByUser = task.status === 'done' || task.dismissedAt !== null;
  if (!wasEndedByUser || !isLatestWrite(updatedAt, task.fieldUpdatedAt.status)) {
    return chain;
  }
  const activeTask = recordUserWrite(markActive(task), 'status', updatedAt);
  if (isPastDeadline(task, new Date(updatedAt)) || hasChangedSuccessor(chain)) {
    const missedMs = Math.min(getMissedDeadlineMs(task), Date.parse(updatedAt));
    return [markMissed(activeTask, toTimestamp(missedMs)), ...successors];
  }
  return [activeTask];
}

export function snoozeOccurrence(
  chain: OccurrenceChain,
  snoozeUntil: string | null,
  updatedAt: string,
): OccurrenceChain {
  const [task] = revertLaterMissedMarking(chain, updatedAt);
  if (!isActiveTask(task) || hasLaterWrite(task, updatedAt)) {
    return chain;
  }
  return [recordUserWrite(markActive({ ...task, snoozeUntil }), 'status', updatedAt)];
}
