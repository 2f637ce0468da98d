/** The three ways in which a party ends a pending request. */
import { randomUUID } from 'node:crypto';

import {
  assignmentSchema,
  createOwnOrigin,
  getInitialSchedule,
  moveToTimezone,
  type Assignment,
  type TaskDraft,
  type TaskOrigin,
} from '@duebell/core';

import type { UserRow } from '../accounts/tables';
import { getUserRow, lockUsers } from '../accounts/users';
import type { ServiceContext } from '../context';
import { runTransaction, type Transaction } from '../database/transaction';
import { ConflictError, ForbiddenError } from '../errors';
import { recordEvent } from '../events/service';
import { mutateTasks } from '../tasks/service';
import { getAssignmentRow } from './queries';
import type { AssignmentRow } from './tables';
import { cancelRequest, updateAssignment } from './updates';

/** Locks both parties, so that concurrent answers have one winner, and returns the pending request. */
async function lockRequest(
  transaction: Transaction,
  userId: string,
  assignmentId: string,
  allowedParty: 'fromUserId' | 'toUserId',
): Promise<AssignmentRow> {
  const parties = await getAssignmentRow(transaction.database, userId, assignmentId);
  if (parties[allowedParty] !== userId) {
    const message = `the user is not the ${allowedParty} of assignment ${assignmentId}`;
    throw new ForbiddenError('wrong_party', message);
  }
  await lockUsers(transaction, [parties.fromUserId, parties.toUserId]);
  const request = await getAssignmentRow(transaction.database, userId, assignmentId);
  if (request.state !== 'pending') {
    const message = `assignment ${assignmentId} is already ${request.state}`;
    throw new ConflictError('assignment_not_pending', message);
  }
  return request;
}

async function mutateSeries(
  transaction: Transaction,
  owner: UserRow,
  mutation: { seriesId: string } & ({ type: 'create'; draft: TaskDraft } | { type: 'delete' }),
  origin: TaskOrigin,
): Promise<void> {
  const updatedAt = transaction.now.toISOString();
  const mutations = [{ ...mutation, id: randomUUID(), taskId: mutation.seriesId, updatedAt }];
  const { results } = await mutateTasks(transaction, owner, mutations, origin);
  const rejection = results[0]?.rejection;
  if (rejection) {
    throw new ConflictError(rejection.code, rejection.message);
  }
}

/** Returns `requestedDraft` as it starts for an assignee in `timezone`, who can choose `dueAt`. */
function getAcceptedDraft(
  requestedDraft: TaskDraft,
  { now, timezone, dueAt }: { now: Date; timezone: string; dueAt?: string | null },
): TaskDraft {
  const draft = moveToTimezone(requestedDraft, timezone);
  const schedule = getInitialSchedule(dueAt ? { ...draft, dueAt, localDueTime: null } : draft, now);
  if (schedule.dueAt !== null && Date.parse(schedule.dueAt) <= now.getTime()) {
    throw new ConflictError('due_time_passed', `dueAt ${schedule.dueAt} is not in the future`);
  }
  return { ...draft, ...schedule };
}

/** Creates the assignee's task, and deletes the assigner's source series if there is one. */
export function acceptAssignment(
  context: ServiceContext,
  userId: string,
  assignmentId: string,
  dueAt?: string | null,
): Promise<Assignment> {
  return runTransaction(context, async transaction => {
    const request = await lockRequest(transaction, userId, assignmentId, 'toUserId');
    const { database, now } = transaction;
    const { fromUserId, toUserId, spaceId, sourceSeriesId } = request;
    const assignee = await getUserRow(database, toUserId);
    const draft = getAcceptedDraft(request.taskDraft, { now, timezone: assignee.timezone, dueAt });
    const seriesId = randomUUID();
    await mutateSeries(
      transaction,
      assignee,
      { type: 'create', seriesId, draft },
      { ownerId: toUserId, creatorId: fromUserId, spaceId, createdVia: 'app' },
    );
    const assignment = await updateAssignment(transaction, request.id, {
      state: 'accepted',
      taskId: seriesId,
      dueAt: draft.dueAt,
      respondedAt: now.toISOString(),
    });
    await recordEvent(transaction, assignment, 'accepted');

    // Deleting a source cancels a request that is still pending, so this comes last.
    if (sourceSeriesId !== null) {
      await mutateSeries(
        transaction,
        await getUserRow(database, fromUserId),
        { type: 'delete', seriesId: sourceSeriesId },
        createOwnOrigin(fromUserId, 'app'),
      );
    }
    return assignmentSchema.parse(assignment);
  });
}

export function declineAssignment(
  context: ServiceContext,
  userId: string,
  assignmentId: string,
): Promise<Assignment> {
  return runTransaction(context, async transaction => {
    const request = await lockRequest(transaction, userId, assignmentId, 'toUserId');
    const assignment = await updateAssignment(transaction, request.id, {
      state: 'declined',
      respondedAt: transaction.now.toISOString(),
    });
    await recordEvent(transaction, assignment, 'declined');
    return assignmentSchema.parse(assignment);
  });
}

export function cancelAssignment(
  context: ServiceContext,
  userId: string,
  assignmentId: string,
): Promise<Assignment> {
  return runTransaction(context, async transaction => {
    const request = await lockRequest(transaction, userId, assignmentId, 'fromUserId');
    return assignmentSchema.parse(await cancelRequest(transaction, request));
  });
}
