import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatPhone, hasPhonePart, normaliseOfficePhone, normalisePhone, readPhonePart } from './phone';

it.each([
  ['108', '108', '108'],
  ['1800-123-4567', '18001234567', '1800 123 4567'],
  ['+91 1800 11 2233', '1800112233', '1800 11 2233'],
  ['1800 1234', '18001234', '1800 1234'],
  ['1860 500 1066', '18605001066', '1860 500 1066'],
  ['(0141) 234-5678', '+911412345678', '0141 2345678'],
  ['01123456789', '+911123456789', '011 23456789'],
  ['01482 234567', '+911482234567', '01482 234567'],
  ['0180 2345678', '+911802345678', '0180 2345678'],
  ['080 2345 6789', '+918023456789', '080 23456789'],
  ['8003456789', '+918003456789', '+91 80034 56789'],
])('stores an office’s %s as %s, and prints %s', (typed, stored, printed) => {
  expect([normaliseOfficePhone(typed), formatPhone(stored)]).toEqual([stored, printed]);
});

it.each(['10', '12345', '98290', '2345678', '1800 123'])('refuses %s for an office', (typed) => {
  expect(normaliseOfficePhone(typed)).toBeNull();
});

it('reads back what it prints, and finds a number by any start or end of that', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1e9, max: 1e10 - 1 }),
      fc.integer({ min: 5, max: 10 }),
      (number, length) => {
        const stored = `+91${number}`;
        const printed = formatPhone(stored);
        expect(normalisePhone(printed)).toBe(stored);
        for (const typed of [printed.slice(0, length), printed.slice(-length)])
          expect(hasPhonePart(stored, readPhonePart(typed))).toBe(true);
      },
    ),
    { seed: 19 },
  );
});
