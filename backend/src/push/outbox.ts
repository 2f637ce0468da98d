/** The gateway that needs no vendor: pushes wait in PostgreSQL until each device syncs. */
import type { PushPage, SpaceEvent } from '@duebell/core';
import { and, eq, gt, sql } from 'drizzle-orm';

import { users } from '../accounts/tables';
import { sessions } from '../auth/tables';
import { memoizeByConnection, type Database } from '../database/connection';
import { runTransaction, type Transaction, type TransactionContext } from '../database/transaction';
import { events } from '../events/tables';
import type { PushGateway, PushToken } from './pushGateway';
import { pendingPushes, pushOutbox, pushTokens } from './tables';

const PAGE_PUSH_COUNT = 100;

/** Yields no row for a session without a token, and one without a payload for an empty outbox. */
const preparePushSelection = memoizeByConnection((database: Database) =>
  database
    .select({ syncVersion: pushOutbox.syncVersion, payload: pushOutbox.payload })
    .from(pushTokens)
    .leftJoin(
      pushOutbox,
      and(
        eq(pushOutbox.sessionId, pushTokens.sessionId),
        gt(pushOutbox.syncVersion, sql.placeholder('pushCursor')),
      ),
    )
    .where(eq(pushTokens.sessionId, sql.placeholder('sessionId')))
    .orderBy(pushOutbox.syncVersion)
    .limit(PAGE_PUSH_COUNT)
    .prepare('select_pushes'),
);

/** Stores nothing if the session has ended since the request was authenticated. */
async function storeToken({ database }: Transaction, token: PushToken): Promise<void> {
  const [session] = await database
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, token.sessionId))
    .for('key share');
  if (session === undefined) {
    return;
  }
  await database
    .insert(pushTokens)
    .values(token)
    .onConflictDoUpdate({ target: pushTokens.sessionId, set: { value: token.value } });
}

/** False if the push was discarded after the job claimed it. Locks its event against deletion. */
async function isPushPending(database: Database, eventId: string): Promise<boolean> {
  const [event] = await database
    .select({ id: events.id })
    .from(events)
    .innerJoin(pendingPushes, eq(pendingPushes.eventId, events.id))
    .where(eq(events.id, eventId))
    .for('key share', { of: events });
  return event !== undefined;
}

async function storePush(
  { database, now, emitAfterCommit }: Transaction,
  userId: string,
  payload: SpaceEvent,
): Promise<void> {
  // The increment locks the user, so pushes commit in cursor order and no device skips one.
  const [user] = await database
    .update(users)
    .set({ syncVersion: sql`${users.syncVersion} + 1` })
    .where(eq(users.id, userId))
    .returning({ syncVersion: users.syncVersion });
  const tokens = await database
    .select()
    .from(pushTokens)
    .where(eq(pushTokens.userId, userId))
    .for('key share');
  if (user === undefined || tokens.length === 0 || !(await isPushPending(database, payload.id))) {
    return;
  }
  const { syncVersion } = user;
  const push = { eventId: payload.id, syncVersion, payload, createdAt: now.toISOString() };
  await database
    .insert(pushOutbox)
    .values(tokens.map(({ sessionId }) => ({ ...push, sessionId })))
    .onConflictDoNothing();
  emitAfterCommit(userId, 'push:new', { cursor: syncVersion });
}

export function createOutboxPushGateway(context: TransactionContext): PushGateway {
  return {
    register: token => runTransaction(context, transaction => storeToken(transaction, token)),
    send: (userId, payload) =>
      runTransaction(context, transaction => storePush(transaction, userId, payload)),
  };
}

/** Returns the oldest pushes after `pushCursor` for the device of `sessionId`. */
export async function readPushPage(
  database: Database,
  sessionId: string,
  pushCursor: number,
): Promise<PushPage> {
  const rows = await preparePushSelection(database).execute({ sessionId, pushCursor });
  return {
    hasPushToken: rows.length > 0,
    pushes: rows.flatMap(row => row.payload ?? []),
    pushCursor: rows.at(-1)?.syncVersion ?? pushCursor,
  };
}
