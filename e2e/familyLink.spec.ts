import { bookingsApi } from '@ambufleet/core/api/bookings';
import { organisationApi } from '@ambufleet/core/api/organisation';
import { tripsApi } from '@ambufleet/core/api/trips';
import { usersApi } from '@ambufleet/core/api/users';
import type { Point } from '@ambufleet/core/geo';
import { HOUR, MINUTE } from '@ambufleet/core/time';
import type { Page } from '@playwright/test';
import { createTrackedOperator, installHighStreet, northOf } from '../backend/src/testing/tracking';
import { choosePlace, savedBooking } from './harness/bookingForm';
import { expectAccessible, fill, press, shown } from './harness/steps';
import { expect, test, useWorld } from './harness/test';

let at: (name: string) => Point;
const world = useWorld({ prepareDataDir: async (dataDir) => (at = await installHighStreet(dataDir)) });

const phoneAt = ({ lat, lon }: Point, accuracy: number) => ({ latitude: lat, longitude: lon, accuracy });

/** The page asks at once when the network returns, which spares the test a poll's wait. */
async function expectNews(family: Page, ...texts: string[]): Promise<void> {
  await family.evaluate(() => dispatchEvent(new Event('online')));
  for (const text of texts) await expect(shown(family, text)).toBeVisible();
}

test('a family follows a trip at 360 px, from sending a location to the end of the link', async ({
  open,
}) => {
  const operator = await createTrackedOperator(world(), 'Nagpur');
  const { admin, dispatcher } = operator;
  const [crew, { hospital, coordinator }] = [await operator.addCrew(), await operator.addHospital()];
  await admin.api(usersApi.update, { params: { id: crew.driver.user.id }, body: { name: 'Ramesh Meena' } });
  await operator.visit(crew, [at('g')]);
  const settings = { phone: '1412345678', publicAddress: world().url, textsLinks: true };
  await admin.api(organisationApi.update, { body: settings });

  const desk = await open(dispatcher, `bookings/new?hospitalId=${hospital.id}`);
  await fill(desk, { Phone: '9829012345', 'Patient name': 'Zubeida' });
  await press(desk, 'Ask for the caller’s location');
  await expect(shown(desk, 'No phone can open the family’s link')).toBeVisible();
  await press(desk, 'Text link');
  await expect(shown(desk, 'Sent by SMS.')).toBeVisible();
  const link = /http\S+/.exec(world().outbox.at(-1)!.text)![0];

  const family = await open(null, link, { viewport: { width: 360, height: 640 }, permissions: [] });
  const referrers = new Set<string | undefined>();
  family.on('request', (request) => referrers.add(request.headers().referer));
  await press(family, 'Send my location');
  await expect(shown(family, 'Location is blocked')).toBeVisible();
  await family.context().grantPermissions(['geolocation']);
  await family.context().setGeolocation(phoneAt(at('p'), 12));
  await press(family, 'Send my location');
  await expect(shown(family, 'Your location has been sent')).toBeVisible();
  const bytesBeforeMap = await family.evaluate(() =>
    (performance.getEntries() as PerformanceResourceTiming[]).reduce(
      (sum, { decodedBodySize = 0 }) => sum + decodedBodySize,
      0,
    ),
  );
  expect(bytesBeforeMap).toBeLessThan(100_000);

  await expect(shown(desk, 'Accurate to 12 m')).toBeVisible();
  await press(desk, 'Use as pickup');
  await choosePlace(desk, 'Drop', `${at('d').lat}, ${at('d').lon}`);
  await press(desk, 'Save booking');
  const { id, code } = await savedBooking(desk);
  const params = { id };
  await expect(shown(desk, link)).toBeVisible();
  await expectNews(family, 'We are finding your ambulance');

  await operator.drive(await dispatcher.api(bookingsApi.read, { params }), crew, 'dispatched');
  await expectNews(family, 'Test Ambulance', '6 min', crew.vehicle.regNumber, 'Driver: Ramesh');
  await expect(family.getByRole('link', { name: 'Call driver' })).toHaveAttribute(
    'href',
    `tel:${crew.driver.user.phone}`,
  );
  await expect(family.locator('body')).not.toContainText(/Zubeida|Meena/);
  await expect(family.locator('.map-mark')).toHaveCount(2);
  await expectAccessible(family);

  // They have carried the patient down the road.
  const gate = northOf(at('p'), -1000);
  await press(desk, 'Open booking');
  await expect(shown(desk, 'ETA 6 min to pickup')).toBeVisible();
  await family.context().setGeolocation(phoneAt(gate, 8));
  await press(family, 'Send my location again');
  await expect(shown(desk, 'Accurate to 8 m · 1.0 km from the pickup')).toBeVisible();
  await press(desk, 'Use as pickup');
  await expect(shown(desk, 'Ramesh Meena has been told')).toBeVisible();
  expect((await crew.driver.api(bookingsApi.read, { params })).stops[0]).toMatchObject(gate);

  world().clock.advance(3 * MINUTE);
  await expectNews(family, '9 min', 'Last seen at');
  const ward = await open(coordinator);
  await expect(ward.getByRole('region', { name: 'Arrivals' })).toContainText(
    /ETA 9 min to pickup.*old fix.*Zubeida/,
  );
  await press(ward, 'See all: Open bookings');
  await expect(ward.getByRole('button', { name: /^Zubeida.*ETA 9 min to pickup/ })).toBeVisible();
  await ward.close();

  await operator.visit(crew, [at('p')]);
  await crew.driver.api(tripsApi.verifyCode, { params, body: { code } });
  await press(family, 'हिन्दी');
  await expectNews(family, 'मंज़िल की ओर', '9 मिनट');
  await expect(family.locator('#sendLocation')).toBeHidden();
  await press(family, 'English');
  await family.context().setOffline(true);
  await expectNews(family, 'No connection', '9 min');
  await family.context().setOffline(false);

  await press(desk, 'Revoke');
  await press(desk, 'Revoke link');
  await press(desk, 'Make a new link');
  await expectNews(family, 'This link has ended');
  await expect(family.locator('.map-mark')).toHaveCount(0);
  const newLink = await shown(desk, '/t?k=').innerText();

  await crew.driver.api(tripsApi.transition, { params, body: { to: 'dropped' } });
  await family.goto(newLink);
  await expectNews(family, 'The trip is over');
  await expect(family.locator('body')).not.toContainText(crew.vehicle.regNumber);
  world().clock.advance(2 * HOUR);
  await expectNews(family, 'This link has ended');
  expect([...referrers].join()).not.toContain('k=');
});
