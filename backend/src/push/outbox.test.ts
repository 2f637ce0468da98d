import { DAY_MS } from '@duebell/core';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import {
  createMemberClient,
  createPendingRequest,
  createSharedSpace,
  listTypes,
  type MemberClient,
} from '../../../dev/testing/spaceFixtures';
import { deleteOldPushes, sendPendingPushes } from './jobs';

const server = await setUpTestServer();

function registerDevice(client: MemberClient) {
  return client.put('/account/push-token', { token: 'device-token' });
}

function syncPushes(client: MemberClient, pushCursor = 0) {
  return client.syncMutations([], { pushCursor });
}

/** Creates a request whose push to the assignee's device has not been sent. */
async function createPendingPush() {
  const request = await createPendingRequest(server);
  await registerDevice(request.assignee);
  const [event] = await request.assignee.listEvents();
  return { ...request, event };
}

/** Creates a request whose push is in the outbox of the assignee's device. */
async function createStoredPush() {
  const request = await createPendingPush();
  await sendPendingPushes(server.context);
  return request;
}

describe('the outbox gateway', () => {
  it('delivers a push in the sync reply', async () => {
    const { assignee } = await createStoredPush();

    const { pushes } = await syncPushes(assignee);

    expect(pushes).toMatchObject([{ type: 'assigned', title: 'Pay rent', actorName: 'Alex' }]);
  });

  it('omits the pushes up to pushCursor', async () => {
    const { assignee } = await createStoredPush();
    const { pushCursor } = await syncPushes(assignee);

    expect(await syncPushes(assignee, pushCursor)).toMatchObject({ pushes: [], pushCursor });
  });

  it('delivers to each registered device and to no other', async () => {
    const { assignee: phone } = await createPendingRequest(server);
    const tablet = await createMemberClient(server, phone.credential);
    const unregisteredDevice = await createMemberClient(server, phone.credential);
    await registerDevice(phone);
    await registerDevice(tablet);

    await sendPendingPushes(server.context);

    const replies = await Promise.all(
      [phone, tablet, unregisteredDevice].map(client => syncPushes(client)),
    );
    expect(replies.map(({ pushes }) => pushes.length)).toEqual([1, 1, 0]);
  });

  it('ignores a repeated send of the same event', async () => {
    const { assignee, event } = await createPendingPush();
    await server.context.pushGateway.send(assignee.id, event);
    const { pushCursor } = await syncPushes(assignee);

    await server.context.pushGateway.send(assignee.id, event);

    expect((await syncPushes(assignee, pushCursor)).pushes).toEqual([]);
  });

  it('delivers each push once to a device that syncs during concurrent sends', async () => {
    const { assigner, assignee, buildRequest } = await createSharedSpace(server);
    await registerDevice(assignee);
    for (let count = 0; count < 40; count += 1) {
      await assigner.postOrThrow('/assignments', buildRequest());
    }
    const receivedIds: string[] = [];
    let pushCursor = 0;
    async function receivePushes() {
      const reply = await syncPushes(assignee, pushCursor);
      receivedIds.push(...reply.pushes.map(push => push.id));
      pushCursor = reply.pushCursor;
    }

    let isSending = true;
    const jobs = Array.from({ length: 6 }, () => sendPendingPushes(server.context));
    Promise.all(jobs).finally(() => (isSending = false));
    while (isSending) {
      await receivePushes();
    }
    await receivePushes();

    const eventIds = (await assignee.listEvents()).map(event => event.id);
    expect(receivedIds.toSorted()).toEqual(eventIds.toSorted());
  });

  it('drops the push of a cancelled request', async () => {
    const { assigner, assignee, assignment } = await createStoredPush();

    await assigner.post(`/assignments/${assignment.id}/cancel`);

    expect((await syncPushes(assignee)).pushes).toEqual([]);
  });

  it('drops the pushes of a member who leaves', async () => {
    const { space, assignee, assignment } = await createStoredPush();
    await assignee.postOrThrow(`/assignments/${assignment.id}/accept`);

    await assignee.leaveSpace(space);

    expect((await syncPushes(assignee)).pushes).toEqual([]);
  });

  it('drops a push whose recipient left while it was being sent', async () => {
    const { space, assignee, event } = await createPendingPush();
    await assignee.leaveSpace(space);

    await server.context.pushGateway.send(assignee.id, event);

    expect((await syncPushes(assignee)).pushes).toEqual([]);
  });

  it('drops a push whose event was deleted while it was being sent', async () => {
    const { assigner, assignee, event } = await createPendingPush();
    await assigner.deleteAccount();

    await server.context.pushGateway.send(assignee.id, event);

    expect((await syncPushes(assignee)).pushes).toEqual([]);
  });

  it('answers a registration that is concurrent with its sign-out', async () => {
    const clients = await Promise.all(Array.from({ length: 10 }, () => createMemberClient(server)));

    for (const client of clients) {
      const [response] = await Promise.all([
        registerDevice(client),
        client.delete('/auth/session'),
      ]);

      expect(response.statusCode).toBeOneOf([204, 401]);
    }
  });

  it.each([
    [6, ['assigned']],
    [8, []],
  ])('holds after %i days the pushes %j', async (dayCount, expectedTypes) => {
    const { assignee } = await createStoredPush();
    server.clock.advanceBy(dayCount * DAY_MS);

    await deleteOldPushes(server.context);

    expect(listTypes((await syncPushes(assignee)).pushes)).toEqual(expectedTypes);
  });
});
