import { afterAll, beforeEach } from 'vitest';

import type { AppDependencies } from '../../backend/src/app';
import { TEST_NOW } from './taskFixtures';
import { startTestServer } from './testServer';

/** Starts one backend for a Vitest file, and resets its clock before each test. */
export async function setUpTestServer(overrides: Partial<AppDependencies> = {}) {
  const server = await startTestServer(overrides);
  beforeEach(() => server.clock.advanceTo(TEST_NOW));
  afterAll(server.stopServer);
  return server;
}
