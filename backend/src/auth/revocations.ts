import { MINUTE_MS, toTimestamp } from '@duebell/core';
import { eq, lte } from 'drizzle-orm';

import type { ServiceContext } from '../context';
import { getOnlyRow } from '../database/rows';
import type { Transaction } from '../database/transaction';
import { decryptRefreshToken } from './refreshTokens';
import { pendingRevocations, type PendingRevocation } from './tables';

const RETRY_DELAY_MS = 5 * MINUTE_MS;

function getNextAttemptAt(now: Date): string {
  return toTimestamp(now.getTime() + RETRY_DELAY_MS);
}

/** Commits with the account's deletion, so that a crash cannot lose the revocation. */
export function queueRevocation(
  { database, now }: Transaction,
  link: Omit<PendingRevocation, 'id' | 'nextAttemptAt'>,
): Promise<PendingRevocation> {
  return database
    .insert(pendingRevocations)
    .values({ ...link, nextAttemptAt: getNextAttemptAt(now) })
    .returning()
    .then(getOnlyRow);
}

/** Returns the encrypted refresh token of the cancelled revocation, or null if none was pending. */
export async function cancelRevocation(
  { database }: Transaction,
  subjectHash: string,
): Promise<string | null> {
  const [revocation] = await database
    .delete(pendingRevocations)
    .where(eq(pendingRevocations.subjectHash, subjectHash))
    .returning();
  return revocation?.encryptedRefreshToken ?? null;
}

/** Resolves to whether the provider revoked the link. After a failure, the row stays for a retry. */
export async function attemptRevocation(
  { database, identityProviders, refreshTokenKey, log }: ServiceContext,
  { id, provider, encryptedRefreshToken }: PendingRevocation,
): Promise<boolean> {
  try {
    const refreshToken = await decryptRefreshToken(encryptedRefreshToken, refreshTokenKey);
    await identityProviders[provider].revokeToken(refreshToken);
    await database.delete(pendingRevocations).where(eq(pendingRevocations.id, id));
    return true;
  } catch (error) {
    log.warn({ err: error, provider }, 'revocation failed');
    return false;
  }
}

/** Postpones one revocation that is due by `cutoff` and returns it. No other process gets it. */
async function claimRevocation(
  { database, clock }: ServiceContext,
  cutoff: string,
): Promise<PendingRevocation | undefined> {
  const dueId = database
    .select({ id: pendingRevocations.id })
    .from(pendingRevocations)
    .where(lte(pendingRevocations.nextAttemptAt, cutoff))
    .limit(1)
    .for('update', { skipLocked: true });
  const [revocation] = await database
    .update(pendingRevocations)
    .set({ nextAttemptAt: getNextAttemptAt(clock.getNow()) })
    .where(eq(pendingRevocations.id, dueId))
    .returning();
  return revocation;
}

/** Claims one row at a time, so that a sign-in can still cancel each of the later ones. */
export async function retryRevocations(context: ServiceContext): Promise<void> {
  const cutoff = context.clock.getNow().toISOString();
  let revocation = await claimRevocation(context, cutoff);
  while (revocation !== undefined) {
    await attemptRevocation(context, revocation);
    revocation = await claimRevocation(context, cutoff);
  }
}
