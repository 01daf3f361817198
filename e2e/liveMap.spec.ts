import { tripsApi } from '@ambufleet/core/api/trips';
import type { Point } from '@ambufleet/core/geo';
import { MINUTE } from '@ambufleet/core/time';
import { createTrackedOperator, installHighStreet, northOf } from '../backend/src/testing/tracking';
import { marker, row } from './harness/liveMap';
import { actOnBooking, expectAccessible, fill, openFromMenu, press, shown } from './harness/steps';
import { DESKTOP, expect, PHONE, test, useWorld } from './harness/test';

let at: (name: string) => Point;
const world = useWorld({ prepareDataDir: async (dataDir) => (at = await installHighStreet(dataDir)) });

test('check 8: 800 m off the route for three fixes raises an alert that is seen, heard, acknowledged and replayed', async ({
  open,
}) => {
  const operator = await createTrackedOperator(world());
  const crew = await operator.addCrew();
  const plate = crew.vehicle.regNumber;
  await operator.visit(crew, [at('p')]);
  const booking = await operator.drive(await operator.bookTrip(at('p'), at('d')), crew, 'picked_up');

  const page = await open(operator.dispatcher, 'alerts');
  await expect(shown(page, 'Nothing to acknowledge')).toBeVisible();
  await openFromMenu(page, 'Bookings');
  await page.evaluate(() => {
    OscillatorNode.prototype.start = new Proxy(OscillatorNode.prototype.start, {
      apply: (start, tone, times) =>
        Reflect.apply(start, tone, times) ?? (document.body.dataset.heard = 'yes'),
    });
  });
  await operator.visit(
    crew,
    [800, 810, 820].map((metres) => northOf(at('p'), metres)),
    { speedKmh: 42, heading: 0, ignition: true, acOn: false },
  );
  await page.getByRole('button', { name: 'New alert: Off route' }).click();
  await expect(page.locator('body')).toHaveAttribute('data-heard', 'yes');

  await expect(marker(page, `${plate}, BLS, On trip, has an alert`)).toBeVisible();
  for (const name of ['Speed: 42 km/h', 'Ignition: On', 'AC: Off'])
    await expect(page.getByRole('group', { name })).toBeVisible();
  await expect(shown(page, /^ETA \d+ min/)).toBeVisible();
  await expect(page.getByRole('button', { name: `Call ${crew.driver.user.name}` })).toBeVisible();

  await openFromMenu(page, 'Alerts');
  const alert = page.getByRole('article', { name: `Off route, ${plate}` });
  await press(alert, 'Acknowledge');
  await fill(page, { Note: 'Flyover closed' });
  await press(page.getByRole('dialog'), 'Acknowledge');
  await expect(shown(page, 'Nothing to acknowledge')).toBeVisible();
  await operator.visit(crew, [at('p'), at('p'), at('p')], { speedKmh: 10, acOn: true });
  await crew.driver.api(tripsApi.transition, { params: { id: booking.id }, body: { to: 'dropped' } });
  await press(page, 'See earlier alerts');
  await expect(alert).toContainText(/Cleared \d\d:\d\d.*Flyover closed/);
  await expectAccessible(page);

  await press(alert, `Open ${booking.number}`);
  await actOnBooking(page, 'Replay trip');
  await page.getByRole('button', { name: 'Left the route' }).click();
  const scrubber = page.getByRole('slider', { name: 'Position in the trip' });
  await expect(scrubber).toHaveAttribute('aria-valuetext', /Speed 42 km\/h, AC Off, Route Off route/);
  await scrubber.press('End');
  await expect(scrubber).toHaveAttribute('aria-valuetext', /Speed 10 km\/h, AC On, Route On route/);
});

