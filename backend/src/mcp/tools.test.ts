import { randomUUID } from 'node:crypto';

import { HOUR_MS, type AgentScope } from '@duebell/core';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createOwnerAndAgent } from '../../../dev/testing/agentClient';
import { createUserClient } from '../../../dev/testing/httpClient';
import { connectMcpClient } from '../../../dev/testing/mcpClient';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import { TEST_NOW } from '../../../dev/testing/taskFixtures';

const server = await setUpTestServer();

async function connectAgent(scopes?: AgentScope[], revision?: '2025-11-25' | '2026-07-28') {
  const { owner, agent } = await createOwnerAndAgent(server, scopes);
  const client = await connectMcpClient(server, agent.secret, revision);
  onTestFinished(() => client.close());
  // From here on, the client validates each result against the tool's output schema.
  const { tools } = await client.listTools();

  function callTool(name: string, input: Record<string, unknown> = {}) {
    return client.callTool({ name, arguments: input });
  }
  async function getToolOutput(name: string, input?: Record<string, unknown>) {
    return (await callTool(name, input)).structuredContent;
  }
  return { owner, tools, callTool, getToolOutput };
}

function buildExpectedError(text: string) {
  return { isError: true, content: [{ text: expect.stringContaining(text) }] };
}

describe('tools/list', () => {
  it.each<[AgentScope, string[]]>([
    ['read', ['list_tasks', 'get_task']],
    ['write', ['create_task']],
    ['complete', ['complete_task']],
  ])('lists only the tools of the %s scope', async (scope, expectedNames) => {
    const { tools } = await connectAgent([scope]);

    expect(tools.map(tool => tool.name)).toEqual(expectedNames);
  });

  it('annotates each tool', async () => {
    const { tools } = await connectAgent();

    expect(Object.fromEntries(tools.map(tool => [tool.name, tool.annotations]))).toMatchObject({
      list_tasks: { readOnlyHint: true, openWorldHint: false },
      get_task: { readOnlyHint: true, openWorldHint: false },
      create_task: { destructiveHint: false, openWorldHint: false },
      complete_task: { idempotentHint: true, openWorldHint: false },
    });
  });

  it('gives each tool an output schema', async () => {
    const { tools } = await connectAgent();

    expect(Object.fromEntries(tools.map(tool => [tool.name, tool.outputSchema?.required]))).toEqual(
      {
        list_tasks: ['tasks', 'nextCursor', 'owner'],
        get_task: ['task', 'owner'],
        create_task: ['task', 'isNew', 'owner'],
        complete_task: ['task', 'owner'],
      },
    );
  });
});

describe('tools/call', () => {
  it.each(['2025-11-25', '2026-07-28'] as const)(
    'creates, lists, completes and reads a task over revision %s',
    async revision => {
      const { getToolOutput } = await connectAgent(undefined, revision);

      await getToolOutput('create_task', { text: 'call Mum tomorrow at 6pm' });
      const { tasks } = await getToolOutput('list_tasks');
      await getToolOutput('complete_task', { id: tasks[0].id });
      const { task } = await getToolOutput('get_task', { id: tasks[0].id });

      expect(task).toMatchObject({ title: 'call Mum', status: 'done', createdVia: 'agent' });
    },
  );

  it("reports a fixed task's due time in the owner's timezone", async () => {
    const { getToolOutput } = await connectAgent();

    const { task } = await getToolOutput('create_task', {
      title: 'Call',
      dueAt: '2027-01-08T20:00:00-05:00',
      tz: 'America/New_York',
    });

    expect(task.localDueAt).toBe('Sat 2027-01-09 02:00');
  });

  it("reports the owner's timezone, local time and last sync", async () => {
    const { owner, getToolOutput } = await connectAgent();
    await owner.syncMutations();
    server.clock.advanceBy(HOUR_MS);

    const output = await getToolOutput('create_task', { title: 'Call' });

    expect(output.owner).toEqual({
      timezone: 'Europe/Berlin',
      localNow: 'Thu 2027-01-07 11:15',
      lastSyncedAt: TEST_NOW,
    });
  });

  it('repeats the structured content as text', async () => {
    const { callTool } = await connectAgent();

    const result = await callTool('create_task', { title: 'Call' });

    expect(JSON.parse(result.content[0].text)).toEqual(result.structuredContent);
  });

  it('lists only unfinished tasks by default', async () => {
    const { owner, getToolOutput } = await connectAgent();
    await owner.post('/tasks', { title: 'Open' });
    const { body: doneTask } = await owner.post('/tasks', { title: 'Done' });
    await owner.post(`/tasks/${doneTask.id}/complete`);

    expect(await getToolOutput('list_tasks')).toMatchObject({ tasks: [{ title: 'Open' }] });
  });

  it('returns no content of a completed task without the read scope', async () => {
    const { owner, getToolOutput } = await connectAgent(['complete']);
    const { id } = (await owner.post('/tasks', { text: 'private tomorrow at 9am' })).body;

    const { task } = await getToolOutput('complete_task', { id });

    expect(task).toEqual({ id, status: 'done' });
  });

  it('refuses a tool outside the scopes of the token', async () => {
    const { callTool } = await connectAgent(['read', 'write']);

    await expect(callTool('complete_task', { id: randomUUID() })).rejects.toThrow(
      'complete_task not found',
    );
  });

  it.each(['get_task', 'complete_task'])(
    "answers %s for another user's task with a next step",
    async toolName => {
      const { callTool } = await connectAgent();
      const otherUser = await createUserClient(server);
      const { id } = (await otherUser.post('/tasks', { title: 'Private' })).body;

      expect(await callTool(toolName, { id })).toMatchObject(
        buildExpectedError('does not exist or was deleted. Use an id that list_tasks'),
      );
    },
  );

  it.each([
    [{ title: 'Call', dueAt: 'tomorrow' }, 'dueAt: must be an ISO 8601 timestamp'],
    [{ title: 'Call', due: 'tomorrow' }, '"due"'],
    [{}, 'title: is required unless text is set'],
  ])('names the invalid argument in %j', async (input, expectedText) => {
    const { callTool } = await connectAgent();

    expect(await callTool('create_task', input)).toMatchObject(buildExpectedError(expectedText));
  });

  it('does not reveal the message of an unexpected error', async () => {
    const { callTool } = await connectAgent();
    vi.spyOn(server.context.log, 'error').mockReturnValueOnce();
    vi.spyOn(server.context.realtime, 'emitToUser').mockImplementationOnce(() => {
      throw new Error('query parameters');
    });

    const { content } = await callTool('create_task', { title: 'Call' });

    expect(content).toEqual([
      { type: 'text', text: 'internal_error: internal server error. Try again later.' },
    ]);
  });
});
