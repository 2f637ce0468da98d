import { DAY_MS, MAX_OPEN_TASK_COUNT } from '@duebell/core';
import { describe, expect, it } from 'vitest';

import { createUserClient } from '../../../dev/testing/httpClient';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import {
  buildCreateMutation,
  buildMutation,
  resolveLocal,
  TEST_NOW,
} from '../../../dev/testing/taskFixtures';

const server = await setUpTestServer();

function buildCreateMutations(mutationCount, draft = {}) {
  return Array.from({ length: mutationCount }, () => buildCreateMutation(draft));
}

async function createClientWithTask(draft = {}) {
  const client = await createUserClient(server);
  const { tasks, cursor } = await client.syncMutations([buildCreateMutation(draft)]);
  return { client, task: tasks[0], cursor };
}

describe('POST /sync', () => {
  it('returns a created task', async () => {
    const { client, task } = await createClientWithTask({ title: 'Pay rent' });

    expect(task).toMatchObject({ title: 'Pay rent', status: 'open', ownerId: client.user.id });
  });

  it('returns only the changes after the cursor', async () => {
    const { client, cursor } = await createClientWithTask();

    const { tasks } = await client.syncMutations([buildCreateMutation({ title: 'Second' })], {
      cursor,
    });

    expect(tasks).toMatchObject([{ title: 'Second' }]);
  });

  it('continues a page of changes at its cursor', async () => {
    const client = await createUserClient(server);
    for (const mutationCount of [200, 200, 200, 1]) {
      await client.syncMutations(buildCreateMutations(mutationCount));
    }

    const firstPage = await client.syncMutations();
    const secondPage = await client.syncMutations([], { cursor: firstPage.cursor });

    expect([firstPage.tasks.length, firstPage.hasMore]).toEqual([600, true]);
    expect([secondPage.tasks.length, secondPage.hasMore]).toEqual([1, false]);
  });

  it('reports the successor that a reopen removed', async () => {
    const { client, task } = await createClientWithTask({ rrule: 'FREQ=DAILY' });
    const { tasks, cursor } = await client.syncMutations([buildMutation('complete', task)]);

    const { removedTaskIds } = await client.syncMutations([buildMutation('reopen', task)], {
      cursor,
    });

    expect(removedTaskIds).toEqual([tasks.find(({ status }) => status === 'open').id]);
  });

  it('changes nothing when a batch is replayed', async () => {
    const { client, task } = await createClientWithTask();
    const batch = [buildMutation('complete', task)];
    await client.syncMutations(batch);
    const reopened = await client.syncMutations([buildMutation('reopen', task)]);

    const replayed = await client.syncMutations(batch);

    expect(replayed).toMatchObject({ cursor: reopened.cursor, tasks: reopened.tasks });
  });

  it('clamps a future updatedAt to the server clock', async () => {
    const { client, task } = await createClientWithTask();

    const { tasks } = await client.syncMutations([
      buildMutation('complete', task, { updatedAt: '2030-01-01T00:00:00Z' }),
    ]);

    expect(tasks[0].updatedAt).toBe(TEST_NOW);
  });

  it("rejects a mutation of another user's task", async () => {
    const { task } = await createClientWithTask();
    const otherClient = await createUserClient(server);

    const { results } = await otherClient.syncMutations([buildMutation('complete', task)]);

    expect(results).toMatchObject([{ rejection: { code: 'task_not_found' } }]);
  });

  it('omits history older than 30 days', async () => {
    const { client, task } = await createClientWithTask();
    await client.syncMutations([buildMutation('complete', task)]);
    server.clock.advanceBy(31 * DAY_MS);

    expect(await client.syncMutations()).toMatchObject({ tasks: [], removedTaskIds: [task.id] });
  });

  it.each([
    ['floating', resolveLocal('2027-01-07T18:00', 'America/New_York')],
    ['fixed', resolveLocal('2027-01-07T18:00')],
  ])('after a timezone change, a %s task is due at %s', async (tzMode, expectedDueAt) => {
    const { client } = await createClientWithTask({ tzMode });
    const settings = { changes: { timezone: 'America/New_York' }, fieldUpdatedAt: {} };

    const { tasks } = await client.syncMutations([], { settings });

    expect(tasks[0].dueAt).toBe(expectedDueAt);
  });

  it('gives a reader every task that 8 concurrent writers create', async () => {
    const client = await createUserClient(server);
    const receivedIds = new Set();
    let cursor = 0;
    async function readChanges() {
      const page = await client.syncMutations([], { cursor });
      page.tasks.forEach(task => receivedIds.add(task.id));
      cursor = page.cursor;
    }

    for (let roundIndex = 0; roundIndex < 5; roundIndex += 1) {
      const writes = buildCreateMutations(8).map(mutation =>
        client.syncMutations([mutation], { cursor }),
      );
      await Promise.all([...writes, readChanges()]);
    }
    await readChanges();

    expect(receivedIds.size).toBe(40);
  });
});

describe('POST /sync limits', () => {
  it.each([
    ['title', ' '],
    ['title', 'a'.repeat(201)],
    ['title', 'a\0b'],
    ['notes', 'a\uD800b'],
    ['nudgeMin', 4],
    ['headsUpMin', 1441],
    ['dueAt', '2027-02-30T09:00:00Z'],
    ['tz', 'Mars/Olympus'],
    ['rrule', 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'],
  ])('returns 400 that names an invalid %s (case %#)', async (fieldName, value) => {
    const client = await createUserClient(server);

    const response = await client.post('/sync', {
      cursor: 0,
      mutations: [buildCreateMutation({ [fieldName]: value })],
    });

    expect(response).toMatchObject({
      statusCode: 400,
      body: { message: expect.stringContaining(`mutations.0.draft.${fieldName}`) },
    });
  });

  it.each([
    ['201 mutations', buildCreateMutations(201), 400, '200'],
    ['a body over 1 MB', buildCreateMutations(200, { notes: '€'.repeat(2000) }), 413, '1048576'],
  ])('refuses %s and names the limit', async (_name, mutations, statusCode, limit) => {
    const client = await createUserClient(server);

    const response = await client.post('/sync', { cursor: 0, mutations });

    expect(response).toMatchObject({
      statusCode,
      body: { message: expect.stringContaining(limit) },
    });
  });

  it('rejects the create after 5,000 open tasks', async () => {
    const client = await createUserClient(server);
    let cursor = 0;
    for (let taskCount = 0; taskCount < MAX_OPEN_TASK_COUNT; taskCount += 200) {
      ({ cursor } = await client.syncMutations(buildCreateMutations(200), { cursor }));
    }

    const reply = await client.syncMutations([buildCreateMutation()], { cursor });

    expect(reply).toMatchObject({
      tasks: [],
      results: [{ rejection: { code: 'task_limit_reached' } }],
    });
  });
});
