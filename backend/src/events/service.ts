import type { SpaceEvent } from '@duebell/core';
import { and, eq, inArray } from 'drizzle-orm';

import type { AssignmentRow } from '../assignments/tables';
import type { Transaction } from '../database/transaction';
import { enqueuePush } from '../push/queue';
import { emitToMembers } from '../spaces/membership';
import { events } from './tables';

/**
 * Adds an event to the feed and queues its push to the party who did not act. A second event of
 * the same `type` for one task is ignored. `occurrence` names the task and time of an outcome.
 */
export async function recordEvent(
  transaction: Transaction,
  { id: assignmentId, spaceId, fromUserId, toUserId, taskId }: AssignmentRow,
  type: SpaceEvent['type'],
  occurrence?: { taskId: string; at: string | null },
): Promise<void> {
  const [actorId, recipientId] =
    type === 'assigned' ? [fromUserId, toUserId] : [toUserId, fromUserId];
  const [event] = await transaction.database
    .insert(events)
    .values({
      assignmentId,
      spaceId,
      actorId,
      type,
      taskId: occurrence?.taskId ?? taskId,
      at: occurrence?.at ?? transaction.now.toISOString(),
    })
    .onConflictDoNothing()
    .returning({ id: events.id });
  if (event !== undefined) {
    await enqueuePush(transaction, recipientId, event.id);
    await emitToMembers(transaction, spaceId, 'event:new', { eventId: event.id });
  }
}

/** Deletes the events of `taskId` that have one of `types`, with their undelivered pushes. */
export async function retractEvents(
  transaction: Transaction,
  { id: assignmentId, spaceId }: AssignmentRow,
  taskId: string,
  types: SpaceEvent['type'][],
): Promise<void> {
  await transaction.database
    .delete(events)
    .where(
      and(
        eq(events.assignmentId, assignmentId),
        eq(events.taskId, taskId),
        inArray(events.type, types),
      ),
    );
  await emitToMembers(transaction, spaceId, 'space:update', { spaceId });
}
