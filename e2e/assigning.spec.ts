import { readFile } from 'node:fs/promises';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { mishapsApi } from '@ambufleet/core/api/mishaps';
import { tripsApi } from '@ambufleet/core/api/trips';
import { usersApi } from '@ambufleet/core/api/users';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import type { Point } from '@ambufleet/core/geo';
import { MINUTE } from '@ambufleet/core/time';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { createTrackedOperator, installHighStreet } from '../backend/src/testing/tracking';
import { marker, row } from './harness/liveMap';
import { actOnBooking, expectAccessible, openFromMenu, press, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

let at: (name: string) => Point;
const world = useWorld({ prepareDataDir: async (dataDir) => (at = await installHighStreet(dataDir)) });

const card = (page: Page, name: string) => page.getByRole('heading', { name });

test('a double-click assigns nothing, a slip is undone, and cards close only when asked', async ({
  open,
}) => {
  const operator = await createTrackedOperator(world());
  const [near, far] = [await operator.addCrew(), await operator.addCrew()];
  for (let spare = 10; spare < 40; spare++)
    await operator.admin.api(vehiclesApi.create, { body: { regNumber: `RJ 14 SP 00${spare}`, type: 'PTS' } });
  await operator.send(operator.fixOf(near, at('g')), operator.fixOf(far, at('d')));
  const booking = await operator.bookTrip(at('p'), at('s'));
  const page = await open(operator.dispatcher, 'alerts', { reducedMotion: 'reduce' });
  await openFromMenu(page, 'Live map');

  // The second click comes the moment that there is a vehicle to hit.
  await page.evaluate(() =>
    new MutationObserver((_, observer) => {
      const candidate = document.querySelector<HTMLElement>('[aria-label^="Assign RJ"]');
      candidate?.click();
      if (candidate) observer.disconnect();
    }).observe(document.body, { childList: true, subtree: true }),
  );
  await row(page, booking.number).dblclick();
  await press(page, new RegExp(`^Assign ${far.vehicle.regNumber}`));
  await expect(card(page, far.vehicle.regNumber)).toBeVisible();
  await page.context().setOffline(true);
  await press(page, 'Undo');
  await expect(shown(page, `may still have ${booking.number}. Its driver is on`)).toBeVisible();
  await page.context().setOffline(false);
  await press(page, 'Undo again');
  await press(page, new RegExp(`^Assign ${near.vehicle.regNumber}.*Quickest`));
  await expect(card(page, near.vehicle.regNumber)).toBeVisible();
  const { items } = await operator.dispatcher.api(bookingsApi.audit, { params: booking });
  expect(items.map(({ action }) => action)).toEqual(['created', 'assigned', 'assignment_undone', 'assigned']);
  await expect(
    shown(await open(far.driver, '', { viewport: PHONE }), 'Sent to you by mistake'),
  ).toBeVisible();

  await page.goBack();
  await page.getByRole('searchbox').fill('098000 00001');
  await expect(row(page, far.vehicle.regNumber)).toBeHidden();
  await row(page, near.vehicle.regNumber).click();
  await press(page, 'Show the whole fleet');
  const call = await operator.book({ patientPhone: '9800000002', stops: booking.stops });
  await expect(marker(page, `Booking ${call.number}`)).toBeVisible();
  await page.mouse.dblclick(1100, 150);
  await operator.visit(near, [at('g')], { speedKmh: 21 });
  await expect(page.getByRole('group', { name: 'Speed: 21 km/h' })).toBeVisible();
  await page.mouse.click(1200, 150);
  await page.getByRole('searchbox').clear();

  await row(page, far.vehicle.regNumber).click();
  await expect(marker(page, far.vehicle.regNumber)).toBeVisible();
  await operator.admin.send('DELETE', `/vehicles/${far.vehicle.id}`);
  await expect(shown(page, 'no longer in the fleet')).toBeVisible();
  await expect(marker(page, far.vehicle.regNumber)).toBeHidden();
  await press(page, 'Close the vehicle');

  const spare = row(page, 'RJ 14 SP 0033');
  await row(page, near.vehicle.regNumber).hover();
  await page.mouse.wheel(0, 5000);
  await expect(row(page, 'RJ 14 SP 0039')).toBeInViewport({ ratio: 0.9 });
  await spare.hover();
  const place = await spare.boundingBox();
  await spare.click();
  await press(page, 'Close the vehicle');
  await expect.poll(() => spare.boundingBox()).toEqual(place);
  await page.goBack();
  await expect(page).toHaveURL(/alerts/);
});

test('a replay and its log keep each crew to its own part, and a silence as a gap', async ({ open }) => {
  const operator = await createTrackedOperator(world());
  const [first, relief] = [await operator.addCrew(), await operator.addCrew()];
  await operator.admin.api(usersApi.update, { params: relief.driver.user, body: { name: '=SUM(A1)' } });
  const along = (...kms: number[]) =>
    kms.map((km) => ({ ...at('p'), lon: at('p').lon + ((at('d').lon - at('p').lon) * km) / 3 }));
  const params = await operator.drive(await operator.bookTrip(at('p'), at('d')), first, 'picked_up');
  await operator.visit(first, along(0, 0.2, 0.4), { speedKmh: 50, acOn: false });
  world().clock.advance(9 * MINUTE);
  await world().runJobs();
  await operator.visit(first, along(1.4, 1.5), { speedKmh: 20, acOn: true });
  await operator.dispatcher.api(tripsApi.changeCrew, {
    params,
    body: { vehicleId: relief.vehicle.id, reason: 'Breakdown' },
  });
  await operator.visit(relief, along(2.4, 2.1, 1.8, 1.5), { speedKmh: 40, acOn: false });
  await relief.driver.api(mishapsApi.takeOver, { params, body: {} });
  await operator.visit(relief, along(2, 2.5, 3), { speedKmh: 30, acOn: true });
  await relief.driver.api(tripsApi.transition, { params, body: { to: 'dropped' } });
  const plates = [first, relief].map(({ vehicle }) => vehicle.regNumber);

  const page = await open(operator.dispatcher, `bookings/${params.id}`, { viewport: PHONE });
  await actOnBooking(page, 'Replay trip');
  await expect(page.getByRole('list', { name: 'Crews' }).getByRole('listitem')).toHaveText([
    new RegExp(`${plates[0]}.*1.5 km driven, counting 1.0 km without GPS`),
    new RegExp(`${plates[1]}.*2.4 km driven$`),
  ]);
  await expect(page.getByRole('button', { name: /^AC off/ })).toHaveCount(1);
  const scrubber = page.getByRole('slider');
  await press(page, /^No GPS for 9 min/);
  await expect(scrubber).toHaveAttribute('aria-valuetext', /Speed No GPS, AC Unknown/);
  await expect(marker(page, plates[0]!)).toHaveAccessibleName(/stale/);
  await scrubber.press('End');
  await expect(marker(page, plates[1]!)).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await press(page, 'Export log');
  const csv = await readFile(await (await download).path(), 'utf8');
  const lines = Papa.parse<Record<string, string>>(csv, { header: true }).data;
  const column = (entry: string, name: string) =>
    lines.filter(({ Entry }) => Entry === entry).map((line) => line[name]);
  expect(column('Fix', 'Vehicle')).toEqual([...Array(5).fill(plates[0]), ...Array(7).fill(plates[1])]);
  expect(
    column('Fix', 'Patient aboard')
      .map((aboard) => (aboard ? 'y' : '-'))
      .join(''),
  ).toBe('yyyyy----yyy');
  expect(column('Gap', 'Details')).toEqual([expect.stringContaining('No GPS for 9 min')]);
  expect(column('Alert', 'Details')).toContainEqual(expect.stringContaining('No GPS signal, until'));
  expect(column('Total', 'Driven (km)')).toEqual(['1.5', '2.4']);
  expect(column('Total', 'Driver')[1]).toBe("'=SUM(A1)");
  expect(csv).not.toMatch(/Test Patient|9800000001|Breakdown/);
  expect((await operator.admin.api(bookingsApi.audit, { params })).items.at(-1)).toMatchObject({
    action: 'trip_log_exported',
    actorId: operator.dispatcher.user.id,
  });
});
