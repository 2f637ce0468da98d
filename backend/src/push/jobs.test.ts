import { DAY_MS, MINUTE_MS } from '@duebell/core';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { FakePushGateway } from '../../../dev/FakePushGateway';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import {
  addMember,
  createAcceptedAssignment,
  createMemberClient,
  createPendingRequest,
  listTypes,
} from '../../../dev/testing/spaceFixtures';
import { markMissedTasks } from '../tasks/jobs';
import { startWorker } from '../worker';
import { sendPendingPushes } from './jobs';

const pushGateway = new FakePushGateway();
const server = await setUpTestServer({ pushGateway });

async function runJobEachMinute(runCount: number) {
  for (let count = 0; count < runCount; count += 1) {
    await sendPendingPushes(server.context);
    server.clock.advanceBy(MINUTE_MS);
  }
}

function listSentTypes(user: { id: string }) {
  return listTypes(pushGateway.listSentPayloads(user.id));
}

describe('PUT /account/push-token', () => {
  it('registers the token with the gateway', async () => {
    const client = await createMemberClient(server);

    const response = await client.put('/account/push-token', { token: 'phone-1' });

    expect(response.statusCode).toBe(204);
    expect(pushGateway.tokens.at(-1)).toMatchObject({ userId: client.id, value: 'phone-1' });
  });
});

describe('sendPendingPushes', () => {
  it('sends each event only to the party who did not act', async () => {
    const { space, assigner, assignee, task } = await createAcceptedAssignment(server);
    const otherMember = await addMember(server, space);
    await assignee.mutateTask('complete', task);

    await sendPendingPushes(server.context);

    expect([assigner, assignee, otherMember].map(listSentTypes)).toEqual([
      ['accepted', 'done'],
      ['assigned'],
      [],
    ]);
  });

  it('sends a missed task to the assigner exactly once', async () => {
    const { assigner } = await createAcceptedAssignment(server);
    await sendPendingPushes(server.context);
    server.clock.advanceBy(2 * DAY_MS);

    await Promise.all([markMissedTasks(server.context), markMissedTasks(server.context)]);
    await Promise.all([sendPendingPushes(server.context), sendPendingPushes(server.context)]);
    await runJobEachMinute(2);

    expect(listSentTypes(assigner)).toEqual(['accepted', 'missed']);
  });

  it('retries a failed send three times', async () => {
    const { assignee } = await createPendingRequest(server);
    pushGateway.unreachableUserIds.add(assignee.id);

    await runJobEachMinute(6);

    expect(pushGateway.attempts.filter(({ userId }) => userId === assignee.id)).toHaveLength(4);
  });

  it('stops retrying after a send succeeds', async () => {
    const { assignee } = await createPendingRequest(server);
    pushGateway.unreachableUserIds.add(assignee.id);
    await runJobEachMinute(2);
    pushGateway.unreachableUserIds.delete(assignee.id);

    await runJobEachMinute(2);

    expect(listSentTypes(assignee)).toEqual(['assigned']);
  });

  it('keeps the feed event when every attempt fails', async () => {
    const { assignee } = await createPendingRequest(server);
    pushGateway.unreachableUserIds.add(assignee.id);

    await runJobEachMinute(6);

    expect(listTypes(await assignee.listEvents())).toEqual(['assigned']);
  });

  it('resumes within a minute a send that a crash interrupted', async () => {
    await sendPendingPushes(server.context);
    const { assignee } = await createPendingRequest(server);
    const send = vi.spyOn(pushGateway, 'send').mockReturnValueOnce(new Promise(() => undefined));
    sendPendingPushes(server.context);
    await expect.poll(() => send).toHaveBeenCalledWith(assignee.id, expect.anything());
    server.clock.advanceBy(MINUTE_MS);

    await sendPendingPushes(server.context);

    expect(listSentTypes(assignee)).toEqual(['assigned']);
  });

  it('does not send a completion that was undone', async () => {
    const { assigner, assignee, task } = await createAcceptedAssignment(server);
    await assignee.mutateTask('complete', task);
    await assignee.mutateTask('reopen', task);

    await sendPendingPushes(server.context);

    expect(listSentTypes(assigner)).toEqual(['accepted']);
  });

  it('sends nothing to a member who has left', async () => {
    const { space, assigner } = await createAcceptedAssignment(server);
    await assigner.leaveSpace(space);

    await sendPendingPushes(server.context);

    expect(listSentTypes(assigner)).toEqual([]);
  });

  it('is run by the worker as soon as an event commits', async () => {
    const worker = await startWorker(server.context);
    onTestFinished(() => worker.stop());

    const { assignee } = await createPendingRequest(server);

    await expect.poll(() => listSentTypes(assignee)).toEqual(['assigned']);
  });
});
