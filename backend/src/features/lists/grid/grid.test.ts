import { DAY, formatIst, fromIst, istDay } from '@ambufleet/core/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readListFile } from '../readListFile';

const now = fromIst('2027-01-06');
const KEY = 'D = 08:00-20:00, N = 20:00-08:00';

async function read(...lines) {
  const [{ list, fault, rows }] = await readListFile({ bytes: Buffer.from(lines.join('\n')), now });
  expect(list).toBe('roster');
  return fault ?? rows.map((row) => row.fault ?? Object.values(row.values).join(' ').replaceAll('2027-', ''));
}

it.each([
  [
    'numbered days under a month, with weekdays, a key and totals',
    [
      'Duty chart for the month of Feb-27|||||Printed 28/01/2027',
      'S.No|Name|Post|Amb No|1|2|3|4|Total',
      '||||M|T|W|T|',
      '1|Asha|Driver|0001|D|d|W/O|N|3',
      '2|Babu|Driver|0001|D+N|L|0002 / Night|-|3',
      '|Total|||3|1|1|1|',
      'Note: D - Day shift (8 am to 8 pm), N - Night duty (8 pm to 8 am)',
    ],
    [
      'Asha 0001 8 am to 8 pm 02-01,02-02',
      'Asha 0001 8 pm to 8 am 02-04',
      'Babu 0001 8 am to 8 pm 02-01',
      'Babu 0001 8 pm to 8 am 02-01',
      'Babu 0002 8 pm to 8 am 02-03',
    ],
  ],
  [
    'vehicles merged over their shifts, with initials that are also codes',
    [KEY, 'Vehicle|Shift|Wed 30 Dec|Thu 31 Dec|Fri 1 Jan', '0001|D|N Kumar|D. Rao|N Kumar', '|N|Om||Off'],
    [
      'N Kumar 0001 08:00-20:00 2026-12-30,01-01',
      'D. Rao 0001 08:00-20:00 2026-12-31',
      'Om 0001 20:00-08:00 2026-12-30',
    ],
  ],
  [
    'weeks titled with their dates, and an initial after a name',
    [
      ...['Week 1-3 Feb 2027', 'Vehicle|Shift|1|2|3', '0001|D|Suresh N||', KEY],
      ...['Week 8-10 Feb 2027', 'Vehicle|Shift|8|9|10', '0001|D|Suresh N|Om (N)|'],
    ],
    ['Suresh N 0001 08:00-20:00 02-01', 'Suresh N 0001 08:00-20:00 02-08', 'Om 0001 20:00-08:00 02-09'],
  ],
  [
    'days merged over their shifts',
    ['Vehicle|2/1/2027||2/2/2027||2/3/2027|', '|D|N|D|N|D|N', '0001|Asha|Babu|Asha|||Babu', KEY],
    ['Asha 0001 08:00-20:00 02-01,02-02', 'Babu 0001 20:00-08:00 02-01,02-03'],
  ],
  [
    'two drivers in a cell',
    [
      'Vehicle|01/02/2027|02/02/2027|03/02/2027',
      '0001|Asha (D), N Rao (N)|D: Asha|',
      'D|08:00-20:00',
      'N|20:00-08:00',
    ],
    ['Asha 0001 08:00-20:00 02-01,02-02', 'N Rao 0001 20:00-08:00 02-01'],
  ],
  [
    'weekdays for the dates in the title',
    [
      'From 1 Feb to 31 March 2027',
      'Driver|From|To|Mon|Tue|Wed',
      'Asha|8|20|RJ 14 D 0001|RJ-14-D-0001|',
      KEY,
    ],
    ['Asha RJ-14-D-0001 8-20 Mon,Tue 1 Feb 2027 31 Mar 2027'],
  ],
  [
    'numbered shifts',
    ['Feb 2027', 'Driver|Vehicle|1|2|3|4', 'Asha|0001|1|2|N/O|1', '1 = 06:00-14:00, 2 = 14:00-22:00'],
    ['Asha 0001 06:00-14:00 02-01,02-04', 'Asha 0001 14:00-22:00 02-02'],
  ],
  [
    'ticked weekdays until a date',
    ['Driver|Vehicle|Hours|M|T|W|T|F|S|S|Till', 'Asha|0001|22-6|✓|||Y|||P|28/02/2027'],
    ['Asha 0001 22-6 Mon,Thu,Sun  28/02/2027'],
  ],
  [
    'a table for each week, in Hindi',
    [
      ...['फ़रवरी 2027', 'चालक|गाड़ी|१ सोम|२ मंगल|३ बुध', 'आशा|0001|दिन|छुट्टी|', ''],
      ...['चालक|गाड़ी|8|9|10', 'आशा|0001|||दिन', 'दिन = सुबह 8 से रात 8 तक'],
    ],
    ['आशा 0001 सुबह 8 से रात 8 तक 02-01', 'आशा 0001 सुबह 8 से रात 8 तक 02-10'],
  ],
])('reads %s', async (_, lines, shifts) => {
  expect(await read(...lines)).toEqual(shifts);
});

