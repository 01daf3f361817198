import { bookingsApi } from '@ambufleet/core/api/bookings';
import { extrasApi } from '@ambufleet/core/api/extras';
import { fareTermsApi } from '@ambufleet/core/api/fareTerms';
import { expect } from 'vitest';
import { bookingsThat } from './desk';

/** What the hours on a booking cost, worked out apart from the product's own pricing. */
function chargeForHours({ agreedFare, extras: [oxygen] }) {
  if (!oxygen) return 0;
  const hours = oxygen.used ?? oxygen.quantity;
  return oxygen.price * (agreedFare === null ? hours : Math.max(0, hours - oxygen.quantity));
}

function expectOnlyHoursChanged(before, after) {
  const field = before.fareFinal === null ? 'fareQuoted' : 'fareFinal';
  const expected =
    before[field] === null ? null : before[field] + chargeForHours(after) - chargeForHours(before);
  expect(after[field], `the fare of ${before.number}`).toBe(expected && Math.max(0, expected));
}

export const priceCommands = {
  'desk books oxygen': {
    weight: 6,
    on: bookingsThat(
      ({ status, fareQuoted, extras }) => status === 'pending' && fareQuoted !== null && extras.length === 0,
    ),
    async play(scene, booking) {
      const extras = [{ extraId: scene.oxygen.id, quantity: scene.pick([1, 2.5]) }];
      expectOnlyHoursChanged(
        booking,
        await scene.desk(bookingsApi.update, booking, { extras, version: booking.version }),
      );
    },
  },
  'desk gives the hours of oxygen used': {
    weight: 3,
    on: bookingsThat(({ status }) => !['pending', 'cancelled'].includes(status)),
    async play(scene, booking) {
      const { used, quantity: booked = 0 } = booking.extras[0] ?? {};
      // Lowering a fare that has been settled is a matter for refunds.
      const quantity = scene.pick([
        (used ?? booked) + 1.5,
        ...(booking.paid + booking.writtenOff === 0 ? [0, 0.5] : []),
      ]);
      scene.tell(quantity);
      const extras = [{ extraId: scene.oxygen.id, quantity }];
      expectOnlyHoursChanged(booking, await scene.desk(fareTermsApi.setExtras, booking, { extras }));
    },
  },
  'desk agrees a fare': {
    weight: 3,
    on: bookingsThat(({ status, fareFinal }) => status !== 'cancelled' && fareFinal === null),
    async play(scene, booking) {
      const agreedFare = scene.pick([0, 90_000, 1_800_000, null]);
      scene.tell(agreedFare);
      const after = await scene.desk(fareTermsApi.agree, booking, { agreedFare });
      if (agreedFare !== null)
        expect(after.fareQuoted, 'the agreed fare').toBe(agreedFare + chargeForHours(after));
    },
  },
  'admin changes the price of oxygen': {
    async play(scene) {
      await scene.admin(
        extrasApi.update,
        { id: scene.oxygen.id },
        { price: scene.pick([20_000, 30_000, 45_000]) },
      );
      const fares = () => scene.bookings.map(({ fareLines }) => fareLines);
      const before = fares();
      await scene.catchUp();
      expect(fares(), 'the lines of bookings already made').toEqual(before);
    },
  },
};
