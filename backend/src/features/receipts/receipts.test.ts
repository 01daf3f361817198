import { paymentsApi } from '@ambufleet/core/api/payments';
import { privacyApi } from '@ambufleet/core/api/privacy';
import { MAX_SIGNATURE_LENGTH, receiptsApi } from '@ambufleet/core/api/receipts';
import { tripsApi } from '@ambufleet/core/api/trips';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createOperator } from '../../testing/operator';
import { startWorld } from '../../testing/world';

const STROKES = 'M10 20L30 40M50 60L50 60';

let world;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.close());

async function tripAt(status) {
  const operator = await createOperator(world);
  const crew = await operator.addCrew();
  const { id } = await operator.drive(await operator.book(), crew, status);
  const { driver } = crew;
  return {
    operator,
    driver,
    params: { id },
    sign: async (path, member = driver) =>
      (await member.send('PUT', `/bookings/${id}/signature`, { path })).status,
    pay: (amount, method) => driver.api(paymentsApi.create, { body: { bookingId: id, amount, method } }),
  };
}

test('a receipt lists the payments that stand, and only to those who may see the booking', async () => {
  const { operator, driver, params, pay, sign } = await tripAt('dropped');
  const mistake = await pay(50_000, 'card');
  await operator.dispatcher.api(paymentsApi.reverse, {
    params: { id: mistake.id },
    body: { reason: 'Declined' },
  });
  await pay(100_000, 'cash');
  await pay(30_000, 'upi');

  const { booking, payments } = await driver.api(receiptsApi.read, { params });
  expect(payments.map(({ amount }) => amount)).toEqual([100_000, 30_000]);
  expect(booking).toMatchObject({ status: 'completed', balance: 0, patientPhone: null });

  const otherDriver = (await operator.addCrew()).driver;
  const otherAdmin = (await createOperator(world)).admin;
  for (const stranger of [otherDriver, otherAdmin, (await operator.addHospital()).coordinator]) {
    await expect(stranger.api(receiptsApi.read, { params })).rejects.toMatchObject({ status: 404 });
  }
  expect([await sign(STROKES, otherDriver), await sign(STROKES, otherAdmin)]).toEqual([404, 404]);
});

test('a signature is strokes of a bounded size, taken once after the drop, and erased with the patient', async () => {
  const { operator, driver, params, pay, sign } = await tripAt('picked_up');
  const stored = async () => (await driver.api(receiptsApi.read, { params })).signature;
  expect(await sign(STROKES)).toBe(409);

  await driver.api(tripsApi.transition, { params, body: { to: 'dropped' } });
  for (const bad of ['', 'M1 1', '"/><script>', `M1 1${'L2 2'.repeat(MAX_SIGNATURE_LENGTH / 4)}`]) {
    expect([400, 422]).toContain(await sign(bad));
  }
  expect([await sign(STROKES), await sign('M1 1L2 2'), await stored()]).toEqual([200, 409, STROKES]);

  await pay(130_000, 'cash');
  await operator.admin.api(privacyApi.patientRequest, { body: { bookingIds: [params.id] } });
  expect([await sign(STROKES), await stored()]).toEqual([409, null]);
});
