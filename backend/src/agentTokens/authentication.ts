import { MINUTE_MS, type AgentScope } from '@duebell/core';
import { and, eq, isNull, sql } from 'drizzle-orm';

import { users } from '../accounts/tables';
import { hashSecret } from '../auth/secrets';
import type { ServiceContext } from '../context';
import { memoizeByConnection, type Database } from '../database/connection';
import { UnauthorizedError } from '../errors';
import { consumeRateLimit, type RateLimit } from '../rateLimits/service';
import { agentTokens } from './tables';

const AGENT_RATE_LIMIT: RateLimit = { name: 'agent_token', requestCount: 60, windowSeconds: 60 };
const LAST_USE_RESOLUTION_MS = MINUTE_MS;

/** An authenticated agent token, with the state of its owner that MCP results report. */
export interface Agent {
  userId: string;
  scopes: AgentScope[];
  timezone: string;
  lastSyncedAt: string | null;
}

const prepareAgentLookup = memoizeByConnection((database: Database) =>
  database
    .select({
      tokenId: agentTokens.id,
      lastUsedAt: agentTokens.lastUsedAt,
      userId: agentTokens.userId,
      scopes: agentTokens.scopes,
      timezone: users.timezone,
      lastSyncedAt: users.lastSyncedAt,
    })
    .from(agentTokens)
    .innerJoin(users, eq(users.id, agentTokens.userId))
    .where(and(eq(agentTokens.hash, sql.placeholder('hash')), isNull(agentTokens.revokedAt)))
    .prepare('find_agent'),
);

/**
 * Verifies `secret` and counts one request against its rate limit. The lookup is not cached, so
 * that a revocation applies at once in every process.
 */
export async function authenticateAgent(context: ServiceContext, secret: string): Promise<Agent> {
  const { database, clock } = context;
  const [row] = await prepareAgentLookup(database).execute({ hash: hashSecret(secret) });
  if (row === undefined) {
    throw new UnauthorizedError(
      'agent_token_invalid',
      'the bearer token is revoked or matches no agent token',
    );
  }
  const { tokenId, lastUsedAt, ...agent } = row;
  await consumeRateLimit(context, AGENT_RATE_LIMIT, tokenId);

  const now = clock.getNow();
  if (lastUsedAt === null || now.getTime() - Date.parse(lastUsedAt) >= LAST_USE_RESOLUTION_MS) {
    await database
      .update(agentTokens)
      .set({ lastUsedAt: now.toISOString() })
      .where(eq(agentTokens.id, tokenId));
  }
  return agent;
}
