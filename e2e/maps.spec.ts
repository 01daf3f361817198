import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { routingApi } from '@ambufleet/core/api/routing';
import { writeOsmFile } from '../backend/src/demo/town/osmFile';
import { writeTown } from '../backend/src/demo/town/town';
import { MAX_WHOLE_BYTES } from '../backend/src/maps/import/needs';
import { drawMap } from '../backend/src/testing/maps';
import { createOperator } from '../backend/src/testing/operator';
import { expectAccessible, press, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const world = useWorld();

test('the owner uploads a map, is told why a bad file fails, and replaces it with no restart', async ({
  open,
}) => {
  const operator = await createOperator(world());
  const file = path.join(world().context.dataDir, 'upload');
  const town = await writeTown(file, { size: 'tiny' });
  const townBytes = await readFile(file);
  await writeOsmFile(file, drawMap({ drawing: 'a        b', ways: { ab: {} } }).data);
  const stops = [town.centre, town.lake];
  const source = async () => (await operator.dispatcher.api(routingApi.route, { body: { stops } })).source;

  const page = await open(operator.admin, 'map-data');
  async function choose(button: string, name: string, buffer: Buffer) {
    const chooser = page.waitForEvent('filechooser');
    await press(page, button);
    await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  }
  await expect(shown(page, 'No map yet')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open BBBike' })).toBeVisible();
  await expectAccessible(page);

  await choose('Upload a map', 'half.osm.pbf', townBytes.subarray(0, 5000));
  await expect(shown(page, 'Memory to import')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Import');
  await expect(shown(page, /The file is cut short/)).toBeVisible();
  expect(await source()).toBe('estimate');

  await choose('Upload a map', 'town.osm.pbf', townBytes);
  await press(page, 'Import');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByRole('heading', { name: town.name })).toBeVisible({ timeout: 60_000 });
  await expect(shown(page, 'This map does not cover Jaipur')).toBeVisible();
  await expect(shown(page, /cut short/)).toBeHidden();
  expect(await source()).toBe('road');

  await page.setViewportSize(PHONE);
  await expectAccessible(page);
  await choose('Replace map', 'zone.osm.pbf', Buffer.alloc(MAX_WHOLE_BYTES + 1));
  await page.getByLabel('Another city that you serve').fill('Qqxzq');
  await press(page, 'Replace');
  await expect(shown(page, /No town called “Qqxzq”/)).toBeVisible();
  await page.getByLabel('Another city that you serve').fill('ajmer');
  await press(page, 'Add');
  await expect(shown(page, /within 40 km of Jaipur and Ajmer/)).toBeVisible();
  await press(page, 'Not now');

  await choose('Replace map', 'lane.osm.pbf', await readFile(file));
  await press(page, 'Replace');
  await expect(shown(page, /^lane.osm.pbf · imported/)).toBeVisible({ timeout: 60_000 });
  expect(await source()).toBe('estimate');

  const otherAdmin = await open(await operator.addUser('admin'), 'map-data');
  await expect(shown(otherAdmin, /only its first owner can change it/)).toBeVisible();
  await expect(otherAdmin.getByRole('button', { name: 'Replace map' })).toBeHidden();
});
