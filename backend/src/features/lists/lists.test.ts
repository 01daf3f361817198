import { listsApi } from '@ambufleet/core/api/lists';
import { formatIst } from '@ambufleet/core/time';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createOperator } from '../../testing/operator';
import { startWorld } from '../../testing/world';
import { workbookOf } from './exportLists';
import { readHours, weekdays } from './timeCells';

let world;
beforeAll(async () => (world = await startWorld({ frozenAt: '2027-01-06T10:00:00+05:30' })));
afterAll(() => world.close());

const send = (admin, data, query?) =>
  admin.api(listsApi.import, { query, upload: { contentType: 'text/csv', data } });
const outcomes = ({ sheets }) =>
  sheets.flatMap(({ rows }) => rows.map(({ outcome, detail }) => (outcome === 'refused' ? detail : outcome)));
const sheet = (name, ...lines) => [name, lines.map((line) => line.split('|'))];

const SHEETS = [
  sheet(
    'Duty chart',
    'Driver Name|Vehicle No|From|To|Weekly off|Till',
    'asha devi|0001|8 pm|8 am|Sunday|31/01/2027',
    '98290 00012|rj14aa0001|8|20||31/01/2027',
  ),
  sheet(
    'Rates',
    'Type|Hospital|Base fare (Rs)|Free km|Rate/km|Waiting/min|Return|Night charge',
    'Advanced|apex hospital|₹2,500/-|10 km|32.5|2|0.5|25% from 10 pm to 6 am',
  ),
  sheet(
    'Staff',
    'Staff list',
    'Name|Mobile No.|Designation|Hospital',
    'Asha Devi|9829000011||',
    '=Babu|+91 98290-00012|Driver|',
    'Charu|09829000013|Coordinator|Apex Hospital',
  ),
  sheet(
    'Sheet4',
    'S.No|Vehicle No|Type|IMEI|Equipment|Stand',
    '1|RJ 14 AA 0001|basic|860000000000017|Oxygen + wheelchair|Gate 2',
  ),
  sheet('Clients', 'Name|Phone|Credit days|Map link', 'Apex Hospital|0141 2345678|45 days|26.85, 75.82'),
  sheet('Places', 'Name|Lat|Lon|Directions', 'Gate 2|26.9|75.8|By the chemist'),
  sheet('Notes', 'Kept by the office'),
];

it('previews a workbook without storing it, imports it once, and exports what imports as the same', async () => {
  const { admin } = await createOperator(world);
  const file = await workbookOf(SHEETS);
  const read = async (path) => (await admin.send('GET', `${path}?limit=200`)).body.items;
  const trail = (await read('/audit')).length;
  const preview = await send(admin, file, { preview: true });
  expect(preview.sheets.map(({ list }) => list)).toEqual([
    'roster',
    'rateCards',
    'people',
    'vehicles',
    'hospitals',
    'savedPlaces',
    null,
  ]);
  expect(outcomes(preview)).toEqual(Array(9).fill('added'));
  expect([await read('/hospitals'), await read('/shifts'), (await read('/audit')).length]).toEqual([
    [],
    [],
    trail,
  ]);

  expect(await send(admin, file)).toEqual(preview);
  const [hospital] = await read('/hospitals');
  expect(hospital).toMatchObject({ creditDays: 45, place: { lat: 26.85, lon: 75.82 } });
  expect((await read('/rate-cards')).at(-1)).toMatchObject({
    ...{ vehicleType: 'ALS', hospitalId: hospital.id, baseFare: 250_000, includedKm: 10, perKm: 3250 },
    ...{ waitingPerMin: 200, returnPercent: 50, night: { from: '22:00', to: '06:00', percent: 25 } },
  });
  expect(await read('/vehicles')).toMatchObject([
    { state: 'available', driverName: '=Babu', carries: ['oxygen', 'wheelchair'], homeStand: { lat: 26.9 } },
  ]);
  expect(await read('/shifts')).toHaveLength(22 + 26);
  expect(outcomes(await send(admin, file))).toEqual(Array(9).fill('same'));

  for (const list of ['hospitals', 'savedPlaces', 'vehicles', 'people', 'rateCards']) {
    const format = list === 'people' ? 'csv' : 'xlsx';
    const again = await send(
      admin,
      await admin.api(listsApi.export, { query: { list, format }, responseType: 'arraybuffer' }),
    );
    expect([again.sheets[0].list, ...new Set(outcomes(again))]).toEqual([list, 'same']);
  }
  const { sheets } = await send(admin, await admin.api(listsApi.template, { responseType: 'arraybuffer' }));
  expect(
    sheets.map(
      ({ table }) => table && table.columns.length - table.fields.filter(({ letter }) => letter).length,
    ),
  ).toEqual([0, 0, 0, 0, 0, 0, null]);
});

