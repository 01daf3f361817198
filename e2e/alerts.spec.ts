import { MINUTE } from '@ambufleet/core/time';
import { JAIPUR_STOPS } from '../backend/src/testing/operator';
import { createTrackedOperator } from '../backend/src/testing/tracking';
import { expectAccessible, fill, press, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const world = useWorld();
const A_POLL_OR_TWO = { timeout: 20_000 };

test('a booking shows its alerts, and a dialog hides neither a new one, an SOS nor the offline notice', async ({
  open,
}) => {
  const operator = await createTrackedOperator(world());
  const crew = await operator.addCrew();
  await operator.visit(crew, JAIPUR_STOPS.slice(0, 1));
  const trip = await operator.drive(await operator.book(), crew, 'picked_up');
  world().clock.advance(6 * MINUTE);
  await world().runJobs();

  const page = await open(operator.dispatcher, `bookings/${trip.id}`, { viewport: PHONE });
  const dialog = page.getByRole('dialog');
  await expect(shown(page, /^No GPS signal, /)).toBeVisible();
  await press(page, 'Acknowledge');
  await fill(dialog, { Note: 'In the tunnel' });

  const emergency = await operator.book({ priority: 'emergency' });
  world().clock.advance(2 * MINUTE);
  await world().runJobs();
  const banner = dialog.getByRole('alert').filter({ hasText: /New alert|SOS from/ });
  await expect(banner).toContainText(
    `Running lateEmergency with no vehicle · ${emergency.number}`,
    A_POLL_OR_TWO,
  );

  await fetch(`${world().url}/gps/osmand/${operator.key}?id=${crew.vehicle.gpsDeviceId}&alarm=sos`);
  await expect(banner).toContainText(/SOS from .*Patient on board/, A_POLL_OR_TWO);
  await expectAccessible(page);
  await press(banner, 'Acknowledge');
  await expect(banner).toHaveCount(0);

  await page.context().setOffline(true);
  await expect(shown(dialog, /^Offline – last updated/)).toBeVisible(A_POLL_OR_TWO);
  await page.context().setOffline(false);
  await press(dialog, 'Acknowledge');
  await expect(shown(page, /^Still ongoing\. Acknowledged by .*: In the tunnel/)).toBeVisible();

  await page.goto('alerts');
  await page.getByRole('radio', { name: 'Ongoing' }).click();
  await expect(page.getByRole('article', { name: /^No GPS signal/ })).toContainText('Patient on board');
});
