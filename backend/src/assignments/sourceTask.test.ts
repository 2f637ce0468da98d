import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import { createSharedSpace } from '../../../dev/testing/spaceFixtures';
import { TEST_NOW } from '../../../dev/testing/taskFixtures';

const server = await setUpTestServer();

describe('a request with a source task', () => {
  async function createSourceRequest(draft = {}) {
    const shared = await createSharedSpace(server);
    const source = await shared.assigner.createTask(draft);
    const request = shared.buildRequest(draft, { sourceTaskId: source.id });
    const assignment = await shared.assigner.postOrThrow('/assignments', request);
    return { ...shared, source, request, assignment };
  }

  it('leaves the source open while it is pending', async () => {
    const { assigner } = await createSourceRequest();

    expect(await assigner.listTasks()).toMatchObject([{ status: 'open', deletedAt: null }]);
  });

  it('deletes the whole source series when it is accepted', async () => {
    const { assigner, assignee, source, assignment } = await createSourceRequest({
      rrule: 'FREQ=DAILY',
    });
    await assigner.mutateTask('complete', source);

    await assignee.post(`/assignments/${assignment.id}/accept`);

    expect(await assigner.listTasks()).toMatchObject([
      { deletedAt: TEST_NOW },
      { deletedAt: TEST_NOW },
    ]);
  });

  it('is not cancelled by the deletion that its acceptance causes', async () => {
    const { assigner, assignee, assignment } = await createSourceRequest();

    await assignee.post(`/assignments/${assignment.id}/accept`);

    expect(await assigner.listAssignments()).toMatchObject([{ state: 'accepted' }]);
  });

  it.each(['complete', 'delete'] as const)(
    'is cancelled by a %s of a one-off source',
    async type => {
      const { assigner, assignee, source } = await createSourceRequest();

      await assigner.mutateTask(type, source);

      expect(await assignee.listAssignments()).toMatchObject([{ state: 'cancelled' }]);
    },
  );

  it('is refused while the source has another pending request', async () => {
    const { assigner, request } = await createSourceRequest();

    const response = await assigner.post('/assignments', request);

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'source_task_requested' } });
  });

  it("is refused for another user's task", async () => {
    const { assigner, assignee, buildRequest } = await createSharedSpace(server);
    const task = await assignee.createTask();

    const response = await assigner.post(
      '/assignments',
      buildRequest({}, { sourceTaskId: task.id }),
    );

    expect(response).toMatchObject({ statusCode: 404, body: { code: 'source_task_not_found' } });
  });
});
