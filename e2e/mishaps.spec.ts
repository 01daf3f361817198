import { bookingsApi } from '@ambufleet/core/api/bookings';
import { savedPlacesApi } from '@ambufleet/core/api/places';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import { CODE_TRIES } from '@ambufleet/core/bookingStatus';
import type { Point } from '@ambufleet/core/geo';
import { formatPhone } from '@ambufleet/core/phone';
import { MINUTE } from '@ambufleet/core/time';
import type { Page } from '@playwright/test';
import { createTrackedOperator, installHighStreet } from '../backend/src/testing/tracking';
import { dropPatient, printed, recordPayment } from './harness/driver';
import { actOnBooking, expectAccessible, fill, press, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

let at: (name: string) => Point;
const world = useWorld({ prepareDataDir: async (dataDir) => (at = await installHighStreet(dataDir)) });

const isServerCall = ({ pathname }: URL) => !pathname.startsWith('/app');

async function choosePlace(desk: Page, label: string, name: string) {
  await fill(desk, { [label]: name });
  await desk.getByRole('option', { name }).first().click();
}

/** A patient on the way from `p` to `d`, and a saved place at `s`. */
async function startTrip() {
  const operator = await createTrackedOperator(world(), 'Nagpur');
  const crew = await operator.addCrew();
  const saved = { name: 'Shalby', area: 'South Road', ...at('s') };
  await operator.dispatcher.api(savedPlacesApi.create, { body: saved });
  const booking = await operator.drive(await operator.bookTrip(at('p'), at('d')), crew, 'picked_up');
  return { operator, crew, booking };
}

test('a breakdown: the relief is led to the patient, and the desk and both drivers know it', async ({
  open,
}) => {
  const { operator, crew, booking } = await startTrip();
  const relief = await operator.addCrew('ALS');
  const [broken, sent] = [crew.vehicle.regNumber, relief.vehicle.regNumber];
  const roadside = { lat: at('p').lat, lon: (at('p').lon + at('d').lon) / 2 };
  await operator.visit(crew, [roadside]);
  await operator.visit(relief, [at('g')]);
  const stranded = await open(crew.driver, '', { viewport: PHONE });
  const phone = await open(relief.driver, '', { viewport: PHONE });
  const desk = await open(operator.dispatcher, `bookings/${booking.id}`);

  await actOnBooking(desk, 'Change crew');
  await expect(shown(desk, `The patient is in ${broken}`)).toBeVisible();
  await expect(desk.getByRole('switch', { name: `Take ${broken} off the road` })).toBeChecked();
  await fill(desk, { 'Reason for the change': 'Clutch failed' });
  await expectAccessible(desk);
  await press(desk, new RegExp(`^Assign ${sent}.*ALS, not BLS`));
  await expect(shown(desk, `The patient is waiting in ${broken}`)).toBeVisible();
  await expect(shown(stranded, `${sent} is coming for the patient`)).toBeVisible();
  await expect(shown(phone, `New trip ${booking.number}`)).toBeVisible();
  await expect(shown(phone, formatPhone(crew.driver.user.phone))).toBeVisible();

  world().clock.advance(2 * MINUTE);
  await world().runJobs();
  await desk.reload();
  await expect(desk.getByRole('button', { name: 'Call driver' })).toBeVisible();
  const map = await open(operator.dispatcher, `map?vehicleId=${relief.vehicle.id}`);
  await expect(shown(map, 'Next: handover')).toBeVisible();
  await expect(shown(map, /\b3\.5 km/)).toBeVisible();

  await press(phone, 'Accept');
  await phone.evaluate(() => {
    window.open = (url) => ((document.body.dataset.opened = decodeURIComponent(String(url))), null);
  });
  const navigatesTo = async ({ lat }: Point, { lon }: Point) => {
    await press(phone, 'Navigate');
    const [, toLat, toLon] = /=([\d.]+),([\d.]+)/.exec(
      (await phone.locator('body').getAttribute('data-opened'))!,
    )!;
    expect(Math.hypot(+toLat! - lat, +toLon! - lon)).toBeLessThan(1e-4);
  };
  await navigatesTo(roadside, roadside);
  await press(desk, 'Set handover place');
  await choosePlace(desk, 'Handover place', 'Shalby');
  await fill(desk, { 'Directions (optional)': 'Under the flyover' });
  await press(desk, 'Save');
  await expect(shown(phone, 'Under the flyover')).toBeVisible();
  await navigatesTo(at('s'), at('s'));
  await expectAccessible(phone);

  await phone.route(isServerCall, (route) => route.abort());
  await press(phone, 'Patient on board');
  await press(phone, 'Yes, on board');
  await dropPatient(phone);
  await recordPayment(phone);
  await phone.unrouteAll();
  await press(desk, /receipt$/);
  await expect(printed(desk)).toContainText(`${sent} (ALS, charged as BLS)`);
  await expect(printed(desk)).toContainText(/Total\s*₹1,000/);
  await expect(shown(desk, 'Patient handed over')).toBeVisible();

  await map.goto(`map?vehicleId=${crew.vehicle.id}`);
  await press(map, 'Put back on the road');
  await expect(shown(map, `${broken} is back on the road`)).toBeVisible();
});

test('a relief declines, and the first driver carries on in a spare', async ({ open }) => {
  const { operator, crew, booking } = await startTrip();
  const relief = await operator.addCrew();
  const spare = await operator.admin.api(vehiclesApi.create, {
    body: { regNumber: 'RJ 14 SP 0001', type: 'BLS' },
  });
  const body = { vehicleId: relief.vehicle.id, reason: 'Clutch failed' };
  await operator.dispatcher.send('POST', `/bookings/${booking.id}/change-crew`, body);
  const phone = await open(relief.driver, '', { viewport: PHONE });
  const stranded = await open(crew.driver, '', { viewport: PHONE });
  const desk = await open(operator.dispatcher, `bookings/${booking.id}`);

  await press(phone, 'Decline');
  await press(phone, 'Too far away');
  await expect(shown(phone, 'You declined')).toBeVisible();
  await expect(shown(desk, 'the relief has declined')).toBeVisible();

  await actOnBooking(desk, 'Change crew');
  await fill(desk, { 'Reason for the change': 'Relief declined' });
  await expect(shown(desk, `${crew.driver.user.name} carries on in a spare`)).toBeVisible();
  await press(desk, `Use spare ${spare.regNumber}`);
  await expect(shown(phone, 'No trip assigned')).toBeVisible();
  await expect(
    shown(stranded, `Move the patient from ${crew.vehicle.regNumber} to ${spare.regNumber}`),
  ).toBeVisible();
});

test('a diversion shows its fare first, and the driver and the receipt agree with it', async ({ open }) => {
  const { operator, crew, booking } = await startTrip();
  const phone = await open(crew.driver, '', { viewport: PHONE });
  const desk = await open(operator.dispatcher, `bookings/${booking.id}`);
  const fare = desk.getByRole('status', { name: 'Fare after the change' });

  await actOnBooking(desk, 'Change drop');
  await choosePlace(desk, 'New drop', 'Shalby');
  await fill(desk, { Reason: 'No bed' });
  await expect(shown(desk, 'has no recent GPS position')).toBeVisible();
  await press(desk.getByRole('dialog'), 'Change drop');
  await expect(shown(desk, 'Say where the vehicle turned')).toBeVisible();
  await desk.getByRole('radio', { name: 'At the old drop' }).click();
  await expect(fare).toContainText('3 km to the turn, then 5 km');
  await expectAccessible(desk);
  await press(desk.getByRole('dialog'), 'Change drop');
  await expect(shown(phone, 'The drop has changed')).toBeVisible();
  await expect(shown(phone, /Shalby/)).toBeVisible();

  await operator.visit(crew, [at('s')]);
  await actOnBooking(desk, 'Change drop');
  await fill(desk, { 'New drop': `${at('g').lat}, ${at('g').lon}`, Reason: 'No bed here either' });
  await desk.getByLabel('New drop', { exact: true }).press('Enter');
  await expect(fare).toContainText(/8 km · ₹1,000.*12 km · ₹1,040/);
  expect((await operator.dispatcher.api(bookingsApi.read, { params: booking })).routeKm).toBe(8);
  await press(desk.getByRole('dialog'), 'Change drop');
  await expect(shown(desk, /Diverted from Shalby/)).toBeVisible();

  await expect(shown(phone, /12 km/)).toBeVisible();
  await press(phone, 'Continue trip');
  await dropPatient(phone);
  await expect(shown(phone, '₹1,040')).toBeVisible();
  await recordPayment(phone);
  await press(desk, /receipt$/);
  await expect(printed(desk)).toContainText(/Diverted from\s*Hospital.*Distance\s*12 km.*Total\s*₹1,040/s);
});

test('a locked code passes to the next driver in the open', async ({ open }) => {
  const operator = await createTrackedOperator(world());
  const [crew, next] = [await operator.addCrew(), await operator.addCrew()];
  const booking = await operator.drive(await operator.book(), crew, 'dispatched');
  const code = booking.code === '0000' ? '0001' : '0000';
  for (let tries = 0; tries < CODE_TRIES; tries++)
    await crew.driver.send('POST', `/bookings/${booking.id}/verify-code`, { code });

  const desk = await open(operator.dispatcher, `bookings/${booking.id}`);
  await actOnBooking(desk, 'Change crew');
  await expect(shown(desk, 'It stays locked for the next driver')).toBeVisible();
  await fill(desk, { 'Reason for the change': 'Flat tyre' });
  await press(desk, new RegExp(`^Assign ${next.vehicle.regNumber}`));
  const phone = await open(next.driver, '', { viewport: PHONE });
  await expect(shown(phone, 'The patient code is locked')).toBeVisible();
  await press(desk, 'Re-issue code');
  await press(desk, 'Issue new code');
  await expect(phone.getByText('The patient code is locked')).toHaveCount(0);
});
