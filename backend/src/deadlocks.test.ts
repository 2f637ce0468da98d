import { describe, expect, it, vi } from 'vitest';

import { createUserClient } from '../../dev/testing/httpClient';
import { setUpTestServer } from '../../dev/testing/setUpTestServer';
import { lockUser } from './accounts/users';
import { runTransaction } from './database/transaction';

const server = await setUpTestServer();

describe('two transactions that deadlock', () => {
  it('both commit, because the aborted one is retried', async () => {
    const { user } = await createUserClient(server);
    const { user: otherUser } = await createUserClient(server);
    let attemptCount = 0;
    function lockInOrder(firstUserId: string, secondUserId: string) {
      return runTransaction(server.context, async transaction => {
        await lockUser(transaction, firstUserId);
        attemptCount += 1;
        await vi.waitUntil(() => attemptCount >= 2, { timeout: 10_000 });
        await lockUser(transaction, secondUserId);
      });
    }

    await Promise.all([lockInOrder(user.id, otherUser.id), lockInOrder(otherUser.id, user.id)]);

    expect(attemptCount).toBe(3);
  });
});
