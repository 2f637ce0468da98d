import { hasDueTime, moveToTimezone, type DueSchedule } from '../recurrence';
import type { Task } from '../schemas';
import { advanceTask, createSuccessor, isActiveTask } from '../tasks';
import { SECOND_MS } from '../time';
import { createQuietHours, type EscalationContext, type QuietHours } from './quietHours';
import { createTimeline, type Timeline } from './timeline';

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
  task: Task & DueSchedule;
  timeline: Timeline;
  getSuccessor(): Occurrence | null;
}

function createOccurrence(
  task: Task & DueSchedule,
  quietHours: QuietHours,
  catchUpMs?: number,
): Occurrence {
  let successor: Occurrence | null | undefined;

  function getSuccessor(): Occurrence | null {
    if (successor === undefined) {
      const nextTask = createSuccessor(task);
      successor = nextTask && hasDueTime(nextTask) ? createOccurrence(nextTask, quietHours) : null;
    }
    return successor;
  }

  return { task, timeline: createTimeline(task, quietHours, catchUpMs), getSuccessor };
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
    return createOccurrence(task, quietHours, findCatchUpMs(task, change));
  });
}
