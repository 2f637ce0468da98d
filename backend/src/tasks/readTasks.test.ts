import { describe, expect, it } from 'vitest';

import { createUserClient } from '../../../dev/testing/httpClient';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import {
  buildDraft,
  buildMutation,
  resolveLocal,
  TEST_NOW,
} from '../../../dev/testing/taskFixtures';

const server = await setUpTestServer();

const FRIDAY = resolveLocal('2027-01-08T09:00');
const SATURDAY = resolveLocal('2027-01-09T09:00');
const SUNDAY = resolveLocal('2027-01-10T09:00');

async function createUserWithTasks(requests: object[]) {
  const client = await createUserClient(server);
  const responses = await Promise.all(requests.map(request => client.post('/tasks', request)));

  async function getPage(query: string | Record<string, string>) {
    return (await client.get(`/tasks?${new URLSearchParams(query)}`)).body;
  }
  async function listTitles(query: string | Record<string, string> = '') {
    return (await getPage(query)).tasks.map(task => task.title);
  }
  return { client, tasks: responses.map(response => response.body), getPage, listTitles };
}

describe('GET /tasks', () => {
  it.each([
    ['', ['Friday', 'Saturday', 'Sunday', 'Undated']],
    ['order=desc', ['Undated', 'Sunday', 'Saturday', 'Friday']],
    [`dueFrom=${SATURDAY}`, ['Saturday', 'Sunday']],
    [`dueBefore=${SATURDAY}`, ['Friday']],
    [`dueFrom=${SATURDAY}&dueBefore=${SUNDAY}`, ['Saturday']],
  ])('orders and filters by due time for "%s"', async (query, expectedTitles) => {
    const { listTitles } = await createUserWithTasks([
      { title: 'Saturday', dueAt: SATURDAY },
      { title: 'Undated' },
      { title: 'Sunday', dueAt: SUNDAY },
      { title: 'Friday', dueAt: FRIDAY },
    ]);

    expect(await listTitles(query)).toEqual(expectedTitles);
  });

  it.each([
    ['status=open', ['Open']],
    ['status=open,snoozed', ['Snoozed', 'Open']],
    ['status=done&status=open', ['Done', 'Open']],
  ])('filters by %s', async (query, expectedTitles) => {
    const { client, tasks, listTitles } = await createUserWithTasks([
      { title: 'Done', dueAt: FRIDAY },
      { title: 'Snoozed', dueAt: SATURDAY },
      { title: 'Open', dueAt: SUNDAY },
    ]);
    await client.syncMutations([
      buildMutation('complete', tasks[0]),
      buildMutation('snooze', tasks[1], { snoozeUntil: SUNDAY }),
    ]);

    expect(await listTitles(query)).toEqual(expectedTitles);
  });

  it('filters by series', async () => {
    const { client, tasks, getPage } = await createUserWithTasks([
      { title: 'Tablets', dueAt: FRIDAY, rrule: 'FREQ=DAILY' },
      { title: 'Other', dueAt: FRIDAY },
    ]);
    await client.post(`/tasks/${tasks[0].id}/complete`);

    const page = await getPage({ seriesId: tasks[0].seriesId });

    expect(page.tasks).toMatchObject([
      { title: 'Tablets', dueAt: FRIDAY },
      { title: 'Tablets', dueAt: SATURDAY },
    ]);
  });

  it.each([
    ['DEPOSIT', 'Pay 50% deposit'],
    ['%', 'Pay 50% deposit'],
    ['_', 'Rename my_file'],
    ['\\', 'Clean C:\\temp'],
    ['landlord', 'Call'],
  ])('finds the text %s only in "%s"', async (text, expectedTitle) => {
    const { listTitles } = await createUserWithTasks([
      { title: 'Pay 50% deposit' },
      { title: 'Rename my_file' },
      { title: 'Clean C:\\temp' },
      { title: 'Call', notes: 'The Landlord' },
    ]);

    expect(await listTitles({ text })).toEqual([expectedTitle]);
  });

  it.each([
    ['ärztin', 'Ärztin anrufen'],
    ['МОЛОКО', 'Купить молоко'],
    ['ΟΔΌΣ', 'Οδός Ερμού'],
  ])('ignores case beyond ASCII to find %s in "%s"', async (text, title) => {
    const { listTitles } = await createUserWithTasks([{ title }, { title: 'Other' }]);

    expect(await listTitles({ text })).toEqual([title]);
  });

  it('sets dismissedAt to missedAt for a skipped occurrence', async () => {
    const { client, tasks, getPage } = await createUserWithTasks([
      buildDraft({ rrule: 'FREQ=DAILY' }),
    ]);
    await client.syncMutations([buildMutation('skip', tasks[0])]);

    const page = await getPage('status=missed');

    expect(page.tasks).toMatchObject([{ missedAt: TEST_NOW, dismissedAt: TEST_NOW }]);
  });

  it("omits another user's tasks", async () => {
    await createUserWithTasks([{ title: 'Private' }]);
    const { listTitles } = await createUserWithTasks([{ title: 'Mine' }]);

    expect(await listTitles()).toEqual(['Mine']);
  });

  it('omits every occurrence of a deleted series', async () => {
    const { client, tasks, listTitles } = await createUserWithTasks([
      buildDraft({ rrule: 'FREQ=DAILY' }),
    ]);
    await client.syncMutations([
      buildMutation('complete', tasks[0]),
      buildMutation('delete', tasks[0]),
    ]);

    expect(await listTitles()).toEqual([]);
  });

  it.each([
    'limit=0',
    'limit=201',
    'status=late',
    'cursor=abc',
    'dueFrom=today',
    'text=%00',
    'q=a',
  ])('returns 400 that names the parameter for %s', async query => {
    const client = await createUserClient(server);
    const [parameterName] = query.split('=');

    expect(await client.get(`/tasks?${query}`)).toMatchObject({
      statusCode: 400,
      body: { message: expect.stringMatching(new RegExp(`\\b${parameterName}\\b`)) },
    });
  });
});

