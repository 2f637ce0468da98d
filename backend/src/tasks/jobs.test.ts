import { DAY_MS } from '@duebell/core';
import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createUserClient } from '../../../dev/testing/httpClient';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import {
  buildCreateMutation,
  buildMutation,
  resolveLocal,
} from '../../../dev/testing/taskFixtures';
import { markMissedTasks, purgeDeletedTasks } from './jobs';
import { tasks } from './tables';

const server = await setUpTestServer();

/** The tasks are due on 2027-01-07 at 18:00. */
async function createClientWithTasks(taskCount, draft = {}) {
  const client = await createUserClient(server);
  await client.syncMutations(Array.from({ length: taskCount }, () => buildCreateMutation(draft)));
  return client;
}

function listTaskRows(client) {
  return server.context.database
    .select()
    .from(tasks)
    .where(eq(tasks.ownerId, client.user.id))
    .orderBy(tasks.occurrenceIndex);
}

/** Gives the tasks of `client` an unknown timezone, and deletes them after the test. */
async function corruptTasks(client) {
  const { database } = server.context;
  const isOwned = eq(tasks.ownerId, client.user.id);
  await database.update(tasks).set({ tz: 'Mars/Base' }).where(isOwned);
  onTestFinished(async () => {
    await database.delete(tasks).where(isOwned);
  });
}

describe('markMissedTasks', () => {
  it.each([
    ['2027-01-08T17:59', 'open'],
    ['2027-01-08T18:00', 'missed'],
  ])('at %s leaves a one-off %s', async (now, status) => {
    const client = await createClientWithTasks(1);
    server.clock.advanceTo(resolveLocal(now));

    await markMissedTasks(server.context);

    expect(await listTaskRows(client)).toMatchObject([{ status }]);
  });

  it('rolls a recurring task forward', async () => {
    const client = await createClientWithTasks(1, { rrule: 'FREQ=DAILY' });
    server.clock.advanceTo(resolveLocal('2027-01-09T19:00'));

    await markMissedTasks(server.context);

    expect(await listTaskRows(client)).toMatchObject([
      { status: 'missed' },
      { status: 'missed' },
      { status: 'open', dueAt: resolveLocal('2027-01-09T18:00') },
    ]);
  });

  it('creates one successor per series when concurrent runs share several batches', async () => {
    const clients = await Promise.all(
      [1, 2, 3].map(() => createClientWithTasks(200, { rrule: 'FREQ=WEEKLY' })),
    );
    server.clock.advanceBy(2 * DAY_MS);

    await Promise.all([markMissedTasks(server.context), markMissedTasks(server.context)]);

    const rowsByClient = await Promise.all(clients.map(listTaskRows));
    expect(rowsByClient.map(rows => rows.length)).toEqual([400, 400, 400]);
  });

  it("marks other users' tasks when one user's task cannot be advanced", async () => {
    const corruptClient = await createClientWithTasks(1, { rrule: 'FREQ=DAILY' });
    const client = await createClientWithTasks(1);
    await corruptTasks(corruptClient);
    server.clock.advanceBy(2 * DAY_MS);
    const log = server.context.log.child({}, { level: 'silent' });

    await markMissedTasks({ ...server.context, log });

    expect(await listTaskRows(client)).toMatchObject([{ status: 'missed' }]);
  });
});

describe('purgeDeletedTasks', () => {
  it.each([
    [6, 1],
    [7, 0],
  ])('%i days after a delete leaves %i rows', async (dayCount, expectedRowCount) => {
    const client = await createClientWithTasks(1);
    const [task] = await listTaskRows(client);
    await client.syncMutations([buildMutation('delete', task)]);
    server.clock.advanceBy(dayCount * DAY_MS);

    await purgeDeletedTasks(server.context);

    expect(await listTaskRows(client)).toHaveLength(expectedRowCount);
  });
});
