import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { getSiblingDatabaseUrl } from '../dev/databases';

// These differ from the ports of `npm run dev`, so that both can run at once.
const SERVER_PORT = Number(process.env.E2E_PORT ?? 3100);
const PREVIEW_PORT = SERVER_PORT + 1;

const env = {
  PORT: String(SERVER_PORT),
  DATABASE_URL: getSiblingDatabaseUrl(`duebell_e2e_${SERVER_PORT}`),
  PREVIEW_CACHE_DIRECTORY: `../../node_modules/.vite-e2e-${SERVER_PORT}`,
};

function findChromiumPath() {
  const path =
    process.env.CHROMIUM_PATH ??
    execSync(
      'command -v chromium || command -v chromium-browser || command -v google-chrome || true',
    )
      .toString()
      .trim();
  if (path === '') {
    throw new Error('chromium is not on PATH and CHROMIUM_PATH is not set');
  }
  return path;
}

export default defineConfig({
  outputDir: `../test-results/${SERVER_PORT}`,
  reporter: 'list',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  metadata: { databaseUrl: env.DATABASE_URL },
  globalTeardown: './dropDatabase.ts',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    viewport: { width: 900, height: 900 },
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--disable-gpu', '--disable-quic', '--disable-sync'],
    },
  },
  webServer: [
    { command: 'npm run dev:server', cwd: '..', port: SERVER_PORT, env },
    {
      command: `npm run dev:preview -- --port ${PREVIEW_PORT}`,
      cwd: '..',
      port: PREVIEW_PORT,
      env,
    },
  ],
});
