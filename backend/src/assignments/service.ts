import {
  assignmentSchema,
  getInitialSchedule,
  MAX_PENDING_REQUEST_COUNT,
  type Assignment,
  type CreateAssignmentRequest,
  type TaskDraft,
} from '@duebell/core';
import { and, eq, type SQL } from 'drizzle-orm';

import type { UserRow } from '../accounts/tables';
import { getUserRow, lockUsers } from '../accounts/users';
import type { ServiceContext } from '../context';
import type { Database } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { runTransaction } from '../database/transaction';
import { ConflictError, InvalidRequestError, NotFoundError } from '../errors';
import { recordEvent } from '../events/service';
import { assertMember } from '../spaces/membership';
import { getSpace } from '../spaces/queries';
import { resolveDraft } from '../tasks/drafts';
import { findLastOccurrence } from './series';
import { assignments, IS_PENDING } from './tables';

function countPendingRequests(database: Database, userId: string, condition: SQL): Promise<number> {
  return database.$count(
    assignments,
    and(eq(assignments.fromUserId, userId), IS_PENDING, condition),
  );
}

async function assertBelowRequestLimit(
  database: Database,
  userId: string,
  toUserId: string,
): Promise<void> {
  const hasSameAssignee = eq(assignments.toUserId, toUserId);
  const requestCount = await countPendingRequests(database, userId, hasSameAssignee);
  if (requestCount >= MAX_PENDING_REQUEST_COUNT) {
    const message = `the limit of ${MAX_PENDING_REQUEST_COUNT} pending requests to one user is reached`;
    throw new ConflictError('request_limit_reached', message);
  }
}

/** Returns the series of `sourceTaskId`, which must be unfinished and have no pending request. */
async function getSourceSeriesId(
  database: Database,
  userId: string,
  sourceTaskId: string,
): Promise<string> {
  const task = await findLastOccurrence(database, userId, sourceTaskId);
  if (task === undefined || task.status === 'done' || task.deletedAt !== null) {
    const message = `sourceTaskId ${sourceTaskId} is not an unfinished task of the user`;
    throw new NotFoundError('source_task_not_found', message);
  }
  const hasSameSource = eq(assignments.sourceSeriesId, task.seriesId);
  if ((await countPendingRequests(database, userId, hasSameSource)) > 0) {
    const message = `sourceTaskId ${sourceTaskId} already has a pending request`;
    throw new ConflictError('source_task_requested', message);
  }
  return task.seriesId;
}

/** Fills omitted fields as `POST /tasks` does. As in `/sync`, `dueAt` overrides `localDueTime`. */
function getRequestedDraft(
  { localDueTime = null, ...fields }: CreateAssignmentRequest['taskDraft'],
  assigner: UserRow,
  now: Date,
): TaskDraft {
  const { draft } = resolveDraft(fields, assigner, now);
  return { ...draft, ...getInitialSchedule({ ...draft, localDueTime }, now) };
}

/** Creates a pending request. The assignee gets no task until they accept it. */
export function createAssignment(
  context: ServiceContext,
  userId: string,
  { spaceId, toUserId, taskDraft, sourceTaskId }: CreateAssignmentRequest,
): Promise<Assignment> {
  return runTransaction(context, async transaction => {
    const { database, now } = transaction;
    if (toUserId === userId) {
      throw new InvalidRequestError('toUserId: must not be the id of the assigner');
    }
    await lockUsers(transaction, [userId, toUserId]);
    assertMember(await getSpace(database, userId, spaceId), toUserId);
    await assertBelowRequestLimit(database, userId, toUserId);

    const draft = getRequestedDraft(taskDraft, await getUserRow(database, userId), now);
    const assignment = await database
      .insert(assignments)
      .values({
        spaceId,
        fromUserId: userId,
        toUserId,
        taskDraft: draft,
        sourceSeriesId: sourceTaskId && (await getSourceSeriesId(database, userId, sourceTaskId)),
        state: 'pending',
        dueAt: draft.dueAt,
        createdAt: now.toISOString(),
        updatedAt: now.toISOString(),
      })
      .returning()
      .then(getOnlyRow);
    transaction.emitAfterCommit(userId, 'assignment:new', { assignmentId: assignment.id });
    transaction.emitAfterCommit(toUserId, 'assignment:new', { assignmentId: assignment.id });
    await recordEvent(transaction, assignment, 'assigned');
    return assignmentSchema.parse(assignment);
  });
}
