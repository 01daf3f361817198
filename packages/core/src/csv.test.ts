import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { toCsv } from './csv';

test('keeps numbers as numbers and makes formulas text', () => {
  expect(
    toCsv([
      ['Area', 'Change'],
      ['=HYPERLINK("x")', -12.5],
      ['a;=1', null],
    ]),
  ).toBe('\uFEFFArea,Change\r\n"\'=HYPERLINK(""x"")",-12.5\r\n"a;=1",\r\n');
});

test('any text reads back whole, and never as a formula', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@",; \t\r\na1') });
  fc.assert(
    fc.property(text, (typed) => {
      const [[, read]] = Papa.parse(toCsv([['x', typed]]), { delimiter: ',', newline: '\r\n' }).data;
      expect([typed, `'${typed}`]).toContain(read);
      expect(read).not.toMatch(/^\s*[=+\-@]/);
    }),
    { seed: 1 },
  );
});
