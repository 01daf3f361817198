import { randomBytes } from 'node:crypto';
import { formatIst, IST_OFFSET } from '@ambufleet/core/time';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';
import { describe, expect, it } from 'vitest';
import { hasLibreOffice, savedByLibreOffice } from '../../../testing/libreOffice';
import { readHistory } from './readHistory';
import { namesNoPlace } from './readRow';

const open = (file, choices?) =>
  readHistory(Buffer.from(file), { now: Date.UTC(2090, 0), onProgress() {}, ...choices });

/** Each row as it was understood, and then each refusal. */
async function read(file, choices?) {
  const { rows, placeNames, refusals } = await open(file, choices);
  const said = ({ at, where, vehicleType }) =>
    [formatIst(at, 'D MMM YY HH:mm'), placeNames[where] ?? where.lat, vehicleType].filter(Boolean).join(' ');
  return [...rows.map(said), ...refusals.listed.map(({ reason }) => reason)];
}

describe('columns', () => {
  it.each([
    ['Date,Time,To Location,Pickup', '20/12/26,17:40,Fortis,Sodala'],
    ['Date,Time,Patient Address,From,To', '20/12/26,17:40,Alwar,Sodala,Fortis'],
    ['Date,Time,From,Patient Address,Patient PIN code', '20/12/26,17:40,Sodala,Alwar,301001'],
    ['Date,Time,From Hospital,To Hospital,Drop Latitude,Drop Longitude', '20/12/26,17:40,Sodala,Fortis,1,2'],
    ['Timestamp,Call Date,Call Time,Area', '21/12/26 09:00,20/12/26,17:40,Sodala'],
    ['Closed DateTime,Date,Time,Area', '21/12/26 09:00,20/12/26,17:40,Sodala'],
    ['Timestamp,Date,Time,Area', '20/12/26 17:40:12,20/12/26,17:40,Sodala'],
    ['Call DateTime,Dispatch Time,Area', '20/12/26 17:40,17:55,Sodala'],
    ['Date of call,Time of call,Time Out,Place of pickup', '20/12/26,17:40,18:00,Sodala'],
    ['Date,Time,AM/PM,Area', '20/12/26,5:40,PM,Sodala'],
    ['Date and time,AM / PM,Area', '20/12/26 5:40,p,Sodala'],
    ['Date,Time (UTC),Area', '20/12/26,12:10,Sodala'],
    ['timestamp_utc,Area', '2026-12-20 12:10,Sodala'],
    ['Time (GMT+5:30),Area', '2026-12-20 17:40,Sodala'],
    ['Time,Time zone,Area', '2026-12-20 12:10,UTC,Sodala'],
    ['Date,Time,Area', '46376,17.4,Sodala'],
    ['Date,Time,Area', '46376,0.736111,Sodala'],
    ['Date,Time,Area', '20/12/2026 00:00:00,1740,Sodala'],
    ['दिनांक,समय,कहाँ से,कहाँ तक', '२०/१२/२०२६,शाम ५:४० बजे,Sodala,Fortis'],
  ])('reads %s', async (header, row) => {
    expect(await read(`${header}\n${row}`)).toEqual(['20 Dec 26 17:40 Sodala']);
  });

  it.each([
    [
      'Timestamp,Date,Time,Area',
      '21/12/26 09:00,20/12/26,17:40,Sodala',
      '“Timestamp” (column A) or “Date”',
      'date:B',
    ],
    [
      'Timestamp,Date,Time,Area',
      '20/12/26 21:00,20/12/26,17:40,Sodala',
      '“Time” (column C) or no column',
      'time:c',
    ],
    ['Date,Call Time,Pickup Time,Area', '20/12/26,17:40,18:05,Sodala', '“Call Time” (column B) or', 'time:B'],
    ['Time,Address,Location', '20/12/26 17:40,Alwar,Sodala', 'Place name could come from', 'locality:C'],
    ['Time,From,Home Address,PIN', '20/12/26 17:40,Sodala,Alwar,301001', 'PIN code could', 'pin:none'],
    ['Time,Source,Area', '20/12/26 17:40,Fortis,Sodala', '“Source” (column B) or', 'locality:C'],
    ['Kab,Kahan', '20/12/26 17:40,Sodala', 'must include a time', 'date:A,locality:B'],
  ])('asks about %s', async (header, row, question, answer) => {
    const file = `Trips\n${header}\n${row}`;
    await expect(read(file)).rejects.toThrow(question);
    expect(await read(file, { columns: answer.split(',') })).toEqual(['20 Dec 26 17:40 Sodala']);
  });

  it('names a choice that the file lacks', async () => {
    await expect(read('time,area', { columns: ['date:C'] })).rejects.toThrow('no column C');
    await expect(read('time,area', { columns: ['day:A'] })).rejects.toThrow('not “day”');
  });
});

