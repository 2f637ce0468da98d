import {
  AGENT_SCOPES,
  AGENT_SECRET_PREFIX,
  MAX_ACTIVE_AGENT_TOKEN_COUNT,
  type AgentToken,
  type AgentTokenRequest,
  type CreatedAgentToken,
} from '@duebell/core';
import { and, desc, eq, getTableColumns, isNull, sql } from 'drizzle-orm';

import { lockUser } from '../accounts/users';
import { generateSecret, hashSecret } from '../auth/secrets';
import type { ServiceContext } from '../context';
import type { Database } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { runTransaction } from '../database/transaction';
import { ConflictError, NotFoundError } from '../errors';
import { agentTokens } from './tables';

const { hash, ...agentTokenColumns } = getTableColumns(agentTokens);

/** The columns that make an `AgentToken`. */
export const AGENT_TOKEN_COLUMNS = agentTokenColumns;

/** Returns the tokens of `userId` that are not revoked, newest first. */
export function listActiveAgentTokens(database: Database, userId: string): Promise<AgentToken[]> {
  return database
    .select(AGENT_TOKEN_COLUMNS)
    .from(agentTokens)
    .where(and(eq(agentTokens.userId, userId), isNull(agentTokens.revokedAt)))
    .orderBy(desc(agentTokens.createdAt), agentTokens.id);
}

/** Returns the new token with its secret. Only the secret's hash is stored. */
export function createAgentToken(
  context: ServiceContext,
  userId: string,
  { label, scopes }: AgentTokenRequest,
): Promise<CreatedAgentToken> {
  return runTransaction(context, async transaction => {
    const { database, now } = transaction;
    await lockUser(transaction, userId);
    const activeTokens = await listActiveAgentTokens(database, userId);
    if (activeTokens.length >= MAX_ACTIVE_AGENT_TOKEN_COUNT) {
      throw new ConflictError(
        'agent_token_limit_reached',
        `the limit of ${MAX_ACTIVE_AGENT_TOKEN_COUNT} active agent tokens per user is reached`,
      );
    }
    const secret = AGENT_SECRET_PREFIX + generateSecret();
    const agentToken = await database
      .insert(agentTokens)
      .values({
        userId,
        label,
        hash: hashSecret(secret),
        scopes: AGENT_SCOPES.filter(scope => scopes.includes(scope)),
        createdAt: now.toISOString(),
      })
      .returning(AGENT_TOKEN_COLUMNS)
      .then(getOnlyRow);
    return { agentToken, secret };
  });
}

/** Revoking a token again changes nothing. */
export async function revokeAgentToken(
  { database, clock }: ServiceContext,
  userId: string,
  tokenId: string,
): Promise<void> {
  const { rowCount } = await database
    .update(agentTokens)
    .set({ revokedAt: sql`COALESCE(${agentTokens.revokedAt}, ${clock.getNow().toISOString()})` })
    .where(and(eq(agentTokens.id, tokenId), eq(agentTokens.userId, userId)));
  if (rowCount === 0) {
    throw new NotFoundError('agent_token_not_found', `agent token ${tokenId} does not exist`);
  }
}