for (const viewport of [DESKTOP, PHONE]) {
  test(`a dispatcher assigns from a pin, finds vehicles and rides out outages at ${viewport.width} px`, async ({
    open,
  }) => {
    const operator = await createTrackedOperator(world());
    const [near, far, other] = [
      await operator.addCrew(),
      await operator.addCrew(),
      await operator.addCrew('ALS'),
    ];
    await operator.send(
      operator.fixOf(near, at('g')),
      operator.fixOf(far, at('d')),
      operator.fixOf(other, northOf(at('p'), -1200)),
    );
    const booking = await operator.bookTrip(at('p'), at('s'));
    const page = await open(operator.dispatcher, 'map', { viewport, reducedMotion: 'reduce' });

    await expect(marker(page, far.vehicle.regNumber)).toBeVisible();
    await expect(shown(page, 'OpenStreetMap contributors')).toBeVisible();
    await page.getByRole('checkbox', { name: '1 ALS free' }).click();
    await expect(marker(page, far.vehicle.regNumber)).toBeHidden();
    await page.getByRole('checkbox', { name: '1 ALS free' }).click();
    await expectAccessible(page);

    await marker(page, `Booking ${booking.number}`).click();
    const candidates = page.getByRole('button', { name: /^Assign RJ/ });
    await expect(candidates.first()).toHaveAccessibleName(
      new RegExp(`${near.vehicle.regNumber}.* min by road`),
    );
    await expect(candidates).toHaveCount(3);
    await expect(candidates.last()).toHaveAccessibleName(/ALS, not BLS/);
    await candidates.first().click();
    await expect(page.getByRole('heading', { name: near.vehicle.regNumber })).toBeVisible();

    // A refresh fetches only changes, keeps the card open, and moves the view only while following.
    const still = marker(page, far.vehicle.regNumber);
    await expect(marker(page, 'Drop:')).toBeVisible();
    const changes = page.waitForResponse(/\/vehicles\?since=/);
    await operator.visit(near, [northOf(at('g'), 100)], { speedKmh: 33 });
    expect((await (await changes).json()).full).toBe(false);
    await expect(page.getByRole('group', { name: 'Speed: 33 km/h' })).toBeVisible();
    const place = await marker(page, 'Drop:').boundingBox();
    await operator.visit(near, [northOf(at('g'), 200)], { speedKmh: 34 });
    await expect(page.getByRole('group', { name: 'Speed: 34 km/h' })).toBeVisible();
    expect(await marker(page, 'Drop:').boundingBox()).toEqual(place);
    await page.getByRole('checkbox', { name: 'Follow' }).click();
    await expect.poll(() => marker(page, 'Drop:').boundingBox()).not.toEqual(place);

    await press(page, 'Close the vehicle');
    await press(page, 'Show the whole fleet');
    await page.getByRole('searchbox').fill(far.vehicle.regNumber.replaceAll(' ', '').toLowerCase());
    await expect(row(page, near.vehicle.regNumber)).toBeHidden();
    await expect(row(page, far.vehicle.regNumber)).toBeVisible();

    await page.context().setOffline(true);
    await expect(shown(page, /^Offline – last updated \d\d:\d\d$/)).toBeVisible();
    await expect(still).toBeAttached();
    world().clock.advance(6 * MINUTE);
    await world().runJobs();
    await page.context().setOffline(false);
    await expect(still).toHaveAccessibleName(/stale/);
    await expect(shown(page, 'No vehicle has reported since')).toBeVisible();
    await openFromMenu(page, 'Alerts');
    await press(page, 'Acknowledge all GPS alerts');
    await press(page.getByRole('dialog'), 'Acknowledge');
    await expect(shown(page, '3 alerts acknowledged')).toBeVisible();
  });
}

test('the list works where the map cannot draw', async ({ open }) => {
  const operator = await createTrackedOperator(world());
  const { vehicle } = await operator.addCrew();
  const page = await open(operator.dispatcher, 'alerts');
  await page.evaluate(() => void (HTMLCanvasElement.prototype.getContext = () => null));
  await openFromMenu(page, 'Live map');
  await expect(shown(page, 'The map cannot be drawn here')).toBeVisible();
  await row(page, vehicle.regNumber).click();
  await expect(page.getByRole('group', { name: 'Last fix: Never' })).toBeVisible();
});
