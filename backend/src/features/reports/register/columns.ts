import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { balanceOf } from '@ambufleet/core/balance';
import { fareLinesOf } from '@ambufleet/core/bookingLines';
import { STATUS_NAMES } from '@ambufleet/core/bookingStatus';
import type { FareLine } from '@ambufleet/core/fareLines';
import { PAISE_PER_RUPEE } from '@ambufleet/core/money';
import { isMeasured } from '@ambufleet/core/priceTerms';
import { describeRoute } from '@ambufleet/core/stops';
import { IST_OFFSET, toIso, toMillis } from '@ambufleet/core/time';
import type { FiledTrip as Trip } from './trips';

/** The sum of a trip's fare lines of each kind. */
type Charges = Map<string, number>;

/** A spreadsheet's times have no zone, so a date's UTC fields hold Indian wall time. */
export type Cell = string | number | Date | null;

export interface Column {
  header: string;
  kind: 'words' | 'longWords' | 'time' | 'km' | 'money';
  cell: (trip: Trip, charges: Charges) => Cell;
}

function words(header: string, text: (trip: Trip) => string | null): Column {
  return { header, kind: 'words', cell: (trip) => text(trip) || null };
}

function longWords(header: string, text: (trip: Trip) => string | null): Column {
  return { ...words(header, text), kind: 'longWords' };
}

function time(header: string, field: keyof Trip & `${string}At`): Column {
  return {
    header,
    kind: 'time',
    cell: ({ [field]: at }) => (at === null ? null : new Date(toMillis(at) + IST_OFFSET)),
  };
}

function money(header: string, paise: (trip: Trip, charges: Charges) => number | null): Column {
  function cell(trip: Trip, charges: Charges) {
    const amount = paise(trip, charges);
    return amount && amount / PAISE_PER_RUPEE;
  }
  return { header, kind: 'money', cell };
}

function documents(header: string, field: 'receipts' | 'invoices' | 'creditNotes'): Column {
  return words(
    header,
    ({ [field]: numbers }) => numbers && [...new Set(numbers.split(' '))].sort().join(', '),
  );
}

/** An included extra costs nothing. Any new kind of line needs a column, or the row would not add up. */
const LINE_HEADERS: Record<Exclude<FareLine['kind'], 'included'>, string> = {
  base: 'Base fare',
  distance: 'Extra km charge',
  return: 'Return charge',
  night: 'Night charge',
  fixed: 'Fixed price',
  agreed: 'Agreed fare',
  extra: 'Extras',
  waiting: 'Waiting',
  toll: 'Tolls',
  parking: 'Parking',
  rounding: 'Rounding',
  adjustment: 'Adjustment',
  cancellation: 'Cancellation charge',
};

const PATIENT = [
  words('Patient', (trip) => trip.patientName),
  words('Patient reference', (trip) => trip.patientReference),
];

export function registerColumns(namesPatients: boolean): Column[] {
  return [
    time('Date', 'filedAt'),
    words('Booking', (trip) => trip.number),
    words('Status', (trip) => STATUS_NAMES[trip.status]),
    ...(namesPatients ? PATIENT : []),
    longWords('Hospital', (trip) => trip.hospital),
    words('Referral source', (trip) => trip.referralSource),
    time('Booked for', 'scheduledAt'),
    time('Dispatched', 'dispatchedAt'),
    time('Arrived', 'firstArrivedAt'),
    time('Picked up', 'pickedUpAt'),
    time('Dropped', 'droppedAt'),
    longWords('Stops', (trip) => describeRoute(trip.route)),
    { header: 'Km', kind: 'km', cell: (trip) => (trip.droppedAt && isMeasured(trip) ? trip.routeKm : null) },
    words('Vehicle type', (trip) => VEHICLE_TYPE_NAMES[trip.vehicleType]),
    words('Vehicle', (trip) => trip.vehicle),
    words('Driver', (trip) => trip.driver),
    ...Object.entries(LINE_HEADERS).map(([kind, header]) =>
      money(header, (_trip, charges) => charges.get(kind) || null),
    ),
    money('Fare', (trip) => trip.fareFinal),
    money('Cash', (trip) => trip.cash),
    money('UPI', (trip) => trip.upi),
    money('Card', (trip) => trip.card),
    money('Billed to hospital', (trip) => trip.billed),
    money('Written off', (trip) => trip.writtenOff),
    money('Balance', balanceOf),
    money('Revenue', (trip) => (trip.status === 'dropped' ? null : trip.fareFinal)),
    money('Invoiced', (trip) => trip.invoiced),
    words('Bill', (trip) => trip.bill),
    documents('Receipts', 'receipts'),
    documents('Invoices', 'invoices'),
    documents('Credit notes', 'creditNotes'),
  ];
}

function chargesOf(trip: Trip): Charges {
  const charges: Charges = new Map();
  // With no final fare, the lines would be those of a quote that nobody was charged.
  if (trip.fareFinal === null) return charges;
  for (const { kind, amount } of fareLinesOf({ ...trip, scheduledAt: toIso(trip.scheduledAt) }))
    charges.set(kind, (charges.get(kind) ?? 0) + amount);
  return charges;
}

export function rowOf(columns: readonly Column[], trip: Trip): Cell[] {
  const charges = chargesOf(trip);
  return columns.map(({ cell }) => cell(trip, charges));
}
