import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { alertsApi } from '@ambufleet/core/api/alerts';
import { gpsApi } from '@ambufleet/core/api/gps';
import { notificationsApi } from '@ambufleet/core/api/notifications';
import { tripsApi } from '@ambufleet/core/api/trips';
import { type FleetVehicle, vehiclesApi } from '@ambufleet/core/api/vehicles';
import { MINUTE, toIso } from '@ambufleet/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { makeTempDir, removeDir } from '../backend/src/testing/database';
import { installTown } from '../backend/src/testing/maps';
import { several, Site } from './site';
import { sized } from './size';
import { Workload } from './workload';

const patiently = { timeout: MINUTE, interval: 250 };
/** Timed rules are checked at least this often. */
const RULE_INTERVAL_MS = 15_000;

test('a second server must have the same secret and the same map', async () => {
  const site = await Site.open('postgres');
  const dataDir = await makeTempDir();
  onTestFinished(() => removeDir(dataDir));
  await expect(site.addServer({ dataDir })).rejects.toThrow('set up with another secret');
  const env = { AMBUFLEET_SECRET: await readFile(path.join(site.options.dataDir, 'secret'), 'utf8') };
  await expect(site.addServer({ dataDir, env })).rejects.toThrow('has a different map');
  await installTown(dataDir);
  await site.addServer({ dataDir, env });
  const workload = await Workload.mixed(site);
  await workload.progress(4);
  await workload.expectNothingLost();
});

test('two servers on one PostgreSQL act as one', async () => {
  const site = await Site.open('postgres');
  await site.addServer();

  // A vehicle that fell silent six minutes ago, for both servers to notice.
  const silent = await site.addVehicle();
  const lastFix = { ...site.town.centre, deviceId: silent.gpsDeviceId!, at: toIso(Date.now() - 6 * MINUTE) };
  await site.as(site.gpsKey)(gpsApi.fixes, { body: { fixes: [lastFix] } });
  const bothHaveLooked = sleep(RULE_INTERVAL_MS + 2000);

  // A dispatcher's screen, whose polls go to either server.
  const shown = new Map<string, FleetVehicle>();
  const heard: string[] = [];
  const cursors: { fleet?: string; notifications?: string } = {};
  const crew = await site.operator.addCrew();
  async function poll() {
    const fleet = await site.desk(vehiclesApi.list, { query: { since: cursors.fleet } });
    if (fleet.full) shown.clear();
    for (const vehicle of fleet.items) shown.set(vehicle.id, vehicle);
    for (const id of fleet.removedIds) shown.delete(id);
    const news = await crew.driver.api(notificationsApi.list, { query: { since: cursors.notifications } });
    heard.push(...news.items.map(({ kind, bookingId }) => `${kind} ${bookingId}`));
    Object.assign(cursors, { fleet: fleet.cursor, notifications: news.cursor });
  }
  const workload = await Workload.mixed(site);
  workload.repeat(30, poll);
  workload.repeat(200, async () => site.desk(vehiclesApi.remove, { params: await site.addVehicle() }));

  const expectedNews: string[] = [];
  for (let round = 0; round < sized(3, 30); round++) {
    const bookings = await several(20, () => workload.book());
    const body = { to: 'dispatched', vehicleId: crew.vehicle.id } as const;
    const tries = await Promise.allSettled(
      bookings.map(({ id }) => site.desk(tripsApi.transition, { params: { id }, body })),
    );
    const won = tries.flatMap((attempt) => (attempt.status === 'fulfilled' ? [attempt.value.id] : []));
    const refusals = tries.flatMap((attempt) =>
      attempt.status === 'rejected' ? [attempt.reason.cause.status] : [],
    );
    expect(refusals).toEqual(Array(19).fill(409));
    await site.desk(tripsApi.transition, {
      params: { id: won[0]! },
      body: { to: 'cancelled', reason: 'test' },
    });
    expectedNews.push(`assigned ${won[0]}`, `cancelled ${won[0]}`);
  }
  await bothHaveLooked;
  await workload.stop();

  await vi.waitFor(async () => {
    const alerts = await site.desk(alertsApi.list, { query: { vehicleId: silent.id } });
    expect(alerts.items.map((alert) => alert.kind)).toEqual(['stale_position']);
    await poll();
    const { items } = await site.desk(vehiclesApi.list);
    expect(shown).toEqual(new Map(items.map((vehicle) => [vehicle.id, vehicle])));
  }, patiently);
  expect(heard).toEqual(expectedNews);
  const { items } = await site.desk(notificationsApi.list);
  expect(items.filter(({ vehicleId }) => vehicleId === silent.id).length).toBeLessThanOrEqual(1);
  await workload.expectNothingLost();
  expect(site.outages).toEqual([]);
});