describe('times', () => {
  it('asks for the date on rows that leave it to the one above', async () => {
    expect(await read('Date,Time,Area\n20/12/26,9.3,Sodala\n,11.15,Sodala')).toEqual([
      '20 Dec 26 09:30 Sodala',
      'It has a time but no date. Write the date in each row.',
    ]);
  });

  const clocks = async (times) =>
    (await read(['Date,Time,Area', ...times.split(' ').map((time) => `20/12/26,${time},X`)].join('\n')))
      .map((said) => said.replace(/20 Dec 26 | X$/g, ''))
      .join(' ');

  it.each([
    ['9.3 9.05 9 0.3 17.45 24', '09:30 09:05 09:00 00:30 17:45 21 Dec 26 00:00'],
    ['930 1745 45 0005 0 2400 930.0', '09:30 17:45 00:45 00:05 00:00 21 Dec 26 00:00 09:30'],
    ['0.5 0.75 0.395833 0', '12:00 18:00 09:30 00:00'],
    ['24:00 9:30', '21 Dec 26 00:00 09:30'],
    ['930 9', '09:30 The time “9” could be 9:00 or 0:09.'],
    ['9:30 9:75', '09:30 “9:75” is not a time of day, such as 17:40.'],
  ])('reads a column of %s', async (times, meant) => expect(await clocks(times)).toBe(meant));

  it('refuses a column that has two readings', async () => {
    await expect(clocks('9.5 9.75')).rejects.toThrow('decimal hours');
    await expect(clocks('0.5 0.25')).rejects.toThrow('a share of the day');
  });

  it('refuses dates that go both ways, or that a spreadsheet has half swapped', async () => {
    const dates = (...days) => read(['Date,Area', ...days.map((day) => `${day},X`)].join('\n'));
    await expect(dates('13/01/26', '01/14/26')).rejects.toThrow('some the month');
    await expect(
      dates('2026-10-01', '2026-11-01', '2026-12-01', '13/01/26', '14/01/26', '15/01/26'),
    ).rejects.toThrow('swapped');
    expect(await read('Date (MM/DD/YYYY),Area\n01/02/2026 10:00,X')).toEqual(['2 Jan 26 10:00 X']);
    expect(await read('Date,Created at,Area\n20/12/26,22/12/26 10:00,X')).toEqual([
      expect.stringContaining('different days'),
    ]);
  });

  it('never reads a register as other times than it meant', async () => {
    const clock = (at, format) => Number(formatIst(at, format));
    const registers = {
      'Date,Time': (at) => `${formatIst(at, 'DD-MM-YY')},${clock(at, 'H.mm')}`,
      'Date,Time (hrs)': (at) => `${formatIst(at, 'D MMM YYYY')},${clock(at, 'Hmm')}`,
      'Date,Time,AM/PM': (at) => `${formatIst(at, 'D/M/YYYY')},${clock(at, 'h.mm')},${formatIst(at, 'A')}`,
      'Date,Time (UTC)': (at) => formatIst(at - IST_OFFSET, 'DD/MM/YYYY,H:mm'),
      'Call date,Call time': (at) => ((at + IST_OFFSET) / 864e5 + 25569).toFixed(7).replace('.', ',0.'),
    };
    const times = fc.array(
      fc.integer({ min: 26e6, max: 31e6 }).map((minute) => minute * 60_000),
      { minLength: 1 },
    );
    const holds = fc.asyncProperty(
      fc.constantFrom(...Object.keys(registers)),
      times,
      async (header, meant) => {
        const file = [`Area,${header}`, ...meant.map((at) => `X,${registers[header](at)}`)].join('\n');
        const reading = await open(file).catch((error) => void expect(error.message).toMatch('could be'));
        for (const { row, at } of reading?.rows ?? []) expect(at).toBe(meant[row - 2]);
        for (const { reason } of reading?.refusals.listed ?? []) expect(reason).toMatch('could be');
      },
    );
    await fc.assert(holds, { seed: 18, numRuns: 300 });
  });
});

