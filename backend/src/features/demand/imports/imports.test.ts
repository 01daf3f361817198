import { request } from 'node:http';
import { demandApi } from '@ambufleet/core/api/demand';
import { MAX_IMPORT_BYTES, historyImportsApi } from '@ambufleet/core/api/historyImports';
import { distanceKm } from '@ambufleet/core/geo';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { importCsv } from '../../../testing/demand';
import { createOperator } from '../../../testing/operator';
import { startWorld } from '../../../testing/world';

let world, shared;
beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-06T04:30:00Z' });
  shared = (await createOperator(world)).admin;
  await importCsv(shared, CLEAN);
});
afterAll(() => world.close());

const total = async (member) => (await member.api(demandApi.heat)).total;
const fileOf = (...rows) => ['time,lat,lon', ...rows].join('\n');
const CLEAN =
  'time,lat,lon,vehicle type\n2026-12-20 17:40,26.9126,75.7423,BLS\n2027-01-02 00:05,26.9317,75.7958,ALS\n';

it.each([
  [
    'semicolons and decimal commas',
    'Time;Lat;Lon;Vehicle type\r\n20.12.2026 17:40;26,9126;75,7423;bls\r\n02.01.2027 00:05;26,9317;75,7958;als\r\n',
  ],
  [
    'a byte-order mark, a title and blank rows',
    `\uFEFFTrips 2026,,,\n\n${CLEAN.replaceAll('\n', '\n,,,\n')}`,
  ],
  [
    'other headings, day-first dates and am/pm',
    'Pickup Date,Call Time,Latitude,LONGITUDE,Ambulance Type\n20/12/2026,5:40 pm,26.9126,75.7423,Basic\n2/1/27,12:05 AM,26.9317,75.7958,Advanced',
  ],
  ['UTF-16, big end first', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le').swap16()],
  [
    'times in UTC',
    CLEAN.replace('2026-12-20 17:40', '2026-12-20T12:10:00Z').replace(
      '2027-01-02 00:05',
      '2027-01-01T18:35:00Z',
    ),
  ],
])('reads a file with %s as the same calls as the clean one', async (_name, data) => {
  const report = await importCsv(shared, data, { preview: true });
  expect(report).toMatchObject({ imported: 0, duplicates: 2, rejected: [] });
  expect(report.sample).toMatchObject([
    { at: '2026-12-20T12:10:00.000Z', vehicleType: 'BLS' },
    { at: '2027-01-01T18:35:00.000Z', vehicleType: 'ALS' },
  ]);
});

it('stores nothing on a preview, and lists refused rows with their reasons', async () => {
  const data = fileOf(
    '2026-12-21 10:00,26.9,75.8',
    'yesterday,26.9,75.8',
    '2026-12-21 10:00,96,75.8',
    '2026-12-21 10:00,0,0',
    '2030-01-01 10:00,26.9,75.8',
  );
  const { imported, rejected } = await importCsv(shared, data, { preview: true });
  expect([imported, await total(shared)]).toEqual([1, 2]);
  expect(rejected).toEqual(
    ['not a date', 'latitude', '0, 0', 'future'].map((cause, index) => ({
      row: index + 3,
      reason: expect.stringContaining(cause),
    })),
  );
  await expect(importCsv(shared, 'name,age\nAsha,40')).rejects.toThrow('latitude and longitude');
});

it('counts equal rows of one file apart and overlapping files once, and undoes one without the other', async () => {
  const { admin } = await createOperator(world);
  const [a, b, c] = [21, 22, 23].map((day) => `2026-12-${day} 10:00,26.9,75.8`);
  const first = await importCsv(admin, fileOf(a, a, b));
  expect([first.imported, (await importCsv(admin, fileOf(a, a, b))).imported]).toEqual([3, 0]);
  expect(await importCsv(admin, fileOf(b, c))).toMatchObject({ imported: 1, duplicates: 1 });
  expect(await total(admin)).toBe(4);
  await admin.api(historyImportsApi.undo, { params: first });
  expect(await total(admin)).toBe(2);
});

it('places rows by PIN code or locality, and keeps a far-flung row out of the view', async () => {
  const { admin } = await createOperator(world);
  const rows = [
    ...Array(20).fill('2026-12-21 10:00,,302021'),
    '2026-12-21 11:00,Mansarovar,',
    '2026-12-21 12:00,,600001',
    '2026-12-21 13:00,Xqzwv Kjhg,',
  ];
  expect(await importCsv(admin, ['time,locality,pin code', ...rows].join('\n'))).toMatchObject({
    imported: 22,
    rejected: [{ row: 24 }],
  });
  const { view, cells } = await admin.api(demandApi.heat, { query: { drawnAround: '26.9,75.8' } });
  const nearJaipur = (point) => distanceKm(point, { lat: 26.9, lon: 75.8 }) < 20;
  expect(cells.filter(nearJaipur).reduce((sum, { count }) => sum + count, 0)).toBe(21);
  expect(view.map(nearJaipur)).toEqual([true, true]);
});

it('refuses a file whose columns are in doubt, until one is chosen', async () => {
  const data = 'Timestamp,Date,Time,lat,lon\n22/12/26 09:00,21/12/26,17:40,26.9,75.8';
  await expect(importCsv(shared, data)).rejects.toMatchObject({
    status: 422,
    message: 'Date could come from “Timestamp” (column A) or “Date” (column B). Choose which.',
  });
  const { from } = await importCsv(shared, data, { preview: true, columns: 'date:B' });
  expect([from, await total(shared)]).toEqual(['2026-12-21T12:10:00.000Z', 2]);
});

it('leaves out names in doubt until they are pinned, and never counts a file twice', async () => {
  const { admin } = await createOperator(world);
  const names = ['Mansarovar', 'Mansarovar', 'mansarovar', 'Home', 'HOME', 'Jaipur', 'Xqzwv Kjhg'];
  const data = ['time,area', ...names.map((name, hour) => `2026-12-21 1${hour}:00,${name}`)].join('\n');
  const listed = ({ places }) => places.map(({ name, rows, state }) => `${name} ${rows} ${state}`);
  const atFirst = ['Home 2 not_a_place', 'Jaipur 1 doubtful', 'Xqzwv Kjhg 1 unknown', 'Mansarovar 3 found'];
  expect([listed(await importCsv(admin, data)), await total(admin)]).toEqual([atFirst, 3]);

  const place = { lat: 26.95, lon: 75.73 };
  for (const name of ['xqzwv  KJHG', 'Mansarovar'])
    await admin.api(historyImportsApi.pin, { body: { name, place } });
  expect(await importCsv(admin, data, { preview: true })).toMatchObject({ replaces: 'History' });
  expect(listed(await importCsv(admin, data)).slice(2)).toEqual([
    'Mansarovar 3 pinned',
    'Xqzwv Kjhg 1 pinned',
  ]);
  const { cells } = await admin.api(demandApi.heat);
  expect(cells.map((cell) => [cell.count, distanceKm(cell, place) < 0.6])).toEqual([[4, true]]);
  expect((await admin.api(historyImportsApi.list)).items).toHaveLength(1);
  expect(listed(await importCsv(shared, data, { preview: true }))).toEqual(atFirst);

  await admin.api(historyImportsApi.pin, { body: { name: 'Mansarovar', place: null } });
  expect(listed(await importCsv(admin, data, { preview: true }))).toContain('Mansarovar 3 found');
});

it('answers a repeated Idempotency-Key with the same import, and names a file that is not text', async () => {
  const { admin } = await createOperator(world);
  const send = () =>
    admin.api(historyImportsApi.create, {
      idempotencyKey: 'once',
      upload: { contentType: 'text/csv', data: CLEAN },
    });
  const first = await send();
  expect([first.imported, await send()]).toEqual([2, first]);
  await admin.api(historyImportsApi.undo, { params: first });
  expect([await send(), await total(admin)]).toMatchObject([{ id: null, imported: 0 }, 0]);
  await expect(importCsv(admin, Buffer.from(CLEAN, 'utf16le'))).rejects.toThrow('CSV UTF-8');
});

it('refuses a file over the limit before reading it', async () => {
  const headers = {
    authorization: `Bearer ${shared.token}`,
    'content-type': 'text/csv',
    'content-length': MAX_IMPORT_BYTES + 1,
  };
  const call = request(`${world.url}/demand/imports`, { method: 'POST', headers, agent: false });
  const status = await new Promise((resolve, reject) =>
    call
      .on('response', (answer) => resolve(answer.statusCode))
      .on('error', reject)
      .flushHeaders(),
  );
  call.destroy();
  expect(status).toBe(413);
});
