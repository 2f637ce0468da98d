import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import type { Transaction } from '../database/transaction';
import { events } from '../events/tables';
import { pendingPushes, pushOutbox, pushTokens } from './tables';

export const SEND_PUSHES_JOB_NAME = 'send_pending_pushes';

/** Stores the push, and a job that sends it as soon as the transaction commits. */
export async function enqueuePush(
  { database, now }: Transaction,
  userId: string,
  eventId: string,
): Promise<void> {
  await database
    .insert(pendingPushes)
    .values({ eventId, userId, nextAttemptAt: now.toISOString() });
  await database.execute(sql`SELECT FROM graphile_worker.add_job(${SEND_PUSHES_JOB_NAME})`);
}

/** Drops the undelivered pushes about `assignmentId`. */
export async function discardPushesOfAssignment(
  database: Database,
  assignmentId: string,
): Promise<void> {
  const eventIds = database
    .select({ id: events.id })
    .from(events)
    .where(eq(events.assignmentId, assignmentId));
  await database.delete(pendingPushes).where(inArray(pendingPushes.eventId, eventIds));
  await database.delete(pushOutbox).where(inArray(pushOutbox.eventId, eventIds));
}

/** Drops the undelivered pushes from `spaceId` to `memberId`. */
export async function discardPushesToMember(
  database: Database,
  spaceId: string,
  memberId: string,
): Promise<void> {
  const eventIds = database
    .select({ id: events.id })
    .from(events)
    .where(eq(events.spaceId, spaceId));
  const sessionIds = database
    .select({ id: pushTokens.sessionId })
    .from(pushTokens)
    .where(eq(pushTokens.userId, memberId));
  await database
    .delete(pendingPushes)
    .where(and(inArray(pendingPushes.eventId, eventIds), eq(pendingPushes.userId, memberId)));
  await database
    .delete(pushOutbox)
    .where(and(inArray(pushOutbox.eventId, eventIds), inArray(pushOutbox.sessionId, sessionIds)));
}
