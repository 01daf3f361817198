import type { Booking } from '@ambufleet/core/api/bookingRecord';
import type { Organisation } from '@ambufleet/core/api/organisation';
import { PAYMENT_METHOD_NAMES, type Payment } from '@ambufleet/core/api/payments';
import { SIGNATURE_BOX, type Receipt, type TripBill } from '@ambufleet/core/api/receipts';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { expectedBalance } from '@ambufleet/core/balance';
import { formatRupees } from '@ambufleet/core/money';
import { isMeasured } from '@ambufleet/core/priceTerms';
import { formatIst } from '@ambufleet/core/time';
import { amountRow, billedTo, letterhead, type PrintedDocument } from './document';
import { documentFoot, serviceOf } from './gst';
import { html, type Html } from './html';
import { billedFare, changesSinceIssue, wholeFare } from './tripCharges';

type Tender = Pick<Payment, 'amount' | 'method' | 'reference'>;

function dated(moment: string): string {
  return formatIst(moment, 'D MMM YYYY, HH:mm');
}

export function describeTender({ method, reference }: Tender): string {
  return PAYMENT_METHOD_NAMES[method] + (reference ? ` (${reference})` : '');
}

function factRow(label: string, value: string | null): Html {
  return html`${
    value &&
    html`<tr>
      <th scope="row">${label}</th>
      <td dir="auto">${value}</td>
    </tr>`
  }`;
}

function describeVehicle({ regNumber, assignedType, vehicleType }: Booking): string | null {
  const [sent, booked] = [assignedType ?? vehicleType, vehicleType].map((type) => VEHICLE_TYPE_NAMES[type]);
  return regNumber && `${regNumber} (${sent}${sent === booked ? '' : `, charged as ${booked}`})`;
}

function nameBalance(balance: number, isFinal: boolean): string {
  if (isFinal) return balance < 0 ? 'Refund due' : 'Balance due';
  return balance < 0 ? 'In credit so far' : 'Balance so far';
}

function tripFacts(trip: Booking, service: string | null = null): Html {
  return html`<h2>Trip ${trip.number}</h2>
    <table>
      ${[
        factRow('Service', service),
        factRow('Patient', trip.patientName),
        factRow('Patient reference', trip.patientReference),
        factRow('Hospital', trip.hospitalName),
        trip.stops.map(({ kind, address }) => factRow(kind === 'drop' ? 'Drop' : 'Pickup', address)),
        trip.diversions?.map(({ from }) => factRow('Diverted from', from)) ?? [],
        factRow('Booked for', trip.droppedAt ? null : dated(trip.scheduledAt)),
        factRow('Cancelled', trip.cancelledAt && dated(trip.cancelledAt)),
        factRow('Dropped', trip.droppedAt && dated(trip.droppedAt)),
        factRow('Distance', isMeasured(trip) ? `${trip.routeKm} km` : null),
        factRow('Ambulance', describeVehicle(trip)),
        factRow('In relief of', trip.handover?.regNumber ?? null),
        factRow('Driver', trip.driverName),
      ]}
    </table>`;
}

function paymentsAndBalance(trip: Booking, paymentRows: Html[]): Html {
  const [balance, isFinal] = [expectedBalance(trip), trip.fareFinal !== null];
  return html`<h2>Payments</h2>
    <table>
      ${paymentRows} ${trip.writtenOff > 0 && amountRow('Written off', trip.writtenOff)}
      ${balance !== null && amountRow(nameBalance(balance, isFinal), Math.abs(balance), 'total')}
    </table>`;
}

function signatureBlock(path: string | null): Html {
  const { width, height } = SIGNATURE_BOX;
  return html`${
    path &&
    html`<div class="signed">
      <h2>Signed by the patient or attendant</h2>
      <svg role="img" aria-label="Signature" width="${width / 2}" viewBox="0 0 ${width} ${height}">
        <path
          d="${path}"
          fill="none"
          stroke="#111"
          stroke-width="3"
          stroke-linecap="round"
          stroke-linejoin="round"
        />
      </svg>
    </div>`
  }`;
}

const KIND_NAMES = { fare: '', advance: 'Advance · ', refund: 'Refund · ' };

function nameReceipt(number: string): string {
  return `${number.startsWith('V/') ? 'Refund' : 'Receipt'} ${number}`;
}

function paymentRow(payment: Payment, isDated: boolean): Html {
  const day = isDated ? `${formatIst(payment.recordedAt, 'D MMM YYYY')} · ` : '';
  return amountRow(
    `${payment.receiptNumber} · ${day}${KIND_NAMES[payment.kind]}${describeTender(payment)}`,
    payment.amount,
  );
}

function asIssued(booking: Booking, { trip }: TripBill): Booking {
  const [handover, regNumber] = [booking.handover, trip.relievedRegNumber];
  return { ...booking, ...trip, handover: handover && regNumber ? { ...handover, regNumber } : null };
}

