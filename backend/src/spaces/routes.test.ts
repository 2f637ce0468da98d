import { MAX_MEMBER_COUNT, MAX_SPACE_COUNT } from '@duebell/core';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import {
  addMember,
  createAcceptedAssignment,
  createMemberClient,
  createPendingRequest,
  createSharedSpace,
  listTypes,
} from '../../../dev/testing/spaceFixtures';

const server = await setUpTestServer();

async function createMemberAtSpaceLimit() {
  const client = await createMemberClient(server);
  for (let count = 0; count < MAX_SPACE_COUNT; count += 1) {
    await client.postOrThrow('/spaces', { name: `Space ${count}` });
  }
  return client;
}

describe('POST /spaces', () => {
  it('creates a space whose only member is its owner', async () => {
    const client = await createMemberClient(server, { displayName: 'Alex' });

    const response = await client.post('/spaces', { name: ' Flat 4 ' });

    expect(response).toMatchObject({
      statusCode: 201,
      body: {
        name: 'Flat 4',
        ownerId: client.id,
        memberIds: [client.id],
        members: [{ id: client.id, displayName: 'Alex' }],
      },
    });
  });

  it('generates invite codes of 8 characters without look-alikes', async () => {
    const client = await createMemberAtSpaceLimit();

    const inviteCodes = (await client.listSpaces()).map(space => space.inviteCode);

    expect(inviteCodes).toEqual(
      Array(MAX_SPACE_COUNT).fill(expect.stringMatching(/^[^01ILO]{8}$/)),
    );
  });

  it.each(['', '   ', 'a'.repeat(61), 'a\0b'])('returns 400 for the name %j', async name => {
    const client = await createMemberClient(server);

    expect(await client.post('/spaces', { name })).toMatchObject({ statusCode: 400 });
  });

  it('refuses a space beyond the limit', async () => {
    const client = await createMemberAtSpaceLimit();

    const response = await client.post('/spaces', { name: 'One more' });

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'space_limit_reached' } });
  });
});

describe('POST /spaces/join', () => {
  it('accepts a code in lower case with spaces and dashes', async () => {
    const { space, assigner, assignee } = await createSharedSpace(server);
    const client = await createMemberClient(server);
    const inviteCode = ` ${space.inviteCode.slice(0, 4)} - ${space.inviteCode.slice(4)}`;

    const response = await client.post('/spaces/join', { inviteCode: inviteCode.toLowerCase() });

    expect(response.body.memberIds).toEqual([assigner.id, assignee.id, client.id]);
  });

  it('changes nothing when a member joins again', async () => {
    const { space, assigner, assignee } = await createSharedSpace(server);

    const response = await assigner.post('/spaces/join', { inviteCode: space.inviteCode });

    expect(response.body.memberIds).toEqual([assigner.id, assignee.id]);
  });

  it('returns 404 for an unknown code', async () => {
    const client = await createMemberClient(server);

    const response = await client.post('/spaces/join', { inviteCode: '00000000' });

    expect(response).toMatchObject({ statusCode: 404, body: { code: 'invite_code_unknown' } });
  });

  it('never admits a ninth member when many join at once', async () => {
    const { space, assigner } = await createSharedSpace(server);
    const clients = await Promise.all(Array.from({ length: 16 }, () => createMemberClient(server)));

    const responses = await Promise.all(
      clients.map(client => client.post('/spaces/join', { inviteCode: space.inviteCode })),
    );

    expect(responses.filter(({ body }) => body.code === 'space_full')).toHaveLength(10);
    expect((await assigner.listSpaces())[0].memberIds).toHaveLength(MAX_MEMBER_COUNT);
  });

  it('refuses a space beyond the limit', async () => {
    const { space } = await createSharedSpace(server);
    const client = await createMemberAtSpaceLimit();

    const response = await client.post('/spaces/join', { inviteCode: space.inviteCode });

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'space_limit_reached' } });
  });

  it('returns 429 for the 11th attempt in a minute, even with a valid code', async () => {
    const { space } = await createSharedSpace(server);
    const client = await createMemberClient(server);
    for (let count = 0; count < 10; count += 1) {
      await client.post('/spaces/join', { inviteCode: '00000000' });
    }

    const response = await client.post('/spaces/join', { inviteCode: space.inviteCode });

    expect(response.statusCode).toBe(429);
  });
});

