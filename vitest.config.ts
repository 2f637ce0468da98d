import { defineConfig } from 'vitest/config';

const HOST_TIMEZONES = ['America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Kiritimati'];

/** The case tables run again under each of `HOST_TIMEZONES`, which must not affect a result. */
const CASE_TEST_FILES = [
  'core/src/quickAdd/parseQuickAdd.test.ts',
  'core/src/recurrence/listOccurrences.test.ts',
];

// Vitest runs every *.test.ts file. Jest runs the *.test.tsx files, which render React Native.
export default defineConfig({
  test: {
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 10 } },
    // Each backend test file opens up to 16 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // Files share loaded modules, because importing the backend takes longer than most files run.
    isolate: false,
    restoreMocks: true,
    projects: [
      { extends: true, test: { name: 'all', include: ['{core,backend,frontend}/**/*.test.ts'] } },
      ...HOST_TIMEZONES.map(TZ => ({
        extends: true as const,
        test: { name: TZ, include: CASE_TEST_FILES, env: { TZ } },
      })),
    ],
  },
});
