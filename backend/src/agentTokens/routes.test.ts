import { createHash } from 'node:crypto';

import { MAX_ACTIVE_AGENT_TOKEN_COUNT, MINUTE_MS } from '@duebell/core';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createAgentClient, createOwnerAndAgent } from '../../../dev/testing/agentClient';
import { createUserClient } from '../../../dev/testing/httpClient';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import { TEST_NOW } from '../../../dev/testing/taskFixtures';
import { agentTokens } from './tables';

const server = await setUpTestServer();

const TOKEN_REQUEST = { label: 'Laptop', scopes: ['read'] };

function postTokens(owner: Awaited<ReturnType<typeof createUserClient>>, tokenCount: number) {
  return Promise.all(
    Array.from({ length: tokenCount }, () => owner.post('/agent-tokens', TOKEN_REQUEST)),
  );
}

describe('POST /agent-tokens', () => {
  it('returns a prefixed secret of 256 bits', async () => {
    const owner = await createUserClient(server);

    const response = await owner.post('/agent-tokens', TOKEN_REQUEST);

    expect(response).toMatchObject({
      statusCode: 201,
      body: { agentToken: TOKEN_REQUEST, secret: expect.stringMatching(/^duebell_[0-9a-f]{64}$/) },
    });
  });

  it('forbids caching the reply', async () => {
    const owner = await createUserClient(server);

    const { headers } = await owner.post('/agent-tokens', TOKEN_REQUEST);

    expect(headers.get('cache-control')).toBe('no-store');
  });

  it('stores only the hash of the secret', async () => {
    const { agent } = await createOwnerAndAgent(server);

    const rows = await server.context.database
      .select()
      .from(agentTokens)
      .where(eq(agentTokens.id, agent.agentToken.id));

    const expectedHash = createHash('sha256').update(agent.secret).digest('hex');
    expect(rows).toEqual([{ ...agent.agentToken, hash: expectedHash }]);
  });

  it('stores each scope once, in a fixed order', async () => {
    const { agent } = await createOwnerAndAgent(server, ['complete', 'read', 'complete']);

    expect(agent.agentToken.scopes).toEqual(['read', 'complete']);
  });

  it.each([
    ['label', { label: '  ' }],
    ['label', { label: 'x'.repeat(41) }],
    ['scopes', { scopes: [] }],
    ['scopes.0', { scopes: ['delete'] }],
    ['expiresAt', { expiresAt: TEST_NOW }],
  ])('returns 400 that names %s for %j', async (field, fields) => {
    const owner = await createUserClient(server);

    const response = await owner.post('/agent-tokens', { ...TOKEN_REQUEST, ...fields });

    expect(response).toMatchObject({
      statusCode: 400,
      body: { message: expect.stringContaining(field) },
    });
  });

  it('refuses the one concurrent request that exceeds the limit', async () => {
    const owner = await createUserClient(server);

    const responses = await postTokens(owner, MAX_ACTIVE_AGENT_TOKEN_COUNT + 1);

    expect(responses.filter(response => response.statusCode !== 201)).toMatchObject([
      { statusCode: 409, body: { message: expect.stringContaining('20 active agent tokens') } },
    ]);
  });

  it('does not count a revoked token against the limit', async () => {
    const { owner, agent } = await createOwnerAndAgent(server);
    await postTokens(owner, MAX_ACTIVE_AGENT_TOKEN_COUNT - 1);
    await owner.delete(`/agent-tokens/${agent.agentToken.id}`);

    const response = await owner.post('/agent-tokens', TOKEN_REQUEST);

    expect(response.statusCode).toBe(201);
  });
});

describe('GET /agent-tokens', () => {
  it("returns only the caller's tokens, without secret or hash", async () => {
    const { owner, agent } = await createOwnerAndAgent(server, ['read']);
    await createOwnerAndAgent(server);

    const { body } = await owner.get('/agent-tokens');

    expect(body.agentTokens).toEqual([
      {
        ...TOKEN_REQUEST,
        id: agent.agentToken.id,
        userId: owner.user.id,
        createdAt: TEST_NOW,
        lastUsedAt: null,
        revokedAt: null,
      },
    ]);
  });

  it('returns the newest token first', async () => {
    const { owner, agent: olderAgent } = await createOwnerAndAgent(server);
    server.clock.advanceBy(MINUTE_MS);
    const newerAgent = await createAgentClient(server, owner);

    const { body } = await owner.get('/agent-tokens');

    expect(body.agentTokens).toEqual([newerAgent.agentToken, olderAgent.agentToken]);
  });

  it('reports the last use', async () => {
    const { owner, agent } = await createOwnerAndAgent(server);
    await agent.get('/tasks');
    server.clock.advanceTo('2027-01-07T09:16:00.000Z');
    await agent.get('/tasks');

    const { body } = await owner.get('/agent-tokens');

    expect(body.agentTokens).toMatchObject([{ lastUsedAt: '2027-01-07T09:16:00.000Z' }]);
  });

  it('omits a revoked token', async () => {
    const { owner, agent } = await createOwnerAndAgent(server);
    await owner.delete(`/agent-tokens/${agent.agentToken.id}`);

    const { body } = await owner.get('/agent-tokens');

    expect(body.agentTokens).toEqual([]);
  });
});

describe('DELETE /agent-tokens/:id', () => {
  it('returns 204 for a token that is already revoked', async () => {
    const { owner, agent } = await createOwnerAndAgent(server);
    await owner.delete(`/agent-tokens/${agent.agentToken.id}`);

    const response = await owner.delete(`/agent-tokens/${agent.agentToken.id}`);

    expect(response.statusCode).toBe(204);
  });

  it("does not revoke another user's token", async () => {
    const { agent } = await createOwnerAndAgent(server);
    const otherUser = await createUserClient(server);

    const response = await otherUser.delete(`/agent-tokens/${agent.agentToken.id}`);

    expect(response.statusCode).toBe(404);
    expect(await agent.get('/tasks')).toMatchObject({ statusCode: 200 });
  });
});
