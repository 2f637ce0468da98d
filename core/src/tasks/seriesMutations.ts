import { getInitialSchedule } from '../recurrence';
import type { Task, TaskMutation } from '../schemas';
import { isLatestWrite } from './lastWriteWins';
import { recordWrite } from './occurrenceChain';

/** The fields of a new task that come from the caller's identity and not from the draft. */
export type TaskOrigin = Pick<Task, 'ownerId' | 'creatorId' | 'spaceId' | 'createdVia'>;

/** Returns the origin of a task that `userId` creates for themselves. */
export function createOwnOrigin(userId: string, createdVia: Task['createdVia']): TaskOrigin {
  return { ownerId: userId, creatorId: userId, spaceId: null, createdVia };
}

export function createFirstOccurrence(
  { taskId, draft, updatedAt }: Extract<TaskMutation, { type: 'create' }>,
  origin: TaskOrigin,
): Task {
  return {
    id: taskId,
    seriesId: taskId,
    occurrenceIndex: 0,
    ...origin,
    title: draft.title,
    notes: draft.notes,
    ...getInitialSchedule(draft, new Date(updatedAt)),
    level: draft.level,
    headsUpMin: draft.headsUpMin,
    nudgeMin: draft.nudgeMin,
    status: 'open',
    snoozeUntil: null,
    completedAt: null,
    missedAt: null,
    dismissedAt: null,
    deletedAt: null,
    hasUserChanges: true,
    updatedAt,
    fieldUpdatedAt: {},
  };
}

/** Deletions and restorations compete only with each other, so no edit brings a series back. */
function writeDeletedAt(occurrences: Task[], deletedAt: string | null, updatedAt: string): Task[] {
  return occurrences.every(task => isLatestWrite(updatedAt, task.fieldUpdatedAt.deletedAt))
    ? occurrences.map(task => recordWrite({ ...task, deletedAt }, 'deletedAt', updatedAt))
    : occurrences;
}

export function deleteSeries(occurrences: Task[], updatedAt: string): Task[] {
  return writeDeletedAt(occurrences, updatedAt, updatedAt);
}

export function restoreSeries(occurrences: Task[], updatedAt: string): Task[] {
  return writeDeletedAt(occurrences, null, updatedAt);
}
