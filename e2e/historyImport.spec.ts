import { writeXlsx } from 'hucre/xlsx';
import { installTown } from '../backend/src/testing/maps';
import { createOperator } from '../backend/src/testing/operator';
import { expectAccessible, fill, press, saveDialog, shown } from './harness/steps';
import { expect, test, useWorld } from './harness/test';

let town;
const world = useWorld({ prepareDataDir: async (dataDir) => (town = await installTown(dataDir)) });

test('an owner settles a workbook’s columns and names, and sees its dates on the map', async ({ open }) => {
  const { admin } = await createOperator(world(), town.name);
  const [first, second] = town.localities.map(({ name }) => name);
  const rows = [
    ['Timestamp', 'Date', 'Time', 'From', 'To Location'],
    ...[first, first, 'Purani Mandi Qzx', 'same'].map((from, row) => [
      '28/03/2025 21:00',
      `2${row}/03/2025`,
      9.3,
      from,
      second,
    ]),
  ];
  const buffer = Buffer.from(await writeXlsx({ sheets: [{ name: 'Sheet1', rows }] }));
  const page = await open(admin, 'demand/history');
  async function chooseFile() {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
    await chooser.setFiles({ name: 'register.xlsx', mimeType: 'application/octet-stream', buffer });
    await expect(shown(page, 'Choose Timestamp (A) or Date (B).')).toBeVisible({ timeout: 60_000 });
    await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();
    await fill(page, { Date: 'Date (B)' });
  }

  await chooseFile();
  const names = page.getByRole('group', { name: 'Place names' }).getByRole('button');
  await expect(names).toHaveText([/^Purani Mandi Qzx1 row/, new RegExp(`^${first}2 rows.*Found$`)], {
    timeout: 60_000,
  });
  await expect(shown(page, '“same” is not a place')).toBeVisible();
  await expectAccessible(page);
  await names.first().click();
  await fill(page, { Where: second });
  await page.getByRole('dialog').getByRole('option').first().click();
  await saveDialog(page, 'Pin it');
  await press(page, 'Import 3 pickups');
  await expect(shown(page, 'Imported 3 pickups.')).toBeVisible();
  await press(page, 'Undo register.xlsx');
  await press(page, 'Undo import');
  await expect(page.getByText('Imported 3 pickups.')).toHaveCount(0);

  await chooseFile();
  await expect(names.last()).toContainText('Pinned');
  await press(page, 'Import 3 pickups');
  await press(page, 'See the map');
  await expect(shown(page, /^3 pickups$/)).toBeVisible();

  // Typed a key at a time, a date passes through the years 2, 20 and 202.
  const from = page.getByLabel('From', { exact: true }).filter({ visible: true });
  await expect(from).toHaveValue('2025-03-20');
  await from.pressSequentially('04042025', { delay: 50 });
  await expect(shown(page, 'The end is before the start.')).toBeVisible();
  await expect(shown(page, /^3 pickups$/)).toBeVisible();
  await page.goto('reports');
  await fill(page, { Dates: 'Choose dates' });
  await from.pressSequentially('01012026', { delay: 50 });
  await expect(from).toHaveValue('2026-01-01');
  await expect(page).toHaveURL(/from=2026-01-01/);
});
