import { bookingsApi } from '@ambufleet/core/api/bookings';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import type { Town } from '../backend/src/demo/town/town';
import { installTown } from '../backend/src/testing/maps';
import { createTrackedOperator, northOf } from '../backend/src/testing/tracking';
import { choosePlace, savedBooking } from './harness/bookingForm';
import { acceptAndArrive, dropPatient, enterCode } from './harness/driver';
import { sendToEmergency } from './harness/keyCounts';
import { expectAccessible, fill, press, shown } from './harness/steps';
import { DESKTOP, expect, PHONE, test, useWorld } from './harness/test';

let town: Town;
const world = useWorld({ prepareDataDir: async (dataDir) => (town = await installTown(dataDir)) });

const WORDS = 'Highway, just past the toll plaza';

for (const [size, viewport] of Object.entries({ desktop: DESKTOP, phone: PHONE })) {
  test(`a highway accident is sent with no hospital, and gets its drop on the way, on a ${size}`, async ({
    open,
  }) => {
    const operator = await createTrackedOperator(world(), town.name);
    const [near, far] = [await operator.addCrew(), await operator.addCrew()];
    const [scene, elsewhere] = [town.localities[0]!, town.localities[1]!];
    await operator.visit(near, [{ lat: scene.lat + 0.002, lon: scene.lon }]);
    await operator.visit(far, [{ lat: elsewhere.lat, lon: elsewhere.lon }]);
    const desk = await open(operator.dispatcher, 'bookings/new', { viewport });
    const phone = await open(near.driver, '', { viewport: PHONE });

    if (viewport === DESKTOP) {
      expect((await sendToEmergency(desk, '9829012345', town)).actions).toBeLessThanOrEqual(5);
    } else {
      await desk.getByRole('checkbox', { name: 'Emergency' }).click();
      await choosePlace(desk, 'Pickup', scene.name);
      await fill(desk, { 'Directions for Pickup': WORDS });
      await expect(desk.getByRole('option', { name: /min.*by road/ }).first()).toBeVisible();
      await expectAccessible(desk);
      await press(desk, 'Save and send nearest');
    }
    const { id, code } = await savedBooking(desk);
    await expect(shown(desk, `Assigned to ${near.vehicle.regNumber}`)).toBeVisible();

    await expect(shown(phone, /^EMERGENCY$/)).toBeVisible();
    await expect(shown(phone, WORDS)).toBeVisible();
    await acceptAndArrive(phone);
    await enterCode(phone, code);
    await expect(phone.getByRole('button', { name: 'Enter patient code' })).toHaveCount(0);
    await phone.context().setOffline(true);
    await press(phone, 'Ask for the drop');
    await expect(shown(phone, 'Your request has not gone yet')).toBeVisible();
    await phone.context().setOffline(false);
    await expect(shown(phone, /^You asked at/)).toBeVisible();
    await expectAccessible(phone);

    await press(desk, 'Open booking');
    await expect(shown(desk, /asked for the drop at/)).toBeVisible();
    await press(desk, 'Set drop');
    const dialog = desk.getByRole('dialog');
    await dialog
      .getByRole('option', { name: /by road/ })
      .first()
      .click();
    await expect(dialog.getByRole('status', { name: 'Fare after the change' })).toContainText('₹1,000');
    await press(dialog, 'Set drop');

    await expect(shown(phone, 'The drop is set')).toBeVisible();
    await dropPatient(phone);
    const booking = () => operator.dispatcher.api(bookingsApi.read, { params: { id } });
    await expect.poll(booking).toMatchObject({ status: 'dropped', source: 'road', fareFinal: 100_000 });
  });
}

test('with nothing free the emergency waits first in line, and a bigger vehicle is one tap', async ({
  open,
}) => {
  const operator = await createTrackedOperator(world(), town.name);
  const desk = await open(operator.dispatcher, 'bookings/new');
  await desk.getByRole('checkbox', { name: 'Emergency' }).click();
  await choosePlace(desk, 'Pickup', town.localities[0]!.name);
  await press(desk, /^Add needs/);
  for (const name of ['Oxygen', 'Ventilator']) await desk.getByRole('checkbox', { name }).click();
  await press(desk, 'Save and send nearest');
  await expect(shown(desk, 'No vehicle has been sent')).toBeVisible();

  const { vehicle, driver } = await operator.addCrew('ALS');
  await operator.admin.api(vehiclesApi.update, { params: vehicle, body: { carries: ['oxygen'] } });
  await desk.reload();
  await expect(shown(desk, 'Send an ALS at the BLS fare')).toBeVisible();
  await press(desk, /^Assign RJ.*Lacks: Ventilator/);
  await expect(shown(desk, `${vehicle.regNumber} lacks: Ventilator`)).toBeVisible();
  const phone = await open(driver, '', { viewport: PHONE });
  await expect(shown(phone, 'Not on your vehicle’s list: Ventilator')).toBeVisible();
});

test('a nearer vehicle that was passed over is named, and a hospital’s emergency is announced', async ({
  open,
}) => {
  const operator = await createTrackedOperator(world(), town.name);
  const [near, equipped] = [await operator.addCrew(), await operator.addCrew('ALS')];
  const scene = town.localities[0]!;
  await operator.visit(near, [northOf(scene, 200)]);
  await operator.visit(equipped, [northOf(scene, 4000)]);
  const desk = await open(operator.dispatcher, 'bookings/new');
  await desk.getByRole('checkbox', { name: 'Emergency' }).click();
  await choosePlace(desk, 'Pickup', scene.name);
  await press(desk, /^Add needs/);
  await desk.getByRole('checkbox', { name: 'Ventilator' }).click();
  await press(desk, 'Save and send nearest');
  await expect(shown(desk, `Assigned to ${equipped.vehicle.regNumber}`)).toBeVisible();
  await expect(shown(desk, `${near.vehicle.regNumber} is free, and 3.8 km nearer`)).toBeVisible();

  const { coordinator } = await operator.addHospital();
  const stops = [{ kind: 'pickup' as const, address: 'Ward 3', lat: scene.lat, lon: scene.lon }];
  await coordinator.api(bookingsApi.create, { body: { priority: 'emergency', vehicleType: 'BLS', stops } });
  await expect(shown(desk, 'A hospital has booked an emergency')).toBeVisible();
});

test('a send whose answer is lost sends one vehicle, and shows which', async ({ open }) => {
  const operator = await createTrackedOperator(world(), town.name);
  for (let crews = 0; crews < 2; crews++) await operator.addCrew();
  const desk = await open(operator.dispatcher, 'bookings/new');
  await desk.getByRole('checkbox', { name: 'Emergency' }).click();
  await choosePlace(desk, 'Pickup', town.localities[0]!.name);
  await desk.route(`${world().url}/bookings`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await press(desk, 'Save and send nearest');
  await expect(shown(desk, /^RJ .* has it\./)).toBeVisible();
  await press(desk, 'Go on');
  await expect(shown(desk, /^Assigned to RJ/)).toBeVisible();
  expect((await operator.dispatcher.api(bookingsApi.list)).items).toMatchObject([{ status: 'dispatched' }]);
});
