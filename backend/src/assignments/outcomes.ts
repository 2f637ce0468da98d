import type { Task } from '@duebell/core';
import { and, eq, not } from 'drizzle-orm';

import type { Transaction } from '../database/transaction';
import { recordEvent, retractEvents } from '../events/service';
import type { TaskChange } from '../tasks/taskChanges';
import { findLastOccurrence } from './series';
import { assignments, type AssignmentRow, type Outcome } from './tables';
import { updateAssignment } from './updates';

function getOutcome(task: Task | null): Outcome | null {
  return task?.status === 'done' || task?.status === 'missed' ? task.status : null;
}

function getChangedTask(change: TaskChange): Task {
  return change.before === null ? change.after : (change.after ?? change.before);
}

/** False for a task without a space, and for the purge of a deleted one, whose events stay. */
function isReportable(change: TaskChange): boolean {
  const { spaceId, deletedAt } = getChangedTask(change);
  const isPurge = change.after === null && deletedAt !== null;
  return spaceId !== null && !isPurge;
}

/** Makes the done and missed events of one occurrence agree with its status. */
async function reportOccurrence(
  transaction: Transaction,
  assignment: AssignmentRow,
  change: TaskChange,
): Promise<void> {
  const { id: taskId, completedAt, missedAt } = getChangedTask(change);
  const outcome = getOutcome(change.after);
  const previousOutcome = getOutcome(change.before);
  if (outcome === previousOutcome) {
    return;
  }
  if (outcome === null) {
    await retractEvents(transaction, assignment, taskId, ['done', 'missed']);
    return;
  }
  if (previousOutcome === 'done') {
    await retractEvents(transaction, assignment, taskId, ['done']);
  }
  // The feed hides a missed event behind a done one. Its row stays, so an Undo does not resend it.
  await recordEvent(transaction, assignment, outcome, { taskId, at: completedAt ?? missedAt });
}

/** Makes `assignment` agree with its series. Deleting one that is not done declines it. */
async function reportSeries(
  transaction: Transaction,
  assignment: AssignmentRow,
  lastOccurrence: Task,
): Promise<void> {
  const { seriesId, dueAt, deletedAt } = lastOccurrence;
  const outcome = getOutcome(lastOccurrence);
  const state = deletedAt !== null && outcome !== 'done' ? 'declined' : 'accepted';
  if (state === assignment.state && outcome === assignment.outcome && dueAt === assignment.dueAt) {
    return;
  }
  await updateAssignment(transaction, assignment.id, { state, outcome, dueAt });
  if (state === 'declined' && assignment.state === 'accepted') {
    await recordEvent(transaction, assignment, 'declined');
  } else if (state === 'accepted' && assignment.state === 'declined') {
    await retractEvents(transaction, assignment, seriesId, ['declined']);
  }
}

/** Tells assigners what `changes` did to the tasks that the locked user `ownerId` accepted. */
export async function reportOutcomes(
  transaction: Transaction,
  ownerId: string,
  changes: TaskChange[],
): Promise<void> {
  const { database } = transaction;
  const seriesIds = changes.filter(isReportable).map(change => getChangedTask(change).seriesId);
  for (const seriesId of new Set(seriesIds)) {
    const [assignment] = await database
      .select()
      .from(assignments)
      .where(and(eq(assignments.taskId, seriesId), not(assignments.isDetached)));
    const lastOccurrence = await findLastOccurrence(database, ownerId, seriesId);
    if (assignment === undefined || lastOccurrence === undefined) {
      continue;
    }
    const seriesChanges = changes.filter(change => getChangedTask(change).seriesId === seriesId);
    for (const change of seriesChanges) {
      await reportOccurrence(transaction, assignment, change);
    }
    await reportSeries(transaction, assignment, lastOccurrence);
  }
}
