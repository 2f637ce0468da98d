import { DAY_MS } from '@duebell/core';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import {
  createAcceptedAssignment,
  createPendingRequest,
  listTypes,
} from '../../../dev/testing/spaceFixtures';
import { sendPendingPushes } from '../push/jobs';
import { markMissedTasks } from '../tasks/jobs';

const server = await setUpTestServer();

describe('concurrent requests', { repeats: 4 }, () => {
  it('make one task from a repeated accept', async () => {
    const { assignee, assignment } = await createPendingRequest(server);

    await Promise.all(
      Array.from({ length: 5 }, () => assignee.post(`/assignments/${assignment.id}/accept`)),
    );

    expect(await assignee.listTasks()).toHaveLength(1);
  });

  it('let either accept or cancel win', async () => {
    const { assigner, assignee, assignment } = await createPendingRequest(server);

    const responses = await Promise.all([
      assignee.post(`/assignments/${assignment.id}/accept`),
      assigner.post(`/assignments/${assignment.id}/cancel`),
    ]);

    expect({
      statusCodes: responses.map(response => response.statusCode),
      state: (await assigner.listAssignments())[0].state,
      taskCount: (await assignee.listTasks()).length,
    }).toBeOneOf([
      { statusCodes: [200, 409], state: 'accepted', taskCount: 1 },
      { statusCodes: [409, 200], state: 'cancelled', taskCount: 0 },
    ]);
  });

  it("let either accept or the assignee's leave win", async () => {
    const { space, assigner, assignee, assignment } = await createPendingRequest(server);

    const responses = await Promise.all([
      assignee.leaveSpace(space),
      assignee.post(`/assignments/${assignment.id}/accept`),
    ]);

    expect({
      statusCodes: responses.map(response => response.statusCode),
      state: (await assigner.listAssignments())[0].state,
      taskSpaceIds: (await assignee.listTasks()).map(task => task.spaceId),
    }).toBeOneOf([
      { statusCodes: [204, 200], state: 'accepted', taskSpaceIds: [null] },
      { statusCodes: [204, 404], state: 'cancelled', taskSpaceIds: [] },
    ]);
  });

  it("do not deadlock when two members accept each other's requests", async () => {
    const { assigner, assignee, assignment, buildRequest } = await createPendingRequest(server);
    const reverseRequest = buildRequest({}, { toUserId: assigner.id });
    const reverseAssignment = await assignee.postOrThrow('/assignments', reverseRequest);

    const responses = await Promise.all([
      assignee.post(`/assignments/${assignment.id}/accept`),
      assigner.post(`/assignments/${reverseAssignment.id}/accept`),
    ]);

    expect(responses).toMatchObject([{ statusCode: 200 }, { statusCode: 200 }]);
  });

  it('do not deadlock when a completion, a removal and the push job overlap', async () => {
    const { space, assigner, assignee, task } = await createAcceptedAssignment(server);

    const [syncReply, removal] = await Promise.all([
      assignee.mutateTask('complete', task),
      assigner.delete(`/spaces/${space.id}/members/${assignee.id}`),
      sendPendingPushes(server.context),
    ]);

    expect(syncReply.results).toMatchObject([{ rejection: null }]);
    expect(removal.statusCode).toBe(204);
  });

  it('record one missed event when two jobs and a sync mark the same task', async () => {
    const { assigner, assignee, task } = await createAcceptedAssignment(server);
    server.clock.advanceBy(2 * DAY_MS);

    await Promise.all([
      markMissedTasks(server.context),
      markMissedTasks(server.context),
      assignee.mutateTask('update', task, { changes: { notes: 'Late' } }),
    ]);

    expect(listTypes(await assigner.listEvents())).toEqual(['missed', 'accepted', 'assigned']);
  });
});
