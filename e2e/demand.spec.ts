import { readFile } from 'node:fs/promises';
import { historyAround } from '../backend/src/testing/demand';
import { createTrackedOperator } from '../backend/src/testing/tracking';
import { expectAccessible, fill, press, shown } from './harness/steps';
import { DESKTOP, expect, PHONE, test, useWorld } from './harness/test';

const world = useWorld();
const BUSY = { lat: 26.9, lon: 75.8, pickups: 500, spreadKm: 1.2 };
const QUIET = { lat: 26.83, lon: 75.8, pickups: 100, spreadKm: 0.8 };

for (const [size, viewport] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
  test(`history is imported, explored and undone, on a ${size}`, async ({ open }) => {
    test.slow();
    const operator = await createTrackedOperator(world());
    const countOf = async (query) => (await operator.admin.send('GET', `/demand?${query}`)).body.total;
    const page = await open(operator.dispatcher, 'map', { viewport });
    const choose = (name: string) => page.getByRole('radio', { name }).click();
    await page.getByRole('switch', { name: 'Demand heatmap' }).click();
    await expect(shown(page, 'No pickups yet')).toBeVisible();
    await press(page, 'Import history');

    const csv = `${historyAround([BUSY, QUIET], world().clock.now())}soon,26.9,75.8\n`;
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
    await chooser.setFiles({ name: 'trips.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
    await expect(shown(page, '“soon” is not a date and time')).toBeVisible({ timeout: 60_000 });
    expect(await countOf('')).toBe(0);
    await expectAccessible(page);
    await press(page, 'Import 600 pickups');
    await press(page, 'See the map');

    await expect(shown(page, /^600 pickups$/)).toBeVisible();
    await expect(page.getByRole('group', { name: 'Legend' })).toBeVisible();
    await expectAccessible(page);
    await fill(page, { Days: 'Weekends', Hours: 'Night 19:00–07:00' });
    await expect(
      shown(page, new RegExp(`^${await countOf('weekdays=sat-sun&hours=19-6')} pickups$`)),
    ).toBeVisible();
    await page.getByTestId('rhythm-1-9').click();
    await expect(shown(page, new RegExp(`^${await countOf('weekdays=1&hours=9')} pickups?$`))).toBeVisible();
    await press(page, 'Any time');
    await press(page, 'Play through the day');
    await expect(shown(page, /^Playing (?!00)/)).toBeVisible();
    await press(page, 'Any time');

    const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export CSV')]);
    expect(await readFile(await download.path(), 'utf8')).toMatch(/Area,Pickups,.*\r\n.+,88[\da-f]{13}\r\n/);
    await page.getByRole('group', { name: 'Top areas' }).getByRole('button').first().click();
    await expect(page.getByRole('group', { name: 'Chosen area' })).toContainText(/Peak hours\d\d:00–\d\d:00/);
    await press(page, 'Close area');

    await choose('Forecast');
    await fill(page, { Length: 'For 7 days' });
    await expect(shown(page, /^About 1[3-7]\d pickups$/)).toBeVisible();

    await page.goto(`${world().url}/app/demand/history`);
    await press(page, 'Undo trips.csv');
    await press(page, 'Undo import');
    await expect(shown(page, 'None yet.')).toBeVisible();
    expect(await countOf('')).toBe(0);
  });
}
