import { z } from 'zod';
import { ADMIN, endpoint } from './endpoint';
import {
  byId,
  calendarDay,
  choice,
  id,
  itemsOf,
  optional,
  pageOf,
  paging,
  paise,
  requiredText,
  text,
  timestamp,
} from './fields';
import { issuer } from './organisation';
import { VEHICLE_TYPES } from './vehicles';

export const ACCOUNT_HOLDERS = ['admin', 'hospital'] as const;
export const INVOICE_STATUSES = ['open', 'part_paid', 'paid'] as const;
export const INVOICE_PAYMENT_METHODS = ['bank', 'cheque', 'upi', 'cash', 'card'] as const;
/** The last two lower what is due, and are not money collected. */
export const SETTLING_METHODS = [...INVOICE_PAYMENT_METHODS, 'tds', 'write_off'] as const;
/** `credit` moves what was overpaid on one invoice to another of the same hospital. No money changes hands. */
export const INVOICE_ENTRY_METHODS = [...SETTLING_METHODS, 'credit'] as const;
export const INVOICE_ENTRY_KINDS = ['payment', 'refund', 'reversal', 'transfer'] as const;
export const INVOICE_PAYMENT_METHOD_NAMES: Record<(typeof INVOICE_PAYMENT_METHODS)[number], string> = {
  bank: 'Bank transfer',
  cheque: 'Cheque',
  upi: 'UPI',
  cash: 'Cash',
  card: 'Card',
};
export const SETTLING_METHOD_NAMES: Record<(typeof SETTLING_METHODS)[number], string> = {
  ...INVOICE_PAYMENT_METHOD_NAMES,
  tds: 'TDS',
  write_off: 'Write-off',
};

const period = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'must be a month, such as 2027-01');

/** The hospital that a bill is made out to, as its record stood on issue. */
export const recipient = z.object({
  hospitalName: z.string(),
  billingName: z.string().nullable(),
  billingAddress: z.string().nullable(),
  hospitalGstin: z.string().nullable(),
});
export type Recipient = z.output<typeof recipient>;

export const invoice = z.object({
  id,
  number: z.string(),
  hospitalId: id,
  ...recipient.shape,
  /** Issued before documents had a service code and a signatory line. */
  firstLayout: z.boolean(),
  period: z.string(),
  bookingIds: z.array(id),
  total: z.number(),
  /** Payments less refunds, TDS, write-offs, and credit moved from or to the hospital's other invoices. */
  paid: z.number(),
  /** Parts of `paid`. */
  tds: z.number(),
  writtenOff: z.number(),
  /** The sum of its credit notes. */
  credited: z.number(),
  /** Total, less paid and credited. Negative where the hospital has overpaid. */
  due: z.number(),
  dueDate: z.string(),
  status: z.enum(INVOICE_STATUSES),
  overdue: z.boolean(),
  issuedAt: timestamp,
});
export type Invoice = z.output<typeof invoice>;

const invoiceLine = z.object({
  bookingId: id,
  bookingNumber: z.string(),
  completedAt: timestamp,
  patientName: z.string().nullable(),
  patientReference: z.string().nullable(),
  /** The stops' addresses, in order. Empty once anonymised. */
  route: z.array(z.string()),
  regNumber: z.string().nullable(),
  vehicleType: z.enum(VEHICLE_TYPES),
  routeKm: z.number().nullable(),
  /** Negative only on an old invoice that took a reversal in place of a credit note. */
  amount: z.number(),
});
export type InvoiceLine = z.output<typeof invoiceLine>;

const invoicePayment = z.object({
  id,
  amount: z.number(),
  kind: z.enum(INVOICE_ENTRY_KINDS),
  method: z.enum(INVOICE_ENTRY_METHODS),
  reference: z.string().nullable(),
  reversed: z.boolean(),
  recordedAt: timestamp,
  receivedOn: z.string(),
});
export type InvoicePayment = z.output<typeof invoicePayment>;

const creditNote = invoiceLine.extend({
  id,
  number: z.string(),
  issuedAt: timestamp,
  issuer,
  firstLayout: z.boolean(),
});
export type CreditNote = z.output<typeof creditNote>;

const invoiceInFull = invoice.extend({
  /** While anything is due, its `upiId` is today's. */
  issuer,
  lines: z.array(invoiceLine),
  payments: z.array(invoicePayment),
  creditNotes: z.array(creditNote),
});
export type InvoiceInFull = z.output<typeof invoiceInFull>;

const balance = z.object({
  hospitalId: id,
  hospitalName: z.string(),
  outstanding: z.number(),
  overdue: z.number(),
  /** Overpaid, and waiting for a refund or the hospital's next invoice. */
  inCredit: z.number(),
  notInvoiced: z.number(),
  /** The invoices that could be issued now. */
  drafts: z.array(z.object({ period: z.string(), amount: z.number() })),
});
export type Balance = z.output<typeof balance>;

const refundInput = z.object({
  amount: z.int('must be a whole number of paise').min(1, 'must be more than zero'),
  method: choice(INVOICE_PAYMENT_METHODS),
  reference: optional(text(100)),
  /** Today, unless given. */
  receivedOn: optional(calendarDay),
});

export const invoicePaymentInput = refundInput.extend({
  method: choice(SETTLING_METHODS),
  /** Tax that the hospital kept back from this payment. It becomes an entry of its own. */
  tds: optional(paise),
});

const one = { params: byId, response: invoiceInFull };

export const invoicesApi = {
  list: endpoint({
    method: 'GET',
    path: '/invoices',
    summary: 'List invoices, newest first',
    access: ACCOUNT_HOLDERS,
    query: z.object({ ...paging, hospitalId: id.optional() }),
    response: pageOf(invoice),
  }),
  read: endpoint({
    ...one,
    method: 'GET',
    path: '/invoices/:id',
    summary: 'Read an invoice',
    access: ACCOUNT_HOLDERS,
  }),
  issue: endpoint({
    method: 'POST',
    path: '/invoices',
    summary: "Issue a month's invoices, to one hospital or to all; the answer is all of that month's",
    access: ADMIN,
    status: 201,
    body: z.object({ period, hospitalId: optional(id) }),
    response: itemsOf(invoice),
  }),
  pay: endpoint({
    ...one,
    method: 'POST',
    path: '/invoices/:id/payments',
    summary: 'Record money received for an invoice, tax deducted from it, or a write-off',
    access: ADMIN,
    status: 201,
    body: invoicePaymentInput,
  }),
  refund: endpoint({
    ...one,
    method: 'POST',
    path: '/invoices/:id/refunds',
    summary: 'Record money paid back on an invoice that a credit note left overpaid',
    access: ADMIN,
    status: 201,
    body: refundInput,
  }),
  reversePayment: endpoint({
    ...one,
    method: 'POST',
    path: '/invoices/:id/payments/:paymentId/reverse',
    summary: 'Reverse a mistaken payment or refund of an invoice',
    access: ADMIN,
    params: byId.extend({ paymentId: id }),
    body: z.object({ reason: requiredText(500) }),
  }),
  balances: endpoint({
    method: 'GET',
    path: '/balances',
    summary: 'What each hospital owes; a coordinator gets their own',
    access: ACCOUNT_HOLDERS,
    response: itemsOf(balance),
  }),
};
