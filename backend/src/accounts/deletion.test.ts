import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@duebell/core';
import { afterEach, describe, expect, it } from 'vitest';

import { FakeIdentityProvider } from '../../../dev/FakeIdentityProvider';
import { createAgentClient } from '../../../dev/testing/agentClient';
import { listTablesContaining } from '../../../dev/testing/searchDatabase';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import {
  addMember,
  createAcceptedAssignment,
  createMemberClient,
  createSharedSpace,
  type MemberClient,
} from '../../../dev/testing/spaceFixtures';
import { buildDraft } from '../../../dev/testing/taskFixtures';
import { hashSubject } from '../auth/credentials';
import { retryRevocations } from '../auth/revocations';
import { sendPendingPushes } from '../push/jobs';

const identityProvider = new FakeIdentityProvider();
const server = await setUpTestServer({
  identityProviders: { apple: identityProvider, google: identityProvider },
});
const { pool } = server.context;

afterEach(() => {
  identityProvider.failsRevocation = false;
});

async function completeAssignment(
  spaceId: string,
  from: MemberClient,
  to: MemberClient,
  title: string,
) {
  const request = { spaceId, toUserId: to.id, taskDraft: buildDraft({ title }) };
  const { id } = await from.postOrThrow('/assignments', request);
  const { taskId } = await to.postOrThrow(`/assignments/${id}/accept`);
  await to.mutateTask('complete', { id: taskId, seriesId: taskId });
}

/** Creates a user who has used every feature. `traces` are their ids and a text in all their content. */
async function createUserWithData() {
  const text = randomUUID();
  const user = await createMemberClient(server, {
    identityToken: `test:${text}`,
    displayName: text,
  });
  const agent = await createAgentClient(server, user);
  await agent.post('/tasks', { title: text });
  await user.createTask({ notes: text });

  await user.postOrThrow('/spaces', { name: text });
  const { space, assigner: member } = await createSharedSpace(server);
  await user.postOrThrow('/spaces/join', { inviteCode: space.inviteCode });
  await user.put('/account/push-token', { token: text });
  await member.put('/account/push-token', { token: randomUUID() });
  await completeAssignment(space.id, member, user, 'Pay rent');
  await completeAssignment(space.id, user, member, 'Buy milk');
  await sendPendingPushes(server.context);
  const taskDraft = buildDraft({ title: text });
  await user.postOrThrow('/assignments', { spaceId: space.id, toUserId: member.id, taskDraft });

  return { user, traces: [text, user.id, agent.agentToken.id, hashSubject('apple', text)] };
}

describe('the search of every table', () => {
  it('finds the data of an existing user', async () => {
    const { traces } = await createUserWithData();

    expect((await listTablesContaining(pool, ...traces)).toSorted()).toEqual([
      'public.agent_tokens',
      'public.assignments',
      'public.events',
      'public.mutation_results',
      'public.push_outbox',
      'public.push_tokens',
      'public.rate_limits',
      'public.sessions',
      'public.space_members',
      'public.spaces',
      'public.tasks',
      'public.users',
    ]);
  });

  it('covers the job tables', async () => {
    const text = randomUUID();

    await pool.query("SELECT graphile_worker.add_job('example', $1)", [{ text }]);

    expect(await listTablesContaining(pool, text)).toEqual(['graphile_worker._private_jobs']);
  });

  it('finds no trace of a deleted user', async () => {
    const { user, traces } = await createUserWithData();

    await user.deleteAccount();

    expect(await listTablesContaining(pool, ...traces)).toEqual([]);
  });

  it('finds only the pending revocation while the provider fails', async () => {
    const { user, traces } = await createUserWithData();
    identityProvider.failsRevocation = true;

    await user.deleteAccount();

    expect(await listTablesContaining(pool, ...traces)).toEqual(['public.pending_revocations']);
  });

  it('finds no trace after the retry succeeds', async () => {
    const { user, traces } = await createUserWithData();
    identityProvider.failsRevocation = true;
    await user.deleteAccount();
    identityProvider.failsRevocation = false;

    server.clock.advanceBy(5 * MINUTE_MS);
    await retryRevocations(server.context);

    expect(await listTablesContaining(pool, ...traces)).toEqual([]);
  });
});

describe('DELETE /account', () => {
  it.each([
    ['an invalid token', { identityToken: 'invalid' }, 'identity_refused'],
    ["another subject's token", { identityToken: 'test:other' }, 'identity_mismatch'],
    ['the same subject of another provider', { provider: 'google' }, 'identity_mismatch'],
    ['no token', { identityToken: undefined }, 'invalid_request'],
  ])('deletes nothing for %s', async (_description, fields, expectedCode) => {
    const client = await createMemberClient(server);

    const response = await client.delete('/account', { ...client.credential, ...fields });

    expect(response.body.code).toBe(expectedCode);
    expect((await client.get('/account')).statusCode).toBe(200);
  });

  it('passes an owned space to its oldest member', async () => {
    const { space, assigner: owner, assignee: oldestMember } = await createSharedSpace(server);
    const newestMember = await addMember(server, space);

    await owner.deleteAccount();

    expect(await newestMember.listSpaces()).toMatchObject([
      { ownerId: oldestMember.id, memberIds: [oldestMember.id, newestMember.id] },
    ]);
  });

  it('syncs an accepted task to its assignee as their own', async () => {
    const { assigner, assignee } = await createAcceptedAssignment(server);
    const { cursor } = await assignee.syncMutations();

    await assigner.deleteAccount();

    const { tasks } = await assignee.syncMutations([], { cursor });
    expect(tasks).toMatchObject([{ status: 'open', creatorId: assignee.id, spaceId: null }]);
  });
});
