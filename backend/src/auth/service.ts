import { DEFAULT_SETTINGS, type SessionRequest, type SessionResponse } from '@duebell/core';
import { sql } from 'drizzle-orm';

import { users } from '../accounts/tables';
import { toUser } from '../accounts/users';
import type { ServiceContext } from '../context';
import { getOnlyRow } from '../database/rows';
import { runTransaction } from '../database/transaction';
import { UnauthorizedError } from '../errors';
import { createSession } from './sessions';

/** Verifies the credential, creates the user on first sign-in, and opens a session. */
export async function signIn(
  context: ServiceContext,
  request: SessionRequest,
): Promise<SessionResponse> {
  const { provider, timezone, displayName = null } = request;
  const identity = await context.identityProviders[provider].verifyCredential(request);
  if (identity === null) {
    throw new UnauthorizedError('identity_refused', `identityToken is not valid for ${provider}`);
  }
  return runTransaction(context, async transaction => {
    const createdAt = transaction.now.toISOString();
    const user = await transaction.database
      .insert(users)
      .values({ ...DEFAULT_SETTINGS, ...identity, provider, timezone, displayName, createdAt })
      .onConflictDoUpdate({
        target: [users.provider, users.subject],
        set: { email: sql`COALESCE(excluded.email, ${users.email})` },
      })
      .returning()
      .then(getOnlyRow);
    return { sessionToken: await createSession(transaction, user.id), user: toUser(user) };
  });
}
