import type { CreditNote, InvoiceInFull, InvoiceLine } from '@ambufleet/core/api/invoices';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { toCsv } from '@ambufleet/core/csv';
import { formatRupees, PAISE_PER_RUPEE } from '@ambufleet/core/money';
import { describeRoute } from '@ambufleet/core/stops';
import { istDay } from '@ambufleet/core/time';
import { formatDueDate, formatPeriod } from '../../components/invoices/wording';
import { dotted, formatDate } from '../../text/format';
import { amountRow, billedTo, letterhead, type PrintedDocument } from '../../text/print/document';
import { documentFoot, serviceOf, servicesOf } from '../../text/print/gst';
import { html, type Html } from '../../text/print/html';

export function describeTrip({ vehicleType, routeKm, amount }: InvoiceLine): string {
  return dotted(amount < 0 && 'Credit', VEHICLE_TYPE_NAMES[vehicleType], routeKm !== null && `${routeKm} km`);
}

function firstLayoutRow(line: InvoiceLine): Html {
  const cells = [formatDate(line.completedAt), line.bookingNumber, line.patientName, describeTrip(line)];
  return html`<tr>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
    <td class="amount">${formatRupees(line.amount)}</td>
  </tr>`;
}

function tripRow(line: InvoiceLine): Html {
  return html`<tr>
    <td class="unbroken">${formatDate(line.completedAt)}</td>
    <td class="unbroken">${line.bookingNumber}</td>
    <td width="22%">
      ${line.patientName}
      <p class="detail">${line.patientReference}</p>
    </td>
    <td>
      ${dotted(describeTrip(line), line.regNumber)}
      <p class="detail">${describeRoute(line.route)}</p>
    </td>
    <td class="amount">${formatRupees(line.amount)}</td>
  </tr>`;
}

function hospitalAndTrips(
  invoice: InvoiceInFull,
  heading: string,
  trips: readonly InvoiceLine[],
  firstLayout: boolean,
): Html {
  return html`${billedTo(invoice)}
    <h2>${heading}</h2>
    <table>
      <thead>
        <tr>
          <th>Date</th>
          <th>Booking</th>
          <th>Patient</th>
          <th>Trip</th>
          <th class="amount">Amount</th>
        </tr>
      </thead>
      ${trips.map(firstLayout ? firstLayoutRow : tripRow)}
    </table>`;
}

/** The value of each service, since they are reported apart. */
function serviceRows(trips: readonly InvoiceLine[]): Html[] {
  return servicesOf(trips).map((service) =>
    amountRow(
      service.name,
      trips.reduce((sum, trip) => (serviceOf(trip) === service ? sum + trip.amount : sum), 0),
    ),
  );
}

/** What has happened since issue goes below the total, which never changes. */
function sinceIssue({ creditNotes, payments, tds, writtenOff, due }: InvoiceInFull): Html[] {
  const transfers = payments.filter(({ kind }) => kind === 'transfer');
  const settled = payments.reduce((sum, { kind, amount }) => (kind === 'transfer' ? sum : sum + amount), 0);
  const rows = [
    ...creditNotes.map(({ number, amount }) => amountRow(`Credit note ${number}`, amount)),
    ...Object.entries({
      Paid: settled - tds - writtenOff,
      'TDS deducted': tds,
      'Written off': writtenOff,
    }).flatMap(([label, amount]) => (amount === 0 ? [] : amountRow(label, amount))),
    ...transfers.map(({ amount, reference }) =>
      amountRow(`Credit ${amount < 0 ? 'to' : 'from'} ${reference}`, amount),
    ),
  ];
  return rows.length === 0
    ? []
    : [...rows, amountRow(due < 0 ? 'In credit' : 'To pay', Math.abs(due), 'total')];
}

export function invoiceDocument(invoice: InvoiceInFull): PrintedDocument {
  const { issuer, lines, firstLayout } = invoice;
  const details = [invoice.number, `Issued ${formatDate(invoice.issuedAt)}`, `Due ${formatDueDate(invoice)}`];
  return {
    title: `Invoice ${invoice.number}`,
    body: html`${letterhead(issuer, 'Bill of supply', details)}
      ${hospitalAndTrips(invoice, `Ambulance trips, ${formatPeriod(invoice.period)}`, lines, firstLayout)}
      <table>
        ${!firstLayout && serviceRows(lines)} ${amountRow('Total', invoice.total, 'total')}
        ${sinceIssue(invoice)}
      </table>
      ${issuer.upiId && html`<p class="note">UPI: ${issuer.upiId}</p>`}
      ${documentFoot(issuer, lines, firstLayout)}`,
  };
}

export function creditNoteDocument(note: CreditNote, invoice: InvoiceInFull): PrintedDocument {
  const details = [
    note.number,
    `Issued ${formatDate(note.issuedAt)}`,
    `Against ${invoice.number} of ${formatDate(invoice.issuedAt)}`,
  ];
  return {
    title: `Credit note ${note.number}`,
    body: html`${letterhead(note.issuer, 'Credit note', details)}
      ${hospitalAndTrips(invoice, 'No longer charged to the hospital', [note], note.firstLayout)}
      <table>
        ${!note.firstLayout && serviceRows([note])} ${amountRow('Total credited', note.amount, 'total')}
      </table>
      ${documentFoot(note.issuer, [note], note.firstLayout)}`,
  };
}

export function invoiceCsv({ number, lines }: InvoiceInFull): string {
  return toCsv([
    [
      'Invoice',
      'Date',
      'Booking',
      'Patient',
      'Vehicle type',
      'Km',
      'Amount (₹)',
      'Patient reference',
      'Vehicle',
      'Route',
    ],
    ...lines.map((line) => [
      number,
      istDay(line.completedAt),
      line.bookingNumber,
      line.patientName,
      line.vehicleType,
      line.routeKm,
      line.amount / PAISE_PER_RUPEE,
      line.patientReference,
      line.regNumber,
      describeRoute(line.route),
    ]),
  ]);
}
