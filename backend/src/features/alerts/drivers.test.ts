import { alertsApi } from '@ambufleet/core/api/alerts';
import { notificationsApi } from '@ambufleet/core/api/notifications';
import { phoneApi } from '@ambufleet/core/api/phone';
import { tripsApi } from '@ambufleet/core/api/trips';
import { MINUTE, SECOND, toIso } from '@ambufleet/core/time';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTrackedOperator } from '../../testing/tracking';
import { startWorld } from '../../testing/world';

let world;
let operator;
beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-06T04:30:00Z' });
  operator = await createTrackedOperator(world);
});
afterAll(() => world.close());

async function pass(milliseconds) {
  world.clock.advance(milliseconds);
  await world.runJobs();
}
const textsTo = ({ driver }) =>
  world.outbox.filter(({ to }) => to === driver.user.phone).map(({ text }) => text);

describe('a trip that is not accepted', () => {
  it('texts the driver once after a minute, and alerts the desk until it is answered', async () => {
    const crew = await operator.addCrew();
    const { id, number } = await operator.drive(await operator.book(), crew, 'dispatched');
    await pass(59 * SECOND);
    expect(await operator.alertsOf(crew, 'unaccepted')).toEqual([]);

    await pass(SECOND);
    await operator.restart();
    await pass(MINUTE);
    expect(textsTo(crew)).toEqual([expect.stringContaining(number)]);
    expect(await operator.alertsOf(crew, 'unaccepted')).toMatchObject([
      { bookingId: id, driverPhone: crew.driver.user.phone, clearedAt: null },
    ]);

    await crew.driver.api(tripsApi.accept, { params: { id } });
    await pass(2 * MINUTE);
    expect(await operator.alertsOf(crew, 'unaccepted')).toMatchObject([{ clearedAt: expect.any(String) }]);
  });

  it('gives a trip that is sent again, and a handover, a minute of their own', async () => {
    const [crew, relief] = [await operator.addCrew(), await operator.addCrew()];
    const booking = await operator.drive(await operator.book(), crew, 'dispatched');
    const params = { id: booking.id };
    await pass(MINUTE);
    await operator.dispatcher.api(tripsApi.transition, { params, body: { to: 'pending' } });
    await operator.drive(booking, crew, 'picked_up');
    await pass(5 * MINUTE);
    expect(await operator.alertsOf(crew, 'unaccepted')).toMatchObject([{ clearedAt: expect.any(String) }]);

    await operator.dispatcher.api(tripsApi.changeCrew, {
      params,
      body: { vehicleId: relief.vehicle.id, reason: 'Flat tyre' },
    });
    await pass(30 * SECOND);
    expect(textsTo(relief)).toEqual([]);
    await pass(30 * SECOND);
    expect(textsTo(relief)).toHaveLength(1);
    expect(await operator.alertsOf(relief, 'unaccepted')).toMatchObject([{ clearedAt: null }]);
  });
});

describe('an SOS', () => {
  const place = { lat: 26.9, lon: 75.8 };

  it('is one alert until it is acknowledged, for a vehicle that has no position', async () => {
    const crew = await operator.addCrew();
    const { id: bookingId } = await operator.drive(await operator.book(), crew, 'dispatched');
    await crew.driver.api(phoneApi.sos);
    await crew.driver.api(phoneApi.sos, { body: { place } });
    await crew.driver.api(phoneApi.sos);
    await pass(SECOND);
    const raised = await operator.alertsOf(crew, 'sos');
    expect(raised).toMatchObject([{ bookingId, place, driverName: crew.driver.user.name, clearedAt: null }]);
    expect((await operator.listed(crew)).alerts).toEqual(['sos']);
    expect((await operator.dispatcher.api(notificationsApi.list)).items.at(-1).alertKind).toBe('sos');

    await operator.dispatcher.api(alertsApi.acknowledge, { params: { id: raised[0].id } });
    expect((await operator.listed(crew)).alerts).toEqual([]);
    await crew.driver.api(phoneApi.sos);
    expect(await operator.alertsOf(crew, 'sos')).toHaveLength(2);
  });

  it('comes through from a driver with no shift, dated when it was pressed', async () => {
    const driver = await operator.addUser('driver');
    const at = toIso(world.clock.now() - 3 * MINUTE);
    await driver.api(phoneApi.sos, { body: { at } });
    const [newest] = (await operator.dispatcher.api(alertsApi.list)).items;
    expect(newest).toMatchObject({
      kind: 'sos',
      vehicleId: null,
      driverPhone: driver.user.phone,
      raisedAt: at,
    });
  });
});
