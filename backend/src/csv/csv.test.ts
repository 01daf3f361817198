import { formatIst } from '@ambufleet/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDegrees } from './numbers';
import { openTable } from './table';
import { textSheets } from './textSheets';
import { dateOrderOf, readTime } from './times';

test.each([
  '2026-03-04 17:40',
  '2026-03-04T12:10:00.000Z',
  '2026-03-04 07:10:00 -0500',
  '2026/3/4 17:40 IST',
  '04/03/2026 5:40 PM',
  '4-3-26, 5.40\u202Fp.m.',
  '04.03.2026  1740 hrs',
  '04-Mar-26 17:40:00',
  'Wed, 4th March 2026 at 5:40pm',
  'Mar 4, 2026 5:40 pm',
  'Wed Mar 04 2026 17:40:00 GMT+0530 (India Standard Time)',
  '4 मार्च 2026 शाम 5:40 बजे',
  '46085.736111',
  '46085,736111',
  '1772626200',
  '1772626200000',
])('reads the time %s', (typed) => {
  expect(readTime(typed)).toBe(Date.parse('2026-03-04T17:40:00+05:30'));
});

test.each([
  '',
  'soon',
  '31/02/2026 10:00',
  '2026-03-04 24:01',
  '2026-03-04 25:00',
  '2026-03-04 13:00 am',
  '17:40',
  '12',
  '2026-03-04 10:00 EST',
])('refuses the time "%s"', (typed) => expect(readTime(typed)).toBeNull());

test('any time reads back from each usual format', () => {
  const formats = fc.constantFrom(
    'DD/MM/YYYY hh:mm A',
    'D-MMM-YY H:mm',
    'YYYY-MM-DDTHH:mm',
    'D.M.YYYY h:mma',
  );
  fc.assert(
    fc.property(fc.integer({ min: 11e6, max: 50e6 }), formats, (minute, format) => {
      expect(readTime(formatIst(minute * 60_000, format))).toBe(minute * 60_000);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('tells the order of day and month', () => {
  expect(['13/01/2026', '1/13/2026 4:00', '01/02/2026', '2026-01-02', '2/30/2026'].map(dateOrderOf)).toEqual([
    'day_first',
    'month_first',
    'either',
    null,
    null,
  ]);
});

test('reads degrees', () => {
  expect(['26,5', '26.5° N', `75°30'00"W`, '2.65E+1', '', 'n/a', '0x10'].map(readDegrees)).toEqual([
    26.5,
    26.5,
    -75.5,
    26.5,
    null,
    null,
    null,
  ]);
});

function rowsOf(text) {
  const rows = [];
  openTable(textSheets(Buffer.from(text)), {
    fields: { time: { label: 'Time', headings: [/^time$/] }, area: { label: 'Area', headings: [/^area/] } },
    isHeader: (found) => found.has('time') && found.has('area'),
    needs: 'a time and an area',
  }).forEachRow((row) => rows.push([row.number, row.fault ?? `${row.values.time}/${row.values.area}`]));
  return rows;
}

test('finds the table under a title, and numbers rows as a spreadsheet does', () => {
  expect(rowsOf('\uFEFFTrips, 2026\r\n\r\nArea name; TIME ;\r\n"A;\nB";1;\r\n;;\rC; "2"\nD;3;;4')).toEqual([
    [4, '1/A;\nB'],
    [6, '2/C'],
    [7, expect.stringContaining('4 values under 3 headings')],
  ]);
});

test('names the cause of an unreadable file', () => {
  expect(() => rowsOf(' \n')).toThrow('empty');
  expect(() => rowsOf('a,b\n1,2')).toThrow('a time and an area');
  expect(() => rowsOf('time,area\n1,"A\n2,B\n3,C')).toThrow('Row 2 opens a quote');
});
