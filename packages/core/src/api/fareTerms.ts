import { z } from 'zod';
import { booking } from './bookingRecord';
import { DESK, endpoint } from './endpoint';
import { extraQuantity, extrasOf } from './extras';
import { byId, optional, text } from './fields';
import { wholeRupees } from './quotes';

const onBooking = { method: 'POST', access: DESK, params: byId, response: booking } as const;
const reason = optional(text(500));

/** Changes to what a trip is charged, which leave its route alone. */
export const fareTermsApi = {
  agree: endpoint({
    ...onBooking,
    path: '/bookings/:id/agreed-fare',
    summary: 'Agree a fare, or with null go back to the rates, until the fare is final',
    body: z.object({ agreedFare: wholeRupees.nullable(), reason }),
  }),
  setExtras: endpoint({
    ...onBooking,
    path: '/bookings/:id/extras',
    summary:
      'Give the real quantity of extras, booked or not. Those left out stand; a final fare is adjusted',
    body: z.object({ extras: extrasOf(extraQuantity).min(1, 'needs at least one extra'), reason }),
  }),
};
