import { getNextSchedule, hasDueTime, moveToTimezone, type DueSchedule } from '../recurrence';
import type { Task } from '../schemas';
import { advanceTask, getSuccessorId, isActiveTask } from '../tasks';
import { SECOND_MS } from '../time';
import { createQuietHours, type EscalationContext, type QuietHours } from './quietHours';
import { createTimeline, type EscalationFields, type Timeline } from './timeline';

/** The OS refuses a trigger in the past, so an immediate alert needs time to be scheduled. */
const CATCH_UP_DELAY_MS = 5 * SECOND_MS;

export interface TimezoneChange {
  previousTimezone: string;
  changedAt: string;
}

export interface PlanContext extends EscalationContext {
  now: Date;
  /**
   * The device's last timezone change. It gives a skipped due time the same alert in every plan.
   * Without it, a floating task counts as having moved from its own `tz` at `now`.
   */
  timezoneChange?: TimezoneChange;
}

/** An open occurrence, or a projected one that will follow it. */
export interface Occurrence {
  /** The open occurrence of the series. */
  openTask: Task;
  fields: EscalationFields & DueSchedule;
  timeline: Timeline;
  /** A projected id is a SHA-1 hash, so it is computed only for the alerts that a plan selects. */
  getTaskId(): string;
  getSuccessor(): Occurrence | null;
}

function memoizeResult<Result>(computeResult: () => Result): () => Result {
  let cache: { result: Result } | undefined;
  return () => {
    cache ??= { result: computeResult() };
    return cache.result;
  };
}

function projectSuccessor(predecessor: Occurrence, quietHours: QuietHours): Occurrence | null {
  const schedule = getNextSchedule(predecessor.fields);
  if (schedule === null) {
    return null;
  }
  const { openTask } = predecessor;
  const { level, headsUpMin, nudgeMin } = openTask;
  const fields = { level, headsUpMin, nudgeMin, ...schedule };
  const successor: Occurrence = {
    openTask,
    fields,
    timeline: createTimeline(fields, quietHours),
    getTaskId: memoizeResult(() => getSuccessorId(predecessor.getTaskId(), schedule)),
    getSuccessor: memoizeResult(() => projectSuccessor(successor, quietHours)),
  };
  return successor;
}

/** Returns the time of the due alert if the change moved the due time from the future to the past. */
function findCatchUpMs(
  task: DueSchedule,
  { previousTimezone, changedAt }: TimezoneChange,
): number | undefined {
  const changedMs = Date.parse(changedAt);
  const wasSkipped =
    Date.parse(task.dueAt) <= changedMs &&
    Date.parse(moveToTimezone(task, previousTimezone).dueAt) > changedMs;
  return wasSkipped ? changedMs + CATCH_UP_DELAY_MS : undefined;
}

/** Returns the occurrence of each series that is open at `context.now` and has a due time. */
export function listOpenOccurrences(tasks: readonly Task[], context: PlanContext): Occurrence[] {
  const { now, timezone, timezoneChange } = context;
  const quietHours = createQuietHours(context);
  const nowTimestamp = now.toISOString();
  return tasks.filter(isActiveTask).flatMap(storedTask => {
    const task = advanceTask(moveToTimezone(storedTask, timezone), now).find(isActiveTask);
    if (!task || !hasDueTime(task)) {
      return [];
    }
    const change = timezoneChange ?? { previousTimezone: storedTask.tz, changedAt: nowTimestamp };
    const occurrence: Occurrence = {
      openTask: task,
      fields: task,
      timeline: createTimeline(task, quietHours, findCatchUpMs(task, change)),
      getTaskId: () => task.id,
      getSuccessor: memoizeResult(() => projectSuccessor(occurrence, quietHours)),
    };
    return occurrence;
  });
}
