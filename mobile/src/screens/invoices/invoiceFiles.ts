import type { InvoiceInFull, InvoiceLine } from '@ambufleet/core/api/invoices';
import type { Organisation } from '@ambufleet/core/api/organisation';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { toCsv } from '@ambufleet/core/csv';
import { formatRupees, PAISE_PER_RUPEE } from '@ambufleet/core/money';
import { istDay } from '@ambufleet/core/time';
import { formatDueDate, formatPeriod } from '../../components/invoices/wording';
import { dotted, formatDate } from '../../text/format';
import { amountRow, GST_EXEMPTION, letterhead, type PrintedDocument } from '../../text/print/document';
import { html } from '../../text/print/html';

export function describeTrip({ vehicleType, routeKm, amount }: InvoiceLine): string {
  return dotted(amount < 0 && 'Credit', VEHICLE_TYPE_NAMES[vehicleType], routeKm !== null && `${routeKm} km`);
}

export function invoiceDocument(invoice: InvoiceInFull, issuer: Organisation): PrintedDocument {
  const details = [invoice.number, `Issued ${formatDate(invoice.issuedAt)}`, `Due ${formatDueDate(invoice)}`];
  const lines = invoice.lines.map(
    (line) =>
      html`<tr>
        <td>${formatDate(line.completedAt)}</td>
        <td>${line.bookingNumber}</td>
        <td>${line.patientName}</td>
        <td>${describeTrip(line)}</td>
        <td class="amount">${formatRupees(line.amount)}</td>
      </tr>`,
  );
  return {
    title: `Invoice ${invoice.number}`,
    body: html`${letterhead(issuer, 'Bill of supply', details)}
      <h2>Billed to</h2>
      <p class="total">${invoice.hospitalName}</p>
      <p>${invoice.billingName}</p>
      <p>${invoice.billingAddress}</p>
      <h2>Ambulance trips, ${formatPeriod(invoice.period)}</h2>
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
      </table>
      <table>
        ${amountRow('Total', invoice.total, 'total')}
        ${invoice.paid > 0 && [amountRow('Paid', invoice.paid), amountRow('To pay', invoice.total - invoice.paid, 'total')]}
      </table>
      ${issuer.upiId && html`<p class="note">UPI: ${issuer.upiId}</p>`} ${GST_EXEMPTION}`,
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
