import { AGENT_SCOPES, type AgentScope } from '@duebell/core';

import { createHttpClient, createUserClient } from './httpClient';

/** Creates an agent token of `owner` and returns a client that sends it. */
export async function createAgentClient(
  server: { url: string },
  owner: Pick<ReturnType<typeof createHttpClient>, 'post'>,
  scopes: readonly AgentScope[] = AGENT_SCOPES,
) {
  const { statusCode, body } = await owner.post('/agent-tokens', { label: 'Laptop', scopes });
  if (statusCode !== 201) {
    throw new Error(`POST /agent-tokens returned ${statusCode}: ${body.message}`);
  }
  const { agentToken, secret } = body;
  return { ...createHttpClient(server, secret), agentToken, secret };
}

/** Returns the clients of a new user and of their agent token. */
export async function createOwnerAndAgent(server: { url: string }, scopes?: AgentScope[]) {
  const owner = await createUserClient(server);
  return { owner, agent: await createAgentClient(server, owner, scopes) };
}
