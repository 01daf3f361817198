import type { Answer } from '@ambufleet/core/api/endpoint';
import type { reportsApi } from '@ambufleet/core/api/reports';
import { toCsv } from '@ambufleet/core/csv';
import { formatRupees, PAISE_PER_RUPEE } from '@ambufleet/core/money';

export type ReportName = keyof typeof reportsApi;
export type ReportRow = { key: string; name: string } & Record<string, unknown>;

const UNITS = {
  count: { suffix: '', show: (value: number) => value.toLocaleString('en-IN'), perUnit: 1 },
  age: { suffix: '', show: String, perUnit: 1 },
  money: { suffix: ' (₹)', show: formatRupees, perUnit: PAISE_PER_RUPEE },
  hours: { suffix: ' (h)', show: (value: number) => `${value.toFixed(1)} h`, perUnit: 1 },
  percent: { suffix: ' (%)', show: (value: number) => `${Math.round(value)}%`, perUnit: 1 },
};

export type Figure<Key = string> = readonly [key: Key, title: string, unit: keyof typeof UNITS];

export interface Report<Key = string> {
  title: string;
  /** What a row is. */
  subject: string;
  explanation: string;
  /** The first is the one that is charted. */
  figures: readonly [Figure<Key>, ...Figure<Key>[]];
  /** The total row's shares, from its sums. */
  sharesOf?: (sums: Partial<Record<string, number>>) => Record<string, number | null>;
}

export const REPORTS: {
  [Name in ReportName]: Report<keyof Answer<(typeof reportsApi)[Name]>['items'][number]>;
} = {
  revenue: {
    title: 'Revenue',
    subject: 'Hospital',
    explanation:
      'Final fares of the trips completed on these dates, with cancellation charges, and how they stand now.',
    figures: [
      ['revenue', 'Revenue', 'money'],
      ['trips', 'Trips', 'count'],
      ['collected', 'Collected', 'money'],
      ['billed', 'Billed', 'money'],
      ['writtenOff', 'Written off', 'money'],
      ['owed', 'Owed', 'money'],
      ['refundsOwed', 'To refund', 'money'],
      ['cancellationCharges', 'Cancel fees', 'money'],
    ],
  },
  owed: {
    title: 'Owed by callers',
    subject: 'Booking',
    explanation: 'What is unpaid now on every trip dropped by the last date, however old.',
    figures: [
      ['owed', 'Owed', 'money'],
      ['fare', 'Fare', 'money'],
      ['days', 'Days since drop', 'age'],
    ],
  },
  refunds: {
    title: 'Refunds owed',
    subject: 'Booking',
    explanation: 'What is owed back to callers now, whatever the dates. Open a booking to record its refund.',
    figures: [
      ['refundOwed', 'To refund', 'money'],
      ['paid', 'Paid', 'money'],
      ['charged', 'Charged', 'money'],
      ['days', 'Days since it ended', 'age'],
    ],
  },
  advances: {
    title: 'Advances held',
    subject: 'Booking',
    explanation: 'Money held now for trips with no final fare, whatever the dates. It is not revenue yet.',
    figures: [
      ['advance', 'Advance', 'money'],
      ['quoted', 'Quoted', 'money'],
    ],
  },
  outstanding: {
    title: 'Outstanding',
    subject: 'Hospital',
    explanation:
      'Outstanding, overdue and in credit are as of the last date, and count every earlier invoice.',
    figures: [
      ['outstanding', 'Outstanding', 'money'],
      ['overdue', 'Overdue', 'money'],
      ['invoiced', 'Invoiced', 'money'],
      ['credited', 'Credited', 'money'],
      ['received', 'Received', 'money'],
      ['inCredit', 'In credit', 'money'],
      ['tds', 'TDS', 'money'],
      ['writtenOff', 'Written off', 'money'],
    ],
  },
  collections: {
    title: 'Collections',
    subject: 'Taken by',
    explanation:
      'Money taken on these dates, advances included, less reversals and refunds. Money in review is not in the total.',
    figures: [
      ['total', 'Total', 'money'],
      ['cash', 'Cash', 'money'],
      ['upi', 'UPI', 'money'],
      ['card', 'Card', 'money'],
      ['bank', 'Bank', 'money'],
      ['refunded', 'Refunded', 'money'],
      ['inReview', 'In review', 'money'],
    ],
  },
  referrals: {
    title: 'Referrals',
    subject: 'Source',
    explanation: 'Trips completed on these dates, by who referred them.',
    figures: [
      ['revenue', 'Revenue', 'money'],
      ['trips', 'Trips', 'count'],
    ],
  },
  drivers: {
    title: 'Driver scorecards',
    subject: 'Driver',
    explanation: 'On time means reaching the first pickup within 15 minutes of the booked time.',
    figures: [
      ['trips', 'Trips', 'count'],
      ['onTimePercent', 'On time', 'percent'],
      ['deviations', 'Deviations', 'count'],
      ['unacknowledgedDeviations', 'Unacknowledged', 'count'],
    ],
  },
  utilization: {
    title: 'Utilization',
    subject: 'Vehicle',
    explanation:
      'The share of the hours rostered so far that was spent on trips, from dispatch to drop. Trip hours off shift are left out of it.',
    figures: [
      ['utilizationPercent', 'Utilization', 'percent'],
      ['tripHours', 'On trip', 'hours'],
      ['shiftHours', 'On shift', 'hours'],
      ['offShiftHours', 'On trip, off shift', 'hours'],
    ],
    sharesOf: ({ tripHours = 0, offShiftHours = 0, shiftHours }) => ({
      utilizationPercent: shiftHours ? (100 * (tripHours - offShiftHours)) / shiftHours : null,
    }),
  },
};

export function valueOf(row: ReportRow, [key]: Figure): number | null {
  const value = row[key];
  return typeof value === 'number' ? value : null;
}

export function showFigure(row: ReportRow, figure: Figure): string {
  const value = valueOf(row, figure);
  return value === null ? '—' : UNITS[figure[2]].show(value);
}

/** Shares and ages do not add up, so they are not summed. */
export function totalRow({ figures, sharesOf }: Report, rows: readonly ReportRow[]): ReportRow {
  const sums = figures
    .filter(([, , unit]) => unit !== 'percent' && unit !== 'age')
    .map((figure) => [figure[0], rows.reduce((sum, row) => sum + (valueOf(row, figure) ?? 0), 0)] as const);
  const totals = Object.fromEntries(sums);
  return { ...totals, ...sharesOf?.(totals), key: 'total', name: 'Total' };
}

export function reportCsv({ subject, figures }: Report, rows: readonly ReportRow[]): string {
  const cell = (row: ReportRow, figure: Figure) => {
    const value = valueOf(row, figure);
    return value && value / UNITS[figure[2]].perUnit;
  };
  return toCsv([
    [subject, ...figures.map(([, title, unit]) => title + UNITS[unit].suffix)],
    ...rows.map((row) => [row.name, ...figures.map((figure) => cell(row, figure))]),
  ]);
}