it.each([
  ['No hours are given for “D”, “N” or “X”', 'Feb 2027', 'Driver|Vehicle|1|2|3', 'Asha|0001|D|N|X'],
  ['No hours are given for “N”', 'Feb 2027', 'Driver|Vehicle|1|2|3', 'Asha|0001|D+N||', 'D = 8-20'],
  ['No hours are given for “Asha / Babu”', 'Feb 2027', 'Vehicle|1|2|3', '0001|Asha / Babu||', KEY],
  ['does not name one month', 'Printed 28 Jan 2027', 'Driver|Vehicle|1|2|3', 'Asha|0001|D|D|D', KEY],
  [
    'does not name one month',
    'January 2027',
    'February 2027',
    'Driver|Vehicle|1|2|3',
    'Asha|0001|D|D|D',
    KEY,
  ],
  ['does not name one month', KEY, 'Jan 2027', 'Driver|29|30|31', 'Om|0001 D', 'Driver|1|2|3', 'Om|0001 D'],
  [
    'does not name one month',
    KEY,
    'Feb 2027',
    'Driver|1|2|3',
    'Om|0001 D',
    'March chart',
    'Driver|1|2|3',
    'Om|0001 N',
  ],
  ['column E is misspelt or out of order', 'January 2027', 'Driver|Vehicle|30|31|1', 'Asha|0001|D|D|D', KEY],
  [
    'column D is misspelt or out of order',
    'Driver|Vehicle|2027-01-02|2027-02-02|2027-03-02',
    'Asha|0001|D|D|D',
    KEY,
  ],
  [
    '1 Jan 2027, which is a Friday',
    'January 2027',
    'Driver|Vehicle|Mon 1|Tue 2|Wed 3',
    'Asha|0001|D|D|D',
    KEY,
  ],
  [
    'which dates the weekdays',
    'Second week of February 2027',
    'Driver|Vehicle|Mon|Tue|Wed',
    'Asha|0001|D||',
    KEY,
  ],
  ['which dates the weekdays', 'sep=|', 'Mon|Tue|Wed|Driver|Vehicle', 'D|||Asha|0001', KEY],
  ['has several weeks', 'Feb 2027', 'Driver|Mon|Tue|Wed|Mon|Tue|Wed', 'Asha|0001 D|||0001 N||', KEY],
  [
    'column C is misspelt or out of order',
    'Driver|1 Feb|2 Fbe|3 Feb|4 Feb',
    'Asha|0001 D|0001 D||0001 D',
    KEY,
  ],
  ['column B is misspelt', 'Driver|1 Fbe|2 Feb|3 Feb|4 Feb', 'Asha|0001 D|0001 D||0001 D', KEY],
  ['column E is misspelt', 'Driver|1 Feb|2 Feb|3 Feb|4 Fbe', 'Asha|0001 D|0001 D||0001 D', KEY],
  ['Row 3 starts other days', 'Driver|1 Feb|2 Feb|3 Feb', 'Asha|0001 D||', '|8 Feb|9 Feb|10 Feb', KEY],
  ['gives “D” as both', 'Driver|1 Feb|2 Feb|3 Feb', 'Asha|0001 D||', KEY, 'D = 09:00-21:00'],
])('does not guess: %s', async (cause, ...lines) => {
  expect(await read(...lines)).toEqual(expect.stringContaining(cause));
});

it('gives back any month’s duties, however its days are headed', async () => {
  const headings = fc.constantFrom(
    'D',
    'ddd D',
    'D-MMM',
    'DD/MM/YYYY',
    'M/D/YY',
    'YYYY-MM-DD',
    'D MMM (dddd)',
  );
  const duties = fc.array(fc.constantFrom('D', 'N', 'Off', ''), { minLength: 28, maxLength: 28 });
  const property = fc.asyncProperty(
    fc.integer({ min: 1, max: 9 }),
    headings,
    duties,
    async (month, form, cells) => {
      const days = cells.map((_, day) => fromIst(`2027-0${month}`) + day * DAY);
      const shifts = await read(
        formatIst(days[0], 'MMMM YYYY'),
        `Driver|Vehicle|${days.map((day) => formatIst(day, form)).join('|')}|29|30|31`,
        `Asha|0001|${cells.join('|')}`,
        KEY,
      );
      const expected = Object.entries({ D: '08:00-20:00', N: '20:00-08:00' }).flatMap(([code, hours]) => {
        const dates = days.filter((_, day) => cells[day] === code).map((day) => istDay(day).slice(5));
        return dates.length > 0 ? `Asha 0001 ${hours} ${dates}` : [];
      });
      expect(shifts.toSorted()).toEqual(expected);
    },
  );
  await fc.assert(property, { seed: 19, numRuns: 40 });
});
