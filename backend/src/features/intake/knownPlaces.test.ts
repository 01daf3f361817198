import { auditApi } from '@ambufleet/core/api/audit';
import { emergenciesApi } from '@ambufleet/core/api/emergencies';
import { hospitalsApi } from '@ambufleet/core/api/hospitals';
import { intakeApi } from '@ambufleet/core/api/intake';
import { formatPosition } from '@ambufleet/core/api/places';
import { SECOND, toIso } from '@ambufleet/core/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { JAIPUR_STOPS } from '../../testing/operator';
import { createTrackedOperator, northOf } from '../../testing/tracking';
import { startWorld } from '../../testing/world';
import { spotOf } from './boardedSpots';

const [HOME] = JAIPUR_STOPS;
let world, operator;
beforeAll(async () => {
  world = await startWorld();
  operator = await createTrackedOperator(world);
});
afterAll(() => world.close());

// Each fix is seconds before boarding, metres from the pin, and speed. The drop is at 2 km.
test.each([
  [
    'a halt away from the pin',
    [
      [50, 410, 0],
      [5, 400, 0],
      [-20, 600, 30],
    ],
    400,
  ],
  ['a tracker that slept once parked', [[200, 400, 0]], 400],
  ['a halt at the pin', [[5, 20, 0]], null],
  ['a code entered on the move', [[5, 400, 30]], null],
  [
    'a code entered at a traffic light',
    [
      [40, 200, 30],
      [5, 400, 0],
    ],
    null,
  ],
  ['a code entered at the drop', [[5, 1900, 0]], null],
  ['an old fix', [[600, 400, 0]], null],
  ['a fix that may have been made while driving', [[90, 400, null]], null],
  ['a tracker in another vehicle', [[5, -9000, 0]], null],
])('the boarded spot after %s', (_, seen, metres) => {
  const boarded = Date.UTC(2027, 0, 1);
  const stops = [{ ...HOME, boards: true, leftAt: toIso(boarded) }, northOf(HOME, 2000)];
  const fixes = seen.map(([before, off, speedKmh]) => ({
    ...northOf(HOME, off),
    at: boarded - before * SECOND,
    speedKmh,
  }));
  expect(spotOf(stops, fixes)?.lat ?? null).toBe(metres && northOf(HOME, metres).lat);
});

test('a boarded spot is offered to those who may see its booking, until that is anonymised', async () => {
  const [ours, theirs, crew] = [
    await operator.addHospital(),
    await operator.addHospital(),
    await operator.addCrew(),
  ];
  const booking = await operator.book({ hospitalId: ours.hospital.id });
  const post = async (member, step, body) =>
    expect((await member.send('POST', `/bookings/${booking.id}/${step}`, body)).status).toBeLessThan(300);
  await operator.drive(booking, crew, 'dispatched');
  await operator.visit(crew, [northOf(HOME, 400)], { speedKmh: 0 });
  await post(crew.driver, 'verify-code', { code: booking.code });
  const spots = async ({ api }, phone = booking.patientPhone) =>
    (await api(intakeApi.boardedSpots, { body: { phone } })).items;

  const spot = { address: HOME.address, lat: expect.closeTo(northOf(HOME, 400).lat, 5) };
  expect(await spots(operator.dispatcher)).toMatchObject([spot]);
  expect(await spots(ours.coordinator)).toMatchObject([spot]);
  expect(await spots(theirs.coordinator)).toEqual([]);
  expect(await spots(operator.dispatcher, '9800000002')).toEqual([]);

  await post(crew.driver, 'transition', { to: 'dropped' });
  await crew.driver.send('POST', '/payments', {
    bookingId: booking.id,
    method: 'cash',
    amount: booking.fareQuoted,
  });
  await operator.admin.send('POST', '/privacy/patient-requests', { bookingIds: [booking.id] });
  expect(await spots(operator.dispatcher)).toEqual([]);
});

test('a hospital that is given a pin is offered as the nearest, and the edit is audited', async () => {
  const { api } = operator.admin;
  const { hospital } = await operator.addHospital('Seva Sadan');
  const place = { address: 'Seva Sadan, Tonk Road', lat: 26.92, lon: 75.75 };
  await api(hospitalsApi.update, { params: hospital, body: { place, otherNames: ['Bada Aspatal'] } });
  const { items } = await api(emergenciesApi.nearestHospitals, { query: { near: formatPosition(HOME) } });
  expect(items).toMatchObject([{ name: 'Seva Sadan', ...place }]);
  const trail = await api(auditApi.list, {});
  expect(trail.items.find(({ action }) => action === 'hospital_changed').changes).toEqual([
    { field: 'otherNames', from: null, to: 'Bada Aspatal' },
    { field: 'place', from: null, to: 'Seva Sadan, Tonk Road (26.92, 75.75)' },
  ]);
});
