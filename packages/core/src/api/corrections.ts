import { z } from 'zod';
import { booking, bookingInput } from './bookingRecord';
import { DESK, endpoint } from './endpoint';
import { byId, optional, text } from './fields';
import { farePreview } from './mishaps';
import { expectedFare } from './trips';

export const PATIENT_FIELDS = [
  'patientName',
  'patientAge',
  'patientSex',
  'patientPhone',
  'patientReference',
  'condition',
  'needs',
] as const;

/** A field that is left out stands. `stops` is the whole list, with those already reached as they are. */
export const correction = z
  .object(bookingInput.shape)
  .pick({
    patientName: true,
    patientAge: true,
    patientSex: true,
    patientPhone: true,
    patientReference: true,
    condition: true,
    needs: true,
    hospitalId: true,
    stops: true,
    manualKm: true,
  })
  .partial();
export type Correction = z.output<typeof correction>;

const onBooking = { method: 'POST', access: DESK, params: byId } as const;

export const correctionsApi = {
  correct: endpoint({
    ...onBooking,
    path: '/bookings/:id/correct',
    summary: "Correct the patient's details, the hospital to bill, or stops not yet reached",
    body: correction.extend({ version: z.int().optional(), expectedFare, reason: optional(text(500)) }),
    response: booking,
  }),
  preview: endpoint({
    ...onBooking,
    path: '/bookings/:id/correct/preview',
    summary: 'The distance and fare that a correction would give; stores nothing',
    body: correction,
    response: farePreview,
  }),
};
