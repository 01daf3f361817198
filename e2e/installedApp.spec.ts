import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import type { Page } from '@playwright/test';
import { webBuildDir } from '../backend/src/paths';
import { createOperator } from '../backend/src/testing/operator';
import { writeServiceWorker } from '../scripts/serviceWorker.mjs';
import { acceptAndArrive, completeTrip, dropPatient, enterCode, recordPayment } from './harness/driver';
import { openFromMenu, press, shown, signInByCode } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

/** A copy of the build, which these tests upgrade under the running server. */
const webDir = path.join(tmpdir(), `ambufleet-web-${process.pid}`);
test.beforeAll(() =>
  fs.cpSync(webBuildDir, webDir, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) }),
);
test.afterAll(() => fs.rmSync(webDir, { recursive: true }));

const world = useWorld({ webDir });
const INSTALLED = { viewport: PHONE, serviceWorkers: 'allow' } as const;

/** As a release does, this gives every script a new name and leaves none of the old. */
function upgradeServer(release: string): void {
  const scripts = path.join(webDir, '_expo/static/js/web');
  const rename = (text: string) => text.replace(/(-[\da-f]{32})[\w-]*\.js/g, `$1-${release}.js`);
  const files = fs.readdirSync(scripts).map((name) => path.join(scripts, name));
  for (const file of [...files, path.join(webDir, 'index.html')]) {
    const text = fs.readFileSync(file, 'utf8');
    fs.rmSync(file);
    fs.writeFileSync(rename(file), rename(text));
  }
}

function expectRelease(page: Page, release: string, count = 1): Promise<void> {
  return expect(page.locator(`script[src*="/index-"][src$="-${release}.js"]`)).toHaveCount(count);
}

/** Leaves the browser with only what the service worker keeps. */
async function loseNetwork(phone: Page): Promise<void> {
  await expect.poll(() => phone.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
  await (await phone.context().newCDPSession(phone)).send('Network.clearBrowserCache');
  await phone.context().setOffline(true);
}

test('the installed app reloads with no network in the middle of a trip, and finishes it', async ({
  open,
}) => {
  const operator = await createOperator(world());
  const crew = await operator.addCrew();
  const booking = await operator.drive(await operator.book(), crew, 'dispatched');
  const phone = await open(crew.driver, '', INSTALLED);
  await acceptAndArrive(phone);
  await enterCode(phone, booking.code);
  await shown(phone, 'Picked Up').waitFor();

  const browser = await phone.context().newCDPSession(phone);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await loseNetwork(phone);
  await phone.reload();
  await expect(shown(phone, 'Offline – last updated')).toBeVisible();
  await dropPatient(phone);
  await shown(phone, '1 action not sent yet').waitFor();
  // As from the icon on the home screen.
  await phone.goto('/app/');
  await shown(phone, booking.number + ' · Test Patient').click();
  await recordPayment(phone);
  await completeTrip(phone);
  await expect(shown(phone, '3 actions not sent yet')).toBeVisible();

  await phone.context().setOffline(false);
  await expect
    .poll(() => operator.dispatcher.api(bookingsApi.read, { params: { id: booking.id } }))
    .toMatchObject({ status: 'completed', paid: 130_000 });

  const { kept, fetched } = await phone.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return {
      kept: requests.flat().map(({ url }) => new URL(url).pathname),
      fetched: performance.getEntriesByType('resource').map(({ name }) => name),
    };
  });
  expect(kept).toContain('/app/index.html');
  expect(kept.filter((file) => !file.startsWith('/app/'))).toEqual([]);
  const isMapCode = (file: string) => /\.m?js\b/.test(file) && /engine|LiveMap|maplibre/.test(file);
  expect([...kept, ...fetched].filter(isMapCode)).toEqual([]);
});

test('after an upgrade, a driver’s old version works whole until they take the new one', async ({ open }) => {
  const crew = await (await createOperator(world())).addCrew();
  const phone = await open(crew.driver, '', INSTALLED);
  await loseNetwork(phone);
  upgradeServer('second');
  await writeServiceWorker(webDir);
  await phone.context().setOffline(false);
  await expect(shown(phone, 'A new version of the app is ready.')).toBeVisible();

  await phone.reload();
  await openFromMenu(phone, 'Profile');
  await expect(shown(phone, 'Sign out')).toBeVisible();
  await expectRelease(phone, 'second', 0);

  await loseNetwork(phone);
  await openFromMenu(phone, 'Trips');
  await press(phone, 'Update now');
  await expectRelease(phone, 'second');
  await expect(shown(phone, 'No trip assigned')).toBeVisible();
  await expect(phone.getByText('A new version')).toHaveCount(0);
});

test('after an upgrade, a desk’s page that lacks a screen’s code opens it in the new version', async ({
  open,
}) => {
  const { dispatcher } = await createOperator(world());
  const desk = await open(null, 'bookings', { serviceWorkers: 'allow' });
  await shown(desk, 'Mobile number').waitFor();
  upgradeServer('third');
  await signInByCode(desk, world(), dispatcher.user.phone);
  await expectRelease(desk, 'third');
  await expect(desk.getByRole('heading', { name: 'Bookings', exact: true })).toBeVisible();
  expect(await desk.evaluate(() => navigator.serviceWorker.getRegistrations())).toEqual([]);
});
