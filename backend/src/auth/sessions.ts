import { DAY_MS } from '@duebell/core';
import { eq, sql } from 'drizzle-orm';

import type { ServiceContext } from '../context';
import { memoizeByConnection, type Database } from '../database/connection';
import type { Transaction } from '../database/transaction';
import { UnauthorizedError } from '../errors';
import { generateSecret, hashSecret } from './secrets';
import { sessions } from './tables';

const SESSION_IDLE_TIMEOUT_DAYS = 180;

export interface Session {
  sessionId: string;
  userId: string;
}

const prepareSessionLookup = memoizeByConnection((database: Database) =>
  database
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
);

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  { database, now }: Transaction,
  userId: string,
): Promise<string> {
  const sessionToken = generateSecret();
  await database
    .insert(sessions)
    .values({ userId, tokenHash: hashSecret(sessionToken), lastUsedAt: now.toISOString() });
  return sessionToken;
}

export async function authenticateSession(
  { database, clock }: ServiceContext,
  sessionToken: string,
): Promise<Session> {
  const tokenHash = hashSecret(sessionToken);
  const [session] = await prepareSessionLookup(database).execute({ tokenHash });
  if (session === undefined) {
    throw new UnauthorizedError('session_unknown', 'the bearer token matches no session');
  }
  const now = clock.getNow();
  const idleDayCount = (now.getTime() - Date.parse(session.lastUsedAt)) / DAY_MS;
  if (idleDayCount > SESSION_IDLE_TIMEOUT_DAYS) {
    const message = `the session was unused for more than ${SESSION_IDLE_TIMEOUT_DAYS} days`;
    throw new UnauthorizedError('session_expired', message);
  }
  if (idleDayCount > 1) {
    await database
      .update(sessions)
      .set({ lastUsedAt: now.toISOString() })
      .where(eq(sessions.id, session.id));
  }
  return { sessionId: session.id, userId: session.userId };
}

export async function deleteSession(context: ServiceContext, sessionId: string): Promise<void> {
  await context.database.delete(sessions).where(eq(sessions.id, sessionId));
  context.realtime.disconnectSession(sessionId);
}
