import {
  alignToRule,
  getLocalDue,
  hasDueTime,
  moveToTimezone,
  normalizeSchedule,
  omitPastOccurrences,
  type DueSchedule,
} from '../recurrence';
import { taskContentSchema, type TaskSchedule, type Task, type TaskChanges } from '../schemas';
import { DAY_MS } from '../time';
import { isActiveTask } from './advanceTask';
import { isLatestWrite } from './lastWriteWins';
import {
  appendSuccessor,
  hasChangedSuccessor,
  markActive,
  MutationRejectedError,
  recordUserWrite,
  recordWrite,
  revertLaterMissedMarking,
  type OccurrenceChain,
} from './occurrenceChain';

const CONTENT_KEYS = taskContentSchema.keyof().options;

function mergeContent(task: Task, changes: TaskChanges, updatedAt: string): Task {
  let mergedTask = task;
  for (const key of CONTENT_KEYS) {
    if (changes[key] !== undefined && isLatestWrite(updatedAt, task.fieldUpdatedAt[key])) {
      mergedTask = recordWrite({ ...mergedTask, [key]: changes[key] }, key, updatedAt);
    }
  }
  return mergedTask;
}

/**
 * Returns the schedule that a task with `currentSchedule` gets when the user requests
 * `requestedSchedule` at `now`. A new rule moves the due date to its first match. With an unchanged
 * rule the date stays as requested, so that one occurrence can move to another day.
 */
export function getEditedSchedule(
  currentSchedule: TaskSchedule,
  requestedSchedule: TaskSchedule,
  now: Date,
): TaskSchedule {
  const schedule = normalizeSchedule(requestedSchedule);
  const alignedSchedule =
    schedule.rrule === currentSchedule.rrule ? schedule : alignToRule(schedule);
  return omitPastOccurrences(alignedSchedule, now.getTime() - DAY_MS);
}

/** True if `schedule` has another rule than `task` and begins on a later date. */
function startsNewRuleAfter(task: Task, schedule: DueSchedule): boolean {
  const hasNewRule = schedule.rrule !== null && schedule.rrule !== task.rrule;
  return hasNewRule && hasDueTime(task) && getLocalDue(schedule).date > getLocalDue(task).date;
}

function rescheduleOccurrence(
  chain: OccurrenceChain,
  requestedSchedule: TaskSchedule,
  updatedAt: string,
): OccurrenceChain {
  if (!chain.every(task => isLatestWrite(updatedAt, task.fieldUpdatedAt.schedule))) {
    return chain;
  }
  if (hasChangedSuccessor(chain)) {
    throw new MutationRejectedError(
      'occurrence_superseded',
      `the schedule of task ${chain[0].id} cannot change because a later occurrence was changed`,
    );
  }

  const [task, ...successors] = revertLaterMissedMarking(chain, updatedAt);
  const schedule = getEditedSchedule(task, requestedSchedule, new Date(updatedAt));
  const isDueTimeChanged = moveToTimezone(schedule, task.tz).dueAt !== task.dueAt;
  const editedTask = recordUserWrite(
    { ...task, ...schedule, snoozeUntil: isDueTimeChanged ? null : task.snoozeUntil },
    'schedule',
    updatedAt,
  );
  const reactivatesMissedTask =
    task.status === 'missed' &&
    (successors.length === 0 || schedule.rrule === null) &&
    isDueTimeChanged &&
    isLatestWrite(updatedAt, task.dismissedAt);
  if (isActiveTask(task) || reactivatesMissedTask) {
    return [markActive(editedTask)];
  }
  if (hasDueTime(schedule) && startsNewRuleAfter(task, schedule)) {
    // An ended occurrence has no alerts, so its successor takes the rule's first match.
    const endedTask = recordUserWrite({ ...task, rrule: schedule.rrule }, 'schedule', updatedAt);
    return appendSuccessor(endedTask, schedule);
  }
  return appendSuccessor(editedTask);
}

/** Applies `changes` to the targeted occurrence and the later ones. Each field's last write wins. */
export function updateOccurrence(
  chain: OccurrenceChain,
  changes: TaskChanges,
  updatedAt: string,
): OccurrenceChain {
  const [task, ...successors] = changes.schedule
    ? rescheduleOccurrence(chain, changes.schedule, updatedAt)
    : chain;
  const mergedTask = mergeContent(task, changes, updatedAt);
  return [
    mergedTask === task ? task : { ...mergedTask, hasUserChanges: true },
    ...successors.map(successor => mergeContent(successor, changes, updatedAt)),
  ];
}
