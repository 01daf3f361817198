import { reportsApi } from '@ambufleet/core/api/reports';
import { expect } from 'vitest';
import { readRegister } from '../../backend/src/testing/register';

export const sum = (items, field = 'amount') => items.reduce((total, item) => total + item[field], 0);

const paise = (rows, ...headers) =>
  rows
    .flatMap((row) => headers.map((header) => row[header]))
    .reduce((total, rupees) => total + Math.round(rupees * 100), 0);
const TAKEN = ['Cash', 'UPI', 'Card'];

/** Each row adds up both ways, and the columns add up to the reports and the invoices. */
export async function registerAgrees(scene, query, { revenue, owed, outstanding }) {
  const format = scene.story.length % 4 ? 'csv' : 'xlsx';
  const rows = await readRegister(scene.operator.admin, { ...query, format });
  const filed = scene.bookings.filter(({ droppedAt, cancelledAt }) => droppedAt ?? cancelledAt);
  expect(rows.map((row) => row.Booking).sort(), 'the register').toEqual(
    filed.map(({ number }) => number).sort(),
  );
  for (const row of rows) {
    const headers = Object.keys(row);
    const lines = headers.slice(headers.indexOf('Base fare'), headers.indexOf('Fare'));
    for (const parts of [lines, [...TAKEN, 'Billed to hospital', 'Written off', 'Balance']])
      expect(paise([row], ...parts), `${row.Booking} in the register`).toBe(paise([row], 'Fare'));
  }
  const invoiced = sum(scene.invoices, 'total') - sum(scene.invoices, 'credited');
  expect(paise(rows, 'Invoiced'), "the register's invoiced").toBe(invoiced);
  expect(sum(outstanding, 'invoiced') - sum(outstanding, 'credited'), 'invoiced').toBe(invoiced);
  expect(
    paise(
      rows.filter((row) => row.Balance > 0),
      'Balance',
    ),
    "the register's debts",
  ).toBe(sum(owed, 'owed'));
  revenueAgrees(rows, revenue);
}

function revenueAgrees(rows, revenue) {
  const ended = rows.filter((row) => row.Status !== 'Dropped');
  expect(
    [
      paise(rows, 'Revenue'),
      paise(ended, ...TAKEN),
      paise(ended, 'Billed to hospital'),
      paise(ended, 'Written off'),
    ],
    "the register's revenue",
  ).toEqual(['revenue', 'collected', 'billed', 'writtenOff'].map((figure) => sum(revenue, figure)));
}

export async function eachMonthAgrees({ operator: { admin } }) {
  for (const query of [
    { from: '2027-03-01', to: '2027-03-31' },
    { from: '2027-04-01', to: '2027-04-30' },
  ]) {
    const { items } = await admin.api(reportsApi.revenue, { query });
    revenueAgrees(await readRegister(admin, { ...query, format: 'xlsx' }), items);
  }
}
