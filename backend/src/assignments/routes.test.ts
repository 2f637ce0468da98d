import { randomUUID } from 'node:crypto';

import { DAY_MS, MAX_OPEN_TASK_COUNT, MAX_PENDING_REQUEST_COUNT } from '@duebell/core';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import {
  createAcceptedAssignment,
  createMemberClient,
  createPendingRequest,
  createSharedSpace,
} from '../../../dev/testing/spaceFixtures';
import { resolveLocal, TEST_NOW } from '../../../dev/testing/taskFixtures';
import { users } from '../accounts/tables';

const server = await setUpTestServer();

describe('POST /assignments', () => {
  it('creates a pending request', async () => {
    const { assigner, buildRequest } = await createSharedSpace(server);

    const response = await assigner.post('/assignments', buildRequest());

    expect(response).toMatchObject({
      statusCode: 201,
      body: { ...buildRequest(), fromUserId: assigner.id, state: 'pending', taskId: null },
    });
  });

  it("fills a draft that has only a title from the assigner's settings", async () => {
    const { assigner, buildRequest } = await createSharedSpace(server);
    await assigner.patch('/account', { defaultHeadsUpMin: 30, defaultNudgeMin: 20 });
    const request = buildRequest({}, { taskDraft: { title: 'Pay rent' } });

    const response = await assigner.post('/assignments', request);

    expect(response.body.taskDraft).toEqual({
      title: 'Pay rent',
      notes: null,
      dueAt: null,
      localDueTime: null,
      tzMode: 'floating',
      tz: assigner.user.timezone,
      rrule: null,
      level: 'firm',
      headsUpMin: 30,
      nudgeMin: 20,
    });
  });

  it('keeps the localDueTime of a draft that starts in a DST gap', async () => {
    const { assigner, buildRequest } = await createSharedSpace(server);
    const dueAt = resolveLocal('2027-03-28T02:30');
    const request = buildRequest({ dueAt, localDueTime: '02:30', rrule: 'FREQ=DAILY' });

    const response = await assigner.post('/assignments', request);

    expect(response.body.taskDraft).toMatchObject({ dueAt, localDueTime: '02:30' });
  });

  it('accepts a null sourceTaskId', async () => {
    const { assigner, buildRequest } = await createSharedSpace(server);

    const response = await assigner.post('/assignments', buildRequest({}, { sourceTaskId: null }));

    expect(response.statusCode).toBe(201);
  });

  it('creates no task for the assignee', async () => {
    const { assignee } = await createPendingRequest(server);

    expect(await assignee.listTasks()).toEqual([]);
  });

  it('returns 404 for an assignee outside the space', async () => {
    const { assigner, buildRequest } = await createSharedSpace(server);
    const nonMember = await createMemberClient(server);

    const response = await assigner.post(
      '/assignments',
      buildRequest({}, { toUserId: nonMember.id }),
    );

    expect(response).toMatchObject({ statusCode: 404, body: { code: 'member_not_found' } });
  });

  it('returns 400 for a request to oneself', async () => {
    const { assigner, buildRequest } = await createSharedSpace(server);

    const response = await assigner.post(
      '/assignments',
      buildRequest({}, { toUserId: assigner.id }),
    );

    expect(response.statusCode).toBe(400);
  });

  it.each([
    ['taskDraft.title', {}],
    ['taskDraft.title', { title: 'a\0b' }],
    ['taskDraft.dueAt', { title: 'Pay rent', rrule: 'FREQ=DAILY' }],
  ])('returns 400 that names %s for the draft %j', async (fieldPath, taskDraft) => {
    const { assigner, buildRequest } = await createSharedSpace(server);

    const response = await assigner.post('/assignments', buildRequest({}, { taskDraft }));

    expect(response).toMatchObject({
      statusCode: 400,
      body: { message: expect.stringContaining(fieldPath) },
    });
  });

  it('refuses a request beyond the limit for one assignee', async () => {
    const { assigner, buildRequest } = await createSharedSpace(server);
    for (let count = 0; count < MAX_PENDING_REQUEST_COUNT; count += 1) {
      await assigner.postOrThrow('/assignments', buildRequest());
    }

    const response = await assigner.post('/assignments', buildRequest());

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'request_limit_reached' } });
  });
});

describe('GET /assignments', () => {
  it('lists pending assignments, then accepted ones, then ended ones', async () => {
    const { assigner, assignee, buildRequest } = await createPendingRequest(server);
    for (const answer of ['accept', 'decline']) {
      server.clock.advanceBy(1_000);
      const { id } = await assigner.postOrThrow('/assignments', buildRequest());
      await assignee.postOrThrow(`/assignments/${id}/${answer}`);
    }

    const statuses = (await assigner.listAssignments()).map(({ status }) => status);

    expect(statuses).toEqual(['pending', 'accepted', 'declined']);
  });
});