it('writes text that a workbook would take for something else as text', async () => {
  const rows = [['Name'], ['#N/A'], ['#12, MG Road'], ['=1+1'], ['0012'], ['_x0041_x0042_'], ['a\uffffb']];
  const file = await workbookOf([['Places', rows]]);
  expect(await readSheet(file)).toEqual(rows);
  expect(strFromU8(unzipSync(file)['xl/sharedStrings.xml'])).not.toContain('\uffff');
});

it('says why each row is refused, the same in a preview as in the import, and changes only filled cells', async () => {
  const { admin } = await createOperator(world);
  const stranger = (await createOperator(world)).admin.user.phone;
  await send(admin, 'Registration\tType\tIMEI\nRJ14BB0001\tBLS\t111');
  const file = await workbookOf([
    sheet(
      'Vehicles',
      'Registration|Type|IMEI',
      'rj-14-bb-0001|ALS|',
      'RJ14BB0002|Tempo|',
      'RJ14BB0003||',
      'RJ14BB0004|BLS|111',
      'RJ14BB0005|BLS|111',
    ),
    sheet(
      'People',
      'Name|Mobile|Role',
      'A|9.83E+09|',
      'B|9829000021|',
      'B|9829000022|',
      'C|98290 00021|',
      `D|${stranger}|`,
      `E|${admin.user.phone}|Driver`,
      'F|12345|',
    ),
    sheet(
      'Roster',
      'Driver|Vehicle|Hours|Date',
      'B|0001|08:00-20:00|07/01/2027',
      '9829000021|0001|9 to 5|07/01/2027',
      '9829000021|0001|08:00-20:00|07/01/2027',
      '9829000022|0001|19:00-07:00|07/01/2027',
      'A|0001|08:00-20:00|08/01/2027',
    ),
  ]);
  const preview = await send(admin, file, { preview: true });
  expect(outcomes(preview)).toEqual(
    [
      ...[
        'changed',
        'Type “Tempo” is not BLS',
        'Type is required',
        'GPS device ID is already on another',
        'ID repeats row 5',
      ],
      ...[
        'Mobile “9.83E+09” has been rounded',
        'added',
        'added',
        'repeats row 3',
        'already belongs',
        'your own role',
        '10 digits',
      ],
      ...[
        'fits several of your drivers',
        'by day or by night',
        'added',
        'overlaps the shift of row 4',
        'not one of your drivers',
      ],
    ].map((words) => expect.stringContaining(words)),
  );
  expect(await send(admin, file)).toEqual(preview);
  expect((await admin.send('GET', '/vehicles')).body.items).toMatchObject([
    { regNumber: 'RJ14BB0001', type: 'ALS', gpsDeviceId: '111' },
  ]);
});

it('stores nothing until it knows the list and its columns', async () => {
  const { admin } = await createOperator(world);
  const data = 'Name,Phone,Tel\nGita,9829000031,9829000032\n#REF!,9829000033,9829000034';
  await expect(send(admin, data)).rejects.toThrow('which list');
  await expect(send(admin, data, { sheets: '1:people' })).rejects.toThrow('Mobile could come from');
  await expect(send(admin, '')).rejects.toThrow('empty');
  const { sheets } = await send(admin, data, { sheets: '1:people', columns: '1.phone:C' });
  expect(sheets[0].rows).toMatchObject([
    { outcome: 'added', detail: expect.stringContaining('98290 00032') },
    { outcome: 'refused', detail: 'Name “#REF!” is a formula’s error.' },
  ]);
});

it('reads sheets as offices keep them, and refuses what has two readings', async () => {
  const { admin } = await createOperator(world);
  const file = await workbookOf([
    sheet('Hospitals', 'S.No|Name|Credit days', '1|Apex|45', '2||', '|Total|45'),
    sheet('Dispatchers', 'Name|Mobile', 'Esha|9.829000041E+09'),
    sheet('Drivers', 'Name|Mobile|Status', 'Faiz|9829000042|Working'),
    sheet('Vehicles', 'Registration|Type|IMEI', 'RJ14CC0001|BLS|860 000 000 000 017'),
    sheet(
      'Tariff',
      'Hospital|Type|Base fare|Free km|Per km|Waiting per min|Night charge',
      'Apex|BLS|900|10|Rs 18/km|Free|Nil',
      '|ALS|2000|10|30|2|',
      'Apex|PTS|1.000|10|15|2|',
    ),
    sheet(
      'Roster',
      'Driver|Vehicle|Hours|Day|First day|Last day',
      'Faiz|0001|08:00-20:00||2027-01-02|28/02/2027',
      'Faiz|0001|08:00-20:00|Monday|1 Feb 2027|28/02/2027',
    ),
  ]);
  const { sheets } = await send(admin, file, { preview: true });
  expect(sheets[4].rows[0].title).toBe('BLS, Apex');
  expect(sheets.flatMap(({ rows }) => rows.map(({ detail }) => detail))).toEqual(
    [
      ...['Credit days: 45', '98290 00041 · Role: dispatcher', 'Role: driver', '860000000000017'],
      ...['Per km: ₹18 · Waiting per minute: ₹0', 'empty under “Apex”', 'could be two amounts'],
      ...['day and month swapped', 'Mon · 4 shifts'],
    ].map((words) => expect.stringContaining(words)),
  );
});

