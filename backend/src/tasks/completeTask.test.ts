import { DAY_MS, MINUTE_MS } from '@duebell/core';
import { describe, expect, it } from 'vitest';

import { createUserClient } from '../../../dev/testing/httpClient';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import {
  buildDraft,
  buildMutation,
  resolveLocal,
  TEST_NOW,
} from '../../../dev/testing/taskFixtures';

const server = await setUpTestServer();

async function createUserWithTask(rrule: string | null = null) {
  const client = await createUserClient(server);
  const { body: task } = await client.post('/tasks', buildDraft({ rrule }));
  return { client, task, completionPath: `/tasks/${task.id}/complete` };
}

describe('POST /tasks/:id/complete', () => {
  it('returns the task as done', async () => {
    const { client, task, completionPath } = await createUserWithTask();

    const { body } = await client.post(completionPath);

    expect(body).toEqual({ ...task, status: 'done', completedAt: TEST_NOW });
  });

  it('opens the next occurrence of a recurring task', async () => {
    const { client, completionPath } = await createUserWithTask('FREQ=DAILY');

    await client.post(completionPath);

    const { body } = await client.get('/tasks?status=open');
    expect(body.tasks).toMatchObject([{ dueAt: resolveLocal('2027-01-08T18:00') }]);
  });

  it('changes nothing when repeated', async () => {
    const { client, completionPath } = await createUserWithTask('FREQ=DAILY');
    const firstResponse = await client.post(completionPath);
    const { cursor } = await client.syncMutations();
    server.clock.advanceBy(MINUTE_MS);

    const secondResponse = await client.post(completionPath);

    expect(secondResponse.body).toEqual(firstResponse.body);
    expect(await client.syncMutations()).toMatchObject({ cursor });
  });

  it('completes a task after its missed deadline', async () => {
    const { client, completionPath } = await createUserWithTask();
    server.clock.advanceBy(3 * DAY_MS);

    const { body } = await client.post(completionPath);

    expect(body).toMatchObject({ status: 'done', missedAt: null });
  });

  it('accepts a JSON content type without a body', async () => {
    const { client, completionPath } = await createUserWithTask();

    const response = await fetch(server.url + completionPath, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${client.sessionToken}`,
        'content-type': 'application/json',
      },
    });

    expect(response.status).toBe(200);
  });

  it('returns 400 that names an unknown field', async () => {
    const { client, completionPath } = await createUserWithTask();

    expect(await client.post(completionPath, { completedAt: TEST_NOW })).toMatchObject({
      statusCode: 400,
      body: { message: expect.stringContaining('completedAt') },
    });
  });

  it('returns 404 for a deleted task', async () => {
    const { client, task, completionPath } = await createUserWithTask();
    await client.syncMutations([buildMutation('delete', task)]);

    expect(await client.post(completionPath)).toMatchObject({ statusCode: 404 });
  });

  it("returns 404 for another user's task", async () => {
    const { completionPath } = await createUserWithTask();
    const otherUser = await createUserClient(server);

    expect(await otherUser.post(completionPath)).toMatchObject({ statusCode: 404 });
  });
});