it('never takes a register’s shorthand for a place, and counts one name in any spelling once', async () => {
  const areas = ['same,', '-do-,', '-,', 'Home,302021', 'Bani Park,', 'BANI  PARK.,'];
  expect(await read(['Time,Area,PIN', ...areas.map((area) => `20/12/26 17:40,${area}`)].join('\n'))).toEqual([
    ...['302021', 'Bani Park', 'Bani Park'].map((name) => `20 Dec 26 17:40 ${name}`),
    ...['same', '-do-', '-'].map((word) => expect.stringContaining(`“${word}” is not a place`)),
  ]);
});

it('tells a kind of place from the name of one', () => {
  const kinds = ['Accident site', 'Near temple', 'Pt. home', 'On the spot', 'ICU', 'Ghar se', 'मंदिर के पास'];
  const names = ['City Hospital', 'Birla Mandir', 'Tonk Road', 'Sitapura', 'Patna', '302021'];
  expect([...kinds, ...names].filter(namesNoPlace)).toEqual(kinds);
});

describe('workbooks', () => {
  it.runIf(hasLibreOffice)('reads what LibreOffice saves as what was typed', async () => {
    const typed = [
      'Trip register,,,\n',
      'Date,Time,Area,Vehicle type',
      '20/12/2026,17:40,सोडाला,बेसिक',
      '02/01/2027,9.30,"Bani Park, Jaipur",ALS',
      '03/01/2027,24:00,Sodala,',
      '04/01/2027,12:05 AM,Sodala,',
    ].join('\n');
    const meant = [
      '20 Dec 26 17:40 सोडाला BLS',
      '2 Jan 27 09:30 Bani Park, Jaipur ALS',
      '4 Jan 27 00:00 Sodala',
      '4 Jan 27 00:05 Sodala',
    ];
    const formats = ['xlsx', 'csv', 'UTF-16 with tabs'] as const;
    for (const file of await Promise.all(formats.map((format) => savedByLibreOffice(typed, format))))
      expect(await read(file)).toEqual(meant);
  });

  it('asks which sheet, where several could serve', async () => {
    const trips = (name, area) => ({
      name,
      rows: [
        ['Time', 'Area'],
        ['20/12/26 17:40', area],
      ],
    });
    const notes = { name: 'Notes', rows: [['Kept by the desk']] };
    const workbook = (...sheets) => writeXlsx({ sheets });
    expect(await read(await workbook(notes, trips('Dec', 'X')))).toEqual(['20 Dec 26 17:40 X']);
    const both = await workbook(notes, trips('Nov', 'X'), trips('Dec', 'Y'));
    await expect(read(both)).rejects.toThrow('“Nov” or “Dec”');
    expect(await read(both, { sheet: 'dec' })).toEqual(['20 Dec 26 17:40 Y']);
    await expect(read(both.subarray(0, 900))).rejects.toThrow('damaged');
  });

  it('refuses one that would unpack past the limit', async () => {
    const file = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(4e5) }));
    file.writeUInt32LE(3e8, file.indexOf('PK\x01\x02') + 24);
    await expect(read(file)).rejects.toThrow('too large');
  });
});
