import { z } from 'zod';
import { booking } from './bookingRecord';
import { CREW, endpoint, ROLES } from './endpoint';
import { byId, done, timestamp } from './fields';
import { recipient } from './invoices';
import { issuer, organisation } from './organisation';
import { payment } from './payments';
import { milestone } from './trips';

export const SIGNATURE_BOX = { width: 600, height: 240 };
export const MAX_SIGNATURE_LENGTH = 20_000;

/** Pen strokes as SVG path data within SIGNATURE_BOX, so that no image is ever stored or decoded. */
const signaturePath = z
  .string('must be text')
  .max(MAX_SIGNATURE_LENGTH, { error: `must be at most ${MAX_SIGNATURE_LENGTH} characters`, abort: true })
  .regex(/^(M\d{1,3} \d{1,3}(L\d{1,3} \d{1,3})+)+$/, 'must be strokes such as M10 20L30 40');

const tripBill = z.object({
  number: z.string(),
  issuedAt: timestamp,
  firstLayout: z.boolean(),
  /** Null where it is the patient's. */
  recipient: recipient.nullable(),
  /** The booking on issue. The bill is for `fareFinal` less `billed`, which is on the hospital's invoice. */
  trip: booking
    .pick({
      fareLines: true,
      fareFinal: true,
      billed: true,
      hospitalName: true,
      regNumber: true,
      assignedType: true,
    })
    .extend({ relievedRegNumber: z.string().nullish() }),
});
export type TripBill = z.output<typeof tripBill>;

const receipt = z.object({
  /** With the letterhead that the bill was issued under, or else the latest receipt. */
  organisation,
  booking,
  /** Null until the fare is final and some of it is paid or written off; with a hospital, until it is settled. */
  bill: tripBill.nullable(),
  /** Numbered, and not reversed since. Oldest first. */
  payments: z.array(payment.extend({ issuer })),
  signature: z.string().nullable(),
});
export type Receipt = z.output<typeof receipt>;

export const receiptsApi = {
  read: endpoint({
    method: 'GET',
    path: '/bookings/:id/receipt',
    summary: "Everything that a trip's receipt shows",
    access: ROLES,
    params: byId,
    response: receipt,
  }),
  sign: endpoint({
    method: 'PUT',
    path: '/bookings/:id/signature',
    summary: "Store the patient's signature for a dropped trip",
    access: CREW,
    params: byId,
    body: milestone.omit({ reason: true }).extend({ path: signaturePath }),
    response: done,
  }),
};
