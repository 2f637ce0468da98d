import { describe, expect, it } from 'vitest';

import { setUpDeviceServer } from '../../../../dev/testing/setUpDeviceServer';
import { startMemberDevice } from '../../../../dev/testing/memberDevice';
import { createPendingRequest, createSharedSpace } from '../../../../dev/testing/spaceFixtures';
import { buildDraft } from '../../../../dev/testing/taskFixtures';
import { selectRequestCount } from '../../redux/selectors/sharedSelectors';

const server = await setUpDeviceServer();

describe('shared content', () => {
  it('gains a request as soon as it is sent', async () => {
    const { assigner, assignee, buildRequest } = await createSharedSpace(server);
    const device = await startMemberDevice(server, assignee);

    await assigner.postOrThrow('/assignments', buildRequest());

    await expect.poll(() => selectRequestCount(device.getState())).toBe(1);
  });

  it('loses a space as soon as the user is removed from it', async () => {
    const { space, assigner: owner, assignee: member } = await createSharedSpace(server);
    const device = await startMemberDevice(server, member);

    await owner.delete(`/spaces/${space.id}/members/${member.id}`);

    await expect.poll(() => device.getState().shared.spaces).toEqual([]);
  });

  it('is refetched after a reconnect', async () => {
    const { assigner, assignee, buildRequest } = await createSharedSpace(server);
    const device = await startMemberDevice(server, assignee);
    device.platform.connectivity.setHasNetwork(false);
    await assigner.postOrThrow('/assignments', buildRequest());

    device.platform.connectivity.setHasNetwork(true);

    await expect.poll(() => selectRequestCount(device.getState())).toBe(1);
  });

  it('survives a restart without a network', async () => {
    const { assignee } = await createPendingRequest(server);
    const device = await startMemberDevice(server, assignee);
    const { spaces, assignments, feed } = device.getState().shared;
    device.platform.connectivity.setHasNetwork(false);

    await device.restartApp();

    await expect
      .poll(() => device.getState().shared)
      .toMatchObject({ spaces, assignments, feed, isLoaded: true });
  });

  it('is not restored by a reply that arrives after sign-out', async () => {
    const { assignee } = await createPendingRequest(server);
    const device = await startMemberDevice(server, assignee);
    const { session, spaces } = device.services;
    session.http.interceptors.response.use(response =>
      session.clearLocalData().then(() => response),
    );

    await spaces.refreshContent();

    expect(device.getState().shared.spaces).toEqual([]);
    expect(await device.platform.storage.getAllKeys()).not.toContain('sharedContent');
  });

  it('appends the older page of the feed', async () => {
    const { assigner, assignee, buildRequest } = await createPendingRequest(server, {
      title: 'Oldest',
    });
    for (let count = 0; count < 50; count += 1) {
      await assigner.postOrThrow('/assignments', buildRequest());
    }
    const device = await startMemberDevice(server, assignee);
    device.services.realtime.setEnabled(false);
    await device.services.spaces.refreshContent();

    await device.services.spaces.loadOlderEvents();

    expect(device.getState().shared.feed.events.slice(50)).toMatchObject([{ title: 'Oldest' }]);
  });
});

describe('an action', () => {
  it('rejects at once without a network', async () => {
    const { assignee, assignment } = await createPendingRequest(server);
    const device = await startMemberDevice(server, assignee);
    device.platform.connectivity.setHasNetwork(false);

    const acceptance = device.services.spaces.acceptAssignment(assignment.id);

    await expect(acceptance).rejects.toMatchObject({ code: 'offline' });
  });

  it('first syncs a source task that is still in the queue', async () => {
    const { assigner, assignee, buildRequest } = await createSharedSpace(server);
    const { services } = await startMemberDevice(server, assigner);
    const source = await services.taskEditor.createTask(buildDraft());

    await services.spaces.createAssignment(buildRequest({}, { sourceTaskId: source.id }));

    expect(await assignee.listAssignments()).toMatchObject([{ state: 'pending' }]);
  });
});
