import { randomUUID } from 'node:crypto';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { costsApi } from '@ambufleet/core/api/tripCosts';
import { tripsApi } from '@ambufleet/core/api/trips';
import { refundOwed, takesAdvance } from '@ambufleet/core/balance';
import { isBeforePickup } from '@ambufleet/core/bookingStatus';
import { isIncoming } from '@ambufleet/core/nextStep';
import { bookingsThat } from './desk';
import { onScreens } from './driver';

/** The desk's amounts are not the drivers', or a queued one might be taken for the same toll. */
const anyCost = (scene, amounts = [5000, 33_500]) => ({
  id: randomUUID(),
  kind: scene.pick(['toll', 'parking']),
  amount: scene.pick(amounts),
});
const chargeOutOf = (scene, { paid }) => scene.pick([0, Math.min(20_000, Math.floor(paid / 100) * 100)]);
const hasSetOut = ({ status }) => status !== 'pending' && status !== 'cancelled';

/** Advances, refunds, tolls and parking. */
export const moneyCommands = {
  'desk takes an advance': {
    weight: 4,
    on: bookingsThat((booking) => takesAdvance(booking) && booking.paid < 100_000),
    play(scene, { id }) {
      // The last is more than any fare here.
      const payment = {
        amount: scene.pick([20_050, 50_000, 50_000, 300_000]),
        method: scene.pick(['cash', 'upi']),
      };
      scene.facts.tender(id, payment);
      scene.tell(payment.amount);
      return scene.desk(paymentsApi.create, {}, { bookingId: id, ...payment });
    },
  },
  'desk cancels a trip with an advance': {
    weight: 2,
    on: bookingsThat(({ status, paid }) => isBeforePickup(status) && paid > 0),
    play: (scene, booking) =>
      scene.desk(tripsApi.transition, booking, { to: 'cancelled', charge: chargeOutOf(scene, booking) }),
  },
  "desk adjusts a cancellation's charge": {
    on: bookingsThat(({ status, paid }) => status === 'cancelled' && paid > 0),
    play: (scene, booking) =>
      scene.desk(tripsApi.adjustFare, booking, { fareFinal: chargeOutOf(scene, booking), reason: 'Agreed' }),
  },
  'desk records a refund': {
    weight: 3,
    on: bookingsThat(refundOwed),
    play(scene, booking) {
      const amount = Math.min(refundOwed(booking), scene.pick([10_000, Infinity, Infinity]));
      scene.facts.tender(booking.id, { amount: -amount, method: 'cash' });
      scene.tell(amount);
      return scene.desk(paymentsApi.refund, booking, { amount, method: 'cash' });
    },
  },
  'desk adds a toll or parking': {
    weight: 2,
    on: bookingsThat(hasSetOut),
    play(scene, booking) {
      const cost = anyCost(scene, [4000, 21_500]);
      scene.facts.costs.set(cost.id, booking.id);
      return scene.desk(costsApi.add, booking, cost);
    },
  },
  'desk takes off a toll or parking': {
    on: bookingsThat(({ status, costs, billed }) => status !== 'cancelled' && costs.length > 0 && !billed),
    play(scene, { id, costs }) {
      const costId = scene.pick(costs).id;
      scene.facts.costs.delete(costId);
      return scene.write(scene.operator.dispatcher, costsApi.remove, { id, costId });
    },
  },
  'driver adds a toll or parking': {
    weight: 6,
    on: (scene) => onScreens(scene).filter(({ trip }) => !isIncoming(trip)),
    play(scene, { crew, trip }) {
      const cost = anyCost(scene);
      scene.facts.costs.set(cost.id, trip.id);
      return crew.phone.syncEngine.record(trip, { kind: 'addCost', cost });
    },
  },
  'driver takes off a toll or parking': {
    weight: 3,
    on: (scene) =>
      onScreens(scene).flatMap(({ crew, trip, name }) =>
        trip.costs
          .filter(({ addedBy }) => addedBy === crew.driver.user.id && !trip.billed && !trip.writtenOff)
          .map(({ id }) => ({ crew, trip, name, costId: id })),
      ),
    play(scene, { crew, trip, costId }) {
      scene.facts.costs.delete(costId);
      return crew.phone.syncEngine.record(trip, { kind: 'removeCost', costId });
    },
  },
};
