import { describe, expect, it } from 'vitest';

import { createUserClient } from '../../../dev/testing/httpClient';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import { buildCreateMutation, buildMutation } from '../../../dev/testing/taskFixtures';

const server = await setUpTestServer();

describe('POST /sync', () => {
  it('returns a created task', async () => {
    const client = await createUserClient(server);

    const { tasks } = await client.syncMutations([buildCreateMutation({ title: 'Pay rent' })]);

    expect(tasks).toMatchObject([{ title: 'Pay rent', status: 'open', ownerId: client.user.id }]);
  });

  it('creates the successor of a completed recurring task', async () => {
    const client = await createUserClient(server);
    const created = await client.syncMutations([buildCreateMutation({ rrule: 'FREQ=DAILY' })]);

    const { tasks } = await client.syncMutations([buildMutation('complete', created.tasks[0])]);

    expect(tasks.map(task => task.status).toSorted()).toEqual(['done', 'open']);
  });

  it('returns 400 with the path of an invalid field', async () => {
    const client = await createUserClient(server);

    const response = await client.post('/sync', {
      cursor: 0,
      mutations: [buildCreateMutation({ nudgeMin: 4 })],
    });

    expect(response).toMatchObject({
      statusCode: 400,
      body: { message: expect.stringContaining('mutations.0.draft.nudgeMin') },
    });
  });
});
