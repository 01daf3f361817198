import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/harness/browser';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  // A journey spends half its time waiting for a poll.
  workers: '100%',
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: { launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
