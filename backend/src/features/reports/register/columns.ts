import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { balanceOf } from '@ambufleet/core/balance';
import { fareLinesOf } from '@ambufleet/core/bookingLines';
import { STATUS_NAMES } from '@ambufleet/core/bookingStatus';
import type { FareLine } from '@ambufleet/core/fareLines';
import { PAISE_PER_RUPEE } from '@ambufleet/core/money';
import { isMeasured } from '@ambufleet/core/priceTerms';
import { describeRoute } from '@ambufleet/core/stops';
import { IST_OFFSET, toMillis } from '@ambufleet/core/time';
import type { FiledTrip } from './trips';

type Trip = FiledTrip & { lines: FareLine[] };
type Tender = Trip['tenders'][number];

/** A spreadsheet's times have no zone, so a date's UTC fields hold Indian wall time. */
export type Cell = string | number | Date | null;

export interface Column {
  header: string;
  kind: 'words' | 'longWords' | 'time' | 'km' | 'money';
  cell: (trip: Trip) => Cell;
}

function words(header: string, text: (trip: Trip) => string | null): Column {
  return { header, kind: 'words', cell: (trip) => text(trip) || null };
}

function longWords(header: string, text: (trip: Trip) => string | null): Column {
  return { ...words(header, text), kind: 'longWords' };
}

function time(header: string, field: keyof Trip & `${string}At`): Column {
  return { header, kind: 'time', cell: ({ [field]: at }) => at && new Date(toMillis(at) + IST_OFFSET) };
}

function money(header: string, paise: (trip: Trip) => number | null): Column {
  function cell(trip: Trip) {
    const amount = paise(trip);
    return amount && amount / PAISE_PER_RUPEE;
  }
  return { header, kind: 'money', cell };
}

const sum = (items: readonly { amount: number }[]) => items.reduce((total, { amount }) => total + amount, 0);

function tendered(header: string, counts: (tender: Tender) => unknown): Column {
  return money(header, ({ tenders }) => sum(tenders.filter(counts)));
}

function documents(header: string, kind: 'receipt' | 'invoice' | 'creditNote'): Column {
  return words(header, ({ tenders }) =>
    [...new Set(tenders.flatMap((tender) => tender[kind] ?? []))].join(', '),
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
    longWords('Hospital', (trip) => trip.hospitalName),
    words('Referral source', (trip) => trip.referralSource),
    time('Booked for', 'scheduledAt'),
    time('Dispatched', 'dispatchedAt'),
    time('Arrived', 'firstArrivedAt'),
    time('Picked up', 'pickedUpAt'),
    time('Dropped', 'droppedAt'),
    longWords('Stops', (trip) => describeRoute(trip.route)),
    { header: 'Km', kind: 'km', cell: (trip) => (trip.droppedAt && isMeasured(trip) ? trip.routeKm : null) },
    words('Vehicle type', (trip) => VEHICLE_TYPE_NAMES[trip.vehicleType]),
    words('Vehicle', (trip) => trip.regNumber),
    words('Driver', (trip) => trip.driverName),
    ...Object.entries(LINE_HEADERS).map(([kind, header]) =>
      money(header, ({ lines }) => sum(lines.filter((line) => line.kind === kind)) || null),
    ),
    money('Fare', (trip) => trip.fareFinal),
    tendered('Cash', ({ method }) => method === 'cash'),
    tendered('UPI', ({ method }) => method === 'upi'),
    tendered('Card', ({ method }) => method === 'card'),
    money('Billed to hospital', (trip) => trip.billed),
    money('Written off', (trip) => trip.writtenOff),
    money('Balance', balanceOf),
    money('Revenue', (trip) => (trip.status === 'dropped' ? null : trip.fareFinal)),
    tendered('Invoiced', ({ invoice, creditNote }) => invoice ?? creditNote),
    words('Bill', (trip) => trip.billNumber),
    documents('Receipts', 'receipt'),
    documents('Invoices', 'invoice'),
    documents('Credit notes', 'creditNote'),
  ];
}

export function rowOf(columns: readonly Column[], filed: FiledTrip): Cell[] {
  // With no final fare, the lines would be those of a quote that nobody was charged.
  const trip = { ...filed, lines: filed.fareFinal === null ? [] : fareLinesOf(filed) };
  return columns.map(({ cell }) => cell(trip));
}
