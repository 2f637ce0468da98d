import { z } from 'zod';

import { storedTimestampSchema } from './primitives';
import { createLineSchema } from './text';

export const AGENT_SECRET_PREFIX = 'duebell_';
export const MAX_AGENT_TOKEN_LABEL_LENGTH = 40;
export const MAX_ACTIVE_AGENT_TOKEN_COUNT = 20;

export const AGENT_SCOPES = ['read', 'write', 'complete'] as const;
const agentScopeSchema = z.enum(AGENT_SCOPES);
export type AgentScope = z.infer<typeof agentScopeSchema>;

export const agentTokenRequestSchema = z.strictObject({
  label: createLineSchema(MAX_AGENT_TOKEN_LABEL_LENGTH),
  scopes: z.array(agentScopeSchema).min(1).max(AGENT_SCOPES.length),
});
export type AgentTokenRequest = z.infer<typeof agentTokenRequestSchema>;

const agentTokenSchema = z.object({
  id: z.string(),
  userId: z.string(),
  label: z.string(),
  scopes: z.array(agentScopeSchema),
  createdAt: storedTimestampSchema,
  lastUsedAt: storedTimestampSchema.nullable(),
  revokedAt: storedTimestampSchema.nullable(),
});
export type AgentToken = z.infer<typeof agentTokenSchema>;

export const agentTokenListSchema = z.object({ agentTokens: z.array(agentTokenSchema) });

/** The only reply that contains `secret`. */
export const createdAgentTokenSchema = z.object({
  agentToken: agentTokenSchema,
  secret: z.string(),
});
export type CreatedAgentToken = z.infer<typeof createdAgentTokenSchema>;
