import { bookingsApi } from '@ambufleet/core/api/bookings';
import { extrasApi } from '@ambufleet/core/api/extras';
import { rateCardsApi } from '@ambufleet/core/api/rateCards';
import { tripsApi } from '@ambufleet/core/api/trips';
import { MINUTE, toIso } from '@ambufleet/core/time';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createOperator } from '../backend/src/testing/operator';
import { startWorld } from '../backend/src/testing/world';
import { applyAction } from '../mobile/src/data/offline/localTrip';

let world, operator, crew;
beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-06T11:30:00Z' });
  operator = await createOperator(world);
  crew = await operator.addCrew();
});
afterAll(() => world.close());

/** Waits at the pickup, and returns the trip as the phone last saw it and as the server ends it. */
async function runTrip(booking, waitingMinutes) {
  const params = { id: booking.id };
  await operator.drive(booking, crew, 'dispatched');
  await crew.driver.api(tripsApi.arrive, { params: { ...params, seq: 1 }, body: {} });
  world.clock.advance(waitingMinutes * MINUTE);
  await crew.driver.api(tripsApi.verifyCode, { params, body: { code: booking.code } });
  const held = await crew.driver.api(bookingsApi.read, { params });
  return [held, await crew.driver.api(tripsApi.transition, { params, body: { to: 'dropped' } })];
}

function droppedOffline(trip) {
  const action = { bookingId: trip.id, assignmentId: trip.assignmentId, at: toIso(world.clock.now()) };
  return applyAction(trip, { ...action, step: { kind: 'drop' } });
}

const billOf = ({ fareFinal, fareLines, balance }) => ({ fareFinal, fareLines, balance });
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const anyTrip = fc.record({
  card: fc.record({
    ...{ baseFare: fc.nat(300_000), includedKm: fc.nat(20), perKm: fc.nat(5000), waitingPerMin: fc.nat(999) },
    ...{ returnPercent: maybe(fc.nat(100)), freeWaitingMinutes: maybe(fc.nat(20)) },
    night: maybe(fc.nat(50).map((percent) => ({ from: '22:00', to: '06:00', percent }))),
  }),
  extra: fc.record({
    price: fc.integer({ min: 1, max: 99_999 }),
    unit: fc.constantFrom('trip', 'hour', 'km'),
  }),
  quantity: fc.constantFrom(null, 2, 1.25),
  manualKm: fc.integer({ min: 1, max: 3000 }).map((tenths) => tenths / 10),
  agreedFare: fc.constantFrom(null, null, 1_800_000),
  waitingMinutes: fc.nat(45),
});

test('a phone with no signal bills just what the server will', async () => {
  let count = 0;
  const agrees = async ({ card, extra, quantity, waitingMinutes, ...trip }) => {
    const name = `Number ${++count}`;
    const { id: rateCardId } = await operator.admin.api(rateCardsApi.create, {
      body: { ...card, name, vehicleType: 'BLS' },
    });
    const { id: extraId } = await operator.admin.api(extrasApi.create, { body: { ...extra, name } });
    const booking = await operator.book({ ...trip, rateCardId, extras: [{ extraId, quantity }] });
    const [held, ended] = await runTrip(booking, waitingMinutes);
    expect(billOf(droppedOffline(held))).toEqual(billOf(ended));
  };
  await fc.assert(fc.asyncProperty(anyTrip, agrees), {
    seed: 1,
    numRuns: 25,
    unbiased: true,
    endOnFailure: true,
  });
}, 120_000);

test('so does one that holds a trip from before there were such terms', async () => {
  const [held, ended] = await runTrip(await operator.book(), 4);
  const { extras, fixedPrice, agreedFare, ...earlier } = held;
  const { name, isDefault, returnPercent, night, freeWaitingMinutes, ...rateCard } = held.rateCard;
  expect(billOf(droppedOffline({ ...earlier, rateCard }))).toEqual({ ...billOf(ended), fareFinal: 132_000 });
});
