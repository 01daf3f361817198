import { bookingsApi } from '@ambufleet/core/api/bookings';
import { mishapsApi } from '@ambufleet/core/api/mishaps';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { tripsApi } from '@ambufleet/core/api/trips';
import { isOwing } from '@ambufleet/core/balance';
import { CODE_TRIES, isActive, isBeforePickup } from '@ambufleet/core/bookingStatus';
import { possibleOriginals, stands } from '@ambufleet/core/duplicatePayment';
import { openHandover } from '@ambufleet/core/handover';
import { nextStep } from '@ambufleet/core/nextStep';
import { awaitsDrop } from '@ambufleet/core/stops';
import { MINUTE, toIso } from '@ambufleet/core/time';
import { waitsToConfirm } from '@ambufleet/core/waiting';
import { expect } from 'vitest';
import { selectUnsent } from '../../mobile/src/data/offline/slices';
import { tender } from './driver';

const reason = 'As the driver said';
const MOST_OPEN = 2;
const OFF_THE_MAP = { address: 'A village', lat: 27.9, lon: 76.9 };

export const bookingsThat = (holds) => (scene) => scene.bookings.filter((booking) => holds(booking, scene));
const hasDrop = ({ stops }) => !awaitsDrop(stops);
const at = (scene, names) => {
  const name = scene.pick([...names]);
  return { address: `Corner ${name}`, ...scene.place(name) };
};
const freeBls = (scene) => scene.freeCrews.filter(({ vehicle }) => vehicle.type === 'BLS');

function newBooking(scene) {
  const pickups = scene.pick([1, 1, 2, 3]);
  const boarding = Math.floor(scene.random() * pickups);
  const drop = scene.random() < 0.25 ? OFF_THE_MAP : at(scene, 'ds');
  const booking = {
    patientName: 'Test Patient',
    vehicleType: 'BLS',
    manualKm: scene.pick([null, 25]),
    scheduledAt: scene.pick([null, null, toIso(scene.now + 20 * MINUTE)]),
    stops: [
      ...Array.from({ length: pickups }, (_, index) => ({
        ...at(scene, 'gp'),
        kind: 'pickup',
        boards: index === boarding,
      })),
      { ...drop, kind: 'drop' },
    ],
  };
  if (scene.random() < 0.7) return booking;
  scene.tell('an emergency with no drop');
  const stops = booking.stops.slice(0, -1);
  return { ...booking, priority: 'emergency', manualKm: null, scheduledAt: null, stops };
}

async function recordPickup(scene, booking) {
  scene.facts.giveCode(booking, scene.now);
  await scene.desk(tripsApi.verifyCode, booking, { code: await scene.codeOf(booking), reason });
}

function changeCrew(scene, booking, relief) {
  const offRoad = scene.random() < 0.4;
  scene.tell(relief.name);
  scene.crewOf(booking).offRoad ||= offRoad;
  return scene.desk(tripsApi.changeCrew, booking, { vehicleId: relief.vehicle.id, offRoad, reason });
}

const reverse = (scene, payment) => scene.desk(paymentsApi.reverse, payment, { reason });

