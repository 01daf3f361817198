import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { instant, rangeEnd, text } from './api/fields';
import { formatRupees, parseRupees } from './money';
import { normalisePhone } from './phone';
import { callSign, isUsualPlate, plateKey } from './plate';
import { clampMoment, financialYear, istDay, toMillis } from './time';

const seeded = { seed: 1, numRuns: 500 };

describe('phones', () => {
  it('are the same under every prefix and spacing', () => {
    const prefixes = fc.constantFrom('', '0', '91', '91 ', '+91', '+91-', '+91 (0) ', '0091 ');
    fc.assert(
      fc.property(
        fc.integer({ min: 1e9, max: 1e10 - 1 }),
        prefixes,
        fc.constantFrom('', ' ', '-', '\u00a0'),
        (number, prefix, gap) => {
          const digits = String(number);
          expect(normalisePhone(`${prefix}${digits.slice(0, 5)}${gap}${digits.slice(5)}`)).toBe(
            `+91${digits}`,
          );
        },
      ),
      seeded,
    );
  });

  it.each(['98765', '987654321012', '+1 9876543210', '+9198765432', '98765abcde', '0000000000'])(
    'refuse %s',
    (typed) => {
      expect(normalisePhone(typed)).toBeNull();
    },
  );
});

describe('rupees', () => {
  it.each([
    [0, '₹0'],
    [99_900, '₹999'],
    [100_000, '₹1,000'],
    [123_456_700, '₹12,34,567'],
    [-1005, '−₹10.05'],
  ])('%d paise are %s', (paise, shown) => {
    expect(formatRupees(paise)).toBe(shown);
  });

  it('read back as they are written', () => {
    fc.assert(
      fc.property(fc.nat(2 ** 31 - 1), (paise) => parseRupees(formatRupees(paise)) === paise),
      seeded,
    );
  });

  it.each([
    ['Rs. 900/-', 90_000],
    ['1,250.5', 125_050],
    ['19.99', 1999],
    ['12,50', null],
    ['1.234', null],
    ['', null],
  ])('read "%s" as %s', (typed, paise) => {
    expect(parseRupees(typed)).toBe(paise);
  });
});

describe('times', () => {
  it.each([
    '2027-01-06T04:00:00Z',
    '2027-01-06T09:30:00+05:30',
    '2027-01-06T09:30 05:30',
    '2027-01-06 09:30',
    '2027-01-06T09:30:00.000',
  ])('read %s as Indian 09:30', (typed) => {
    expect(instant.parse(typed)).toBe('2027-01-06T04:00:00.000Z');
  });

  it.each(['06/01/2027', '2027-02-30T10:00', '0001-01-01T00:00:00Z', 'now', '2027-01-06'])(
    'refuse %s',
    (typed) => {
      expect(instant.safeParse(typed).error.issues[0].message).toContain('ISO 8601');
    },
  );

  it('take all of the last day of a range', () => {
    expect(rangeEnd.parse('2027-01-31')).toBe('2027-01-31T18:30:00.000Z');
  });

  it("turn the day and the financial year at India's midnight", () => {
    expect([istDay('2027-03-31T18:29:59Z'), financialYear('2027-03-31T18:29:59Z')]).toEqual([
      '2027-03-31',
      '26-27',
    ]);
    expect([istDay('2027-03-31T18:30:00Z'), financialYear('2027-03-31T18:30:00Z')]).toEqual([
      '2027-04-01',
      '27-28',
    ]);
  });

  it('clamp between the previous milestone and now', () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(), fc.nat(), (claimed, earliest, elapsed) => {
        const middle = [claimed, earliest, earliest + elapsed].sort((a, b) => a - b)[1];
        expect(toMillis(clampMoment(claimed, earliest, earliest + elapsed))).toBe(middle);
      }),
      seeded,
    );
  });
});

it.each([
  ['KA 01 AB 1234', '1234'],
  ['dl-1c-aa-1111', '1111'],
  ['22 BH 4521 AA', '4521'],
])('%s is a usual plate, called %s', (plate, sign) => {
  expect([isUsualPlate(plate), callSign(plate)]).toEqual([true, sign]);
  expect(plateKey(plate)).toBe(plateKey(plate.toLowerCase().replaceAll(' ', '')));
});

it('keeps any script in text, and refuses what the database cannot hold', () => {
  expect(text(20).parse(' आशा 🚑 ')).toBe('आशा 🚑');
  expect(['a\0b', '\ud83d'].map((typed) => text(20).safeParse(typed).success)).toEqual([false, false]);
});
