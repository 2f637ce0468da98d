import {
  DEFAULT_SETTINGS,
  getInitialDisplayName,
  type SessionRequest,
  type SessionResponse,
} from '@duebell/core';
import { eq, sql } from 'drizzle-orm';

import { users, type UserRow } from '../accounts/tables';
import { toUser } from '../accounts/users';
import type { ServiceContext } from '../context';
import { getOnlyRow } from '../database/rows';
import { runTransaction, type Transaction } from '../database/transaction';
import { authenticateCredential, hashSubject, redeemAuthorizationCode } from './credentials';
import type { Identity } from './identityProvider';
import { cancelRevocation } from './revocations';
import { createSession } from './sessions';

function upsertUser(
  { database, now }: Transaction,
  request: SessionRequest,
  identity: Identity,
): Promise<UserRow> {
  return database
    .insert(users)
    .values({
      ...DEFAULT_SETTINGS,
      ...identity,
      provider: request.provider,
      timezone: request.timezone,
      displayName: getInitialDisplayName(request),
      createdAt: now.toISOString(),
    })
    .onConflictDoUpdate({
      target: [users.provider, users.subject],
      set: { email: sql`COALESCE(excluded.email, ${users.email})` },
    })
    .returning()
    .then(getOnlyRow);
}

/** Verifies the credential, creates the user on first sign-in, and opens a session. */
export async function signIn(
  context: ServiceContext,
  request: SessionRequest,
  clientAddress: string,
): Promise<SessionResponse> {
  const identity = await authenticateCredential(context, request, clientAddress);
  const issuedToken = await redeemAuthorizationCode(context, request, identity);
  const subjectHash = hashSubject(request.provider, identity.subject);
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    // The upsert comes first: it waits for a concurrent deletion, which can queue a revocation.
    const user = await upsertUser(transaction, request, identity);
    const unrevokedToken = await cancelRevocation(transaction, subjectHash);
    const encryptedRefreshToken = issuedToken ?? unrevokedToken ?? user.encryptedRefreshToken;
    await database.update(users).set({ encryptedRefreshToken }).where(eq(users.id, user.id));
    return { sessionToken: await createSession(transaction, user.id), user: toUser(user) };
  });
}
