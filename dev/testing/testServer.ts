import { randomUUID } from 'node:crypto';

import { buildApp, type AppDependencies } from '../../backend/src/app';
import { createDevDependencies } from '../backendDependencies';
import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from '../databases';
import { FakeClock } from '../FakeClock';
import { TEST_NOW, TEST_TIMEZONE } from './taskFixtures';

export async function createTestDatabase() {
  const databaseUrl = getSiblingDatabaseUrl(`duebell_test_${randomUUID().replaceAll('-', '')}`);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

/**
 * Starts the real backend on a free port, with a fake clock and without the worker: tests call
 * jobs with `context`. It gets its own database unless `overrides.databaseUrl` names one.
 */
export async function startTestServer(overrides: Partial<AppDependencies> = {}) {
  const databaseUrl = overrides.databaseUrl ?? (await createTestDatabase());
  const clock = new FakeClock(TEST_NOW, TEST_TIMEZONE);
  const { app, context } = await buildApp({
    ...createDevDependencies(databaseUrl),
    clock,
    logLevel: 'error',
    ...overrides,
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  async function stopServer() {
    await app.close();
    if (overrides.databaseUrl === undefined) {
      await dropDatabase(databaseUrl);
    }
  }
  return { url, databaseUrl, app, context, clock, stopServer };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
