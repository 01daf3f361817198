import { auditApi } from '@ambufleet/core/api/audit';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { correctionsApi } from '@ambufleet/core/api/corrections';
import { invoicesApi } from '@ambufleet/core/api/invoices';
import { notificationsApi } from '@ambufleet/core/api/notifications';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { privacyApi } from '@ambufleet/core/api/privacy';
import { rateCardsApi } from '@ambufleet/core/api/rateCards';
import { tripsApi } from '@ambufleet/core/api/trips';
import { pinOf } from '@ambufleet/core/stopIdentity';
import { MINUTE, toIso } from '@ambufleet/core/time';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { STANDARD_RATES } from '../../../testing/operator';
import { createTrackedOperator, installHighStreet, northOf } from '../../../testing/tracking';
import { startWorld } from '../../../testing/world';

let world, op, crew, at;
beforeAll(async () => {
  world = await startWorld({
    frozenAt: '2027-01-06T04:30:00Z',
    prepareDataDir: async (dir) => (at = await installHighStreet(dir)),
  });
  op = await createTrackedOperator(world);
});
beforeEach(async () => void (crew = await op.addCrew()));
afterAll(() => world.close());

/** One letter a stop; a capital is where the patient boards. */
const stopsAt = (letters) =>
  [...letters].map((letter, index) => ({
    kind: index === letters.length - 1 ? 'drop' : 'pickup',
    address: letter.toLowerCase(),
    boards: letter !== letter.toLowerCase(),
    ...at(letter.toLowerCase()),
  }));
const correct = ({ id }, body) => op.dispatcher.api(correctionsApi.correct, { params: { id }, body });
const trailOf = async ({ id }, member = op.dispatcher) =>
  (await member.api(bookingsApi.audit, { params: { id } })).items;
const told = async () => (await crew.driver.api(notificationsApi.list)).items.map(({ kind }) => kind);
const refusal = (code) => ({ problem: { code } });
const underWay = async (letters, status = 'dispatched') =>
  op.drive(await op.book({ stops: stopsAt(letters) }), crew, status);

/** As the phone sends it, for a stop of the trip as the phone last saw it. */
function queued(kind, seen, seq) {
  const body = {
    at: toIso(world.clock.now()),
    assignmentId: seen.assignmentId,
    pin: pinOf(seen.stops[seq - 1]),
  };
  return crew.driver.api(tripsApi[kind], { params: { id: seen.id, seq }, body });
}

async function completed(fields, method) {
  const trip = await op.drive(await op.book(fields), crew, 'dropped');
  const body = { bookingId: trip.id, amount: trip.balance, method };
  return { trip, payment: await op.dispatcher.api(paymentsApi.create, { body }) };
}

describe('the patient’s details', () => {
  it('are corrected once, told to the driver, and audited without their values', async () => {
    const trip = await underWay('Pd');
    const body = {
      patientName: 'Zubeida Quereshi',
      patientAge: 67,
      patientPhone: '98290 55555',
      reason: 'Misheard',
    };
    expect(await correct(trip, body)).toMatchObject({
      ...{ patientName: 'Zubeida Quereshi', patientAge: 67, patientPhone: '+919829055555' },
      ...{ status: 'dispatched', fareQuoted: trip.fareQuoted, code: trip.code, version: trip.version + 1 },
    });
    expect((await correct(trip, body)).version).toBe(trip.version + 1);
    expect(await told()).toEqual(['assigned', 'details_changed']);
    expect((await trailOf(trip)).at(-1)).toMatchObject({
      action: 'details_corrected',
      to: 'name, age, phone',
      note: 'Misheard',
    });
    expect(JSON.stringify(await op.admin.api(auditApi.list))).not.toMatch(/Zubeida|Test Patient|9829055555/);
  });

  it('overwrite nothing unseen', async () => {
    const trip = await underWay('Pd');
    await correct(trip, { condition: 'Fracture', version: trip.version });
    await expect(correct(trip, { condition: 'Burns', version: trip.version })).rejects.toMatchObject(
      refusal('edited_elsewhere'),
    );
  });

  it('can be corrected after completion, unlike the stops, but never once anonymised', async () => {
    const { trip } = await completed({}, 'cash');
    expect(await correct(trip, { patientName: 'Asha' })).toMatchObject({
      patientName: 'Asha',
      status: 'completed',
    });
    await expect(correct(trip, { stops: stopsAt('Ps') })).rejects.toMatchObject({ status: 409 });
    await expect(correct(trip, { manualKm: 40 })).rejects.toMatchObject(refusal('wrong_status'));
    await op.admin.api(privacyApi.patientRequest, { body: { bookingIds: [trip.id] } });
    await expect(correct(trip, { patientName: 'Asha' })).rejects.toMatchObject(refusal('anonymised'));
  });
});

