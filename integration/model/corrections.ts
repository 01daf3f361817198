import { correctionsApi } from '@ambufleet/core/api/corrections';
import { MAX_STOPS } from '@ambufleet/core/api/routing';
import { isActive } from '@ambufleet/core/bookingStatus';
import { stands } from '@ambufleet/core/duplicatePayment';
import { countReached } from '@ambufleet/core/stopIdentity';
import { awaitsDrop, pickupsOf } from '@ambufleet/core/stops';
import { expect } from 'vitest';
import { northOf } from '../../backend/src/testing/tracking';
import { bookingsThat } from './desk';

/** No two corrections choose the very same spot. */
const spotNear = (scene, point) => northOf(point, 20 + scene.random() * 60);

/** Each gives the stops ahead of the vehicle afresh. A stop keeps its address, by which the facts know it. */
const REARRANGE = {
  inserts: (scene, ahead) => [
    { kind: 'pickup', address: `Stop ${scene.story.length}`, ...spotNear(scene, scene.place('g')) },
    ...ahead,
  ],
  removes: (_, [next, ...rest]) => (next.kind === 'pickup' && !next.boards ? rest : [next, ...rest]),
  nudges: (scene, [next, ...rest]) => [{ ...next, ...spotNear(scene, next) }, ...rest],
  moves: (scene, [next, ...rest]) => [{ ...next, ...spotNear(scene, scene.place('s')) }, ...rest],
};

async function correctAtShownFare(scene, booking, body) {
  const { fare } = await scene.desk(correctionsApi.preview, booking, body);
  const corrected = await scene.desk(correctionsApi.correct, booking, {
    ...body,
    version: booking.version,
    expectedFare: fare,
  });
  expect(corrected.fareQuoted, 'the fare that was shown').toBe(fare);
  expect(corrected.fareFinal, 'the final fare').toBe(booking.fareFinal);
}

function isInvoiced(scene, { id }) {
  const isBilled = scene.payments.some(
    (row) => row.bookingId === id && row.method === 'billed' && stands(row),
  );
  return isBilled && scene.invoices.some(({ bookingIds }) => bookingIds.includes(id));
}

export const correctionCommands = {
  'corrects the patient': {
    on: bookingsThat(({ status, anonymisedAt }) => status !== 'pending' && !anonymisedAt),
    play: (scene, booking) => correctAtShownFare(scene, booking, { patientAge: scene.story.length % 100 }),
  },
  'corrects the stops': {
    weight: 6,
    on: bookingsThat((booking) => isActive(booking.status) && countReached(booking) < booking.stops.length),
    play(scene, booking) {
      const how = scene.pick(
        Object.keys(REARRANGE).slice(pickupsOf(booking.stops).length < MAX_STOPS - 1 ? 0 : 1),
      );
      scene.tell(how);
      const reached = countReached(booking);
      const stops = [
        ...booking.stops.slice(0, reached),
        ...REARRANGE[how](scene, booking.stops.slice(reached)),
      ];
      return correctAtShownFare(scene, booking, {
        stops,
        manualKm: awaitsDrop(stops) ? undefined : scene.pick([undefined, 27]),
      });
    },
  },
  'corrects the hospital': {
    weight: 2,
    on: bookingsThat(
      (booking, scene) =>
        booking.status !== 'pending' && !booking.anonymisedAt && !isInvoiced(scene, booking),
    ),
    play: (scene, booking) =>
      correctAtShownFare(scene, booking, { hospitalId: scene.pick(scene.hospitals).hospital.id }),
  },
};
