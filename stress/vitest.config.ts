import { defineConfig } from 'vitest/config';
import { globalSetup, settings } from '../vitest.config.ts';

export default defineConfig(({ mode }) => ({
  test: {
    ...settings,
    globalSetup,
    execArgv: mode === 'short' ? settings.execArgv : [],
    include: ['stress/*.stress.ts'],
    env: { ...settings.env, STRESS_SHORT: mode === 'short' ? 'yes' : '' },
    reporters: ['verbose'],
    fileParallelism: false,
    testTimeout: (mode === 'short' ? 10 : 40) * 60_000,
    hookTimeout: 10 * 60_000,
  },
}));
