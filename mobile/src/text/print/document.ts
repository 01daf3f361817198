import type { Recipient } from '@ambufleet/core/api/invoices';
import type { Issuer } from '@ambufleet/core/api/organisation';
import { formatRupees } from '@ambufleet/core/money';
import { formatPhone } from '@ambufleet/core/phone';
import { html, type Html } from './html';

export interface PrintedDocument {
  /** Also names the PDF. */
  title: string;
  body: Html;
}

const STYLE = html`<style>
  @page {
    size: A4;
    margin: 16mm;
  }
  body {
    margin: 0;
    color: #111;
    font:
      13px/1.4 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    justify-content: space-between;
    gap: 32px;
    padding-bottom: 16px;
    border-bottom: 3px solid #d62828;
  }
  header > :last-child {
    flex: none;
    max-width: 50%;
    text-align: right;
  }
  h1,
  p {
    margin: 0;
  }
  h1,
  .issuer {
    font-size: 20px;
    font-weight: 700;
  }
  h2 {
    margin: 18px 0 4px;
    color: #4b5563;
    font-size: 11px;
    letter-spacing: 1px;
    text-transform: uppercase;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 4px 12px 4px 0;
    border-bottom: 1px solid #e5e7eb;
    text-align: left;
    vertical-align: top;
  }
  th[scope='row'] {
    width: 25%;
    color: #4b5563;
    font-weight: 400;
  }
  .amount {
    padding-right: 0;
    text-align: right;
    white-space: nowrap;
  }
  .total {
    font-weight: 700;
  }
  .note {
    margin-top: 18px;
    color: #4b5563;
    font-size: 12px;
  }
  .detail {
    color: #4b5563;
    font-size: 12px;
  }
  .address {
    white-space: pre-line;
  }
  .unbroken {
    white-space: nowrap;
  }
  .signed {
    float: left;
    margin-right: 24px;
    break-inside: avoid;
  }
  .signatory {
    margin: 20px 0 0 auto;
    width: 260px;
    text-align: right;
    break-inside: avoid;
  }
  .signatory > :last-child {
    margin-top: 48px;
    border-top: 1px solid #111;
  }
</style>`;

export function toPage({ title, body }: PrintedDocument): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${toFileName(title)}</title>
        ${STYLE}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}

export function toFileName(title: string): string {
  return title.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
}

/** Who issues the document, beside its heading and such details as its number and date. */
export function letterhead(issuer: Issuer, heading: string, details: readonly string[]): Html {
  return html`<header>
    <div>
      <p class="issuer">${issuer.name}</p>
      <p class="address">${issuer.address ?? issuer.city}</p>
      ${issuer.phone && html`<p>${formatPhone(issuer.phone)}</p>`}
      ${issuer.gstin && html`<p>GSTIN ${issuer.gstin}</p>`}
    </div>
    <div>
      <h1>${heading}</h1>
      ${details.map((detail) => html`<p>${detail}</p>`)}
    </div>
  </header>`;
}

export function billedTo({ hospitalName, billingName, billingAddress, hospitalGstin }: Recipient): Html {
  return html`<h2>Billed to</h2>
    <p class="total">${hospitalName}</p>
    <p>${billingName}</p>
    <p class="address">${billingAddress}</p>
    ${hospitalGstin && html`<p>GSTIN ${hospitalGstin}</p>`}`;
}

export function amountRow(label: string, paise: number, style: 'item' | 'total' = 'item'): Html {
  return html`<tr class="${style}">
    <td>${label}</td>
    <td class="amount">${formatRupees(paise)}</td>
  </tr>`;
}
