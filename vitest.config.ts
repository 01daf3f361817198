import { defineConfig, type ViteUserConfig } from 'vitest/config';
import { SPARE_THE_OPTIMISER } from './backend/src/testing/nodeFlags.ts';

/** These replace modules, so each needs a process of its own. */
const STANDING_IN = ['backend/src/backup/backup.test.ts', 'backend/src/workers/worker.test.ts'];

export const settings = {
  env: { TZ: 'UTC' },
  execArgv: [SPARE_THE_OPTIMISER],
  // These only catch a hang. A busy machine takes ten times as long as an idle one to start a database.
  testTimeout: 300_000,
  hookTimeout: 300_000,
  expect: { poll: { timeout: 60_000 } },
} satisfies ViteUserConfig['test'];

export const globalSetup = ['scripts/buildServer.mjs'];

export default defineConfig({
  test: {
    globalSetup,
    // A test mostly waits for its own database, so no core need be kept free.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          ...settings,
          name: 'shared',
          include: ['{packages/core/src,backend/src,integration}/**/*.test.ts'],
          exclude: STANDING_IN,
          // Loading the server takes longer than most files' tests do.
          isolate: false,
        },
      },
      { test: { ...settings, name: 'apart', include: STANDING_IN } },
    ],
  },
});