/** As version 0.1.0 printed it: under a receipt's number, and for the whole fare. */
function firstLayoutBill(
  { organisation, booking, payments, signature }: Receipt,
  bill: TripBill,
): PrintedDocument {
  const [title, issued] = [nameReceipt(bill.number), { ...asIssued(booking, bill), billed: 0 }];
  const rows = payments.map((payment) => paymentRow(payment, false));
  return {
    title,
    body: html`${[
      letterhead(organisation, 'Bill of supply', [title, dated(bill.issuedAt)]),
      tripFacts(issued),
      wholeFare(issued),
      changesSinceIssue(issued, { ...booking, billed: 0 }),
      paymentsAndBalance(booking, rows),
      signatureBlock(signature),
      documentFoot(organisation, [booking], true),
    ]}`,
  };
}

function billOfSupply(
  { organisation, booking, payments, signature }: Receipt,
  bill: TripBill,
): PrintedDocument {
  const title = `Bill ${bill.number}`;
  const rows = payments.flatMap((payment) => (payment.method === 'billed' ? [] : paymentRow(payment, true)));
  return {
    title,
    body: html`${[
      letterhead(organisation, 'Bill of supply', [title, dated(bill.issuedAt)]),
      bill.recipient && billedTo(bill.recipient),
      tripFacts(
        { ...asIssued(booking, bill), ...(bill.recipient && { hospitalName: null }) },
        serviceOf(booking).name,
      ),
      billedFare(bill.trip),
      changesSinceIssue(bill.trip, booking),
      paymentsAndBalance(booking, rows),
      signatureBlock(signature),
      documentFoot(organisation, [booking]),
    ]}`,
  };
}

/** The latest receipt heads the page. */
function statement({ organisation, booking, payments, signature }: Receipt): PrintedDocument {
  const latest = payments.at(-1);
  const title = nameReceipt(latest?.receiptNumber ?? booking.number);
  const heading = booking.fareFinal === null ? 'Advance receipt' : 'Trip statement';
  const rows = payments.map((payment) => paymentRow(payment, true));
  return {
    title,
    body: html`${[
      letterhead(organisation, heading, latest ? [title, dated(latest.recordedAt)] : [title]),
      tripFacts(booking, serviceOf(booking).name),
      wholeFare(booking),
      paymentsAndBalance(booking, rows),
      booking.billed > 0 &&
        html`<p class="note">
          ${formatRupees(booking.billed)} is charged on the hospital’s monthly bill of supply.
        </p>`,
      signatureBlock(signature),
      documentFoot(organisation, [booking]),
    ]}`,
  };
}

/** A trip's one bill of supply, listing its receipts, or while it has none a statement of them. */
export function receiptDocument(receipt: Receipt): PrintedDocument {
  const { bill } = receipt;
  if (!bill) return statement(receipt);
  return (bill.firstLayout ? firstLayoutBill : billOfSupply)(receipt, bill);
}

/** The receipt or refund voucher for one payment alone. */
export function paymentDocument(
  { booking, bill }: Receipt,
  payment: Receipt['payments'][number],
): PrintedDocument {
  const number = payment.receiptNumber ?? booking.number;
  const against = bill && payment.kind !== 'advance' ? [`Against bill ${bill.number}`] : [];
  const details = [number, dated(payment.recordedAt), ...against];
  const isRefund = payment.kind === 'refund';
  return {
    title: nameReceipt(number),
    body: html`${letterhead(payment.issuer, isRefund ? 'Refund voucher' : 'Receipt', details)}
      <h2>Trip ${booking.number}</h2>
      <table>
        ${[factRow('Service', serviceOf(booking).name), factRow('Patient', booking.patientName)]}
      </table>
      <h2>${isRefund ? 'Paid back' : 'Received'}</h2>
      <table>
        ${amountRow(KIND_NAMES[payment.kind] + describeTender(payment), Math.abs(payment.amount), 'total')}
      </table>
      ${documentFoot(payment.issuer, [booking])}`,
  };
}

/** What a driver with no signal hands over. `trip` already counts the `unsent` payments. */
export function acknowledgementDocument(
  organisation: Organisation,
  trip: Booking,
  unsent: readonly Tender[],
  signature: string | null,
): PrintedDocument {
  const earlier = unsent.reduce((rest, { amount }) => rest - amount, trip.paid);
  const rows = unsent.map((tender) => amountRow(describeTender(tender), tender.amount));
  return {
    title: `Provisional acknowledgement ${trip.number}`,
    body: html`${[
        letterhead(organisation, 'Provisional acknowledgement', ['Not a receipt']),
        tripFacts(trip),
        wholeFare(trip),
        paymentsAndBalance(trip, earlier > 0 ? [amountRow('Recorded earlier', earlier), ...rows] : rows),
        signatureBlock(signature),
      ]}
      <p class="note">Made without a connection. Quote ${trip.number} to get the numbered receipt.</p>`,
  };
}