describe('POST /assignments/:id/accept', () => {
  it('gives the assignee a task that names the assigner and the space', async () => {
    const { space, assigner, assignee, assignment } = await createAcceptedAssignment(server);

    expect(await assignee.listTasks()).toMatchObject([
      {
        ...assignment.taskDraft,
        id: assignment.taskId,
        ownerId: assignee.id,
        creatorId: assigner.id,
        spaceId: space.id,
      },
    ]);
  });

  it.each([
    ['floating', resolveLocal('2027-01-07T18:00', 'America/New_York')],
    ['fixed', resolveLocal('2027-01-07T18:00', 'Europe/Berlin')],
  ] as const)('makes a %s draft due at %s for an assignee in New York', async (tzMode, dueAt) => {
    const shared = await createSharedSpace(server, { timezone: 'America/New_York' });
    const { id } = await shared.assigner.postOrThrow(
      '/assignments',
      shared.buildRequest({ tzMode }),
    );

    await shared.assignee.post(`/assignments/${id}/accept`);

    expect(await shared.assignee.listTasks()).toMatchObject([{ dueAt }]);
  });

  it('asks for a new time when a one-off is past due', async () => {
    const { assignee, assignment } = await createPendingRequest(server);
    server.clock.advanceBy(DAY_MS);

    const response = await assignee.post(`/assignments/${assignment.id}/accept`);

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'due_time_passed' } });
  });

  it('uses the dueAt that the assignee chooses', async () => {
    const { assignee, assignment } = await createPendingRequest(server);
    server.clock.advanceBy(DAY_MS);
    const dueAt = resolveLocal('2027-01-09T07:30');

    await assignee.post(`/assignments/${assignment.id}/accept`, { dueAt });

    expect(await assignee.listTasks()).toMatchObject([{ dueAt, localDueTime: '07:30' }]);
  });

  it('starts a past-due recurring draft at its first future match', async () => {
    const { assignee, assignment } = await createPendingRequest(server, { rrule: 'FREQ=DAILY' });
    server.clock.advanceBy(3 * DAY_MS);

    await assignee.post(`/assignments/${assignment.id}/accept`);

    expect(await assignee.listTasks()).toMatchObject([{ dueAt: resolveLocal('2027-01-10T18:00') }]);
  });

  it('leaves the request pending when the assignee is at the task limit', async () => {
    const { assignee, assignment } = await createPendingRequest(server);
    await server.context.database
      .update(users)
      .set({ activeTaskCount: MAX_OPEN_TASK_COUNT })
      .where(eq(users.id, assignee.id));

    const response = await assignee.post(`/assignments/${assignment.id}/accept`);

    expect(response.body.code).toBe('task_limit_reached');
    expect(await assignee.listAssignments()).toMatchObject([{ state: 'pending' }]);
  });
});

describe.each([
  { answer: 'accept', party: 'assignee', otherParty: 'assigner', state: 'accepted' },
  { answer: 'decline', party: 'assignee', otherParty: 'assigner', state: 'declined' },
  { answer: 'cancel', party: 'assigner', otherParty: 'assignee', state: 'cancelled' },
] as const)('the answer $answer', ({ answer, party, otherParty, state }) => {
  it(`makes the request ${state} for both parties`, async () => {
    const request = await createPendingRequest(server);

    const response = await request[party].post(`/assignments/${request.assignment.id}/${answer}`);

    expect(response.body).toMatchObject({ state, respondedAt: TEST_NOW });
    expect(await request[otherParty].listAssignments()).toEqual([response.body]);
  });

  it(`returns 403 to the ${otherParty}`, async () => {
    const { [otherParty]: client, assignment } = await createPendingRequest(server);

    const response = await client.post(`/assignments/${assignment.id}/${answer}`);

    expect(response.statusCode).toBe(403);
  });

  it('returns 409 for a request that is already answered', async () => {
    const { [party]: client, assignment } = await createAcceptedAssignment(server);

    const response = await client.post(`/assignments/${assignment.id}/${answer}`);

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'assignment_not_pending' } });
  });

  it('returns 404 for an unknown id', async () => {
    const client = await createMemberClient(server);

    const response = await client.post(`/assignments/${randomUUID()}/${answer}`);

    expect(response.statusCode).toBe(404);
  });
});
