import { randomUUID } from 'node:crypto';

import { MAX_OPEN_TASK_COUNT } from '@duebell/core';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createUserClient } from '../../../dev/testing/httpClient';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import { buildMutation, resolveLocal, TEST_NOW } from '../../../dev/testing/taskFixtures';
import { users } from '../accounts/tables';

const server = await setUpTestServer();

const DUE_AT = resolveLocal('2027-01-08T18:00');

/** Posts `request` as a new user who has `settings`. */
async function postTask(request: object, settings: object = {}) {
  const client = await createUserClient(server);
  await client.patch('/account', settings);
  return client.post('/tasks', request);
}

describe('POST /tasks with fields', () => {
  it("fills every field but the title from the owner's settings", async () => {
    const client = await createUserClient(server, { timezone: 'Asia/Tokyo' });
    await client.patch('/account', { defaultHeadsUpMin: 30, defaultNudgeMin: 20 });

    const { body } = await client.post('/tasks', { title: 'Pay rent' });

    expect(body).toEqual({
      id: expect.any(String),
      seriesId: body.id,
      ownerId: client.user.id,
      creatorId: client.user.id,
      spaceId: null,
      title: 'Pay rent',
      notes: null,
      dueAt: null,
      localDueTime: null,
      tzMode: 'floating',
      tz: 'Asia/Tokyo',
      rrule: null,
      level: 'firm',
      headsUpMin: 30,
      nudgeMin: 20,
      status: 'open',
      snoozeUntil: null,
      escalationStep: 0,
      completedAt: null,
      missedAt: null,
      dismissedAt: null,
      createdVia: 'app',
      updatedAt: TEST_NOW,
      warnings: [expect.objectContaining({ code: 'no_due_time' })],
    });
  });

  it('stores the given fields', async () => {
    const fields = {
      id: randomUUID(),
      title: 'Tablets',
      notes: 'Two, with food',
      dueAt: DUE_AT,
      localDueTime: '18:00',
      tzMode: 'fixed',
      rrule: 'FREQ=DAILY',
      level: 'breakthrough',
      headsUpMin: 0,
      nudgeMin: 5,
    };

    expect(await postTask(fields)).toMatchObject({ statusCode: 201, body: fields });
  });

  it("makes a task fixed if tz is not the owner's timezone", async () => {
    const request = { title: 'Call', dueAt: '2027-01-08T09:00:00-05:00', tz: 'America/New_York' };

    const { body } = await postTask(request);

    expect(body).toMatchObject({
      dueAt: '2027-01-08T14:00:00.000Z',
      localDueTime: '09:00',
      tzMode: 'fixed',
      tz: 'America/New_York',
    });
  });

  it.each([
    ['title', {}],
    ['title', { title: 'a\0b' }],
    ['titel', { titel: 'Call' }],
    ['due_at', { title: 'Call', due_at: DUE_AT }],
    ['status', { title: 'Call', status: 'done' }],
    ['ownerId', { title: 'Call', ownerId: 'another user' }],
    ['dueAt', { title: 'Call', dueAt: '2027-01-08T18:00:00' }],
    ['dueAt', { title: 'Call', rrule: 'FREQ=DAILY' }],
    ['dueAt', { title: 'Call', localDueTime: '18:00' }],
    ['localDueTime', { title: 'Call', dueAt: DUE_AT, localDueTime: '17:00' }],
    ['tz', { title: 'Call', tz: 'Mars/Olympus' }],
    ['rrule', { title: 'Call', dueAt: DUE_AT, rrule: 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30' }],
    ['text', { title: 'Call', text: 'call tomorrow' }],
    ['text', { text: 'word '.repeat(50) }],
  ])('returns 400 that names %s for %j', async (field, request) => {
    expect(await postTask(request)).toMatchObject({
      statusCode: 400,
      body: { code: 'invalid_request', message: expect.stringContaining(field) },
    });
  });

  it('returns 409 that names the open task limit', async () => {
    const client = await createUserClient(server);
    await server.context.database
      .update(users)
      .set({ activeTaskCount: MAX_OPEN_TASK_COUNT })
      .where(eq(users.id, client.user.id));

    expect(await client.post('/tasks', { title: 'Call' })).toMatchObject({
      statusCode: 409,
      body: { code: 'task_limit_reached', message: expect.stringContaining('5000 open tasks') },
    });
  });
});

describe('POST /tasks with text', () => {
  it("parses the text in the owner's timezone", async () => {
    const request = { text: 'trash out every Tuesday at 8pm !!' };

    const { body } = await postTask(request, { timezone: 'Asia/Tokyo' });

    expect(body).toMatchObject({
      title: 'trash out',
      dueAt: resolveLocal('2027-01-12T20:00', 'Asia/Tokyo'),
      tzMode: 'floating',
      rrule: 'FREQ=WEEKLY;BYDAY=TU',
      level: 'breakthrough',
    });
  });

  it('parses the text in tz if given', async () => {
    const { body } = await postTask({ text: 'call tomorrow at 9am', tz: 'America/New_York' });

    expect(body).toMatchObject({ dueAt: '2027-01-08T14:00:00.000Z', tzMode: 'fixed' });
  });

  it('prefers the level field to the parsed level', async () => {
    const { body } = await postTask({ text: 'call tomorrow !!', level: 'gentle' });

    expect(body.level).toBe('gentle');
  });
});

describe('POST /tasks warnings', () => {
  it.each([
    ['no_due_time', { text: 'buy milk' }],
    ['unsupported_phrase', { text: 'tablets every 4 hours' }],
    ['ambiguous_time', { text: 'trash out every Tuesday at 8' }],
    ['past_due', { title: 'Call', dueAt: '2026-01-08T18:00:00Z' }],
    ['quiet_hours', { text: 'call today at 23:00' }],
  ])('reports %s for %j', async (code, request) => {
    const { body } = await postTask(request, { quietDays: [0, 1, 2, 3, 4, 5, 6] });

    expect(body.warnings).toContainEqual({ code, message: expect.any(String) });
  });

  it('omits the field for unambiguous text', async () => {
    const response = await postTask({ text: 'call Mum tomorrow at 6pm' });

    expect(response.statusCode).toBe(201);
    expect(response.body).not.toHaveProperty('warnings');
  });
});

describe('POST /tasks with a repeated id', () => {
  it('creates one task from concurrent retries', async () => {
    const client = await createUserClient(server);
    const request = { id: randomUUID(), title: 'Pay rent' };

    const responses = await Promise.all([1, 2, 3].map(() => client.post('/tasks', request)));

    expect(responses.map(response => response.statusCode).toSorted()).toEqual([200, 200, 201]);
    expect((await client.get('/tasks')).body.tasks).toHaveLength(1);
  });

  it('returns the existing task unchanged', async () => {
    const client = await createUserClient(server);
    const { body: task } = await client.post('/tasks', { title: 'Pay rent', dueAt: DUE_AT });

    const { body } = await client.post('/tasks', { id: task.id, title: 'Other' });

    expect(body).toEqual(task);
  });

  it('does not restore a deleted task', async () => {
    const client = await createUserClient(server);
    const { body: task } = await client.post('/tasks', { title: 'Pay rent' });
    await client.syncMutations([buildMutation('delete', task)]);

    const response = await client.post('/tasks', { id: task.id, title: 'Pay rent' });

    expect(response.statusCode).toBe(404);
  });

  it("treats the id of another user's task as unused", async () => {
    const { body: otherTask } = await postTask({ title: 'Private' });

    const response = await postTask({ id: otherTask.id, title: 'Mine' });

    expect(response).toMatchObject({ statusCode: 201, body: { title: 'Mine' } });
  });
});
