import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/core/src/**/*.test.ts', 'backend/src/**/*.test.ts', 'integration/**/*.test.ts'],
    globalSetup: ['scripts/buildServer.mjs'],
    env: { TZ: 'UTC' },
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
