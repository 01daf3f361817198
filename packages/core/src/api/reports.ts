import { z } from 'zod';
import { ADMIN, endpoint } from './endpoint';
import { flag, itemsOf, rangeEnd, rangeStart } from './fields';
import { spreadsheetFile, spreadsheetFormat } from './tables';

const range = z
  .object({ from: rangeStart, to: rangeEnd })
  .refine(({ from, to }) => from < to, { path: ['to'], error: 'must not come before from' });
export type ReportRange = z.output<typeof range>;

/** Each row is one driver, vehicle, hospital, booking or source. Money is paise; a share is null with nothing to divide by. */
function report<Shape extends z.ZodRawShape>(name: string, summary: string, figures: Shape) {
  const row = z.object({ key: z.string(), name: z.string(), ...figures });
  return endpoint({
    method: 'GET',
    path: `/reports/${name}`,
    summary,
    access: ADMIN,
    query: range,
    response: itemsOf(row),
  });
}

const figure = z.number();
const share = z.number().nullable();

export const reportsApi = {
  drivers: report('drivers', 'Driver scorecards', {
    trips: figure,
    onTimePercent: share,
    deviations: figure,
    unacknowledgedDeviations: figure,
  }),
  utilization: report('utilization', 'On-trip hours against shift hours, by vehicle', {
    tripHours: figure,
    shiftHours: figure,
    /** The part of `tripHours` that no shift covers, which utilization leaves out. */
    offShiftHours: figure,
    utilizationPercent: share,
  }),
  revenue: report(
    'revenue',
    'By hospital: the fares of trips completed in the range, and the charges of those cancelled',
    {
      trips: figure,
      revenue: figure,
      /** Part of `revenue`. */
      cancellationCharges: figure,
      collected: figure,
      billed: figure,
      writtenOff: figure,
      owed: figure,
      refundsOwed: figure,
    },
  ),
  owed: report('owed', 'What callers owe now, by booking, on trips dropped by the end of the range', {
    owed: figure,
    fare: figure,
    days: figure,
  }),
  refunds: report('refunds', 'What is owed back now, by booking, whatever the range', {
    refundOwed: figure,
    paid: figure,
    charged: figure,
    days: figure,
  }),
  advances: report('advances', 'Advances held now for trips with no final fare, whatever the range', {
    advance: figure,
    quoted: figure.nullable(),
  }),
  outstanding: report('outstanding', 'Invoiced and received in the range, and what was owed at its end', {
    invoiced: figure,
    credited: figure,
    received: figure,
    tds: figure,
    writtenOff: figure,
    outstanding: figure,
    overdue: figure,
    inCredit: figure,
  }),
  referrals: report('referrals', 'Trips completed in the range, by referral source', {
    trips: figure,
    revenue: figure,
  }),
  collections: report('collections', 'Money taken in the range, less refunds, by who took it and how', {
    cash: figure,
    upi: figure,
    card: figure,
    bank: figure,
    total: figure,
    /** Already taken off the rest. */
    refunded: figure,
    inReview: figure,
  }),
};

export const registerApi = {
  export: endpoint({
    method: 'GET',
    path: '/reports/register',
    summary:
      'A spreadsheet with a row for each trip completed, cancelled, or dropped and unpaid in the range',
    access: ADMIN,
    query: range.safeExtend({ format: spreadsheetFormat, patientNames: flag.optional() }),
    response: spreadsheetFile,
  }),
};
