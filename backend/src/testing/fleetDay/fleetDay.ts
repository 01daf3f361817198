import { alertsApi, type Alert } from '@ambufleet/core/api/alerts';
import type { SentFix } from '@ambufleet/core/api/gps';
import { shiftsApi } from '@ambufleet/core/api/shifts';
import { DAY, HOUR, MINUTE, toIso, toMillis } from '@ambufleet/core/time';
import type { Town } from '../../demo/town/town';
import { seededRandom } from '../../random';
import { installTown } from '../maps';
import { createTrackedOperator, type TrackedOperator } from '../tracking';
import { startWorld, type World } from '../world';
import { FIX_EVERY, MISHAPS, workDay, type Incident, type Scene } from './crew';
import { inventTracker, shifted } from './tracker';

export const FLEET_SIZE = 40;
/** Fixes are posted, and the server's jobs run, this often. An alert is on time in the round that it falls due. */
const ROUND = MINUTE;
/** The fleet stands connected for this long before the day, and the server meets its sleeping trackers. */
const EVE = { lasts: 130 * MINUTE, round: 2 * MINUTE };
/** Long enough for the last trip's incident to fall due. */
const LONGEST_TRIP = 70 * MINUTE;
const STAND_METRES = 400;

export interface DayPlan {
  seed: number;
  hours: number;
  /** Between a crew's trips. */
  longestRest: number;
}

export interface DayOutcome {
  trips: number;
  incidents: Incident[];
  missed: Incident[];
  /** Every alert of the day that no incident accounts for. */
  falseAlerts: Alert[];
  alertsOnEve: number;
}

async function allAlerts({ dispatcher }: TrackedOperator): Promise<Alert[]> {
  let cursor: string | undefined;
  const alerts: Alert[] = [];
  do {
    const page = await dispatcher.api(alertsApi.list, { query: { limit: 200, cursor } });
    alerts.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return alerts.reverse();
}

async function play(world: World, town: Town, { seed, hours, longestRest }: DayPlan): Promise<DayOutcome> {
  const { clock } = world;
  const operator = await createTrackedOperator(world);
  const start = clock.now() + EVE.lasts;
  const end = start + hours * HOUR;
  let trips = 0;
  const scene: Scene = {
    ...{ world, operator, town, longestRest },
    incidents: [],
    // Every other trip goes well.
    nextMishap: () => MISHAPS[(trips++ / 2) % MISHAPS.length],
    lastCallAt: end - LONGEST_TRIP,
  };
  const fleet = [];
  for (let index = 0; index < FLEET_SIZE; index++) {
    const random = seededRandom(seed * FLEET_SIZE + index);
    const crew = await operator.addCrew();
    if (end > toMillis(crew.shift.end)) {
      const { driverId, vehicleId, end: from } = crew.shift;
      const body = { driverId, vehicleId, start: from, end: toIso(toMillis(from) + DAY) };
      await operator.admin.api(shiftsApi.create, { body });
    }
    const stand = shifted(town.localities[index % town.localities.length]!, STAND_METRES, random());
    const tracker = inventTracker(crew.vehicle.gpsDeviceId ?? '', index, random);
    fleet.push({ stand, tracker, day: workDay(scene, crew, stand, random) });
  }

  while (clock.now() < start) {
    const parked = { speedKmh: 0, ignition: false, acOn: false };
    await operator.send(
      ...fleet.flatMap(({ stand, tracker }) => tracker({ ...stand, ...parked }, clock.now())),
    );
    await world.runJobs();
    clock.advance(EVE.round);
  }
  const alertsOnEve = (await allAlerts(operator)).length;

  while (clock.now() < end) {
    const sent: SentFix[] = [];
    for (let elapsed = 0; elapsed < ROUND; elapsed += FIX_EVERY) {
      clock.advance(FIX_EVERY);
      for (const { tracker, day } of fleet) sent.push(...tracker((await day.next()).value, clock.now()));
    }
    await operator.send(...sent);
    await world.runJobs();
  }

  const unexplained = new Set((await allAlerts(operator)).slice(alertsOnEve));
  const missed = scene.incidents.filter(({ kind, subjectId, from, dueAt }) => {
    const alert = [...unexplained].find((alert) => {
      const isInTime = toMillis(alert.raisedAt) >= from && toMillis(alert.raisedAt) < dueAt + ROUND;
      return alert.kind === kind && isInTime && [alert.vehicleId, alert.bookingId].includes(subjectId);
    });
    return !(alert && unexplained.delete(alert));
  });
  return { trips, incidents: scene.incidents, missed, falseAlerts: [...unexplained], alertsOnEve };
}

/** A fleet's day with real trackers' habits and planted incidents, through a real server's feed and rules. */
export async function playFleetDay(plan: DayPlan): Promise<DayOutcome> {
  let town: Town | undefined;
  const world = await startWorld({
    frozenAt: '2027-01-06T00:00:00Z',
    prepareDataDir: async (dataDir) => (town = await installTown(dataDir)),
  });
  try {
    return await play(world, town!, plan);
  } finally {
    await world.close();
  }
}
