import { describe, expect, it, onTestFinished } from 'vitest';

import { holdUserLock, waitForBlockedQueries } from '../../dev/testing/databaseFaults';
import { createUserClient } from '../../dev/testing/httpClient';
import { setUpTestServer } from '../../dev/testing/setUpTestServer';
import { MAX_RUNNING_HANDLER_COUNT } from './userConcurrency';

/** More than the pool's connections. */
const REQUEST_COUNT = 30;

const server = await setUpTestServer();

/** Sends `REQUEST_COUNT` concurrent requests of a user whose lock is held elsewhere. */
async function sendBlockedRequests(changes: object) {
  const client = await createUserClient(server);
  const { releaseLock } = await holdUserLock(server.databaseUrl, client.user.id);
  const requests = Array.from({ length: REQUEST_COUNT }, () => client.patch('/account', changes));
  await waitForBlockedQueries(server.databaseUrl, MAX_RUNNING_HANDLER_COUNT);

  /** Resolves to the status code of each request. */
  async function finishRequests() {
    await releaseLock();
    return (await Promise.all(requests)).map(response => response.statusCode);
  }
  return { finishRequests };
}

describe('many concurrent requests of one user', () => {
  it("leave a connection for another user's request", async () => {
    const otherClient = await createUserClient(server);
    const { finishRequests } = await sendBlockedRequests({ theme: 'dark' });
    onTestFinished(async () => {
      await finishRequests();
    });

    const response = await otherClient.get('/account');

    expect(response.statusCode).toBe(200);
  });

  it.each([
    [200, { theme: 'dark' }],
    [400, { quietStart: '07:00' }],
  ])('each get their reply %i', async (statusCode, changes) => {
    const { finishRequests } = await sendBlockedRequests(changes);

    expect(await finishRequests()).toEqual(Array(REQUEST_COUNT).fill(statusCode));
  });
});