export const deskCommands = {
  books: {
    weight: 8,
    on: (scene) =>
      scene.bookings.filter(({ droppedAt, cancelledAt }) => !droppedAt && !cancelledAt).length < MOST_OPEN
        ? [{ name: 'a caller' }, ...scene.hospitals]
        : [],
    play(scene, { hospital, coordinator }) {
      const body = { ...newBooking(scene), hospitalId: hospital?.id };
      scene.tell(`${body.stops.map(({ boards }) => (boards ? 'B' : '.')).join('')}`);
      return scene.write(
        body.manualKm || !hospital ? scene.operator.dispatcher : coordinator,
        bookingsApi.create,
        {},
        body,
      );
    },
  },
  edits: {
    weight: 4,
    on: bookingsThat(
      ({ status, stops }) =>
        status === 'pending' && !awaitsDrop(stops) && !stops.some(({ leftAt }) => leftAt),
    ),
    play: (scene, booking) =>
      scene.desk(bookingsApi.update, booking, {
        manualKm: scene.pick([3.3, 41.7]),
        version: booking.version,
      }),
  },
  assigns: {
    weight: 40,
    on: bookingsThat(({ status }, scene) => status === 'pending' && freeBls(scene).length > 0),
    play(scene, booking) {
      const { vehicle, name } = scene.pick(freeBls(scene));
      scene.tell(name);
      return scene.desk(tripsApi.transition, booking, { to: 'dispatched', vehicleId: vehicle.id });
    },
  },
  unassigns: {
    weight: 2,
    on: bookingsThat(({ status }) => status === 'dispatched'),
    play: (scene, booking) => scene.desk(tripsApi.transition, booking, { to: 'pending', reason }),
  },
  cancels: {
    on: bookingsThat(({ status }) => isBeforePickup(status)),
    play: (scene, booking) => scene.desk(tripsApi.transition, booking, { to: 'cancelled', reason: 'other' }),
  },
  'records the next step': {
    weight: 5,
    on: bookingsThat((booking) => isActive(booking.status) && nextStep(booking).stop),
    play(scene, booking) {
      const { kind, stop } = nextStep(booking);
      const body = { reason, assignmentId: booking.assignmentId };
      scene.tell(kind);
      scene.facts.mark(booking, kind, stop.seq, scene.now);
      if (kind === 'code') return booking.codeAttempts < CODE_TRIES && recordPickup(scene, booking);
      if (kind === 'drop') return scene.desk(tripsApi.transition, booking, { ...body, to: 'dropped' });
      return scene.desk({ ...tripsApi, ...mishapsApi }[kind], { id: booking.id, seq: stop.seq }, body);
    },
  },
  'enters the code': {
    weight: 3,
    on: bookingsThat(({ status, codeAttempts }) => status === 'dispatched' && codeAttempts < CODE_TRIES),
    play: recordPickup,
  },
  'records the drop': {
    weight: 3,
    on: bookingsThat((booking) => booking.status === 'picked_up' && hasDrop(booking)),
    play: (scene, booking) => scene.desk(tripsApi.transition, booking, { to: 'dropped', reason }),
  },
  're-issues the code': {
    weight: 30,
    on: bookingsThat(({ status, codeAttempts }) => isBeforePickup(status) && codeAttempts > 0),
    play: (scene, booking) => scene.desk(tripsApi.reissueCode, booking),
  },
  'changes crew before pickup': {
    weight: 4,
    on: bookingsThat(({ status }, scene) => status === 'dispatched' && freeBls(scene).length > 0),
    play: (scene, booking) => changeCrew(scene, booking, scene.pick(freeBls(scene))),
  },
  'sends a relief of any type for the patient': {
    weight: 16,
    on: bookingsThat(({ status }, scene) => status === 'picked_up' && scene.freeCrews.length > 0),
    play: (scene, booking) => changeCrew(scene, booking, scene.pick(scene.freeCrews)),
  },
  'moves the handover': {
    weight: 6,
    on: bookingsThat(openHandover),
    play: (scene, booking) => scene.desk(mishapsApi.moveHandover, booking, { place: at(scene, 'gps') }),
  },
  'puts a vehicle back on the road': {
    weight: 6,
    on: (scene) => scene.crews.filter(({ offRoad }) => offRoad),
    play(scene, crew) {
      crew.offRoad = false;
      return scene.desk(mishapsApi.setMaintenance, crew.vehicle, { maintenance: false });
    },
  },
  'sets the drop': {
    weight: 4,
    on: bookingsThat((booking) => booking.status !== 'cancelled' && !hasDrop(booking)),
    async play(scene, booking) {
      const body = { drop: at(scene, 'ds') };
      const { fare } = await scene.desk(mishapsApi.previewDrop, booking, body);
      await scene.desk(tripsApi.changeDrop, booking, { ...body, expectedFare: fare });
    },
  },
  diverts: {
    weight: 3,
    on: bookingsThat((booking) => isActive(booking.status) && hasDrop(booking)),
    async play(scene, booking) {
      const body = {
        drop: at(scene, 'ds'),
        turnedAt: at(scene, 'pd'),
        manualKm: scene.pick([null, null, 31]),
      };
      const { fare } = await scene.desk(mishapsApi.previewDrop, booking, body);
      const diverted = await scene.desk(tripsApi.changeDrop, booking, {
        ...body,
        expectedFare: fare,
        reason,
      });
      expect(diverted.fareQuoted, 'the fare that was shown').toBe(fare);
    },
  },
  prices: {
    weight: 8,
    on: bookingsThat(
      (booking) => booking.status !== 'cancelled' && booking.fareQuoted === null && hasDrop(booking),
    ),
    play: (scene, booking) => scene.desk(tripsApi.price, booking, { manualKm: 18.4 }),
  },
  'confirms waiting': {
    weight: 12,
    on: bookingsThat((booking) => waitsToConfirm(booking).length > 0),
    play(scene, booking) {
      const { stop, recorded, billed } = scene.pick(waitsToConfirm(booking));
      // A fare cannot go below what has been settled with a hospital.
      const mayFall = booking.billed === 0;
      const minutes = scene.pick([billed, Math.max(recorded, billed), mayFall ? 0 : billed]);
      return scene.desk(tripsApi.confirmWaiting, { id: booking.id, seq: stop.seq }, { minutes });
    },
  },
  'takes a payment': {
    weight: 5,
    on: bookingsThat(isOwing),
    play: (scene, booking) =>
      scene.desk(
        paymentsApi.create,
        {},
        { bookingId: booking.id, ...tender(scene, booking, booking.balance) },
      ),
  },
  "records a driver's payment, phoned in": {
    weight: 16,
    on: (scene) =>
      scene.crews
        .flatMap(({ phone }) => selectUnsent(phone.state))
        .filter(({ step, bookingId, userId }) => {
          const booking = scene.bookings.find(({ id }) => id === bookingId);
          return step.kind === 'pay' && booking.driverId === userId && step.amount <= booking.balance;
        }),
    play(scene, { bookingId, userId, step: { amount, method } }) {
      scene.facts.tender(bookingId, { amount, method });
      return scene.desk(paymentsApi.create, {}, { bookingId, amount, method, collectedBy: userId });
    },
  },
  'reverses a payment or a refund': {
    weight: 3,
    on: (scene) =>
      scene.payments.filter(stands).filter(({ bookingId, method, amount }) => {
        const { paid, billed } = scene.bookings.find(({ id }) => id === bookingId);
        return method === 'billed' || amount <= paid - billed;
      }),
    play: reverse,
  },
  'reverses a billing whose invoice has been paid': {
    weight: 12,
    on: (scene) => {
      const paidFor = scene.invoices.flatMap(({ paid, bookingIds }) => (paid > 0 ? bookingIds : []));
      return scene.payments.filter(
        (row) => stands(row) && row.method === 'billed' && paidFor.includes(row.bookingId),
      );
    },
    play: reverse,
  },
  'reviews a payment': {
    weight: 8,
    on: (scene) => scene.payments.filter(({ state }) => state === 'review'),
    play(scene, payment) {
      const booking = scene.bookings.find(({ id }) => id === payment.bookingId);
      const itsPayments = scene.payments.filter(({ bookingId }) => bookingId === booking.id);
      const duplicates = possibleOriginals(payment, itsPayments).map(({ id }) => ({
        outcome: 'duplicate',
        duplicateOf: id,
      }));
      const body = scene.pick([{ outcome: isOwing(booking) ? 'applied' : 'returned' }, ...duplicates]);
      scene.tell(body.outcome);
      return scene.desk(paymentsApi.review, payment, body);
    },
  },
  'adjusts the fare': {
    weight: 2,
    on: bookingsThat(({ status, fareFinal }) => status !== 'cancelled' && fareFinal !== null),
    play(scene, booking) {
      const least = Math.ceil((booking.paid + booking.writtenOff) / 100) * 100;
      scene.facts.adjusted.add(booking.id);
      const fareFinal = scene.pick([booking.billed ? least : 30_000, least, booking.fareFinal + 25_000]);
      scene.tell(fareFinal);
      return scene.desk(tripsApi.adjustFare, booking, { fareFinal, reason });
    },
  },
};
