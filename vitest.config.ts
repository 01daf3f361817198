import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/core/src/**/*.test.ts', 'backend/src/**/*.test.ts', 'integration/**/*.test.ts'],
    globalSetup: ['scripts/buildServer.mjs'],
    env: { TZ: 'UTC' },
    // These only catch a hang. A busy machine takes ten times as long as an idle one to start a database.
    testTimeout: 300_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 60_000 } },
    // A test mostly waits for its own database, so no core need be kept free.
    maxWorkers: '100%',
  },
});
