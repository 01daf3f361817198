import { alertsApi } from '@ambufleet/core/api/alerts';
import { fleetApi } from '@ambufleet/core/api/fleet';
import { organisationApi } from '@ambufleet/core/api/organisation';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import type { Point } from '@ambufleet/core/geo';
import { MINUTE } from '@ambufleet/core/time';
import type { Page } from '@playwright/test';
import { createTrackedOperator, installHighStreet } from '../backend/src/testing/tracking';
import { acceptAndArrive, dropPatient, enterCode, passTime } from './harness/driver';
import { actOnBooking, expectAccessible, press, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

let at: (name: string) => Point;
const world = useWorld({ prepareDataDir: async (dataDir) => (at = await installHighStreet(dataDir)) });

const SHARING = 'Sharing your location with the control room';
const emulated = ({ lat, lon }: Point) => ({ latitude: lat, longitude: lon, accuracy: 10 });

/** Counts the tones that sound with no end set, which only the ring has. */
async function listenForRing(phone: Page) {
  await phone.evaluate(() => {
    const sounding = new Set();
    const { start, stop } = OscillatorNode.prototype;
    const note = () => (document.body.dataset.ringing = String(sounding.size > 0));
    OscillatorNode.prototype.start = function (...times) {
      sounding.add(this);
      start.apply(this, times);
      note();
    };
    OscillatorNode.prototype.stop = function (...times) {
      sounding.delete(this);
      stop.apply(this, times);
      note();
    };
  });
  return (ringing: boolean) => expect(phone.locator('body')).toHaveAttribute('data-ringing', String(ringing));
}

test('a vehicle with no tracker appears, is ranked, rings, gets an ETA and leaves a track to replay', async ({
  open,
}) => {
  const operator = await createTrackedOperator(world());
  const [tracked, crew] = [await operator.addCrew(), await operator.addCrew()];
  const { id, regNumber } = crew.vehicle;
  await operator.admin.api(vehiclesApi.update, { params: { id }, body: { gpsDeviceId: null } });
  await operator.visit(tracked, [at('d')]);
  const booking = await operator.bookTrip(at('p'), at('d'));
  const isAt = (name: string) =>
    expect.poll(async () => (await operator.listed(crew)).lastLon ?? 0).toBeCloseTo(at(name).lon, 4);

  const phone = await open(crew.driver, '', {
    viewport: PHONE,
    permissions: ['geolocation'],
    geolocation: emulated(at('g')),
  });
  async function driveTo(name: string) {
    // In the other order, the old place could be reported at the new time, and the move taken for a jump.
    await phone.context().setGeolocation(emulated(at(name)));
    await passTime(world(), phone, 3 * MINUTE);
    await isAt(name);
  }
  await expect(shown(phone, '2 things to fix').or(shown(phone, '1 thing to fix'))).toBeVisible();
  expect((await operator.listed(crew)).lastFixAt).toBeNull();
  await press(phone, 'Share my location');
  await expect(shown(phone, SHARING)).toBeVisible();
  await expect(shown(phone, 'Ready for trips')).toBeVisible();
  await isAt('g');
  const expectRinging = await listenForRing(phone);

  const desk = await open(operator.dispatcher, `bookings/${booking.id}`);
  await press(desk, 'Assign');
  const nearest = desk.getByRole('button', { name: /^Assign RJ/ }).first();
  await expect(nearest).toHaveAccessibleName(new RegExp(`^Assign ${regNumber}.* 2(\\.0)? km away.*min`));
  await nearest.click();
  await expectRinging(true);

  await desk.goto('map');
  await desk.locator('.maplibregl-map').getByRole('button', { name: regNumber }).click();
  await expect(shown(desk, /^ETA \d+ min/)).toBeVisible();

  await driveTo('p');
  await acceptAndArrive(phone);
  await expectRinging(false);
  await expect(shown(phone, SHARING)).toBeVisible();
  await enterCode(phone, booking.code);
  await driveTo('d');
  await dropPatient(phone);

  await desk.goto(`bookings/${booking.id}`);
  await expect(shown(desk, 'Record payment')).toBeVisible();
  await actOnBooking(desk, 'Replay trip');
  await expect(desk.getByRole('slider', { name: 'Position in the trip' })).toBeVisible();
  const { points } = await operator.dispatcher.api(fleetApi.track, { params: { id: booking.id } });
  const passed = ['p', 'd'].filter((name) => points.some(({ lon }) => Math.abs(lon - at(name).lon) < 1e-4));
  expect(passed).toEqual(['p', 'd']);

  await phone.goto('driver');
  await expect(shown(phone, SHARING)).toBeVisible();
  await press(phone, 'Go off duty');
  await expect(phone.getByText(SHARING)).toHaveCount(0);
});

test('a held SOS with no signal says so, offers a call, outlasts a reload and is raised once', async ({
  open,
}) => {
  const operator = await createTrackedOperator(world());
  await operator.admin.api(organisationApi.update, { body: { phone: '01412345678' } });
  const crew = await operator.addCrew();
  const phone = await open(crew.driver, '', { viewport: PHONE });

  await press(phone, 'Share my location');
  await phone.getByRole('button', { name: /^Phone check/ }).click();
  await expect(shown(phone, 'The browser has blocked location')).toBeVisible();
  await expectAccessible(phone);
  await press(phone, 'Close');

  await press(phone, 'SOS');
  await press(phone, 'Not now');
  await phone.route('**/me/sos', (route) => route.abort());
  await phone.getByRole('button', { name: 'SOS' }).hover();
  await phone.mouse.down();
  const unsent = phone
    .getByRole('alert')
    .filter({ hasText: 'has not gone yet' })
    .filter({ hasText: 'Call 112' });
  await expect(unsent.getByRole('button', { name: 'Call dispatcher' })).toBeVisible();
  await phone.mouse.up();
  await expectAccessible(phone);

  await phone.reload();
  await expect(unsent).toBeVisible();
  await phone.unroute('**/me/sos');
  await expect(shown(phone, 'It has reached the control room')).toBeVisible();
  const { items } = await operator.dispatcher.api(alertsApi.list, { query: { kind: 'sos' } });
  expect(items).toHaveLength(1);
});
