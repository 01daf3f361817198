import { z } from 'zod';
import { CREW, DESK, endpoint, ROLES } from './endpoint';
import {
  byId,
  choice,
  id,
  itemsOf,
  optional,
  pageOf,
  paging,
  paise,
  requiredText,
  text,
  timestamp,
} from './fields';
import { milestone } from './trips';

export const PAYMENT_METHODS = ['cash', 'upi', 'card', 'billed'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export const PAYMENT_METHOD_NAMES: Record<PaymentMethod, string> = {
  cash: 'Cash',
  upi: 'UPI',
  card: 'Card',
  billed: 'Billed to hospital',
};

/** `advance`: taken before there was a final fare. `refund`: paid back. A reversal has its original's kind. */
export const PAYMENT_KINDS = ['fare', 'advance', 'refund'] as const;

/** `returned`: it was handed back. `duplicate`: another payment already records the same money. */
export const REVIEW_OUTCOMES = ['applied', 'returned', 'duplicate'] as const;
export type ReviewOutcome = (typeof REVIEW_OUTCOMES)[number];
/** `review`: a driver took money that the trip could not accept. */
export const PAYMENT_STATES = ['review', ...REVIEW_OUTCOMES] as const;

export const payment = z.object({
  id,
  bookingId: id,
  bookingNumber: z.string(),
  kind: z.enum(PAYMENT_KINDS),
  /** Negative for a refund. A reversal is the opposite of its original. */
  amount: z.number(),
  method: z.enum(PAYMENT_METHODS),
  reference: z.string().nullable(),
  /** Null on a reversal, and until the payment is applied. */
  receiptNumber: z.string().nullable(),
  state: z.enum(PAYMENT_STATES),
  reviewReason: z.string().nullable(),
  reversesId: id.nullable(),
  reversed: z.boolean(),
  /** The payment that records the same money. In review, the one that seems to. */
  duplicateOf: id.nullable(),
  /** On the reversal of an invoiced amount. */
  creditNoteNumber: z.string().nullable(),
  /** Who took the money, which is not always who recorded it. */
  collectedBy: id,
  collectedByName: z.string(),
  recordedBy: id,
  recordedByName: z.string(),
  recordedAt: timestamp,
});
export type Payment = z.output<typeof payment>;

export const paymentInput = milestone.omit({ reason: true }).extend({
  bookingId: id,
  amount: paise.min(1, 'must be more than zero'),
  method: choice(PAYMENT_METHODS),
  reference: optional(text(100)),
  /** For the desk: the driver who took the money. By default it is whoever records it. */
  collectedBy: optional(id),
});

export const refundInput = paymentInput.pick({ amount: true, reference: true, collectedBy: true }).extend({
  method: choice(['cash', 'upi', 'card']),
});

const one = { params: byId, response: payment };

export const paymentsApi = {
  create: endpoint({
    method: 'POST',
    path: '/payments',
    summary: 'Record a payment; before there is a final fare, the desk takes it as an advance',
    access: CREW,
    status: 201,
    body: paymentInput,
    response: payment,
  }),
  list: endpoint({
    method: 'GET',
    path: '/payments',
    summary: 'List payments, oldest first',
    access: ROLES,
    query: z.object({ ...paging, bookingId: id.optional(), state: choice(PAYMENT_STATES).optional() }),
    response: pageOf(payment),
  }),
  read: endpoint({ ...one, method: 'GET', path: '/payments/:id', summary: 'Read a payment', access: ROLES }),
  reverse: endpoint({
    ...one,
    method: 'POST',
    path: '/payments/:id/reverse',
    summary: 'Reverse a mistaken payment; the answer is the reversal',
    access: DESK,
    status: 201,
    body: z.object({ reason: requiredText(500) }),
  }),
  review: endpoint({
    ...one,
    method: 'POST',
    path: '/payments/:id/review',
    summary: 'Apply stray money to its trip, or note that it was handed back or is already recorded',
    access: DESK,
    body: z.object({
      outcome: choice(REVIEW_OUTCOMES),
      /** Needed for `duplicate` only where several payments could be the same money. */
      duplicateOf: optional(id),
      reason: optional(text(500)),
    }),
  }),
  refund: endpoint({
    ...one,
    method: 'POST',
    path: '/bookings/:id/refunds',
    summary: 'Record that money owed back on a booking was paid; the answer is a negative payment',
    access: DESK,
    status: 201,
    body: refundInput,
  }),
  collectors: endpoint({
    method: 'GET',
    path: '/bookings/:id/drivers',
    summary: 'The drivers who have held a trip, and so may have taken its money; the latest first',
    access: DESK,
    params: byId,
    response: itemsOf(z.object({ id, name: z.string() })),
  }),
};
