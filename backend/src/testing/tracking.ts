import { setTimeout as sleep } from 'node:timers/promises';
import { alertsApi, type AlertKind } from '@ambufleet/core/api/alerts';
import { fleetApi } from '@ambufleet/core/api/fleet';
import { gpsApi, type SentFix } from '@ambufleet/core/api/gps';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Point } from '@ambufleet/core/geo';
import { SECOND, toIso } from '@ambufleet/core/time';
import { connect } from './client';
import { installSketch } from './maps';
import { createOperator, type TestCrew } from './operator';
import type { World } from './world';

/** A garage `g` 2 km west of the pickup `p`, a straight 3 km to the drop `d`, and a road south to `s`. */
export function installHighStreet(dataDir: string): Promise<(name: string) => Point> {
  const drawing = [
    `g${' '.repeat(19)}p${' '.repeat(29)}d`,
    ...Array<string>(19).fill(''),
    `${' '.repeat(20)}s`,
  ];
  return installSketch(dataDir, { drawing: drawing.join('\n'), ways: { gpd: {}, ps: {} } });
}

export function northOf({ lat, lon }: Point, metres: number): Point {
  return { lat: lat + metres / (EARTH_RADIUS_KM * 1000 * RADIANS_PER_DEGREE), lon };
}

/** An organisation with a GPS key, and short ways to feed it and to look at the result. */
export async function createTrackedOperator(world: World, city?: string) {
  const operator = await createOperator(world, city);
  const { id: keyId, key } = await operator.admin.api(gpsApi.createKey, { body: { name: 'Test feed' } });
  const feed = connect(world.url, key);
  const { api } = operator.dispatcher;

  function fixOf({ vehicle }: TestCrew, point: Point, fields?: Partial<SentFix>): SentFix {
    return { deviceId: vehicle.gpsDeviceId ?? '', at: toIso(world.clock.now()), ...point, ...fields };
  }
  const send = (...fixes: SentFix[]) => feed.api(gpsApi.fixes, { body: { fixes } });

  return {
    ...{ ...operator, key, keyId, feed, fixOf, send },
    /** Reports each point ten seconds after the last. */
    async visit(crew: TestCrew, points: Point[], fields?: Partial<SentFix>) {
      for (const point of points) {
        world.clock.advance(10 * SECOND);
        await send(fixOf(crew, point, fields));
      }
    },
    async restart() {
      await world.restart();
      // Lets the clients notice that their kept-alive connections have closed.
      await sleep(20);
    },
    bookTrip: (from: Point, to: Point) =>
      operator.book({
        stops: [
          { kind: 'pickup', address: 'Home', ...from },
          { kind: 'drop', address: 'Hospital', ...to },
        ],
      }),
    listed: async ({ vehicle }: TestCrew) =>
      (await api(vehiclesApi.list)).items.find(({ id }) => id === vehicle.id)!,
    alertsOf: async ({ vehicle }: TestCrew, kind: AlertKind) =>
      (await api(alertsApi.list, { query: { vehicleId: vehicle.id, kind } })).items,
    historyOf: async ({ vehicle: { id } }: TestCrew, query?: { from: string; to: string }) =>
      (await api(fleetApi.history, { params: { id }, query })).items,
  };
}

export type TrackedOperator = Awaited<ReturnType<typeof createTrackedOperator>>;