describe('POST /spaces/:id/invite-code', () => {
  it('invalidates the previous code', async () => {
    const { space, assigner: owner } = await createSharedSpace(server);

    await owner.post(`/spaces/${space.id}/invite-code`);

    await expect(addMember(server, space)).rejects.toThrow('404');
  });

  it('returns a code that admits a member', async () => {
    const { space, assigner: owner } = await createSharedSpace(server);

    const response = await owner.post(`/spaces/${space.id}/invite-code`);

    const member = await addMember(server, response.body);
    expect(await member.listSpaces()).toMatchObject([{ id: space.id }]);
  });
});

describe('DELETE /spaces/:id/members/:userId', () => {
  it('lets the owner remove a member', async () => {
    const { space, assigner: owner, assignee: member } = await createSharedSpace(server);

    const response = await owner.delete(`/spaces/${space.id}/members/${member.id}`);

    expect(response.statusCode).toBe(204);
    expect(await member.listSpaces()).toEqual([]);
  });

  it('keeps a removed member from joining with the previous code', async () => {
    const { space, assigner: owner, assignee: member } = await createSharedSpace(server);
    await owner.delete(`/spaces/${space.id}/members/${member.id}`);

    const response = await member.post('/spaces/join', { inviteCode: space.inviteCode });

    expect(response.statusCode).toBe(404);
  });

  it('keeps the owner and the code when a member leaves', async () => {
    const { space, assigner: owner, assignee: member } = await createSharedSpace(server);

    await member.leaveSpace(space);

    expect(await owner.listSpaces()).toEqual([space]);
  });

  it('passes the space to its oldest member when the owner leaves', async () => {
    const { space, assigner: owner, assignee: oldestMember } = await createSharedSpace(server);
    const newestMember = await addMember(server, space);

    await owner.leaveSpace(space);

    expect(await newestMember.listSpaces()).toMatchObject([{ ownerId: oldestMember.id }]);
  });

  it('deletes the space when all members leave at once', async () => {
    const { space, assigner, assignee } = await createAcceptedAssignment(server);

    const responses = await Promise.all([assigner.leaveSpace(space), assignee.leaveSpace(space)]);

    expect(responses).toMatchObject([{ statusCode: 204 }, { statusCode: 204 }]);
    await expect(addMember(server, space)).rejects.toThrow('404');
  });

  it.each([
    ['assigner', 'assignee'],
    ['assignee', 'assigner'],
  ] as const)('cancels a pending request when its %s leaves', async (departing, remaining) => {
    const request = await createPendingRequest(server);

    await request[departing].leaveSpace(request.space);

    expect(await request[remaining].listAssignments()).toMatchObject([{ state: 'cancelled' }]);
  });

  it("keeps the departing member's task, without its spaceId", async () => {
    const { space, assignee } = await createAcceptedAssignment(server);

    await assignee.leaveSpace(space);

    expect(await assignee.listTasks()).toMatchObject([{ status: 'open', spaceId: null }]);
  });

  it.each([
    ['assigner', 'assignee'],
    ['assignee', 'assigner'],
  ] as const)('reports no outcome after the %s has left', async (departing, remaining) => {
    const accepted = await createAcceptedAssignment(server);
    await accepted[departing].leaveSpace(accepted.space);

    await accepted.assignee.mutateTask('complete', accepted.task);

    expect(listTypes(await accepted[remaining].listEvents())).toEqual(['accepted', 'assigned']);
    expect(await accepted[remaining].listAssignments()).toMatchObject([{ status: 'cancelled' }]);
  });
});
