import { and, eq, sql } from 'drizzle-orm';

import { memoizeByConnection, type Database } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import type { Transaction } from '../database/transaction';
import { discardPushesOfAssignment } from '../push/queue';
import type { TaskChange } from '../tasks/taskChanges';
import { hasParty } from './queries';
import { assignments, IS_PENDING, type AssignmentRow } from './tables';

type AssignmentChanges = Partial<
  Pick<AssignmentRow, 'state' | 'taskId' | 'dueAt' | 'outcome' | 'respondedAt'>
>;

const prepareSourceLookup = memoizeByConnection((database: Database) =>
  database
    .select({ id: assignments.id })
    .from(assignments)
    .where(
      and(
        eq(assignments.fromUserId, sql.placeholder('ownerId')),
        sql`${assignments.sourceSeriesId} = ANY(${sql.placeholder('seriesIds')})`,
        IS_PENDING,
      ),
    )
    .prepare('find_requests_by_source'),
);

/** Stores `changes` and notifies both parties. */
export async function updateAssignment(
  { database, now, emitAfterCommit }: Transaction,
  assignmentId: string,
  changes: AssignmentChanges,
): Promise<AssignmentRow> {
  const assignment = await database
    .update(assignments)
    .set({ ...changes, updatedAt: now.toISOString() })
    .where(eq(assignments.id, assignmentId))
    .returning()
    .then(getOnlyRow);
  emitAfterCommit(assignment.fromUserId, 'assignment:update', { assignmentId });
  emitAfterCommit(assignment.toUserId, 'assignment:update', { assignmentId });
  return assignment;
}

/** Cancels a pending request, and its push if that has not been delivered. */
export async function cancelRequest(
  transaction: Transaction,
  { id }: Pick<AssignmentRow, 'id'>,
): Promise<AssignmentRow> {
  await discardPushesOfAssignment(transaction.database, id);
  const respondedAt = transaction.now.toISOString();
  return updateAssignment(transaction, id, { state: 'cancelled', respondedAt });
}

/** Cancels the pending requests whose one-off source `changes` complete or delete. */
export async function cancelRequestsOfEndedSources(
  transaction: Transaction,
  ownerId: string,
  changes: TaskChange[],
): Promise<void> {
  const seriesIds = changes
    .flatMap(({ after }) => after ?? [])
    .filter(task => task.rrule === null && (task.status === 'done' || task.deletedAt !== null))
    .map(task => task.seriesId);
  if (seriesIds.length === 0) {
    return;
  }
  const requests = await prepareSourceLookup(transaction.database).execute({ ownerId, seriesIds });
  for (const request of requests) {
    await cancelRequest(transaction, request);
  }
}

/** Cancels the pending requests of a departing member, and stops following their accepted ones. */
export async function detachAssignments(
  transaction: Transaction,
  spaceId: string,
  memberId: string,
): Promise<void> {
  const detachedAssignments = await transaction.database
    .update(assignments)
    .set({ isDetached: true })
    .where(and(eq(assignments.spaceId, spaceId), hasParty(memberId)))
    .returning({ id: assignments.id, state: assignments.state });
  for (const request of detachedAssignments.filter(({ state }) => state === 'pending')) {
    await cancelRequest(transaction, request);
  }
}
