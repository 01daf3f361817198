import { cashApi } from '@ambufleet/core/api/cash';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { privacyApi } from '@ambufleet/core/api/privacy';
import { costsApi } from '@ambufleet/core/api/tripCosts';
import { tripsApi } from '@ambufleet/core/api/trips';
import { MINUTE } from '@ambufleet/core/time';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { payments } from '../../db/schema/payments';
import { createOperator } from '../../testing/operator';
import { startWorld } from '../../testing/world';

let world, operator, desk, crew;
beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-10T06:00:00Z' });
  operator = await createOperator(world);
  desk = operator.dispatcher;
});
beforeEach(async () => {
  crew = await operator.addCrew();
});
afterAll(() => world.close());

const reason = 'A mistake';
const trip = async () => operator.drive(await operator.book(), crew, 'dropped');
const pay = (member, { id, assignmentId }, amount, more?) =>
  member.api(paymentsApi.create, { body: { bookingId: id, assignmentId, amount, method: 'cash', ...more } });
const reverse = (params) => desk.api(paymentsApi.reverse, { params, body: { reason } });
const review = (params, outcome) => desk.api(paymentsApi.review, { params, body: { outcome } });
const undo = (params) => desk.api(cashApi.undo, { params, body: { reason } });
const atDesk = async () =>
  (await desk.api(cashApi.list)).items.find(({ driverId }) => driverId === crew.driver.user.id);

async function inHand() {
  const own = await crew.driver.api(cashApi.own);
  expect(await atDesk()).toEqual(own);
  return own.inHand;
}

async function openForm() {
  const { driverId, inHand, lastHandover } = await atDesk();
  const expected = { inHand, lastHandoverId: lastHandover?.id ?? null };
  return (lines) => desk.api(cashApi.handOver, { body: { driverId, expected, ...lines } });
}
const handOver = async (lines) => (await openForm())(lines);

it('counts the cash that a driver took, whoever recorded it, less refunds and reversals', async () => {
  const [booking, collectedBy] = [await trip(), crew.driver.user.id];
  await reverse(await pay(crew.driver, booking, 7000));
  await pay(crew.driver, booking, 50_000);
  await pay(crew.driver, booking, 10_000, { method: 'upi' });
  await pay(desk, booking, 30_000);
  await pay(desk, booking, 40_000, { collectedBy });
  expect(await inHand()).toBe(90_000);
  await operator.admin.api(tripsApi.adjustFare, { params: booking, body: { fareFinal: 125_000, reason } });
  await desk.api(paymentsApi.refund, {
    params: booking,
    body: { amount: 5000, method: 'cash', collectedBy },
  });
  expect(await inHand()).toBe(85_000);
});

it.each([true, false])(
  'counts phoned-in cash once through its review (named as theirs: %s)',
  async (named) => {
    const booking = await trip();
    const at = booking.droppedAt;
    world.clock.advance(MINUTE);
    const original = await pay(desk, booking, 130_000, named && { collectedBy: crew.driver.user.id });
    const copy = await pay(crew.driver, booking, 130_000, { at });
    expect([copy.state, await inHand()]).toEqual(['review', 130_000]);
    await review(copy, 'duplicate');
    expect(await inHand()).toBe(130_000);
    await reverse(original);
    expect(await atDesk()).toMatchObject({ inHand: 130_000, inReview: 130_000 });
    await review(copy, 'returned');
    expect(await inHand()).toBe(0);
  },
);

it('leaves out cash from before the upgrade, and its reversal', async () => {
  const old = await pay(crew.driver, await trip(), 130_000);
  await world.context.db.update(payments).set({ heldBy: null }).where(eq(payments.id, old.id));
  expect(await inHand()).toBe(0);
  await reverse(old);
  expect(await inHand()).toBe(0);
});

it('records a handover once, and never from a stale screen', async () => {
  const booking = await trip();
  const early = await openForm();
  await pay(crew.driver, booking, 130_000);
  await expect(early({ amount: 100 })).rejects.toThrow('now ₹1,300');
  const save = await openForm();
  await expect(save({})).rejects.toThrow('Amount is required');
  const twice = await Promise.allSettled([1, 2].map(() => save({ given: 500, diesel: 500 })));
  expect(twice.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);

  const handover = await handOver({ amount: 70_000, diesel: 50_000, shortfall: 4000 });
  expect(await atDesk()).toMatchObject({ inHand: 6000, shortThisMonth: 4000 });
  await undo(handover);
  await expect(undo(handover)).rejects.toThrow('already been undone');
  expect(await atDesk()).toMatchObject({ inHand: 130_000, shortThisMonth: 0 });
});

it('takes off exactly what any handover accounts for, and gives it back on undoing', async () => {
  const line = fc.integer({ min: 1, max: 1e9 });
  const lines = fc.record({
    amount: line,
    diesel: line,
    tolls: line,
    shortfall: line,
    surplus: line,
    given: line,
  });
  await fc.assert(
    fc.asyncProperty(lines, async (each) => {
      const handover = await handOver(each);
      expect(await inHand()).toBe(
        each.surplus + each.given - each.amount - each.diesel - each.tolls - each.shortfall,
      );
      await undo(handover);
      expect(await inHand()).toBe(0);
    }),
    { seed: 19, numRuns: 8 },
  );
});

it("offers the tolls on a driver's trips until a handover has been made", async () => {
  const params = await trip();
  await crew.driver.api(costsApi.add, { params, body: { kind: 'toll', amount: 33_500 } });
  await desk.api(costsApi.add, { params, body: { kind: 'parking', amount: 5000 } });
  const offered = async () => (await desk.api(cashApi.tripCosts, { params: crew.driver.user })).items;
  expect(await offered()).toEqual([{ bookingNumber: params.number, amount: 38_500 }]);
  const handover = await handOver({ tolls: 38_500 });
  expect(await offered()).toEqual([]);
  await undo(handover);
  expect(await offered()).toHaveLength(1);
});

it('lists an erased driver, unnamed, until their cash is accounted for', async () => {
  await pay(crew.driver, await trip(), 130_000);
  await handOver({ amount: 30_000, note: `${crew.driver.user.name} brings the rest` });
  await operator.admin.api(privacyApi.eraseUser, { params: crew.driver.user });
  expect((await desk.api(cashApi.handovers)).items[0].note).toBe('[Deleted user] brings the rest');
  await handOver({ shortfall: 100_000 });
  expect(await atDesk()).toBeUndefined();
});
