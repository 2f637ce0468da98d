import { DAY_MS, MINUTE_MS, toTimestamp } from '@duebell/core';
import { eq, lt, lte, sql } from 'drizzle-orm';

import type { ServiceContext } from '../context';
import { listEvents } from '../events/queries';
import { events } from '../events/tables';
import { pendingPushes, pushOutbox } from './tables';

const MAX_RETRY_COUNT = 3;
const OUTBOX_RETENTION_MS = 7 * DAY_MS;

type PendingPush = typeof pendingPushes.$inferSelect;

/**
 * Takes the oldest due push and moves its next attempt to the next full minute, when the cron job
 * runs. That hides it from other workers, and retries it after a failure or a crash alike.
 */
async function claimPush({ database, clock }: ServiceContext): Promise<PendingPush | undefined> {
  const nowMs = clock.getNow().getTime();
  const nextAttemptAt = toTimestamp(nowMs - (nowMs % MINUTE_MS) + MINUTE_MS);
  const dueEventId = database
    .select({ eventId: pendingPushes.eventId })
    .from(pendingPushes)
    .where(lte(pendingPushes.nextAttemptAt, toTimestamp(nowMs)))
    .orderBy(pendingPushes.nextAttemptAt, pendingPushes.sequenceNumber)
    .limit(1)
    .for('update', { skipLocked: true });
  const [push] = await database
    .update(pendingPushes)
    .set({ attemptCount: sql`${pendingPushes.attemptCount} + 1`, nextAttemptAt })
    .where(eq(pendingPushes.eventId, dueEventId))
    .returning();
  return push;
}

async function attemptPush(
  { database, pushGateway, log }: ServiceContext,
  { eventId, userId, attemptCount }: PendingPush,
): Promise<void> {
  const [event] = await listEvents(database, eq(events.id, eventId));
  if (event === undefined) {
    // The event was retracted after the claim, and its pending push was deleted with it.
    return;
  }
  try {
    await pushGateway.send(userId, event);
  } catch (error) {
    log.warn({ err: error }, `attempt ${attemptCount} to push event ${eventId} failed`);
    if (attemptCount <= MAX_RETRY_COUNT) {
      return;
    }
  }
  await database.delete(pendingPushes).where(eq(pendingPushes.eventId, eventId));
}

export async function sendPendingPushes(context: ServiceContext): Promise<void> {
  let push = await claimPush(context);
  while (push !== undefined) {
    await attemptPush(context, push);
    push = await claimPush(context);
  }
}

export async function deleteOldPushes({ database, clock }: ServiceContext): Promise<void> {
  const cutoff = toTimestamp(clock.getNow().getTime() - OUTBOX_RETENTION_MS);
  await database.delete(pushOutbox).where(lt(pushOutbox.createdAt, cutoff));
}