describe('the stops', () => {
  it('are repriced on the frozen card, and only at the fare that was shown', async () => {
    const trip = await op.drive(await op.book(), crew, 'dispatched');
    const body = { stops: stopsAt('Ps'), manualKm: 30 };
    const preview = await op.dispatcher.api(correctionsApi.preview, { params: { id: trip.id }, body });
    expect(preview).toMatchObject({ fare: 140_000, before: { fare: 130_000 } });
    await expect(correct(trip, { ...body, expectedFare: 130_000 })).rejects.toMatchObject(
      refusal('fare_changed'),
    );
    expect(await correct(trip, { ...body, expectedFare: 140_000 })).toMatchObject({ fareQuoted: 140_000 });
    expect(await correct(trip, { stops: stopsAt('Pd') })).toMatchObject({ routeKm: 3, source: 'road' });
    expect(await told()).toEqual(['assigned', 'stops_changed', 'stops_changed']);
  });

  it('take the geofence with them', async () => {
    await op.visit(crew, [at('p')]);
    const trip = await underWay('Gp');
    await world.runJobs();
    await correct(trip, { stops: stopsAt('Sp') });
    await world.runJobs();
    const threeFixes = async (point) => {
      world.clock.advance(4 * MINUTE);
      await op.visit(crew, [point, northOf(point, 20), northOf(point, 40)]);
      return op.alertsOf(crew, 'route_deviation');
    };
    expect(await threeFixes(at('s'))).toHaveLength(0);
    expect(await threeFixes(at('g'))).toHaveLength(1);
  });

  it('stand once reached, with their times, and so does where the patient boarded', async () => {
    const trip = await underWay('gPd');
    const { stops } = await queued('arrive', trip, 1);
    await expect(correct(trip, { stops: stopsAt('sPd') })).rejects.toMatchObject(refusal('stop_reached'));
    expect((await correct(trip, { stops: stopsAt('gSd') })).stops[0]).toEqual(stops[0]);
    await crew.driver.api(tripsApi.verifyCode, { params: trip, body: { code: trip.code } });
    await expect(correct(trip, { stops: stopsAt('gsPd') })).rejects.toMatchObject(refusal('stop_reached'));
    expect((await correct(trip, { stops: stopsAt('gSpd') })).stops).toHaveLength(4);
  });

  it('take a step queued before they were renumbered or nudged', async () => {
    const seen = await underWay('gPd');
    const stops = stopsAt('sgPd').with(1, { ...stopsAt('gd')[0], ...northOf(at('g'), 200) });
    await correct(seen, { stops });
    await queued('arrive', seen, 1);
    await queued('depart', seen, 1);
    const { stops: after } = await queued('arrive', seen, 2);
    expect(after.map(({ arrivedAt, leftAt }) => [!!arrivedAt, !!leftAt])).toEqual([
      [false, false],
      [true, true],
      [true, false],
      [false, false],
    ]);
  });

  it('refuse a step for a place that is no longer one, except Left with the patient', async () => {
    const seen = await underWay('gPd');
    await correct(seen, { stops: stopsAt('Sd') });
    await expect(queued('arrive', seen, 1)).rejects.toMatchObject(refusal('stop_changed'));
    await expect(queued('arrive', seen, 2)).rejects.toMatchObject(refusal('stop_changed'));
    expect((await queued('depart', seen, 2)).stops[0]).toMatchObject({
      arrivedAt: null,
      leftAt: expect.any(String),
    });
  });
});

describe('the hospital to bill', () => {
  it('brings its own rates, and the booking passes to its coordinators', async () => {
    const [wrong, right] = [await op.addHospital(), await op.addHospital()];
    const card = { ...STANDARD_RATES, vehicleType: 'BLS', hospitalId: right.hospital.id, baseFare: 50_000 };
    await op.admin.api(rateCardsApi.create, { body: card });
    const trip = await op.drive(await op.book({ hospitalId: wrong.hospital.id }), crew, 'picked_up');
    expect(await correct(trip, { hospitalId: right.hospital.id })).toMatchObject({
      routeKm: 25,
      fareQuoted: 80_000,
    });
    await expect(trailOf(trip, wrong.coordinator)).rejects.toMatchObject({ status: 404 });
    expect(JSON.stringify(await trailOf(trip, right.coordinator))).not.toContain(wrong.hospital.name);
    expect(JSON.stringify(await trailOf(trip))).toContain(wrong.hospital.name);
  });

  it('takes a billed amount along until it is invoiced, and after that only once it is credited', async () => {
    const [first, second] = [(await op.addHospital()).hospital, (await op.addHospital()).hospital];
    const { trip, payment } = await completed({ hospitalId: first.id }, 'billed');
    await expect(correct(trip, { hospitalId: null })).rejects.toMatchObject(refusal('already_billed'));
    expect(await correct(trip, { hospitalId: second.id })).toMatchObject({
      fareFinal: 130_000,
      billed: 130_000,
    });
    const { items } = await op.admin.api(invoicesApi.issue, { body: { period: '2027-01' } });
    expect(items).toMatchObject([{ hospitalId: second.id, total: 130_000 }]);

    await expect(correct(trip, { hospitalId: first.id })).rejects.toMatchObject(refusal('already_invoiced'));
    await op.admin.api(paymentsApi.reverse, { params: payment, body: { reason: 'Wrong hospital' } });
    expect(await correct(trip, { hospitalId: first.id })).toMatchObject({ billed: 0, balance: 130_000 });
  });
});
