import type { CreditNote, InvoiceInFull, InvoiceLine } from '@ambufleet/core/api/invoices';
import type { Organisation } from '@ambufleet/core/api/organisation';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { toCsv } from '@ambufleet/core/csv';
import { formatRupees, PAISE_PER_RUPEE } from '@ambufleet/core/money';
import { istDay } from '@ambufleet/core/time';
import { formatDueDate, formatPeriod } from '../../components/invoices/wording';
import { dotted, formatDate } from '../../text/format';
import { amountRow, GST_EXEMPTION, letterhead, type PrintedDocument } from '../../text/print/document';
import { html, type Html } from '../../text/print/html';

export function describeTrip({ vehicleType, routeKm, amount }: InvoiceLine): string {
  return dotted(amount < 0 && 'Credit', VEHICLE_TYPE_NAMES[vehicleType], routeKm !== null && `${routeKm} km`);
}

function hospitalAndTrips(invoice: InvoiceInFull, heading: string, trips: readonly InvoiceLine[]): Html {
  const lines = trips.map(
    (line) =>
      html`<tr>
        <td>${formatDate(line.completedAt)}</td>
        <td>${line.bookingNumber}</td>
        <td>${line.patientName}</td>
        <td>${describeTrip(line)}</td>
        <td class="amount">${formatRupees(line.amount)}</td>
      </tr>`,
  );
  return html`<h2>Billed to</h2>
    <p class="total">${invoice.hospitalName}</p>
    <p>${invoice.billingName}</p>
    <p>${invoice.billingAddress}</p>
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
      ${lines}
    </table>`;
}

/** What has happened since issue goes below the total, which never changes. */
function sinceIssue({ creditNotes, payments, due }: InvoiceInFull): Html[] {
  const transfers = payments.filter(({ kind }) => kind === 'transfer');
  const paid = payments.reduce((sum, { kind, amount }) => (kind === 'transfer' ? sum : sum + amount), 0);
  const rows = [
    ...creditNotes.map(({ number, amount }) => amountRow(`Credit note ${number}`, amount)),
    ...(paid === 0 ? [] : [amountRow('Paid', paid)]),
    ...transfers.map(({ amount, reference }) =>
      amountRow(`Credit ${amount < 0 ? 'to' : 'from'} ${reference}`, amount),
    ),
  ];
  return rows.length === 0
    ? []
    : [...rows, amountRow(due < 0 ? 'In credit' : 'To pay', Math.abs(due), 'total')];
}

export function invoiceDocument(invoice: InvoiceInFull, issuer: Organisation): PrintedDocument {
  const details = [invoice.number, `Issued ${formatDate(invoice.issuedAt)}`, `Due ${formatDueDate(invoice)}`];
  return {
    title: `Invoice ${invoice.number}`,
    body: html`${letterhead(issuer, 'Bill of supply', details)}
      ${hospitalAndTrips(invoice, `Ambulance trips, ${formatPeriod(invoice.period)}`, invoice.lines)}
      <table>
        ${amountRow('Total', invoice.total, 'total')} ${sinceIssue(invoice)}
      </table>
      ${issuer.upiId && html`<p class="note">UPI: ${issuer.upiId}</p>`} ${GST_EXEMPTION}`,
  };
}

export function creditNoteDocument(
  note: CreditNote,
  invoice: InvoiceInFull,
  issuer: Organisation,
): PrintedDocument {
  const details = [
    note.number,
    `Issued ${formatDate(note.issuedAt)}`,
    `Against ${invoice.number} of ${formatDate(invoice.issuedAt)}`,
  ];
  return {
    title: `Credit note ${note.number}`,
    body: html`${letterhead(issuer, 'Credit note', details)}
      ${hospitalAndTrips(invoice, 'No longer charged to the hospital', [note])}
      <table>
        ${amountRow('Total credited', note.amount, 'total')}
      </table>
      ${GST_EXEMPTION}`,
  };
}

export function invoiceCsv({ number, lines }: InvoiceInFull): string {
  return toCsv([
    ['Invoice', 'Date', 'Booking', 'Patient', 'Vehicle type', 'Km', 'Amount (₹)'],
    ...lines.map((line) => [
      number,
      istDay(line.completedAt),
      line.bookingNumber,
      line.patientName,
      line.vehicleType,
      line.routeKm,
      line.amount / PAISE_PER_RUPEE,
    ]),
  ]);
}
