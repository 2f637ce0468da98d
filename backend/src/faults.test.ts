/**
 * One scenario runs first: under load, one of two server processes is killed and replaced, and then
 * the database drops every connection in the middle of a job. Each test checks one consequence.
 */
import { DAY_MS, toTimestamp } from '@duebell/core';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { dropDatabase } from '../../dev/databases';
import { startAssignmentLoad } from '../../dev/testing/assignmentLoad';
import { holdUserLock, queryDatabase, runDuringOutage } from '../../dev/testing/databaseFaults';
import { createHttpClient, createUserClient } from '../../dev/testing/httpClient';
import { ServerProcess } from '../../dev/testing/ServerProcess';
import { connectSocket } from '../../dev/testing/socketClient';
import { createAcceptedAssignment, listTypes } from '../../dev/testing/spaceFixtures';
import { createTestDatabase } from '../../dev/testing/testServer';
import { systemClock } from './clock';

const USER_PAIR_COUNT = 4;
const COMPLETIONS_PER_PHASE = 30;
const JOB_FAILURE_TIMEOUT_MS = 10_000;

const databaseUrl = await createTestDatabase();
const processes: ServerProcess[] = [];
const urls: string[] = [];
let requestCount = 0;

/** Sends each request to the next running process in turn. */
const loadBalancer = {
  clock: systemClock,
  get url() {
    return urls[requestCount++ % urls.length];
  },
};

async function startProcess() {
  const server = new ServerProcess(['--import', 'tsx', 'dev/server.ts'], {
    DATABASE_URL: databaseUrl,
  });
  processes.push(server);
  await server.waitUntilListening();
  urls.push(server.url);
  return server;
}

async function killProcess(server: ServerProcess) {
  await server.sendSignal('SIGKILL');
  urls.splice(urls.indexOf(server.url), 1);
}

async function selectIds(query: string) {
  return (await queryDatabase(databaseUrl, query)).map(row => row.id).toSorted();
}

function enqueueJob(jobName: string) {
  return queryDatabase(databaseUrl, 'SELECT FROM graphile_worker.add_job($1)', [jobName]);
}

async function connectListener(server: ServerProcess) {
  const { sessionToken } = await createUserClient(server);
  const { socket, events } = await connectSocket(server, sessionToken);
  return { sessionToken, socket, events, firstSocketId: socket.id };
}

/** Makes the tasks of `userId` overdue, and resolves once the missed job waits for that user's lock. */
async function blockMissedJob(userId: string) {
  const lock = await holdUserLock(databaseUrl, userId);
  await queryDatabase(
    databaseUrl,
    `UPDATE tasks SET due_at = due_at - interval '72 hours',
      missed_deadline_at = missed_deadline_at - interval '72 hours' WHERE owner_id = $1`,
    [userId],
  );
  await enqueueJob('mark_missed_tasks');
  await lock.waitForBlockedQuery();
}

/** graphile-worker leaves a rejection unhandled when it cannot remove the interrupted job. */
function waitForJobFailure() {
  return vi.waitUntil(
    () => processes.some(server => server.output.includes('unhandled rejection')),
    JOB_FAILURE_TIMEOUT_MS,
  );
}

async function runScenario() {
  const [killedProcess, survivingProcess] = await Promise.all([startProcess(), startProcess()]);
  const listener = await connectListener(survivingProcess);
  const dueAt = toTimestamp(Date.now() + DAY_MS);
  const overdue = await createAcceptedAssignment(loadBalancer, {
    dueAt,
    localDueTime: null,
    tzMode: 'fixed',
  });
  const load = await startAssignmentLoad(loadBalancer, USER_PAIR_COUNT);
  await load.waitForCompletions(COMPLETIONS_PER_PHASE);

  await killProcess(killedProcess);
  await load.waitForCompletions(COMPLETIONS_PER_PHASE);
  const replacementProcess = await startProcess();

  await blockMissedJob(overdue.assignee.id);
  await runDuringOutage(databaseUrl, waitForJobFailure);
  await load.waitForCompletions(COMPLETIONS_PER_PHASE);
  await load.stopLoad();

  const completedTaskIds = load.completedTaskIds.toSorted();
  return { survivingProcess, replacementProcess, listener, overdue, completedTaskIds };
}

let scenario: Awaited<ReturnType<typeof runScenario>>;

beforeAll(async () => {
  scenario = await runScenario();
  return () => scenario.listener.socket.disconnect();
});

afterAll(async () => {
  await Promise.all(processes.map(server => server.sendSignal('SIGKILL')));
  await dropDatabase(databaseUrl);
});

describe('after a killed process and a database outage', () => {
  it.each(['survivingProcess', 'replacementProcess'])('%s is healthy', async processName => {
    const response = await createHttpClient(scenario[processName]).get('/health');

    expect(response.statusCode).toBe(200);
  });

  it('every acknowledged completion is stored', async () => {
    const doneTaskIds = await selectIds("SELECT id FROM tasks WHERE status = 'done'");

    expect(doneTaskIds).toEqual(scenario.completedTaskIds);
  });

  it('each completion has exactly one feed event', async () => {
    const eventTaskIds = await selectIds("SELECT task_id AS id FROM events WHERE type = 'done'");

    expect(eventTaskIds).toEqual(scenario.completedTaskIds);
  });

  it('each completion is pushed exactly once', async () => {
    // An interrupted push is due again at the next full minute.
    await queryDatabase(databaseUrl, "UPDATE pending_pushes SET next_attempt_at = 'epoch'");

    await enqueueJob('send_pending_pushes');

    await expect.poll(() => selectIds('SELECT event_id AS id FROM pending_pushes')).toEqual([]);
    const pushedTaskIds = await selectIds(
      "SELECT payload->>'taskId' AS id FROM push_outbox WHERE payload->>'type' = 'done'",
    );
    expect(pushedTaskIds).toEqual(scenario.completedTaskIds);
  });

  it('the next run finishes the work of the interrupted job', async () => {
    await enqueueJob('mark_missed_tasks');

    await expect
      .poll(async () => listTypes(await scenario.overdue.assigner.listEvents()))
      .toEqual(['missed', 'accepted', 'assigned']);
  });

  it('a socket reconnects, so that its client refetches what it missed', async () => {
    const { socket, firstSocketId } = scenario.listener;

    await expect.poll(() => socket.connected && socket.id !== firstSocketId).toBe(true);
  });

  it('a socket receives events from the other process', async () => {
    const { sessionToken, events } = scenario.listener;
    const client = createHttpClient(scenario.replacementProcess, sessionToken);

    await expect
      .poll(async () => {
        await client.patch('/account', { theme: 'dark' });
        return events.at(-1)?.name;
      })
      .toBe('task:changed');
  });
});
