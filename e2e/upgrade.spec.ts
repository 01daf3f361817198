import { bookingsApi } from '@ambufleet/core/api/bookings';
import { MINUTE } from '@ambufleet/core/time';
import { carryOn, unpackFirstRelease } from '../integration/format1/stored';
import { savedBooking } from './harness/bookingForm';
import { press, shown } from './harness/steps';
import { expect, PHONE, test } from './harness/test';

let stored, site;
test.beforeAll(async () => {
  stored = await unpackFirstRelease();
  site = await carryOn({ dataDir: stored.dataDir }, stored.facts);
  site.clock.advance(5 * MINUTE);
});
test.afterAll(async () => {
  await site?.close();
  await stored.remove();
});

/** Today's app, in a browser that holds what the first release's app left there. */
async function reopen(open, kept, address) {
  const localStorage = Object.entries(kept).map(([name, value]) => ({ name, value }));
  const storageState = { cookies: [], origins: [{ origin: site.url, localStorage }] };
  const page = await open(null, `${site.url}/health`, { viewport: PHONE, storageState });
  await page.clock.setSystemTime(site.clock.now());
  await page.goto(`${site.url}/app/${address}`);
  return page;
}

const read = (id) => site.dispatcher.api(bookingsApi.read, { params: { id } });

test("the first release's draft comes back, and saves", async ({ open }) => {
  const page = await reopen(open, stored.facts.desk, 'bookings/new');
  await press(page, /^Resume Kamla Devi/);
  await expect(page.getByLabel('Patient name').filter({ visible: true })).toHaveValue('Kamla Devi');
  await press(page, 'Save booking');
  expect(await read((await savedBooking(page)).id)).toMatchObject({
    patientName: 'Kamla Devi',
    patientPhone: '+919829012345',
    source: 'road',
    stops: [{ directions: 'Behind the temple' }, { address: expect.stringContaining('General Hospital') }],
  });
});

test("the first release's save whose answer was lost stays one booking", async ({ open }) => {
  const page = await reopen(open, stored.facts.deskWithLostAnswer, 'bookings/new');
  await press(page, /^Resume Mohan Lal/);
  await expect(page.getByLabel('Patient name').filter({ visible: true })).toHaveValue('Mohan Lal');
  await press(page, /^Save (booking|changes)/);
  const { id } = await savedBooking(page);
  const { items } = await site.dispatcher.api(bookingsApi.list, { query: { q: 'Mohan' } });
  expect(items).toMatchObject([{ id, number: 'B-000014' }]);
});

test("the first release's unsent drop and cash are sent when the app opens", async ({ open }) => {
  const { id } = stored.facts.trips.Queued;
  const page = await reopen(open, stored.facts.phone, '');
  await expect.poll(() => read(id)).toMatchObject({ status: 'completed', paid: 130_000 });
  await expect(shown(page, 'No trip assigned')).toBeVisible();
});
