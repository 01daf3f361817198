import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { alertsApi } from '@ambufleet/core/api/alerts';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { dashboardApi } from '@ambufleet/core/api/dashboard';
import { notificationsApi } from '@ambufleet/core/api/notifications';
import { type Vehicle, vehiclesApi } from '@ambufleet/core/api/vehicles';
import { MINUTE, SECOND } from '@ambufleet/core/time';
import { expect, test } from 'vitest';
import { memoryMb } from '../backend/src/testing/processTree';
import { median } from '../bench/harness';
import { several, Site } from './site';
import { isShort, sized } from './size';
import { Workload } from './workload';

const { vehicles, dispatchers, crews, durationMs } = sized(
  { vehicles: 200, dispatchers: 5, crews: 5, durationMs: 15 * SECOND },
  { vehicles: 2000, dispatchers: 50, crews: 30, durationMs: Number(process.env.SOAK_MINUTES ?? 20) * MINUTE },
);
const POLL_MS = 5 * SECOND;
const FIX_EVERY_SECONDS = 10;
/** Generous sizes on disk, indexes and audit trail included. */
const BYTES = { fix: 300, trip: 30_000 };
const MOST_LOG_MB = 320;

function diskMb(folder: string): number {
  return parseInt(execFileSync('du', ['-sk', folder], { encoding: 'utf8' })) / 1024;
}

async function addDispatcher(site: Site): Promise<() => Promise<void>> {
  const { api } = await site.operator.addUser('dispatcher');
  const cursors: { fleet?: string; news?: string } = {};
  return async () => {
    cursors.fleet = (await api(vehiclesApi.list, { query: { since: cursors.fleet } })).cursor;
    cursors.news = (await api(notificationsApi.list, { query: { since: cursors.news } })).cursor;
    await api(bookingsApi.list, { query: { status: ['pending', 'dispatched', 'picked_up'] } });
    await api(alertsApi.list, { query: { acknowledged: false } });
    await api(dashboardApi.read);
  };
}

test(`${vehicles} vehicles, ${dispatchers} dispatchers and a booking a second for ${durationMs / MINUTE} minutes`, async () => {
  const site = await Site.open('embedded');
  const onDuty = await several(crews, () => site.operator.addCrew());
  const fleet: Vehicle[] = onDuty.map((crew) => crew.vehicle);
  while (fleet.length < vehicles) fleet.push(await site.addVehicle());
  const polls = await several(dispatchers, () => addDispatcher(site));

  const workload = new Workload(site);
  polls.forEach((poll, index) => workload.repeat(POLL_MS, poll, (index * POLL_MS) / dispatchers));
  onDuty.forEach((crew, index) =>
    workload.repeat(crews * SECOND, () => workload.takeTrip(crew, (crews * SECOND) / 3), index * SECOND),
  );
  let second = 0;
  workload.repeat(SECOND, () => {
    const turn = second++ % FIX_EVERY_SECONDS;
    return workload.sendFixes(fleet.filter((_, index) => index % FIX_EVERY_SECONDS === turn));
  });

  const folder = path.join(site.options.dataDir, 'database');
  const tablesBefore = diskMb(path.join(folder, 'base'));
  const memory: number[] = [];
  workload.repeat(Math.min(durationMs / 16, POLL_MS), async () =>
    memory.push(memoryMb(site.server.child.pid!)),
  );
  const end = Date.now() + durationMs;
  await workload.until(() => Date.now() > end);
  expect(site.loggedErrors()).toBe('');
  await workload.expectNothingLost();
  expect(site.outages).toEqual([]);

  // The first half fills the database's and the router's caches.
  const [earlier, later] = [2, 3].map((quarter) =>
    median(memory.slice((quarter * memory.length) / 4, ((quarter + 1) * memory.length) / 4)),
  );
  const grownMb = diskMb(path.join(folder, 'base')) - tablesBefore;
  const dataMb = (workload.fixes.length * BYTES.fix + workload.bookingIds.length * BYTES.trip) / 2 ** 20;
  const logMb = diskMb(path.join(folder, 'pg_wal'));
  console.log(
    `Memory: ${earlier!.toFixed(0)} MB in the third quarter, ${later!.toFixed(0)} MB in the last. Tables grew ${grownMb.toFixed(1)} MB; the log holds ${logMb.toFixed(0)} MB.`,
  );
  expect(grownMb).toBeLessThan(dataMb + 16);
  expect(logMb).toBeLessThan(MOST_LOG_MB);
  if (isShort) return;
  expect(later! / earlier!).toBeLessThan(1.1);
  expect(workload.bookingIds.length).toBeGreaterThan((0.95 * durationMs) / SECOND);
});
