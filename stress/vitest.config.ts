import { defineConfig } from 'vitest/config';
import base from '../vitest.config.ts';

export default defineConfig(({ mode }) => ({
  test: {
    ...base.test,
    include: ['stress/*.stress.ts'],
    env: { ...base.test?.env, STRESS_SHORT: mode === 'short' ? 'yes' : '' },
    reporters: ['verbose'],
    fileParallelism: false,
    testTimeout: (mode === 'short' ? 10 : 40) * 60_000,
    hookTimeout: 10 * 60_000,
  },
}));
