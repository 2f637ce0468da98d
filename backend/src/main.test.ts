/** Tests of the production bundle. None of its requests makes it call Apple or Google. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { holdLock, holdUserLock } from '../../dev/testing/databaseFaults';
import { createHttpClient, createUserClient } from '../../dev/testing/httpClient';
import { PRODUCTION_ENVIRONMENT } from '../../dev/testing/productionEnvironment';
import { ServerProcess } from '../../dev/testing/ServerProcess';
import { setUpTestServer } from '../../dev/testing/setUpTestServer';
import { buildCreateMutation } from '../../dev/testing/taskFixtures';

const BUNDLE_PATH = 'backend/dist/main.js';

/** Shares its database with the production processes, and opens the sessions that they refuse to. */
const testServer = await setUpTestServer();
const { databaseUrl, context } = testServer;

beforeAll(() => {
  execFileSync(process.execPath, ['backend/build.js'], { stdio: 'pipe' });
});

function spawnBundle(environment: NodeJS.ProcessEnv = {}) {
  return new ServerProcess([BUNDLE_PATH], {
    ...PRODUCTION_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    LOG_LEVEL: 'debug',
    ...environment,
  });
}

async function createProductionClient(server: ServerProcess) {
  const { sessionToken, user } = await createUserClient(testServer);
  return { ...createHttpClient(server, sessionToken), sessionToken, user };
}

describe('the production bundle', () => {
  it('contains no file from dev/', () => {
    const { sources } = JSON.parse(readFileSync(`${BUNDLE_PATH}.map`, 'utf8'));

    expect(sources.filter(path => path.includes('/dev/'))).toEqual([]);
  });
});

describe('start-up', () => {
  it('fails with one line that names a missing variable', async () => {
    const server = spawnBundle({ APPLE_TEAM_ID: undefined });

    expect(await server.exitCode).toBe(1);
    expect(server.output).toBe('invalid configuration: APPLE_TEAM_ID: is required\n');
  });

  it('fails with one line that names DATABASE_URL when it cannot connect', async () => {
    const server = spawnBundle({
      DATABASE_URL: databaseUrl.replace('duebell_test', 'duebell_absent'),
    });

    expect(await server.exitCode).toBe(1);
    expect(server.output).toMatch(/^cannot connect to DATABASE_URL .+\n$/);
  });

  it("fails when the worker's first query loses its connection", async () => {
    const lock = await holdLock(databaseUrl, 'LOCK graphile_worker._private_tasks IN SHARE MODE');
    const server = spawnBundle();
    onTestFinished(() => server.sendSignal('SIGKILL'));

    await context.pool.query('SELECT pg_terminate_backend($1)', [await lock.waitForBlockedQuery()]);
    await lock.releaseLock();

    expect(await server.exitCode).toBe(1);
  });
});

describe('the running server', () => {
  let server: ServerProcess;

  beforeAll(async () => {
    server = spawnBundle();
    await server.waitUntilListening();
    return () => server.sendSignal('SIGKILL');
  });

  it.each(['apple', 'google'])('answers test:alice for %s with 401', async provider => {
    const request = { provider, identityToken: 'test:alice', timezone: 'UTC' };

    const response = await createHttpClient(server).post('/auth/session', request);

    expect(response.statusCode).toBe(401);
  });

  it('logs a request without its token or query string', async () => {
    const client = await createProductionClient(server);

    await client.get('/account?text=diagnosis');

    await server.waitForOutput(/"url":"\/account"/);
    expect(server.output).not.toMatch(new RegExp(`diagnosis|${client.sessionToken}`));
  });

  it('logs a failed query without its parameters', async () => {
    const client = await createProductionClient(server);
    await context.pool.query("ALTER TABLE tasks ADD CHECK (title <> 'Call the clinic')");
    const mutations = [buildCreateMutation({ title: 'Call the clinic' })];

    await client.post('/sync', { cursor: 0, mutations });

    await server.waitForOutput(/request failed/);
    expect(server.output).not.toContain('clinic');
  });
});

describe('SIGTERM', () => {
  it('lets a running request finish, and then exits with 0', async () => {
    const server = spawnBundle();
    onTestFinished(() => server.sendSignal('SIGKILL'));
    await server.waitUntilListening();
    const client = await createProductionClient(server);
    const lock = await holdUserLock(databaseUrl, client.user.id);
    const response = client.patch('/account', { theme: 'dark' });
    await lock.waitForBlockedQuery();

    const exitCode = server.sendSignal('SIGTERM');
    await expect
      .poll(() => client.get('/health').catch(error => error.cause.code))
      .toBe('ECONNREFUSED');
    await lock.releaseLock();

    expect((await response).statusCode).toBe(200);
    expect(await exitCode).toBe(0);
  });
});
