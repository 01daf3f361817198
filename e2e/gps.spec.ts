import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import { HOUR } from '@ambufleet/core/time';
import { createOperator } from '../backend/src/testing/operator';
import { expectAccessible, fill, press, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const world = useWorld();

test('an admin connects a phone, attaches it, sets its AC source, moves and detaches it, and revokes the key', async ({
  open,
}) => {
  const { admin } = await createOperator(world());
  for (const regNumber of ['RJ 14 PA 1234', 'RJ 14 PA 5678'])
    await admin.api(vehiclesApi.create, { body: { regNumber, type: 'BLS' } });
  const page = await open(admin, 'gps');
  const dialog = page.getByRole('dialog');
  await expect(shown(page, 'No feed is connected')).toBeVisible();

  await press(page, 'Connect a feed');
  await fill(dialog, { Name: 'Phones' });
  await press(dialog, 'Make key');
  await dialog.getByRole('radio', { name: 'Phone' }).click();
  await expect(dialog).toContainText('Stop detection: off');
  const address = await shown(dialog, /\/gps\/osmand\//).innerText();
  const report = async (fields = '') =>
    (await fetch(`${address}?id=phone-7&lat=26.9&lon=75.8&input=4${fields}`)).status;
  expect(await report()).toBe(200);
  await page.mouse.click(5, 5);
  await press(page, 'Back to the key');
  await press(dialog, 'Done');

  await press(page, 'Attach phone-7');
  await press(dialog, /RJ 14 PA 1234/);
  await expect(shown(page, 'Unknown devices')).toHaveCount(0);
  await report();
  await press(page, 'RJ 14 PA 1234');
  await expect(dialog).toContainText(/input: 4.*“ac” has never been received/);
  await fill(dialog, { 'AC source': 'Bit 2 of “input”' });
  await press(dialog, 'Save');
  await expect(dialog).toHaveCount(0);

  await report();
  await report(`&timestamp=${Date.now() + 5.5 * HOUR}`);
  const row = page.getByRole('row', { name: /RJ 14 PA 1234/ });
  await expect(row).toContainText(
    /Reporting.*phone-7.*just now.*On · Bit 2.*1 × Time over two minutes ahead/,
  );

  await press(page, 'RJ 14 PA 1234');
  await press(dialog, 'Move');
  await press(dialog, /RJ 14 PA 5678/);
  await expect(row).toContainText('No tracker');
  await press(page, 'RJ 14 PA 5678');
  await press(dialog, 'Detach');
  await press(page.getByRole('dialog', { name: 'Detach phone-7?' }), 'Detach');
  await expect(page.getByRole('button', { name: 'Attach phone-7' })).toBeVisible();
  await page.setViewportSize(PHONE);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Keys and set-up' }).click();
  await expectAccessible(page);
  await press(page, 'Revoke Phones');
  await press(dialog, 'Revoke');
  await expect(shown(page, 'No feed is connected')).toBeVisible();
  expect(await report()).toBe(401);
});
