import { describe, expect, it, onTestFinished } from 'vitest';

import { FakeIdentityProvider } from '../../../dev/FakeIdentityProvider';
import { holdUserLock, waitForBlockedQueries } from '../../../dev/testing/databaseFaults';
import { listTablesContaining } from '../../../dev/testing/searchDatabase';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import {
  createAcceptedAssignment,
  createMemberClient,
  createPendingRequest,
} from '../../../dev/testing/spaceFixtures';
import { pendingRevocations } from '../auth/tables';

const identityProvider = new FakeIdentityProvider();
const server = await setUpTestServer({
  identityProviders: { apple: identityProvider, google: identityProvider },
});
const { pool, database } = server.context;

describe('DELETE /account', () => {
  it('succeeds once for two concurrent requests', async () => {
    const client = await createMemberClient(server);

    const responses = await Promise.all([client.deleteAccount(), client.deleteAccount()]);

    expect(responses.map(response => response.statusCode).toSorted()).toEqual([204, 401]);
  });

  it('deletes both parties of an assignment concurrently', async () => {
    const { assigner, assignee, space } = await createAcceptedAssignment(server);

    await Promise.all([assigner.deleteAccount(), assignee.deleteAccount()]);

    expect(await listTablesContaining(pool, assigner.id, assignee.id, space.id)).toEqual([]);
  });

  it('leaves no trace when a request is accepted concurrently', async () => {
    const { assigner, assignee, assignment } = await createPendingRequest(server);

    await Promise.all([
      assigner.deleteAccount(),
      assignee.post(`/assignments/${assignment.id}/accept`),
    ]);

    expect(await listTablesContaining(pool, assigner.id)).toEqual([]);
  });

  it('leaves no revocation pending for a subject who signs in during the deletion', async () => {
    const client = await createMemberClient(server);
    identityProvider.failsRevocation = true;
    onTestFinished(() => {
      identityProvider.failsRevocation = false;
    });
    const lock = await holdUserLock(server.databaseUrl, client.id);

    const deletion = client.deleteAccount();
    await waitForBlockedQueries(server.databaseUrl, 1);
    const signIn = createMemberClient(server, client.credential);
    await waitForBlockedQueries(server.databaseUrl, 2);
    await lock.releaseLock();
    await Promise.all([deletion, signIn]);

    expect(await database.$count(pendingRevocations)).toBe(0);
  });

  it('does not deadlock with a member who joins and assigns while it waits for its locks', async () => {
    const clients = [await createMemberClient(server), await createMemberClient(server)];
    // The request then holds the new member's lock, the lower id, while it waits for the owner's.
    const [newMember, owner] = clients.toSorted((a, b) => a.id.localeCompare(b.id));
    const { id: spaceId, inviteCode } = await owner.postOrThrow('/spaces', { name: 'Flat 4' });
    const request = { spaceId, toUserId: owner.id, taskDraft: { title: 'Pay rent' } };
    const lock = await holdUserLock(server.databaseUrl, owner.id);

    const deletion = owner.deleteAccount();
    await waitForBlockedQueries(server.databaseUrl, 1);
    await newMember.postOrThrow('/spaces/join', { inviteCode });
    const assignment = newMember.post('/assignments', request);
    await waitForBlockedQueries(server.databaseUrl, 2);
    await lock.releaseLock();

    expect((await deletion).statusCode).toBe(204);
    expect((await assignment).statusCode).toBe(201);
  });
});
