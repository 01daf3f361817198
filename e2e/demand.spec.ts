import { readFile } from 'node:fs/promises';
import { notificationsApi } from '@ambufleet/core/api/notifications';
import { historyAround } from '../backend/src/testing/demand';
import { createTrackedOperator } from '../backend/src/testing/tracking';
import { expectAccessible, fill, press, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const world = useWorld();
const BUSY = { lat: 26.9, lon: 75.8 };
const QUIET = { lat: 26.83, lon: 75.8 };

for (const [size, viewport] of Object.entries({ phone: PHONE, desktop: { width: 1440, height: 900 } })) {
  test(`history is imported, explored, acted on and undone, on a ${size}`, async ({ open }) => {
    test.slow();
    const operator = await createTrackedOperator(world());
    const crew = await operator.addCrew();
    await operator.send(operator.fixOf(crew, QUIET));
    const page = await open(operator.dispatcher, 'map?layer=demand', { viewport });
    const choose = (name: string) => page.getByRole('radio', { name }).click();
    await expect(shown(page, 'No pickups yet')).toBeVisible();
    await press(page, 'Import history');

    const spots = [
      { ...BUSY, pickups: 500, spreadKm: 1.2 },
      { ...QUIET, pickups: 100, spreadKm: 0.8 },
    ];
    const csv = `${historyAround(spots, world().clock.now())}soon,26.9,75.8\n`;
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Choose a CSV file');
    await (await chooser).setFiles({ name: 'trips.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
    await expect(shown(page, '“soon” is not a date and time')).toBeVisible({ timeout: 60_000 });
    await expectAccessible(page);
    await press(page, 'Import 600 pickups');
    await expect(shown(page, '600 rows')).toBeVisible();

    await press(page, /^Open the heatmap/);
    await expect(shown(page, /^600 pickups$/)).toBeVisible();
    await expect(page.getByRole('group', { name: 'Legend' })).toBeVisible();
    await expectAccessible(page);
    const block = page.getByRole('button', { name: /^Mon 08:00 to 12:00/ });
    const inBlock = (await block.getAttribute('aria-label'))!.split(', ')[1];
    await block.click();
    await expect(shown(page, new RegExp(`^${inBlock}$`))).toBeVisible();
    await press(page, 'Show the whole week');

    const download = page.waitForEvent('download');
    await press(page, 'Export CSV');
    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      'Area,Latitude,Longitude,Pickups',
    );
    await press(page, /^1\. /);
    await expect(shown(page, 'Peak hours')).toBeVisible();
    await press(page, 'Close area');
    await press(page, 'Play through the day');
    await expect(shown(page, /^0[1-9]:00–\d\d:00 IST$/)).toBeVisible();
    await press(page, 'Pause');

    await choose('Forecast');
    await fill(page, { Length: 'For a week' });
    await expect(shown(page, /^1[3-7]\d pickups expected$/)).toBeVisible();
    await choose('Posts');
    await expect(shown(page, /^5\. /)).toBeAttached({ timeout: 60_000 });
    await choose('Coverage');
    await expect(shown(page, 'estimated from distance')).toBeAttached();
    await press(page, 'Send to driver');
    await expect(shown(page, 'Sent to the driver')).toBeVisible();
    expect((await crew.driver.api(notificationsApi.list)).items).toMatchObject([{ kind: 'standby' }]);

    await page.goto(`${world().url}/app/demand`);
    await press(page, 'Undo trips.csv');
    await press(page, 'Undo import');
    await expect(shown(page, 'No history has been imported yet.')).toBeVisible();
  });
}
