import { existsSync } from 'node:fs';
import { alertsApi } from '@ambufleet/core/api/alerts';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { ROLES } from '@ambufleet/core/api/endpoint';
import { invoicesApi } from '@ambufleet/core/api/invoices';
import { serverApi } from '@ambufleet/core/api/server';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import { expect, it } from 'vitest';
import { connect } from '../testing/client';
import { startDemo } from './startDemo';

it('opens on a living operator for every role, and leaves nothing behind', { timeout: 240_000 }, async () => {
  const demo = await startDemo({ vehicles: 12, port: 0 });
  try {
    const visitor = connect(demo.url);
    expect((await visitor.api(serverApi.health)).demo).toEqual({ city: 'Neelsagar', invented: true });
    const [admin, dispatcher, driver, coordinator] = await Promise.all(
      ROLES.map(async (role) =>
        connect(demo.url, (await visitor.api(serverApi.demoSignIn, { body: { role } })).token),
      ),
    );

    const withStatus = async (member, status) =>
      (await member.api(bookingsApi.list, { query: { status } })).items;
    expect((await withStatus(dispatcher, 'pending')).length).toBeGreaterThanOrEqual(2);
    expect(await withStatus(driver, 'dispatched')).toMatchObject([{ acceptedAt: null }]);
    expect((await coordinator.api(invoicesApi.list)).items).not.toEqual([]);
    expect((await admin.send('GET', '/demand')).body.total).toBeGreaterThan(1500);
    expect((await admin.api(alertsApi.list)).items.map(({ kind }) => kind)).toContain('stale_position');

    const { items: fleet } = await dispatcher.api(vehiclesApi.list);
    expect(fleet.filter(({ source }) => source === 'phone').length).toBeGreaterThan(fleet.length / 2);
    expect(fleet.filter(({ source }) => source === null)).toMatchObject([{ assumed: expect.any(Object) }]);

    const positions = async () =>
      (await dispatcher.api(vehiclesApi.list)).items.map(({ lastLat }) => lastLat);
    const before = await positions();
    await expect.poll(positions, { timeout: 60_000, interval: 500 }).not.toEqual(before);
  } finally {
    await demo.close();
  }
  expect(existsSync(demo.server.context.dataDir)).toBe(false);
});
