import { emergenciesApi } from '@ambufleet/core/api/emergencies';
import { fareTermsApi } from '@ambufleet/core/api/fareTerms';
import { mishapsApi } from '@ambufleet/core/api/mishaps';
import { tripsApi } from '@ambufleet/core/api/trips';
import type { Host } from '../../http/host';
import { askForDrop } from './emergency';
import { agreeFare, expectAdjustable, setExtras } from './fareTerms';
import { onBooking, readBookingRecord } from './lockedBooking';
import { accept, codeRefusal, markStop, reissueCode, tryCode } from './milestones';
import { changeDrop, previewDrop } from './mishaps/diversion';
import { changeCrew, moveHandover, takeOver } from './mishaps/relief';
import { priceBooking } from './reprice';
import { expectFinalFare } from './requote';
import { adjustFare, writeOff } from './settlement';
import { transition } from './transition';
import { undoAssignment } from './undoAssignment';
import { bookingRenderer } from './view';
import { confirmWaiting } from './waiting';
import { describeWhereabouts } from './whereabouts';

export function attachTripRoutes(host: Host): void {
  const { context } = host;
  const render = bookingRenderer(context);

  host.write(
    tripsApi.transition,
    onBooking(context, (booking, { body }) => transition(booking, body)),
    render,
  );
  host.write(
    tripsApi.accept,
    onBooking(context, (booking, { body }) => accept(booking, body)),
    render,
  );
  host.write(
    tripsApi.arrive,
    onBooking(context, (booking, { params, body }) => markStop(booking, params.seq, 'arrivedAt', body)),
    render,
  );
  host.write(
    tripsApi.depart,
    onBooking(context, (booking, { params, body }) => markStop(booking, params.seq, 'leftAt', body)),
    render,
  );
  host.write(
    tripsApi.confirmWaiting,
    onBooking(context, (booking, { params, body }) => confirmWaiting(booking, params.seq, body)),
    render,
  );
  host.write(
    tripsApi.verifyCode,
    onBooking(context, (booking, { body }) => tryCode(booking, body)),
    async (call, id) => {
      const booking = await render(call, id);
      if (!booking.pickedUpAt) throw codeRefusal(booking.codeAttempts);
      return booking;
    },
  );
  host.write(tripsApi.reissueCode, onBooking(context, reissueCode), render);
  host.route(mishapsApi.whereabouts, async ({ actor, params, now }) =>
    describeWhereabouts(context, await readBookingRecord(context.db, actor, params.id), now),
  );
  host.write(tripsApi.changeCrew, (call, commit) => changeCrew(context, call, commit), render);
  host.write(
    tripsApi.undoAssignment,
    onBooking(context, (booking, { body }) => undoAssignment(booking, body)),
    render,
  );
  host.write(
    mishapsApi.moveHandover,
    onBooking(context, (booking, { body }) => moveHandover(booking, body.place)),
    render,
  );
  host.write(
    mishapsApi.takeOver,
    onBooking(context, (booking, { body }) => takeOver(booking, body)),
    render,
  );
  host.write(
    emergenciesApi.askForDrop,
    onBooking(context, (booking, { body }) => askForDrop(booking, body)),
    render,
  );
  host.route(mishapsApi.previewDrop, (call) => previewDrop(context, call));
  host.write(tripsApi.changeDrop, (call, commit) => changeDrop(context, call, commit), render);
  host.write(tripsApi.price, (call, commit) => priceBooking(context, call, commit), render);
  host.write(
    fareTermsApi.agree,
    onBooking(context, (booking, { body }) => agreeFare(booking, body)),
    render,
  );
  host.write(
    fareTermsApi.setExtras,
    onBooking(context, (booking, { body }) => setExtras(booking, body)),
    render,
  );
  host.write(
    tripsApi.adjustFare,
    onBooking(context, async (booking, { body }) => {
      expectFinalFare(booking.record, body);
      await expectAdjustable(booking, body.fareFinal);
      await adjustFare(booking, body.fareFinal, body.reason);
    }),
    render,
  );
  host.write(
    tripsApi.writeOff,
    onBooking(context, (booking, { body }) => writeOff(booking, body.amount, body.reason)),
    render,
  );
}
