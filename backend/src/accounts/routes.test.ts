import { describe, expect, it } from 'vitest';

import { createAgentClient } from '../../../dev/testing/agentClient';
import { createUserClient } from '../../../dev/testing/httpClient';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import {
  buildCreateMutation,
  buildDraft,
  buildMutation,
  resolveLocal,
} from '../../../dev/testing/taskFixtures';

const server = await setUpTestServer();

describe('PATCH /account', () => {
  it('changes only the given settings', async () => {
    const client = await createUserClient(server);
    const changes = { displayName: 'Noor', quietDays: [0, 6], theme: 'dark' };

    await client.patch('/account', changes);

    expect((await client.get('/account')).body).toMatchObject({ ...client.user, ...changes });
  });

  it.each([
    ['displayName', { displayName: ' ' }],
    ['timezone', { timezone: 'Mars/Base' }],
    ['quietStart', { quietStart: '24:00' }],
    ['quietDays', { quietDays: [7] }],
    ['defaultNudgeMin', { defaultNudgeMin: 4 }],
    ['email', { email: 'other@example.com' }],
  ])('returns 400 that names %s for %o', async (fieldName, changes) => {
    const client = await createUserClient(server);

    expect(await client.patch('/account', changes)).toMatchObject({
      statusCode: 400,
      body: { message: expect.stringContaining(fieldName) },
    });
  });

  it('refuses a quietStart that equals the stored quietEnd', async () => {
    const client = await createUserClient(server);

    const response = await client.patch('/account', { quietStart: client.user.quietEnd });

    expect(response.statusCode).toBe(400);
  });

  it('moves a floating task to a new timezone', async () => {
    const client = await createUserClient(server);
    await client.syncMutations([buildCreateMutation()]);

    await client.patch('/account', { timezone: 'America/New_York' });

    const { tasks } = await client.syncMutations();
    expect(tasks[0].dueAt).toBe(resolveLocal('2027-01-07T18:00', 'America/New_York'));
  });
});

describe('GET /account/export', () => {
  it('contains the user and their sign-in identity', async () => {
    const client = await createUserClient(server, { identityToken: 'test:exporter' });

    expect((await client.get('/account/export')).body).toMatchObject({
      user: client.user,
      identity: { provider: 'apple', subject: 'exporter' },
    });
  });

  it('contains history that devices no longer keep', async () => {
    const client = await createUserClient(server);
    const { tasks } = await client.syncMutations([buildCreateMutation({ notes: 'Twice' })]);
    await client.syncMutations([buildMutation('complete', tasks[0])]);

    server.clock.advanceTo('2027-05-01T00:00:00Z');

    const { body } = await client.get('/account/export');
    expect(body.tasks).toMatchObject([{ notes: 'Twice', status: 'done' }]);
  });

  it("contains no other user's task", async () => {
    const client = await createUserClient(server);

    await (await createUserClient(server)).syncMutations([buildCreateMutation()]);

    expect((await client.get('/account/export')).body.tasks).toEqual([]);
  });

  it('contains agent tokens without their hashes', async () => {
    const client = await createUserClient(server);

    const { agentToken } = await createAgentClient(server, client);

    expect((await client.get('/account/export')).body.agentTokens).toEqual([agentToken]);
  });

  it('contains spaces, assignments and events', async () => {
    const [client, member] = [await createUserClient(server), await createUserClient(server)];
    const { body: space } = await client.post('/spaces', { name: 'Flat 4' });
    await member.post('/spaces/join', { inviteCode: space.inviteCode });

    await client.post('/assignments', {
      spaceId: space.id,
      toUserId: member.user.id,
      taskDraft: buildDraft(),
    });

    expect((await client.get('/account/export')).body).toMatchObject({
      spaces: [{ name: 'Flat 4' }],
      assignments: [{ state: 'pending' }],
      events: [{ type: 'assigned' }],
    });
  });
});
