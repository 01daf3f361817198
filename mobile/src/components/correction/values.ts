import { placeInput, type Booking } from '@ambufleet/core/api/bookingRecord';
import { correction, correctionsApi, type Correction } from '@ambufleet/core/api/corrections';
import { nameNeeds } from '@ambufleet/core/api/needs';
import { formatPhone } from '@ambufleet/core/phone';
import { countReached } from '@ambufleet/core/stopIdentity';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { describeStop } from '../../text/road';

const stopRow = z.object({
  kind: z.enum(['pickup', 'drop']),
  place: placeInput.omit({ directions: true }),
  directions: placeInput.shape.directions,
  boards: z.boolean(),
});

export const correctionForm = correctionsApi.correct.body
  .omit({ version: true, expectedFare: true })
  .extend({ stops: z.array(stopRow) });
export type Values = z.input<typeof correctionForm>;
export type CorrectionForm = UseFormReturn<Values, unknown, z.output<typeof correctionForm>>;

/** How each part of a booking that can be corrected is named, and how its value reads. */
export const PARTS = {
  patientName: ['Patient name', (booking) => booking.patientName],
  patientAge: ['Age', (booking) => booking.patientAge],
  patientSex: ['Sex', (booking) => booking.patientSex],
  patientPhone: ['Phone', ({ patientPhone }) => patientPhone && formatPhone(patientPhone)],
  patientReference: ['Patient reference', (booking) => booking.patientReference],
  condition: ['Condition', (booking) => booking.condition],
  needs: ['Needs', (booking) => nameNeeds(booking.needs) || null],
  hospitalId: ['Hospital', (booking) => booking.hospitalName ?? 'none'],
  stops: [
    'Stops',
    ({ stops }) =>
      stops
        .map(({ address, carriageway, directions }) => describeStop(address, carriageway, directions))
        .join(' → '),
  ],
} satisfies Record<string, [string, (booking: Booking) => string | number | null]>;
export type Part = keyof typeof PARTS;

/** Any longer, and a notice of it would push its own buttons off a phone. */
const LONGEST_TEXT = 160;

export function textOf(part: Part, booking: Booking): string {
  const text = String(PARTS[part][1](booking) ?? 'blank');
  return text.length > LONGEST_TEXT ? `${text.slice(0, LONGEST_TEXT)}…` : text;
}

/** The form for a booking, with `proposed` already typed in. */
export function valuesOf(booking: Booking, proposed: Correction = {}): Values {
  const {
    patientName,
    patientAge,
    patientSex,
    patientPhone,
    patientReference,
    condition,
    needs,
    hospitalId,
  } = {
    ...booking,
    ...proposed,
  };
  const reached = countReached(booking);
  const stops = [...booking.stops.slice(0, reached), ...(proposed.stops ?? booking.stops).slice(reached)];
  return {
    ...{
      patientName: patientName ?? '',
      patientAge,
      patientSex,
      patientReference: patientReference ?? '',
      condition: condition ?? '',
      needs,
      hospitalId,
    },
    patientPhone: patientPhone?.replace(/^\+91/, '') ?? '',
    stops: stops.map(
      ({ kind, address, lat, lon, approximate = false, carriageway, directions, boards = false }) => ({
        kind,
        place: { address, lat, lon, approximate, carriageway },
        directions: directions ?? '',
        boards,
      }),
    ),
    manualKm: booking.droppedAt ? null : (proposed.manualKm ?? null),
    reason: '',
  };
}

/** As the server would hold it; undefined while it is not valid. */
function stored(part: Part, values: Values): unknown {
  const stops = values.stops.map(({ place, kind, directions, boards }) => ({
    ...place,
    kind,
    directions,
    boards,
  }));
  return correction.shape[part].safeParse({ ...values, stops }[part]).data;
}

export function partsChanged(before: Values, after: Values): Part[] {
  return (Object.keys(PARTS) as Part[]).filter(
    (part) => JSON.stringify(stored(part, before)) !== JSON.stringify(stored(part, after)),
  );
}

/** Only what differs from the booking is sent, so that nothing else can be overwritten. */
export function correctionOf(booking: Booking, values: Values): Correction {
  const parts = partsChanged(valuesOf(booking), values).map((part) => [part, stored(part, values)]);
  const manualKm = correction.shape.manualKm.safeParse(values.manualKm).data;
  return { ...Object.fromEntries(parts), ...(manualKm && { manualKm }) };
}
