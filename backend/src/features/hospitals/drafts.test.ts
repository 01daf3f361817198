import fc from 'fast-check';
import { expect, it } from 'vitest';
import { planDrafts } from './drafts';

const MONTHS = ['2026-11', '2026-12', '2027-01', '2027-02'];

it('keeps each unissued month apart, and rolls a late amount and a credit forward', () => {
  const billing = MONTHS.map((month, index) => ({ month, amount: [500, 700, -900, 1000][index] }));
  expect(planDrafts(billing, new Set(['2026-11']))).toEqual([
    { period: '2026-12', amount: 1200, months: ['2026-11', '2026-12'] },
    { period: '2027-02', amount: 100, months: ['2027-01', '2027-02'] },
  ]);
});

it('puts every charge on exactly one draft, never early and never on an issued month', () => {
  const billing = fc.uniqueArray(
    fc.record({ month: fc.constantFrom(...MONTHS), amount: fc.integer({ min: 1, max: 1e6 }) }),
    { selector: ({ month }) => month },
  );
  fc.assert(
    fc.property(billing, fc.subarray(MONTHS), (months, issued) => {
      const drafts = planDrafts(months, new Set(issued));
      const sum = (rows) => rows.reduce((total, { amount }) => total + amount, 0);
      expect(sum(drafts)).toBe(sum(months));
      expect(new Set(drafts.map(({ period }) => period)).size).toBe(drafts.length);
      for (const { period, months: taken } of drafts)
        expect(!issued.includes(period) && taken.every((month) => month <= period)).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});
