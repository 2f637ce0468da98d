import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import {
  addMember,
  createAcceptedAssignment,
  createMemberClient,
  createSharedSpace,
} from '../../../dev/testing/spaceFixtures';
import { TEST_NOW } from '../../../dev/testing/taskFixtures';

const server = await setUpTestServer();

describe('GET /events', () => {
  it('shows another member who, title, outcome and time, and no other detail', async () => {
    const { space, assignee, task } = await createAcceptedAssignment(server, { notes: 'IBAN 12' });
    const otherMember = await addMember(server, space);
    await assignee.mutateTask('complete', task);

    const [event] = await otherMember.listEvents();

    expect(event).toEqual({
      id: expect.any(String),
      spaceId: space.id,
      taskId: task.id,
      type: 'done',
      title: 'Pay rent',
      actorId: assignee.id,
      actorName: 'Noor',
      assigneeId: assignee.id,
      assigneeName: 'Noor',
      at: TEST_NOW,
    });
  });

  it('pages through the events of several spaces, newest first', async () => {
    const { space, assigner, assignee, buildRequest } = await createSharedSpace(server);
    const otherSpace = await assigner.postOrThrow('/spaces', { name: 'Work' });
    await assignee.postOrThrow('/spaces/join', otherSpace);
    for (const [index, { id: spaceId }] of [space, otherSpace, otherSpace, space].entries()) {
      await assigner.postOrThrow(
        '/assignments',
        buildRequest({ title: `Task ${index}` }, { spaceId }),
      );
    }

    const firstPage = (await assignee.get('/events?limit=2')).body;
    const lastPage = (await assignee.get(`/events?limit=2&cursor=${firstPage.nextCursor}`)).body;

    expect([firstPage, lastPage]).toMatchObject([
      { events: [{ title: 'Task 3' }, { title: 'Task 2' }] },
      { events: [{ title: 'Task 1' }, { title: 'Task 0' }], nextCursor: null },
    ]);
  });

  it.each(['cursor=abc', 'cursor=1e30', 'limit=0', 'limit=201'])(
    'returns 400 for %s',
    async query => {
      const client = await createMemberClient(server);

      expect(await client.get(`/events?${query}`)).toMatchObject({ statusCode: 400 });
    },
  );
});
