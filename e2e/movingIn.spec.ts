import { readFile } from 'node:fs/promises';
import { writeXlsx } from 'hucre/xlsx';
import readWorkbook from 'read-excel-file/node';
import { hasLibreOffice, savedByLibreOffice } from '../backend/src/testing/libreOffice';
import { createOperator } from '../backend/src/testing/operator';
import { expectAccessible, fill, openFromMenu, press, saveDialog, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const world = useWorld({ frozenAt: '2027-01-06T10:00:00+05:30' });

const numbered = (count, row) => Array.from({ length: count }, (_, index) => row(index));
const plate = (index) => `RJ 14 PA ${1001 + index}`;
const driver = (index) => `Driver ${101 + index}`;
const MONTH = [new Date('2027-01-04'), new Date('2027-02-03')];
const SHEETS = Object.entries({
  Ambulances: [
    ['Vehicle No', 'Type', 'IMEI', 'Insurance due'],
    ...numbered(35, (index) => [plate(index), index % 5 ? 'Basic' : 'ALS', 860000000000100 + index]),
  ],
  Drivers: [
    ['Driver Name', 'Mobile No.'],
    ...numbered(70, (index) => [driver(index), 9829100100 + index]),
    ['Rounded Ram', '9.83E+09'],
  ],
  Hospitals: [
    ['Hospital Name', 'Credit days'],
    ['Apex Hospital', 45],
  ],
  Rates: [
    ['Type', 'Hospital', 'Base fare', 'Free km', 'Rate per km', 'Waiting per min'],
    ['ALS', null, 2500, 10, 35, 3],
    ['ALS', 'Apex Hospital', 2200, 10, 32.5, 3],
  ],
  Duty: [
    ['Driver', 'Vehicle', 'Start', 'End', 'From', 'To'],
    ...numbered(70, (index) => [
      driver(index),
      plate(index >> 1),
      ...(index % 2 ? [20, 8] : [8, 20]),
      ...MONTH,
    ]),
  ],
});

test('35 vehicles, 70 drivers and a month’s roster move in from one workbook', async ({ open }) => {
  test.skip(!hasLibreOffice, 'LibreOffice is not installed.');
  const { admin } = await createOperator(world());
  const typed = await writeXlsx({ sheets: SHEETS.map(([name, rows]) => ({ name, rows })) });
  const buffer = await savedByLibreOffice(Buffer.from(typed), 'xlsx');
  const page = await open(admin);
  const available = async () => (await admin.send('GET', '/dashboard')).body.vehicles.available;
  async function chooseWorkbook() {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
    await chooser.setFiles({ name: 'office.xlsx', mimeType: 'application/octet-stream', buffer });
  }

  await press(page, /^Have it all in Excel/);
  await chooseWorkbook();
  await expect(shown(page, '178 to add · 1 refused')).toBeVisible({ timeout: 60_000 });
  await expect(shown(page, 'Mobile “9.83E+09” has been rounded by the spreadsheet')).toBeVisible();
  await expect(shown(page, 'Columns not read: Insurance due')).toBeVisible();
  await expectAccessible(page);
  expect(await available()).toBe(0);
  await press(page, 'Import 178 rows');
  await expect(shown(page, 'Imported: 178 added · 1 refused.')).toBeVisible({ timeout: 60_000 });
  expect(await available()).toBe(35);
  await chooseWorkbook();
  await expect(shown(page, '178 already here · 1 refused')).toBeVisible({ timeout: 60_000 });

  await press(page, 'Paste rows');
  await fill(page, { Rows: 'Driver\tPhone\nA Relief\t98291 99999' });
  await press(page, 'Check these rows');
  await press(page, 'Import 1 row');
  await press(page, 'Done');
  await openFromMenu(page, 'Vehicles');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export')]);
  const [{ data }] = await readWorkbook(await readFile(await download.path()));
  expect([data.length, ...data[1].slice(0, 3)]).toEqual([36, plate(0), 'ALS', '860000000000100']);

  await page.setViewportSize(PHONE);
  await openFromMenu(page, 'Roster');
  await expect(page.getByRole('button', { name: /^Until 08:00 .* for Driver 102/ })).toBeVisible();
  await press(page, /^20:00–08:00 \+1 .* for Driver 102/);
  await page.getByRole('radio', { name: 'This day and the rest' }).click();
  await press(page, 'Delete');
  await press(page, 'Delete shifts');
  await press(page, /^Add a shift for A Relief/);
  await page.getByRole('switch', { name: 'Repeat on other days' }).click();
  await saveDialog(page, 'Add 31 shifts', { Vehicle: plate(0), Start: '20:00', End: '08:00' });
  const { items } = (await admin.send('GET', '/shifts?from=2027-01-20T21:00&to=2027-01-20T22:00')).body;
  expect(items.filter(({ regNumber }) => regNumber === plate(0))).toMatchObject([{ driverName: 'A Relief' }]);
});
