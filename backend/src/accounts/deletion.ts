import type { Credential } from '@duebell/core';
import { eq, inArray, sql } from 'drizzle-orm';

import { agentTokens } from '../agentTokens/tables';
import { authenticateCredential, hashSubject, redeemAuthorizationCode } from '../auth/credentials';
import { attemptRevocation, queueRevocation } from '../auth/revocations';
import type { PendingRevocation } from '../auth/tables';
import type { ServiceContext } from '../context';
import { runTransaction, type Transaction } from '../database/transaction';
import { ForbiddenError } from '../errors';
import { rateLimits } from '../rateLimits/tables';
import { eraseSharedData, lockRelatedUsers } from '../spaces/accountData';
import { users } from './tables';
import { getUserRow, lockUser } from './users';

/** A counter's key is `<limit name>:<id>`, and no foreign key deletes it with the user. */
async function deleteRateLimits(
  { database }: Transaction,
  userId: string,
  subjectHash: string,
): Promise<void> {
  const tokens = await database
    .select({ id: agentTokens.id })
    .from(agentTokens)
    .where(eq(agentTokens.userId, userId));
  const ids = [userId, subjectHash, ...tokens.map(token => token.id)];
  await database.delete(rateLimits).where(inArray(sql`split_part(${rateLimits.key}, ':', 2)`, ids));
}

/** Returns the queued revocation, or null if the provider never issued a refresh token. */
async function eraseUser(
  transaction: Transaction,
  userId: string,
  issuedToken: string | null,
): Promise<PendingRevocation | null> {
  const { database } = transaction;
  await lockRelatedUsers(transaction, userId);
  const user = await lockUser(transaction, userId);
  const subjectHash = hashSubject(user.provider, user.subject);
  await eraseSharedData(transaction, userId);
  await deleteRateLimits(transaction, userId, subjectHash);
  // The user's tasks, sessions, tokens and sync records cascade from this row.
  await database.delete(users).where(eq(users.id, userId));

  const encryptedRefreshToken = issuedToken ?? user.encryptedRefreshToken;
  if (encryptedRefreshToken === null) {
    return null;
  }
  return queueRevocation(transaction, {
    provider: user.provider,
    subjectHash,
    encryptedRefreshToken,
  });
}

/** Re-authenticates `userId`, erases their data in one transaction, and revokes the sign-in link. */
export async function deleteAccount(
  context: ServiceContext,
  userId: string,
  credential: Credential,
  clientAddress: string,
): Promise<{ isRevocationPending: boolean }> {
  const user = await getUserRow(context.database, userId);
  const identity = await authenticateCredential(context, credential, clientAddress);
  if (credential.provider !== user.provider || identity.subject !== user.subject) {
    throw new ForbiddenError('identity_mismatch', 'identityToken belongs to another account');
  }
  // Re-authentication can create a new link, which only a new refresh token revokes. If the
  // exchange fails, as for a code that Google cached, the stored token is revoked instead.
  const issuedToken = await redeemAuthorizationCode(context, credential, identity).catch(
    () => null,
  );
  const revocation = await runTransaction(context, transaction =>
    eraseUser(transaction, userId, issuedToken),
  );
  context.realtime.disconnectUser(userId);
  const isRevoked = revocation === null || (await attemptRevocation(context, revocation));
  return { isRevocationPending: !isRevoked };
}
