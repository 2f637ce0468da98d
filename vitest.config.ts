import { defineConfig } from 'vitest/config';

// Vitest runs every *.test.ts file. Jest runs the *.test.tsx files, which render React Native.
export default defineConfig({
  test: {
    include: [
      '{core,backend,frontend}/src/**/*.test.ts',
      'frontend/scripts/*.test.ts',
      'dev/**/*.test.ts',
    ],
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 10 } },
    // Each backend test file opens up to 16 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
  },
});
