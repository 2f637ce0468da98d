import { DAY_MS } from '@duebell/core';
import Fastify from 'fastify';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createAgentClient } from '../../../dev/testing/agentClient';
import { createUserClient } from '../../../dev/testing/httpClient';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import { connectSocket } from '../../../dev/testing/socketClient';
import { buildCreateMutation } from '../../../dev/testing/taskFixtures';
import { createSocketServer } from './socketServer';

// Requests go to one server and sockets to the other. They share only the database.
const requestServer = await setUpTestServer();
const socketServer = await setUpTestServer({ databaseUrl: requestServer.databaseUrl });

async function createConnectedClient(credential = {}) {
  const client = await createUserClient(requestServer, credential);
  const { socket, events } = await connectSocket(socketServer, client.sessionToken);
  onTestFinished(() => void socket.disconnect());
  return { ...client, socket, events };
}

describe('the socket handshake', () => {
  it.each([undefined, 'unknown-token'])('refuses the token %s', async token => {
    await expect(connectSocket(socketServer, token)).rejects.toThrow('session_unknown');
  });

  it('refuses an agent token', async () => {
    const { secret } = await createAgentClient(
      requestServer,
      await createUserClient(requestServer),
    );

    await expect(connectSocket(socketServer, secret)).rejects.toThrow('session_unknown');
  });

  it('refuses an expired session', async () => {
    const { sessionToken } = await createUserClient(requestServer);

    socketServer.clock.advanceBy(181 * DAY_MS);

    await expect(connectSocket(socketServer, sessionToken)).rejects.toThrow('session_expired');
  });
});

describe('a socket on another server', () => {
  it("receives its user's event", async () => {
    const client = await createConnectedClient();

    const { cursor } = await client.syncMutations([buildCreateMutation()]);

    await expect.poll(() => client.events).toEqual([{ name: 'task:changed', payload: { cursor } }]);
  });

  it("does not receive another user's event", async () => {
    const [client, otherClient] = [await createConnectedClient(), await createConnectedClient()];

    await otherClient.syncMutations([buildCreateMutation()]);

    await expect.poll(() => otherClient.events).toHaveLength(1);
    expect(client.events).toEqual([]);
  });

  it('is disconnected by its sign-out', async () => {
    const client = await createConnectedClient();

    await client.delete('/auth/session');

    await expect.poll(() => client.socket.connected).toBe(false);
  });

  it("stays connected after the sign-out of the user's other device", async () => {
    const phone = await createConnectedClient();
    const tablet = await createConnectedClient(phone.credential);

    await phone.delete('/auth/session');
    await expect.poll(() => phone.socket.connected).toBe(false);
    await tablet.syncMutations([buildCreateMutation()]);

    await expect.poll(() => tablet.events).toHaveLength(1);
  });

  it('is disconnected when another device deletes the account', async () => {
    const phone = await createUserClient(requestServer);
    const tablet = await createConnectedClient(phone.credential);

    await phone.delete('/account', phone.credential);

    await expect.poll(() => tablet.socket.connected).toBe(false);
  });
});

describe('createSocketServer', () => {
  it('lets the app close while the adapter is still connecting', async () => {
    const app = Fastify();
    createSocketServer(app, requestServer.databaseUrl);

    await expect(app.close()).resolves.toBeUndefined();
  });
});