it('imports a roster kept as a grid, once, and refuses only what a line leaves unclear', async () => {
  const { admin } = await createOperator(world);
  const file = await workbookOf([
    sheet('Drivers', 'Name|Mobile', 'Gita|9829000051', 'Hari|9829000052', 'Isha|9829000053'),
    sheet('Vehicles', 'Registration|Type', 'RJ14DD0001|BLS', 'RJ14DD0002|BLS'),
    sheet(
      'Feb',
      'Vehicle|Driver|1|2|3|8|Remarks',
      '0001|Gita|D|Off|D|N|',
      '|Hari|N|T|D||',
      '0002|Isha||||D|',
      '|Hari||||8 pm to 8 am|',
      'D = 08:00-20:00, N = 20:00-08:00',
    ),
  ]);
  const preview = await send(admin, file, { preview: true });
  expect(outcomes(preview).slice(5)).toEqual(
    [
      'added',
      'added',
      'added',
      'overlaps the shift of row 2',
      'No hours are given for “T”',
      'added',
      'added',
    ].map((words) => expect.stringContaining(words)),
  );
  expect(preview.sheets[2].table.columns.map(({ letter }) => letter)).toEqual(['A', 'B', 'G']);
  expect(await send(admin, file)).toEqual(preview);
  expect(outcomes(await send(admin, file))).not.toContain('added');
  const { items } = (await admin.send('GET', '/shifts')).body;
  const said = ({ driverName, regNumber, start }) =>
    `${driverName} ${regNumber.at(-1)} ${formatIst(start, 'D MMM H')}`;
  expect(items.map(said).sort()).toEqual([
    ...['Gita 1 1 Feb 8', 'Gita 1 3 Feb 8', 'Gita 1 8 Feb 20'],
    ...['Hari 1 1 Feb 20', 'Hari 2 8 Feb 20', 'Isha 2 8 Feb 8'],
  ]);
});

it('refuses a workbook with a stray cell in its last row and column, and says where to look', async () => {
  const { admin } = await createOperator(world);
  const parts = unzipSync(await workbookOf([sheet('Vehicles', 'Registration|Type')]));
  const path = 'xl/worksheets/sheet1.xml';
  const stray = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  parts[path] = strToU8(strFromU8(parts[path]).replace('</sheetData>', `${stray}$&`));
  await expect(send(admin, Buffer.from(zipSync(parts)))).rejects.toThrow('stray cell');
});

it('reads hours, unless they could be by day or by night', () => {
  const plain = ['8-12', '8:00:00-8:00:00', '02:00-10:00', '22-6', 'रात 8 से सुबह 8 तक'];
  expect(plain.map((typed) => readHours(typed).join('-'))).toEqual([
    '08:00-12:00',
    '08:00-08:00',
    '02:00-10:00',
    '22:00-06:00',
    '20:00-08:00',
  ]);
  for (const typed of ['8 to 8', '2-10', '9:00-5:00', '10:00:00-6:00:00', '2:00-10:00 pm'])
    expect(() => readHours(typed)).toThrow('by day or by night');
});

it('reads any weekdays, listed or as a span', () => {
  const names = ['Sunday', 'mon', 'TUES', 'Wed', 'Thurs', 'Fri', 'शनिवार'];
  const days = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
  fc.assert(
    fc.property(days, fc.constantFrom(', ', '/', ' ', ' and '), (chosen, joint) => {
      const listed = chosen.map((day) => names[day]).join(joint);
      expect(weekdays.read(listed)).toEqual(chosen);
      expect([...weekdays.read(`Daily except ${listed}`), ...chosen]).toHaveLength(7);
    }),
    { seed: 19 },
  );
  for (const typed of ['Weekly', 'Monthly', 'Morning'])
    expect(() => weekdays.read(typed)).toThrow('not weekdays');
  expect(
    ['From Fri thru Mon', 'Mon-Wed-Fri', 'weekdays'].map((typed) => weekdays.read(typed).join('')),
  ).toEqual(['0156', '135', '12345']);
});
