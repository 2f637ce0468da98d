import {
  DEFAULT_SETTINGS,
  getInitialDisplayName,
  type SessionRequest,
  type SessionResponse,
} from '@duebell/core';
import { sql } from 'drizzle-orm';

import { users } from '../accounts/tables';
import { toUser } from '../accounts/users';
import type { ServiceContext } from '../context';
import { getOnlyRow } from '../database/rows';
import { runTransaction } from '../database/transaction';
import { authenticateCredential, hashSubject, redeemAuthorizationCode } from './credentials';
import { cancelRevocation } from './revocations';
import { createSession } from './sessions';

/** Verifies the credential, creates the user on first sign-in, and opens a session. */
export async function signIn(
  context: ServiceContext,
  request: SessionRequest,
  clientAddress: string,
): Promise<SessionResponse> {
  const { provider, timezone } = request;
  const identity = await authenticateCredential(context, request, clientAddress);
  const issuedToken = await redeemAuthorizationCode(context, request, identity);
  return runTransaction(context, async transaction => {
    const subjectHash = hashSubject(provider, identity.subject);
    const unrevokedToken = await cancelRevocation(transaction, subjectHash);
    const user = await transaction.database
      .insert(users)
      .values({
        ...DEFAULT_SETTINGS,
        ...identity,
        provider,
        timezone,
        displayName: getInitialDisplayName(request),
        encryptedRefreshToken: issuedToken ?? unrevokedToken,
        createdAt: transaction.now.toISOString(),
      })
      .onConflictDoUpdate({
        target: [users.provider, users.subject],
        set: {
          email: sql`COALESCE(excluded.email, ${users.email})`,
          encryptedRefreshToken: sql`COALESCE(excluded.encrypted_refresh_token, ${users.encryptedRefreshToken})`,
        },
      })
      .returning()
      .then(getOnlyRow);
    return { sessionToken: await createSession(transaction, user.id), user: toUser(user) };
  });
}