describe('GET /tasks pagination', () => {
  it.each(['asc', 'desc'])('pages through equal and missing due times in %s order', async order => {
    const dueTimestamps = [FRIDAY, FRIDAY, FRIDAY, null, null, null];
    const { getPage } = await createUserWithTasks(
      dueTimestamps.map(dueAt => ({ title: 'Call', dueAt })),
    );

    const firstPage = await getPage({ order, limit: '2' });
    const secondPage = await getPage({ order, limit: '2', cursor: firstPage.nextCursor });
    const thirdPage = await getPage({ order, limit: '2', cursor: secondPage.nextCursor });

    const { tasks: expectedTasks } = await getPage({ order });
    expect([...firstPage.tasks, ...secondPage.tasks, ...thirdPage.tasks]).toEqual(expectedTasks);
  });

  it('returns no cursor with a full last page', async () => {
    const { getPage } = await createUserWithTasks([{ title: 'First' }, { title: 'Second' }]);

    expect(await getPage('limit=2')).toMatchObject({ nextCursor: null });
  });

  it('skips no task when an earlier one leaves the list', async () => {
    const { client, tasks, getPage, listTitles } = await createUserWithTasks([
      { title: 'Friday', dueAt: FRIDAY },
      { title: 'Saturday', dueAt: SATURDAY },
    ]);
    const { nextCursor } = await getPage('status=open&limit=1');

    await client.post(`/tasks/${tasks[0].id}/complete`);

    expect(await listTitles({ status: 'open', cursor: nextCursor })).toEqual(['Saturday']);
  });
});

describe('GET /tasks/:id', () => {
  it('returns the task', async () => {
    const { client, tasks } = await createUserWithTasks([buildDraft()]);

    expect((await client.get(`/tasks/${tasks[0].id}`)).body).toEqual(tasks[0]);
  });

  it('derives escalationStep from the clock', async () => {
    const { client, tasks } = await createUserWithTasks([{ title: 'Call', dueAt: FRIDAY }]);
    server.clock.advanceTo(resolveLocal('2027-01-08T09:10'));

    const { body } = await client.get(`/tasks/${tasks[0].id}`);

    expect(body.escalationStep).toBe(2);
  });

  it('returns 404 for a deleted task', async () => {
    const { client, tasks } = await createUserWithTasks([buildDraft()]);
    await client.syncMutations([buildMutation('delete', tasks[0])]);

    expect(await client.get(`/tasks/${tasks[0].id}`)).toMatchObject({ statusCode: 404 });
  });
});
