import { setFlagsFromString } from 'node:v8';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { SPARE_THE_OPTIMISER } from '../../backend/src/testing/nodeFlags';
import { startWorld, type World, type WorldOptions } from '../../backend/src/testing/world';
import { DESKTOP, signedInState, type Visitor } from './browser';

export { expect };
export { DESKTOP, PHONE, TABLET } from './browser';

/** The browser logs a refused call, a missing script or a lost network by itself, and tests cause each on purpose. */
const EXPECTED_NOISE =
  /^Failed to load resource: (net::ERR_|the server responded with a status of (4\d\d|503))|^Refused to execute script .*'application\/json'/;

setFlagsFromString(SPARE_THE_OPTIMISER);

let current: World | undefined;

/** Gives the file a real server of its own. Call the result, inside a test or a later hook, to get it. */
export function useWorld(options?: WorldOptions): () => World {
  test.beforeAll(async () => {
    current = await startWorld(options);
  });
  test.afterAll(async () => {
    await current?.close();
    current = undefined;
  });
  return () => current ?? fail('The server has not started.');
}

function fail(message: string): never {
  throw new Error(message);
}

/**
 * Opens `/app/PATH`, or a whole URL, in a new browser profile: as the visitor, or signed out for null. The window
 * is DESKTOP unless `viewport` says otherwise.
 */
export type Open = (visitor: Visitor | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;

export const test = base.extend<{ open: Open }>({
  async open({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];

    await provide(async (visitor, path = '', options = {}) => {
      const url = URL.canParse(path)
        ? new URL(path)
        : new URL(`${current?.url ?? fail('Call useWorld() first.')}/app/${path}`);
      const context = await browser.newContext({
        viewport: DESKTOP,
        baseURL: `${url.origin}/app/`,
        // Far from India, so that a screen which uses the device's zone shows it.
        timezoneId: 'America/Los_Angeles',
        locale: 'en-IN',
        // A worker would answer in place of a test's own routes. installedApp.spec.ts allows it.
        serviceWorkers: 'block',
        storageState: visitor ? await signedInState(url.origin, visitor) : undefined,
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (fault) => faults.push(fault.error().stack ?? fault.error().message));
      context.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_NOISE.test(message.text())) faults.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(url.href);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'errors in the console').toEqual([]);
  },
});
