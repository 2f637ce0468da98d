import { describe, expect, it } from 'vitest';

import { createOwnerAndAgent } from '../../../dev/testing/agentClient';
import { createUserClient } from '../../../dev/testing/httpClient';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';

const server = await setUpTestServer();

const PING = { jsonrpc: '2.0', id: 1, method: 'ping' };

async function postMessage(message: object, headers: object = {}) {
  const { agent } = await createOwnerAndAgent(server);
  return fetch(`${server.url}/mcp`, {
    method: 'POST',
    headers: {
      accept: 'application/json, text/event-stream',
      authorization: `Bearer ${agent.secret}`,
      'content-type': 'application/json',
      ...headers,
    },
    body: JSON.stringify(message),
  });
}

describe('/mcp', () => {
  it('answers a request without a preceding initialize', async () => {
    const response = await postMessage(PING);

    expect(await response.text()).toContain('"result":{}');
  });

  it.each([
    ['http://localhost:6274', 200],
    ['https://other.example', 403],
    ['http://localhost.other.example', 403],
    ['null', 403],
  ])('answers the Origin %s with %i', async (origin, expectedStatus) => {
    const response = await postMessage(PING, { origin });

    expect(response.status).toBe(expectedStatus);
  });

  it('returns 400 for a batch', async () => {
    const response = await postMessage([PING, { ...PING, id: 2 }]);

    expect(response.status).toBe(400);
  });

  it('returns 401 for a session token', async () => {
    const owner = await createUserClient(server);

    expect(await owner.post('/mcp', PING)).toMatchObject({ statusCode: 401 });
  });

  it.each(['GET', 'DELETE'])('returns 405 for %s', async method => {
    const { agent } = await createOwnerAndAgent(server);

    expect(await agent.sendRequest(method, '/mcp')).toMatchObject({ statusCode: 405 });
  });
});
